import { findResales, getEstimate } from '@flipwright/core/api/valuation';
import { findQuickResales } from '@flipwright/core/valuation';
import { valuerOver } from '@flipwright/core/valuation/model';
import { inventTown, TYPICAL_HOME } from '@flipwright/core/valuation/testing';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../accounts/schema';
import { announce } from '../../infra/feature';
import { jobs } from '../../infra/schema';
import { removeDataset } from '../../properties/remove-dataset';
import { daysAgo, neighbors, seedMarket } from '../../testing/market';
import type { TestServer } from '../../testing/server';
import { fitModelsHere, recordOf, seedValuedTown, townRecords } from '../../testing/valuation';
import { startTestServer } from '../../testing/vitest';
import { estimateHome } from '../estimate';
import { fitModelsJob, refitOutdated } from '../fit-job';
import { valuationModels } from '../schema';
import { openValuer } from '../valuer';

const input = { subject: TYPICAL_HOME };
const modelsOf = ({ services }: TestServer) => services.db.read.select().from(valuationModels);
const fitsAsked = ({ services }: TestServer) => services.db.read.$count(jobs, eq(jobs.name, fitModelsJob.name));
const dearSales = () => neighbors(60, (index) => ({ price: 600_000 + 1000 * index, date: daysAgo(2 + index) }));

test('an import is fitted and backtested in a worker, and a restart does not refit', async () => {
  const server = await startTestServer();
  const member = await server.addUser();
  await seedValuedTown(server);
  expect(await member.call(getEstimate, input)).toEqual({ estimate: null, reason: 'fitting' });

  await server.runJobs();
  const { estimate } = await member.call(getEstimate, input);
  expect(estimate!.asIs.value / 300_000).toBeCloseTo(1, 1);
  expect(estimate).toMatchObject({ asOf: daysAgo(0), isDated: false, isSample: false });
  expect(estimate!.accuracy!.saleCount).toBeGreaterThan(30);
  expect(estimate!.accuracy!.estimateErrorPct).toBeLessThan(estimate!.accuracy!.compErrorPct);

  // Another database object has none of this server's caches.
  const restarted = { ...server.services, db: Object.create(server.services.db) };
  await refitOutdated(restarted);
  expect(await fitsAsked(server)).toBe(0);
  expect((await estimateHome(restarted, null, input)).estimate).toEqual(estimate);

  await server.services.db.transaction(async (tx) => void (await tx.update(valuationModels).set({ version: 0 })));
  await refitOutdated(restarted);
  expect(await fitsAsked(server)).toBe(1);
});

test('a request, the lead job and a file of the same sales give the same values', async () => {
  const server = await startTestServer();
  const sales = inventTown({ homeCount: 1000, lastDay: daysAgo(1) });
  await seedMarket(server, sales.map(recordOf));
  const [valueStored, valueFromFile] = [openValuer(server.services, null), valuerOver(sales, daysAgo(0))];
  // Enough homes that the valuer goes from loading each one's surroundings to loading the market.
  for (const north of Array.from({ length: 5 }, () => [0, 0.007, 0.014, 0.04]).flat()) {
    const subject = { ...TYPICAL_HOME, lat: TYPICAL_HOME.lat + north };
    const values = await valueStored(subject);
    expect(values).toEqual(valueFromFile(subject));
    expect((await estimateHome(server.services, null, { subject })).estimate).toMatchObject({
      ...values,
      isBeingTested: true,
    });
  }
});

