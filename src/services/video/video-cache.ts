import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { SourceVideo } from '@/contracts/api.gen';

export const videoKeys = {
  all: ['videos'],
  list: ['videos', 'list'],
  storage: ['videos', 'storage'],
  detail: (id: string) => ['videos', 'detail', id],
} as const;

export function invalidateVideos(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: videoKeys.all });
}

/** Shows a change in the list at once, then refetches. A null `video` removes the entry. */
export function replaceCachedVideo(
  queryClient: QueryClient,
  id: string,
  video: SourceVideo | null,
): void {
  queryClient.setQueryData<InfiniteData<{ data: SourceVideo[] }>>(
    videoKeys.list,
    (list) =>
      list && {
        ...list,
        pages: list.pages.map((page) => ({
          ...page,
          data: page.data.flatMap((cached) => (cached.id === id ? (video ?? []) : cached)),
        })),
      },
  );
  invalidateVideos(queryClient);
}
