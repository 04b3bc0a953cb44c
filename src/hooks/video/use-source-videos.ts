import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import { mergeVideos, type VideoEntry } from '@/domain/video/video-entry';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { unwrap } from '@/services/api/unwrap';
import { listRecords } from '@/services/storage/record-store';
import { videoKeys } from '@/services/video/video-cache';
import type { QueryState } from '@/types/query-state';

const PROCESSING_POLL_INTERVAL_MS = 2_000;

export interface SourceVideoList extends QueryState<VideoEntry[]> {
  refetch: () => Promise<unknown>;
  loadMore: () => void;
}

/** The videos that the coach may clip, with this phone's uploads, which show offline too. */
export function useSourceVideos(): SourceVideoList {
  const { api, uploads } = useServices();
  const user = useCurrentUser();
  const records = useStore(uploads.records);
  const query = useInfiniteQuery({
    queryKey: videoKeys.list,
    queryFn: ({ pageParam, signal }) =>
      unwrap(api.GET('/videos', { params: { query: { cursor: pageParam ?? undefined } }, signal })),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    refetchInterval: ({ state }) =>
      state.data?.pages.some((page) => page.data.some(({ status }) => status === 'processing')) &&
      PROCESSING_POLL_INTERVAL_MS,
  });
  const pages = query.data?.pages;

  const videos = useMemo(() => {
    const merged = mergeVideos(
      pages?.flatMap((page) => page.data) ?? [],
      listRecords(records),
      user,
    );
    return pages || merged.length > 0 ? merged : undefined;
  }, [pages, records, user]);

  return {
    data: videos,
    error: query.error,
    fetchStatus: query.fetchStatus,
    refetch: query.refetch,
    loadMore() {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}
