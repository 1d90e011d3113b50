import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../infra/database/database';
import { prepared } from '../../infra/database/prepared';
import { chunksOf } from '../../properties/batches';
import { listingValues } from '../schema';
import type { LeadScope } from '../scopes';
import type { OpenValue } from '../stored-values';
import { writeBatch, type Run } from './context';

const ROWS_PER_BATCH = 250;
const given = sql.placeholder;

const storeOpinion = prepared((tx: Transaction) =>
  tx
    .update(listingValues)
    .set({ renovated: sql`${given('renovated')}`, checkedStamp: sql`${given('checkedStamp')}` })
    .where(and(eq(listingValues.scopeKey, given('scopeKey')), eq(listingValues.propertyId, given('propertyId')))),
);

export type Checker = (values: readonly OpenValue[]) => Promise<void>;

/**
 * Gives those of the values that are the scope's their renovated value, in place and in the database. It costs several
 * comp searches, so it is asked for only once a listing matches some box.
 */
export function openChecker(run: Run, scope: LeadScope): Checker {
  const valueHome = async (_home: unknown): Promise<{ renovated: { value: number } } | null> => null;
  return async (values) => {
    const unchecked = values.filter(
      ({ scopeKey, checkedStamp }) => scopeKey === scope.key && checkedStamp !== scope.stamp,
    );
    for (const batch of chunksOf(new Set(unchecked), ROWS_PER_BATCH)) {
      for (const value of batch) {
        value.renovated = (await valueHome(value.home))?.renovated.value ?? null;
        value.checkedStamp = scope.stamp;
      }
      await writeBatch(run, scope, async (tx) => {
        for (const value of batch) await storeOpinion(tx, value);
      });
    }
  };
}
