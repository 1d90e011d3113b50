import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../infra/database/database';
import { prepared } from '../../infra/database/prepared';
import { chunksOf } from '../../properties/batches';
import { groupedByMarket, openValuer } from '../../valuation/valuer';
import { listingValues } from '../schema';
import type { LeadScope } from '../scopes';
import type { OpenValue } from '../stored-values';
import { writeValues, type Run } from './context';

const ROWS_PER_BATCH = 250;
const given = sql.placeholder;

const storeOpinion = prepared((tx: Transaction) =>
  tx
    .update(listingValues)
    .set({ renovated: sql`${given('renovated')}`, checkedStamp: sql`${given('checkedStamp')}` })
    .where(and(eq(listingValues.scopeKey, given('scopeKey')), eq(listingValues.propertyId, given('propertyId')))),
);

/**
 * Gives those of the values that are the scope's their renovated value, in place and in the database. It costs several
 * comp searches, so it is asked for only once a listing matches some box.
 */
export async function addSecondOpinions(run: Run, scope: LeadScope, values: Iterable<OpenValue>): Promise<void> {
  const unchecked = [...values].filter(
    ({ scopeKey, checkedStamp }) => scopeKey === scope.key && checkedStamp !== scope.stamp,
  );
  // A valuer for each market, so that only one market's sales are held at a time.
  for (const inMarket of await groupedByMarket(run, scope.ownerId, unchecked)) {
    const valueHome = openValuer(run, scope.ownerId, inMarket.length);
    for (const batch of chunksOf(inMarket, ROWS_PER_BATCH)) {
      for (const value of batch) {
        value.renovated = (await valueHome(value.home))?.renovated.value ?? null;
        value.checkedStamp = scope.stamp;
      }
      await writeValues(run, scope, async (tx) => {
        for (const value of batch) await storeOpinion(tx, value);
      });
    }
  }
}
