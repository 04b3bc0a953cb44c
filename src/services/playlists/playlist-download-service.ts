import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Playlist } from '@/contracts/api.gen';
import {
  estimateDownloadBytes,
  getClipKeys,
  listMissingClips,
} from '@/domain/playlists/download-files';
import type { UserScopedService } from '@/services/account/user-scoped-service';
import type { Api } from '@/services/api/create-api';
import { createItemQuery } from '@/services/library/item-queries';
import { createWatchedQuery } from '@/services/playlists/playlist-queries';
import { createRecordStore, type RecordsById } from '@/services/storage/record-store';
import type { MediaSourceService } from '@/services/video/media-source-service';
import type { Adapters } from '@/types/adapters';

/** `id` is the playlist's. `keys` are the files that it needs, whether or not they have arrived. */
const playlistDownloadSchema = z.object({
  id: z.string(),
  title: z.string(),
  thumbnailKey: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  keys: z.array(z.string()),
});

export type PlaylistDownload = z.infer<typeof playlistDownloadSchema>;

/** Records which playlists need which downloaded files, since one clip can be in several. */
export interface PlaylistDownloadService extends UserScopedService {
  records: StoreApi<RecordsById<PlaylistDownload>>;
  /** From 0 to 1, for each running download by playlist id. */
  progress: StoreApi<RecordsById<number>>;
  /** Fetches the missing files, and deletes those no longer needed. Resolves to false if stopped. */
  downloadPlaylist(playlist: Playlist): Promise<boolean>;
  /** Keeps the finished clips, so that the next `downloadPlaylist` continues. */
  stopDownload(playlistId: string): void;
  removeDownload(playlistId: string): Promise<void>;
  removeAllDownloads(): Promise<void>;
}

interface PlaylistDownloadDependencies {
  api: Api;
  queryClient: QueryClient;
  mediaSources: MediaSourceService;
  keepAwake: Adapters['keepAwake'];
}

export function createPlaylistDownloadService({
  api,
  queryClient,
  mediaSources,
  keepAwake,
}: PlaylistDownloadDependencies): PlaylistDownloadService {
  const records = createRecordStore({
    name: 'playlist-downloads',
    version: 1,
    schema: playlistDownloadSchema,
  });
  const progress = createStore<RecordsById<number>>(() => ({}));
  const controllers = new Map<string, AbortController>();
  // Downloads are serialized, because two playlists that share a clip would write the same file.
  let lastTransfer: Promise<unknown> = Promise.resolve();

  function removeUnusedFiles(keys: string[]): Promise<void> {
    const usedKeys = new Set(records.list().flatMap((record) => record.keys));
    return mediaSources.removeDownloads(keys.filter((key) => !usedKeys.has(key)));
  }

  async function saveRecord({ id, title, clips }: Playlist): Promise<void> {
    const previousKeys = records.get(id)?.keys ?? [];
    const { thumbnailKey = null, thumbnailUrl = null } = clips[0] ?? {};
    await records.put({ id, title, thumbnailKey, thumbnailUrl, keys: clips.flatMap(getClipKeys) });
    await removeUnusedFiles(previousKeys);
  }

  async function transferClips({ id, clips }: Playlist, signal: AbortSignal): Promise<void> {
    const missingClips = listMissingClips(clips, mediaSources.downloads.getState());
    const totalBytes = estimateDownloadBytes(missingClips);
    let completedBytes = 0;
    for (const clip of missingClips) {
      if (signal.aborted) return;
      const clipBytes = estimateDownloadBytes([clip]);
      await mediaSources.downloadFiles(getClipKeys(clip), {
        signal,
        onProgress(receivedBytes, expectedBytes) {
          const doneBytes = completedBytes + (clipBytes * receivedBytes) / expectedBytes;
          if (!signal.aborted) progress.setState({ [id]: doneBytes / totalBytes });
        },
      });
      completedBytes += clipBytes;
    }
  }

  function stopDownload(playlistId: string): void {
    const controller = controllers.get(playlistId);
    if (!controller) return;
    controller.abort();
    controllers.delete(playlistId);
    progress.setState(({ [playlistId]: _stopped, ...running }) => running, true);
    void keepAwake.deactivate(`download:${playlistId}`);
  }

  async function removeDownload(playlistId: string): Promise<void> {
    const keys = records.get(playlistId)?.keys ?? [];
    stopDownload(playlistId);
    await records.remove(playlistId);
    await removeUnusedFiles(keys);
  }

  return {
    removeDownload,
    records: records.state,
    progress,
    stopDownload,

    async downloadPlaylist(playlist) {
      const { id } = playlist;
      stopDownload(id);
      const controller = new AbortController();
      const { signal } = controller;
      controllers.set(id, controller);
      progress.setState({ [id]: 0 });
      void keepAwake.activate(`download:${id}`);
      // Offline, the viewer reads both from the persisted cache.
      void queryClient.prefetchQuery(createItemQuery(api, id));
      void queryClient.prefetchQuery(createWatchedQuery(api, id));
      try {
        await saveRecord(playlist);
        const transfer = lastTransfer.then(() => transferClips(playlist, signal));
        lastTransfer = transfer.catch(() => undefined);
        await transfer;
        return !signal.aborted;
      } catch (error) {
        if (signal.aborted) return false;
        throw error;
      } finally {
        if (!signal.aborted) stopDownload(id);
        // A file can arrive just after its playlist was removed.
        else if (!records.get(id)) await removeUnusedFiles(playlist.clips.flatMap(getClipKeys));
      }
    },

    async removeAllDownloads() {
      await Promise.all(records.list().map(({ id }) => removeDownload(id)));
      await removeUnusedFiles(Object.keys(mediaSources.downloads.getState()));
    },

    async startService(userId) {
      await records.open(userId);
      const files = mediaSources.downloads.getState();
      const emptyRecords = records.list().filter(({ keys }) => !keys.some((key) => files[key]));
      for (const { id } of emptyRecords) await records.remove(id);
    },
    stopService() {
      [...controllers.keys()].forEach(stopDownload);
      records.close();
    },
  };
}
