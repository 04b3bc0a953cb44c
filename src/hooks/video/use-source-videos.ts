import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import { mergeVideos, type VideoEntry } from '@/domain/video/video-entry';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { toPagedList } from '@/hooks/to-paged-list';
import { CURSOR_PAGINATION, flattenPages } from '@/services/api/pages';
import { unwrap } from '@/services/api/unwrap';
import { listRecords } from '@/services/storage/record-store';
import { videoKeys } from '@/services/video/video-cache';
import type { PagedList } from '@/types/query-state';

const PROCESSING_POLL_INTERVAL_MS = 2_000;

/** The videos that the coach may clip, with this phone's uploads, which show offline too. */
export function useSourceVideos(): PagedList<VideoEntry> {
  const { api, uploads } = useServices();
  const user = useCurrentUser();
  const records = useStore(uploads.records);
  const query = useInfiniteQuery({
    queryKey: videoKeys.list,
    queryFn: ({ pageParam, signal }) =>
      unwrap(api.GET('/videos', { params: { query: { cursor: pageParam ?? undefined } }, signal })),
    ...CURSOR_PAGINATION,
    refetchInterval: ({ state }) =>
      flattenPages(state.data)?.some(({ status }) => status === 'processing') &&
      PROCESSING_POLL_INTERVAL_MS,
  });

  const videos = useMemo(() => {
    const storedVideos = flattenPages(query.data);
    const mergedVideos = mergeVideos(storedVideos ?? [], listRecords(records), user);
    return storedVideos || mergedVideos.length > 0 ? mergedVideos : undefined;
  }, [query.data, records, user]);

  return toPagedList(query, videos);
}
