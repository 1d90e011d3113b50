import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateFlip, maxOffer, seventyPercentOffer, type Flip } from '..';
import { anyFlip, CASH_FLIP, hundredths } from './flips';

const at = (flip: Flip, purchasePrice: number) => calculateFlip({ ...flip, purchasePrice });
const fewDollars = fc.integer({ min: 1, max: 5 });

test('the maximum offer is 204,781 for 15% ROI and 211,698 for 30,000 profit', () => {
  expect(maxOffer(CASH_FLIP, { roiPct: 15 })).toBe(204_781);
  expect(maxOffer(CASH_FLIP, { profit: 30_000 })).toBe(211_698);
  expect(maxOffer(CASH_FLIP, { roiPct: 15, profit: 30_000 })).toBe(204_781);
});

test('a target out of reach has no offer', () => {
  expect(maxOffer(CASH_FLIP, { profit: 260_000 })).toBeNull();
});

test('the maximum offer earns its profit, and a few dollars more does not', () => {
  fc.assert(
    fc.property(anyFlip, fc.nat(200_000), fewDollars, (flip, profit, more) => {
      const offer = maxOffer(flip, { profit });
      if (offer !== null) expect(at(flip, offer).profit).toBeGreaterThanOrEqual(profit);
      expect(at(flip, (offer ?? 0) + more).profit).toBeLessThan(profit);
    }),
    { numRuns: 500 },
  );
});

test('the maximum offer earns its ROI, and a few dollars more does not', () => {
  fc.assert(
    fc.property(anyFlip, hundredths(200), fewDollars, (flip, target, more) => {
      const earns = (price: number) => {
        const { roiPct, profit } = at(flip, price);
        return roiPct === null ? profit >= 0 : roiPct >= target - 1e-9;
      };
      const offer = maxOffer(flip, { roiPct: target });
      if (offer !== null) expect(earns(offer)).toBe(true);
      expect(earns((offer ?? 0) + more)).toBe(false);
    }),
    { numRuns: 500 },
  );
});

test('the 70% rule', () => {
  expect(seventyPercentOffer(CASH_FLIP)).toBe(184_000);
  expect(seventyPercentOffer({ arv: 330_000, rehabTotal: 0 })).toBe(231_000);
  expect(seventyPercentOffer({ arv: 100_000, rehabTotal: 70_000 })).toBeNull();
});
