import { onlineManager } from '@tanstack/react-query';

import type { MediaUrl } from '@/contracts/api.gen';
import { sumValues } from '@/domain/math';
import type { UserScopedService } from '@/services/account/user-scoped-service';
import { ApiError, isUnavailableError, NO_RESPONSE_STATUS } from '@/services/api/api-error';
import type { Api } from '@/services/api/create-api';
import { unwrap } from '@/services/api/unwrap';
import { createBackgroundSync } from '@/services/background-sync';
import { createDownloadCache, type DownloadCache } from '@/services/video/download-cache';
import type { UploadQueue } from '@/services/video/upload-queue';
import type { MediaAdapters } from '@/types/media-adapters';

/** A new URL is valid for at least 10 minutes. Counting from its arrival needs no correct clock. */
const URL_REUSE_MS = 5 * 60_000;

interface DownloadRequest {
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number, totalBytes: number) => void;
}

export interface MediaSourceService extends UserScopedService {
  /** The downloaded files and their sizes, by storage key. */
  downloads: DownloadCache['files'];
  /** The phone's own copy of `key` when there is one, otherwise a signed URL. */
  getUri(key: string): Promise<string>;
  /** Makes the next `getUri` request a new URL. Call it when a player fails to load one. */
  invalidateUrl(key: string): void;
  /** The total size of `keys`, including those that are already downloaded. */
  getTotalBytes(keys: string[]): Promise<number>;
  /** Files that were complete before a failure or an abort stay, so a repeat continues. */
  downloadFiles(keys: string[], request?: DownloadRequest): Promise<void>;
  removeDownloads(keys: string[]): Promise<void>;
}

interface MediaSourceDependencies {
  api: Api;
  apiBaseUrl: string;
  uploads: UploadQueue;
  adapters: Pick<MediaAdapters, 'mediaFileStore' | 'videoThumbnails'>;
}

export function createMediaSourceService({
  api,
  apiBaseUrl,
  uploads,
  adapters,
}: MediaSourceDependencies): MediaSourceService {
  const cache = createDownloadCache(adapters.mediaFileStore);
  const signedUrls = new Map<string, { mediaUrl: MediaUrl; receivedAt: number }>();

  async function getMediaUrl(key: string): Promise<MediaUrl> {
    const signedUrl = signedUrls.get(key);
    if (signedUrl && Date.now() - signedUrl.receivedAt < URL_REUSE_MS) return signedUrl.mediaUrl;
    try {
      const response = await unwrap(api.GET('/media/{key}', { params: { path: { key } } }));
      const mediaUrl = { ...response, url: apiBaseUrl + response.url };
      signedUrls.set(key, { mediaUrl, receivedAt: Date.now() });
      return mediaUrl;
    } catch (error) {
      if (isUnavailableError(error)) await cache.removeFile(key);
      throw error;
    }
  }

  /** Evicts the downloads that the server now refuses. Stops at the first request with no response. */
  async function checkAccess(keys: string[]): Promise<void> {
    for (const key of keys) {
      try {
        if (cache.files.getState()[key]) await getMediaUrl(key);
      } catch (error) {
        if (!isUnavailableError(error)) return;
      }
    }
  }

  // An app can stay in memory for weeks, so a check at its start alone would keep revoked video.
  const accessCheck = createBackgroundSync(async () => {
    if (onlineManager.isOnline()) await checkAccess(Object.keys(cache.files.getState()));
  });

  async function getSize(key: string): Promise<number> {
    return (cache.files.getState()[key] ?? (await getMediaUrl(key))).sizeBytes;
  }

  async function getTotalBytes(keys: string[]): Promise<number> {
    const sizes = await Promise.all([...new Set(keys)].map(getSize));
    return sumValues(sizes);
  }

  return {
    downloads: cache.files,
    getTotalBytes,
    invalidateUrl: (key) => void signedUrls.delete(key),
    removeDownloads: async (keys) => void (await Promise.all(keys.map(cache.removeFile))),

    async getUri(key) {
      const localUri = (await uploads.getLocalUri(key)) ?? (await cache.getUri(key));
      if (!localUri) return (await getMediaUrl(key)).url;
      void checkAccess([key]);
      return localUri;
    },

    async downloadFiles(keys, { signal, onProgress } = {}) {
      const totalBytes = await getTotalBytes(keys);
      let completedBytes = 0;
      for (const key of new Set(keys)) {
        if (!cache.files.getState()[key]) {
          const reportProgress = (bytes: number): void =>
            onProgress?.(completedBytes + bytes, totalBytes);
          await cache
            .addFile(key, await getMediaUrl(key), { signal, onProgress: reportProgress })
            .catch((error: unknown) => {
              throw signal?.aborted
                ? error
                : new ApiError(NO_RESPONSE_STATUS, 'download_failed', String(error));
            });
        }
        completedBytes += await getSize(key);
        onProgress?.(completedBytes, totalBytes);
      }
    },

    async startService(userId) {
      await cache.startService(userId);
      accessCheck.startSync();
    },
    stopService() {
      accessCheck.stopSync();
      cache.stopService();
      signedUrls.clear();
    },
    async deleteUserFiles(userId) {
      await Promise.all([
        cache.deleteUserFiles?.(userId),
        adapters.videoThumbnails.clearCache(),
        adapters.mediaFileStore.deleteTemporaryFiles(),
      ]);
    },
  };
}
