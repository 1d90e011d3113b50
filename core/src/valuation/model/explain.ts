import { milesBetween } from '../../geo';
import { ADJUSTMENT_KINDS, type AdjustmentKind, type Estimate, type Evidence, type Plan } from '../estimate';
import type { Appraiser, Guess } from './appraiser';
import type { MarketModel } from './fit';
import { expectedLogPrice, type Regression } from './regression';
import type { Observation, PlacedHome, Traits } from './traits';
import { roundValue, valuesOf } from './values';

const EVIDENCE_COUNT = 8;

const ADJUSTED_TRAITS: Record<AdjustmentKind, (keyof Traits)[]> = {
  date: ['day'],
  size: ['logSqft'],
  rooms: ['beds', 'baths'],
  lot: ['logLot'],
  age: ['yearBuilt', 'age'],
  homeType: ['homeType'],
  location: ['east', 'north', 'level'],
  condition: ['renovated', 'boughtToFlip'],
};

/** Turns the sold home into the subject one kind of fact at a time, and prices each change. */
function adjust(
  regression: Regression,
  sold: Observation,
  home: Traits,
): Pick<Evidence, 'adjustments' | 'adjustedPrice'> {
  const adjustments: Evidence['adjustments'] = [];
  let adjustedPrice = sold.sale.salePrice;
  let changed: Traits = sold;
  for (const kind of ADJUSTMENT_KINDS) {
    const next = { ...changed, ...Object.fromEntries(ADJUSTED_TRAITS[kind].map((trait) => [trait, home[trait]])) };
    const change = Math.expm1(expectedLogPrice(regression, next) - expectedLogPrice(regression, changed));
    const dollars = roundValue(adjustedPrice * change);
    if (dollars !== 0) adjustments.push({ kind, dollars });
    adjustedPrice += dollars;
    changed = next;
  }
  return { adjustments, adjustedPrice };
}

function evidenceOf(regression: Regression, subject: PlacedHome, { home, sales, weights }: Guess): Evidence[] {
  return sales
    .map((sold, index) => ({ sold, weightPct: 100 * weights[index]! }))
    .sort((a, b) => b.weightPct - a.weightPct)
    .slice(0, EVIDENCE_COUNT)
    .map(({ sold, weightPct }) => ({
      ...sold.sale,
      distanceMi: milesBetween(subject, sold.sale),
      weightPct,
      ...adjust(regression, sold, home),
    }));
}

type Explanation = Pick<Estimate, 'asIs' | 'renovated' | 'addedBathValue' | 'resaleCount' | 'evidence'>;

/** The values of `valueHome`, with what lies behind them. */
export function explainHome(
  appraiser: Appraiser<MarketModel>,
  home: PlacedHome,
  plan: Plan = home,
): Explanation | null {
  const appraisal = appraiser.appraise(home, plan.sqft);
  if (!appraisal) return null;
  const { model } = appraiser;
  const values = valuesOf(model, appraisal.asIs, appraisal.renovated(plan));
  const withBath = valuesOf(model, appraisal.asIs, appraisal.renovated({ ...plan, baths: plan.baths + 1 }));
  const bathGain = withBath.renovated.value - values.renovated.value;
  return {
    ...values,
    addedBathValue: bathGain > 0 ? bathGain : null,
    resaleCount: model.resaleCount,
    evidence: evidenceOf(model.regression, home, appraisal.asIs),
  };
}
