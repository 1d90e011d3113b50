import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS_FOLDER } from '../../paths';
import { AppError } from '../errors';
import { withDirectConnection, type DatabasePlace } from './direct';
import type { DirectConnection } from './direct-connection';

/** Each migration's statements. Both databases have the same number, so a version means the same on either. */
export type Migrations = string[][];

export function readMigrations({ DATABASE_URL }: Pick<DatabasePlace, 'DATABASE_URL'>): Migrations {
  const migrationsFolder = join(MIGRATIONS_FOLDER, DATABASE_URL ? 'postgresql' : 'sqlite');
  return readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql);
}

export function refuseNewer(what: 'database' | 'backup', version: number, known: Migrations): void {
  if (version <= known.length) return;
  throw new AppError(
    'conflict',
    `This ${what} is from a newer version of Flipwright (format ${version}; this version reads up to ${known.length}). Install that version or a later one. Nothing was changed.`,
  );
}

/** drizzle's own migrator cannot stop at a given version, which a restore needs, or share a transaction. */
export async function applyMigrations(connection: DirectConnection, migrations: Migrations): Promise<void> {
  const version = await connection.version();
  refuseNewer('database', version, migrations);
  for (const statement of migrations.slice(version).flat()) await connection.run(statement);
  await connection.setVersion(migrations.length);
}

/** All or nothing. It takes no lock and no backup: a command goes through `openForUse`. */
export function migrate(place: DatabasePlace, migrations = readMigrations(place)): Promise<void> {
  return withDirectConnection(place, async (connection) => {
    if ((await connection.version()) === migrations.length) return;
    await connection.beginWriting();
    await applyMigrations(connection, migrations);
    await connection.commit();
  });
}
