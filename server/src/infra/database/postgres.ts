import { setTimeout as sleep } from 'node:timers/promises';
import { getTableName } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { systemCode } from '../errors';
import type { Logger } from '../logger';
import type { Database, Reader, Transaction } from './database';
import { quoted } from './identifiers';
import { migrate } from './migrations';

const CONFLICT_CODES = new Set(['40001', '40P01']);
// A lost race to insert can be reported as a duplicate key, which a second reading then sees coming.
const DUPLICATE_KEY = '23505';
const DUPLICATE_KEY_TRIES = 3;
const CONFLICT_WAIT_MS = 15_000;
const CASING = { casing: 'snake_case' } as const;
const LIMITS: pg.PoolConfig = {
  max: 10,
  connectionTimeoutMillis: 10_000,
  lock_timeout: 3000,
  // A server that stalls, or whose machine vanishes, must not keep its locks from the others.
  idle_in_transaction_session_timeout: 15_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

export function openPostgres(connectionString: string, log: Logger): Database {
  const pool = new pg.Pool({ connectionString, ...LIMITS });
  pool.on('error', (err) => log.warn({ err }, 'an idle database connection was lost'));
  // A connection that is lost while in use fails its next query. Unheard, the event would end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  const sessions = new WeakMap<pg.PoolClient, Transaction>();
  let retries: Promise<unknown> = Promise.resolve();

  // drizzle's own transaction() never gives back a connection that is lost at BEGIN, and hides why one failed.
  async function transact<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    let session = sessions.get(client);
    if (!session) sessions.set(client, (session = drizzle(client, CASING) as unknown as Transaction));
    let isBroken = false;
    try {
      await client.query('begin isolation level serializable');
      const result = await work(session);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  // Transactions that lost a conflict take turns, or a burst of them would keep beating each other.
  function inTurn<T>(run: () => Promise<T>): Promise<T> {
    const result = retries.then(run);
    retries = result.catch(() => undefined);
    return result;
  }

  return {
    read: drizzle(pool, CASING) as unknown as Reader,
    async transaction(work) {
      const deadline = performance.now() + CONFLICT_WAIT_MS;
      const run = (): ReturnType<typeof work> => transact(work);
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
    version: () => null,
    noteGrowth: async (table) => void (await pool.query(`analyze (skip_locked) ${quoted(getTableName(table))}`)),
    migrate: () => migrate({ DATA_DIR: '', DATABASE_URL: connectionString }),
    close: () => pool.end(),
  };
}
