import { mkdirSync } from 'node:fs';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { FILE_KEY, type FileStore } from './file-store';
import { syncFolder } from './sync-folder';

export function folderStore(folder: string): FileStore {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  return {
    async put(key, bytes) {
      await writeFile(join(folder, key), bytes, { mode: 0o600, flush: true });
      await syncFolder(folder);
    },
    get: (key) => readFile(join(folder, key)),
    delete: (key) => rm(join(folder, key), { force: true }),
    keys: async () =>
      (await readdir(folder, { withFileTypes: true }))
        .filter((entry) => !entry.isDirectory() && FILE_KEY.test(entry.name))
        .map(({ name }) => name),
  };
}
