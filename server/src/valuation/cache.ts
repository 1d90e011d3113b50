import { LRUCache } from 'lru-cache';
import type { Database } from '../infra/database/database';
import type { Services } from '../infra/services';

/** For what never changes under its key. Keys are made of dataset ids, which mean nothing in another database. */
export function cachePerDatabase<Value extends object>(max: number): (services: Services) => LRUCache<string, Value> {
  const caches = new WeakMap<Database, LRUCache<string, Value>>();
  return ({ db }) => {
    let cache = caches.get(db);
    if (!cache) caches.set(db, (cache = new LRUCache({ max })));
    return cache;
  };
}
