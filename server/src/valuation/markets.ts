import { hash } from 'node:crypto';
import { cellOf } from '@flipwright/core/geo';
import type { UsableSale } from '@flipwright/core/properties';
import { findMarkets, MODEL_VERSION, type Market } from '@flipwright/core/valuation/model';
import { cachePerDatabase } from '../infra/database/cache';
import type { Services } from '../infra/services';
import { salesPerCell } from '../properties/coverage';
import { visibleDatasets } from '../properties/datasets';
import { cellsOfScope, readSales } from '../properties/read-sales';
import { listScopes, type SalesScope } from '../properties/scope';

/** A market, with the scope narrowed to the datasets that have sales in it. `key` is that of its model. */
export type ScopedMarket = Market & SalesScope;

const marketsByScope = cachePerDatabase<ScopedMarket[]>({ max: 200 });

async function divide(services: Services, scope: SalesScope): Promise<ScopedMarket[]> {
  const inScope = (await visibleDatasets(services, scope.ownerId)).filter(({ id }) => scope.datasetIds.includes(id));
  const datasets = await Promise.all(
    inScope.map(async (dataset) => ({ id: dataset.id, cells: [...(await salesPerCell(services, dataset)).keys()] })),
  );
  return findMarkets(await cellsOfScope(services, scope)).map((market) => {
    const datasetIds = datasets.filter(({ cells }) => cells.some((cell) => market.cells.has(cell))).map(({ id }) => id);
    const key = hash('sha256', JSON.stringify([MODEL_VERSION, datasetIds, [...market.cells].sort()]), 'base64url');
    return { ...market, key, datasetIds, ownerId: scope.ownerId, isSample: scope.isSample };
  });
}

/** The markets that a member's own sales leave as they were keep their shared models. */
export async function marketsOfScope(services: Services, scope: SalesScope): Promise<ScopedMarket[]> {
  const cache = marketsByScope(services);
  const known = cache.get(scope.key);
  if (known) return known;
  const sharedScope = scope.ownerId && (await listScopes(services, null)).find(({ isSample }) => !isSample);
  const shared = sharedScope ? await marketsOfScope(services, sharedScope) : [];
  const markets = (await divide(services, scope)).map((market) => {
    if (!scope.ownerId) return market;
    return shared.find(({ key }) => key === market.key) ?? { ...market, key: `${market.key} ${scope.ownerId}` };
  });
  cache.set(scope.key, markets);
  return markets;
}

export async function readMarketSales(services: Services, market: ScopedMarket): Promise<UsableSale[]> {
  const sales = await readSales(services, market, { bounds: market.bounds });
  return sales.filter((sale) => market.cells.has(cellOf(sale)));
}
