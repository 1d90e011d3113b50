import type { ListedZip } from '@flipwright/core/api/leads';
import type { BuyBox, LeadRun, RunTrigger, ValuedListing } from '@flipwright/core/leads';
import type { HomeIdentity } from '@flipwright/core/properties';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/schema';
import { deals } from '../deals/schema';
import { boolean, index, integer, json, primaryKey, serialKey, table, text } from '../infra/database/columns';

const owned = { onDelete: 'cascade' } as const;

export const buyBoxes = table('buy_boxes', {
  userId: text()
    .primaryKey()
    .references(() => users.id, owned),
  criteria: json().$type<Omit<BuyBox, 'alertsOn'>>().notNull(),
  alertsOn: boolean().notNull(),
  unsubscribeToken: text().notNull().unique(),
  /** Rises when the box or its owner's assumptions change, so a run that read the old ones records nothing. */
  revision: integer().notNull().default(0),
  /** The stamp of the valuations that the box was last matched against. Null when it has changed since. */
  scannedStamp: text(),
  updatedAt: text().notNull(),
});

/**
 * What has passed between a member and a property. A lead's figures are not kept here: they are arithmetic on the
 * listing's valuation, so they follow a change of box, assumptions or price without a write for each member.
 */
export const leads = table(
  'leads',
  {
    userId: text()
      .notNull()
      .references(() => users.id, owned),
    /** No reference, as a dismissal outlives the datasets that held the property. */
    propertyId: text().notNull(),
    /** When the job offered it as a lead. */
    foundAt: text(),
    dismissedAt: text(),
    /** How the home is known again when a later file gives it another id. Null for a shared one that was only offered. */
    home: json().$type<HomeIdentity>(),
    dealId: text().references(() => deals.id, { onDelete: 'set null' }),
  },
  (row) => [
    primaryKey({ columns: [row.userId, row.propertyId] }),
    index('leads_by_deal')
      .on(row.dealId)
      .where(sql`deal_id is not null`),
  ],
);

/** The shared data, or the data as one member with private files sees it. */
export const leadScopes = table('lead_scopes', {
  key: text().primaryKey(),
  ownerId: text()
    .unique()
    .references(() => users.id, owned),
  /** Names the day and the datasets that the valuations stand for. Null while they are being rewritten. */
  stamp: text(),
  /** Rises with each write to the scope's valuations, so that a server can tell whether those it holds are current. */
  revision: integer().notNull().default(0),
  zips: json().$type<ListedZip[]>().notNull(),
});

/** A member's scope holds only the listings that their files make a difference to. */
export const listingValues = table(
  'listing_values',
  {
    scopeKey: text()
      .notNull()
      .references(() => leadScopes.key, owned),
    propertyId: text().notNull(),
    zip: text(),
    cell: integer(),
    /** Null for a listing that cannot be a lead in this scope: it lacks a fact, or a member's files show it sold. */
    home: json().$type<ValuedListing>(),
    renovated: integer(),
    /** The stamp under which `renovated` was worked out. */
    checkedStamp: text(),
  },
  (row) => [
    primaryKey({ columns: [row.scopeKey, row.propertyId] }),
    index('listing_values_by_zip').on(row.scopeKey, row.zip),
    index('listing_values_by_cell').on(row.scopeKey, row.cell),
  ],
);

export const leadRuns = table('lead_runs', {
  id: serialKey(),
  trigger: text().$type<RunTrigger>().notNull(),
  status: text().$type<LeadRun['status']>().notNull(),
  listingsValued: integer().notNull().default(0),
  boxesScanned: integer().notNull().default(0),
  leadsFound: integer().notNull().default(0),
  digestsQueued: integer().notNull().default(0),
  startedAt: text().notNull(),
  endedAt: text(),
});
