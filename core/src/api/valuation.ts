import { z } from 'zod';
import { opinionSchema, planSchema, valuedHomeSchema } from '../valuation';
import { defineEndpoint } from './endpoint';

export const getEstimate = defineEndpoint({
  method: 'post',
  path: '/estimate',
  summary: 'As-is and renovated values with their 80% ranges and the sales behind them, or why there are none',
  access: 'signedIn',
  input: z.object({ subject: valuedHomeSchema, plan: planSchema.optional() }),
  output: opinionSchema,
});
