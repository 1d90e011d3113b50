import { z } from 'zod';
import { calculateFlip, type Assumptions, type Financing } from '../deals';
import { CHECK_NAMES, findShortfalls, loanLimit } from './checks';
import { loanCosts, loanCostsSchema } from './costs';
import type { LoanProduct } from './product';
import type { Scenario } from './scenario';

/** The costs are worked on the amount asked for, capped at the maximum. */
export const eligibilitySchema = loanCostsSchema.extend({
  productId: z.string(),
  eligible: z.boolean(),
  /** Names the first check that failed. */
  reason: z.string().nullable(),
  /** Every failed check, each with the smallest change that passes it. */
  shortfalls: z.array(
    z.object({ check: z.enum(CHECK_NAMES), reason: z.string(), change: z.string(), loanAmount: z.int().nullable() }),
  ),
  maxLoan: z.int(),
  maxLoanBasis: z.string(),
});
export type Eligibility = z.infer<typeof eligibilitySchema>;

/** A product's terms as a deal holds them. */
export function financingOf({ ratePct, points, fixedFees }: LoanProduct, loanAmount: number): Financing {
  return { loanAmount, ratePct, points, fees: fixedFees, interestOnly: true };
}

export function checkProduct(product: LoanProduct, scenario: Scenario): Eligibility {
  const shortfalls = findShortfalls(product, scenario);
  const limit = loanLimit(product, scenario);
  const loanAmount = Math.min(scenario.loanAmount ?? limit.amount, limit.amount);
  return {
    productId: product.id,
    eligible: shortfalls.length === 0,
    reason: shortfalls[0]?.reason ?? null,
    shortfalls,
    maxLoan: limit.amount,
    maxLoanBasis: limit.basis,
    ...loanCosts(financingOf(product, loanAmount), product.termMonths, scenario),
  };
}

export interface Quote {
  product: LoanProduct;
  eligibility: Eligibility;
}

/** Active products only: the eligible ones first, then by rate. */
export function quoteProducts(products: readonly LoanProduct[], scenario: Scenario): Quote[] {
  return products
    .filter((product) => product.active)
    .map((product) => ({ product, eligibility: checkProduct(product, scenario) }))
    .sort(
      (a, b) =>
        Number(b.eligibility.eligible) - Number(a.eligibility.eligible) || a.product.ratePct - b.product.ratePct,
    );
}

/** What the flip would make with a quoted loan. */
export function profitWith({ product, eligibility }: Quote, scenario: Scenario, assumptions: Assumptions): number {
  const financing = financingOf(product, eligibility.loanAmount);
  return calculateFlip({ ...scenario, holdMonths: eligibility.months, financing, assumptions }).profit;
}
