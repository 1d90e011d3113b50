import KDBush from 'kdbush';
import type { Observation, Traits } from './traits';

export const FARTHEST_MILES = 5;
const SEARCH_MILES = [0.125, 0.18, 0.25, 0.35, 0.5, 0.7, 1, 1.4, 2, 3, FARTHEST_MILES];
const ENOUGH = { sales: 200, similar: 10 };
/** The search for similar homes stops here, so that an odd home in a dense city costs a bounded amount. */
const PLENTY_OF_SALES = 2000;

export function isSimilar(home: Traits, sale: Traits): boolean {
  return home.homeType === sale.homeType && Math.abs(home.logSqft - sale.logSqft) <= Math.LN2;
}

export interface Surroundings {
  sales: Observation[];
  miles: number;
}

export type SalesAround = (home: Traits) => Surroundings;

/** Finds the sales in the smallest circle around a home that holds enough of them. */
export function indexByPlace(sales: readonly Observation[]): SalesAround {
  const index = new KDBush(sales.length);
  for (const { east, north } of sales) index.add(east, north);
  index.finish();
  return (home) => {
    let found: Surroundings = { sales: [], miles: 0 };
    for (const miles of SEARCH_MILES) {
      const places = index.within(home.east, home.north, miles);
      if (places.length < ENOUGH.sales && miles < FARTHEST_MILES) continue;
      found = { sales: places.map((place) => sales[place]!), miles };
      const similar = found.sales.filter((sale) => isSimilar(home, sale));
      if (similar.length >= ENOUGH.similar || places.length >= PLENTY_OF_SALES) break;
    }
    return found;
  };
}
