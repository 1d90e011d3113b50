import { median } from '../../comps';
import { sum } from '../../money';
import { MIN_SALES_FOR_A_FIGURE, type Accuracy, type Score } from '../accuracy';
import type { HomeValues } from '../estimate';
import type { Trial } from './backtest';

/** An assessor's study of the ratios of estimates to prices. */
export interface RatioStudy extends Score {
  /** How far the median estimate is above the price. */
  biasPct: number;
  /** Coefficient of dispersion: the mean distance of the ratios from their median, in percent of it. */
  cod: number;
  /** Price-related differential: above 1, cheap homes are valued more generously than dear ones. */
  prd: number;
}

const mean = (values: readonly number[]): number => sum(values) / values.length;
const medianErrorPct = (ratios: readonly number[]): number => 100 * median(ratios.map((ratio) => Math.abs(ratio - 1)))!;

/** Null for too few trials to mean anything. */
export function studyRatios(trials: readonly Trial[], kind: keyof HomeValues): RatioStudy | null {
  if (trials.length < MIN_SALES_FOR_A_FIGURE) return null;
  const ratios = trials.map(({ values, sale }) => values[kind].value / sale.salePrice);
  const middle = median(ratios)!;
  const held = trials.filter(
    ({ values, sale }) => values[kind].low <= sale.salePrice && sale.salePrice <= values[kind].high,
  );
  const weightedMean =
    sum(trials.map(({ values }) => values[kind].value)) / sum(trials.map(({ sale }) => sale.salePrice));
  return {
    saleCount: trials.length,
    estimateErrorPct: medianErrorPct(ratios),
    compErrorPct: medianErrorPct(trials.map(({ compArv, sale }) => compArv / sale.salePrice)),
    rangeHeldPct: (100 * held.length) / trials.length,
    biasPct: 100 * (middle - 1),
    cod: (100 * mean(ratios.map((ratio) => Math.abs(ratio - middle)))) / middle,
    prd: mean(ratios) / weightedMean,
  };
}

const scoreOf = ({ biasPct: _bias, cod: _cod, prd: _prd, ...score }: RatioStudy): Score => score;

export function accuracyOf(trials: readonly Trial[]): Accuracy | null {
  const all = studyRatios(
    trials.filter((trial) => trial.isSampled),
    'asIs',
  );
  if (!all) return null;
  const resales = studyRatios(
    trials.filter((trial) => trial.isResale),
    'renovated',
  );
  const dates = trials.map(({ sale }) => sale.saleDate).sort();
  return { ...scoreOf(all), from: dates[0]!, to: dates.at(-1)!, ...(resales && { onResales: scoreOf(resales) }) };
}
