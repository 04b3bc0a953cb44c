import { File, Paths } from 'expo-file-system';

import type { FileStore } from '@/types/adapters';

/** Uses the document directory: the system may purge the cache directory while offline. */
function getFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

export const fileStore: FileStore = {
  async readText(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.text() : null;
  },
  async writeText(fileName, text) {
    // `write` truncates first, so a force-quit during it would lose the previous content too.
    const temporaryFile = getFile(`${fileName}.tmp`);
    temporaryFile.write(text);
    temporaryFile.moveSync(getFile(fileName), { overwrite: true });
  },
  async removeFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
