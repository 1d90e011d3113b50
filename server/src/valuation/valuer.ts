import { cellBounds, cellOf, hasPoint } from '@flipwright/core/geo';
import type { HomeValues, ValuedHome } from '@flipwright/core/valuation';
import { marketAt, valueHome } from '@flipwright/core/valuation/model';
import { LRUCache } from 'lru-cache';
import type { Services } from '../infra/services';
import { visibleDatasets, type VisibleDataset } from '../properties/datasets';
import { scopeAmong } from '../properties/scope';
import { marketsOfScope } from './markets';
import { findOrFitModel } from './models';
import type { StoredModel } from './schema';
import { loadAppraiser, nearestAppraiser, type MarketAppraiser } from './surroundings';

const MOST_SALES_HELD = 150_000;

export type Valuer = (home: ValuedHome) => Promise<HomeValues | null>;

/**
 * The values of `estimateHome`, for many homes. It keeps the sales around each grid cell, so homes go fastest in
 * order of `cellOf`. It fits a missing model, so it is for worker threads and commands.
 */
export function openValuer(services: Services, userId: string | null): Valuer {
  let visible: VisibleDataset[] | undefined;
  const models = new Map<string, StoredModel>();
  const appraisers = new LRUCache<string, MarketAppraiser>({
    maxSize: MOST_SALES_HELD,
    sizeCalculation: (appraiser) => 100 + appraiser.saleCount,
  });

  return async (home) => {
    if (!hasPoint(home)) return null;
    visible ??= await visibleDatasets(services, userId);
    const scope = await scopeAmong(services, visible, home);
    const market = marketAt(await marketsOfScope(services, scope), home);
    if (!market) return null;
    if (!models.has(market.key)) models.set(market.key, await findOrFitModel(services, market));
    const model = models.get(market.key)?.model;
    if (!model) return null;

    const cell = cellOf(home);
    const appraiser = await nearestAppraiser(home, async (miles) => {
      const key = [scope.key, scope.asOf, market.key, cell, miles].join();
      const loaded = appraisers.get(key) ?? (await loadAppraiser(services, scope, model, cellBounds(cell), miles));
      appraisers.set(key, loaded);
      return loaded;
    });
    return valueHome(appraiser, home);
  };
}
