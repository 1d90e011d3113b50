import { statfs } from 'node:fs/promises';
import type { HealthFacts } from '@flipwright/core/operations';
import { and, count, desc, eq, gte, max, min, ne, sql } from 'drizzle-orm';
import type { Reader } from '../infra/database/database';
import { filesPlaceOf } from '../infra/files/open-file-store';
import { deliverMailJob } from '../infra/mail/outbox';
import { auditLog, jobs, outbox } from '../infra/schema';
import type { Services } from '../infra/services';
import { recentRuns } from '../leads/run/log';
import { listDatasets } from '../properties/datasets';

export const BACKUP_TAKEN = 'backup.taken';
/** A job that a restart cuts short counts one failure, which is no cause for alarm. */
const FAILURES_TO_REPORT = 2;

const latest = (times: (string | null)[]): string | null => times.filter(Boolean).sort().at(-1) ?? null;

async function marketFacts(services: Services): Promise<HealthFacts['market']> {
  const real = (await listDatasets(services, null)).filter(({ isSample }) => !isSample);
  return {
    datasetCount: real.length,
    newestSale: latest(real.map(({ lastSaleDate }) => lastSaleDate)),
    listingsImportedAt: latest(real.map(({ counts, importedAt }) => (counts.listings > 0 ? importedAt : null))),
  };
}

async function leadFacts(db: Reader): Promise<HealthFacts['leads']> {
  const ended = (await recentRuns(db)).filter(({ endedAt }) => endedAt !== null);
  return {
    lastFinishedAt: latest(ended.map(({ status, endedAt }) => (status === 'finished' ? endedAt : null))),
    hasLastFailed: ended[0]?.status === 'failed',
  };
}

async function mailFacts({ db, mailer }: Services): Promise<HealthFacts['mail']> {
  const oldest = min(sql`case when ${outbox.failedAt} is null then ${outbox.createdAt} end`);
  const [{ all = 0, failedCount = 0, waitingSince = null } = {}] = await db.read
    .select({ all: count(), failedCount: count(outbox.failedAt), waitingSince: oldest })
    .from(outbox);
  return { hasRelay: mailer !== null, waitingCount: all - failedCount, failedCount, waitingSince };
}

async function lastBackupAt(db: Reader): Promise<string | null> {
  const taken = eq(auditLog.action, BACKUP_TAKEN);
  const [last] = await db.select({ at: auditLog.at }).from(auditLog).where(taken).orderBy(desc(auditLog.id)).limit(1);
  return last?.at ?? null;
}

async function failingJobs(db: Reader): Promise<HealthFacts['failingJobs']> {
  const failing = await db
    .select({ name: jobs.name, failures: max(jobs.failures) })
    .from(jobs)
    .where(and(gte(jobs.failures, FAILURES_TO_REPORT), ne(jobs.name, deliverMailJob.name)))
    .groupBy(jobs.name)
    .orderBy(jobs.name);
  return failing.map(({ name, failures }) => ({ name, failures: failures ?? 0 }));
}

export async function readHealth(services: Services): Promise<HealthFacts> {
  const { db, clock, settings } = services;
  const { bavail, bsize } = await statfs(settings.DATA_DIR);
  return {
    at: clock.now(),
    market: await marketFacts(services),
    leads: await leadFacts(db.read),
    mail: await mailFacts(services),
    lastBackupAt: await lastBackupAt(db.read),
    failingJobs: await failingJobs(db.read),
    storage: {
      database: settings.DATABASE_URL ? 'PostgreSQL' : 'SQLite',
      filesPlace: filesPlaceOf(settings),
      freeBytes: bavail * bsize,
    },
  };
}
