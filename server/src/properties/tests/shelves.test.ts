import { expect, test } from 'vitest';
import { daysAgo, listedHome, neighbors, seedMarket, soldHome } from '../../testing/market';
import { startTestServer } from '../../testing/vitest';
import { propertiesFeature } from '..';
import { searchComps } from '../search-comps';
import { compCount, remove, SUBJECT } from './market-helpers';

const ALONE = { parts: { features: [propertiesFeature] } };

test('the sales that a search keeps in memory follow imports, removals and longer periods', async () => {
  const server = await startTestServer(ALONE);
  const [resold, ...others] = neighbors(5, (at) => ({ parcelId: `${at + 1}` }));
  await seedMarket(server, [resold!, ...others, soldHome({ date: daysAgo(500) })]);
  expect(await compCount(server)).toBe(5);
  const { appliedFilters } = await searchComps(server.services, null, SUBJECT);
  const longer = await searchComps(server.services, null, SUBJECT, { ...appliedFilters, maxMonths: 24 });
  expect([longer.comps.length, await compCount(server)]).toEqual([6, 5]);

  const enlarged = { ...resold!, beds: 6, sale: { ...resold!.sale!, date: daysAgo(3), price: 500_000 } };
  const { dataset } = await seedMarket(server, [enlarged]);
  expect(await compCount(server)).toBe(4);
  expect((await searchComps(server.services, null, SUBJECT, undefined, daysAgo(5))).comps).toHaveLength(5);
  await remove(server, dataset);
  expect(await compCount(server)).toBe(5);
});

test("a member's sale that takes another id is still known as the subject's own", async () => {
  const server = await startTestServer(ALONE);
  const ownerId = (await server.addUser()).user.id;
  const own = await seedMarket(server, [soldHome({ address: '7 Alder Rd' }), ...neighbors(3)], { ownerId });
  const ownId = await own.idOf(soldHome({ address: '7 Alder Rd' }));
  expect(await compCount(server, ownerId)).toBe(4);

  const listing = listedHome({ address: '7 Alder Rd', city: 'Larkfield Township' });
  const propertyId = await (await seedMarket(server, [listing])).idOf(listing);
  expect(propertyId).not.toBe(ownId);
  expect((await searchComps(server.services, ownerId, { ...SUBJECT, propertyId })).comps).toHaveLength(3);
});
