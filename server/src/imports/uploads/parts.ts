import { randomUUID } from 'node:crypto';
import { MEGABYTE } from '@flipwright/core/api/endpoint';
import { HOUR_MS } from '../../infra/clock';
import type { Transaction } from '../../infra/database/database';
import { isOutage } from '../../infra/errors';
import { deleteFileJob, discardFile } from '../../infra/files/stored-files';
import { cancel } from '../../infra/jobs/queue';
import type { Services } from '../../infra/services';
import type { ImportFile } from '../tables/table';

/** An upload is stored in parts, as the file store takes and gives whole files and memory must stay flat. */
const PART_BYTES = 4 * MEGABYTE;
const CHUNK_BYTES = 64 * 1024;

interface StoredParts {
  size: number;
  partKeys: string[];
}

export async function discardParts(services: Services, tx: Transaction, partKeys: string[]): Promise<void> {
  for (const key of partKeys) await discardFile(services, tx, key);
}

/** Stores the bytes, then lets `record` write the row that points at them. If that fails or never runs, they go. */
export async function storeParts<T>(
  services: Services,
  bytes: AsyncIterable<Uint8Array>,
  record: (tx: Transaction, parts: StoredParts) => Promise<T>,
): Promise<T> {
  const parts: StoredParts = { size: 0, partKeys: [] };
  const waiting: Uint8Array[] = [];
  async function storeWaiting(): Promise<void> {
    const key = randomUUID();
    await services.db.transaction((tx) => discardFile(services, tx, key, HOUR_MS));
    parts.partKeys.push(key);
    await services.files.put(key, Buffer.concat(waiting.splice(0)));
  }
  try {
    for await (const chunk of bytes) {
      waiting.push(chunk);
      parts.size += chunk.length;
      if (parts.size >= (parts.partKeys.length + 1) * PART_BYTES) await storeWaiting();
    }
    if (waiting.length > 0) await storeWaiting();
    return await services.db.transaction(async (tx) => {
      for (const key of parts.partKeys) await cancel(tx, deleteFileJob, key);
      return record(tx, parts);
    });
  } catch (error) {
    // The row may have been written although the answer was lost. If it was not, the parts go within the hour.
    if (!isOutage(error)) await services.db.transaction((tx) => discardParts(services, tx, parts.partKeys));
    throw error;
  }
}

export function storedFile({ files }: Services, name: string, { size, partKeys }: StoredParts): ImportFile {
  async function* bytes(): AsyncGenerator<Uint8Array> {
    for (const key of partKeys) {
      const part = await files.get(key);
      for (let start = 0; start < part.length; start += CHUNK_BYTES) yield part.subarray(start, start + CHUNK_BYTES);
    }
  }
  return { name, size, bytes };
}
