import { z } from 'zod';
import { calendarDateSchema, timestampSchema } from '../calendar';
import { assumptionsSchema, worksheetSchema } from '../deals';
import { byId, defineEndpoint, idSchema, MEGABYTE, noInput, noOutput } from './endpoint';

export const MAX_DEALS = 1000;
export const MAX_WORKSHEET_BYTES = 8 * MEGABYTE;

export const dealStatusSchema = z.enum(['draft', 'saved', 'archived']);
export type DealStatus = z.infer<typeof dealStatusSchema>;

/** The totals are the server's own, recomputed on every save. */
export const dealSummarySchema = z.object({
  id: idSchema,
  /** Rises with every save. */
  version: z.int(),
  status: dealStatusSchema,
  propertyId: z.string().nullable(),
  label: z.string(),
  isSample: z.boolean(),
  /** Set when the value is as of an earlier date than the day of the analysis. */
  datedAsOf: calendarDateSchema.nullable(),
  purchasePrice: z.int().nullable(),
  rehabTotal: z.int(),
  arvComputed: z.int().nullable(),
  arv: z.int().nullable(),
  profit: z.int().nullable(),
  roiPct: z.number().nullable(),
  updatedAt: timestampSchema,
});
export type DealSummary = z.infer<typeof dealSummarySchema>;

export const dealSchema = dealSummarySchema.extend({ worksheet: worksheetSchema });
export type Deal = z.infer<typeof dealSchema>;

export const listDeals = defineEndpoint({
  method: 'get',
  path: '/deals',
  summary: 'Your deals, most recently changed first',
  access: 'signedIn',
  input: noInput,
  output: z.object({ deals: z.array(dealSummarySchema) }),
});

export const getDeal = defineEndpoint({
  method: 'get',
  path: '/deals/{id}',
  summary: 'One deal with its facts, comps and choices',
  access: 'owner',
  input: byId,
  output: dealSchema,
});

export const saveDeal = defineEndpoint({
  method: 'put',
  path: '/deals/{id}',
  summary: 'Create or change a deal. The caller picks the id; an outdated baseVersion gets 409',
  access: 'owner',
  maxBytes: MAX_WORKSHEET_BYTES,
  input: byId.extend({
    worksheet: worksheetSchema,
    baseVersion: z
      .int()
      .min(0)
      .max(2 ** 30)
      .default(0),
  }),
  output: dealSchema,
});

export const setDealStatus = defineEndpoint({
  method: 'put',
  path: '/deals/{id}/status',
  summary: 'Archive a deal or bring it back',
  access: 'owner',
  input: byId.extend({ status: dealStatusSchema }),
  output: dealSummarySchema,
});

export const duplicateDeal = defineEndpoint({
  method: 'post',
  path: '/deals/{id}/copies',
  summary: 'Copy a deal under a new id',
  access: 'owner',
  input: byId.extend({ copyId: idSchema }),
  output: dealSchema,
});

export const deleteDeal = defineEndpoint({
  method: 'delete',
  path: '/deals/{id}',
  summary: 'Delete a deal',
  access: 'owner',
  input: byId,
  output: noOutput,
});

export const getAssumptions = defineEndpoint({
  method: 'get',
  path: '/assumptions',
  summary: 'Your closing, holding and selling percentages for new deals and leads',
  access: 'signedIn',
  input: noInput,
  output: assumptionsSchema,
});

export const saveAssumptions = defineEndpoint({
  method: 'put',
  path: '/assumptions',
  summary: 'Change your default percentages',
  access: 'signedIn',
  input: assumptionsSchema,
  output: assumptionsSchema,
});
