import { setImmediate as letOthersRun } from 'node:timers/promises';
import { isStaff } from '@flipwright/core/accounts';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/schema';
import { audit } from '../../infra/audit';
import type { Reader, Transaction } from '../../infra/database/database';
import type { Job } from '../../infra/jobs/job';
import { enqueue } from '../../infra/jobs/queue';
import type { Services } from '../../infra/services';
import { chunksOf } from '../../properties/batches';
import { applications, type ApplicationRow } from '../schema';
import { hasOpenStatus, nextExpert, readWorkloads, reassign } from './assign';

/** Each takes milliseconds of the write lock, so a change of staff hands on this many, and a job does the rest. */
export const HANDED_ON_AT_ONCE = 20;

const isOpenWith = (expertId: string | null): SQL | undefined =>
  and(expertId === null ? isNull(applications.expertId) : eq(applications.expertId, expertId), hasOpenStatus);

/** Oldest first. */
async function openIds(db: Reader, expertId: string | null): Promise<string[]> {
  const { id, submittedAt } = applications;
  return (await db.select({ id }).from(applications).where(isOpenWith(expertId)).orderBy(submittedAt)).map(
    (row) => row.id,
  );
}

async function openRows(tx: Transaction, expertId: string | null, ids: string[]): Promise<ApplicationRow[]> {
  const isWanted = and(inArray(applications.id, ids), isOpenWith(expertId));
  return tx.select().from(applications).where(isWanted).orderBy(applications.submittedAt);
}

async function assignWaiting(services: Services, tx: Transaction, ids: string[]): Promise<void> {
  const workloads = await readWorkloads(tx);
  for (const row of await openRows(tx, null, ids)) {
    const expert = nextExpert(workloads, row);
    if (expert) await reassign(services, tx, row, expert, null);
  }
}

export const assignWaitingJob: Job<null> = {
  name: 'assign-waiting-applications',
  async run(services) {
    for (const ids of chunksOf(await openIds(services.db.read, null), HANDED_ON_AT_ONCE)) {
      await services.db.transaction((tx) => assignWaiting(services, tx, ids));
      await letOthersRun();
    }
  },
};

const assignTheRestSoon = (services: Services, tx: Transaction): Promise<void> =>
  enqueue(services, tx, assignWaitingJob, { key: 'all', input: null });

/** Shares out the open applications of someone who is leaving. Those that nobody can take wait; ended ones fall to the admins. */
export async function releaseApplications(services: Services, tx: Transaction, leaverId: string): Promise<void> {
  const ids = await openIds(tx, leaverId);
  const others = (await readWorkloads(tx)).filter(({ id }) => id !== leaverId);
  for (const row of await openRows(tx, leaverId, ids.splice(0, HANDED_ON_AT_ONCE)))
    await reassign(services, tx, row, nextExpert(others, row), null);
  const details = { from: leaverId, to: null };
  for (const subjectId of ids)
    await audit(services, tx, { actorId: null, action: 'application.assigned', subjectId, details });
  await tx.update(applications).set({ expertId: null }).where(eq(applications.expertId, leaverId));
  if (ids.length > 0) await assignTheRestSoon(services, tx);
}

export async function followStaffChange(
  services: Services,
  tx: Transaction,
  { userId }: { userId: string },
): Promise<void> {
  const [person] = await tx.select().from(users).where(eq(users.id, userId));
  if (!person?.isActive || !isStaff(person.role)) return releaseApplications(services, tx, userId);
  const ids = await openIds(tx, null);
  await assignWaiting(services, tx, ids.splice(0, HANDED_ON_AT_ONCE));
  if (ids.length > 0) await assignTheRestSoon(services, tx);
}
