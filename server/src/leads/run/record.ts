import { leadOf } from '@flipwright/core/leads';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { notify } from '../../accounts/notify';
import type { Transaction } from '../../infra/database/database';
import { prepared } from '../../infra/database/prepared';
import { readLender } from '../../loans/lender';
import { identityOf } from '../../properties/renamed-homes';
import { digestLetter } from '../digest';
import { buyBoxes, leads } from '../schema';
import { SHARED_KEY, type MemberScopes } from '../scopes';
import type { StoredSearch } from '../searches';
import { renovatedOf, type OpenValue } from '../stored-values';
import { writeBatch, type Run } from './context';
import { logProgress } from './log';

export interface Finding {
  search: StoredSearch;
  /** The leads that the member had been neither offered nor had dismissed when their box was matched. */
  news: OpenValue[];
}

const given = sql.placeholder;

const markScanned = prepared((tx: Transaction) =>
  tx
    .update(buyBoxes)
    .set({ scannedStamp: sql`${given('stamp')}` })
    .where(and(eq(buyBoxes.userId, given('userId')), eq(buyBoxes.revision, given('revision'))))
    .returning({ alertsOn: buyBoxes.alertsOn, unsubscribeToken: buyBoxes.unsubscribeToken }),
);

const offerLead = prepared((tx: Transaction) =>
  tx
    .insert(leads)
    .values({
      userId: given('userId'),
      propertyId: given('propertyId'),
      foundAt: given('foundAt'),
      home: sql`${given('home')}`,
    })
    .onConflictDoUpdate({
      target: [leads.userId, leads.propertyId],
      set: { foundAt: sql`excluded.found_at` },
      setWhere: and(isNull(leads.foundAt), isNull(leads.dismissedAt)),
    })
    .returning({ propertyId: leads.propertyId }),
);

/**
 * A box's leads, its digest and the mark that it was scanned land together, so a crash doubles and loses none.
 * A box that was changed or deleted since it was read is skipped; a change has asked for a run of its own.
 */
export async function recordFindings(run: Run, scopes: MemberScopes, findings: readonly Finding[]): Promise<void> {
  const scope = scopes.own ?? scopes.shared;
  const lender = await readLender(run.db.read);
  const sender = lender && `${lender.name}, ${lender.address}`;
  const foundAt = run.clock.now();
  await writeBatch(run, scope, async (tx) => {
    const counts = { boxesScanned: 0, leadsFound: 0, digestsQueued: 0 };
    for (const { search, news } of findings) {
      const { userId, revision, box } = search;
      const [scanned] = await markScanned(tx, { userId, revision, stamp: scope.stamp });
      if (!scanned) continue;
      const offered: OpenValue[] = [];
      for (const value of news) {
        // It is the homes in a member's own files that take other ids, when a shared file comes later.
        const home = value.scopeKey === SHARED_KEY ? null : JSON.stringify(identityOf(value.home));
        if ((await offerLead(tx, { userId, propertyId: value.propertyId, foundAt, home })).length > 0)
          offered.push(value);
      }
      counts.boxesScanned++;
      counts.leadsFound += offered.length;
      if (!scanned.alertsOn || offered.length === 0) continue;
      const cards = offered.flatMap(
        (value) =>
          leadOf(search, { home: value.home, renovated: renovatedOf(value, scopes), foundAt, dealId: null }) ?? [],
      );
      const letter = digestLetter(run.settings, {
        box,
        leads: cards,
        unsubscribeToken: scanned.unsubscribeToken,
        sender,
      });
      if (await notify(run, tx, userId, 'leads', letter)) counts.digestsQueued++;
    }
    await logProgress(tx, run.runId, counts);
  });
}
