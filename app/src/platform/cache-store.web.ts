import { clear, del, get, set } from 'idb-keyval';
import type { CacheStore } from './contracts';

export const cacheStore: CacheStore = { getItem: (key) => get<string>(key), setItem: set, removeItem: del, clear };
