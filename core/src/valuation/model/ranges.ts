import type { UsableSale } from '../../properties';
import { Appraiser, NEIGHBORS, type PriceModel } from './appraiser';
import { Kriging, mostAlike } from './kriging';
import { indexByPlace } from './nearby';
import { evenSample, quantile, quantiles } from './numbers';
import { heldOutPeriods, PERIOD_DAYS } from './periods';
import { fitRegression, setResidual } from './regression';
import { observe, type Observation } from './traits';

const RANGE_SHARE = 0.8;
const HELD_OUT = { enoughMisses: 500, mostPerPeriod: 600, mostPeriods: 6 };
const MOST_RESALES = 300;
/** Evenly spread misses, mixed in with the measured ones. They keep a range cautious where few could be measured. */
const ASSUMED_MISSES = Array.from({ length: 21 }, (_, index) => (index - 10) / 4);
/** The renovated range starts from this many of the as-is misses, and resales outvote them. */
const BORROWED_MISSES = 40;

/** A range's ends, in spreads from the guess. */
export interface Reach {
  below: number;
  above: number;
}

/** Misses, in spreads, on the newest sales when the regression has not seen them. */
function heldOutMisses(model: PriceModel, sales: readonly UsableSale[]): number[] {
  const misses: number[] = [];
  let periods = 0;
  for (const { asOf, earlier, later } of heldOutPeriods(sales)) {
    const regression = fitRegression(observe(earlier, model.origin));
    const appraiser = new Appraiser({ ...model, regression }, earlier, asOf);
    for (const sale of evenSample(later, HELD_OUT.mostPerPeriod)) {
      const guess = appraiser.appraise(sale)?.asIs;
      if (guess) misses.push((Math.log(sale.salePrice) - guess.logPrice) / guess.spread);
    }
    if (misses.length >= HELD_OUT.enoughMisses || ++periods === HELD_OUT.mostPeriods) break;
  }
  return misses;
}

/** Misses on quick resales, from other homes' earlier sales. They are too few to hold out of the regression. */
function resaleMisses(model: PriceModel, sales: readonly Observation[]): number[] {
  const kernel = Float64Array.from(model.kernel);
  const salesAround = indexByPlace(sales);
  const resales = sales.filter((sale) => sale.renovated).slice(-MOST_RESALES);
  return resales.map((resale) => {
    const earlier = salesAround(resale).sales.filter(
      (sale) => sale.propertyId !== resale.propertyId && sale.day < resale.day - PERIOD_DAYS,
    );
    const neighbors = mostAlike(kernel, resale, earlier, NEIGHBORS);
    for (const sale of [resale, ...neighbors]) setResidual(model.regression, sale);
    const kriging = new Kriging(kernel, neighbors);
    const { residual, variance } = kriging.predict(resale);
    return (resale.residual - residual) / kriging.spreadOf(variance);
  });
}

/** The range leans as the misses do about their middle, but does not shift with it: that would be a forecast. */
function reachOf(misses: readonly number[]): Reach {
  const tail = (1 - RANGE_SHARE) / 2;
  const [low = 0, middle = 0, high = 0] = quantiles(misses, [tail, 0.5, 1 - tail]);
  const [below, above] = [Math.max(0.25, middle - low), Math.max(0.25, high - middle)];
  const stretches = misses.map((miss) => (miss < 0 ? -miss / below : miss / above));
  const stretch = Math.max(0.5, quantile(stretches, RANGE_SHARE));
  return { below: below * stretch, above: above * stretch };
}

export type Ranges = Record<'asIs' | 'renovated', Reach>;

/** The sales are in order of date. */
export function calibrateRanges(model: PriceModel, sales: readonly Observation[]): Ranges {
  const asIs = [
    ...heldOutMisses(
      model,
      sales.map(({ sale }) => sale),
    ),
    ...ASSUMED_MISSES,
  ];
  const borrowed = quantiles(
    asIs,
    Array.from({ length: BORROWED_MISSES }, (_, index) => (index + 0.5) / BORROWED_MISSES),
  );
  const resales = resaleMisses(model, sales);
  return { asIs: reachOf(asIs), renovated: reachOf(resales.length > 0 ? [...borrowed, ...resales] : asIs) };
}
