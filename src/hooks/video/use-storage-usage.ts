import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import { formatBytes } from '@/domain/video/format-media';
import { unwrap } from '@/services/api/unwrap';
import { videoKeys } from '@/services/video/video-cache';

/** The account's video storage, as in "1.2 GB of 100 GB used". Undefined until it has loaded. */
export function useStorageUsage(): string | undefined {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: videoKeys.storage,
    queryFn: ({ signal }) => unwrap(api.GET('/me/storage', { signal })),
  });
  return data && `${formatBytes(data.usedBytes)} of ${formatBytes(data.quotaBytes)} used`;
}
