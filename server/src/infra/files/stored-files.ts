import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '../clock';
import type { Transaction } from '../database/database';
import { tryLock } from '../database/locks';
import type { Job } from '../jobs/job';
import { cancel, enqueue } from '../jobs/queue';
import type { Services } from '../services';

/** A backup that is under way may still have a row that points at the file. */
async function deleteAfterBackup(services: Services, key: string): Promise<void> {
  const noBackup = await tryLock(services.settings, 'backup', 'shared');
  if (!noBackup) return services.db.transaction((tx) => discardFile(services, tx, key, MINUTE_MS));
  await noBackup.release();
  await services.files.delete(key);
}

export const deleteFileJob: Job<string> = { name: 'delete-file', run: deleteAfterBackup };

/** The file goes once the transaction has committed. */
export function discardFile(services: Services, tx: Transaction, key: string, delayMs = 0): Promise<void> {
  return enqueue(services, tx, deleteFileJob, { key, input: key, delayMs });
}

/** Stores a file, then lets `record` write the row that points at it. If that fails or never runs, the file goes. */
export async function storeFile<T>(
  services: Services,
  bytes: Uint8Array,
  record: (tx: Transaction, key: string) => Promise<T>,
): Promise<T> {
  const key = randomUUID();
  await services.db.transaction((tx) => discardFile(services, tx, key, HOUR_MS));
  await services.files.put(key, bytes);
  return services.db.transaction(async (tx) => {
    await cancel(tx, deleteFileJob, key);
    return record(tx, key);
  });
}
