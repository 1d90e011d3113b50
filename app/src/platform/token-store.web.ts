import type { TokenStore } from './contracts';

const KEY = 'flipwright.token';

// Tabs share one cache, so when one of them signs out or changes account, the others follow.
window.addEventListener('storage', ({ key, newValue }) => {
  if (key === KEY && newValue === null) window.location.reload();
});

export const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  remove: async () => localStorage.removeItem(KEY),
};
