import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { readMigrations, refuseNewer, type Migrations } from '../infra/database/migrations';
import { SQLITE_FILE_NAME } from '../infra/database/sqlite-file';
import { AppError, systemCode } from '../infra/errors';
import type { Settings } from '../infra/settings';
import { readArchive } from './archive';
import { countPiece, type Tally } from './pieces';
import { useAlone } from './upgrade';
import { writeInstall } from './write-install';

const DAMAGE_CODES = /^SQLITE_(CORRUPT|NOTADB)/;

export async function verifyBackup(path: string, migrations: Migrations): Promise<Tally & { takenAt: string }> {
  if (!existsSync(path)) throw new AppError('not_found', `There is no file ${path}.`);
  const summary = { rows: 0, files: 0, takenAt: '' };
  for await (const piece of readArchive(path)) {
    countPiece(summary, piece);
    if (piece.kind !== 'header') continue;
    refuseNewer('backup', piece.version, migrations);
    summary.takenAt = piece.takenAt;
  }
  return summary;
}

/** A damaged database cannot be backed up, but may still hold something worth saving. */
async function setDamagedAside(dataFolder: string): Promise<void> {
  await mkdir(join(dataFolder, 'backups'), { recursive: true, mode: 0o700 });
  const folder = await mkdtemp(join(dataFolder, 'backups', 'damaged-'));
  console.error(`The present database is damaged. Moving it and its files to ${folder}`);
  for (const name of [`${SQLITE_FILE_NAME}-wal`, `${SQLITE_FILE_NAME}-shm`, SQLITE_FILE_NAME, 'files'])
    if (existsSync(join(dataFolder, name))) await rename(join(dataFolder, name), join(folder, name));
}

export async function restoreBackup(
  settings: Settings,
  path: string,
  { force = false, migrations = readMigrations(settings) } = {},
): ReturnType<typeof verifyBackup> {
  const summary = await verifyBackup(path, migrations);
  const write = (): Promise<Tally> => writeInstall(settings, readArchive(path), { force, migrations });
  await useAlone(settings, () =>
    write().catch(async (error: unknown) => {
      if (!DAMAGE_CODES.test(systemCode(error))) throw error;
      if (!force) throw new AppError('conflict', 'The database here is damaged. Add --force to set it aside.');
      await setDamagedAside(settings.DATA_DIR);
      return write();
    }),
  );
  return summary;
}
