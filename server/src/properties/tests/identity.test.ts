import type { HomeRecord } from '@flipwright/core/properties';
import { describe, expect, test } from 'vitest';
import { daysAgo, home, milesNorth, neighbors, seedMarket, soldHome } from '../../testing/market';
import { startTestServer } from '../../testing/vitest';
import { listDatasets } from '../datasets';
import { readProperty } from '../read-property';
import { readSales } from '../read-sales';
import { findScope } from '../scope';
import { searchComps } from '../search-comps';
import { sweepDatasetsJob } from '../sweep';
import { compCount, remove, SUBJECT } from './market-helpers';

type Row = Parameters<typeof soldHome>[0];
const OAK = { address: '5 Oak St' };
const NO_POINT = { lat: null, lng: null };

test.each<[string, Row[][], number]>([
  ['one parcel, written two ways', [[{ parcelId: '0042', ...OAK }], [{ parcelId: '42', address: '5 Oak Ave' }]], 1],
  ['one parcel id in two states', [[{ parcelId: '42', ...OAK }], [{ parcelId: '42', ...OAK, state: 'IN' }]], 2],
  ['two files that number their rows', [[{ parcelId: '1', ...OAK }], [{ parcelId: '1', address: '9 Elm St' }]], 2],
  [
    'county, then MLS',
    [[{ parcelId: '42', address: '5 OAK STREET', zip: null }], [{ ...OAK, city: 'Postal Town' }]],
    1,
  ],
  ['MLS, then county', [[OAK], [{ parcelId: '42', address: '5 OAK STREET' }]], 1],
  ['one address in two ZIP codes', [[OAK, { ...OAK, zip: '43998', ...milesNorth(0.9) }]], 2],
  ['two parcels at one address', [[{ parcelId: '1', ...OAK }], [{ parcelId: '2', ...OAK }]], 2],
  [
    'an address that names two parcels',
    [
      [
        { parcelId: '1', ...OAK },
        { parcelId: '2', ...OAK },
      ],
      [OAK],
      [OAK],
    ],
    3,
  ],
  [
    'the same, the other way around',
    [
      [OAK],
      [
        { parcelId: '1', ...OAK },
        { parcelId: '2', ...OAK },
      ],
    ],
    3,
  ],
  ['two units', [[{ address: '5 Oak St #1' }, { address: '5 Oak St Apt 2' }], [{ address: '5 Oak St, Unit 2' }]], 2],
  [
    'blank addresses',
    [
      [{ address: '' }, { address: '' }],
      [{ address: 'Undisclosed' }, { address: 'Undisclosed' }],
    ],
    4,
  ],
])('%s', async (_name, files, homeCount) => {
  const server = await startTestServer();
  let day = 0;
  for (const rows of files)
    await seedMarket(
      server,
      rows.map((row) => soldHome({ ...row, date: daysAgo(++day), price: 300_000 + day })),
    );
  expect(await compCount(server)).toBe(homeCount);
});

test('a sale that the county and the MLS both hold counts once, and the newer facts win in either order', async () => {
  const server = await startTestServer();
  const resale = soldHome({ ...OAK, source: 'mls', date: daysAgo(20), sqft: 1800, yearBuilt: null });
  const { idOf } = await seedMarket(server, [resale]);
  const earlier = soldHome({ ...OAK, parcelId: '42', date: daysAgo(200), price: 150_000, sqft: 1200 });
  await seedMarket(server, [earlier, soldHome({ ...OAK, parcelId: '42', date: daysAgo(25), sqft: 1200 })]);
  const id = await idOf(resale);
  const sales = (await readSales(server.services, await findScope(server.services, null, SUBJECT))).filter(
    (sale) => sale.propertyId === id,
  );
  expect(sales.map(({ salePrice, sqft }) => [salePrice, sqft])).toEqual([
    [300_000, 1800],
    [150_000, 1200],
  ]);
  expect(await readProperty(server.services, null, { id })).toMatchObject({
    sqft: 1800,
    yearBuilt: 1985,
    lastSaleDate: daysAgo(20),
  });
  expect((await searchComps(server.services, null, { ...SUBJECT, propertyId: id })).comps).toEqual([]);
});

test('an id outlasts other sources, removal and a fresh import', async () => {
  const server = await startTestServer();
  const [unaddressed, addressed] = [soldHome({ parcelId: '42', address: '' }), soldHome({ parcelId: '42', ...OAK })];
  const first = await seedMarket(server, [unaddressed]);
  const id = await first.idOf(unaddressed);
  const second = await seedMarket(server, [addressed]);
  for (const { dataset } of [first, second]) await remove(server, dataset);
  await sweepDatasetsJob.run(server.services, null);
  expect(await readProperty(server.services, null, { id })).toBeNull();
  const fromMls = soldHome(OAK);
  expect(await (await seedMarket(server, [fromMls])).idOf(fromMls)).toBe(id);
});

