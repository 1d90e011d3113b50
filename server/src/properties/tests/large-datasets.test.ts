import { expect, test } from 'vitest';
import { daysAgo, milesNorth, seedMarket, soldHome } from '../../testing/market';
import { startTestServer } from '../../testing/vitest';
import { propertiesFeature } from '..';
import { datasets, homeRecords } from '../schema';
import { storeDataset } from '../store-dataset';
import { suggestAddresses } from '../search-addresses';
import { searchComps } from '../search-comps';
import { ROWS_WORTH_A_THREAD } from '../store/appenders';
import { SUBJECT } from './market-helpers';

const ALONE = { parts: { features: [propertiesFeature] } };

const farHomes = () =>
  Array.from({ length: ROWS_WORTH_A_THREAD }, (_, at) =>
    soldHome({
      ...milesNorth(50),
      parcelId: `far ${at}`,
      address: `${1 + (at % 100)} Mill${Math.floor(at / 100)}x Rd`,
    }),
  );

test('a large file is stored whole, and rows of one parcel are one home however far apart they are written', async () => {
  const server = await startTestServer(ALONE);
  // By street, these are the first row, one a few batches on, and the last.
  const sales = ['Alder', 'Mill11y', 'Yew'].map((street, at) =>
    soldHome({ parcelId: 'moved', address: `7 ${street} Rd`, date: daysAgo(10 + 10 * at), price: 300_000 + at }),
  );
  await seedMarket(server, [...farHomes(), ...sales]);
  expect(await server.services.db.read.$count(homeRecords)).toBe(ROWS_WORTH_A_THREAD + 3);
  expect((await searchComps(server.services, null, SUBJECT)).comps).toMatchObject([{ salePrice: 300_000 }]);
  const found = await Promise.all(sales.map(({ address }) => suggestAddresses(server.services, null, address)));
  expect(found.map(([first]) => first?.label.split(',')[0])).toEqual(sales.map(({ address }) => address));
  expect(new Set(found.map(([first]) => first?.id)).size).toBe(1);
}, 60_000);

test('a large file that fails halfway writes nothing, and one that comes twice is stored once', async () => {
  const server = await startTestServer(ALONE);
  const homes = farHomes();
  async function* damaged() {
    yield homes;
    yield homes.slice(0, 5000);
    throw new Error('damaged');
  }
  await expect(storeDataset(server.services, { name: 'Far', ownerId: null }, damaged())).rejects.toThrow('damaged');
  expect(await server.services.db.read.$count(datasets)).toBe(0);

  const { dataset } = await seedMarket(server, homes);
  const inOtherPieces = [homes.slice(0, 7), homes.slice(7)];
  expect(await storeDataset(server.services, { name: 'Again', ownerId: null }, inOtherPieces)).toEqual({
    dataset,
    isUnchanged: true,
  });
}, 60_000);

test('a large import that is swept away says so', async () => {
  const server = await startTestServer(ALONE);
  const onProgress = () =>
    server.services.db.transaction(async (tx) => tx.update(datasets).set({ status: 'discarded' }));
  await expect(seedMarket(server, farHomes(), { onProgress })).rejects.toThrow('interrupted');
  expect(await server.services.db.read.$count(homeRecords)).toBeLessThanOrEqual(500);
}, 60_000);
