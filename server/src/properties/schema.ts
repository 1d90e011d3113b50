import type { DatasetCounts, HomeType, ListingStatus, Source } from '@flipwright/core/properties';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/schema';
import {
  boolean,
  check,
  index,
  integer,
  json,
  real,
  serialKey,
  table,
  text,
  uniqueIndex,
} from '../infra/database/columns';

/**
 * Only a `ready` dataset is visible. A `removed` one is waiting to be emptied, and is then `retired`: it keeps the
 * few ids that a later import could not work out again. A `discarded` one is waiting to be deleted whole.
 */
type DatasetStatus = 'importing' | 'ready' | 'removed' | 'retired' | 'discarded';

export const datasets = table(
  'datasets',
  {
    id: serialKey(),
    /** Null for a shared dataset. */
    ownerId: text().references(() => users.id),
    status: text().$type<DatasetStatus>().notNull(),
    name: text().notNull(),
    fingerprint: text().notNull(),
    isSample: boolean().notNull(),
    /** Both are set on a placement: a hidden dataset of one file's rows with another file's parcel points. */
    homesFromId: integer(),
    pointsFromId: integer(),
    importedAt: text().notNull(),
    /** When its rows last changed. An import that has stopped touching this was killed. */
    touchedAt: text().notNull(),
    firstSaleDate: text(),
    lastSaleDate: text(),
    madeFrom: text(),
    madeUntil: text(),
    places: json().$type<string[]>().notNull(),
    counts: json().$type<DatasetCounts>().notNull(),
    /** Rows with a parcel id and no point. */
    unplacedCount: integer().notNull().default(0),
  },
  (row) => [
    check('datasets_status', sql`status in ('importing', 'ready', 'removed', 'retired', 'discarded')`),
    index('datasets_by_owner').on(row.ownerId, row.status),
    uniqueIndex('datasets_once_per_owner')
      .on(row.ownerId, row.fingerprint)
      .where(sql`status = 'ready'`),
    uniqueIndex('datasets_shared_once')
      .on(row.fingerprint)
      .where(sql`status = 'ready' and owner_id is null`),
  ],
);

/** One row of a file. Rows are only appended; what is true of a home now is worked out when it is read. */
export const homeRecords = table(
  'home_records',
  {
    id: serialKey(),
    datasetId: integer().notNull(),
    propertyId: text().notNull(),
    /** The id is not the one that this row alone would be given. */
    isLinked: boolean().notNull(),
    parcelKey: text(),
    addressKey: text(),
    address: text().notNull(),
    city: text(),
    state: text(),
    zip: text(),
    lat: real(),
    lng: real(),
    beds: integer(),
    baths: real(),
    sqft: integer(),
    lotSqft: integer(),
    yearBuilt: integer(),
    homeType: text().$type<HomeType>(),
    source: text().$type<Source>().notNull(),
    salePrice: integer(),
    saleDate: text(),
    isNonMarket: boolean().notNull(),
    /** The dataset has another row of this home that may hold a later sale. */
    hasSibling: boolean().notNull(),
    /** The grid cell, set only for a usable sale. */
    cell: integer(),
    listPrice: integer(),
    listingStatus: text().$type<ListingStatus>(),
    listedOn: text(),
    originalPrice: integer(),
  },
  (row) => [
    // It covers every column of a comp, so a search never visits the table.
    index('home_records_comps')
      .on(
        row.cell,
        row.homeType,
        row.saleDate,
        row.datasetId,
        row.lat,
        row.lng,
        row.beds,
        row.baths,
        row.sqft,
        row.salePrice,
        row.hasSibling,
        row.lotSqft,
        row.yearBuilt,
        row.propertyId,
        row.address,
      )
      .where(sql`cell is not null`),
    index('home_records_by_property').on(row.propertyId, row.saleDate, row.datasetId, row.salePrice),
    index('home_records_by_dataset').on(row.datasetId, row.id),
    index('home_records_by_address')
      .on(row.addressKey)
      .where(sql`address_key is not null`),
    index('home_records_by_parcel')
      .on(row.parcelKey)
      .where(sql`parcel_key is not null`),
    index('home_records_listings')
      .on(row.datasetId, row.id)
      .where(sql`listing_status is not null`),
  ],
);
export type HomeRow = typeof homeRecords.$inferSelect;
export type NewHomeRow = Omit<HomeRow, 'id'>;

/** The index behind suggestions: a row for each building and each street of a dataset. */
export const addressTerms = table(
  'address_terms',
  {
    id: serialKey(),
    datasetId: integer().notNull(),
    term: text().notNull(),
    /** How the address keys under this term begin. */
    keyPrefix: text().notNull(),
  },
  (row) => [
    index('address_terms_by_term').on(row.term, row.keyPrefix, row.datasetId),
    index('address_terms_by_dataset').on(row.datasetId),
  ],
);

export const parcelPoints = table(
  'parcel_points',
  {
    id: serialKey(),
    datasetId: integer().notNull(),
    parcelKey: text().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
  },
  (row) => [index('parcel_points_by_parcel').on(row.datasetId, row.parcelKey)],
);

/** How many usable sales a dataset has in each grid cell, which tells what it covers. */
export const cellCounts = table(
  'cell_counts',
  { id: serialKey(), datasetId: integer().notNull(), cell: integer().notNull(), saleCount: integer().notNull() },
  (row) => [index('cell_counts_by_dataset').on(row.datasetId)],
);

export const zipCenters = table(
  'zip_centers',
  {
    id: serialKey(),
    datasetId: integer().notNull(),
    zip: text().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
    homeCount: integer().notNull(),
  },
  (row) => [index('zip_centers_by_zip').on(row.zip), index('zip_centers_by_dataset').on(row.datasetId)],
);
