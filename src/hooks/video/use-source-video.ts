import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import { applyUpload, type VideoEntry } from '@/domain/video/video-entry';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { unwrap } from '@/services/api/unwrap';
import { videoKeys } from '@/services/video/video-cache';
import type { QueryState } from '@/types/query-state';

/** A video that this phone has imported is available at once, and stays so when the request fails. */
export function useSourceVideo(id: string | null | undefined): QueryState<VideoEntry> {
  const { api, uploads } = useServices();
  const user = useCurrentUser();
  const record = useStore(uploads.records, (records) => (id ? records[id] : undefined));
  const upload = record?.status === 'cancelled' ? undefined : record;
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: videoKeys.detail(id ?? ''),
    queryFn:
      id && upload?.isRegistered !== false
        ? ({ signal }) => unwrap(api.GET('/videos/{id}', { params: { path: { id } }, signal }))
        : skipToken,
  });
  if (upload) return { data: applyUpload(data, upload, user), error: null, fetchStatus, refetch };
  return { data, error, fetchStatus, refetch };
}
