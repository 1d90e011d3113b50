import { meetsTarget, type FlipResult, type Target } from '../deals';
import { roundDollars } from '../money';
import type { BuyBox } from './buy-box';
import type { ValuedListing } from './lead';

export const LIMIT_LABELS = {
  price: 'Price range',
  beds: 'Bed minimum',
  baths: 'Bath minimum',
  homeType: 'Home type',
  rehab: 'Maximum rehab',
  roi: 'Minimum ROI',
  profit: 'Minimum profit',
} as const;
type Limit = keyof typeof LIMIT_LABELS;
export const LIMITS = Object.keys(LIMIT_LABELS) as Limit[];

export function estimatedRehab({ rehabPerSqft }: BuyBox, { sqft }: ValuedListing): number {
  return roundDollars(sqft * rehabPerSqft);
}

export function targetOf({ minProfit, minRoiPct }: BuyBox): Target {
  return { profit: minProfit, roiPct: minRoiPct };
}

const HOME_TESTS: Record<Exclude<Limit, 'roi' | 'profit'>, (box: BuyBox, home: ValuedListing) => boolean> = {
  price: (box, { listing }) => listing.price >= box.priceMin && listing.price <= box.priceMax,
  beds: (box, home) => home.beds >= box.bedsMin,
  baths: (box, home) => home.baths >= box.bathsMin,
  homeType: (box, home) => box.homeTypes.length === 0 || box.homeTypes.includes(home.homeType),
  rehab: (box, home) => estimatedRehab(box, home) <= box.maxRehab,
};
const homeTests = Object.values(HOME_TESTS);

export function homeFits(box: BuyBox, home: ValuedListing): boolean {
  return homeTests.every((passes) => passes(box, home));
}

export function missedLimits(box: BuyBox, home: ValuedListing, result: FlipResult): Limit[] {
  return LIMITS.filter((limit) => {
    if (limit === 'roi') return !meetsTarget(result, { roiPct: box.minRoiPct });
    if (limit === 'profit') return !meetsTarget(result, { profit: box.minProfit });
    return !HOME_TESTS[limit](box, home);
  });
}
