import { Storage } from 'expo-sqlite/kv-store';
import type { CacheStore } from './contracts';

export const cacheStore: CacheStore = Storage;
