import { hasPoint, type Bounds, type MaybePoint, type Point } from '@flipwright/core/geo';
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

const MOST_SALES_HELD = 200_000;

/** About 8 miles a side. Each block's margin is loaded again by its neighbors, so small ones would cost more. */
const BLOCKS_PER_DEGREE = 8;

function blockAround({ lat, lng }: Point): Bounds {
  const [south = 0, west = 0] = [lat, lng].map(
    (degrees) => Math.floor(degrees * BLOCKS_PER_DEGREE) / BLOCKS_PER_DEGREE,
  );
  return { south, west, north: south + 1 / BLOCKS_PER_DEGREE, east: west + 1 / BLOCKS_PER_DEGREE };
}

/** A number that the homes of one block share. */
export function blockOf(home: MaybePoint): number {
  if (!hasPoint(home)) return 0;
  const { south, west } = blockAround(home);
  return south * 360 * BLOCKS_PER_DEGREE + west;
}

export type Valuer = (home: ValuedHome) => Promise<HomeValues | null>;

/**
 * The values of `estimateHome`, for many homes. It keeps the sales around each block, so homes go fastest in
 * order of `blockOf`. It fits a missing model, so it is for worker threads and commands.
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

    const appraiser = await nearestAppraiser(home, blockAround(home), async (bounds) => {
      const key = JSON.stringify([scope.key, scope.asOf, market.key, bounds]);
      const loaded = appraisers.get(key) ?? (await loadAppraiser(services, scope, model, bounds));
      appraisers.set(key, loaded);
      return loaded;
    });
    return valueHome(appraiser, home);
  };
}
