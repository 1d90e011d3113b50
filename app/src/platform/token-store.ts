import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from './contracts';

const KEY = 'flipwright.token';

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (token) => SecureStore.setItemAsync(KEY, token),
  remove: () => SecureStore.deleteItemAsync(KEY),
};
