import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  arvsIfToggled,
  breakEvenArv,
  breakEvenMonth,
  calculateFlip,
  profitChange,
  stressTest,
  thinMarginNotice,
} from '..';
import { arvFromComps } from '../../comps';
import { anyFlip, CASH_FLIP, FINANCED_FLIP } from './flips';

test('the cash example breaks even at 273,913, or in month 25', () => {
  expect(stressTest(CASH_FLIP)).toMatchObject({ breakEvenArv: 273_913, breakEvenMonth: 25 });
});

test('the financed example loses 6,000 in the bad case, and from month 12', () => {
  const { badCaseProfit, breakEvenMonth, byMonth, grid } = stressTest(FINANCED_FLIP);
  expect([badCaseProfit, breakEvenMonth]).toEqual([-6000, 11]);
  expect(byMonth.at(-1)).toEqual({ month: 12, profit: -3180 });
  expect(grid[1]).toEqual({ arvChangePct: 0, arv: 320_000, profits: [28_660, 24_660, 20_660, 16_660] });
  expect(grid[3]?.profits[0]).toBe(28_660 - 32_000 * 0.92);
});

test('a price is thin when a sale 5% lower, which costs 14,720, takes all its profit', () => {
  expect(thinMarginNotice({ ...FINANCED_FLIP, rehabTotal: 53_940 })).toBeNull();
  expect(thinMarginNotice({ ...FINANCED_FLIP, rehabTotal: 53_941 })).toContain('earns only $14,719');
});

test('a deal that loses from the start has no break-even month', () => {
  expect(breakEvenMonth({ ...CASH_FLIP, arv: 250_000 })).toBeNull();
});

test('the break-even ARV loses nothing, and a dollar less loses', () => {
  fc.assert(
    fc.property(anyFlip, (flip) => {
      const arv = breakEvenArv(flip);
      expect(calculateFlip({ ...flip, arv }).profit).toBe(0);
      expect(calculateFlip({ ...flip, arv: arv - 1 }).profit).toBeLessThan(0);
    }),
  );
});

test("each comp's effect is what toggling it and recalculating gives", () => {
  const prices = fc.oneof(fc.integer({ min: 100, max: 104 }), fc.double({ min: 20, max: 900, noNaN: true }));
  const anyComps = fc.array(fc.record({ pricePerSqft: prices, isExcluded: fc.boolean() }), { maxLength: 12 });
  fc.assert(
    fc.property(anyComps, anyFlip, (drawn, flip) => {
      const comps = drawn.map((comp, index) => ({ ...comp, propertyId: String(index) }));
      const excludedIds = comps.filter((comp) => comp.isExcluded).map((comp) => comp.propertyId);
      const arvs = arvsIfToggled(comps, excludedIds, 1480);
      for (const toggled of comps) {
        const included = comps.filter((comp) => comp.isExcluded === (comp === toggled));
        const arv = arvFromComps(included, 1480);
        expect(arvs.get(toggled.propertyId)).toBe(arv);
        if (arv === null) continue;
        const change = calculateFlip({ ...flip, arv }).profit - calculateFlip(flip).profit;
        expect(profitChange(flip.arv, arv, flip.assumptions.sellingPct)).toBe(change);
      }
    }),
    { numRuns: 300 },
  );
});
