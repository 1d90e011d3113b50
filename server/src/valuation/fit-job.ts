import { sum } from '@flipwright/core/money';
import { accuracyOf, backtest, FEWEST_MARKET_SALES, MODEL_VERSION } from '@flipwright/core/valuation/model';
import { and, eq, isNull, ne, notInArray, type SQL } from 'drizzle-orm';
import type { Transaction } from '../infra/database/database';
import type { Job } from '../infra/jobs/job';
import { cancel, enqueue } from '../infra/jobs/queue';
import type { Services } from '../infra/services';
import { isOpenTo, membersWithDatasets } from '../properties/datasets';
import { datasets } from '../properties/schema';
import { listScopes } from '../properties/scope';
import { marketsOfScope, readMarketSales, type ScopedMarket } from './markets';
import { findOrFitModel } from './models';
import { valuationModels } from './schema';

const SHARED = 'shared';
/** A large market has enough sales in fewer quarters, and each of its quarters costs more. */
const backtestSize = (saleCount: number): Parameters<typeof backtest>[2] => ({
  quarters: saleCount > 10_000 ? 2 : 4,
  salesPerQuarter: 500,
});

const isModelOf = (ownerId: string | null): SQL =>
  ownerId === null ? isNull(valuationModels.ownerId) : eq(valuationModels.ownerId, ownerId);

/** Fits what is missing, deletes what is no longer needed, and gives the markets that are still to be tested. */
async function fitModelsOf(services: Services, ownerId: string | null): Promise<ScopedMarket[]> {
  const markets: ScopedMarket[] = [];
  for (const scope of await listScopes(services, ownerId))
    markets.push(...(await marketsOfScope(services, scope)).filter((market) => market.ownerId === ownerId));
  const keys = markets.map(({ key }) => key);
  const isUnused = and(isModelOf(ownerId), notInArray(valuationModels.key, keys));
  await services.db.transaction(async (tx) => void (await tx.delete(valuationModels).where(isUnused)));
  const untested: ScopedMarket[] = [];
  for (const market of markets) if (!(await findOrFitModel(services, market)).isTested) untested.push(market);
  return untested;
}

async function testModel(services: Services, market: ScopedMarket): Promise<void> {
  const sales = await readMarketSales(services, market);
  const accuracy = accuracyOf(await backtest(sales, services.clock.today(), backtestSize(sales.length)));
  await services.db.transaction(async (tx) => {
    await tx.update(valuationModels).set({ accuracy, isTested: true }).where(eq(valuationModels.key, market.key));
  });
}

/** Shared sales are in every member's markets too. All fits come before any backtest, as estimates wait only on fits. */
export const fitModelsJob: Job<{ ownerId: string | null }> = {
  name: 'fit-models',
  inWorker: true,
  async run(services, { ownerId }) {
    const owners = ownerId === null ? [null, ...(await membersWithDatasets(services.db.read))] : [ownerId];
    const untested: ScopedMarket[] = [];
    for (const owner of owners) untested.push(...(await fitModelsOf(services, owner)));
    for (const market of untested) await testModel(services, market);
  },
};

export async function requestFit(
  services: Services,
  tx: Transaction,
  { ownerId }: { ownerId: string | null },
): Promise<void> {
  const isAffected = and(eq(datasets.status, 'ready'), ownerId === null ? undefined : isOpenTo(ownerId));
  const affected = await tx.select({ counts: datasets.counts }).from(datasets).where(isAffected);
  if (sum(affected.map(({ counts }) => counts.usableSales)) >= FEWEST_MARKET_SALES)
    await enqueue(services, tx, fitModelsJob, { key: ownerId ?? SHARED, input: { ownerId } });
  else await tx.delete(valuationModels).where(ownerId === null ? undefined : isModelOf(ownerId));
}

export function cancelFit(_services: Services, tx: Transaction, { userId }: { userId: string }): Promise<void> {
  return cancel(tx, fitModelsJob, userId);
}

/** After an upgrade that changed the model. An ordinary restart finds nothing to do. */
export async function refitOutdated(services: Services): Promise<void> {
  const { db } = services;
  if ((await db.read.$count(valuationModels, ne(valuationModels.version, MODEL_VERSION))) > 0)
    await db.transaction((tx) => requestFit(services, tx, { ownerId: null }));
}
