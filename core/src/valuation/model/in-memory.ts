import type { CalendarDate } from '../../calendar';
import { boundsOverlap, cellBounds, cellOf } from '../../geo';
import { groupBy, type UsableSale } from '../../properties';
import type { HomeValues } from '../estimate';
import { Appraiser } from './appraiser';
import { fitMarket, type MarketModel } from './fit';
import { findMarkets, marketAt, widen, type Market } from './markets';
import { FARTHEST_MILES } from './nearby';
import type { PlacedHome } from './traits';
import { valueHome } from './values';

interface MarketWithSales extends Market {
  sales: UsableSale[];
}

export function marketsOf(sales: readonly UsableSale[]): MarketWithSales[] {
  const byCell = groupBy(sales, cellOf);
  const markets = findMarkets(new Map([...byCell].map(([cell, inCell]) => [cell, inCell.length])));
  return markets.map((market) => ({ ...market, sales: [...market.cells].flatMap((cell) => byCell.get(cell) ?? []) }));
}

/** Values homes from these sales alone, ignoring those after `asOf`. A market is fitted when it is first needed. */
export function valuerOver(
  allSales: readonly UsableSale[],
  asOf: CalendarDate,
): (home: PlacedHome) => HomeValues | null {
  const sales = allSales.filter((sale) => sale.saleDate <= asOf);
  const markets = marketsOf(sales);
  const appraisers = new Map<Market, Appraiser<MarketModel> | null>();

  function appraiserOf(market: MarketWithSales): Appraiser<MarketModel> | null {
    const model = fitMarket(market.sales, asOf);
    // A home may lie outside the market, and its neighbors farther out still.
    const reach = widen(market.bounds, 2 * FARTHEST_MILES);
    const inReach = sales.filter((sale) => boundsOverlap(reach, cellBounds(cellOf(sale))));
    return model && new Appraiser(model, inReach, asOf);
  }

  return (home) => {
    const market = marketAt(markets, home);
    if (!market) return null;
    if (!appraisers.has(market)) appraisers.set(market, appraiserOf(market));
    const appraiser = appraisers.get(market);
    return appraiser ? valueHome(appraiser, home) : null;
  };
}
