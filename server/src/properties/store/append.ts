import { setTimeout as sleep } from 'node:timers/promises';
import type { Timestamp } from '@flipwright/core/calendar';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { bulkInsert } from '../../infra/database/bulk-insert';
import type { Database, Transaction } from '../../infra/database/database';
import { prepared } from '../../infra/database/prepared';
import { AppError } from '../../infra/errors';
import { chunksOf } from '../batches';
import { addressTerms, cellCounts, datasets, homeRecords, parcelPoints, zipCenters } from '../schema';

const IDS_PER_UPDATE = 500;
/** Other writers poll for the lock, so they get it only if an import lets go for long enough. */
const YIELD_EVERY_MS = 20;
let yieldedAt = 0;

export const TABLES = { homeRecords, parcelPoints, addressTerms, cellCounts, zipCenters };
export type TableName = keyof typeof TABLES;
export type NewRow<Name extends TableName> = Omit<(typeof TABLES)[Name]['$inferSelect'], 'id'>;

const inserts = new Map(Object.entries(TABLES).map(([name, table]) => [name, bulkInsert(table)]));

/** What one transaction adds to a dataset that is not yet visible. It is plain data, so it can go to a thread. */
export interface Addition {
  datasetId: number;
  now: Timestamp;
  batches: [table: TableName, packedRows: string][];
  /** Homes whose rows came in more than one batch. */
  continuedIds: string[];
}

const touchImport = prepared((tx: Transaction) =>
  tx
    .update(datasets)
    .set({ touchedAt: sql`${sql.placeholder('now')}` })
    .where(and(eq(datasets.id, sql.placeholder('datasetId')), eq(datasets.status, 'importing')))
    .returning({ id: datasets.id }),
);

export const importStopped = (): AppError =>
  new AppError('conflict', 'The import was interrupted, and nothing was changed. Import the file again.');

export async function append(db: Database, { datasetId, now, batches, continuedIds }: Addition): Promise<void> {
  if (performance.now() - yieldedAt > YIELD_EVERY_MS) {
    await sleep(2);
    yieldedAt = performance.now();
  }
  await db.transaction(async (tx) => {
    if ((await touchImport(tx, { datasetId, now })).length === 0) throw importStopped();
    for (const [table, packedRows] of batches) await inserts.get(table)?.(tx, packedRows);
    for (const ids of chunksOf(continuedIds, IDS_PER_UPDATE))
      await tx
        .update(homeRecords)
        .set({ hasSibling: true })
        .where(and(inArray(homeRecords.propertyId, ids), sql`${homeRecords.datasetId} + 0 = ${datasetId}`));
  });
}
