import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import type { PlaylistSummary } from '@/contracts/api.gen';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';
import { fetchAllPages } from '@/services/api/fetch-all-pages';
import { unwrap } from '@/services/api/unwrap';
import { playlistKeys } from '@/services/playlists/playlist-queries';
import { listRecords } from '@/services/storage/record-store';

/** The team's playlists with clips left to watch, newest first. Marks that wait to sync count. */
export function useUnfinishedPlaylists(teamId: string): PlaylistSummary[] {
  const { api, watchedMarks } = useServices();
  const pendingMarks = listRecords(useStore(watchedMarks.pendingMarks));
  const { data: items = [], refetch } = useQuery({
    queryKey: playlistKeys.teamList(teamId),
    queryFn: ({ signal }) =>
      fetchAllPages((page) => {
        const params = { path: { id: teamId }, query: { ...page, itemType: 'playlist' as const } };
        return unwrap(api.GET('/teams/{id}/items', { params, signal }));
      }),
  });
  useRefetchOnFocus(refetch);

  return items
    .filter((item) => item.itemType === 'playlist')
    .map((playlist) => {
      const pendingCount = pendingMarks.filter(
        ({ playlistId }) => playlistId === playlist.id,
      ).length;
      return { ...playlist, watchedCount: playlist.watchedCount + pendingCount };
    })
    .filter(({ watchedCount, clipCount }) => watchedCount < clipCount);
}
