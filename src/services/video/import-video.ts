import { LIMITS } from '@/contracts/limits.gen';
import { findExceededLimit } from '@/domain/video/import-limits';
import type { UploadQueue } from '@/services/video/upload-queue';
import type { Adapters } from '@/types/adapters';
import type { PickedVideo } from '@/types/media-adapters';

/** The first frames of a recording are often dark or shaky. */
const THUMBNAIL_POSITION = 0.1;

export type VideoOrigin = 'gallery' | 'camera';

class VideoRefusedError extends Error {
  override readonly name = 'VideoRefusedError';

  constructor(readonly code: string) {
    super(`The picked video cannot be imported: ${code}`);
  }
}

/**
 * Queues the upload of a picked video and returns its id. Over a limit, it rejects for a gallery
 * video and stores a recording as failed, because the camera keeps no other copy.
 */
export async function importVideo(
  uploads: UploadQueue,
  { mediaFileStore, videoThumbnails }: Pick<Adapters, 'mediaFileStore' | 'videoThumbnails'>,
  { uri, fileName, durationMs }: PickedVideo,
  origin: VideoOrigin,
): Promise<string> {
  // The picker's own file size can be null on Android.
  const sizeBytes = await mediaFileStore.getSize(uri);
  const refusalCode = sizeBytes === 0 ? 'damaged_file' : findExceededLimit(sizeBytes, durationMs);
  if (refusalCode && (origin === 'gallery' || sizeBytes === 0)) {
    await mediaFileStore.discardFile(uri);
    throw new VideoRefusedError(refusalCode);
  }

  // A phone that cannot decode the video can still upload it, without a picture.
  const thumbnailKey = await videoThumbnails
    .createThumbnail(uri, (durationMs ?? 0) * THUMBNAIL_POSITION)
    .then((thumbnailUri) => uploads.addFile('thumbnail', thumbnailUri))
    .catch(() => null);
  if (thumbnailKey && !refusalCode) uploads.resumeUpload(thumbnailKey);

  return uploads.addFile('video', uri, {
    thumbnailKey,
    failureCode: refusalCode,
    durationMs: durationMs ? Math.round(durationMs) : null,
    fileName: fileName?.slice(0, LIMITS.fileNameMaxLength) ?? null,
  });
}
