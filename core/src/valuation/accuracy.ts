import { z } from 'zod';
import { calendarDateSchema } from '../calendar';

export const MIN_SALES_FOR_A_FIGURE = 30;

const scoreSchema = z.object({
  saleCount: z.int(),
  estimateErrorPct: z.number(),
  compErrorPct: z.number(),
  rangeHeldPct: z.number(),
});
export type Score = z.infer<typeof scoreSchema>;

/** How both methods did on a market's later sales, each valued from earlier sales only. Errors are medians. */
export const accuracySchema = scoreSchema.extend({
  from: calendarDateSchema,
  to: calendarDateSchema,
  /** The renovated value's score on quick resales, where there were enough. */
  onResales: scoreSchema.optional(),
});
export type Accuracy = z.infer<typeof accuracySchema>;
