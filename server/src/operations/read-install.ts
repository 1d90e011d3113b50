import { Clock } from '../infra/clock';
import { withDirectConnection } from '../infra/database/direct';
import type { DirectConnection, Row } from '../infra/database/direct-connection';
import { holding, tryLock } from '../infra/database/locks';
import { AppError } from '../infra/errors';
import { readIfPresent } from '../infra/files/file-store';
import { openFileStore } from '../infra/files/open-file-store';
import type { Settings } from '../infra/settings';
import { checkFilesPlace } from './files-place';
import { ownTables } from './own-tables';
import type { Piece } from './pieces';

const BATCH_CHARACTERS = 4_000_000;
const BACKUP_LOCK_WAIT_MS = 3000;

/** Rows can be large, as a fitted model is, and a piece has to fit in memory. */
function* smallBatches(rows: Row[]): Generator<Row[]> {
  const batch: Row[] = [];
  let size = 0;
  for (const row of rows) {
    batch.push(row);
    for (const cell of row) if (typeof cell === 'string') size += cell.length;
    if (size < BATCH_CHARACTERS) continue;
    yield batch.splice(0);
    size = 0;
  }
  if (batch.length > 0) yield batch;
}

async function* piecesOf(settings: Settings, connection: DirectConnection): AsyncGenerator<Piece> {
  const files = openFileStore(settings);
  const keysBefore = new Set(await files.keys());
  await connection.beginReading();
  const keys = await files.keys();
  // A file that arrived around the snapshot's moment belongs to it only if one of its rows names the file.
  const unclaimed = new Set(keys.filter((key) => !keysBefore.has(key)));

  const version = await connection.version();
  yield { kind: 'header', version, takenAt: new Clock().now(), counters: await connection.counters() };
  for (const table of await ownTables(version))
    for await (const batch of connection.rows(table)) {
      const text = unclaimed.size > 0 ? JSON.stringify(batch) : '';
      for (const key of unclaimed) if (text.includes(key)) unclaimed.delete(key);
      for (const rows of smallBatches(batch)) yield { kind: 'rows', table, rows };
    }
  // Other work should not wait on the snapshot while the files are copied.
  await connection.run('rollback');
  for (const key of keys) {
    // Only a deletion that began before the backup can have removed one, and no row names that file.
    const bytes = unclaimed.has(key) ? null : await readIfPresent(files, key);
    if (bytes) yield { kind: 'file', key, bytes };
  }
}

/** Gives the whole install as of one moment. Servers go on meanwhile, but put off deleting files. */
export async function readInstall<T>(
  settings: Settings,
  use: (pieces: AsyncIterable<Piece>) => Promise<T>,
): Promise<T> {
  const lock = await tryLock(settings, 'backup', 'alone', BACKUP_LOCK_WAIT_MS);
  if (!lock) throw new AppError('conflict', 'Another backup is being taken. Try again when it has finished.');
  return holding(lock, () =>
    withDirectConnection(settings, async (connection) => {
      await checkFilesPlace(settings, connection);
      return use(piecesOf(settings, connection));
    }),
  );
}
