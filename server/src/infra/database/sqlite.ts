import { setTimeout as sleep } from 'node:timers/promises';
import SqliteConnection from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { systemCode } from '../errors';
import type { Database, Reader, Transaction } from './database';
import { migrate } from './migrations';
import { sqliteFile } from './sqlite-file';
import { withStableLimits } from './stable-limits';

export { SQLITE_FILE_NAME } from './sqlite-file';
const LOCK_WAIT_MS = 3000;

interface SqliteDatabase extends Database {
  /** Like `version`, but blind to this connection's own writes. */
  othersVersion(): number;
}

export function openSqlite(dataFolder: string, writerPragmas: readonly string[] = []): SqliteDatabase {
  const file = sqliteFile(dataFolder);
  const writer = new SqliteConnection(file, { timeout: LOCK_WAIT_MS });
  writer.pragma('journal_mode = WAL');
  // An acknowledged write must survive a power cut, and deleted data must not linger in free pages.
  writer.pragma('synchronous = FULL');
  writer.pragma('secure_delete = ON');
  writer.pragma('foreign_keys = ON');
  // What undoes a single statement is otherwise written to a temporary file, for every batch of an import.
  writer.pragma('temp_store = MEMORY');
  // The driver's own wait would block the whole process; takeWriteLock waits without doing so.
  writer.pragma('busy_timeout = 0');
  // In bytes. A large import leaves a much longer log.
  writer.pragma('journal_size_limit = 16000000');
  for (const pragma of writerPragmas) writer.pragma(pragma);
  const reader = new SqliteConnection(file, { readonly: true, timeout: 200 });
  // In KB. It holds the last half year of a million sales' comps index.
  reader.pragma('cache_size = -48000');
  const writes = drizzle(withStableLimits(writer), { casing: 'snake_case' });
  const begin = writer.prepare('BEGIN IMMEDIATE');
  const readersVersion = reader.prepare('PRAGMA data_version').pluck();
  let queue: Promise<unknown> = Promise.resolve();

  async function takeWriteLock(deadline: number): Promise<void> {
    for (;;) {
      try {
        begin.run();
        return;
      } catch (error) {
        if (!systemCode(error).startsWith('SQLITE_BUSY') || performance.now() > deadline) throw error;
        await sleep(1);
      }
    }
  }

  async function runTransaction<T>(work: (tx: Transaction) => Promise<T>, deadline: number): Promise<T> {
    await takeWriteLock(deadline);
    try {
      const result = await work(writes as unknown as Transaction);
      writer.exec('COMMIT');
      return result;
    } finally {
      if (writer.inTransaction) writer.exec('ROLLBACK');
    }
  }

  return {
    read: drizzle(withStableLimits(reader), { casing: 'snake_case' }) as unknown as Reader,
    transaction(work) {
      const deadline = performance.now() + LOCK_WAIT_MS;
      const result = queue.then(() => runTransaction(work, deadline));
      queue = result.catch(() => undefined);
      return result;
    },
    othersVersion: () => writer.pragma('data_version', { simple: true }) as number,
    version: () => readersVersion.get() as number,
    noteGrowth: async () => undefined,
    migrate: () => migrate({ DATA_DIR: dataFolder }),
    async close() {
      await queue;
      reader.close();
      writer.close();
    },
  };
}
