import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fundOffer, productCautions } from '..';
import { anyFlip, CASH_FLIP } from '../../deals/tests/flips';
import { checkProduct, loanProductSchema, scenarioSchema } from '../../loans';
import { INVENTED_PRODUCT } from '../../loans/testing';

const product = loanProductSchema.parse({
  ...INVENTED_PRODUCT,
  id: 'bridge',
  version: 1,
  isSample: false,
  minLoan: 75_000,
});

test('the cash that the financed example takes funds its price', () => {
  const { offer, limit, explanation } = fundOffer(CASH_FLIP, product, 49_740, {});
  expect(Math.abs(offer!.flip.purchasePrice - 200_000)).toBeLessThanOrEqual(5);
  expect(limit).toBe('cash');
  expect(explanation).toContain('90% of purchase and rehab');
});

test('each limit is named when it binds', () => {
  expect(fundOffer(CASH_FLIP, product, 60_000, {}).explanation).toMatch(/cash is the limit.*70% of ARV/);
  expect(fundOffer(CASH_FLIP, { ...product, maxLoan: 100_000 }, 60_000, {}).explanation).toContain('largest loan');
  expect(fundOffer(CASH_FLIP, product, 60_000, { profit: 28_660 })).toMatchObject({
    limit: 'target',
    offer: { flip: { purchasePrice: 200_000 } },
  });
  expect(fundOffer(CASH_FLIP, product, 12_000, {})).toMatchObject({ limit: 'smallestLoan', offer: null });
  expect(fundOffer(CASH_FLIP, product, 1000, {})).toMatchObject({ limit: 'cash', offer: null });
  expect(fundOffer(CASH_FLIP, product, 60_000, { profit: 300_000 })).toMatchObject({ limit: 'target', offer: null });
});

test('an offer fits the cash, the target and the lender, and leaves no slack in the limit that binds', () => {
  let offers = 0;
  fc.assert(
    fc.property(anyFlip, fc.nat(600_000), fc.nat(50_000), (flip, cashOnHand, profit) => {
      const { offer, limit } = fundOffer(flip, product, cashOnHand, { profit });
      if (!offer) return;
      offers++;
      const { loanAmount } = offer.flip.financing;
      const scenario = scenarioSchema.parse({ ...offer.flip, loanAmount, flipsCompleted: 0, creditBand: 'c' });
      expect(checkProduct(product, scenario).eligible).toBe(true);
      const slack = { cash: cashOnHand - offer.cash.total, target: offer.result.profit - profit };
      expect(Math.min(slack.cash, slack.target)).toBeGreaterThanOrEqual(0);
      expect(limit === 'cash' ? slack.cash : slack.target).toBeLessThan(10);
    }),
    { numRuns: 300 },
  );
  expect(offers).toBeGreaterThan(30);
});

test('what would stop the loan at any price is named', () => {
  const borrower = { flipsCompleted: 0, state: 'AZ', holdMonths: 13 };
  expect(productCautions(product, { ...borrower, holdMonths: 12 })).toEqual([]);
  const cautions = productCautions({ ...product, minFlips: 2, minCreditBand: 'b', states: ['TX'] }, borrower);
  expect(cautions.join(' ')).toMatch(/2 completed flips.*680.*Arizona.*due after 12 months/);
});
