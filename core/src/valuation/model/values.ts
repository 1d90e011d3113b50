import type { HomeValues, ValueRange } from '../estimate';
import type { Appraiser, Guess } from './appraiser';
import type { MarketModel } from './fit';
import type { Reach } from './ranges';
import type { PlacedHome } from './traits';

/** How far the true uplift may be from the default, in log price. Each quick resale lessens it. */
const UPLIFT_DOUBT = 0.07;
const RESALES_THAT_HALVE_DOUBT = 20;

/** To the nearest $100, since more digits would claim more than is known. */
export const roundValue = (dollars: number): number => Math.round(dollars / 100) * 100;

function rangeOf(reach: Reach, logPrice: number, spread: number): ValueRange {
  return {
    value: roundValue(Math.exp(logPrice)),
    low: roundValue(Math.exp(logPrice - reach.below * spread)),
    high: roundValue(Math.exp(logPrice + reach.above * spread)),
  };
}

export function valuesOf(model: MarketModel, asIs: Guess, renovated: Guess): HomeValues {
  const doubt = UPLIFT_DOUBT / (1 + model.resaleCount / RESALES_THAT_HALVE_DOUBT);
  return {
    asIs: rangeOf(model.ranges.asIs, asIs.logPrice, asIs.spread),
    renovated: rangeOf(
      model.ranges.renovated,
      Math.max(asIs.logPrice, renovated.logPrice),
      Math.hypot(renovated.spread, doubt),
    ),
  };
}

/** Null with too few similar sales around the home. */
export function valueHome(appraiser: Appraiser<MarketModel>, home: PlacedHome): HomeValues | null {
  const appraisal = appraiser.appraise(home);
  return appraisal && valuesOf(appraiser.model, appraisal.asIs, appraisal.renovated(home));
}
