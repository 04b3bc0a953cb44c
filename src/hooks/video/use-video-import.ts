import { useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters, useServices } from '@/context/services-context';
import { getErrorMessage } from '@/services/api/error-messages';
import { TRANSIENT_QUERY } from '@/services/storage/query-cache';
import { importVideo } from '@/services/video/import-video';
import type { PickedVideo } from '@/types/media-adapters';

const CAMERA_DENIED_KEY = ['camera-denied'];

export type VideoOrigin = 'gallery' | 'camera';

export interface VideoImport {
  start(origin: VideoOrigin): void;
  /** True from opening the picker until the video is queued, which includes the system's export. */
  isPreparing: boolean;
  isCameraDenied: boolean;
  errorMessage: string | null;
  dismissError(): void;
}

/** `onQueued` receives the id of a video that has joined the upload queue. */
export function useVideoImport(onQueued: (id: string) => void): VideoImport {
  const adapters = useAdapters();
  const { queryClient, uploads } = useServices();
  const { mediaPicker } = adapters;

  // As a query, it is read again when the user returns from the system settings.
  const { data: isCameraDenied = false } = useQuery({
    queryKey: CAMERA_DENIED_KEY,
    queryFn: () => mediaPicker.isCameraDenied(),
    networkMode: 'always',
    meta: TRANSIENT_QUERY.meta,
    gcTime: 0,
  });

  async function recordVideo(): Promise<PickedVideo | null> {
    if (await mediaPicker.requestCameraPermission()) return mediaPicker.recordVideo();
    queryClient.setQueryData(CAMERA_DENIED_KEY, true);
    return null;
  }

  const { mutate, isPending, error, reset } = useMutation({
    async mutationFn(origin: VideoOrigin) {
      const video = await (origin === 'camera' ? recordVideo() : mediaPicker.pickVideo());
      if (video) onQueued(await importVideo(uploads, adapters, video));
    },
  });

  return {
    start: mutate,
    isPreparing: isPending,
    isCameraDenied,
    errorMessage: error && getErrorMessage(error),
    dismissError: reset,
  };
}