test("a member's own sales reach only their estimate, and go with their dataset", async () => {
  const server = await startTestServer();
  const [owner, other] = [await server.addUser(), await server.addUser()];
  await seedValuedTown(server, { homeCount: 100 });
  await fitModelsHere(server);
  const shared = await other.call(getEstimate, input);

  const { dataset } = await seedMarket(server, dearSales(), { ownerId: owner.user.id });
  await fitModelsHere(server);
  expect((await owner.call(getEstimate, input)).estimate!.asIs.value).toBeGreaterThan(
    1.3 * shared.estimate!.asIs.value,
  );
  expect(await other.call(getEstimate, input)).toEqual(shared);
  expect(await estimateHome(server.services, null, input)).toEqual(shared);

  await server.services.db.transaction((tx) =>
    removeDataset(server.services, tx, { id: dataset.id, ownerId: owner.user.id }),
  );
  expect(await owner.call(getEstimate, input)).toEqual(shared);
  await fitModelsHere(server, owner.user.id);
  expect((await modelsOf(server)).map(({ ownerId }) => ownerId)).toEqual([null]);
});

test("a member's models and waiting fit go with their account", async () => {
  const server = await startTestServer();
  const userId = (await server.addUser()).user.id;
  await seedMarket(server, dearSales(), { ownerId: userId });
  await fitModelsHere(server);
  expect([(await modelsOf(server)).length, await fitsAsked(server)]).toEqual([1, 1]);
  await server.services.db.transaction(async (tx) => {
    await announce(server.services, tx, 'accountDeleting', { userId });
    await tx.delete(users).where(eq(users.id, userId));
  });
  expect([(await modelsOf(server)).length, await fitsAsked(server)]).toEqual([0, 0]);
});

test('an import elsewhere leaves a market and its model alone', async () => {
  const server = await startTestServer();
  const member = await server.addUser();
  await seedMarket(server, townRecords({ homeCount: 80 }));
  await fitModelsHere(server);
  const [before, [model]] = [await member.call(getEstimate, input), await modelsOf(server)];
  const farTown = (lat: number) => dearSales().map((record) => ({ ...record, lat, city: `At ${lat}`, zip: null }));
  await seedMarket(server, farTown(44));
  await seedMarket(server, farTown(46), { ownerId: member.user.id });
  expect(await member.call(getEstimate, input)).toEqual(before);
  await fitModelsHere(server);
  expect(await modelsOf(server)).toHaveLength(3);
  expect(await modelsOf(server)).toContainEqual(model);
});

test('old data is valued as of its end, and under 30 tested sales give no error figure', async () => {
  const server = await startTestServer();
  await seedMarket(server, townRecords({ homeCount: 55, flipShare: 0, lastDay: '2022-12-30' }));
  await fitModelsHere(server);
  const { estimate } = await estimateHome(server.services, null, input);
  expect(estimate).toMatchObject({ asOf: '2022-12-30', isDated: true, accuracy: null });
  expect(estimate).not.toHaveProperty('isBeingTested');
});

test('too few sales, or no point, give a reason and no number', async () => {
  const server = await startTestServer();
  const member = await server.addUser();
  await seedMarket(server, neighbors(39));
  expect(await fitsAsked(server)).toBe(0);
  expect(await member.call(getEstimate, input)).toEqual({ estimate: null, reason: 'too_few_sales' });
  expect((await member.call(getEstimate, { subject: { ...TYPICAL_HOME, lat: null, lng: null } })).reason).toBe(
    'no_location',
  );
});

test("quick resales come with both prices, and never from another member's file", async () => {
  const server = await startTestServer();
  const [owner, other] = [await server.addUser(), await server.addUser()];
  const sales = inventTown({ homeCount: 20, flipShare: 0.5, lastDay: daysAgo(1) });
  const { bought, sold } = findQuickResales(sales)[0]!;
  const { idOf } = await seedMarket(server, sales.map(recordOf), { ownerId: owner.user.id });
  const propertyId = await idOf(recordOf(sold));
  const asked = { subject: TYPICAL_HOME, propertyIds: [propertyId, propertyId, 'unknown'] };
  expect((await owner.call(findResales, asked)).resales).toEqual([
    {
      propertyId,
      boughtOn: bought.saleDate,
      boughtFor: bought.salePrice,
      soldOn: sold.saleDate,
      soldFor: sold.salePrice,
    },
  ]);
  expect((await other.call(findResales, asked)).resales).toEqual([]);
});
