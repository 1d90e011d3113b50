import { daysBetween, type CalendarDate } from '../calendar';
import type { CompSet } from './comp';

/** A dataset covers a subject when it has this many usable sales this near. */
export const COVERAGE = { sales: 3, miles: 2 } as const;
export const CURRENT_DATA_DAYS = 90;

/** Today, unless every covering dataset ended long ago. A date that was asked for always wins. */
export function valuationDate(
  coveringEndDates: readonly CalendarDate[],
  today: CalendarDate,
  asked?: CalendarDate,
): Pick<CompSet, 'asOf' | 'isDated'> {
  const latest = [...coveringEndDates].sort().pop();
  const asOf = asked ?? (latest && daysBetween(latest, today) > CURRENT_DATA_DAYS ? latest : today);
  return { asOf, isDated: asOf !== today };
}
