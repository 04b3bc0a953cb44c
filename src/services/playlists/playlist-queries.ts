import type { UseQueryOptions } from '@tanstack/react-query';

import type { Api } from '@/services/api/create-api';
import { fetchAllPages } from '@/services/api/fetch-all-pages';
import { unwrap } from '@/services/api/unwrap';

export const playlistKeys = {
  watchedClipIds: (playlistId: string) => ['items', 'watched', playlistId],
  progress: (playlistId: string) => ['items', 'progress', playlistId],
  teamLists: ['teams', 'playlists'],
  teamList: (teamId: string) => ['teams', 'playlists', teamId],
};

/** The clips of the playlist that the server has marked as watched by the user. */
export function createWatchedQuery(api: Api, playlistId: string): UseQueryOptions<string[]> {
  const path = { id: playlistId };
  return {
    queryKey: playlistKeys.watchedClipIds(playlistId),
    async queryFn({ signal }) {
      const views = await fetchAllPages((query) =>
        unwrap(api.GET('/playlists/{id}/views', { params: { path, query }, signal })),
      );
      return views.map(({ clipId }) => clipId);
    },
  };
}
