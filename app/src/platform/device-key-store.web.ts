import type { TokenStore } from './contracts';

const KEY = 'flipwright.device';

export const deviceKeyStore: Omit<TokenStore, 'remove'> = {
  read: async () => localStorage.getItem(KEY),
  write: async (key) => localStorage.setItem(KEY, key),
};
