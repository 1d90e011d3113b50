import { formatDate } from '../calendar';
import { formatCount, formatMoney, formatPercent } from '../money';
import type { Estimate, QuickResale, ValueRange } from './estimate';

export const rangeLabel = ({ low, high }: ValueRange): string => `${formatMoney(low)} to ${formatMoney(high)}`;

/** Whether an ARV is one that the estimate would expect, and if not, which way it errs. */
export function placeInRange(arv: number, { low, high }: ValueRange): 'below' | 'inside' | 'above' {
  return arv < low ? 'below' : arv > high ? 'above' : 'inside';
}

/** "The comp ARV is 12% above the renovated value, inside its range." */
export function comparisonLine(name: string, arv: number, renovated: ValueRange): string {
  const gapPct = 100 * (arv / renovated.value - 1);
  if (Math.abs(gapPct) < 1) return `${name} is within 1% of the renovated value.`;
  const gap = `${formatPercent(Math.abs(gapPct), 0)} ${gapPct > 0 ? 'above' : 'below'}`;
  return `${name} is ${gap} the renovated value, ${placeInRange(arv, renovated) === 'inside' ? 'inside' : 'outside'} its range.`;
}

/** Under this many, the default still weighs as much as the resales. */
const FEW_RESALES = 10;

export function upliftLine({ resaleCount }: Pick<Estimate, 'resaleCount'>): string {
  const resales = formatCount(resaleCount, 'quick resale');
  if (resaleCount >= FEW_RESALES) return `What renovating adds is learned from ${resales} in this market.`;
  const known = resaleCount === 0 ? 'no quick resales' : `only ${resales}`;
  return `This market has ${known} to learn from, so what renovating adds rests on a cautious default of about 5%.`;
}

/** "Bought for $120,000 on Mar 3, 2022, resold for $205,000" */
export function resaleLine({ boughtFor, boughtOn, soldFor }: QuickResale): string {
  return `Bought for ${formatMoney(boughtFor)} on ${formatDate(boughtOn)}, resold for ${formatMoney(soldFor)}`;
}
