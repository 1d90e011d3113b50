import { expect, test } from 'vitest';
import { fixture, recordsOf, rowsOf } from './fixtures';

const sale = (price: number, date: string, isNonMarket = false) => ({ price, date, isNonMarket });

test("Redfin's sold homes", async () => {
  const rows = await rowsOf(fixture('redfin-sold.csv'));
  expect(rows.map(({ line }) => line)).toEqual([3, 4, 5, 6, 7, 8, 9]);
  expect(rows[0]?.record).toEqual({
    ...{ parcelId: null, address: '14 Quillfeather Ln', city: 'Tarnwick', state: 'MA', zip: '01730' },
    ...{ lat: 42.490112, lng: -71.276031, beds: 3, baths: 2, sqft: 1500, lotSqft: 7200, yearBuilt: 1964 },
    ...{ homeType: 'single_family', source: 'mls', sale: sale(512_000, '2026-03-17'), listing: null },
  });
  expect(rows.slice(3)).toMatchObject([
    { record: { homeType: 'condo', sqft: null } },
    { record: { sale: null, listing: null }, lacks: 'sale date' },
    { reason: 'not a home: 5 or more units' },
    { reason: 'not a home: parking or storage' },
  ]);
});

test("Redfin's homes for sale, under its older headers", async () => {
  expect(await recordsOf(fixture('redfin-for-sale.csv'))).toMatchObject([
    { zip: '01730', state: 'MA', sale: null, listing: { price: 349_000, status: 'open', listedOn: null } },
    { listing: { status: 'open' } },
    { address: '', lat: 42.49511 },
    { baths: null, homeType: 'multi_family', listing: { price: 720_000 } },
    'not a home: an unbuilt plan',
    'not a home: land',
    'not a home: a timeshare',
  ]);
});

test("HomeHarvest, where a listing's sold price is an earlier sale", async () => {
  expect(await recordsOf(fixture('homeharvest.csv'))).toMatchObject([
    { parcelId: null, baths: 2, sale: sale(512_000, '2026-03-17'), listing: null },
    { address: '7 Sedgecutter Way Unit 2', baths: 2.5, homeType: 'townhouse' },
    { sale: sale(188_000, '2004-08-16'), listing: { price: 329_000, status: 'open', listedOn: '2026-05-30' } },
    { sale: null, listing: { status: 'under_contract' } },
    'not a home: a mobile home',
    'not for sale: a rental',
  ]);
});

test("a county's sales, with placeholders and two-digit years", async () => {
  expect(await recordsOf(fixture('county-sales.csv'), { place: 'Tarnwick, MA' })).toMatchObject([
    { parcelId: '70014000', city: 'Tarnwick', state: 'MA', lat: null, sqft: 1500, sale: sale(512_000, '2026-03-17') },
    { baths: 1.5, yearBuilt: null, lotSqft: null, source: 'public_record', sale: sale(471_000, '2026-04-06') },
    { homeType: 'multi_family', sale: sale(655_000, '2025-11-03') },
    { address: '300 LANTERNWRIGHT SQ, Unit 3C', homeType: 'condo', beds: null },
    'not a home: not residential',
    'not a home: 5 or more units',
  ]);
});

test("a county's deeds, which mark sales as unqualified", async () => {
  expect(await recordsOf(fixture('county-deeds.csv'))).toMatchObject([
    { lotSqft: 10_890, homeType: null, sale: sale(401_250, '2024-10-14') },
    { sale: sale(0, '2019-06-07', true) },
    { sqft: null, sale: sale(1_900_000, '2023-02-03', true) },
  ]);
});

test('an MLS grid with no dates gives neither sales nor listings', async () => {
  expect(await recordsOf(fixture('mls-grid.csv'))).toMatchObject([
    { baths: 4.5, sqft: 3900, homeType: 'single_family', city: null, lat: null, sale: null, listing: null },
    { homeType: 'condo', sale: null, listing: null },
  ]);
});

test('a RESO Web API answer', async () => {
  expect(await recordsOf(fixture('reso.json'))).toMatchObject([
    {
      parcelId: '0070027000',
      address: '27 Quillfeather Ln',
      city: 'Tarnwick',
      zip: '01730',
      baths: 2.5,
      lotSqft: 8712,
      sale: sale(540_000, '2026-04-02'),
    },
    {
      address: '300 Lanternwright Square Unit 5A',
      homeType: 'condo',
      listing: { price: 299_000, originalPrice: 320_000 },
    },
    'not a home: a rental',
  ]);
});

test('the native record shape, as a list, under a key, or one record a line', async () => {
  const home = { id: 'p_1', address: '12 Quill Ct, Tarnwick AZ', beds: 3, homeType: 'condo', source: 'mls' };
  const homes = [
    { ...home, salePrice: 318_000, saleDate: '2024-03-11' },
    { ...home, id: 'p_2', listPrice: 250_000 },
  ];
  const texts = [JSON.stringify(homes), JSON.stringify({ count: 2, sales: [homes[0]], listings: [homes[1]] })];
  for (const text of [...texts, homes.map((each) => JSON.stringify(each)).join('\n')])
    expect(await recordsOf(text)).toMatchObject([
      { parcelId: 'p_1', address: '12 Quill Ct', city: 'Tarnwick', state: 'AZ', sale: sale(318_000, '2024-03-11') },
      { parcelId: 'p_2', sale: null, listing: { price: 250_000, status: 'open' } },
    ]);
});

test('GeoJSON points', async () => {
  const feature = {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [-71.27, 42.49] },
    properties: { PIN: '0070014000' },
  };
  const records = await recordsOf(JSON.stringify({ type: 'FeatureCollection', features: [feature] }));
  expect(records).toMatchObject([{ parcelId: '0070014000', lat: 42.49, lng: -71.27 }]);
});

test('a row number is not taken for a parcel, nor a price per square foot for a size', async () => {
  const [home] = await recordsOf('ID,Address,$/SqFt,Sold Price\n1,5 Quill Ct,210,300000');
  expect(home).toMatchObject({ parcelId: null, sqft: null });
});

test('a chosen column replaces the recognized one, and null switches one off', async () => {
  const text = 'Address,Beds,Sleeping rooms,Paid,When\n5 Quill Ct,9,3,300000,2024-03-11';
  const mapping = { beds: 'sleeping rooms', salePrice: 'Paid', saleDate: 'When' };
  expect(await recordsOf(text, { mapping })).toMatchObject([{ beds: 3, sale: sale(300_000, '2024-03-11') }]);
  expect(await recordsOf(text, { mapping: { beds: null } })).toMatchObject([{ beds: null }]);
  await expect(recordsOf(text, { mapping: { beds: 'Rooms' } })).rejects.toThrow('no column named "Rooms"');
});
