import fc from 'fast-check';
import { expect, test } from 'vitest';
import { actualResult, calculateFlip, cashLines, cashNeeded, closingLines, costLines, type Flip, type Line } from '..';
import { formatPercent, sum } from '../../money';
import { anyFlip, CASH_FLIP, FINANCED_FLIP } from './flips';

const freeLoan = { loanAmount: 244_000, ratePct: 0, points: 0, fees: 0, interestOnly: true };
const cashOf = (flip: Flip) => cashNeeded(flip, calculateFlip(flip));

test.for([
  ['no loan', CASH_FLIP, 0, 42_400, 244_000, '17.4%', 252_000],
  ['a loan', FINANCED_FLIP, 13_740, 28_660, 28_000, '102.4%', 49_740],
  ['a loan for a year', { ...FINANCED_FLIP, holdMonths: 12 }, 29_580, -3180, 28_000, '−11.4%', 81_580],
  ['no cash invested', { ...CASH_FLIP, financing: freeLoan }, 0, 42_400, 0, 'n/a', 8000],
] as const)('the worked example with %s', ([, flip, ...expected]) => {
  const { financing, profit, cashInvested, roiPct } = calculateFlip(flip);
  expect([financing.total, profit, cashInvested, formatPercent(roiPct), cashOf(flip).total]).toEqual(expected);
});

test('the financed example takes 33,820 to close, 3,980 a month, and returns 57.6% on all cash', () => {
  const cash = cashOf(FINANCED_FLIP);
  expect(cash).toMatchObject({ atClosing: 33_820, monthly: 3980, fronted: 40_000 });
  expect(formatPercent(cash.returnPct)).toBe('57.6%');
});

test('no loan means no points and no fees', () => {
  const financing = { ...FINANCED_FLIP.financing, loanAmount: 0 };
  expect(calculateFlip({ ...CASH_FLIP, financing }).profit).toBe(42_400);
});

test('the principal of an amortizing loan takes cash but is no cost', () => {
  // 100,000 at 6% over 30 years pays 599.55 a month, and owes 98,771.99 after a year.
  const financing = { loanAmount: 100_000, ratePct: 6, points: 0, fees: 0, interestOnly: false };
  const flip = { ...CASH_FLIP, holdMonths: 12, financing };
  expect(calculateFlip(flip).financing.total).toBe(5967);
  expect(cashOf(flip)).toMatchObject({ principal: 1228, monthly: 2600 });
});

test('every ledger is in whole dollars and adds up to its total', () => {
  const totalOf = (lines: Line[]) => sum(lines.map(({ amount }) => amount));
  fc.assert(
    fc.property(anyFlip, (flip) => {
      const result = calculateFlip(flip);
      const cash = cashNeeded(flip, result);
      expect(costLines(flip, result).every(({ amount }) => Number.isInteger(amount))).toBe(true);
      expect(flip.arv - totalOf(costLines(flip, result))).toBe(result.profit);
      expect(totalOf(closingLines(flip, result, cash))).toBe(cash.atClosing);
      expect(totalOf(cashLines(flip, cash))).toBe(cash.total);
    }),
  );
});

test('the sale pays back all the cash needed, plus the profit', () => {
  fc.assert(
    fc.property(anyFlip, (flip) => {
      const result = calculateFlip(flip);
      const cash = cashNeeded(flip, result);
      const proceeds = flip.arv - result.selling - (flip.financing.loanAmount - cash.principal);
      expect(proceeds - cash.total).toBe(result.profit);
    }),
  );
});

test('an actual result needs all three actual figures', () => {
  const actuals = { rehab: 48_000, months: 7, salePrice: 304_000 };
  expect(actualResult(FINANCED_FLIP, actuals)?.profit).toBe(-6000);
  expect(actualResult(FINANCED_FLIP, { ...actuals, salePrice: null })).toBeNull();
});
