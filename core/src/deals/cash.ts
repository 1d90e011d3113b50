import { percentOf, roundDollars } from '../money';
import { holdbackOf, monthlyPayment } from './financing';
import { returnOn, type Flip, type FlipResult } from './profit';

/** `atClosing + rehab + holding + interest + principal` is `total`. */
export interface CashNeeded {
  /** Below zero when the loan is larger than the purchase, its closing costs and the rehab together. */
  atClosing: number;
  /** The part of the rehab that the loan does not repay in draws. */
  rehab: number;
  holding: number;
  interest: number;
  /** Repaid month by month on an amortizing loan. It is no cost, as it comes back at the sale. */
  principal: number;
  /** Holding costs and the loan payment. */
  monthly: number;
  total: number;
  /** The part of the rehab that the borrower pays first and the lender repays in draws. It is not in the total. */
  fronted: number;
  /** Null when no cash is needed. */
  returnPct: number | null;
}

/** All the cash that leaves the investor's pocket before the sale. The ROI counts no holding or financing. */
export function cashNeeded(flip: Flip, result: FlipResult): CashNeeded {
  const { financing, holdMonths } = flip;
  const { cashToClose: atClosing, holding } = result;
  const { interest } = result.financing;
  const payment = monthlyPayment(financing);
  const principal = financing.interestOnly ? 0 : Math.max(0, roundDollars(payment * holdMonths) - interest);
  const fronted = holdbackOf(financing.loanAmount, result.rehab);
  const rehab = result.rehab - fronted;
  const total = atClosing + rehab + holding + interest + principal;
  const monthly = percentOf(result.purchase, flip.assumptions.holdingPct) + roundDollars(payment);
  return {
    atClosing,
    rehab,
    holding,
    interest,
    principal,
    monthly,
    total,
    fronted,
    returnPct: returnOn(total, result.profit),
  };
}
