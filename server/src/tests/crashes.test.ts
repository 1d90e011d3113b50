import { getMarketData } from '@flipwright/core/api/imports';
import { eq, isNotNull, ne } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../infra/clock';
import { auditLog, jobs, throttles } from '../infra/schema';
import type { Services } from '../infra/services';
import { datasets, homeRecords } from '../properties/schema';
import { startTestServer } from '../testing/vitest';
import { advanceTo, applying, Chore, savingADeal } from './chores';
import * as targets from './crash-targets';
import { inspect, prepareInstallation } from './installation';
import { expectEachOnce, untilJobsAreDone } from './outcomes';
import { startServerProcess } from './server-process';

const KILLS = { save: 24, upload: 22, submit: 24, import: 15, leads: 15 };
const STREETS = ['Alder', 'Birch', 'Cedar', 'Dogwood', 'Elder'];
const BOX_COUNT = 200;

/** Stands in for the 15 seconds that a dead server's leases last, which the test of two servers really waits. */
function skipWaits({ db, clock }: Services) {
  return db.transaction(async (tx) => {
    await tx.update(jobs).set({ leasedUntil: clock.now() }).where(isNotNull(jobs.leasedUntil));
    await tx.delete(throttles);
  });
}

test('100 kills in the middle of work lose, halve and double nothing', { timeout: 900_000 }, async () => {
  const installation = await prepareInstallation({ boxCount: BOX_COUNT });
  const { environment, owner, admin, dealId } = installation;
  const applicationIds: string[] = [];
  const [saving, borrowing] = [new Chore(savingADeal()), new Chore(applying(dealId, applicationIds))];
  const shares = fc.sample(fc.nat(999), { numRuns: 100, unbiased: true }).map((share) => share / 1000);
  const cutShort = { save: 0, upload: 0, submit: 0, import: 0, leads: 0 };
  let server = await startServerProcess(environment);

  async function killDuring(kind: keyof typeof KILLS, target: targets.Target) {
    const wasCutShort = await inspect(installation, async (services) => {
      const verdict = await target(services, server.as(owner), shares.pop()!);
      // Frozen while the test lets go of the database, so that the next server has to recover it by itself.
      server.child.kill('SIGSTOP');
      return verdict;
    });
    await server.kill();
    expect(server.log.filter((line) => !/"level":[23]0/.test(line))).toEqual([]);
    server = await startServerProcess(environment);
    await inspect(installation, async (services) => {
      if (await wasCutShort(services)) cutShort[kind]++;
      await skipWaits(services);
    });
  }

  for (const kind of ['save', 'upload', 'submit'] as const) {
    const chore = kind === 'save' ? saving : borrowing;
    const target = targets.requestTarget(chore, kind);
    for (let kills = 0; kills < KILLS[kind]; kills++) await killDuring(kind, target);
  }
  await advanceTo(borrowing, 'draft', server.as(owner));
  const leadRun = targets.leadRunTarget(BOX_COUNT);
  for (let kills = 0; kills < KILLS.leads; kills++) await killDuring('leads', leadRun);

  const importedRows = async () =>
    (await server.as(admin).call(getMarketData, {})).datasets.flatMap(({ name, counts }) =>
      name.endsWith('.csv') ? counts.rows : [],
    );
  for (const street of STREETS) {
    const id = await targets.startImport(server.as(admin), street);
    const target = targets.importTarget(`${street}.csv`);
    for (let kills = 0; kills < KILLS.import / STREETS.length; kills++) await killDuring('import', target);
    await targets.untilUploadIs(server.as(admin), id, 'imported');
  }

  expect(shares).toEqual([]);
  for (const [kind, count] of Object.entries(KILLS))
    expect(cutShort[kind as keyof typeof KILLS], `${kind} work cut short`).toBeGreaterThan(count / 2);
  console.info('Kills that cut work short:', cutShort);
  // The first may only repeat a save that was cut short.
  expect([await saving.advance(server.as(owner)), await saving.advance(server.as(owner))]).toEqual([true, true]);
  expect(await importedRows()).toEqual(STREETS.map(() => targets.ROWS_PER_FILE));
  await inspect(installation, async (services) => {
    await untilJobsAreDone(services);
    const outcome = { bargainCount: KILLS.leads, applicationIds, crashCount: 100 };
    await expectEachOnce(installation, services, server.as(owner), outcome);
  });
  await server.kill();

  const later = await startTestServer({ environment: environment as Record<string, string> });
  later.advanceClock(2 * HOUR_MS);
  await later.runJobs();
  const { db, files } = later.services;
  expect(await files.keys()).toHaveLength(applicationIds.length);
  expect(await db.read.$count(datasets, ne(datasets.status, 'ready'))).toBe(0);
  expect(await db.read.$count(homeRecords, eq(homeRecords.city, 'Tarnwick'))).toBe(5 * targets.ROWS_PER_FILE);
  expect(await db.read.$count(auditLog, eq(auditLog.action, 'dataset.imported'))).toBe(STREETS.length);
});
