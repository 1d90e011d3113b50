import { findComps, geocode, getProperty, getZipCenter } from '@flipwright/core/api/properties';
import { DAY_MS } from '@flipwright/core/calendar';
import { arvFromComps } from '@flipwright/core/comps';
import { groupBy, subjectOf } from '@flipwright/core/properties';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readyJobNames } from '../../infra/jobs/queue';
import type { TestUser } from '../../testing/client';
import { listedHome, milesNorth, neighbors, seedMarket } from '../../testing/market';
import { openTestServer, type TestServer } from '../../testing/server';
import { listDatasets } from '../datasets';
import { openListings } from '../open-listings';
import { buildSampleJob, ensureSampleMarket, refreshSampleJob } from '../sample/ensure';
import { generateMarket } from '../sample/generate';
import { MESA } from '../sample/mesa';
import { searchComps } from '../search-comps';

let server: TestServer;
let member: TestUser;
const twelveElm = () => member.call(getProperty, { address: '12 Elm Ct, Mesa AZ' });

beforeAll(async () => {
  server = await openTestServer();
  member = await server.addUser();
  await ensureSampleMarket(server.services);
}, 60_000);
afterAll(() => server.close());

test('12 Elm Ct has its facts, and sample comps as of today', async () => {
  const property = await twelveElm();
  expect(property).toMatchObject({ beds: 3, baths: 2, sqft: 1480, lastSalePrice: 318_000, lat: 33.41, isSample: true });
  const found = await member.call(findComps, { subject: subjectOf(property)! });
  expect(found).toMatchObject({ isSample: true, isDated: false, isCovered: true, appliedFilters: { maxMonths: 6 } });
  expect(found.comps.length).toBeGreaterThan(10);
  expect(arvFromComps(found.comps, 1480)! / 318_000).toSatisfy((ratio: number) => ratio > 1 && ratio < 1.25);
  expect((await member.call(geocode, { q: '12 el' })).results[0]).toMatchObject({
    label: '12 Elm Ct, Mesa AZ',
    isSample: true,
  });
  expect((await member.call(getZipCenter, { zip: '85204' })).center?.lng).toBeCloseTo(-111.79, 1);
});

test('some dozens of its listings return 15% with a rehab of $25 per sqft', async () => {
  const returns: number[] = [];
  let cuts = 0;
  for await (const page of openListings(server.services, null))
    for (const property of page) {
      const subject = subjectOf(property)!;
      const arv = arvFromComps((await searchComps(server.services, null, subject)).comps, subject.sqft) ?? 0;
      const [price, rehab] = [property.listing.price, 25 * subject.sqft];
      returns.push((0.92 * arv - 1.08 * price - rehab) / (1.02 * price + rehab));
      if (property.listing.earlierPrice) cuts++;
    }
  expect(returns.length).toBeGreaterThan(500);
  expect(cuts).toBeGreaterThan(100);
  expect(returns.filter((roi) => roi >= 0.15).length).toSatisfy((count: number) => count >= 24 && count <= 80);
});

test('sample and real records never share a comp set', async () => {
  const owner = await server.addUser();
  const elm = subjectOf(await twelveElm())!;
  const here = { ...milesNorth(0.1, { lat: 33.41, lng: -111.83 }), city: 'Mesa', state: 'AZ', zip: '85210' };
  const typed = { ...elm, propertyId: null };
  const realElm = listedHome({ ...here, address: '12 Elm Ct' });
  await seedMarket(server, [realElm], { ownerId: owner.user.id });
  const real = await owner.call(getProperty, { address: '12 Elm Ct, Mesa AZ' });
  expect(real.isSample).toBe(false);
  expect(await owner.call(findComps, { subject: subjectOf(real)! })).toMatchObject({
    isSample: false,
    isCovered: false,
    comps: [],
  });
  expect((await owner.call(findComps, { subject: typed })).isSample).toBe(true);

  await seedMarket(server, neighbors(3, here), { ownerId: owner.user.id });
  expect(await owner.call(findComps, { subject: typed })).toMatchObject({ isSample: false, comps: { length: 3 } });
  expect(await owner.call(findComps, { subject: elm })).toEqual(await member.call(findComps, { subject: elm }));
});

test('it is left alone for a month, and then rebuilt with the same ids', async () => {
  const [before] = await listDatasets(server.services, null);
  const { id } = await twelveElm();
  server.advanceClock(28 * DAY_MS);
  await ensureSampleMarket(server.services);
  expect(await listDatasets(server.services, null)).toEqual([before]);

  server.advanceClock(3 * DAY_MS);
  await refreshSampleJob.run(server.services, null);
  expect(await readyJobNames(server.services)).toContain(buildSampleJob.name);
  await buildSampleJob.run(server.services, null);
  member = await server.addUser();
  expect(await listDatasets(server.services, null)).toMatchObject([
    { isSample: true, lastSaleDate: server.services.clock.today() },
  ]);
  expect((await twelveElm()).id).toBe(id);
}, 90_000);

test('a plan gives its number of homes, each at an address of its own, the same on any day', () => {
  const plan = { ...MESA, homeCount: 3000 };
  const [now, later] = [[...generateMarket(plan, '2027-01-06')], [...generateMarket(plan, '2028-03-01')]];
  expect(groupBy(now, (record) => record.parcelId).size).toBe(3000);
  expect(groupBy(now, (record) => record.address).size).toBe(3000);
  expect(later.map(({ address, sale }) => [address, sale?.price])).toEqual(
    now.map(({ address, sale }) => [address, sale?.price]),
  );
});
