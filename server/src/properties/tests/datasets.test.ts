import { geocode, getProperty, getZipCenter } from '@flipwright/core/api/properties';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../infra/clock';
import { announce, type Feature } from '../../infra/feature';
import { daysAgo, home, listedHome, milesNorth, neighbors, seedMarket, soldHome, TOWN } from '../../testing/market';
import type { TestServer } from '../../testing/server';
import { startTestServer } from '../../testing/vitest';
import { propertiesFeature } from '..';
import { listDatasets } from '../datasets';
import { sweepDatasetsJob } from '../sweep';
import * as schema from '../schema';
import { findScope } from '../scope';
import { searchComps } from '../search-comps';
import { compCount, remove, SUBJECT } from './market-helpers';

/** Other features would answer each change with jobs of their own. */
const ALONE = { parts: { features: [propertiesFeature] } };

async function storedRowCount({ services }: TestServer) {
  const counts = await Promise.all(Object.values(schema).map((table) => services.db.read.$count(table)));
  return counts.reduce((total, count) => total + count);
}

test('a dataset is listed with its counts and dates, and announced when it comes and goes', async () => {
  const events: unknown[] = [];
  const listener: Feature = {
    routes: [],
    on: { datasetsChanged: async (_services, _tx, event) => void events.push(event) },
  };
  const server = await startTestServer({ parts: { features: [propertiesFeature, listener] } });
  const records = [
    soldHome({ date: daysAgo(9) }),
    soldHome({ price: 0 }),
    soldHome({ date: daysAgo(-400) }),
    listedHome(),
    home(),
  ];
  const { dataset } = await seedMarket(server, records);
  expect(await listDatasets(server.services, null)).toEqual([dataset]);
  expect(dataset).toMatchObject({ firstSaleDate: daysAgo(30), lastSaleDate: daysAgo(9), places: ['Larkfield OH'] });
  expect(dataset.counts).toEqual({ rows: 5, sales: 3, usableSales: 2, listings: 1, points: 0 });

  expect([await remove(server, dataset), await remove(server, dataset)]).toEqual([true, false]);
  expect(await compCount(server)).toBe(0);
  expect(events).toEqual([{ ownerId: null }, { ownerId: null }]);
  await server.runJobs();
  expect(await storedRowCount(server)).toBe(0);
});

test('the same records change nothing when imported again, or twice at once', async () => {
  const server = await startTestServer(ALONE);
  const records = neighbors(5);
  const both = await Promise.all([seedMarket(server, records), seedMarket(server, records)]);
  expect(both.map(({ isUnchanged }) => isUnchanged).sort()).toEqual([false, true]);
  await server.runJobs();
  const rowCount = await storedRowCount(server);
  expect(await seedMarket(server, records, { name: 'A copy' })).toMatchObject({
    isUnchanged: true,
    dataset: both[0].dataset,
  });
  expect(await storedRowCount(server)).toBe(rowCount);
  expect(await compCount(server)).toBe(5);
});

test('an import is invisible while it runs, and one that fails leaves nothing', async () => {
  const server = await startTestServer(ALONE);
  const onProgress = async () => {
    throw new Error(`stopped with ${await compCount(server)} comps`);
  };
  await expect(seedMarket(server, neighbors(5), { onProgress })).rejects.toThrow('stopped with 0 comps');
  await server.runJobs();
  expect(await storedRowCount(server)).toBe(0);
});

test('an import that stalls is swept away, and cannot finish afterwards', async () => {
  const server = await startTestServer(ALONE);
  const onProgress = async () => {
    await sweepDatasetsJob.run(server.services, null);
    expect(await server.services.db.read.$count(schema.datasets)).toBe(1);
    server.advanceClock(HOUR_MS);
    await sweepDatasetsJob.run(server.services, null);
  };
  await expect(seedMarket(server, neighbors(5), { onProgress })).rejects.toThrow('interrupted');
  expect(await storedRowCount(server)).toBe(0);
});

