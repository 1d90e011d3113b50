import { formatCount, formatMoney, formatPercent, percentOf } from '../money';
import { calculateFlip, MAX_HOLD_MONTHS, type Flip } from './profit';
import { highestPassing } from './search';

interface Setback {
  arvChangePct: number;
  rehabOverrunPct: number;
  extraMonths: number;
}

export const BAD_CASE: Setback = { arvChangePct: -5, rehabOverrunPct: 20, extraMonths: 3 };
export const BAD_CASE_LABEL = `ARV ${-BAD_CASE.arvChangePct}% lower, rehab ${BAD_CASE.rehabOverrunPct}% over, ${BAD_CASE.extraMonths} more months`;
const GRID_ARV_CHANGES = [5, 0, -5, -10, -15];
export const GRID_REHAB_OVERRUNS = [0, 10, 20, 30];

const profitOf = (flip: Flip): number => calculateFlip(flip).profit;

/** The loan stays as it is: the investor pays for an overrun. */
export function withSetback(flip: Flip, { arvChangePct, rehabOverrunPct, extraMonths }: Setback): Flip {
  return {
    ...flip,
    arv: percentOf(flip.arv, 100 + arvChangePct),
    rehabTotal: percentOf(flip.rehabTotal, 100 + rehabOverrunPct),
    holdMonths: flip.holdMonths + extraMonths,
  };
}

/** The lowest sale price that loses nothing. */
export function breakEvenArv(flip: Omit<Flip, 'arv'>): number {
  const fixedCosts = calculateFlip({ ...flip, arv: 0 }).totalCosts;
  // Selling takes at most a fifth of the price, so twice the other costs is always enough.
  return (highestPassing(0, 2 * fixedCosts, (arv) => profitOf({ ...flip, arv }) < 0) ?? -1) + 1;
}

/** The longest hold that loses nothing, up to the longest that can be entered. Null when even one month loses. */
export function breakEvenMonth(flip: Flip): number | null {
  return highestPassing(1, MAX_HOLD_MONTHS, (holdMonths) => profitOf({ ...flip, holdMonths }) >= 0);
}

export function breakEvenMonthLabel(month: number | null): string {
  if (month === null) return 'None';
  return month === MAX_HOLD_MONTHS ? `${MAX_HOLD_MONTHS} months or more` : formatCount(month, 'month');
}

export interface StressTest {
  breakEvenArv: number;
  /** How far the sale price may fall, as a share of the ARV. Below zero for a deal that already loses. */
  cushionPct: number;
  breakEvenMonth: number | null;
  byMonth: { month: number; profit: number }[];
  /** One row for each of `GRID_ARV_CHANGES`, with a profit for each of `GRID_REHAB_OVERRUNS`. */
  grid: { arvChangePct: number; arv: number; profits: number[] }[];
  badCaseProfit: number;
}

export function stressTest(flip: Flip): StressTest {
  const lowestArv = breakEvenArv(flip);
  const monthCount = Math.min(MAX_HOLD_MONTHS, Math.max(12, flip.holdMonths + 6));
  return {
    breakEvenArv: lowestArv,
    cushionPct: ((flip.arv - lowestArv) * 100) / Math.max(1, flip.arv),
    breakEvenMonth: breakEvenMonth(flip),
    byMonth: Array.from({ length: monthCount }, (_, index) => ({
      month: index + 1,
      profit: profitOf({ ...flip, holdMonths: index + 1 }),
    })),
    grid: GRID_ARV_CHANGES.map((arvChangePct) => ({
      arvChangePct,
      arv: percentOf(flip.arv, 100 + arvChangePct),
      profits: GRID_REHAB_OVERRUNS.map((rehabOverrunPct) =>
        profitOf(withSetback(flip, { arvChangePct, rehabOverrunPct, extraMonths: 0 })),
      ),
    })),
    badCaseProfit: profitOf(withSetback(flip, BAD_CASE)),
  };
}

/** A loan lets a small profit meet a target ROI, so an offer can meet it and leave no room for error. */
export function thinMarginNotice(flip: Flip): string | null {
  const profit = profitOf(flip);
  const lowerSale = withSetback(flip, { ...BAD_CASE, rehabOverrunPct: 0, extraMonths: 0 });
  if (profitOf(lowerSale) >= 0) return null;
  return `This price earns only ${formatMoney(profit)}. A sale ${-BAD_CASE.arvChangePct}% under the ARV would make it a loss.`;
}

export function cushionLabel({ cushionPct }: StressTest): string {
  return `${Math.abs(cushionPct).toFixed(1)}% ${cushionPct < 0 ? 'above' : 'below'} the ARV`;
}

/** A step of the grid: "+10%", "−5%" or "as planned". */
export function changeLabel(percent: number): string {
  return percent === 0 ? 'as planned' : `${percent > 0 ? '+' : ''}${formatPercent(percent, 0)}`;
}
