import type { LeadRun, RunCounts, RunTrigger } from '@flipwright/core/leads';
import { and, desc, eq, lt, lte, sql } from 'drizzle-orm';
import type { Reader, Transaction } from '../../infra/database/database';
import { found } from '../../infra/errors';
import type { Services } from '../../infra/services';
import { leadRuns } from '../schema';

/** For each trigger, so that many small runs never push the last scheduled one out. */
const RUNS_KEPT = 5;

export function logStart({ db, clock }: Services, trigger: RunTrigger): Promise<number> {
  const sameTrigger = eq(leadRuns.trigger, trigger);
  return db.transaction(async (tx) => {
    const [tooOld] = await tx
      .select({ id: leadRuns.id })
      .from(leadRuns)
      .where(sameTrigger)
      .orderBy(desc(leadRuns.id))
      .limit(1)
      .offset(RUNS_KEPT - 1);
    if (tooOld) await tx.delete(leadRuns).where(and(sameTrigger, lte(leadRuns.id, tooOld.id)));
    const [run] = await tx.insert(leadRuns).values({ trigger, status: 'running', startedAt: clock.now() }).returning();
    return found(run, 'run').id;
  });
}

export async function logProgress(tx: Transaction, runId: number, counts: Partial<RunCounts>): Promise<void> {
  const sums = Object.entries(counts).map(([name, count]) => [
    name,
    sql`${leadRuns[name as keyof RunCounts]} + ${count}`,
  ]);
  await tx.update(leadRuns).set(Object.fromEntries(sums)).where(eq(leadRuns.id, runId));
}

export function logEnd(
  { db, clock }: Services,
  id: number,
  status: 'finished' | 'failed',
): Promise<LeadRun | undefined> {
  return db.transaction(async (tx) => {
    // A killed run never says so. Once a later one has finished, nothing of its work is left.
    if (status === 'finished')
      await tx
        .update(leadRuns)
        .set({ status: 'interrupted' })
        .where(and(eq(leadRuns.status, 'running'), lt(leadRuns.id, id)));
    return (await tx.update(leadRuns).set({ status, endedAt: clock.now() }).where(eq(leadRuns.id, id)).returning())[0];
  });
}

/** Newest first. */
export async function recentRuns(db: Reader): Promise<LeadRun[]> {
  return db.select().from(leadRuns).orderBy(desc(leadRuns.id));
}
