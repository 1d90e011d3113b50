import { z } from 'zod';
import { calendarDateSchema, type CalendarDate } from '../calendar';
import { pointSchema } from '../geo';
import { homeFactsSchema, knownFactsSchema } from './facts';

export const propertyIdSchema = z.string().min(1).max(200);
export const sourceSchema = z.enum(['public_record', 'mls']);
export type Source = z.infer<typeof sourceSchema>;

export const LISTING_STATUSES = ['open', 'under_contract', 'off_market'] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

export const listingSchema = z.object({
  price: z.int(),
  /** The highest earlier asking price, when the price has been cut. */
  earlierPrice: z.int().nullable(),
  listedOn: calendarDateSchema.nullable(),
  /** The day of its import. */
  lastSeenOn: calendarDateSchema,
  /** About when its file was made, if that was long before the import. The home may have sold since. */
  oldFileFrom: calendarDateSchema.optional(),
});
export type Listing = z.infer<typeof listingSchema>;

/** The last day on which the home is known to have been for sale. */
export const knownListedOn = ({ oldFileFrom, lastSeenOn }: Listing): CalendarDate => oldFileFrom ?? lastSeenOn;

export const propertySchema = knownFactsSchema.extend({
  id: propertyIdSchema,
  /** Street and unit; empty for a record that has only a point. */
  address: z.string().max(300),
  city: z.string().max(100).nullable(),
  state: z.string().max(2).nullable(),
  zip: z.string().max(5).nullable(),
  lat: pointSchema.shape.lat.nullable(),
  lng: pointSchema.shape.lng.nullable(),
  lastSalePrice: z.int().nullable(),
  lastSaleDate: calendarDateSchema.nullable(),
  source: sourceSchema,
  isSample: z.boolean(),
  /** The open listing, if there is one. */
  listing: listingSchema.nullable(),
});
export type Property = z.infer<typeof propertySchema>;

/** The home being analyzed: a property with all its facts, or an address that a member described. */
export const subjectSchema = propertySchema.omit({ id: true, source: true }).extend({
  ...homeFactsSchema.shape,
  propertyId: propertyIdSchema.nullable(),
  /** Placed at the center of its ZIP code. */
  isApproximate: z.boolean(),
});
export type Subject = z.infer<typeof subjectSchema>;

/** Null when the record lacks a fact that the analysis needs. */
export function subjectOf({ id, source: _source, ...property }: Property): Subject | null {
  const { beds, baths, sqft, homeType } = property;
  if (beds === null || baths === null || sqft === null || homeType === null) return null;
  return { ...property, beds, baths, sqft, homeType, propertyId: id, isApproximate: false };
}

/** "12 Elm Ct, Mesa AZ" */
export function addressLabel({ address, city, state }: Pick<Property, 'address' | 'city' | 'state'>): string {
  const place = city && state ? `${city} ${state}` : city || state;
  return address && place ? `${address}, ${place}` : address || place || '';
}

export type ListedProperty = Property & { listing: Listing };

export const SAMPLE_ID_PREFIX = 'sample-';
export const isSampleId = (propertyId: string): boolean => propertyId.startsWith(SAMPLE_ID_PREFIX);
