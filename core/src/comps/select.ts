import { addMonths, type CalendarDate } from '../calendar';
import { milesBetween, type Point } from '../geo';
import type { HomeFacts, UsableSale } from '../properties';
import { compareComps, compFromSale, type Comp, type CompSet } from './comp';
import { fitsSize, wideningSteps, type CompFilters } from './filters';

export const ENOUGH_COMPS = 3;

export interface CompSubject extends Point, Pick<HomeFacts, 'beds' | 'baths' | 'sqft' | 'homeType'> {
  propertyId: string | null;
}

export interface SaleQuery {
  center: Point;
  filters: CompFilters;
  from: CalendarDate;
  to: CalendarDate;
}

/**
 * Gives at least the sales that match the query, and for each such home any later usable sale up to `to`.
 * It may give more.
 */
export type SaleFinder = (query: SaleQuery) => Promise<readonly UsableSale[]> | readonly UsableSale[];

function latestSalePerHome(sales: readonly UsableSale[], { from, to }: SaleQuery): Iterable<UsableSale> {
  const latest = new Map<string, UsableSale>();
  for (const sale of sales) {
    if (sale.saleDate < from || sale.saleDate > to) continue;
    const held = latest.get(sale.propertyId);
    const isLater =
      !held || sale.saleDate > held.saleDate || (sale.saleDate === held.saleDate && sale.salePrice > held.salePrice);
    if (isLater) latest.set(sale.propertyId, sale);
  }
  return latest.values();
}

type Rooms = Pick<HomeFacts, 'beds' | 'baths'>;

export function hasLikeRooms(subject: Rooms, sale: Rooms, { bedsDelta, bathsDelta }: CompFilters): boolean {
  return Math.abs(sale.beds - subject.beds) <= bedsDelta && Math.abs(sale.baths - subject.baths) <= bathsDelta + 1e-9;
}

function matchesFacts(subject: CompSubject, sale: UsableSale, filters: CompFilters): boolean {
  const pricePerSqft = sale.salePrice / sale.sqft;
  return (
    hasLikeRooms(subject, sale, filters) &&
    filters.homeTypes.includes(sale.homeType) &&
    fitsSize(subject.sqft, sale.sqft, filters) &&
    pricePerSqft >= (filters.ppsfMin ?? 0) &&
    pricePerSqft <= (filters.ppsfMax ?? Infinity)
  );
}

function matchComps(subject: CompSubject, sales: readonly UsableSale[], query: SaleQuery): Comp[] {
  const comps: Comp[] = [];
  for (const sale of latestSalePerHome(sales, query)) {
    if (sale.propertyId === subject.propertyId || !matchesFacts(subject, sale, query.filters)) continue;
    const distanceMi = milesBetween(subject, sale);
    if (distanceMi <= query.filters.maxMiles) comps.push(compFromSale(subject, sale, distanceMi, query.to));
  }
  return comps.sort(compareComps);
}

/** Widens the filters, a step at a time, until there are enough comps. */
export async function selectComps(
  subject: CompSubject,
  filters: CompFilters,
  asOf: CalendarDate,
  findSales: SaleFinder,
): Promise<Pick<CompSet, 'appliedFilters' | 'comps'>> {
  let selection = { appliedFilters: filters, comps: [] as Comp[] };
  for (const step of wideningSteps(filters)) {
    const query = { center: subject, filters: step, from: addMonths(asOf, -step.maxMonths), to: asOf };
    selection = { appliedFilters: step, comps: matchComps(subject, await findSales(query), query) };
    if (selection.comps.length >= ENOUGH_COMPS) break;
  }
  return selection;
}
