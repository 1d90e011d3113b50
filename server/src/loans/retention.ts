import { setImmediate } from 'node:timers/promises';
import type { OutputOf, ParsedInputOf } from '@flipwright/core/api/endpoint';
import type * as api from '@flipwright/core/api/loan-staff';
import type { Timestamp } from '@flipwright/core/calendar';
import { isOpen } from '@flipwright/core/loans';
import { subMonths } from 'date-fns/subMonths';
import { eq, isNotNull, lt } from 'drizzle-orm';
import { audit } from '../infra/audit';
import type { Transaction } from '../infra/database/database';
import type { UserContext } from '../infra/http/route';
import type { Services } from '../infra/services';
import { releaseApplications } from './review/share-out';
import { eraseApplications } from './erase';
import { updateApplication } from './record';
import { applications } from './schema';
import { withdraw } from './applying/withdraw';

const PURGE_BATCH = 50;
type Period = ParsedInputOf<typeof api.previewPurge>;

/** Drafts go. Submitted applications are withdrawn if open, closed, and kept with no link to any account. */
export async function closeApplications(
  services: Services,
  tx: Transaction,
  { userId }: { userId: string },
): Promise<void> {
  for (const row of await tx.select().from(applications).where(eq(applications.userId, userId))) {
    if (row.status === 'draft') {
      await eraseApplications(services, tx, [row.id]);
      continue;
    }
    const ended = isOpen(row.status) ? await withdraw(services, tx, row) : row;
    await updateApplication(services, tx, ended, { closedAt: services.clock.now(), staffUnread: 0 });
  }
  await releaseApplications(services, tx, userId);
}

// Closing comes after any notice, so a period counted from it is never too short.
const cutOff = ({ clock }: Services, { months }: Period): Timestamp => subMonths(clock.date(), months).toISOString();

export async function previewPurge(context: UserContext, period: Period): Promise<OutputOf<typeof api.previewPurge>> {
  const closedBefore = cutOff(context, period);
  return {
    closed: await context.db.read.$count(applications, isNotNull(applications.closedAt)),
    due: await context.db.read.$count(applications, lt(applications.closedAt, closedBefore)),
    closedBefore,
  };
}

export async function purgeApplications(context: UserContext, period: Period): Promise<{ purged: number }> {
  const isDue = lt(applications.closedAt, cutOff(context, period));
  const purgeBatch = async (tx: Transaction): Promise<number> => {
    const due = await tx.select({ id: applications.id }).from(applications).where(isDue).limit(PURGE_BATCH);
    const ids = due.map(({ id }) => id);
    await eraseApplications(context, tx, ids);
    for (const subjectId of ids)
      await audit(context, tx, { actorId: context.user.id, action: 'application.purged', subjectId, details: period });
    return ids.length;
  };
  for (let purged = 0; ;) {
    const count = await context.db.transaction(purgeBatch);
    purged += count;
    if (count < PURGE_BATCH) return { purged };
    await setImmediate();
  }
}
