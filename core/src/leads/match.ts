import { ENOUGH_COMPS } from '../comps';
import {
  calculateFlip,
  DEFAULT_HOLD_MONTHS,
  maxOffer,
  meetsTarget,
  NO_FINANCING,
  type Assumptions,
  type Flip,
  type FlipResult,
} from '../deals';
import type { BuyBox } from './buy-box';
import type { Lead, LeadKind, MatchGrade, SecondOpinion, ValuedListing } from './lead';
import { estimatedRehab, homeFits, targetOf } from './limits';

export const OFFER_REACH_PCT = 10;
const STRONG_MATCH = { marginPct: 5, compCount: 5 };
const GOOD_MATCH_MARGIN_PCT = 2;

/** All that is particular to a member. Applying it to a valued listing is only arithmetic. */
export interface Search {
  box: BuyBox;
  assumptions: Assumptions;
}

export type ListingWithArv = ValuedListing & { arv: number };

export function hasComps<T extends ValuedListing>(home: T): home is T & ListingWithArv {
  return home.arv !== null;
}

export function flipAtListPrice({ box, assumptions }: Search, home: ListingWithArv): Flip {
  return {
    arv: home.arv,
    purchasePrice: home.listing.price,
    rehabTotal: estimatedRehab(box, home),
    holdMonths: DEFAULT_HOLD_MONTHS,
    financing: NO_FINANCING,
    assumptions,
  };
}

/** The list that a listing in the box's area belongs on, if either. */
export function kindOfMatch(search: Search, home: ValuedListing): LeadKind | null {
  if (!hasComps(home) || !homeFits(search.box, home)) return null;
  const flip = flipAtListPrice(search, home);
  const target = targetOf(search.box);
  flip.purchasePrice = Math.ceil((home.listing.price * (100 - OFFER_REACH_PCT)) / 100);
  if (!meetsTarget(calculateFlip(flip), target)) return null;
  flip.purchasePrice = home.listing.price;
  return meetsTarget(calculateFlip(flip), target) ? 'lead' : 'offer';
}

function marginPctOf({ minProfit, minRoiPct }: BuyBox, { profit, cashInvested, arv }: FlipResult): number {
  return Math.max(0, ((profit - Math.max(minProfit, (cashInvested * minRoiPct) / 100)) * 100) / arv);
}

function gradeOf(marginPct: number, { compCount, arv, listing }: ListingWithArv): MatchGrade {
  // Under a third of its value, what is for sale is often a share, a lease or an auction's opening bid.
  if (listing.price * 3 < arv) return 'odd_price';
  if (compCount < ENOUGH_COMPS) return 'few_comps';
  if (marginPct >= STRONG_MATCH.marginPct && compCount >= STRONG_MATCH.compCount) return 'strong';
  return marginPct >= GOOD_MATCH_MARGIN_PCT ? 'good' : 'narrow';
}

/** The renovated value, or why there is none. */
export type Renovated = number | 'pending' | 'unavailable';

function secondOpinionOn(box: BuyBox, flip: Flip, renovated: Renovated): SecondOpinion {
  if (typeof renovated !== 'number') return { verdict: renovated };
  const result = calculateFlip({ ...flip, arv: renovated });
  const verdict = meetsTarget(result, targetOf(box)) ? 'confirmed' : 'disagrees';
  return { verdict, value: renovated, profit: result.profit };
}

interface Match {
  home: ValuedListing;
  renovated: Renovated;
  foundAt: string | null;
  dealId: string | null;
}

/** The card for a listing, or null when it belongs on neither list. */
export function leadOf(search: Search, { home, renovated, foundAt, dealId }: Match): Lead | null {
  const kind = kindOfMatch(search, home);
  if (kind === null || !hasComps(home)) return null;
  const flip = flipAtListPrice(search, home);
  if (kind === 'offer') flip.purchasePrice = maxOffer(flip, targetOf(search.box)) ?? home.listing.price;
  const result = calculateFlip(flip);
  const marginPct = marginPctOf(search.box, result);
  return {
    id: home.propertyId,
    propertyId: home.propertyId,
    home,
    kind,
    state: dealId === null ? 'new' : 'saved',
    dealId,
    foundAt: kind === 'lead' ? foundAt : null,
    listPrice: home.listing.price,
    purchasePrice: flip.purchasePrice,
    estRehab: flip.rehabTotal,
    estArv: home.arv,
    estProfit: result.profit,
    estRoiPct: result.roiPct ?? 0,
    marginPct,
    match: gradeOf(marginPct, home),
    secondOpinion: secondOpinionOn(search.box, flip, renovated),
  };
}
