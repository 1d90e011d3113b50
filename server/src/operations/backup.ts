import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { Clock } from '../infra/clock';
import { AppError, systemCode } from '../infra/errors';
import { syncFolder } from '../infra/files/sync-folder';
import type { Settings } from '../infra/settings';
import type { Tally } from './pieces';
import { readInstall } from './read-install';

const UNWRITABLE_CODES = /^E(ACCES|PERM|ROFS|ISDIR|NOTDIR|EXIST|NOSPC|DQUOT|FBIG|NAMETOOLONG)$/;

/** The file appears under its name only once it is whole and on disk. */
export function writeBackup(settings: Settings, path: string, { force = false } = {}): Promise<Tally> {
  const partial = `${path}.partial`;
  return readInstall(settings, async (pieces) => {
    if (!force && existsSync(path))
      throw new AppError('conflict', `${path} exists. Choose another name, or add --force to replace it.`);
    const { writeArchive } = await import('./archive');
    try {
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      await rm(partial, { force: true });
      const tally = await writeArchive(partial, pieces);
      await rename(partial, path);
      await syncFolder(dirname(resolve(path)));
      return tally;
    } catch (error) {
      await rm(partial, { force: true }).catch(() => undefined);
      if (!UNWRITABLE_CODES.test(systemCode(error))) throw error;
      throw new AppError('conflict', `No backup was written to ${path}: ${(error as Error).message}`);
    }
  });
}

/** The way back from a change to the whole install. If it cannot be taken, the change is not made. */
export async function backUpBefore(settings: Settings, change: 'upgrade' | 'replacing'): Promise<void> {
  const folder = join(settings.DATA_DIR, 'backups');
  // What an earlier try left when it was killed. The install is locked, so none is being written.
  for (const name of await readdir(folder).catch(() => []))
    if (/^before-.*\.partial$/.test(name)) await rm(join(folder, name));
  const path = join(folder, `before-${change}-${new Clock().now().replace(/[-:.]/g, '')}.tar.gz`);
  console.error(`First backing up the present data to ${path}`);
  await writeBackup(settings, path);
}
