import { and, eq, inArray, or } from 'drizzle-orm';
import type { Transaction } from '../infra/database/database';
import { announce } from '../infra/feature';
import { enqueue } from '../infra/jobs/queue';
import type { Services } from '../infra/services';
import { isOwnedBy } from './datasets';
import { datasets } from './schema';
import { sweepDatasetsJob } from './sweep';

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
  await discardDatasets(
    services,
    tx,
    owned.map(({ id }) => id),
  );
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
