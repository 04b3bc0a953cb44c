import type { UserScopedService } from '@/services/account/user-scoped-service';
import { importVideo } from '@/services/video/import-video';
import type { UploadQueue } from '@/services/video/upload-queue';
import type { MediaAdapters } from '@/types/media-adapters';

/**
 * Android may destroy the app while the camera or the gallery is open. This imports their result at
 * the next start. Register it after `createClipUploadSync`, which deletes the unreferenced files.
 */
export function createImportRecovery(
  uploads: UploadQueue,
  adapters: MediaAdapters,
): UserScopedService {
  async function importPendingVideo(): Promise<void> {
    const video = await adapters.mediaPicker.takePendingVideo();
    // Its origin is unknown, and a recording has no other copy.
    if (video) await importVideo(uploads, adapters, video, 'camera');
  }

  return {
    // Reading a large video takes time, and neither that nor a failure may keep the app from opening.
    startService: async () => void importPendingVideo().catch(() => undefined),
    stopService: () => undefined,
  };
}
