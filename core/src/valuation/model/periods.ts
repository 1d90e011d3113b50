import { addDays, type CalendarDate } from '../../calendar';
import type { UsableSale } from '../../properties';

/** Fewer sales than this teach too little to value a home. */
export const FEWEST_MARKET_SALES = 40;
export const PERIOD_DAYS = 91;

interface HeldOutPeriod {
  /** The day before the period's first. */
  asOf: CalendarDate;
  earlier: UsableSale[];
  later: UsableSale[];
}

export function inOrderOfDate(sales: readonly UsableSale[]): UsableSale[] {
  return [...sales].sort(
    (a, b) =>
      Number(a.saleDate > b.saleDate) - Number(a.saleDate < b.saleDate) ||
      a.lat - b.lat ||
      a.lng - b.lng ||
      a.sqft - b.sqft ||
      a.salePrice - b.salePrice,
  );
}

/**
 * The newest quarters, each with the sales before it, going back no further than the middle sale. A short history
 * gets shorter periods. The sales are in order of date.
 */
export function* heldOutPeriods(sales: readonly UsableSale[]): Generator<HeldOutPeriod> {
  const fewest = Math.max(FEWEST_MARKET_SALES, sales.length >> 1);
  const floor = sales[fewest - 1]?.saleDate;
  for (let rest = sales, last = sales.at(-1); floor && last && last.saleDate > floor; last = rest.at(-1)) {
    const quarterBefore = addDays(last.saleDate, -PERIOD_DAYS);
    const asOf = quarterBefore > floor ? quarterBefore : floor;
    const earlier = rest.filter((sale) => sale.saleDate <= asOf);
    yield { asOf, earlier, later: rest.slice(earlier.length) };
    rest = earlier;
  }
}
