import { setTimeout as sleep } from 'node:timers/promises';
import { and, asc, eq, gt, inArray, lt, or, type SQL } from 'drizzle-orm';
import { HOUR_MS, MINUTE_MS } from '../infra/clock';
import type { Transaction } from '../infra/database/database';
import { announce } from '../infra/feature';
import type { Job } from '../infra/jobs/job';
import { enqueue } from '../infra/jobs/queue';
import type { Services } from '../infra/services';
import { isOwnedBy } from './datasets';
import { addressTerms, cellCounts, datasets, homeRecords, parcelPoints, zipCenters } from './schema';

const ROWS_PER_DELETE = 500;
const ABANDONED_AFTER_MS = 10 * MINUTE_MS;
const NO_FACTS = {
  ...{ address: '', beds: null, baths: null, lotSqft: null, yearBuilt: null, salePrice: null, saleDate: null },
  ...{ cell: null, listPrice: null, listingStatus: null, listedOn: null, originalPrice: null },
};

/** Hands a dataset's rows to `change`, a short transaction at a time. */
async function inBatches(
  { db }: Services,
  table: typeof homeRecords | typeof addressTerms | typeof parcelPoints | typeof cellCounts | typeof zipCenters,
  datasetId: number,
  change: (tx: Transaction, isInBatch: SQL) => Promise<unknown>,
): Promise<void> {
  // Only home records can outlive their batch.
  for (let after = 0; ; await sleep(1)) {
    const remaining = db.read
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.datasetId, datasetId), gt(table.id, after)))
      .$dynamic();
    const ordered = table === homeRecords ? remaining.orderBy(asc(table.id)) : remaining;
    const ids = (await ordered.limit(ROWS_PER_DELETE)).map(({ id }) => id);
    if (ids.length === 0) return;
    await db.transaction((tx) => change(tx, inArray(table.id, ids)));
    if (table === homeRecords) after = Math.max(...ids);
  }
}

async function emptyDataset(services: Services, id: number, status: 'removed' | 'discarded'): Promise<void> {
  for (const table of [addressTerms, parcelPoints, cellCounts, zipCenters])
    await inBatches(services, table, id, async (tx, isInBatch) => tx.delete(table).where(isInBatch));
  await inBatches(services, homeRecords, id, async (tx, isInBatch) => {
    await tx.delete(homeRecords).where(and(isInBatch, status === 'removed' ? eq(homeRecords.isLinked, false) : undefined));
    await tx.update(homeRecords).set(NO_FACTS).where(isInBatch);
  });
  await services.db.transaction(async (tx) => {
    const [kept] = await tx.select({ id: homeRecords.id }).from(homeRecords).where(eq(homeRecords.datasetId, id)).limit(1);
    const isUnchanged = and(eq(datasets.id, id), eq(datasets.status, status));
    if (kept) await tx.update(datasets).set({ status: 'retired', name: '', places: [] }).where(isUnchanged);
    else await tx.delete(datasets).where(isUnchanged);
  });
}

/** Deletes the rows of removed datasets, and of imports that failed or were killed. */
export const sweepDatasetsJob: Job<null> = {
  name: 'sweep-datasets',
  everyMs: HOUR_MS,
  async run(services) {
    const isAbandoned = and(eq(datasets.status, 'importing'), lt(datasets.touchedAt, services.clock.after(-ABANDONED_AFTER_MS)));
    await services.db.transaction(async (tx) => tx.update(datasets).set({ status: 'discarded' }).where(isAbandoned));
    const doomed = await services.db.read
      .select({ id: datasets.id, status: datasets.status })
      .from(datasets)
      .where(inArray(datasets.status, ['removed', 'discarded']));
    for (const { id, status } of doomed) await emptyDataset(services, id, status === 'removed' ? status : 'discarded');
  },
};

/** Hides the datasets, and the placements made from them, and has them deleted whole. */
export async function discardDatasets(services: Services, tx: Transaction, ids: number[]): Promise<void> {
  if (ids.length === 0) return;
  await tx
    .update(datasets)
    .set({ status: 'discarded', ownerId: null, name: '' })
    .where(or(inArray(datasets.id, ids), inArray(datasets.homesFromId, ids), inArray(datasets.pointsFromId, ids)));
  await enqueue(services, tx, sweepDatasetsJob, { key: 'removed', input: null });
}

export async function discardDatasetsOf(services: Services, tx: Transaction, userId: string): Promise<void> {
  const owned = await tx.select({ id: datasets.id }).from(datasets).where(isOwnedBy(userId));
  await discardDatasets(services, tx, owned.map(({ id }) => id));
}

/** Hides a dataset at once; a job deletes its rows. False when that owner has no such dataset. */
export async function removeDataset(
  services: Services,
  tx: Transaction,
  { id, ownerId }: { id: number; ownerId: string | null },
): Promise<boolean> {
  const [dataset] = await tx
    .select()
    .from(datasets)
    .where(and(eq(datasets.id, id), isOwnedBy(ownerId), eq(datasets.status, 'ready')));
  if (!dataset || dataset.isSample || dataset.homesFromId !== null) return false;
  await discardDatasets(services, tx, [id]);
  await tx.update(datasets).set({ status: 'removed', ownerId }).where(eq(datasets.id, id));
  await announce(services, tx, 'datasetsChanged', { ownerId });
  return true;
}
