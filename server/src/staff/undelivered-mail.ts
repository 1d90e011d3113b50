import type { OutputOf } from '@flipwright/core/api/endpoint';
import type * as api from '@flipwright/core/api/staff';
import { and, count, desc, eq, gt, inArray, isNotNull, lte } from 'drizzle-orm';
import { AppError } from '../infra/errors';
import { enqueue } from '../infra/jobs/queue';
import { deliverMailJob } from '../infra/mail/outbox';
import { outbox } from '../infra/schema';
import type { Services } from '../infra/services';

const LISTED_AT_MOST = 200;
const RETRY_BATCH_SIZE = 100;
const wasRefused = gt(outbox.attempts, 0);

export async function listUndeliveredMail({ db, mailer }: Services): Promise<OutputOf<typeof api.listUndeliveredMail>> {
  const { id, recipient, subject, attempts, lastError, failedAt, createdAt } = outbox;
  const mail = await db.read
    .select({ id, recipient, subject, attempts, lastError, failedAt, createdAt })
    .from(outbox)
    .where(wasRefused)
    .orderBy(desc(createdAt))
    .limit(LISTED_AT_MOST);
  const [{ all, failed } = { all: 0, failed: 0 }] = await db.read
    .select({ all: count(), failed: count(failedAt) })
    .from(outbox);
  return { hasRelay: mailer !== null, waitingCount: all - failed, failedCount: failed, mail };
}

export async function retryMail(services: Services, { id }: { id?: string }): Promise<OutputOf<typeof api.retryMail>> {
  if (!services.mailer) throw new AppError('conflict', 'This server has no mail relay. Set SMTP_URL and restart it.');
  const wanted = id
    ? and(eq(outbox.id, id), wasRefused)
    : and(isNotNull(outbox.failedAt), lte(outbox.failedAt, services.clock.now()));
  for (let total = 0; ;) {
    const batchSize = await services.db.transaction(async (tx) => {
      const batch = await tx
        .update(outbox)
        .set({ attempts: 0, failedAt: null, lastError: null })
        .where(inArray(outbox.id, tx.select({ id: outbox.id }).from(outbox).where(wanted).limit(RETRY_BATCH_SIZE)))
        .returning({ id: outbox.id });
      for (const mail of batch) await enqueue(services, tx, deliverMailJob, { key: mail.id, input: mail.id });
      return batch.length;
    });
    total += batchSize;
    if (batchSize < RETRY_BATCH_SIZE) return { count: total };
  }
}

export function discardMail({ db }: Services, { id }: { id: string }): Promise<void> {
  return db.transaction(async (tx) => void (await tx.delete(outbox).where(and(eq(outbox.id, id), wasRefused))));
}
