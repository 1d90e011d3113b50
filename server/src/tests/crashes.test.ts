import { getMarketData } from '@flipwright/core/api/imports';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { auditLog } from '../infra/schema';
import { homeRecords } from '../properties/schema';
import { advanceTo, applying, Chore, savingADeal } from './chores';
import { startCrashCourse } from './crash-course';
import { importTarget, leadRunTarget, requestTarget, ROWS_PER_FILE, startImport, untilUploadIs } from './crash-targets';

const STREETS = ['Alder', 'Birch', 'Cedar', 'Dogwood'];
const BOX_COUNT = 200;

async function killDuringRequests() {
  const course = await startCrashCourse(0);
  const applicationIds: string[] = [];
  const [saving, borrowing] = [new Chore(savingADeal()), new Chore(applying(course.dealId, applicationIds))];
  const submits = await course.kill(25, requestTarget(borrowing, 'submit'));
  const uploads = await course.kill(25, requestTarget(borrowing, 'upload'));
  const saves = await course.kill(24, requestTarget(saving, 'save'));
  await advanceTo(borrowing, 'draft', course.asOwner());
  // The first may only repeat a save that was cut short.
  expect([await saving.advance(course.asOwner()), await saving.advance(course.asOwner())]).toEqual([true, true]);
  await course.finish({ bargainCount: 0, applicationIds });
  return { saves, uploads, submits };
}

async function killDuringJobs() {
  const course = await startCrashCourse(BOX_COUNT);
  const leadRuns = await course.kill(14, leadRunTarget(BOX_COUNT));
  const imports: boolean[] = [];
  for (const street of STREETS) {
    const id = await startImport(course.asAdmin(), street);
    imports.push(...(await course.kill(3, importTarget(`${street}.csv`))));
    await untilUploadIs(course.asAdmin(), id, 'imported');
  }
  const { datasets } = await course.asAdmin().call(getMarketData, {});
  const imported = datasets.filter(({ name }) => name.endsWith('.csv'));
  expect(imported).toMatchObject(STREETS.map(() => ({ counts: { rows: ROWS_PER_FILE } })));
  const db = await course.finish({ bargainCount: leadRuns.length, applicationIds: [] });
  expect(await db.$count(homeRecords, eq(homeRecords.city, 'Tarnwick'))).toBe(STREETS.length * ROWS_PER_FILE);
  expect(await db.$count(auditLog, eq(auditLog.action, 'dataset.imported'))).toBe(STREETS.length);
  return { leadRuns, imports };
}

test('100 kills in the middle of work lose, halve and double nothing', { timeout: 900_000 }, async ({ annotate }) => {
  // Side by side, as most of the time goes to starting servers. Both end before either's failure is thrown.
  const courses = [killDuringRequests(), killDuringJobs()] as const;
  await Promise.allSettled(courses);
  const kills = Object.entries({ ...(await courses[0]), ...(await courses[1]) });
  expect(kills.flatMap(([, wereCutShort]) => wereCutShort)).toHaveLength(100);
  for (const [work, wereCutShort] of kills) {
    const count = wereCutShort.filter(Boolean).length;
    await annotate(`${count} of ${wereCutShort.length} kills cut ${work} short`);
    expect(count, work).toBeGreaterThan(wereCutShort.length / 2);
  }
});
