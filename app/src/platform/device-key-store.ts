import { getItemAsync, setItemAsync } from 'expo-secure-store';
import type { TokenStore } from './contracts';

const KEY = 'flipwright.device';

/** Names this install and no account, so it outlives sign-out. */
export const deviceKeyStore: Omit<TokenStore, 'remove'> = {
  read: () => getItemAsync(KEY),
  write: (key) => setItemAsync(KEY, key),
};
