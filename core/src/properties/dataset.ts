import { z } from 'zod';
import { calendarDateSchema, timestampSchema } from '../calendar';

export const datasetCountsSchema = z.object({
  rows: z.int(),
  sales: z.int(),
  /** Sales that can be comps, with those that a file of parcel points has placed. */
  usableSales: z.int(),
  /** Open ones. */
  listings: z.int(),
  /** Rows that only give a parcel its point. */
  points: z.int(),
});
export type DatasetCounts = z.infer<typeof datasetCountsSchema>;

export const datasetSchema = z.object({
  id: z.int(),
  name: z.string(),
  isPrivate: z.boolean(),
  isSample: z.boolean(),
  importedAt: timestampSchema,
  /** About when the file was made, if that was long before its import. */
  oldFileFrom: calendarDateSchema.optional(),
  firstSaleDate: calendarDateSchema.nullable(),
  lastSaleDate: calendarDateSchema.nullable(),
  /** The cities with the most rows, such as "Mesa AZ", largest first. */
  places: z.array(z.string()),
  counts: datasetCountsSchema,
});
export type Dataset = z.infer<typeof datasetSchema>;
