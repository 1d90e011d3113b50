import { join } from 'node:path';
import { bucketOf, type Settings } from '../settings';
import type { FileStore } from './file-store';
import { folderStore } from './folder-store';

/** Loads its library on first use, as most commands and workers never touch a file. */
function lazyStore(open: () => Promise<FileStore>): FileStore {
  let opening: Promise<FileStore> | undefined;
  const store = (): Promise<FileStore> => (opening ??= open());
  return {
    put: async (key, bytes) => (await store()).put(key, bytes),
    get: async (key) => (await store()).get(key),
    delete: async (key) => (await store()).delete(key),
    keys: async () => (await store()).keys(),
  };
}

/** On PostgreSQL a file never goes to this machine's disk, where other servers would miss it. */
export function openFileStore(settings: Settings): FileStore {
  const { DATABASE_URL, DATA_DIR } = settings;
  const bucket = bucketOf(settings);
  if (bucket) return lazyStore(async () => (await import('./bucket-store')).bucketStore(bucket));
  if (DATABASE_URL) return lazyStore(async () => (await import('./postgres-store')).postgresStore(DATABASE_URL));
  return folderStore(join(DATA_DIR, 'files'));
}

export function filesPlaceOf(settings: Settings): string {
  const bucket = bucketOf(settings);
  if (bucket) return `the bucket ${bucket.name}/${bucket.prefix}`;
  return settings.DATABASE_URL ? 'the database' : 'the data folder';
}
