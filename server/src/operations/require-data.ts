import { existsSync } from 'node:fs';
import type { DatabasePlace } from '../infra/database/direct';
import { readMigrations } from '../infra/database/migrations';
import { sqliteFile } from '../infra/database/sqlite-file';
import { AppError } from '../infra/errors';
import { versionOf } from './upgrade';

/** A mistyped setting must not give a sound copy of nothing. Tells whether the data is of this version. */
export async function requireData(place: DatabasePlace): Promise<{ isCurrent: boolean }> {
  const migrations = readMigrations(place);
  const version = place.DATABASE_URL || existsSync(sqliteFile(place.DATA_DIR)) ? await versionOf(place, migrations) : 0;
  if (version > 0) return { isCurrent: version === migrations.length };
  const where = place.DATABASE_URL ? 'at DATABASE_URL' : `in ${place.DATA_DIR}. Check DATA_DIR`;
  throw new AppError('not_found', `There is no Flipwright data ${where}.`);
}