test("a member's dataset reaches nobody else, and goes with their account", async () => {
  const server = await startTestServer(ALONE);
  const [owner, other] = [await server.addUser(), await server.addUser()];
  const house = soldHome({ address: '7 Secret Ln' });
  const { dataset, idOf } = await seedMarket(server, [house, ...neighbors(3)], { ownerId: owner.user.id });
  const id = await idOf(house);
  const seenBy = async (member: typeof owner) => [
    await compCount(server, member.user.id),
    (await member.call(geocode, { q: 'secret' })).results.length,
    (await member.attempt(getProperty, { id })).status,
    (await member.call(getZipCenter, { zip: TOWN.zip })).center !== null,
    (await listDatasets(server.services, member.user.id)).length,
  ];
  expect(await seenBy(owner)).toEqual([4, 1, 200, true, 1]);
  expect(await seenBy(other)).toEqual([0, 0, 404, false, 0]);
  expect([await remove(server, dataset, other.user.id), await remove(server, dataset, null)]).toEqual([false, false]);

  const { services } = server;
  await services.db.transaction((tx) => announce(services, tx, 'accountDeleting', { userId: owner.user.id }));
  expect(await seenBy(other)).toEqual([0, 0, 404, false, 0]);
  await server.runJobs();
  expect(await storedRowCount(server)).toBe(0);
});

test("a member's later sale of a shared home hides the earlier one from that member alone", async () => {
  const server = await startTestServer(ALONE);
  const ownerId = (await server.addUser()).user.id;
  const house = soldHome();
  await seedMarket(server, [house, ...neighbors(3)]);
  await seedMarket(
    server,
    [soldHome({ address: house.address, date: daysAgo(2), homeType: 'multi_family' }), ...neighbors(3, { beds: 9 })],
    { ownerId },
  );
  expect([await compCount(server, ownerId), await compCount(server)]).toEqual([3, 4]);
});

test('old data dates the valuation only where it covers the subject and nothing newer does', async () => {
  const server = await startTestServer(ALONE);
  const ownerId = (await server.addUser()).user.id;
  const scopeAt = (miles: number, userId: string | null = null) =>
    findScope(server.services, userId, milesNorth(miles));
  await seedMarket(server, neighbors(3, { ...milesNorth(0), date: '2022-12-30' }));
  expect(await scopeAt(1.99)).toMatchObject({ asOf: '2022-12-30', isDated: true, isCovered: true });
  expect(await scopeAt(2.01)).toMatchObject({ asOf: daysAgo(0), isDated: false, isCovered: false });
  expect((await searchComps(server.services, null, SUBJECT, undefined, '2022-12-29')).comps).toEqual([]);

  await seedMarket(server, neighbors(3, milesNorth(3)), { ownerId });
  expect(await scopeAt(0, ownerId)).toEqual(await scopeAt(0));
  expect(await scopeAt(1.5, ownerId)).toMatchObject({ ownerId, isDated: false });
  expect((await scopeAt(1.5, ownerId)).key).not.toBe((await scopeAt(1.5)).key);
});

test('a large dataset is deleted by a worker', async () => {
  const server = await startTestServer(ALONE);
  const { dataset } = await seedMarket(server, neighbors(2100));
  await seedMarket(server, neighbors(3));
  await remove(server, dataset);
  await server.runJobs();
  expect(await server.services.db.read.$count(schema.homeRecords)).toBe(3);
});

test("a member's data download lists their own datasets only", async () => {
  const server = await startTestServer(ALONE);
  const ownerId = (await server.addUser()).user.id;
  await seedMarket(server, neighbors(1));
  const { dataset } = await seedMarket(server, neighbors(1), { ownerId });
  expect(await propertiesFeature.exportData?.(server.services, ownerId)).toEqual({ datasets: [dataset] });
});
