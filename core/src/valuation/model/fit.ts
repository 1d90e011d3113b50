import { addMonths, type CalendarDate } from '../../calendar';
import type { UsableSale } from '../../properties';
import { Appraiser, type PriceModel } from './appraiser';
import { learnKernel } from './learn-kernel';
import { evenSample, quantile, quantiles } from './numbers';
import { FEWEST_MARKET_SALES, heldOutPeriods, inOrderOfDate } from './periods';
import { fitRegression } from './regression';
import { observe } from './traits';

/** Raise it with any change to how a model is fitted or read: stored models are then fitted again. */
export const MODEL_VERSION = 1;
const HISTORY_MONTHS = 60;
const MOST_SALES = 60_000;
const CALIBRATION = { enoughMisses: 500, mostPerPeriod: 600, mostPeriods: 6 };
export const RANGE_SHARE = 0.8;
/** Evenly spread misses, mixed in with the measured ones. They keep a range cautious where few could be measured. */
const ASSUMED_MISSES = Array.from({ length: 21 }, (_, index) => (index - 10) / 4);

export interface MarketModel extends PriceModel {
  /** A range's ends, in spreads from the guess. */
  range: { below: number; above: number };
  resaleCount: number;
}

/** The sales that a model as of this date learns from, in order of date. */
export function historyOf(sales: readonly UsableSale[], asOf: CalendarDate): UsableSale[] {
  const known = inOrderOfDate(sales.filter((sale) => sale.saleDate <= asOf)).slice(-MOST_SALES);
  const from = addMonths(known.at(-1)?.saleDate ?? asOf, -HISTORY_MONTHS);
  return known.filter((sale) => sale.saleDate >= from);
}

/** Misses, in spreads, on the newest sales when the regression has not seen them. */
function heldOutMisses(model: PriceModel, sales: readonly UsableSale[]): number[] {
  const misses: number[] = [];
  let periods = 0;
  for (const { asOf, earlier, later } of heldOutPeriods(sales)) {
    const regression = fitRegression(observe(earlier, model.origin));
    const appraiser = new Appraiser({ ...model, regression }, earlier, asOf);
    for (const sale of evenSample(later, CALIBRATION.mostPerPeriod)) {
      const guess = appraiser.appraise(sale)?.asIs;
      if (guess) misses.push((Math.log(sale.salePrice) - guess.logPrice) / guess.spread);
    }
    if (misses.length >= CALIBRATION.enoughMisses || ++periods === CALIBRATION.mostPeriods) break;
  }
  return misses;
}

/** The range leans as the misses do about their middle, but does not shift with it: that would be a forecast. */
function calibrateRange(measured: readonly number[]): MarketModel['range'] {
  const misses = [...measured, ...ASSUMED_MISSES];
  const tail = (1 - RANGE_SHARE) / 2;
  const [low = 0, middle = 0, high = 0] = quantiles(misses, [tail, 0.5, 1 - tail]);
  const [below, above] = [Math.max(0.25, middle - low), Math.max(0.25, high - middle)];
  const stretches = misses.map((miss) => (miss < 0 ? -miss / below : miss / above));
  const stretch = Math.max(0.5, quantile(stretches, RANGE_SHARE));
  return { below: below * stretch, above: above * stretch };
}

/** Null when the market has too few sales. Sales after `asOf` are ignored. */
export function fitMarket(allSales: readonly UsableSale[], asOf: CalendarDate): MarketModel | null {
  const sales = historyOf(allSales, asOf);
  const [first] = sales;
  if (!first || sales.length < FEWEST_MARKET_SALES) return null;
  const middleOf = (axis: 'lat' | 'lng'): number =>
    quantile(
      sales.map((sale) => sale[axis]),
      0.5,
    );
  const origin = { lat: middleOf('lat'), lng: middleOf('lng') };
  const observations = observe(sales, origin);
  const regression = fitRegression(observations);
  const kernel = [...learnKernel(observations, regression)];
  const model = { origin, from: first.saleDate, regression, kernel };
  const resaleCount = observations.filter((sale) => sale.renovated).length;
  return { ...model, range: calibrateRange(heldOutMisses(model, sales)), resaleCount };
}
