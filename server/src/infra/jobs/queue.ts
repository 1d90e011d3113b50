import { randomUUID } from 'node:crypto';
import { and, asc, eq, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import { HOUR_MS, SECOND_MS } from '../clock';
import type { Transaction } from '../database/database';
import { prepared } from '../database/prepared';
import { jobs } from '../schema';
import type { Services } from '../services';
import type { AnyJob, Job } from './job';

export const LEASE_MS = 15 * SECOND_MS;
const RETRY_MS = 5 * SECOND_MS;
const SCHEDULED_KEY = 'scheduled';

export type Lease = typeof jobs.$inferSelect & { leaseId: string };

const isJob = (name: string, key: string): SQL | undefined => and(eq(jobs.name, name), eq(jobs.key, key));
const isHeld = (lease: Lease): SQL | undefined => and(isJob(lease.name, lease.key), eq(jobs.leaseId, lease.leaseId));
const isReady = and(
  lte(jobs.dueAt, sql.placeholder('now')),
  or(isNull(jobs.leasedUntil), lte(jobs.leasedUntil, sql.placeholder('now'))),
);

const given = sql.placeholder;
const upsertJob = prepared((tx: Transaction) =>
  tx
    .insert(jobs)
    .values({ name: given('name'), key: given('key'), input: sql`${given('json')}`, dueAt: given('dueAt') })
    .onConflictDoUpdate({
      target: [jobs.name, jobs.key],
      set: {
        input: sql`excluded.input`,
        dueAt: sql`excluded.due_at`,
        failures: 0,
        revision: sql`${jobs.revision} + 1`,
      },
    }),
);

/** Asks for a run. Requests with the same key that are still waiting become one run, with the newest input. */
export async function enqueue<Input>(
  { clock }: Services,
  tx: Transaction,
  job: Job<Input>,
  request: { key: string; input: Input; delayMs?: number },
): Promise<void> {
  const { key, input, delayMs = 0 } = request;
  await upsertJob(tx, { name: job.name, key, json: JSON.stringify(input ?? null), dueAt: clock.after(delayMs) });
}

export async function cancel(tx: Transaction, job: AnyJob, key: string): Promise<void> {
  await tx.delete(jobs).where(isJob(job.name, key));
}

/** A recurring job's first run is due at once; a later start leaves its schedule alone. */
export async function schedule({ db, clock }: Services, recurring: readonly AnyJob[]): Promise<void> {
  if (recurring.length === 0) return;
  const rows = recurring.map(({ name }) => ({ name, key: SCHEDULED_KEY, dueAt: clock.now() }));
  await db.transaction(async (tx) => void (await tx.insert(jobs).values(rows).onConflictDoNothing()));
}

const selectReadyNames = prepared((db) => db.selectDistinct({ name: jobs.name }).from(jobs).where(isReady));

export async function readyJobNames({ db, clock }: Services): Promise<string[]> {
  return (await selectReadyNames(db.read, { now: clock.now() })).map(({ name }) => name);
}

const selectNextReady = prepared((db) =>
  db
    .select()
    .from(jobs)
    .where(and(eq(jobs.name, sql.placeholder('name')), isReady))
    .orderBy(asc(jobs.dueAt))
    .limit(1),
);

export function takeLease({ db, clock }: Services, name: string): Promise<Lease | null> {
  return db.transaction(async (tx) => {
    const [next] = await selectNextReady(tx, { name, now: clock.now() });
    if (!next) return null;
    const held = { leaseId: randomUUID(), leasedUntil: clock.after(LEASE_MS) };
    await tx.update(jobs).set(held).where(isJob(name, next.key));
    return { ...next, ...held };
  });
}

/** False when the job was cancelled, or another server took it after the lease had run out. */
export function renewLease({ db, clock }: Services, lease: Lease): Promise<boolean> {
  return db.transaction(async (tx) => {
    const renewal = tx.update(jobs).set({ leasedUntil: clock.after(LEASE_MS) });
    return (await renewal.where(isHeld(lease)).returning({ name: jobs.name })).length > 0;
  });
}

/** A run is interrupted by an outage or a shutdown, which says nothing against the job. */
export type RunOutcome = 'done' | 'failed' | 'interrupted';

/** The wait until the next run, or undefined when there is none. */
function nextDelay(job: AnyJob, lease: Lease, outcome: RunOutcome): number | undefined {
  const recurrence = lease.key === SCHEDULED_KEY ? job.everyMs : undefined;
  if (outcome === 'done') return recurrence;
  if (outcome === 'interrupted') return RETRY_MS;
  if (!job.retryDelaysMs) return Math.min(HOUR_MS, RETRY_MS * 2 ** lease.failures);
  return job.retryDelaysMs[lease.failures] ?? recurrence;
}

export async function endLease({ db, clock }: Services, job: AnyJob, lease: Lease, outcome: RunOutcome): Promise<void> {
  const delay = nextDelay(job, lease, outcome);
  const failures = { done: 0, failed: lease.failures + 1, interrupted: lease.failures }[outcome];
  const notAskedAgain = and(isHeld(lease), eq(jobs.revision, lease.revision));
  await db.transaction(async (tx) => {
    if (delay === undefined) await tx.delete(jobs).where(notAskedAgain);
    else
      await tx
        .update(jobs)
        .set({ dueAt: clock.after(delay), failures })
        .where(notAskedAgain);
    await tx.update(jobs).set({ leaseId: null, leasedUntil: null }).where(isHeld(lease));
  });
}
