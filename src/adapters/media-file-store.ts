import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { MediaFileStore } from '@/types/media-adapters';

const ROOT_DIRECTORY_NAME = 'media';

function getFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function moveFile(uri: string, path: string): Promise<void> {
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(uri).move(destination, { overwrite: true });
}

export const mediaFileStore: MediaFileStore = {
  moveFile,
  getSize: async (uri) => new File(uri).size,
  discardFile: async (uri) => deleteIfPresent(new File(uri)),
  exportFile: (path) => shareAsync(getFile(path).uri),
  deleteFile: async (path) => deleteIfPresent(getFile(path)),
  deleteDirectory: async (directoryPath) => deleteIfPresent(getDirectory(directoryPath)),

  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  // File.slice() would load the whole file into memory.
  async readBytes(path, offset, length) {
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  // Android writes straight to the destination, so an interrupted download leaves a partial file.
  async downloadFile(url, path, { signal, onProgress }) {
    const partialFile = new File(Paths.cache, getFile(path).name);
    await File.downloadFileAsync(url, partialFile, {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
    });
    await moveFile(partialFile.uri, path);
  },

  async listFiles(directoryPath) {
    const directory = getDirectory(directoryPath);
    if (!directory.exists) return [];
    return directory.list().map(({ name, size }) => ({ name, sizeBytes: size ?? 0 }));
  },
};
