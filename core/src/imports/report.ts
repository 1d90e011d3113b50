import { z } from 'zod';
import { calendarDateSchema } from '../calendar';
import { formatCount } from '../money';

const count = z.int().min(0);
const lineReasonSchema = z.object({ line: z.int(), reason: z.string() });
export type LineReason = z.infer<typeof lineReasonSchema>;

/** Rows with one kind of problem, and the first of them. */
const reasonGroupSchema = z.object({ reason: z.string(), count, first: lineReasonSchema });
export type ReasonGroup = z.infer<typeof reasonGroupSchema>;

/** Counts are of rows in one file, whether or not another file already holds the same sale. */
export const rowCountsSchema = z.object({
  rows: count,
  /** Rows with a sale price and date. The next three are among them. */
  sales: count,
  usableSales: count,
  nonMarketSales: count,
  /** The earlier sales of homes that the file lists for sale. */
  earlierSales: count,
  /** Open listings. */
  listings: count,
  underContract: count,
  offMarket: count,
  /** Homes that sold on a date that the file does not give. */
  undated: count,
  parcelPoints: count,
  /** Homes with neither a sale nor a listing. */
  otherHomes: count,
  skippedRows: count,
});
export type RowCounts = z.infer<typeof rowCountsSchema>;

export const importReportSchema = rowCountsSchema.extend({
  skipReasons: z.array(reasonGroupSchema),
  /** Why sales cannot be comps. */
  unusableReasons: z.array(reasonGroupSchema),
  /** Cells that could not be read, in rows that were kept. */
  blankedCells: z.array(reasonGroupSchema),
  firstSaleDate: calendarDateSchema.nullable(),
  lastSaleDate: calendarDateSchema.nullable(),
  /** The places with the most rows. */
  places: z.array(z.object({ name: z.string(), count })),
  /** Rows that cannot be told from those of another town until a place is given. */
  rowsWithoutPlace: count,
  /** The columns that the file would need to give comps. */
  missingColumns: z.array(z.string()),
  warnings: z.array(z.string()),
});
export type ImportReport = z.infer<typeof importReportSchema>;

export const ROW_COUNT_LABELS: Record<keyof RowCounts, string> = {
  rows: 'Rows in the file',
  sales: 'Sales',
  usableSales: 'Usable as comps',
  nonMarketSales: 'Marked non-market',
  earlierSales: 'Earlier sales of listed homes',
  listings: 'Open listings',
  underContract: 'Under contract',
  offMarket: 'Off the market',
  undated: 'Sold, with no date',
  parcelPoints: 'Parcel points',
  otherHomes: 'Homes with no sale or listing',
  skippedRows: 'Skipped',
};

/** "322 sales and 4 open listings" */
export function describeContents({
  sales,
  earlierSales,
  listings,
  parcelPoints,
  rows,
  skippedRows,
}: RowCounts): string {
  const parts = [
    sales > earlierSales && formatCount(sales - earlierSales, 'sale'),
    listings > 0 && formatCount(listings, 'open listing'),
    parcelPoints > 0 && formatCount(parcelPoints, 'parcel point'),
  ].filter(Boolean);
  return parts.join(' and ') || formatCount(rows - skippedRows, 'home');
}

/** What stands in the way of importing a file, or null. */
export function importObstacle(report: ImportReport): { choice: 'place' | 'mapping' | null; message: string } | null {
  const { rows, skippedRows, rowsWithoutPlace } = report;
  if (rows === 0) return { choice: null, message: 'This file has no rows under its column names.' };
  if (skippedRows === rows)
    return {
      choice: 'mapping',
      message: `No row can be imported as it is read now: ${report.skipReasons[0]?.reason}.`,
    };
  if (rowsWithoutPlace <= (rows - skippedRows) / 2) return null;
  return { choice: 'place', message: 'This file names no city or ZIP code. Say where its homes are.' };
}
