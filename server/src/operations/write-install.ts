import { withDirectConnection } from '../infra/database/direct';
import type { DirectConnection, TableShape } from '../infra/database/direct-connection';
import { applyMigrations, migrate, refuseNewer, type Migrations } from '../infra/database/migrations';
import { AppError, systemCode } from '../infra/errors';
import { readIfPresent, type FileStore } from '../infra/files/file-store';
import { filesPlaceOf, openFileStore } from '../infra/files/open-file-store';
import type { Settings } from '../infra/settings';
import { backUpBefore } from './backup';
import { checkFilesReachable } from './files-place';
import { ownTables } from './own-tables';
import { countPiece, type Header, type Piece, type Tally } from './pieces';
import { versionOf } from './upgrade';

const BROKEN_RULE_CODES = /^(SQLITE_(CONSTRAINT|MISMATCH)|2[23]\w{3}$)/;

const misfit = (why: string): AppError =>
  new AppError('unsupported_file', `The data does not fit the database: ${why}. The database was not changed.`);

async function hasRows(connection: DirectConnection): Promise<boolean> {
  await connection.beginReading();
  for (const table of await ownTables(await connection.version()))
    for await (const rows of connection.rows(table)) return rows.length > 0;
  return false;
}

/** Replaces the tables with empty ones of the data's own version, and gives the steps that fill them. */
async function startLoading(
  connection: DirectConnection,
  { version, counters }: Header,
  migrations: Migrations,
): Promise<{ insert: DirectConnection['insert']; finish(): Promise<void> }> {
  refuseNewer('backup', version, migrations);
  await connection.beginWriting();
  for (const { name } of await ownTables(await connection.version())) await connection.dropTable(name);
  await connection.setVersion(0);
  await applyMigrations(connection, migrations.slice(0, version));
  const known = new Map((await ownTables(version)).map(({ name, columns }) => [name, new Set(columns)]));
  const indexes = await connection.dropIndexes();
  const isKnown = ({ name, columns }: TableShape): boolean => columns.every((column) => known.get(name)?.has(column));
  return {
    async insert(table, rows) {
      if (!isKnown(table)) throw misfit(`the table ${JSON.stringify(table.name)} or one of its columns is unknown`);
      await connection.insert(table, rows);
    },
    async finish() {
      for (const statement of indexes) await connection.run(statement);
      for (const [table, last] of Object.entries(counters)) await connection.setCounter(table, last);
      await applyMigrations(connection, migrations);
    },
  };
}

async function putFile(files: FileStore, key: string, bytes: Uint8Array, force: boolean): Promise<void> {
  const present = await readIfPresent(files, key);
  if (present && Buffer.compare(present, bytes) === 0) return;
  if (present && !force) throw new AppError('conflict', `Another file is stored as ${key}. Add --force to replace it.`);
  await files.put(key, bytes);
}

/** The rows arrive in one transaction that ends after the last file, so an interrupted load changes no row. */
export async function writeInstall(
  settings: Settings,
  pieces: AsyncIterable<Piece>,
  { force, migrations }: { force: boolean; migrations: Migrations },
): Promise<Tally> {
  const version = await versionOf(settings, migrations);
  const hasData = await withDirectConnection(settings, hasRows);
  if (hasData && !force)
    throw new AppError('conflict', 'There is data here already. Add --force to replace it; it is backed up first.');
  // Files may be kept in the database, through connections that cannot see the load's transaction.
  if (version === 0) await migrate(settings, migrations);
  await checkFilesReachable(settings);
  if (hasData) await backUpBefore(settings, 'replacing');

  const files = openFileStore(settings);
  const replacedKeys = new Set(hasData ? await files.keys() : []);
  const tally = { rows: 0, files: 0 };
  await withDirectConnection(settings, async (connection) => {
    let load: Awaited<ReturnType<typeof startLoading>> | undefined;
    for await (const piece of pieces) {
      countPiece(tally, piece);
      if (piece.kind === 'header') load = await startLoading(connection, piece, migrations);
      else if (piece.kind === 'rows') await load?.insert(piece.table, piece.rows);
      else {
        await putFile(files, piece.key, piece.bytes, force);
        replacedKeys.delete(piece.key);
      }
    }
    await load?.finish();
    await connection.setFilesPlace(filesPlaceOf(settings));
    await connection.commit();
  }).catch((error: Error) => {
    throw BROKEN_RULE_CODES.test(systemCode(error)) ? misfit(error.message) : error;
  });
  for (const key of replacedKeys) await files.delete(key);
  return tally;
}
