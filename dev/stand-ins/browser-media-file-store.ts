import type { MediaFileStore, StoredFile } from '@/types/media-adapters';

// The Cache API keeps large blobs across reloads, so an upload resumes as it does on a phone.
const CACHE_NAME = 'media-files';
const KEY_PREFIX = `${location.origin}/media-files/`;

const objectUrls = new Map<string, string>();

async function readBlob(path: string): Promise<Blob | undefined> {
  const cache = await caches.open(CACHE_NAME);
  return (await cache.match(KEY_PREFIX + path))?.blob();
}

async function fetchBlob(url: string, signal?: AbortSignal): Promise<Blob> {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
  return response.blob();
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  await cache.put(KEY_PREFIX + path, new Response(blob));
}

async function listPaths(directoryPath: string): Promise<string[]> {
  const cache = await caches.open(CACHE_NAME);
  return (await cache.keys())
    .map(({ url }) => url.slice(KEY_PREFIX.length))
    .filter((path) => path.startsWith(`${directoryPath}/`));
}

async function deleteFile(path: string): Promise<void> {
  objectUrls.delete(path);
  await (await caches.open(CACHE_NAME)).delete(KEY_PREFIX + path);
}

async function getUri(path: string): Promise<string | null> {
  const blob = await readBlob(path);
  if (!blob) return null;
  const uri = objectUrls.get(path) ?? URL.createObjectURL(blob);
  objectUrls.set(path, uri);
  return uri;
}

export const browserMediaFileStore: MediaFileStore = {
  deleteFile,
  getUri,
  getSize: async (uri) => (await fetchBlob(uri)).size,
  discardFile: async (uri) => URL.revokeObjectURL(uri),
  // A page's temporary files are object URLs, which are never written to storage.
  deleteTemporaryFiles: async () => undefined,
  moveFile: async (uri, path) => writeBlob(path, await fetchBlob(uri)),

  async exportFile(path) {
    const href = await getUri(path);
    if (!href) throw new Error(`No file at path ${path}`);
    Object.assign(document.createElement('a'), { href, download: 'video.mp4' }).click();
  },

  async readBytes(path, offset, length) {
    const blob = await readBlob(path);
    if (!blob) throw new Error(`No file at path ${path}`);
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  },

  async downloadFile(url, path, { signal, onProgress }) {
    const blob = await fetchBlob(url, signal);
    onProgress?.(blob.size);
    await writeBlob(path, blob);
  },

  async listFiles(directoryPath) {
    const describeFile = async (path: string): Promise<StoredFile> => ({
      name: path.slice(directoryPath.length + 1),
      sizeBytes: (await readBlob(path))?.size ?? 0,
    });
    return Promise.all((await listPaths(directoryPath)).map(describeFile));
  },

  async deleteDirectory(directoryPath) {
    await Promise.all((await listPaths(directoryPath)).map(deleteFile));
  },
};
