import { existsSync, readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { subjectOf } from '@flipwright/core/properties';
import { describe, expect, test } from 'vitest';
import { listDatasets } from '../../properties/datasets';
import { openListings } from '../../properties/open-listings';
import { readProperty } from '../../properties/read-property';
import { searchComps } from '../../properties/search-comps';
import type { TestServer } from '../../testing/server';
import { startTestServer } from '../../testing/vitest';
import { importFile } from '../import-file';
import { readRecords } from '../records/read-records';
import { localFile } from '../tables/table';

const DOWNLOADS = fileURLToPath(new URL('../../../../../shared/data/downloads/', import.meta.url));
const [COUNTY_SALES, COUNTY_POINTS] = ['county-milwaukee-2021-sales.csv', 'county-milwaukee-parcel-points.csv'];
const [SOLD, FOR_SALE] = ['homeharvest-2026-palm-springs-sold.xlsx', 'homeharvest-2026-palm-springs-for-sale.xlsx'];

const RIGHT_RESULTS: Record<string, { place?: string } & Record<string, unknown>> = {
  'redfin-2020-reston-sold.csv': { rows: 350, sales: 322, undated: 27 },
  'redfin-2025-oakland-sold.csv': { rows: 336, sales: 310, undated: 26 },
  'redfin-2026-evanston-sold.csv': { rows: 53, sales: 37, undated: 10 },
  'redfin-2018-san-diego-for-sale.csv': { rows: 117, sales: 0, listings: 96 },
  'redfin-2022-chicago-for-sale.csv': { rows: 350, sales: 0, listings: 344 },
  'redfin-2025-indianapolis-for-sale.csv': { rows: 52, sales: 0, listings: 43 },
  'homeharvest-2025-asheville-sold.csv': { rows: 86, sales: 68, listings: 0 },
  [SOLD]: { rows: 223, sales: 223, listings: 0 },
  [FOR_SALE]: { rows: 159, listings: 127, underContract: 32, sales: 148, earlierSales: 148 },
  [COUNTY_SALES]: { place: 'Milwaukee, WI', rows: 6508, sales: 6180, missingColumns: ['latitude', 'longitude'] },
  [COUNTY_POINTS]: { place: 'Milwaukee, WI', rows: 6064, parcelPoints: 6064, missingColumns: [] },
  'county-fulton-sales.csv': {
    place: 'Fulton County, GA',
    ...{ rows: 1000, nonMarketSales: 770, usableSales: 0 },
    missingColumns: ['beds', 'baths', 'home type', 'latitude', 'longitude'],
  },
  'mls-grid-no-dates.csv': {
    place: 'Boca Raton, FL',
    ...{ rows: 100, sales: 0, listings: 0, undated: 100 },
    missingColumns: ['sale date', 'latitude', 'longitude'],
  },
};

async function importDownload({ services }: TestServer, name: string) {
  const { place, ...counts } = RIGHT_RESULTS[name] ?? {};
  const request = { file: await localFile(DOWNLOADS + name), ownerId: null, choices: { place } };
  const { preview, stored } = await importFile(services, request, { actorId: null });
  expect(preview).toMatchObject({ obstacle: null, report: counts });
  expect(stored?.isUnchanged).toBe(false);
}

async function listedHomes({ services }: TestServer) {
  const homes = [];
  for await (const page of openListings(services, null)) homes.push(...page);
  return homes;
}

describe.skipIf(!existsSync(DOWNLOADS))('real downloads', () => {
  test('each has its right result here', () => {
    expect(Object.keys(RIGHT_RESULTS)).toEqual(expect.arrayContaining(readdirSync(DOWNLOADS)));
  });

  test.for(Object.keys(RIGHT_RESULTS).filter((name) => !/milwaukee|palm/.test(name)))('%s', async (name) => {
    const server = await startTestServer();
    await importDownload(server, name);
    expect(await listedHomes(server)).toHaveLength(Number(RIGHT_RESULTS[name]?.listings ?? 0));
  });

  test.for([
    [COUNTY_SALES, COUNTY_POINTS],
    [COUNTY_POINTS, COUNTY_SALES],
  ])('%s and then %s give comps', async (names) => {
    const server = await startTestServer();
    for (const name of names) await importDownload(server, name);
    const sales = (await listDatasets(server.services, null)).find(({ name }) => name === COUNTY_SALES);
    expect(sales?.counts.usableSales).toBeGreaterThan(6000);
    for await (const { record } of readRecords(DOWNLOADS + COUNTY_SALES)) {
      if (!record) continue;
      // The first home's key has lost its leading zeros.
      const home = await readProperty(server.services, null, { address: `${record.address}, Milwaukee WI` });
      expect(home?.lat).toBeCloseTo(43.15, 0);
      break;
    }
  });

  test('Palm Springs: listings keep their asking prices, and no home is a comp twice', async () => {
    const server = await startTestServer();
    for (const name of [FOR_SALE, SOLD]) await importDownload(server, name);
    const listed = await listedHomes(server);
    expect(listed).toHaveLength(127);
    expect(listed.filter(({ listing, lastSalePrice }) => listing.price === lastSalePrice).length).toBeLessThan(3);
    for (const subject of listed.flatMap((home) => subjectOf(home) ?? []).slice(0, 20)) {
      const addresses = (await searchComps(server.services, null, subject)).comps.map(({ address }) => address);
      expect(addresses).toEqual([...new Set(addresses)]);
    }
  });
});
