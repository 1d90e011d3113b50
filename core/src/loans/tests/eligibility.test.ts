import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  checkProduct,
  CREDIT_BANDS,
  loanProductSchema,
  quoteProducts,
  scenarioSchema,
  type LoanProduct,
  type Scenario,
} from '..';
import { INVENTED_PRODUCT } from '../testing';

const PRODUCT = loanProductSchema.parse({ ...INVENTED_PRODUCT, id: 'bridge', version: 1, isSample: false });
const SCENARIO = scenarioSchema.parse({
  flipsCompleted: 0,
  creditBand: 'b',
  purchasePrice: 200_000,
  rehabTotal: 40_000,
  arv: 320_000,
});
const check = (product: Partial<LoanProduct>, scenario: Partial<Scenario> = {}) =>
  checkProduct({ ...PRODUCT, ...product }, { ...SCENARIO, ...scenario });

test("costs the maximum loan over the deal's hold", () => {
  expect(check({}, { holdMonths: 4 })).toMatchObject({
    eligible: true,
    reason: null,
    maxLoan: 216_000,
    loanAmount: 216_000,
    monthsFrom: 'hold',
    estCost: 13_740,
    monthlyPayment: 1980,
    cashToClose: 33_820,
  });
});

test("uses the product's term when there is no hold", () => {
  expect(check({})).toMatchObject({ months: 12, monthsFrom: 'term', estCost: 29_580 });
});

test('allows exactly the limit, whatever floats make of it', () => {
  const figures = { purchasePrice: 300_000, arv: 330_000 };
  expect(check({}, { ...figures, loanAmount: 231_000 })).toMatchObject({ eligible: true, maxLoan: 231_000 });
  expect(check({}, { ...figures, loanAmount: 231_001 })).toMatchObject({
    eligible: false,
    loanAmount: 231_000,
    shortfalls: [{ change: 'Borrow $1 less.', loanAmount: 231_000 }],
  });
});

test('names the first failed check, and gives a change for each', () => {
  const result = check(
    { minFlips: 2, minCreditBand: 'a', maxLoan: 150_000, states: ['TX'] },
    { loanAmount: 160_000, state: 'AZ' },
  );
  expect(result.reason).toBe('Needs experience of at least 2 completed flips. You have 0.');
  expect(result.shortfalls.map(({ change }) => change)).toEqual([
    'Complete 2 more flips.',
    'Raise your credit score to 720 or more.',
    'Borrow $10,000 less.',
    'Choose a home in TX.',
  ]);
});

test('says how large a deal the smallest loan needs', () => {
  expect(check({ minLoan: 250_000 }).shortfalls).toMatchObject([
    {
      check: 'minimum',
      loanAmount: null,
      change: 'Borrow $250,000 on a deal with purchase and rehab of at least $277,778 and an ARV of at least $357,143.',
    },
  ]);
  const needed = { purchasePrice: 277_778, rehabTotal: 0, arv: 357_143 };
  expect(check({ minLoan: 250_000 }, needed).eligible).toBe(true);
  expect(check({ minLoan: 250_000 }, { ...needed, arv: 357_142 }).eligible).toBe(false);
});

test('hides inactive products and lists eligible ones first', () => {
  const products = [
    { ...PRODUCT, id: 'cheap', ratePct: 8, minFlips: 5 },
    { ...PRODUCT, id: 'retired', active: false },
    PRODUCT,
  ];
  expect(quoteProducts(products, SCENARIO).map(({ product }) => product.id)).toEqual(['bridge', 'cheap']);
});

const dollars = fc.integer({ min: 1, max: 2_000_000 });
const percent = fc.integer({ min: 1, max: 100 });
const band = fc.constantFrom(...CREDIT_BANDS);
const products = fc.record({ maxLtcPct: percent, maxArvPct: percent, minFlips: fc.nat(3), minCreditBand: band });
const scenarios = fc.record({
  flipsCompleted: fc.nat(3),
  creditBand: band,
  purchasePrice: dollars,
  rehabTotal: fc.nat(200_000),
  arv: dollars,
  loanAmount: dollars,
});

test('agrees with the rule worked in whole numbers', () => {
  fc.assert(
    fc.property(products, scenarios, (product, scenario) => {
      const limit = Math.min(
        product.maxLtcPct * (scenario.purchasePrice + scenario.rehabTotal),
        product.maxArvPct * scenario.arv,
      );
      expect(check(product, scenario).eligible).toBe(
        scenario.flipsCompleted >= product.minFlips &&
          scenario.creditBand <= product.minCreditBand &&
          scenario.loanAmount * 100 <= limit,
      );
    }),
  );
});

test('a suggested amount qualifies, and a dollar nearer to the request does not', () => {
  fc.assert(
    fc.property(products, scenarios, fc.nat(300_000), (ratios, scenario, minLoan) => {
      const product = { ...ratios, minLoan, minFlips: 0, minCreditBand: 'c' as const };
      const suggested = check(product, scenario).shortfalls[0]?.loanAmount;
      if (!suggested) return;
      const nearer = suggested + Math.sign(scenario.loanAmount - suggested);
      expect(check(product, { ...scenario, loanAmount: suggested }).eligible).toBe(true);
      expect(check(product, { ...scenario, loanAmount: nearer }).eligible).toBe(false);
    }),
  );
});
