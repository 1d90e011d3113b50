import { LRUCache } from 'lru-cache';
import type { Database, Reader } from './database';

/** For what never changes under its key. Keys are made of dataset ids, which mean nothing in another database. */
export function cachePerDatabase<Value extends object>(
  limits: LRUCache.Options<string, Value, unknown>,
): (holder: { db: Database }) => LRUCache<string, Value> {
  const caches = new WeakMap<Database, LRUCache<string, Value>>();
  return ({ db }) => {
    let cache = caches.get(db);
    if (!cache) caches.set(db, (cache = new LRUCache(limits)));
    return cache;
  };
}

const MOST_KEPT = 10_000;

/** For a small read that every request makes. Its answer is reused only while nothing at all has been written. */
export function keptUntilWrite<Key, Result>(
  read: (db: Reader, key: Key) => Promise<Result>,
): (db: Database, key: Key) => Promise<Result> {
  const kept = new WeakMap<Database, { version: number; results: Map<Key, Result> }>();
  return async (db, key) => {
    const version = db.version();
    if (version === null) return read(db.read, key);
    let current = kept.get(db);
    if (current?.version !== version || current.results.size >= MOST_KEPT)
      kept.set(db, (current = { version, results: new Map() }));
    if (!current.results.has(key)) current.results.set(key, await read(db.read, key));
    return current.results.get(key) as Result;
  };
}
