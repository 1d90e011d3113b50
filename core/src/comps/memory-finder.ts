import { daysBetween } from '../calendar';
import { boundsAround, cellOf, cellsIn } from '../geo';
import { groupBy, type UsableSale } from '../properties';
import type { SaleQuery } from './select';

/** A `SaleFinder` over sales held in memory. A search costs by the neighborhood, however many there are. */
export function saleFinderOver(sales: readonly UsableSale[]): (query: SaleQuery) => UsableSale[] {
  const cells = new Map<number, UsableSale[]>();
  for (const ofHome of groupBy(sales, (sale) => sale.propertyId).values()) {
    // Filed wherever any of its sales lies, so that a later sale with a corrected point is still seen.
    for (const cell of new Set(ofHome.map(cellOf))) {
      const inCell = cells.get(cell);
      if (inCell) inCell.push(...ofHome);
      else cells.set(cell, [...ofHome]);
    }
  }
  for (const inCell of cells.values()) inCell.sort((a, b) => daysBetween(b.saleDate, a.saleDate));

  return ({ center, filters, from, to }) => {
    const found: UsableSale[] = [];
    for (const cell of cellsIn(boundsAround(center, filters.maxMiles))) {
      const inCell = cells.get(cell) ?? [];
      for (let index = inCell.length - 1; ; index--) {
        const sale = inCell[index];
        if (!sale || sale.saleDate < from) break;
        if (sale.saleDate <= to) found.push(sale);
      }
    }
    return found;
  };
}
