import type { CalendarDate } from '@flipwright/core/calendar';
import { boundsOverlap, cellBounds, cellsIn, type Bounds } from '@flipwright/core/geo';
import { distinctSales, HOME_TYPES, type StoredSale, type UsableSale } from '@flipwright/core/properties';
import { and, between, inArray, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Services } from '../infra/services';
import { preparedForKeys } from './batches';
import { salesPerCell } from './coverage';
import { inVisibleDataset, visibleDatasets } from './datasets';
import { homeRecords } from './schema';
import type { SalesScope } from './scope';

const CELLS_PER_QUERY = 16;
const EVERYWHERE = { south: -90, north: 90, west: -180, east: 180 };
/** About 400 cells: trying each is quicker than listing those that have sales. */
const SMALL_AREA_SQUARE_DEGREES = 0.1;
const {
  datasetId,
  propertyId,
  address,
  lat,
  lng,
  beds,
  baths,
  sqft,
  lotSqft,
  yearBuilt,
  homeType,
  salePrice,
  saleDate,
} = homeRecords;

/** All are in the comps index. */
// prettier-ignore
export const saleColumns = {
  datasetId, propertyId, address, lat, lng, beds, baths, sqft, lotSqft, yearBuilt, homeType, salePrice, saleDate,
};
type SaleRow = { [Key in keyof StoredSale]: StoredSale[Key] | null };

/** Each sale of the scope once. The rows must have a cell, which only a usable sale has. */
export function salesInScope(rows: readonly SaleRow[], scope: SalesScope, subjectId?: string | null): UsableSale[] {
  const inScope = (rows as StoredSale[]).filter((row) => scope.datasetIds.includes(row.datasetId));
  return distinctSales(inScope, subjectId).map((sale) => {
    const { propertyId, address, lat, lng, beds, baths, sqft, lotSqft, yearBuilt, homeType, salePrice, saleDate } =
      sale;
    return { propertyId, address, lat, lng, beds, baths, sqft, lotSqft, yearBuilt, homeType, salePrice, saleDate };
  });
}

const isBetween = (column: SQLiteColumn, low: string, high: string): SQL =>
  between(column, sql.placeholder(low), sql.placeholder(high));

const selectInCells = preparedForKeys(CELLS_PER_QUERY, (db, cells) =>
  db
    .select(saleColumns)
    .from(homeRecords)
    .where(
      and(
        inArray(homeRecords.cell, cells),
        // Naming every type lets the index seek by date.
        inArray(homeType, [...HOME_TYPES]),
        isBetween(saleDate, 'from', 'to'),
        isBetween(lat, 'south', 'north'),
        isBetween(lng, 'west', 'east'),
        inVisibleDataset(datasetId),
      ),
    ),
);

/** The grid cells in which the scope has sales, and how many records of them. */
export async function cellsOfScope(services: Services, scope: SalesScope): Promise<Map<number, number>> {
  const cells = new Map<number, number>();
  for (const dataset of await visibleDatasets(services, scope.ownerId)) {
    if (!scope.datasetIds.includes(dataset.id)) continue;
    for (const [cell, count] of await salesPerCell(services, dataset)) cells.set(cell, (cells.get(cell) ?? 0) + count);
  }
  return cells;
}

/** The usable sales of a scope, each once, with every sale of a home that sold several times. All bounds are inclusive. */
export async function readSales(
  services: Services,
  scope: SalesScope,
  { bounds = EVERYWHERE, from = '0000', to = '9999' }: { bounds?: Bounds; from?: CalendarDate; to?: CalendarDate } = {},
): Promise<UsableSale[]> {
  const isSmall = (bounds.north - bounds.south) * (bounds.east - bounds.west) < SMALL_AREA_SQUARE_DEGREES;
  const cells = isSmall
    ? cellsIn(bounds)
    : [...(await cellsOfScope(services, scope)).keys()].filter((cell) => boundsOverlap(bounds, cellBounds(cell)));
  const rows = await selectInCells(services.db.read, cells, { ...bounds, from, to, userId: scope.ownerId });
  return salesInScope(rows, scope);
}
