import { addMonths, type CalendarDate } from '../../calendar';
import type { UsableSale } from '../../properties';
import type { PriceModel } from './appraiser';
import { learnKernel } from './learn-kernel';
import { quantile } from './numbers';
import { FEWEST_MARKET_SALES, inOrderOfDate } from './periods';
import { calibrateRanges, type Ranges } from './ranges';
import { fitRegression } from './regression';
import { observe } from './traits';

/** Raise it with any change to how a model is fitted or read: stored models are then fitted again. */
export const MODEL_VERSION = 2;
const HISTORY_MONTHS = 60;
const MOST_SALES = 60_000;

export interface MarketModel extends PriceModel {
  ranges: Ranges;
  resaleCount: number;
}

/** The sales that a model as of this date learns from, in order of date. */
export function historyOf(sales: readonly UsableSale[], asOf: CalendarDate): UsableSale[] {
  const known = inOrderOfDate(sales.filter((sale) => sale.saleDate <= asOf)).slice(-MOST_SALES);
  const from = addMonths(known.at(-1)?.saleDate ?? asOf, -HISTORY_MONTHS);
  return known.filter((sale) => sale.saleDate >= from);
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
  return { ...model, ranges: calibrateRanges(model, observations), resaleCount };
}
