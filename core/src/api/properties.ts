import { z } from 'zod';
import { compFiltersSchema, compSetSchema } from '../comps';
import { pointSchema } from '../geo';
import { propertyIdSchema, propertySchema, subjectSchema } from '../properties';
import { defineEndpoint } from './endpoint';

const typedAddressSchema = z.string().max(1000);

export const suggestionSchema = z.object({
  id: propertyIdSchema,
  label: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  isSample: z.boolean(),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const geocode = defineEndpoint({
  method: 'get',
  path: '/geocode',
  summary: 'Addresses that match what has been typed so far, best first',
  access: 'signedIn',
  input: z.object({ q: typedAddressSchema.default('') }),
  output: z.object({ results: z.array(suggestionSchema) }),
});

export const getZipCenter = defineEndpoint({
  method: 'get',
  path: '/zip-center',
  summary: 'The center of the homes on record in a ZIP code',
  access: 'signedIn',
  input: z.object({ zip: z.string().max(10) }),
  output: z.object({ center: pointSchema.nullable() }),
});

export const getProperty = defineEndpoint({
  method: 'get',
  path: '/property',
  summary: 'A property by its id, or by a full address that names exactly one. 404 when there is no record',
  access: 'signedIn',
  input: z.object({ id: propertyIdSchema.optional(), address: typedAddressSchema.optional() }),
  output: propertySchema,
});

/** What a search for comps needs to know of the subject. */
export const searchSubjectSchema = subjectSchema.pick({
  propertyId: true,
  lat: true,
  lng: true,
  beds: true,
  baths: true,
  sqft: true,
  homeType: true,
});
export type SearchSubject = z.infer<typeof searchSubjectSchema>;

export const findComps = defineEndpoint({
  method: 'post',
  onlyReads: true,
  path: '/comps',
  summary: 'Comparable sales for a subject, with the filters widened if fewer than 3 match',
  access: 'signedIn',
  input: z.object({ subject: searchSubjectSchema, filters: compFiltersSchema.optional() }),
  output: compSetSchema,
});
