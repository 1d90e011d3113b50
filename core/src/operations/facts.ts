import { z } from 'zod';
import { calendarDateSchema, timestampSchema } from '../calendar';

export const healthFactsSchema = z.object({
  /** The server's time, against which every age is measured. */
  at: timestampSchema,
  /** Of the shared datasets, the sample aside. */
  market: z.object({
    datasetCount: z.int(),
    newestSale: calendarDateSchema.nullable(),
    listingsImportedAt: timestampSchema.nullable(),
  }),
  leads: z.object({ lastFinishedAt: timestampSchema.nullable(), hasLastFailed: z.boolean() }),
  mail: z.object({
    hasRelay: z.boolean(),
    waitingCount: z.int(),
    failedCount: z.int(),
    waitingSince: timestampSchema.nullable(),
  }),
  lastBackupAt: timestampSchema.nullable(),
  failingJobs: z.array(z.object({ name: z.string(), failures: z.int() })),
  /** `freeBytes` is of the data folder's disk, on the server that answered. */
  storage: z.object({ database: z.enum(['SQLite', 'PostgreSQL']), filesPlace: z.string(), freeBytes: z.number() }),
});
export type HealthFacts = z.infer<typeof healthFactsSchema>;
