import fc from 'fast-check';
import { DEFAULT_ASSUMPTIONS, NO_FINANCING, type Flip } from '..';

export const CASH_FLIP: Flip = {
  arv: 320_000,
  purchasePrice: 200_000,
  rehabTotal: 40_000,
  holdMonths: 4,
  financing: NO_FINANCING,
  assumptions: DEFAULT_ASSUMPTIONS,
};

export const FINANCED_FLIP: Flip = {
  ...CASH_FLIP,
  financing: { loanAmount: 216_000, ratePct: 11, points: 2, fees: 1500, interestOnly: true },
};

export const hundredths = (max: number) => fc.integer({ min: 0, max: max * 100 }).map((value) => value / 100);

export const anyFlip: fc.Arbitrary<Flip> = fc.record({
  arv: fc.integer({ min: 1, max: 2_000_000 }),
  purchasePrice: fc.integer({ min: 1, max: 1_500_000 }),
  rehabTotal: fc.integer({ min: 0, max: 300_000 }),
  holdMonths: fc.integer({ min: 1, max: 36 }),
  financing: fc.record({
    loanAmount: fc.oneof(fc.constant(0), fc.integer({ min: 0, max: 1_500_000 })),
    ratePct: hundredths(30),
    points: hundredths(20),
    fees: fc.integer({ min: 0, max: 20_000 }),
    interestOnly: fc.boolean(),
  }),
  assumptions: fc.oneof(
    fc.constant(DEFAULT_ASSUMPTIONS),
    fc.record({ buyClosingPct: hundredths(20), holdingPct: hundredths(10), sellingPct: hundredths(20) }),
  ),
});
