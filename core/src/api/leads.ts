import { z } from 'zod';
import { calendarDateSchema, timestampSchema } from '../calendar';
import { pointSchema } from '../geo';
import {
  buyBoxFieldsSchema,
  buyBoxSchema,
  cursorSchema,
  leadRunSchema,
  leadSchema,
  leadViewSchema,
  previewSchema,
} from '../leads';
import { propertyIdSchema } from '../properties';
import { defineEndpoint, fileOutput, idSchema, noInput, noOutput } from './endpoint';

export const getBuyBox = defineEndpoint({
  method: 'get',
  path: '/buy-box',
  summary: 'Your buy box, or null before you have set one up',
  access: 'signedIn',
  input: noInput,
  output: z.object({ buyBox: buyBoxFieldsSchema.nullable() }),
});

export const saveBuyBox = defineEndpoint({
  method: 'put',
  path: '/buy-box',
  summary: 'Set your buy box and scan for leads',
  access: 'signedIn',
  input: buyBoxSchema,
  output: buyBoxFieldsSchema,
});

export const previewBuyBox = defineEndpoint({
  method: 'post',
  onlyReads: true,
  path: '/buy-box/preview',
  summary: 'How many listings a buy box would match, and what each limit removes. Nothing is saved',
  access: 'signedIn',
  input: buyBoxSchema,
  output: previewSchema.extend({ isScanning: z.boolean() }),
});

export const listedZipSchema = z.object({
  zip: z.string(),
  city: z.string().nullable(),
  state: z.string().nullable(),
  center: pointSchema.nullable(),
  listingCount: z.int(),
  isSample: z.boolean(),
});
export type ListedZip = z.infer<typeof listedZipSchema>;

export const suggestZips = defineEndpoint({
  method: 'get',
  path: '/buy-box/zips',
  summary: 'ZIP codes with open listings: those of your own files first, then those in your state',
  access: 'signedIn',
  input: noInput,
  output: z.object({ zips: z.array(listedZipSchema) }),
});

const MAX_LEADS_PER_PAGE = 200;

export const leadPageSchema = z.object({
  buyBox: buyBoxFieldsSchema.nullable(),
  leads: z.array(leadSchema),
  /** The `after` of the next page. */
  next: z.string().nullable(),
  /** In this view, over all pages. */
  total: z.int(),
  /** Before any filter. */
  counts: z.object({ lead: z.int(), offer: z.int() }),
  /** A run is under way or about to start, so the list may yet change. */
  isScanning: z.boolean(),
  today: calendarDateSchema,
});
export type LeadPage = z.infer<typeof leadPageSchema>;

export const listLeads = defineEndpoint({
  method: 'get',
  path: '/leads',
  summary: 'Your leads or, with kind=offer, the listings that would meet your minimums within 10% below list price',
  access: 'signedIn',
  input: leadViewSchema.extend({
    after: cursorSchema.optional(),
    limit: z.coerce.number<number>().int().min(1).max(MAX_LEADS_PER_PAGE).default(50),
  }),
  output: leadPageSchema,
});

export const exportLeads = defineEndpoint({
  method: 'get',
  path: '/leads.csv',
  summary: 'Every lead in a view, as CSV',
  access: 'signedIn',
  input: leadViewSchema,
  output: fileOutput,
});

const byProperty = z.object({ propertyId: propertyIdSchema });

export const dismissLead = defineEndpoint({
  method: 'put',
  path: '/leads/{propertyId}/dismissal',
  summary: 'Keep a property out of both your lists for good',
  access: 'signedIn',
  input: byProperty,
  output: noOutput,
});

export const undoDismissal = defineEndpoint({
  method: 'delete',
  path: '/leads/{propertyId}/dismissal',
  summary: 'Take a dismissal back',
  access: 'signedIn',
  input: byProperty,
  output: noOutput,
});

export const saveLead = defineEndpoint({
  method: 'put',
  path: '/leads/{propertyId}/deal',
  summary: 'Save a lead as a deal. Saving it again gives the same deal',
  access: 'signedIn',
  input: byProperty,
  output: z.object({ dealId: idSchema }),
});

export const unsubscribe = defineEndpoint({
  method: 'post',
  path: '/unsubscribe',
  summary: "Turn off a buy box's alerts with the token from a digest",
  access: 'public',
  input: z.object({ token: z.string().min(1).max(100) }),
  output: noOutput,
});

export const listLeadRuns = defineEndpoint({
  method: 'get',
  path: '/lead-runs',
  summary: 'Recent runs of the lead job, newest first',
  access: 'admin',
  input: noInput,
  output: z.object({ runs: z.array(leadRunSchema), nextRunAt: timestampSchema.nullable() }),
});

export const startLeadRun = defineEndpoint({
  method: 'post',
  path: '/lead-runs',
  summary: 'Import the inbox and run the lead job now',
  access: 'admin',
  input: noInput,
  output: noOutput,
});
