import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { systemCode } from '../errors';
import type { Logger } from '../logger';
import type { Database, Reader, Transaction } from './database';
import { migrate } from './migrations';

const CONFLICT_CODES = new Set(['40001', '40P01']);
// A lost race to insert can be reported as a duplicate key, which a second reading then sees coming.
const DUPLICATE_KEY = '23505';
const DUPLICATE_KEY_TRIES = 3;
const CONFLICT_WAIT_MS = 15_000;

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
    migrate: () => migrate({ DATA_DIR: '', DATABASE_URL: connectionString }),
    close: () => pool.end(),
  };
}
