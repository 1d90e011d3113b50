import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '../clock';
import type { Transaction } from '../database/database';
import type { Job } from '../jobs/job';
import { cancel, enqueue } from '../jobs/queue';
import type { Services } from '../services';

export const deleteFileJob: Job<string> = { name: 'delete-file', run: ({ files }, key) => files.delete(key) };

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
