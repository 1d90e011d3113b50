import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  applyTemplate,
  itemizedRehab,
  measuredItem,
  measureLabel,
  REHAB_SCOPES,
  rehabItemSchema,
  rehabPreset,
  rehabSchema,
  rehabTotalOf,
} from '..';
import { HOME_TYPES } from '../../properties';

const house = { sqft: 1600, baths: 2, homeType: 'single_family' } as const;
const paint = measuredItem('Paint', { quantity: 1200, unit: 'sqft', unitCost: 2.25 });
const baths = measuredItem('Baths', { quantity: 2, unit: 'bath', unitCost: 7000 });
const dumpster = { label: 'Dumpster', cost: 600 };

const anyHome = fc.record({
  sqft: fc.integer({ min: 1, max: 100_000 }),
  baths: fc.integer({ min: 0, max: 396 }).map((quarters) => quarters / 4),
  homeType: fc.constantFrom(...HOME_TYPES),
});

test('contingency is added to line items, and never to a single total', () => {
  const rehab = { total: 40_000, items: [paint, dumpster], contingencyPct: 10 };
  expect(rehabTotalOf({ ...rehab, mode: 'items' })).toBe(3630);
  expect(rehabTotalOf({ ...rehab, mode: 'total' })).toBe(40_000);
});

test('a cost that is not its quantity times its unit cost is refused', () => {
  expect(rehabItemSchema.safeParse({ ...paint, cost: 1 }).success).toBe(false);
});

test('a measure reads as a sum', () => {
  expect([paint, baths].map(({ measure }) => measureLabel(measure!))).toEqual([
    '1,200 sqft × $2.25',
    '2 baths × $7,000',
  ]);
});

test.for([
  ['cosmetic', 10, 25],
  ['moderate', 20, 50],
  ['gut', 50, 100],
] as const)('the %s preset costs $%d to $%d per square foot for usual houses', ([scope, low, high]) => {
  for (const home of [house, { ...house, sqft: 1200, baths: 1 }, { ...house, sqft: 3000, baths: 3 }]) {
    const perSqft = itemizedRehab(rehabPreset(scope, home)).total / home.sqft;
    expect(perSqft).toBeGreaterThanOrEqual(low);
    expect(perSqft).toBeLessThanOrEqual(high);
  }
});

test('a condo gets no roof or yard, and a multi-family home two kitchens', () => {
  const itemsOf = (homeType: 'condo' | 'multi_family') => rehabPreset('gut', { ...house, homeType }).items;
  expect(itemsOf('condo').filter(({ label }) => /Roof|Yard/.test(label))).toEqual([]);
  expect(itemsOf('multi_family').find(({ label }) => label === 'Kitchen')?.measure?.quantity).toBe(2);
});

test('a template follows the size of the new home', () => {
  const template = { name: 'Mine', items: [paint, baths, dumpster], contingencyPct: 5, sizedFor: house };
  const { items } = applyTemplate(template, { sqft: 2000, baths: 3 });
  expect(items.map(({ cost }) => cost)).toEqual([3375, 21_000, 600]);
});

test('presets and templates give a valid rehab for any home', () => {
  fc.assert(
    fc.property(fc.constantFrom(...REHAB_SCOPES), anyHome, anyHome, (scope, sizedFor, home) => {
      const preset = rehabPreset(scope, sizedFor);
      const resized = applyTemplate({ ...preset, name: scope, sizedFor }, home);
      for (const each of [preset, resized])
        expect(rehabSchema.safeParse({ ...each, mode: 'items', total: 0 }).error).toBeUndefined();
    }),
  );
});
