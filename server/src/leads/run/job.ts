import type { LeadRun, RunTrigger } from '@flipwright/core/leads';
import { endOfDay } from 'date-fns/endOfDay';
import { and, eq } from 'drizzle-orm';
import { importInbox } from '../../imports/inbox';
import { HOUR_MS, SECOND_MS } from '../../infra/clock';
import type { Reader, Transaction } from '../../infra/database/database';
import type { Job } from '../../infra/jobs/job';
import { enqueue } from '../../infra/jobs/queue';
import { jobs } from '../../infra/schema';
import type { Services } from '../../infra/services';
import { runLeads } from './run';

const READS_INBOX: readonly RunTrigger[] = ['schedule', 'command', 'admin'];

export async function runLeadJob(services: Services, trigger: RunTrigger): Promise<LeadRun | undefined> {
  if (READS_INBOX.includes(trigger)) await importInbox(services);
  // Valuations are as of today, so they are redone when the day turns, whatever the schedule.
  const now = services.clock.date();
  const untilTomorrowMs = endOfDay(now).getTime() - now.getTime() + SECOND_MS;
  if (trigger !== 'day') await services.db.transaction((tx) => askForRun(services, tx, 'day', untilTomorrowMs));
  return runLeads(services, trigger);
}

export const leadJob: Job<RunTrigger | null> = {
  name: 'find-leads',
  inWorker: true,
  everyMs: 6 * HOUR_MS,
  run: (services, trigger) => runLeadJob(services, trigger ?? 'schedule'),
};

/** Requests of one kind that are still waiting become one run. */
export function askForRun(services: Services, tx: Transaction, trigger: RunTrigger, delayMs = 0): Promise<void> {
  return enqueue(services, tx, leadJob, { key: trigger, input: trigger, delayMs });
}

export async function nextScheduledRun(db: Reader): Promise<string | null> {
  const [next] = await db
    .select()
    .from(jobs)
    .where(and(eq(jobs.name, leadJob.name), eq(jobs.key, 'scheduled')));
  return next?.dueAt ?? null;
}
