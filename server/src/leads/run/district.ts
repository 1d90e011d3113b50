import { addMonths } from '@flipwright/core/calendar';
import { defaultFilters, saleFinderOver, type SaleFinder } from '@flipwright/core/comps';
import { hasPoint, milesBetween, type Point } from '@flipwright/core/geo';
import type { ListedSubject } from '@flipwright/core/leads';
import { groupBy, type Property } from '@flipwright/core/properties';
import type { Services } from '../../infra/services';
import type { Scope } from '../../properties/scope';
import { saleFinder } from '../../properties/search-comps';

/** A district is about 8 miles a side. */
const DISTRICTS_PER_DEGREE = 8;
/** Reading a district's sales costs about as much as this many searches. */
export const LISTINGS_THAT_REPAY_READING = 80;

function centerOf({ lat, lng }: Point): Point {
  const middle = (degrees: number): number => (Math.floor(degrees * DISTRICTS_PER_DEGREE) + 0.5) / DISTRICTS_PER_DEGREE;
  return { lat: middle(lat), lng: middle(lng) };
}

export function inDistricts(homes: readonly Property[]): Iterable<Property[]> {
  return groupBy(homes, (home) => hasPoint(home) && Object.values(centerOf(home)).join()).values();
}

/** Finds the sales that `saleFinder` would for the homes of one district. The usual search reads them only once. */
export function districtFinder(
  services: Services,
  district: readonly Property[],
): (scope: Scope, subject: ListedSubject & Point) => SaleFinder {
  const points = district.filter(hasPoint);
  const read = new Map<string, SaleFinder>();
  return (scope, subject) => async (query) => {
    const usual = defaultFilters(subject.homeType);
    const isUsual = query.filters.maxMiles === usual.maxMiles && query.filters.maxMonths === usual.maxMonths;
    // A sale of its own may be on record under two ids, which only a search for this home tells apart.
    const hasOwnSale = scope.datasetIds.length > 1 && (subject.lastSaleDate ?? '') >= addMonths(query.from, -2);
    if (!isUsual || hasOwnSale || points.length < LISTINGS_THAT_REPAY_READING)
      return saleFinder(services, scope, subject)(query);
    const key = `${scope.key} ${scope.asOf} ${subject.homeType}`;
    let finder = read.get(key);
    if (!finder) {
      const center = centerOf(subject);
      const maxMiles = points.reduce((most, point) => Math.max(most, milesBetween(center, point)), 0) + usual.maxMiles;
      const sales = await saleFinder(services, scope)({ ...query, center, filters: { ...usual, maxMiles } });
      read.set(key, (finder = saleFinderOver(sales)));
    }
    return finder(query);
  };
}
