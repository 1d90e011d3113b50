import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import SqliteConnection from 'better-sqlite3';
import { SECOND_MS } from '../clock';
import { systemCode } from '../errors';
import type { DatabasePlace } from './direct';

/** Every running command shares `use`; an upgrade, restore or move holds it alone. A backup holds `backup` alone. */
const POSTGRES_LOCK_IDS = { use: 7_411_001, backup: 7_411_002 };
type LockName = keyof typeof POSTGRES_LOCK_IDS;
type LockMode = 'shared' | 'alone';

/** The system releases it when its process dies, so none is ever left over. */
export interface Lock {
  release(): Promise<void>;
}

/** An open transaction on an empty SQLite file is a file lock that works on every system. */
function tryFileLock(folder: string, name: LockName, mode: LockMode): Lock | null {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = new SqliteConnection(join(folder, `${name}.lock`), { timeout: 0 });
  try {
    file.exec(
      mode === 'alone' ? 'PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE' : 'BEGIN; SELECT count(*) FROM sqlite_master',
    );
    return { release: async () => void file.close() };
  } catch (error) {
    file.close();
    if (systemCode(error).startsWith('SQLITE_BUSY')) return null;
    throw error;
  }
}

async function tryPostgresLock(url: string, name: LockName, mode: LockMode): Promise<Lock | null> {
  const client = await (await import('./postgres-client')).connectPostgres(url);
  const suffix = mode === 'shared' ? '_shared' : '';
  const ask = async (action: 'try_advisory_lock' | 'advisory_unlock'): Promise<boolean> =>
    (await client.query(`select pg_${action}${suffix}($1) as done`, [POSTGRES_LOCK_IDS[name]])).rows[0].done;
  if (!(await ask('try_advisory_lock'))) return client.end().then(() => null);

  let isReleased = false;
  let successor: Promise<Lock | null> | undefined;
  // A restart of the database drops the lock, while the server that held it goes on.
  async function retake(): Promise<Lock | null> {
    while (!isReleased) {
      const lock = await tryPostgresLock(url, name, mode).catch(() => null);
      if (lock) return lock;
      await sleep(SECOND_MS);
    }
    return null;
  }
  client.once('end', () => (successor = retake()));
  return {
    async release() {
      isReleased = true;
      if (successor) return (await successor)?.release();
      await ask('advisory_unlock').catch(() => undefined);
      await client.end();
    },
  };
}

/** Null if others still stand in the way after `waitMs`. */
export async function tryLock(place: DatabasePlace, name: LockName, mode: LockMode, waitMs = 0): Promise<Lock | null> {
  const deadline = performance.now() + waitMs;
  for (;;) {
    const lock = place.DATABASE_URL
      ? await tryPostgresLock(place.DATABASE_URL, name, mode)
      : tryFileLock(place.DATA_DIR, name, mode);
    if (lock || performance.now() >= deadline) return lock;
    await sleep(50 + Math.random() * 100);
  }
}

export async function holding<T>(lock: Lock, work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } finally {
    await lock.release();
  }
}
