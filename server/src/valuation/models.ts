import { fitMarket, MODEL_VERSION } from '@flipwright/core/valuation/model';
import { eq, sql } from 'drizzle-orm';
import { cachePerDatabase } from '../infra/database/cache';
import { prepared } from '../infra/database/prepared';
import type { Services } from '../infra/services';
import { visibleDatasetIds } from '../properties/datasets';
import { readMarketSales, type ScopedMarket } from './markets';
import { valuationModels, type StoredModel } from './schema';

const testedModels = cachePerDatabase<StoredModel>({ max: 500 });

const selectModel = prepared((db) =>
  db
    .select()
    .from(valuationModels)
    .where(eq(valuationModels.key, sql.placeholder('key'))),
);

export async function findModel(services: Services, { key }: ScopedMarket): Promise<StoredModel | undefined> {
  const cache = testedModels(services);
  const stored = cache.get(key) ?? (await selectModel(services.db.read, { key }))[0];
  if (stored?.isTested) cache.set(key, stored);
  return stored;
}

/** A fit takes seconds, so this is for worker threads and commands. */
export async function findOrFitModel(services: Services, market: ScopedMarket): Promise<StoredModel> {
  const stored = await findModel(services, market);
  if (stored) return stored;
  const { db, clock } = services;
  const { key, ownerId, datasetIds } = market;
  const model = fitMarket(await readMarketSales(services, market), clock.today());
  const row = { key, ownerId, version: MODEL_VERSION, model, isTested: !model, accuracy: null, fittedAt: clock.now() };
  await db.transaction(async (tx) => {
    // A dataset or an account may have been deleted during the fit, and must leave nothing behind.
    const visible = await visibleDatasetIds(tx, ownerId);
    if (datasetIds.every((id) => visible.includes(id)))
      await tx.insert(valuationModels).values(row).onConflictDoNothing();
  });
  return row;
}
