import { readMigrations } from '../infra/database/migrations';
import { AppError } from '../infra/errors';
import { readSettings, type Settings } from '../infra/settings';
import type { Tally } from './pieces';
import { readInstall } from './read-install';
import { requireData } from './require-data';
import { useAlone } from './upgrade';
import { writeInstall } from './write-install';

/** Copies the SQLite install in the data folder to PostgreSQL and its file store. The folder is left as it was. */
export async function moveToPostgres(target: Settings, { force = false } = {}): Promise<Tally> {
  if (!target.DATABASE_URL) throw new AppError('invalid_input', 'Set DATABASE_URL to the database to move to.');
  const source = readSettings({ DATA_DIR: target.DATA_DIR });
  await requireData(source);
  const options = { force, migrations: readMigrations(target) };
  return useAlone(source, () =>
    useAlone(target, () => readInstall(source, (pieces) => writeInstall(target, pieces, options))),
  );
}
