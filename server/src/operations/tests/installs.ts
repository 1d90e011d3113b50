import { hash } from 'node:crypto';
import { join } from 'node:path';
import SqliteConnection from 'better-sqlite3';
import { onTestFinished } from 'vitest';
import { migrate, type Migrations } from '../../infra/database/migrations';
import { connectPostgres } from '../../infra/database/postgres-client';
import { sqliteFile } from '../../infra/database/sqlite-file';
import { openFileStore } from '../../infra/files/open-file-store';
import { readSettings, type Settings } from '../../infra/settings';
import { scratchStorage } from '../../testing/scratch-storage';

export async function blankInstall() {
  const { environment, remove } = await scratchStorage({ isBlank: true });
  onTestFinished(remove);
  return readSettings(environment);
}

/** The data folder alone, which is a SQLite install whichever database the tests run on. */
export const onSqlite = ({ DATA_DIR }: Settings) => readSettings({ DATA_DIR });

export const pathIn = ({ DATA_DIR }: Settings, name = 'backup.tar.gz') => join(DATA_DIR, name);

/** Straight through the driver, so that it shares no code with what it checks. */
export async function query({ DATA_DIR, DATABASE_URL }: Settings, ...statements: string[]) {
  const results: Record<string, unknown>[][] = [];
  if (DATABASE_URL) {
    const client = await connectPostgres(DATABASE_URL);
    for (const statement of statements) {
      const { rows, fields } = await client.query(statement);
      const numeric = fields.filter(({ dataTypeID }) => [16, 20].includes(dataTypeID));
      for (const row of rows) for (const { name } of numeric) row[name] = row[name] === null ? null : Number(row[name]);
      results.push(rows);
    }
    await client.end();
  } else {
    const db = new SqliteConnection(sqliteFile(DATA_DIR));
    for (const text of statements) {
      const statement = db.prepare<[], Record<string, unknown>>(text);
      results.push(statement.reader ? statement.all() : (statement.run(), []));
    }
    db.close();
  }
  return results;
}

/** One row and one file, both marked with the label. */
export async function smallInstall(label: string, migrations?: Migrations) {
  const settings = await blankInstall();
  await migrate(settings, migrations);
  await query(settings, `insert into secrets (name, value) values ('${label}', 'a key for tests')`);
  await openFileStore(settings).put(label, Buffer.from(`the file ${label}`));
  return settings;
}

const CATALOGS = {
  sqlite: [
    "select name from sqlite_master where type = 'table' and name <> 'sqlite_sequence'",
    'select name, seq as last from sqlite_sequence where seq > 0',
    "select sql as text from sqlite_master where type = 'index' and sql is not null",
  ],
  postgresql: [
    "select tablename as name from pg_tables where schemaname = 'public'",
    "select regexp_replace(sequencename, '_[a-z]+_seq$', '') as name, last_value as last from pg_sequences where last_value > 0",
    `select indexdef as text from pg_indexes where schemaname = 'public' union all
      select conname || pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace`,
  ],
};

/** Every row, counter and file, in a form that is equal across databases, and the indexes, which are not. */
export async function contentsOf(settings: Settings) {
  const [tables, counters, indexes] = await query(
    settings,
    ...CATALOGS[settings.DATABASE_URL ? 'postgresql' : 'sqlite'],
  );
  const rows = await query(settings, ...tables!.map(({ name }) => `select * from "${name}"`));
  const store = openFileStore(settings);
  const files: Record<string, string> = {};
  for (const key of await store.keys()) files[key] = hash('sha256', await store.get(key));
  return {
    rows: Object.fromEntries(
      tables!.map(({ name }, at) => [name as string, rows[at]!.map((row) => JSON.stringify(row)).sort()]),
    ),
    counters: Object.fromEntries(counters!.map(({ name, last }) => [name, last])),
    indexes: indexes!.map(({ text }) => text).sort(),
    files,
  };
}
