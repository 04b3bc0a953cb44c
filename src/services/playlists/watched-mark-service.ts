import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { UserScopedService } from '@/services/account/user-scoped-service';
import { isUnavailableError } from '@/services/api/api-error';
import type { Api } from '@/services/api/create-api';
import { unwrap } from '@/services/api/unwrap';
import { createBackgroundSync } from '@/services/background-sync';
import { playlistKeys } from '@/services/playlists/playlist-queries';
import { createRecordStore, type RecordsById } from '@/services/storage/record-store';

const watchedMarkSchema = z.object({ id: z.string(), playlistId: z.string(), clipId: z.string() });

type WatchedMark = z.infer<typeof watchedMarkSchema>;

/** Keeps each watched mark on the phone until the server has it. */
export interface WatchedMarkService extends UserScopedService {
  pendingMarks: StoreApi<RecordsById<WatchedMark>>;
  markWatched(playlistId: string, clipId: string): void;
}

interface WatchedMarkDependencies {
  api: Api;
  queryClient: QueryClient;
}

export function createWatchedMarkService({
  api,
  queryClient,
}: WatchedMarkDependencies): WatchedMarkService {
  const marks = createRecordStore({ name: 'watched-marks', version: 1, schema: watchedMarkSchema });

  async function cacheMark({ playlistId, clipId }: WatchedMark): Promise<void> {
    const queryKey = playlistKeys.watchedClipIds(playlistId);
    // A response that is still in flight may predate the mark.
    const isFetching = queryClient.isFetching({ queryKey }) > 0;
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<string[]>(queryKey, (clipIds = []) => [
      ...new Set([...clipIds, clipId]),
    ]);
    if (isFetching) void queryClient.invalidateQueries({ queryKey });
  }

  async function sendMark(mark: WatchedMark): Promise<void> {
    const path = { id: mark.playlistId, clipId: mark.clipId };
    try {
      await unwrap(api.PUT('/playlists/{id}/views/{clipId}', { params: { path } }));
      // The session may have ended meanwhile.
      if (marks.get(mark.id)) await cacheMark(mark);
    } catch (error) {
      if (!isUnavailableError(error)) throw error;
    }
    await marks.remove(mark.id);
  }

  const sync = createBackgroundSync(async () => {
    if (!onlineManager.isOnline() || marks.list().length === 0) return;
    for (const mark of marks.list()) {
      if (marks.get(mark.id)) await sendMark(mark);
    }
    void queryClient.invalidateQueries({ queryKey: playlistKeys.teamLists });
  });

  return {
    pendingMarks: marks.state,
    markWatched(playlistId, clipId) {
      // A mark that the phone could not store is still sent from memory.
      void marks
        .put({ id: `${playlistId}:${clipId}`, playlistId, clipId })
        .catch(() => undefined)
        .then(sync.runSync);
    },
    countUnsyncedChanges: () => marks.list().length,
    async startService(userId) {
      await marks.open(userId);
      sync.startSync();
    },
    stopService() {
      sync.stopSync();
      marks.close();
    },
  };
}
