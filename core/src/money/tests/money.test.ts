import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  floorDollars,
  formatMoney,
  formatMoneyShort,
  formatPercent,
  formatSignedMoney,
  MAX_PRICE,
  parseMoney,
  parseNumber,
  percentOf,
  roundDollars,
} from '..';

test.for([
  ['$250,000.00', 250_000],
  ['250k', 250_000],
  ['250 000', 250_000],
  ['250\u00a0000', 250_000],
  ['1.2m', 1_200_000],
  [' $ 1.005M ', 1_005_000],
  ['199.50', 200],
  ['0', 0],
] as const)('%j is %d dollars', ([typed, dollars]) => expect(parseMoney(typed)).toBe(dollars));

test.for(['250,00', '25o000', '250.000', '0,250', '1,2345', '1.2.3', '-5', '1e6', '$', '.', 'k', '', '250kk'])(
  '%j is refused, never cut off',
  (typed) => expect(parseMoney(typed)).toBeNull(),
);

test('a number keeps its decimals, exactly', () => {
  expect(['11.125', '.5', '2.', '1,480', '1.005k'].map(parseNumber)).toEqual([11.125, 0.5, 2, 1480, 1005]);
});

test('what is shown can be typed back', () => {
  fc.assert(fc.property(fc.nat(MAX_PRICE), (dollars) => parseMoney(formatMoney(dollars)) === dollars));
});

test('any text gives whole dollars or nothing', () => {
  const typing = fc.string({ unit: fc.constantFrom(...'0123456789,. $km-') });
  fc.assert(
    fc.property(fc.oneof(typing, fc.string()), (typed) => {
      const dollars = parseMoney(typed);
      return dollars === null || (Number.isInteger(dollars) && dollars >= 0);
    }),
  );
});

test('float error never costs a dollar', () => {
  expect([percentOf(330_000, 70), floorDollars(0.7 * 330_000)]).toEqual([231_000, 231_000]);
  expect([0.5, -0.5, -0.4].map(roundDollars)).toEqual([1, -1, 0]);
  fc.assert(
    fc.property(fc.nat(MAX_PRICE), fc.nat(3000), (dollars, basisPoints) => {
      const exact = (BigInt(dollars) * BigInt(basisPoints) + 5000n) / 10_000n;
      return percentOf(dollars, basisPoints / 100) === Number(exact);
    }),
  );
});

test('losses carry a minus sign, and zero carries none', () => {
  expect([42_400, -3180, -0.2].map(formatSignedMoney)).toEqual(['+$42,400', '−$3,180', '$0']);
  expect([950, 247_955, 999_600, -1_250_000].map(formatMoneyShort)).toEqual(['$950', '$248K', '$1M', '−$1.25M']);
  expect([17.377, -0.01, null].map((percent) => formatPercent(percent))).toEqual(['17.4%', '0.0%', 'n/a']);
});
