import { z } from 'zod';
import { calculateFlip, DEFAULT_ASSUMPTIONS, holdbackOf, monthlyPayment, type Financing } from '../deals';
import { roundDollars } from '../money';
import type { Answers } from './answers';
import { scenarioOf, type Scenario } from './scenario';
import { financingOfTerms, type TermsInput } from './terms';

export const loanCostsSchema = z.object({
  loanAmount: z.int(),
  months: z.int(),
  monthsFrom: z.enum(['hold', 'term']),
  interest: z.int(),
  pointsCost: z.int(),
  fees: z.int(),
  estCost: z.int(),
  monthlyPayment: z.int(),
  buyClosing: z.int(),
  /** The part of the loan that is paid in draws as the work is done. */
  holdback: z.int(),
  cashToClose: z.int(),
});
export type LoanCosts = z.infer<typeof loanCostsSchema>;

/** Over the scenario's hold, or else over the loan's whole term. */
export function loanCosts(financing: Financing, termMonths: number, scenario: Scenario): LoanCosts {
  const { loanAmount } = financing;
  const months = scenario.holdMonths ?? termMonths;
  const assumptions = { ...DEFAULT_ASSUMPTIONS, buyClosingPct: scenario.buyClosingPct };
  const flip = calculateFlip({ ...scenario, holdMonths: months, financing, assumptions });
  return {
    loanAmount,
    months,
    monthsFrom: scenario.holdMonths === null ? 'term' : 'hold',
    interest: flip.financing.interest,
    pointsCost: flip.financing.points,
    fees: flip.financing.fees,
    estCost: flip.financing.total,
    monthlyPayment: roundDollars(monthlyPayment(financing)),
    buyClosing: flip.buyClosing,
    holdback: holdbackOf(loanAmount, scenario.rehabTotal),
    cashToClose: flip.cashToClose,
  };
}

/** On the figures that were submitted. */
export function costsOfTerms(
  terms: TermsInput,
  { answers, buyClosingPct }: { answers: Answers; buyClosingPct: number },
): LoanCosts | null {
  const scenario = scenarioOf({ ...answers, buyClosingPct });
  return scenario && loanCosts(financingOfTerms(terms), terms.termMonths, scenario);
}