test("a member's rows join shared ones that come later, and shape nobody else's ids", async () => {
  const [server, untouched] = [await startTestServer(), await startTestServer()];
  const ownerId = (await server.addUser()).user.id;
  const [own, shared] = [soldHome(OAK), soldHome({ parcelId: '42', address: '5 OAK STREET' })];
  const ownId = await (
    await seedMarket(server, [own, soldHome({ parcelId: '42', address: '' })], { ownerId })
  ).idOf(own);
  const sharedId = await (await seedMarket(server, [shared])).idOf(shared);
  expect(sharedId).toBe(await (await seedMarket(untouched, [shared])).idOf(shared));
  expect(sharedId).toBe(ownId);
});

test('an undated or incomplete row is a property, never a comp', async () => {
  const server = await startTestServer();
  const rows = [home(), soldHome({ sqft: null }), soldHome(NO_POINT), soldHome({ isNonMarket: true })];
  await seedMarket(server, rows);
  for (const { address } of rows)
    expect(await readProperty(server.services, null, { address })).toMatchObject({ address });
  expect(await compCount(server)).toBe(0);
});

describe('a file of parcel points', () => {
  const sales = neighbors(3, (index) => ({ parcelId: `${index + 1}`, ...NO_POINT }));
  const nothing = {
    address: '',
    city: null,
    state: null,
    zip: null,
    beds: null,
    baths: null,
    sqft: null,
    homeType: null,
  };
  const pointsOf = (ids: string[]): HomeRecord[] => ids.map((parcelId) => home({ ...nothing, parcelId }));
  const points = pointsOf(['001', '002', '003']);

  test.each(['before', 'after', 'at the same time'])(
    'places sales when it comes %s, until it is removed',
    async (order) => {
      const server = await startTestServer();
      const files = order === 'before' ? [points, sales] : [sales, points];
      if (order === 'at the same time') await Promise.all(files.map((file) => seedMarket(server, file)));
      else for (const file of files) await seedMarket(server, file);
      const listed = (await listDatasets(server.services, null)).sort((a, b) => a.counts.points - b.counts.points);
      expect(listed).toMatchObject([{ counts: { usableSales: 3 } }, { counts: { points: 3 } }]);
      expect(await compCount(server)).toBe(3);
      expect(await readProperty(server.services, null, { address: sales[0]!.address })).toMatchObject({
        lat: SUBJECT.lat,
      });
      await remove(server, listed[1]!);
      expect(await compCount(server)).toBe(0);
    },
  );

  test.each(['points', 'sales'])('serves only the member who owns the %s', async (owned) => {
    const server = await startTestServer();
    const ownerId = (await server.addUser()).user.id;
    await seedMarket(server, owned === 'points' ? points : sales, { ownerId });
    await seedMarket(server, owned === 'points' ? sales : points);
    expect([await compCount(server, ownerId), await compCount(server)]).toEqual([3, 0]);
  });

  test('of another county, sharing an id by chance, places nothing', async () => {
    const server = await startTestServer();
    await seedMarket(
      server,
      neighbors(40, (index) => ({ parcelId: `${index}`, ...NO_POINT })),
    );
    await seedMarket(server, pointsOf(Array.from({ length: 40 }, (_, index) => `${39 + index}`)));
    expect(await compCount(server)).toBe(0);
  });
});

test('ids come out the same in every version, as saved deals and leads hold them', async () => {
  const records = [soldHome({ address: '7 Alder Rd' }), soldHome({ address: '', parcelId: '7129300520' })];
  const { idOf } = await seedMarket(await startTestServer(), records);
  expect(await Promise.all(records.map(idOf))).toMatchInlineSnapshot(`
    [
      "pef3aldedbb8f01a6b2819",
      "pef35b9f062f7ffe11cc9",
    ]
  `);
});

test('a later sale with other facts hides the earlier one, however far apart the file has them', async () => {
  const server = await startTestServer();
  const between = Array.from({ length: 600 }, () => home());
  const resale = { date: daysAgo(2), beds: 8 };
  const near = [soldHome(OAK), soldHome({ ...OAK, ...resale })];
  const apart = [
    soldHome({ parcelId: '42', address: '1 Ash St' }),
    soldHome({ parcelId: '42', address: '1 Yew St', ...resale }),
  ];
  await seedMarket(server, [...near, ...apart, ...between, ...neighbors(3)]);
  expect(await compCount(server)).toBe(3);
});
