import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/context/services-context';
import type { SourceClip } from '@/contracts/api.gen';
import { useLocalStates } from '@/hooks/library/use-local-states';
import { fetchAllPages } from '@/services/api/fetch-all-pages';
import { unwrap } from '@/services/api/unwrap';
import { itemKeys } from '@/services/library/item-queries';
import type { QueryState } from '@/types/query-state';

/** The user's clips of one video, latest in the game first, with local edits applied. */
export function useSourceClips(videoId: string): QueryState<SourceClip[]> {
  const { api } = useServices();
  const localStates = useLocalStates();
  const {
    data: storedClips,
    error,
    fetchStatus,
    refetch,
  } = useQuery({
    queryKey: itemKeys.sourceClips(videoId),
    queryFn: ({ signal }) =>
      fetchAllPages((query) =>
        unwrap(api.GET('/videos/{id}/clips', { params: { path: { id: videoId }, query }, signal })),
      ),
  });

  const data = useMemo(() => {
    const clipsById = new Map(storedClips?.map((clip) => [clip.id, clip]));
    for (const [id, { edit }] of localStates) {
      if (edit.body.itemType !== 'clip' || edit.body.sourceVideoId !== videoId) continue;
      const { title, startMs, endMs, voiceoverKey, thumbnailKey } = edit.body;
      const thumbnailUrl = clipsById.get(id)?.thumbnailUrl ?? null;
      clipsById.set(id, {
        id,
        title: title || 'Untitled',
        startMs,
        endMs,
        voiceoverKey,
        thumbnailKey,
        thumbnailUrl,
      });
    }
    // Clipping works offline, so a list that cannot load yet starts empty.
    if (!storedClips && clipsById.size === 0 && fetchStatus !== 'paused') return undefined;
    return [...clipsById.values()].sort((first, second) => second.startMs - first.startMs);
  }, [storedClips, localStates, videoId, fetchStatus]);

  return { data, error, fetchStatus, refetch };
}
