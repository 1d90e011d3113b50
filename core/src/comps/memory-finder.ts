import { dayNumber } from '../calendar';
import { boundsAround, cellOf, cellsNear } from '../geo';
import { groupBy, HOME_TYPES, type UsableSale } from '../properties';
import type { SaleQuery } from './select';

/** Where a sale is filed: its cell and home type. */
const shelfOf = (cell: number, homeType: UsableSale['homeType']): number =>
  cell * HOME_TYPES.length + HOME_TYPES.indexOf(homeType);

interface Entry {
  day: number;
  sale: UsableSale;
  /** All the sales of a home that sold more than once, as a later one may have other facts or a corrected point. */
  ofHome: UsableSale[] | null;
}

/** A `SaleFinder` over sales held in memory. A search costs by the neighborhood, however many there are. */
export function saleFinderOver(sales: readonly UsableSale[]): (query: SaleQuery) => UsableSale[] {
  const homes = groupBy(sales, (sale) => sale.propertyId);
  const entries = sales.map((sale): Entry => {
    const ofHome = homes.get(sale.propertyId) ?? [];
    return { day: dayNumber(sale.saleDate), sale, ofHome: ofHome.length > 1 ? ofHome : null };
  });
  const shelves = groupBy(entries, ({ sale }) => shelfOf(cellOf(sale), sale.homeType));
  for (const shelf of shelves.values()) shelf.sort((a, b) => b.day - a.day);

  return ({ center, filters, from, to }) => {
    const { south, north, west, east } = boundsAround(center, filters.maxMiles);
    const [firstDay, lastDay] = [dayNumber(from), dayNumber(to)];
    const found: UsableSale[] = [];
    for (const cell of cellsNear(center, filters.maxMiles))
      for (const homeType of filters.homeTypes)
        for (const { day, sale, ofHome } of shelves.get(shelfOf(cell, homeType)) ?? []) {
          if (day < firstDay) break;
          if (day > lastDay || sale.lat < south || sale.lat > north || sale.lng < west || sale.lng > east) continue;
          if (ofHome) found.push(...ofHome);
          else found.push(sale);
        }
    return found;
  };
}
