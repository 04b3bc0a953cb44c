import { useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters, useServices } from '@/context/services-context';
import { isInProgress, type LocalUpload } from '@/domain/video/local-upload';
import { getErrorMessage } from '@/services/api/error-messages';
import { TRANSIENT_QUERY } from '@/services/storage/query-cache';
import { importVideo, type VideoOrigin } from '@/services/video/import-video';
import type { PickedVideo } from '@/types/media-adapters';

const CAMERA_DENIED_KEY = ['camera-denied'];

interface VideoImport {
  startImport(origin: VideoOrigin): void;
  /** True from opening the picker until the video is queued, which includes the system's export. */
  isPreparing: boolean;
  isCameraDenied: boolean;
  errorMessage: string | null;
  /** The last import, until the coach has allowed or refused mobile data. */
  cellularUpload: LocalUpload | undefined;
  /** Clears `errorMessage` and `cellularUpload`. */
  dismissImport(): void;
}

export function useVideoImport(): VideoImport {
  const adapters = useAdapters();
  const { queryClient, uploads } = useServices();
  const { mediaPicker } = adapters;

  // As a query, it is read again when the user returns from the system settings.
  const { data: isCameraDenied = false } = useQuery({
    queryKey: CAMERA_DENIED_KEY,
    queryFn: () => mediaPicker.isCameraDenied(),
    networkMode: 'always',
    ...TRANSIENT_QUERY,
  });

  async function recordVideo(): Promise<PickedVideo | null> {
    if (await mediaPicker.requestCameraPermission()) return mediaPicker.recordVideo();
    queryClient.setQueryData(CAMERA_DENIED_KEY, true);
    return null;
  }

  const { mutate, data, isPending, error, reset } = useMutation({
    async mutationFn(origin: VideoOrigin) {
      const video = await (origin === 'camera' ? recordVideo() : mediaPicker.pickVideo());
      if (!video) return undefined;
      const id = await importVideo(uploads, adapters, video, origin);
      const upload = uploads.records.getState()[id];
      return uploads.connection.getState().isCellular && isInProgress(upload) ? upload : undefined;
    },
  });

  return {
    startImport: mutate,
    isPreparing: isPending,
    isCameraDenied,
    errorMessage: error && getErrorMessage(error),
    cellularUpload: data,
    dismissImport: reset,
  };
}
