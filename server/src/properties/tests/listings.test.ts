import { DAY_MS } from '@flipwright/core/calendar';
import { expect, test } from 'vitest';
import { daysAgo, listedHome, seedMarket, soldHome } from '../../testing/market';
import type { TestServer } from '../../testing/server';
import { startTestServer } from '../../testing/vitest';
import { openListings } from '../open-listings';
import { compCount } from './market-helpers';

const address = '5 Oak St';

async function forSale({ services }: TestServer, ownerId: string | null = null) {
  const homes = [];
  for await (const page of openListings(services, ownerId)) homes.push(...page);
  return homes;
}
const listingIn = async (server: TestServer) =>
  (await forSale(server)).find((home) => home.address === address)?.listing;

/** A download in which other homes were listed every other day up to the day it was made. */
const download = (madeDaysAgo: number, price: number) => [
  listedHome({ address, price, listedOn: daysAgo(90) }),
  ...Array.from({ length: 20 }, (_, index) => listedHome({ listedOn: daysAgo(madeDaysAgo + 2 * index) })),
];

test('a later file cuts the price, then ends the listing; an asking price is never a comp', async () => {
  const server = await startTestServer();
  await seedMarket(server, [
    listedHome({ address, price: 200_000, listedOn: daysAgo(40) }),
    listedHome({ listedOn: daysAgo(1) }),
  ]);
  server.advanceClock(2 * DAY_MS);
  await seedMarket(server, [listedHome({ address, price: 180_000, listedOn: daysAgo(40) })]);
  expect(await listingIn(server)).toEqual({
    price: 180_000,
    earlierPrice: 200_000,
    listedOn: daysAgo(40),
    lastSeenOn: daysAgo(-2),
  });
  expect(await compCount(server)).toBe(0);
  await seedMarket(server, [listedHome({ address, status: 'under_contract' })]);
  expect(await listingIn(server)).toBeUndefined();
});

test('an older file does not overwrite a newer price', async () => {
  const server = await startTestServer();
  await seedMarket(server, download(0, 180_000));
  await seedMarket(server, download(30, 200_000));
  expect(await listingIn(server)).toMatchObject({ price: 180_000, earlierPrice: 200_000 });
});

test.each([
  [5, undefined],
  [200, daysAgo(200)],
])('a listing in a file made %i days before its import tells when that is long ago', async (age, oldFileFrom) => {
  const server = await startTestServer();
  await seedMarket(server, download(age, 200_000).slice(1));
  const [home] = await forSale(server);
  expect([home?.listing.lastSeenOn, home?.listing.oldFileFrom]).toEqual([daysAgo(0), oldFileFrom]);
});

test('a sale ends the listing before it, and a relisting starts afresh', async () => {
  const server = await startTestServer();
  await seedMarket(server, [soldHome({ address, date: daysAgo(50) })]);
  await seedMarket(server, [listedHome({ address, price: 400_000, listedOn: daysAgo(80) })]);
  expect(await listingIn(server)).toBeUndefined();
  await seedMarket(server, [listedHome({ address, price: 350_000, listedOn: daysAgo(3) })]);
  expect(await listingIn(server)).toMatchObject({ price: 350_000, earlierPrice: null });
});

test('a listing with no date is ended by a recent sale that a later file reports', async () => {
  const server = await startTestServer();
  await seedMarket(server, [soldHome({ address, date: daysAgo(60) })]);
  await seedMarket(server, [listedHome({ address })]);
  expect(await listingIn(server)).toBeDefined();
  await seedMarket(server, [soldHome({ address, date: daysAgo(3) })]);
  expect(await listingIn(server)).toBeUndefined();
});

test("every listing is paged once, and a member's are kept apart", async () => {
  const server = await startTestServer();
  const ownerId = (await server.addUser()).user.id;
  const homes = Array.from({ length: 510 }, () => listedHome());
  await seedMarket(server, homes);
  await seedMarket(server, homes.slice(5));
  await seedMarket(server, [listedHome({ address })], { ownerId });
  expect(await forSale(server)).toHaveLength(510);
  expect(await forSale(server, ownerId)).toMatchObject([{ address, zip: '43999' }]);
});
