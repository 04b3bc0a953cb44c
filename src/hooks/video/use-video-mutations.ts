import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { SourceVideo } from '@/contracts/api.gen';
import { unwrap } from '@/services/api/unwrap';
import { deleteSourceVideo } from '@/services/video/upload-requests';
import { replaceCachedVideo } from '@/services/video/video-cache';

type VideoChanges = { fileName: string } | { teamId: string | null };

export function useUpdateVideo(id: string): UseMutationResult<SourceVideo, Error, VideoChanges> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (body) => unwrap(api.PATCH('/videos/{id}', { params: { path: { id } }, body })),
    onSuccess: (video) => replaceCachedVideo(queryClient, id, video),
  });
}

export function useDeleteVideo(id: string): UseMutationResult<void, Error, void> {
  const { api, queryClient, uploads } = useServices();
  return useMutation({
    async mutationFn() {
      if (uploads.records.getState()[id]) return uploads.deleteVideo(id);
      await deleteSourceVideo(api, id);
      replaceCachedVideo(queryClient, id, null);
    },
  });
}
