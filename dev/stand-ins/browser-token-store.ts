import type { TokenStore } from '@/types/adapters';

import { SESSION_TOKEN_STORAGE_KEY } from '../constants';

export const browserTokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(SESSION_TOKEN_STORAGE_KEY),
  writeToken: async (token) => localStorage.setItem(SESSION_TOKEN_STORAGE_KEY, token),
  removeToken: async () => localStorage.removeItem(SESSION_TOKEN_STORAGE_KEY),
};
