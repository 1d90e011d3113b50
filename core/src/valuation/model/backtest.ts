import type { CalendarDate } from '../../calendar';
import { arvFromComps, defaultFilters, saleFinderOver, selectComps } from '../../comps';
import type { UsableSale } from '../../properties';
import type { HomeValues } from '../estimate';
import { findQuickResales } from '../resales';
import { Appraiser } from './appraiser';
import { fitMarket, historyOf } from './fit';
import { evenSample } from './numbers';
import { heldOutPeriods } from './periods';
import { valueHome } from './values';

/** A sale, and what both methods said of the home before the period in which it sold. */
export interface Trial {
  sale: UsableSale;
  values: HomeValues;
  compArv: number;
  /** A quick resale tests the renovated value. */
  isResale: boolean;
  /** False for a quick resale that is tried only as one, and would otherwise skew the sample. */
  isSampled: boolean;
}

interface BacktestSize {
  quarters: number;
  salesPerQuarter: number;
}

/** Tries one market's newest sales, a quarter at a time. A home for which either method has no value is left out. */
export async function backtest(
  allSales: readonly UsableSale[],
  to: CalendarDate,
  size: BacktestSize,
): Promise<Trial[]> {
  const sales = historyOf(allSales, to);
  const resales = new Set(findQuickResales(sales).map(({ sold }) => sold));
  const trials: Trial[] = [];
  let quarters = 0;
  for (const { asOf, earlier, later } of heldOutPeriods(sales)) {
    const model = fitMarket(earlier, asOf);
    if (!model) break;
    const appraiser = new Appraiser(model, earlier, asOf);
    const findSales = saleFinderOver(earlier);
    const sampled = new Set(evenSample(later, size.salesPerQuarter));
    for (const sale of later.filter((each) => sampled.has(each) || resales.has(each))) {
      const values = valueHome(appraiser, sale);
      const { comps } = await selectComps(sale, defaultFilters(sale.homeType), asOf, findSales);
      const compArv = arvFromComps(comps, sale.sqft);
      if (values && compArv)
        trials.push({ sale, values, compArv, isResale: resales.has(sale), isSampled: sampled.has(sale) });
    }
    if (++quarters === size.quarters) break;
  }
  return trials;
}
