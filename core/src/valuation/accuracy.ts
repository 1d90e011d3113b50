import { z } from 'zod';
import { calendarDateSchema } from '../calendar';

export const MIN_SALES_FOR_A_FIGURE = 30;

/** How both methods did on a market's later sales, each valued from earlier sales only. */
export const accuracySchema = z.object({
  from: calendarDateSchema,
  to: calendarDateSchema,
  saleCount: z.int(),
  estimateErrorPct: z.number(),
  compErrorPct: z.number(),
  rangeHeldPct: z.number(),
});
export type Accuracy = z.infer<typeof accuracySchema>;
