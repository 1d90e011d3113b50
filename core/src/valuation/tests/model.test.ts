import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { median } from '../../comps';
import { sum } from '../../money';
import { HOME_TYPES, type UsableSale } from '../../properties';
import { Appraiser, explainHome, fitMarket, valueHome, valuerOver, type MarketModel } from '../model';
import { inventTown, TOWN_CENTER, trueValue, TYPICAL_HOME } from '../testing';

const AS_OF = '2024-06-30';
const appraiserOf = (sales: UsableSale[], asOf = AS_OF) => new Appraiser(fitMarket(sales, asOf)!, sales, asOf);
const town = inventTown();
const appraiser = appraiserOf(town);
const unseen = inventTown({ homeCount: 200, flipShare: 0, seed: 2 });
const widthOf = ({ low, high }: { low: number; high: number }) => high / low - 1;

test('values come close to the truth of an invented town', () => {
  const errors = unseen.map((home) => Math.abs(valueHome(appraiser, home)!.asIs.value / trueValue(home) - 1));
  expect(median(errors)).toBeLessThan(0.035);
});

test('sales dated after the valuation date change nothing', () => {
  const asOf = '2023-12-31';
  const before = town.filter((sale) => sale.saleDate <= asOf);
  const resold = before.slice(0, 200).map((sale) => ({ ...sale, saleDate: '2024-01-01', salePrice: 9_000_000 }));
  const withLater = [...town, ...resold];
  const homes = [TYPICAL_HOME, ...before.slice(0, 10)];
  const [plain, tempted] = [appraiserOf(before, asOf), appraiserOf(withLater, asOf)];
  expect(homes.map((home) => explainHome(tempted, home))).toEqual(homes.map((home) => explainHome(plain, home)));
  expect(homes.map(valuerOver(withLater, asOf))).toEqual(homes.map((home) => valueHome(plain, home)));
});

test('the order of the sales and a trip through JSON change nothing', () => {
  const reversed = [...town].reverse();
  const stored = JSON.parse(JSON.stringify(fitMarket(reversed, AS_OF))) as MarketModel;
  expect(explainHome(new Appraiser(stored, reversed, AS_OF), TYPICAL_HOME)).toEqual(
    explainHome(appraiser, TYPICAL_HOME),
  );
});

test('a rising market is not carried past its last sale', () => {
  const yearLater = valueHome(new Appraiser(appraiser.model, town, '2025-06-30'), TYPICAL_HOME)!;
  expect(yearLater.asIs.value / valueHome(appraiser, TYPICAL_HOME)!.asIs.value).toBeCloseTo(1, 2);
});

test('a wild price next door moves the value little', () => {
  const typo = { ...TYPICAL_HOME, propertyId: 'typo', address: '', saleDate: AS_OF, salePrice: 30_000_000 };
  const { asIs } = valueHome(appraiserOf([...town, typo]), TYPICAL_HOME)!;
  expect(Math.abs(asIs.value / valueHome(appraiser, TYPICAL_HOME)!.asIs.value - 1)).toBeLessThan(0.02);
});

describe('the renovated value', () => {
  const upliftOf = (from: typeof appraiser) =>
    median(
      unseen
        .slice(0, 40)
        .map((home) => valueHome(from, home)!)
        .map((each) => each.renovated.value / each.asIs.value),
    )!;

  test('learns the uplift from quick resales', () => {
    expect(upliftOf(appraiser)).toBeGreaterThan(1.15);
    expect(upliftOf(appraiser)).toBeLessThan(1.24);
  });

  test('takes a cautious default, and a wider range, where there are none', () => {
    const withoutFlips = appraiserOf(inventTown({ flipShare: 0 }));
    const { asIs, renovated, resaleCount } = explainHome(withoutFlips, TYPICAL_HOME)!;
    expect(resaleCount).toBe(0);
    expect(upliftOf(withoutFlips)).toBeCloseTo(1.05, 1);
    expect(widthOf(renovated)).toBeGreaterThan(1.2 * widthOf(asIs));
  });

  test("ignores the home's own low purchase, which the as-is value heeds", () => {
    const home = { ...TYPICAL_HOME, propertyId: 'bought' };
    const purchase = { ...home, address: '', saleDate: '2024-06-01', salePrice: 270_000 };
    const [before, after] = [appraiser, new Appraiser(appraiser.model, [...town, purchase], AS_OF)].map((each) =>
      valueHome(each, home)!,
    );
    expect(after!.asIs.value).toBeLessThan(before!.asIs.value);
    expect(after!.renovated).toEqual(before!.renovated);
  });

  test('follows the plan, by just what an added bath was said to be worth', () => {
    const { asIs, renovated, addedBathValue } = explainHome(appraiser, TYPICAL_HOME)!;
    const withBath = explainHome(appraiser, TYPICAL_HOME, { beds: 3, baths: 3, sqft: 1500 })!;
    const enlarged = explainHome(appraiser, TYPICAL_HOME, { beds: 3, baths: 2, sqft: 2000 })!;
    expect(withBath.asIs).toEqual(asIs);
    expect(withBath.renovated.value - renovated.value).toBe(addedBathValue);
    expect(addedBathValue! / renovated.value).toBeCloseTo(0.08, 1);
    expect(enlarged.renovated.value / renovated.value).toBeCloseTo((2000 / 1500) ** 0.6, 1);
  });
});

