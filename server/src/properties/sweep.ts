import { setTimeout as sleep } from 'node:timers/promises';
import { sum } from '@flipwright/core/money';
import { and, asc, eq, gt, inArray, lt, type SQL } from 'drizzle-orm';
import { HOUR_MS, MINUTE_MS } from '../infra/clock';
import type { Transaction } from '../infra/database/database';
import type { Job } from '../infra/jobs/job';
import { enqueue } from '../infra/jobs/queue';
import type { Services } from '../infra/services';
import type { DatasetRow } from './datasets';
import { addressTerms, cellCounts, datasets, homeRecords, parcelPoints, zipCenters } from './schema';

const ROWS_PER_DELETE = 500;
const ROWS_WORTH_A_WORKER = 2000;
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
    await tx
      .delete(homeRecords)
      .where(and(isInBatch, status === 'removed' ? eq(homeRecords.isLinked, false) : undefined));
    await tx.update(homeRecords).set(NO_FACTS).where(isInBatch);
  });
  await services.db.transaction(async (tx) => {
    const [kept] = await tx
      .select({ id: homeRecords.id })
      .from(homeRecords)
      .where(eq(homeRecords.datasetId, id))
      .limit(1);
    const isUnchanged = and(eq(datasets.id, id), eq(datasets.status, status));
    if (kept) await tx.update(datasets).set({ status: 'retired', name: '', places: [] }).where(isUnchanged);
    else await tx.delete(datasets).where(isUnchanged);
  });
}

function doomedDatasets({ db }: Services): Promise<DatasetRow[]> {
  return db.read
    .select()
    .from(datasets)
    .where(inArray(datasets.status, ['removed', 'discarded']));
}

export const emptyDatasetsJob: Job<null> = {
  name: 'empty-datasets',
  inWorker: true,
  async run(services) {
    for (const { id, status } of await doomedDatasets(services))
      await emptyDataset(services, id, status === 'removed' ? status : 'discarded');
  },
};

/** Deletes the rows of removed datasets, and of imports that failed or were killed. */
export const sweepDatasetsJob: Job<null> = {
  name: 'sweep-datasets',
  everyMs: HOUR_MS,
  async run(services) {
    const { db, clock } = services;
    const isAbandoned = and(eq(datasets.status, 'importing'), lt(datasets.touchedAt, clock.after(-ABANDONED_AFTER_MS)));
    await db.transaction(async (tx) => tx.update(datasets).set({ status: 'discarded' }).where(isAbandoned));
    const rowCount = sum((await doomedDatasets(services)).map(({ counts }) => counts.rows));
    if (rowCount < ROWS_WORTH_A_WORKER) await emptyDatasetsJob.run(services, null);
    else await db.transaction((tx) => enqueue(services, tx, emptyDatasetsJob, { key: 'all', input: null }));
  },
};
