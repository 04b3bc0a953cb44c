import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { MediaFileStore } from '@/types/media-adapters';

const ROOT_DIRECTORY_NAME = 'media';
/** Where expo-image-picker, expo-print and expo-video-thumbnails write, in the cache directory. */
const OUTPUT_DIRECTORY_NAMES = ['ImagePicker', 'Print', 'VideoThumbnails'];
/** Where expo-audio records on iOS and on Android, in the document directory. */
const RECORDING_DIRECTORY_NAMES = ['ExpoAudio', 'Audio'];
/** The fonts that expo-asset copied to the cache directory, which are in use. */
const ASSET_FILE_PREFIX = 'ExponentAsset-';

function getFile(path: string): File {
  return new File(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function getDirectory(path: string): Directory {
  return new Directory(Paths.document, ROOT_DIRECTORY_NAME, path);
}

function deleteEntryIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function moveFile(uri: string, path: string): Promise<void> {
  const destination = getFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(uri).move(destination, { overwrite: true });
}

/** The other subdirectories of the cache directory hold databases that native code has open. */
function isTemporary(cacheEntry: File | Directory): boolean {
  return cacheEntry instanceof File
    ? !cacheEntry.name.startsWith(ASSET_FILE_PREFIX)
    : OUTPUT_DIRECTORY_NAMES.includes(cacheEntry.name);
}

async function deleteTemporaryFiles(): Promise<void> {
  const recordings = RECORDING_DIRECTORY_NAMES.map((name) => new Directory(Paths.document, name));
  [...Paths.cache.list().filter(isTemporary), ...recordings].forEach(deleteEntryIfPresent);
}

export const mediaFileStore: MediaFileStore = {
  moveFile,
  deleteTemporaryFiles,
  getSize: async (uri) => new File(uri).size,
  discardFile: async (uri) => deleteEntryIfPresent(new File(uri)),
  exportFile: (path) => shareAsync(getFile(path).uri),
  deleteFile: async (path) => deleteEntryIfPresent(getFile(path)),
  deleteDirectory: async (directoryPath) => deleteEntryIfPresent(getDirectory(directoryPath)),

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
