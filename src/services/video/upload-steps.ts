import type { QueryClient } from '@tanstack/react-query';

import type { LocalUpload, UploadStep } from '@/domain/video/local-upload';
import { updateTransferRate } from '@/domain/video/transfer-rate';
import type { Api } from '@/services/api/create-api';
import type { RecordStore } from '@/services/storage/record-store';
import {
  deleteSourceVideo,
  fetchUpload,
  fetchUploadOffset,
  registerUpload,
  sendChunk,
} from '@/services/video/upload-requests';
import { invalidateVideos, replaceCachedVideo } from '@/services/video/video-cache';
import type { MediaFileStore } from '@/types/media-adapters';

/** Small enough to show steady progress and to finish within the timeout on a weak signal. */
const CHUNK_BYTES = 2 * 1024 ** 2;

interface StepContext {
  signal: AbortSignal;
  /** Changes the upload's record. Does nothing once `signal` has aborted. */
  updateUpload(changes: Partial<LocalUpload>): void;
  reportRate(bytesPerSecond: number): void;
}

/** A step that leaves the upload's status unchanged is run again after a short delay. */
export type UploadSteps = Record<
  UploadStep,
  (upload: LocalUpload, context: StepContext) => Promise<void>
>;

interface StepDependencies {
  api: Api;
  queryClient: QueryClient;
  fileStore: MediaFileStore;
  uploads: RecordStore<LocalUpload>;
}

export function createUploadSteps({
  api,
  queryClient,
  fileStore,
  uploads,
}: StepDependencies): UploadSteps {
  async function readChunk(
    { path, sizeBytes }: LocalUpload,
    offset: number,
  ): Promise<Uint8Array<ArrayBuffer>> {
    const length = Math.min(CHUNK_BYTES, sizeBytes - offset);
    const chunk = await fileStore.readBytes(path, offset, length);
    if (chunk.length !== length)
      throw new Error(`Expected ${length} bytes at offset ${offset}, read ${chunk.length}`);
    return chunk;
  }

  return {
    async register(upload, { signal, updateUpload }) {
      const thumbnail = upload.thumbnailKey ? uploads.get(upload.thumbnailKey) : undefined;
      await registerUpload(
        api,
        upload,
        thumbnail?.status === 'ready' ? thumbnail.id : null,
        signal,
      );
      updateUpload({ isRegistered: true });
      invalidateVideos(queryClient);
    },

    async transfer(upload, { signal, updateUpload, reportRate }) {
      await registerUpload(api, upload, null, signal);
      let offset = await fetchUploadOffset(api, upload.id, signal);
      let bytesPerSecond: number | undefined;
      while (offset < upload.sizeBytes && !signal.aborted) {
        updateUpload({ uploadedBytes: offset });
        const startedAt = Date.now();
        const chunk = await readChunk(upload, offset);
        offset = await sendChunk(api, upload, offset, chunk, signal);
        bytesPerSecond = updateTransferRate(bytesPerSecond, chunk.length, Date.now() - startedAt);
        reportRate(bytesPerSecond);
      }
      updateUpload({ uploadedBytes: offset, status: 'processing' });
    },

    async awaitProbe({ id, kind }, { signal, updateUpload }) {
      const { status, failureCode, durationMs } = await fetchUpload(api, id, signal);
      if (status === 'processing') return;
      updateUpload({ status: status === 'uploading' ? 'queued' : status, failureCode, durationMs });
      if (kind === 'video') invalidateVideos(queryClient);
    },

    async delete({ id }, { signal }) {
      await deleteSourceVideo(api, id, signal);
      replaceCachedVideo(queryClient, id, null);
      await uploads.remove(id);
    },
  };
}
