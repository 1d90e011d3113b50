import { IMPORT_FIELDS } from '@flipwright/core/imports';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDate } from '../records/dates';
import { readNumber } from '../records/numbers';
import { SYNONYM_KEYS } from '../records/synonyms';
import { recordsOf, TODAY } from './fixtures';

const HOME = { address: '5 Quill Ct', salePrice: '300000', saleDate: '2024-03-11' };

const read = (rows: Record<string, string>[], choices = {}) =>
  recordsOf(
    stringify(
      rows.map((row) => ({ ...HOME, ...row })),
      { header: true },
    ),
    choices,
  );
const readOne = async (row: Record<string, string>) => (await read([row]))[0];
const datesOf = async (dates: string[], choices = {}) =>
  (
    await read(
      dates.map((saleDate) => ({ saleDate })),
      choices,
    )
  ).map((home) => (typeof home === 'string' ? home : home.sale?.date));

test('no header means two fields', () => {
  const keys = IMPORT_FIELDS.flatMap((field) => [...new Set(SYNONYM_KEYS[field])]);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test.for([
  ...['2021-03-31', '2021/3/31', '20210331', '3/31/21', '03-31-2021', '31.03.2021', '3/31/2021 11:59:00 PM'],
  ...['March-31-2021', 'Mar 31, 2021', '31-Mar-21', '31MAR2021', 'Wednesday, March 31st, 2021', '2021-Mar-31'],
  ...['2021-03-31T23:30:00-08:00', '2021/03/31 00:00:00+00', '44286', '1617148800000'],
])('%s is March 31, 2021', async (text) => {
  expect(await datesOf([text])).toEqual(['2021-03-31']);
});

test.for(['2021-02-30', '2021-03', 'March 2021', '2021', '13/13/2021', 'soon'])('%s is not a date', async (text) => {
  expect(await datesOf([text])).toEqual([`sale date "${text}" is not a date`]);
});

test("one telling date settles a file's order, however far down it stands", async () => {
  const early = Array<string>(3000).fill('3/4/2021');
  expect((await datesOf([...early, '3/25/2021']))[0]).toBe('2021-03-04');
  expect((await datesOf([...early, '25/3/2021']))[0]).toBe('2021-04-03');
});

test('dates that could go either way, or go both, are asked about', async () => {
  await expect(datesOf(['3/4/2021'])).rejects.toThrow('Line 2: "3/4/2021" could be Mar 4, 2021 or Apr 3, 2021');
  await expect(datesOf(['3/25/2021', '25/3/2021'])).rejects.toThrow('Line 3: "25/3/2021" has its day and month');
  await expect(datesOf(['21/03/30'])).rejects.toThrow('could be Mar 21, 1930 or Mar 30, 2021');
  expect(await datesOf(['3/4/2021', '3/25/2021'], { dateOrder: 'dmy' })).toEqual([
    '2021-04-03',
    'sale date "3/25/2021" is not a date',
  ]);
  expect(await datesOf(['4/4/2021'])).toEqual(['2021-04-04']);
});

test('a sale cannot be in the future, and a placeholder is no date', async () => {
  expect(await datesOf(['2062-03-11', '1900-01-01', '12/31/99'])).toEqual([
    'sale date "2062-03-11" is in the future',
    undefined,
    '1999-12-31',
  ]);
});

test.for([
  '1250000',
  '$1,250,000.00 ',
  '1 250 000',
  '1\u00a0250\u00a0000',
  '1.25M',
  '1250k',
  '1.25E+06',
  'USD 1,250,000',
  '="1250000"',
])('%s is a price of 1,250,000', async (salePrice) =>
  expect(await readOne({ salePrice })).toMatchObject({ sale: { price: 1_250_000 } }),
);

test.for([
  ['salePrice', '250.000', 'can be read two ways'],
  ['salePrice', '250,00', 'can be read two ways'],
  ['salePrice', '25o000', 'is not a number'],
  ['salePrice', '(250,000)', 'is out of range'],
  ['sqft', '1000-1500', 'is not a number'],
  ['beds', '2.5', 'is not a whole number'],
  ['lat', '433.1', 'is out of range'],
] as const)('%s %s skips its row', async ([field, text, problem]) => {
  expect(await readOne({ [field]: text })).toContain(`"${text}" ${problem}`);
});

test('decimal commas make a dot the mark between thousands', async () => {
  const home = await readOne({ salePrice: '250.000', sqft: '1.480', baths: '2,5', lat: '33,415', lng: '-111,831' });
  expect(home).toMatchObject({ sale: { price: 250_000 }, sqft: 1480, baths: 2.5, lat: 33.415, lng: -111.831 });
});

test.for([
  [{ baths: '2.1' }, { baths: 2.5 }],
  [{ baths: '2 1/2' }, { baths: 2.5 }],
  [{ baths: '2½' }, { baths: 2.5 }],
  [{ baths: '1.75' }, { baths: 1.75 }],
  [{ Baths: '2', 'Half Baths': '1' }, { baths: 2.5 }],
  [{ 'Total Baths': '3', 'Half Baths': '1' }, { baths: 2.5 }],
  [{ beds: 'Studio' }, { beds: 0 }],
  [{ 'Lot Size': '0.5 Acres' }, { lotSqft: 21_780 }],
  [
    { lat: '0', lng: '0' },
    { lat: null, lng: null },
  ],
  [{ X: '2543210.5', Y: '387654.1' }, { lat: null }],
  [{ APN: '3.06157E+09' }, { parcelId: null }],
  [{ APN: '40,012,000' }, { parcelId: '40012000' }],
  [{ Location: 'POINT (-87.985411 43.072513)' }, { lat: 43.072513, lng: -87.985411 }],
  [{ 'Location 1': '5 Quill Ct\n(43.072513, -87.985411)' }, { lat: 43.072513, lng: -87.985411 }],
  [
    { 'Owner Address': '1 Far Rd', City: 'Elsewhere', State: 'NY' },
    { address: '5 Quill Ct', city: null, state: null },
  ],
  [{ City: 'Tarnwick', 'Owner Address': '1 Far Rd' }, { city: 'Tarnwick' }],
  [{ 'Land Use': '510 - One-Family Dwlg on Platted Lot' }, { homeType: 'single_family' }],
  [{ Type: 'Attached Single' }, { homeType: null }],
  [{ PropertyType: 'Residential', PropertySubType: 'Apartment' }, { homeType: null }],
  [{ PropertyType: 'ResidentialIncome', PropertySubType: 'Quadruplex' }, { homeType: 'multi_family' }],
  [{ state: 'new mexico' }, { state: 'NM' }],
  [{ address: '9 Pine St, Unit NE' }, { address: '9 Pine St, Unit NE', state: null }],
  [
    { address: '9 Pine St, Apt 2, Oak Hill, West Virginia 25901, USA' },
    { address: '9 Pine St, Apt 2', city: 'Oak Hill', state: 'WV', zip: '25901' },
  ],
  [{ 'Deed Type': 'Quit Claim Deed' }, { sale: { isNonMarket: true } }],
  [{ 'Number of Parcels': '3' }, { sale: { isNonMarket: true } }],
  [
    { 'Deed Type': 'Warranty Deed', 'Sale Type': 'Land Contract' },
    { sale: { isNonMarket: false }, listing: null },
  ],
  [{ Status: 'Active Under Contract', 'List Price': '310000' }, { listing: { status: 'under_contract' } }],
  [
    { Status: 'Sold', salePrice: '', 'List Price': '310000' },
    { sale: null, listing: null },
  ],
] as [Record<string, string>, object][])('%j is read as %j', async ([cells, expected]) => {
  expect(await readOne(cells)).toMatchObject(expected);
});

test('a point in the wrong order or without its sign is not used', async () => {
  expect(await readOne({ lat: '-87.9', lng: '43.1' })).toContain('swapped');
  expect(await readOne({ lat: '43.1', lng: '87.9' })).toContain('minus sign');
});

test('any price and any date read back as they were written', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2e9 }), (price) => {
      expect(readNumber(price.toLocaleString('en-US', { style: 'currency', currency: 'USD' }), true, false)).toBe(
        price,
      );
      expect(readNumber(price.toLocaleString('de-DE'), true, true)).toBe(price);
    }),
  );
  fc.assert(
    fc.property(
      fc.date({ min: new Date('1950-01-01'), max: new Date(TODAY), noInvalidDate: true }),
      fc.constantFrom('medium', 'full'),
      (day, dateStyle) => {
        for (const locale of ['en-US', 'en-GB'])
          expect(readDate(day.toLocaleDateString(locale, { dateStyle, timeZone: 'UTC' }), TODAY)).toBe(
            day.toISOString().slice(0, 10),
          );
      },
    ),
  );
});

test.for([
  [{ homeType: 'Residential', units: '1' }, 'single_family'],
  [{ homeType: 'Residential', units: '3' }, 'multi_family'],
  [{ homeType: 'Residential', units: '24' }, null],
  [{ homeType: 'Multi-family', units: '12' }, 'not a home: 5 or more units'],
  [{ homeType: 'Attached Single', units: '120' }, null],
  [{ homeType: 'Residential', unit: '4B', units: '3' }, null],
  [{ homeType: 'Attached Single', style: 'Townhouse', units: '6' }, 'townhouse'],
] as const)(
  "a building's count of units makes no 2–4 unit comp of a tower or of one unit: %j",
  async ([row, expected]) => {
    const home = await readOne(row);
    expect(typeof home === 'string' ? home : home?.homeType).toBe(expected);
  },
);
