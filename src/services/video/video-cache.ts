import type { QueryClient } from '@tanstack/react-query';

import type { SourceVideo } from '@/contracts/api.gen';
import { mapPages, type Pages } from '@/services/api/pages';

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
  queryClient.setQueryData<Pages<SourceVideo>>(videoKeys.list, (list) =>
    mapPages(list, (videos) =>
      videos.flatMap((cachedVideo) => (cachedVideo.id === id ? (video ?? []) : cachedVideo)),
    ),
  );
  invalidateVideos(queryClient);
}
