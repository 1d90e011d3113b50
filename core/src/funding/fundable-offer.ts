import {
  calculateFlip,
  cashNeeded,
  highestPassing,
  meetsTarget,
  type CashNeeded,
  type Flip,
  type FlipResult,
  type Target,
  type UnpricedFlip,
} from '../deals';
import { financingOf, type LoanProduct } from '../loans';
import { loanLimit } from '../loans/checks';
import { formatMoney, MAX_PRICE } from '../money';

export interface FundedOffer {
  /** At the offer, with the product's largest loan. */
  flip: Flip;
  result: FlipResult;
  cash: CashNeeded;
  /** The lowest of the product's limits on the loan, in words. */
  loanBasis: string;
}

export interface Funding {
  /** The highest offer that the cash and the loan pay for, whatever it earns. */
  fundable: FundedOffer | null;
  /** The highest that they pay for and that meets the target. */
  offer: FundedOffer | null;
  limit: 'cash' | 'target' | 'smallestLoan';
  /** Why the offer can go no higher, or why there is none. */
  explanation: string;
}

/** The cash must cover everything up to the sale, not only the closing. */
export function fundOffer(base: UnpricedFlip, product: LoanProduct, cashOnHand: number, target: Target): Funding {
  function offerAt(purchasePrice: number): FundedOffer {
    const loan = loanLimit(product, { ...base, purchasePrice });
    const flip = { ...base, purchasePrice, financing: financingOf(product, loan.amount) };
    const result = calculateFlip(flip);
    return { flip, result, cash: cashNeeded(flip, result), loanBasis: loan.basis };
  }
  function highest(ceiling: number, passes: (offer: FundedOffer) => boolean): FundedOffer | null {
    const price = highestPassing(1, ceiling, (each) => passes(offerAt(each)));
    return price === null ? null : offerAt(price);
  }
  const isAffordable = ({ cash }: FundedOffer): boolean => cash.total <= cashOnHand;
  const isLent = ({ flip }: FundedOffer): boolean => flip.financing.loanAmount >= product.minLoan;
  const tooSmall = `The loan would be under this product's smallest, ${formatMoney(product.minLoan)}.`;

  const fundable = highest(MAX_PRICE, isAffordable);
  if (!fundable) {
    const explanation = "Your cash does not cover your share of the rehab and the loan's costs at any price.";
    return { fundable, offer: null, limit: 'cash', explanation };
  }
  if (!isLent(fundable)) return { fundable: null, offer: null, limit: 'smallestLoan', explanation: tooSmall };
  if (meetsTarget(fundable.result, target)) {
    const explanation = `Your cash is the limit, with the loan capped at ${fundable.loanBasis}.`;
    return { fundable, offer: fundable, limit: 'cash', explanation };
  }
  const offer = highest(fundable.flip.purchasePrice, (each) => isAffordable(each) && meetsTarget(each.result, target));
  if (offer && !isLent(offer)) return { fundable, offer: null, limit: 'smallestLoan', explanation: tooSmall };
  const explanation = offer
    ? `Your target is the limit. Your cash could fund up to ${formatMoney(fundable.flip.purchasePrice)}, with the loan capped at ${fundable.loanBasis}.`
    : 'No price meets your target with this loan.';
  return { fundable, offer, limit: 'target', explanation };
}
