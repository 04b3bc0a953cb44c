import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isOnServer } from '@/domain/library/local-edit';
import { useServices } from '@/context/services-context';
import type { PlaylistProgress } from '@/contracts/api.gen';
import { useLocalState } from '@/hooks/library/use-local-states';
import { unwrap } from '@/services/api/unwrap';
import { playlistKeys } from '@/services/playlists/playlist-queries';

export function usePlaylistProgress(playlistId: string): UseQueryResult<PlaylistProgress> {
  const { api } = useServices();
  const localState = useLocalState(playlistId);
  return useQuery({
    queryKey: playlistKeys.progress(playlistId),
    queryFn: ({ signal }) =>
      unwrap(api.GET('/playlists/{id}/progress', { params: { path: { id: playlistId } }, signal })),
    enabled: isOnServer(localState),
  });
}
