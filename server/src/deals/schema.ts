import type { DealStatus } from '@flipwright/core/api/deals';
import type { RehabTemplate, Worksheet } from '@flipwright/core/deals';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/schema';
import {
  boolean,
  check,
  index,
  integer,
  json,
  primaryKey,
  real,
  table,
  text,
  uniqueIndex,
} from '../infra/database/columns';

const CASCADE = { onDelete: 'cascade' } as const;

export const deals = table(
  'deals',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, CASCADE),
    version: integer().notNull(),
    status: text().$type<DealStatus>().notNull(),
    propertyId: text(),
    label: text().notNull(),
    isSample: boolean().notNull(),
    datedAsOf: text(),
    purchasePrice: integer(),
    rehabTotal: integer().notNull(),
    arvComputed: integer(),
    arv: integer(),
    profit: integer(),
    roiPct: real(),
    updatedAt: text().notNull(),
  },
  (row) => [
    check('deals_status', sql`status in ('draft', 'saved', 'archived')`),
    index('deals_by_user').on(row.userId, row.updatedAt),
  ],
);

/** Apart from the totals, so that listing deals never reads their comps. */
export const dealWorksheets = table('deal_worksheets', {
  dealId: text()
    .primaryKey()
    .references(() => deals.id, CASCADE),
  worksheet: json().$type<Worksheet>().notNull(),
});

export const memberAssumptions = table('member_assumptions', {
  userId: text()
    .primaryKey()
    .references(() => users.id, CASCADE),
  buyClosingPct: real().notNull(),
  holdingPct: real().notNull(),
  sellingPct: real().notNull(),
});

export const dealRecords = table('deal_records', {
  dealId: text()
    .primaryKey()
    .references(() => deals.id, CASCADE),
  version: integer().notNull(),
  notes: text().notNull(),
  actualRehab: integer(),
  actualMonths: integer(),
  actualSalePrice: integer(),
});

export const dealPhotos = table(
  'deal_photos',
  {
    dealId: text()
      .notNull()
      .references(() => deals.id, CASCADE),
    id: text().notNull(),
    fileKey: text().notNull(),
    addedAt: text().notNull(),
  },
  (row) => [primaryKey({ columns: [row.dealId, row.id] })],
);

export const rehabTemplates = table(
  'rehab_templates',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, CASCADE),
    name: text().notNull(),
    items: json().$type<RehabTemplate['items']>().notNull(),
    contingencyPct: real().notNull(),
    sizedFor: json().$type<RehabTemplate['sizedFor']>().notNull(),
  },
  (row) => [uniqueIndex('rehab_templates_by_name').on(row.userId, row.name)],
);
