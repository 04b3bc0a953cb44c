import { randomUUID } from 'node:crypto';

import type { MediaAdapters } from '@/types/media-adapters';

const STORE_URI = 'file:///documents/';

/** The media capabilities of a test device. `mediaFiles` holds every file by its URI. */
export function createTestMediaAdapters() {
  const mediaFiles = new Map<string, Uint8Array<ArrayBuffer>>();
  const cellularListeners = new Set<(isCellular: boolean) => void>();
  let isCellular = false;

  function createTemporaryFile(content: Uint8Array<ArrayBuffer>, extension = 'mp4') {
    const uri = `file:///cache/${randomUUID()}.${extension}`;
    mediaFiles.set(uri, content);
    return uri;
  }

  function listUris(directoryPath: string) {
    return [...mediaFiles.keys()].filter((uri) => uri.startsWith(`${STORE_URI}${directoryPath}/`));
  }

  const mediaAdapters: MediaAdapters = {
    mediaPicker: {
      pickVideo: jest.fn(async () => null),
      recordVideo: jest.fn(async () => null),
      takePendingVideo: jest.fn(async () => null),
      isCameraDenied: jest.fn(async () => false),
      requestCameraPermission: jest.fn(async () => true),
    },
    mediaFileStore: {
      getSize: jest.fn(async (uri) => mediaFiles.get(uri)?.length ?? 0),
      discardFile: async (uri) => void mediaFiles.delete(uri),
      moveFile: jest.fn(async (uri, path) => {
        mediaFiles.set(STORE_URI + path, mediaFiles.get(uri) ?? new Uint8Array(1));
        mediaFiles.delete(uri);
      }),
      getUri: async (path) => (mediaFiles.has(STORE_URI + path) ? STORE_URI + path : null),
      readBytes: async (path, offset, length) =>
        mediaFiles.get(STORE_URI + path)!.slice(offset, offset + length),
      downloadFile: jest.fn(
        async (_url, path) => void mediaFiles.set(STORE_URI + path, new Uint8Array(1)),
      ),
      exportFile: jest.fn(async () => {}),
      listFiles: async (directoryPath) =>
        listUris(directoryPath).map((uri) => ({
          name: uri.split('/').at(-1)!,
          sizeBytes: mediaFiles.get(uri)!.length,
        })),
      deleteFile: async (path) => void mediaFiles.delete(STORE_URI + path),
      deleteDirectory: async (directoryPath) =>
        listUris(directoryPath).forEach((uri) => mediaFiles.delete(uri)),
      deleteTemporaryFiles: jest.fn(async () => {}),
    },
    videoThumbnails: {
      createThumbnail: jest.fn(async () => createTemporaryFile(new Uint8Array(8), 'jpg')),
      clearCache: jest.fn(async () => {}),
    },
    keepAwake: { activate: jest.fn(async () => {}), deactivate: jest.fn(async () => {}) },
    networkType: {
      subscribe(listener) {
        listener(isCellular);
        cellularListeners.add(listener);
        return () => void cellularListeners.delete(listener);
      },
    },
  };

  function setCellular(value: boolean) {
    isCellular = value;
    cellularListeners.forEach((listener) => listener(value));
  }

  return { mediaAdapters, mediaFiles, createTemporaryFile, setCellular };
}
