import { LRUCache } from 'lru-cache';
import type { Database } from './database';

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
