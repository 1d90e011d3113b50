import type { Accuracy } from '@flipwright/core/valuation';
import type { MarketModel } from '@flipwright/core/valuation/model';
import { users } from '../accounts/schema';
import { boolean, index, integer, json, table, text } from '../infra/database/columns';

export const valuationModels = table(
  'valuation_models',
  {
    /** Names the market and the datasets that have sales in it, so a model is never read for other sales. */
    key: text().primaryKey(),
    /** The member whose own sales went into it. */
    ownerId: text().references(() => users.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    /** Null when the market has too few recent sales. */
    model: json().$type<MarketModel>(),
    isTested: boolean().notNull(),
    accuracy: json().$type<Accuracy>(),
    fittedAt: text().notNull(),
  },
  (row) => [index('valuation_models_by_owner').on(row.ownerId)],
);
export type StoredModel = typeof valuationModels.$inferSelect;
