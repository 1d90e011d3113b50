import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  arvFromComps,
  defaultFilters,
  includedComps,
  median,
  rankComps,
  saleFinderOver,
  scoreComp,
  selectComps,
  valuationDate,
  wideningNotice,
  type CompFilters,
} from '..';
import { addDays } from '../../calendar';
import { milesBetween } from '../../geo';
import type { UsableSale } from '../../properties';

const AS_OF = '2026-08-31';
const facts = { beds: 3, baths: 2, sqft: 1500, homeType: 'single_family' as const, lat: 40, lng: -83 };
const subject = { ...facts, propertyId: 'subject' };
const milesAway = (miles: number) => ({ lat: 40 + miles / 69.0941 });
const sale = (propertyId: string, changes: Partial<UsableSale> = {}): UsableSale => ({
  ...facts,
  ...{ propertyId, address: '', lotSqft: null, yearBuilt: null, salePrice: 300_000, saleDate: '2026-08-01' },
  ...changes,
});
const three = ['a', 'b', 'c'].map((id) => sale(id));
const select = (sales: UsableSale[], filters: Partial<CompFilters> = {}) =>
  selectComps(subject, { ...defaultFilters('single_family'), ...filters }, AS_OF, () => sales);

describe('which sales are comps', () => {
  test.each<[string, Partial<UsableSale>, boolean]>([
    ['six calendar months back', { saleDate: '2026-02-28' }, true],
    ['a day before that', { saleDate: '2026-02-27' }, false],
    ['the valuation date', { saleDate: AS_OF }, true],
    ['the day after it', { saleDate: '2026-09-01' }, false],
    ['just inside a mile', milesAway(0.999), true],
    ['just outside', milesAway(1.001), false],
    ['a bed and a bath more', { beds: 4, baths: 3 }, true],
    ['two beds fewer', { beds: 1 }, false],
    ['a bath and a half more', { baths: 3.5 }, false],
    ['a condo', { homeType: 'condo' }, false],
    ["the subject's own", { propertyId: 'subject' }, false],
  ])('%s', async (_name, changes, isComp) => {
    expect((await select([...three, sale('x', changes)])).comps).toHaveLength(isComp ? 4 : 3);
  });

  test('the range of prices per sqft includes its ends', async () => {
    const sales = [...three, sale('dear', { salePrice: 300_001 }), sale('cheap', { salePrice: 299_999 })];
    expect((await select(sales, { ppsfMin: 200, ppsfMax: 200 })).comps).toHaveLength(3);
  });

  test('the size filter includes its ends, and widening keeps it', async () => {
    const sales = [1199, 1200, 1800, 1801].map((sqft) => sale(String(sqft), { sqft }));
    const { comps, appliedFilters } = await select(sales, { sqftDeltaPct: 20 });
    expect(comps.map((comp) => comp.sqft)).toEqual([1200, 1800]);
    expect(appliedFilters).toMatchObject({ maxMiles: 2, sqftDeltaPct: 20 });
    expect((await select(sales, { sqftDeltaPct: undefined })).comps).toHaveLength(4);
  });

  test('a home counts by its latest sale, even when only an earlier one matches', async () => {
    const resales = [
      sale('a', { saleDate: '2026-08-20', salePrice: 330_000 }),
      sale('x'),
      sale('x', { saleDate: '2026-08-20', beds: 6 }),
    ];
    const { comps } = await select([...three, ...resales]);
    expect(comps.map((comp) => [comp.propertyId, comp.pricePerSqft])).toEqual([
      ['a', 220],
      ['b', 200],
      ['c', 200],
    ]);
  });
});

test('widening tries 12 months, then 2 miles, and stops at 3 comps', async () => {
  const [old, far] = [sale('old', { saleDate: '2025-10-01' }), sale('far', milesAway(1.5))];
  const narrow = { maxMonths: 1, maxMiles: 0.1 };
  expect((await select([...three, old, far], narrow)).appliedFilters).toMatchObject(narrow);
  expect((await select([...three.slice(1), old, far], narrow)).appliedFilters).toMatchObject({
    maxMonths: 12,
    maxMiles: 0.1,
  });
  const { appliedFilters } = await select([...three.slice(2), old, far]);
  expect(wideningNotice(defaultFilters('single_family'), appliedFilters)).toContain('12 months and 2 miles');
  expect((await select([], { maxMonths: 24, maxMiles: 3 })).appliedFilters).toMatchObject({
    maxMonths: 24,
    maxMiles: 3,
  });
});

test('a score weighs recency, distance, size and rooms', () => {
  const comp = { saleDate: addDays(AS_OF, -73), distanceMi: 0.5, sqft: 1650, beds: 4, baths: 3 };
  expect(scoreComp(subject, comp, AS_OF)).toBeCloseTo(0.35 * 0.8 + 0.3 * 0.75 + 0.2 * 0.9 + 0.15 * 0.5, 12);
  expect(scoreComp(subject, { saleDate: '2020-01-01', distanceMi: 9, sqft: 9000, beds: 9, baths: 9 }, AS_OF)).toBe(0);
});

test('the ARV is over all included comps, and excluding a Best one promotes the next', async () => {
  const { comps } = await select(
    [100, 200, 300, 400, 1000].map((price, index) => sale(`h${index}`, { salePrice: price * 1500 })),
  );
  expect(arvFromComps(comps, 1000)).toBe(300_000);
  expect(arvFromComps(includedComps(comps, ['h0']), 1000)).toBe(350_000);
  expect(rankComps(comps, ['h0']).map((comp) => comp.isBest)).toEqual([false, true, true, true, false]);
  expect([arvFromComps([], 1000), median([])]).toEqual([null, null]);
});

test('the valuation date is today unless all covering data ended over 90 days ago', () => {
  const [recent, old] = [addDays(AS_OF, -90), addDays(AS_OF, -91)];
  expect(valuationDate([], AS_OF)).toEqual({ asOf: AS_OF, isDated: false });
  expect(valuationDate([recent, '2020-01-01'], AS_OF)).toEqual({ asOf: AS_OF, isDated: false });
  expect(valuationDate([old, '2020-01-01'], AS_OF)).toEqual({ asOf: old, isDated: true });
  expect(valuationDate([old], AS_OF, '2019-05-05')).toEqual({ asOf: '2019-05-05', isDated: true });
});

test('the in-memory finder gives the comps that reading every sale would, in any order', async () => {
  const offset = fc.integer({ min: -400, max: 400 }).map((steps) => steps / 10_000);
  const homeType = fc.constantFrom(...(['single_family', 'single_family', 'condo'] as const));
  const sales = fc
    .tuple(fc.nat(25), offset, offset, fc.integer({ min: -400, max: 20 }), fc.integer({ min: 1, max: 5 }), homeType)
    .map(([id, north, east, day, beds, homeType]) =>
      sale(`h${id}`, { lat: 40 + north, lng: -83 + east, saleDate: addDays(AS_OF, day), beds, homeType }),
    );
  const markets = fc.uniqueArray(sales, {
    maxLength: 80,
    size: 'max',
    selector: (one) => one.propertyId + one.saleDate,
  });
  await fc.assert(
    fc.asyncProperty(markets, async (market) => {
      const found = await selectComps(subject, defaultFilters('single_family'), AS_OF, saleFinderOver(market));
      expect(found).toEqual(await select([...market].reverse()));
      expect(
        found.comps.every((comp) => comp.distanceMi === milesBetween(subject, { lat: comp.lat!, lng: comp.lng! })),
      ).toBe(true);
    }),
  );
});