test('any home and plan get ordered ranges, with renovated never below as-is, or else no number', () => {
  const plan = {
    beds: fc.integer({ min: 0, max: 99 }),
    baths: fc.integer({ min: 0, max: 99 }),
    sqft: fc.oneof(fc.integer({ min: 700, max: 3000 }), fc.integer({ min: 1, max: 100_000 })),
  };
  const home = fc.record({
    ...plan,
    propertyId: fc.constantFrom(null, 'home-1-5'),
    lat: fc.double({ min: 40.15, max: 40.25, noNaN: true }),
    lng: fc.constant(TOWN_CENTER.lng),
    lotSqft: fc.option(fc.integer({ min: 0, max: 2e9 })),
    yearBuilt: fc.option(fc.integer({ min: 1600, max: 2200 })),
    homeType: fc.constantFrom('single_family', ...HOME_TYPES),
  });
  fc.assert(
    fc.property(home, fc.record(plan), (each, planned) => {
      const explained = explainHome(appraiser, each, planned);
      if (!explained) return;
      for (const { low, value, high } of [explained.asIs, explained.renovated])
        expect(0 < low && low < value && value < high && Number.isSafeInteger(high)).toBe(true);
      expect(explained.renovated.value).toBeGreaterThanOrEqual(explained.asIs.value);
    }),
  );
});

test('ranges hold about eight sales in ten, and widen away from the sales', () => {
  const held = unseen.filter((sale) => {
    const { low, high } = valueHome(appraiser, sale)!.asIs;
    const priceToday = sale.salePrice * 1.06 ** ((Date.parse(AS_OF) - Date.parse(sale.saleDate)) / 31_536e6);
    return low <= priceToday && priceToday <= high;
  });
  expect(held.length / unseen.length).toBeGreaterThan(0.75);
  expect(held.length / unseen.length).toBeLessThan(0.93);
  const outOfTown = valueHome(appraiser, { ...TYPICAL_HOME, lng: TOWN_CENTER.lng + 0.07 })!;
  expect(widthOf(outOfTown.asIs)).toBeGreaterThan(1.1 * widthOf(valueHome(appraiser, TYPICAL_HOME)!.asIs));
});

test('adjustments add up, and only a difference is adjusted for', () => {
  const { evidence, asIs } = explainHome(appraiser, TYPICAL_HOME)!;
  expect(evidence).toHaveLength(8);
  for (const { salePrice, adjustments, adjustedPrice, sqft, beds, baths } of evidence) {
    const dollarsFor = (kind: string) => adjustments.find((each) => each.kind === kind)?.dollars ?? 0;
    expect(salePrice + sum(adjustments.map(({ dollars }) => dollars))).toBe(adjustedPrice);
    expect(Math.sign(dollarsFor('size'))).toBe(Math.sign(1500 - sqft));
    expect(dollarsFor('homeType')).toBe(0);
    if (beds === 3 && baths === 2) expect(dollarsFor('rooms')).toBe(0);
  }
  expect(median(evidence.map(({ adjustedPrice }) => adjustedPrice))! / asIs.value).toBeCloseTo(1, 1);
});

test('too little data gives no number', () => {
  expect(fitMarket(town.slice(0, 39), AS_OF)).toBeNull();
  expect(valueHome(appraiser, { ...TYPICAL_HOME, homeType: 'condo' })).toBeNull();
  expect(valueHome(appraiser, { ...TYPICAL_HOME, sqft: 20_000 })).toBeNull();
  expect(explainHome(appraiser, TYPICAL_HOME, { beds: 3, baths: 2, sqft: 20_000 })).toBeNull();
  expect(valueHome(appraiser, { ...TYPICAL_HOME, lat: 41 })).toBeNull();
});

test.for([
  ['no lot sizes or years', (sale: UsableSale) => ({ ...sale, lotSqft: null, yearBuilt: null })],
  ['one sale date', (sale: UsableSale) => ({ ...sale, saleDate: AS_OF })],
  ['one point', (sale: UsableSale) => ({ ...sale, ...TOWN_CENTER })],
  [
    'identical sales',
    (sale: UsableSale) => ({
      ...sale,
      ...TYPICAL_HOME,
      propertyId: sale.propertyId,
      saleDate: AS_OF,
      salePrice: 300_000,
    }),
  ],
] as const)('a market with %s is still valued', ([, change]) => {
  const { asIs } = valueHome(appraiserOf(town.slice(0, 150).map(change)), TYPICAL_HOME)!;
  expect(Math.abs(asIs.value / 300_000 - 1)).toBeLessThan(0.15);
  expect(asIs.high).toBeGreaterThan(asIs.low);
});
