import type { CalendarDate } from '@flipwright/core/calendar';
import type { Dataset, HomeRecord } from '@flipwright/core/properties';
import { and, eq, or } from 'drizzle-orm';
import type { Reader, Transaction } from '../infra/database/database';
import { announce } from '../infra/feature';
import type { Services } from '../infra/services';
import { chunksOf } from './batches';
import { describeDataset, isOwnedBy, visibleDatasets, type DatasetRow } from './datasets';
import { discardDatasets } from './remove-dataset';
import { datasets } from './schema';
import { importStopped } from './store/append';
import { placementPartners, writePlacements } from './store/placements';
import { relinkMembersHomes } from './store/relink';
import { Spool } from './store/spool';
import { Summary } from './store/summary';
import { writeRecords } from './store/write-records';
import { ROWS_PER_BATCH } from './store/writer';

export interface NewDataset {
  name: string;
  /** Null for a dataset that serves everyone. */
  ownerId: string | null;
  /** The day on which the file was made, if it says. Otherwise that is judged from the dates in it. */
  observedOn?: CalendarDate;
  /** It replaces the sample market. */
  isSample?: boolean;
  /** Called as rows are written, which begins once all have been read. Throwing from it stops the import. */
  onProgress?: (stored: number, total: number) => unknown;
  /** Runs in the transaction that makes the dataset visible; not when nothing changed. */
  onReady?: (tx: Transaction, datasetId: number) => Promise<unknown>;
}

export interface StoredDataset {
  dataset: Dataset;
  /** The owner already had these very records, and nothing was written. */
  isUnchanged: boolean;
}

async function findTwin(
  db: Reader,
  { ownerId, fingerprint }: Pick<DatasetRow, 'ownerId' | 'fingerprint'>,
): Promise<DatasetRow | undefined> {
  const isTwin = and(isOwnedBy(ownerId), eq(datasets.status, 'ready'), eq(datasets.fingerprint, fingerprint));
  const [twin] = await db.select().from(datasets).where(isTwin);
  return twin;
}

/** The one write that makes a dataset visible, with its placements. */
async function publish(services: Services, tx: Transaction, { id, isSample }: DatasetRow): Promise<void> {
  if (isSample) {
    const old = await tx
      .select()
      .from(datasets)
      .where(and(eq(datasets.isSample, true), eq(datasets.status, 'ready')));
    await discardDatasets(
      services,
      tx,
      old.map((sample) => sample.id),
    );
  }
  const isPartOfImport = or(eq(datasets.id, id), eq(datasets.homesFromId, id), eq(datasets.pointsFromId, id));
  const published = await tx
    .update(datasets)
    .set({ status: 'ready' })
    .where(and(isPartOfImport, eq(datasets.status, 'importing')))
    .returning({ id: datasets.id, ownerId: datasets.ownerId });
  if (!published.some((dataset) => dataset.id === id)) throw importStopped();
  for (const ownerId of new Set(published.map((dataset) => dataset.ownerId)))
    await announce(services, tx, 'datasetsChanged', { ownerId });
}

/** Gives the dataset that now holds the records: another, if the same file was imported at the same time. */
async function placeAndPublish(
  services: Services,
  dataset: DatasetRow,
  onReady: NewDataset['onReady'],
): Promise<DatasetRow> {
  const met = new Set<number>();
  // A file of points may become ready meanwhile, so the last write checks that none was missed.
  for (let partners = [dataset]; ;) {
    for (const partner of partners) {
      await writePlacements(services, dataset, partner);
      met.add(partner.id);
    }
    const outcome = await services.db.transaction(async (tx) => {
      const twin = await findTwin(tx, dataset);
      const missed = twin ? [] : (await placementPartners(tx, dataset)).filter(({ id }) => !met.has(id));
      if (twin) await discardDatasets(services, tx, [dataset.id]);
      else if (missed.length === 0) {
        await publish(services, tx, dataset);
        await onReady?.(tx, dataset.id);
      }
      return { twin, missed };
    });
    if (outcome.missed.length === 0) return outcome.twin ?? dataset;
    partners = outcome.missed;
  }
}

/** One that is ready stays: its last write landed, and only the answer was lost. */
function abandon(services: Services, { id }: DatasetRow): Promise<void> {
  return services.db.transaction(async (tx) => {
    const isReady = (await tx.$count(datasets, and(eq(datasets.id, id), eq(datasets.status, 'ready')))) > 0;
    if (!isReady) await discardDatasets(services, tx, [id]);
  });
}

/** Stores a file's records as one dataset. Until the last write nobody sees any of it, so a failure changes nothing. */
export async function storeDataset(
  services: Services,
  { name, ownerId, observedOn, isSample = false, onProgress, onReady }: NewDataset,
  batches: AsyncIterable<Iterable<HomeRecord>> | Iterable<HomeRecord>[],
): Promise<StoredDataset> {
  const { db, clock } = services;
  const outcome = async (row: DatasetRow, isUnchanged: boolean): Promise<StoredDataset> => ({
    dataset: describeDataset(row, await visibleDatasets(services, ownerId)),
    isUnchanged,
  });
  const spool = new Spool();
  let dataset: DatasetRow | undefined;
  try {
    const summary = new Summary(clock.today());
    for await (const batch of batches)
      for (const records of chunksOf(batch, ROWS_PER_BATCH)) {
        for (const record of records) summary.add(record);
        await spool.add(records);
      }
    const header = { name, ownerId, isSample, fingerprint: await spool.fingerprint(), ...summary.facts(observedOn) };
    const twin = await findTwin(db.read, header);
    if (twin) return await outcome(twin, true);

    const row = { ...header, status: 'importing' as const, importedAt: clock.now(), touchedAt: clock.now() };
    [dataset] = await db.transaction(async (tx) => tx.insert(datasets).values(row).returning());
    if (!dataset) throw importStopped();
    await writeRecords(services, dataset, spool, (stored) => onProgress?.(stored, header.counts.rows));
    await relinkMembersHomes(services, dataset);
    const holder = await placeAndPublish(services, dataset, onReady);
    const isUnchanged = holder !== dataset;
    dataset = undefined;
    return await outcome(holder, isUnchanged);
  } catch (error) {
    // If this write fails too, the hourly sweep finds the abandoned import.
    if (dataset) await abandon(services, dataset).catch(() => undefined);
    throw error;
  } finally {
    await spool.close();
  }
}
