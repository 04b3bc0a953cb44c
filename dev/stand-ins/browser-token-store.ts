import type { TokenStore } from '@/types/adapters';

import { SESSION_TOKEN_STORAGE_KEY } from '../constants';

export const browserTokenStore: TokenStore = {
  read: async () => localStorage.getItem(SESSION_TOKEN_STORAGE_KEY),
  write: async (token) => localStorage.setItem(SESSION_TOKEN_STORAGE_KEY, token),
  remove: async () => localStorage.removeItem(SESSION_TOKEN_STORAGE_KEY),
};
