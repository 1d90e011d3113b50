import { z } from 'zod';

export const IMPORT_FIELD_LABELS = {
  address: 'Address',
  unit: 'Unit',
  city: 'City',
  state: 'State',
  zip: 'ZIP code',
  lat: 'Latitude',
  lng: 'Longitude',
  parcelId: 'Parcel id',
  salePrice: 'Sale price',
  saleDate: 'Sale date',
  price: 'Price, sold or asking',
  listPrice: 'List price',
  listDate: 'List date',
  status: 'Status',
  homeType: 'Home type',
  beds: 'Beds',
  baths: 'Baths',
  fullBaths: 'Full baths',
  halfBaths: 'Half baths',
  threeQuarterBaths: 'Three-quarter baths',
  bathRooms: 'Bathrooms, halves counted whole',
  sqft: 'Square feet',
  lotSqft: 'Lot square feet',
  lotAcres: 'Lot acres',
  yearBuilt: 'Year built',
  style: 'Subtype or style',
  units: 'Number of units',
  point: 'Latitude and longitude in one',
  originalPrice: 'Original list price',
  saleType: 'Sale type',
  qualified: 'Qualified sale',
  nonMarket: 'Non-market sale',
  deedType: 'Deed type',
  parcelCount: 'Parcels on the deed',
  streetNumber: 'Street number',
  streetPrefix: 'Direction before the street',
  streetName: 'Street name',
  streetSuffix: 'Street suffix',
  streetDirection: 'Direction after the street',
  source: 'Source',
} as const;

export type ImportField = keyof typeof IMPORT_FIELD_LABELS;
export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_LABELS) as ImportField[];

/** The column that holds each field. Null says that none does, whatever the headers suggest. */
export const columnMappingSchema = z.partialRecord(z.enum(IMPORT_FIELDS), z.string().max(300).nullable());
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

/** What a file must say to give comps. Any one field of a group will do. */
export const NEEDED_FOR_COMPS: [string, ImportField[]][] = [
  ['sale price', ['salePrice', 'price']],
  ['sale date', ['saleDate']],
  ['square feet', ['sqft']],
  ['beds', ['beds']],
  ['baths', ['baths', 'fullBaths', 'bathRooms']],
  ['home type', ['homeType', 'style']],
  ['latitude', ['lat', 'point']],
  ['longitude', ['lng', 'point']],
];
