import type { FileStore } from '@/types/adapters';

const KEY_PREFIX = 'drillside-dev/files/';

export const browserFileStore: FileStore = {
  readText: async (fileName) => localStorage.getItem(KEY_PREFIX + fileName),
  writeText: async (fileName, text) => localStorage.setItem(KEY_PREFIX + fileName, text),
  removeFile: async (fileName) => localStorage.removeItem(KEY_PREFIX + fileName),
};
