import type { Playlist } from '@/contracts/api.gen';
import { useItem } from '@/hooks/library/use-item';
import type { QueryState } from '@/types/query-state';

export function usePlaylist(playlistId: string): QueryState<Playlist> {
  const query = useItem(playlistId);
  return { ...query, data: query.data?.itemType === 'playlist' ? query.data : undefined };
}
