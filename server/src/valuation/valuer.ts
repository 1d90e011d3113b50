import { hasPoint, type Point } from '@flipwright/core/geo';
import { groupBy } from '@flipwright/core/properties';
import type { HomeValues, ValuedHome } from '@flipwright/core/valuation';
import { marketAt, valueHome, widen } from '@flipwright/core/valuation/model';
import { LRUCache } from 'lru-cache';
import type { Services } from '../infra/services';
import { visibleDatasets, type VisibleDataset } from '../properties/datasets';
import { scopeAmong, type Scope } from '../properties/scope';
import { marketsOfScope, type ScopedMarket } from './markets';
import { findOrFitModel } from './models';
import type { StoredModel } from './schema';
import { isEnough, loadAppraiser, nearestAppraiser, type MarketAppraiser } from './surroundings';

const MOST_SALES_HELD = 200_000;
/** Loading a whole market costs about as much as loading the surroundings of a few dozen homes. */
const HOMES_VALUED_APART = 15;
/** Few homes need sales from farther outside their market than this. */
const MARKET_MARGIN_MILES = 2;

async function placeOf(
  services: Services,
  visible: readonly VisibleDataset[],
  home: ValuedHome & Point,
): Promise<{ scope: Scope; market: ScopedMarket | undefined }> {
  const scope = await scopeAmong(services, visible, home);
  return { scope, market: marketAt(await marketsOfScope(services, scope), home) };
}

export async function groupedByMarket<Item extends { home: ValuedHome }>(
  services: Services,
  userId: string | null,
  items: readonly Item[],
): Promise<Item[][]> {
  const visible = await visibleDatasets(services, userId);
  const markets = new Map<Item, string | undefined>();
  for (const item of items)
    if (hasPoint(item.home)) markets.set(item, (await placeOf(services, visible, item.home)).market?.key);
  return [...groupBy(items, (item) => markets.get(item)).values()];
}

type Valuer = (home: ValuedHome) => Promise<HomeValues | null>;

/**
 * The values of `estimateHome`, for many homes. It keeps the sales of the markets that it is asked about most,
 * and from the first home if told that there will be many.
 * It fits a missing model, so it is for worker threads and commands.
 */
export function openValuer(services: Services, userId: string | null, homesPerMarket = 0): Valuer {
  let visible: VisibleDataset[] | undefined;
  const models = new Map<string, StoredModel>();
  const valuedApart = new Map<string, number>();
  const wholeMarkets = new LRUCache<string, MarketAppraiser>({
    maxSize: MOST_SALES_HELD,
    sizeCalculation: (appraiser) => Math.min(MOST_SALES_HELD, 100 + appraiser.saleCount),
  });

  return async (home) => {
    if (!hasPoint(home)) return null;
    const { scope, market } = await placeOf(services, (visible ??= await visibleDatasets(services, userId)), home);
    if (!market) return null;
    if (!models.has(market.key)) models.set(market.key, await findOrFitModel(services, market));
    const model = models.get(market.key)?.model;
    if (!model) return null;

    const key = `${scope.key} ${scope.asOf} ${market.key}`;
    const bounds = widen(market.bounds, MARKET_MARGIN_MILES);
    if (!wholeMarkets.has(key)) {
      const count = ((valuedApart.get(key) ?? 0) + 1) % HOMES_VALUED_APART;
      valuedApart.set(key, count);
      if (count === 0 || homesPerMarket >= HOMES_VALUED_APART)
        wholeMarkets.set(key, await loadAppraiser(services, scope, model, bounds));
    }
    const whole = wholeMarkets.get(key);
    if (whole && isEnough(whole, bounds, home)) return valueHome(whole, home);
    return valueHome(await nearestAppraiser(home, (around) => loadAppraiser(services, scope, model, around)), home);
  };
}
