import { z } from 'zod';
import { numberBetween, percentOf, wholeNumberBetween } from '../money';
import { financingCost, holdbackOf, type Financing, type FinancingCost } from './financing';

export const MAX_HOLD_MONTHS = 36;
export const DEFAULT_HOLD_MONTHS = 6;
export const holdMonthsSchema = wholeNumberBetween(1, MAX_HOLD_MONTHS);

export const assumptionsSchema = z.object({
  /** Of the purchase price. */
  buyClosingPct: numberBetween(0, 20),
  /** Of the purchase price, each month. */
  holdingPct: numberBetween(0, 10),
  /** Of the ARV. */
  sellingPct: numberBetween(0, 20),
});
export type Assumptions = z.infer<typeof assumptionsSchema>;

export const DEFAULT_ASSUMPTIONS: Assumptions = { buyClosingPct: 2, holdingPct: 1, sellingPct: 8 };

/** Everything that profit depends on. */
export interface Flip {
  arv: number;
  purchasePrice: number;
  rehabTotal: number;
  holdMonths: number;
  financing: Financing;
  assumptions: Assumptions;
}

export interface FlipResult {
  arv: number;
  purchase: number;
  rehab: number;
  buyClosing: number;
  holding: number;
  selling: number;
  financing: FinancingCost;
  totalCosts: number;
  profit: number;
  cashInvested: number;
  /** Null when no cash is invested. */
  roiPct: number | null;
  cashToClose: number;
}

export function returnOn(cash: number, profit: number): number | null {
  return cash > 0 ? (profit * 100) / cash : null;
}

export function calculateFlip(flip: Flip): FlipResult {
  const { arv, purchasePrice: purchase, rehabTotal: rehab, holdMonths, assumptions } = flip;
  const { loanAmount } = flip.financing;
  const buyClosing = percentOf(purchase, assumptions.buyClosingPct);
  const holding = percentOf(purchase * holdMonths, assumptions.holdingPct);
  const selling = percentOf(arv, assumptions.sellingPct);
  const financing = financingCost(flip.financing, holdMonths);
  const totalCosts = purchase + rehab + buyClosing + holding + selling + financing.total;
  const profit = arv - totalCosts;
  const cashInvested = purchase + rehab + buyClosing - loanAmount;
  const fundedAtClosing = loanAmount - holdbackOf(loanAmount, rehab);
  const cashToClose = purchase + buyClosing + financing.points + financing.fees - fundedAtClosing;
  const roiPct = returnOn(cashInvested, profit);
  return {
    arv,
    purchase,
    rehab,
    buyClosing,
    holding,
    selling,
    financing,
    totalCosts,
    profit,
    cashInvested,
    roiPct,
    cashToClose,
  };
}
