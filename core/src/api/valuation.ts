import { z } from 'zod';
import { propertyIdSchema } from '../properties';
import { opinionSchema, planSchema, quickResaleSchema, valuedHomeSchema } from '../valuation';
import { defineEndpoint } from './endpoint';

export const getEstimate = defineEndpoint({
  method: 'post',
  onlyReads: true,
  path: '/estimate',
  summary: 'As-is and renovated values with their 80% ranges and the sales behind them, or why there are none',
  access: 'signedIn',
  input: z.object({ subject: valuedHomeSchema, plan: planSchema.optional() }),
  output: opinionSchema,
});

export const MAX_RESALE_LOOKUPS = 1000;

export const findResales = defineEndpoint({
  method: 'post',
  onlyReads: true,
  path: '/resales',
  summary: "The quick resales of a subject's comps, with both prices",
  access: 'signedIn',
  input: z.object({
    subject: valuedHomeSchema.pick({ propertyId: true, lat: true, lng: true }),
    propertyIds: z.array(propertyIdSchema).max(MAX_RESALE_LOOKUPS),
  }),
  output: z.object({ resales: z.array(quickResaleSchema) }),
});
