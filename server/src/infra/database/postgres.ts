import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { MIGRATIONS_FOLDER } from '../../paths';
import { systemCode } from '../errors';
import type { Logger } from '../logger';
import type { Database, Reader, Transaction } from './database';

const CONFLICT_CODES = new Set(['40001', '40P01']);
// A lost race to insert can be reported as a duplicate key, which a second reading then sees coming.
const DUPLICATE_KEY = '23505';
const DUPLICATE_KEY_TRIES = 3;
const CONFLICT_WAIT_MS = 15_000;
const MIGRATION_LOCK = 7_411_001;

export function openPostgres(connectionString: string, log: Logger): Database {
  const pool = new pg.Pool({ connectionString, max: 10, connectionTimeoutMillis: 10_000 });
  pool.on('error', (err) => log.warn({ err }, 'an idle database connection was lost'));
  const db = drizzle(pool, { casing: 'snake_case' });
  let retries: Promise<unknown> = Promise.resolve();

  // Transactions that lost a conflict take turns, or a burst of them would keep beating each other.
  function inTurn<T>(run: () => Promise<T>): Promise<T> {
    const result = retries.then(run);
    retries = result.catch(() => undefined);
    return result;
  }

  return {
    read: db as unknown as Reader,
    async transaction(work) {
      const deadline = performance.now() + CONFLICT_WAIT_MS;
      const run = (): ReturnType<typeof work> =>
        db.transaction((tx) => work(tx as unknown as Transaction), { isolationLevel: 'serializable' });
      for (let attempt = 1; ; attempt++) {
        try {
          return await (attempt === 1 ? run() : inTurn(run));
        } catch (error) {
          const code = systemCode(error);
          const isConflict = CONFLICT_CODES.has(code) || (code === DUPLICATE_KEY && attempt < DUPLICATE_KEY_TRIES);
          if (!isConflict || performance.now() > deadline) throw error;
          await sleep(Math.random() * Math.min(2 ** attempt, 250));
        }
      }
    },
    async migrate() {
      const client = await pool.connect();
      try {
        await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
        await migrate(drizzle(client), { migrationsFolder: join(MIGRATIONS_FOLDER, 'postgresql') });
      } finally {
        // Closing the connection frees the lock.
        client.release(true);
      }
    },
    close: () => pool.end(),
  };
}
