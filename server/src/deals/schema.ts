import type { DealStatus } from '@flipwright/core/api/deals';
import type { Worksheet } from '@flipwright/core/deals';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/schema';
import { boolean, check, index, integer, json, real, table, text } from '../infra/database/columns';

const owner = { onDelete: 'cascade' } as const;

export const deals = table(
  'deals',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, owner),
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
    .references(() => deals.id, owner),
  worksheet: json().$type<Worksheet>().notNull(),
});

export const memberAssumptions = table('member_assumptions', {
  userId: text()
    .primaryKey()
    .references(() => users.id, owner),
  buyClosingPct: real().notNull(),
  holdingPct: real().notNull(),
  sellingPct: real().notNull(),
});
