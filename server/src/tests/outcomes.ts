import { getApplication, getDocument, listApplications } from '@flipwright/core/api/loans';
import { sum } from '@flipwright/core/money';
import { count, desc, eq, lte } from 'drizzle-orm';
import { expect } from 'vitest';
import { MINUTE_MS } from '../infra/clock';
import { jobs } from '../infra/schema';
import type { Services } from '../infra/services';
import { leadRuns, leads } from '../leads/schema';
import { applicationSnapshots } from '../loans/schema';
import type { TestClient } from '../testing/client';
import { listedHome, seedMarket } from '../testing/market';
import { documentOf } from './chores';
import type { Installation } from './installation';
import { until } from './server-process';

/** Each is a lead for every buy box, and asks for a lead run. */
export const listBargains = (services: Services, howMany: number) =>
  seedMarket(
    { services },
    Array.from({ length: howMany }, () => listedHome()),
  );

export async function latestRun({ db }: Services) {
  return (await db.read.select().from(leadRuns).orderBy(desc(leadRuns.id)).limit(1))[0];
}

export function untilJobsAreDone({ db, clock }: Services) {
  const isWaiting = lte(jobs.dueAt, clock.after(2 * MINUTE_MS));
  const isAllDone = async () => (await db.read.select().from(jobs).where(isWaiting)).every(({ key }) => key === 'day');
  return until('the jobs are done', isAllDone, 100);
}

/**
 * SMTP cannot take a message and record that in one step, so a crash between the two sends it again. The copy has
 * the same Message-ID, by which an inbox drops it.
 */
function inboxes({ relay }: Installation, crashCount: number) {
  const header = (source: string, name: string) => new RegExp(`^${name}: (.*)`, 'm').exec(source)![1]!;
  const distinct = new Map(
    relay.received.map(({ recipients, source }) => [
      header(source, 'Message-ID'),
      { to: recipients[0], subject: header(source, 'Subject') },
    ]),
  );
  expect(relay.received.length - distinct.size).toBeLessThanOrEqual(crashCount);
  return (address: string) => [...distinct.values()].filter(({ to }) => to === address).map(({ subject }) => subject);
}

export interface Outcome {
  bargainCount: number;
  applicationIds: string[];
  crashCount: number;
}

export async function expectEachOnce(
  installation: Installation,
  { db }: Services,
  borrower: TestClient,
  { bargainCount, applicationIds, crashCount }: Outcome,
) {
  const subjectsTo = inboxes(installation, crashCount);
  const leadCounts = await db.read.select({ leads: count() }).from(leads).groupBy(leads.userId);
  expect(leadCounts).toEqual(Array(installation.boxCount).fill({ leads: bargainCount }));
  for (const address of installation.alerted)
    expect(sum(subjectsTo(address).map((subject) => parseInt(subject)))).toBe(bargainCount);

  const { applications } = await borrower.call(listApplications, {});
  expect(applications.map(({ id }) => id).sort()).toEqual(applicationIds.toSorted());
  for (const id of applicationIds) {
    const { timeline, documents } = await borrower.call(getApplication, { id });
    expect(timeline.map(({ status }) => status)).toEqual(['submitted', 'in_review']);
    expect(documents).toHaveLength(1);
    const { bytes } = await borrower.call(getDocument, { id, documentId: 'contract' });
    expect(documentOf(id).equals(bytes)).toBe(true);
    expect(await db.read.$count(applicationSnapshots, eq(applicationSnapshots.applicationId, id))).toBe(1);
  }
  const references = applications.map(({ reference }) => reference).sort();
  for (const { user } of [installation.owner, installation.expert])
    expect(
      subjectsTo(user.email)
        .map((subject) => /\((\w+)\)$/.exec(subject)?.[1])
        .sort(),
    ).toEqual(references);
}
