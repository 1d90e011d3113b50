import { STATE_NAMES } from '../geo';
import { floorDollars, formatCount, formatMoney } from '../money';
import { meetsCreditBand, MIN_CREDIT_LABELS, type LoanProduct } from './product';
import type { ProjectFigures, Scenario } from './scenario';

/** In the order in which they run. */
export const CHECK_NAMES = ['experience', 'credit', 'amount', 'minimum', 'state'] as const;

interface Shortfall {
  check: (typeof CHECK_NAMES)[number];
  reason: string;
  /** The smallest change that passes this check. */
  change: string;
  /** Set when that change is a different loan amount. */
  loanAmount: number | null;
}

interface LoanLimit {
  amount: number;
  /** Which limit is the lowest, in words. */
  basis: string;
}

export function loanLimit(product: LoanProduct, { purchasePrice, rehabTotal, arv }: ProjectFigures): LoanLimit {
  const { maxLtcPct, maxArvPct, maxLoan } = product;
  const limits: LoanLimit[] = [
    {
      amount: floorDollars(((purchasePrice + rehabTotal) * maxLtcPct) / 100),
      basis: `${maxLtcPct}% of purchase and rehab`,
    },
    { amount: floorDollars((arv * maxArvPct) / 100), basis: `${maxArvPct}% of ARV` },
    { amount: maxLoan ?? Infinity, basis: 'the largest loan of this kind' },
  ];
  return limits.reduce((lowest, limit) => (limit.amount < lowest.amount ? limit : lowest));
}

const smallestLoan = ({ minLoan }: LoanProduct): number => Math.max(1, minLoan);

function experience({ minFlips }: LoanProduct, { flipsCompleted }: Scenario): Shortfall | null {
  if (flipsCompleted >= minFlips) return null;
  return {
    check: 'experience',
    reason: `Needs experience of at least ${formatCount(minFlips, 'completed flip')}. You have ${flipsCompleted}.`,
    change: `Complete ${formatCount(minFlips - flipsCompleted, 'more flip')}.`,
    loanAmount: null,
  };
}

function credit({ minCreditBand }: LoanProduct, { creditBand }: Scenario): Shortfall | null {
  if (meetsCreditBand(creditBand, minCreditBand)) return null;
  const score = MIN_CREDIT_LABELS[minCreditBand];
  return {
    check: 'credit',
    reason: `Needs a credit score of ${score}.`,
    change: `Raise your credit score to ${score}.`,
    loanAmount: null,
  };
}

function amount(product: LoanProduct, scenario: Scenario): Shortfall | null {
  const limit = loanLimit(product, scenario);
  const asked = scenario.loanAmount ?? limit.amount;
  if (asked <= limit.amount) return null;
  const reason = `The loan amount is over the maximum of ${formatMoney(limit.amount)}, ${limit.basis}.`;
  if (limit.amount < smallestLoan(product))
    return { check: 'amount', reason, change: largerProject(product, scenario), loanAmount: null };
  const change = `Borrow ${formatMoney(asked - limit.amount)} less.`;
  return { check: 'amount', reason, change, loanAmount: limit.amount };
}

function largerProject(product: LoanProduct, { purchasePrice, rehabTotal, arv }: Scenario): string {
  const floor = smallestLoan(product);
  const neededAt = (percent: number): number => -floorDollars((-floor * 100) / percent);
  const [neededCost, neededArv] = [neededAt(product.maxLtcPct), neededAt(product.maxArvPct)];
  const needs = [
    purchasePrice + rehabTotal < neededCost && `purchase and rehab of at least ${formatMoney(neededCost)}`,
    arv < neededArv && `an ARV of at least ${formatMoney(neededArv)}`,
  ];
  return `Borrow ${formatMoney(floor)} on a deal with ${needs.filter(Boolean).join(' and ')}.`;
}

function minimum(product: LoanProduct, scenario: Scenario): Shortfall | null {
  const [floor, limit] = [smallestLoan(product), loanLimit(product, scenario).amount];
  const asked = scenario.loanAmount ?? limit;
  // An amount over the limit has failed the check before this one, whose change covers both.
  if (asked >= floor || asked > limit) return null;
  const reason = `The smallest loan is ${formatMoney(floor)}.`;
  if (limit < floor) return { check: 'minimum', reason, change: largerProject(product, scenario), loanAmount: null };
  return { check: 'minimum', reason, change: `Borrow ${formatMoney(floor - asked)} more.`, loanAmount: floor };
}

function servedState({ states }: LoanProduct, { state }: Scenario): Shortfall | null {
  if (state === null || states.length === 0 || states.includes(state)) return null;
  return {
    check: 'state',
    reason: `Not offered for homes in ${STATE_NAMES[state]}.`,
    change: `Choose a home in ${states.length > 1 ? 'one of ' : ''}${states.join(', ')}.`,
    loanAmount: null,
  };
}

export function findShortfalls(product: LoanProduct, scenario: Scenario): Shortfall[] {
  return [experience, credit, amount, minimum, servedState].flatMap((check) => check(product, scenario) ?? []);
}
