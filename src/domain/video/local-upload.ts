import { z } from 'zod';

import { zUploadKind } from '@/contracts/zod.gen';

/** A file on the phone and the progress of its upload. */
export const localUploadSchema = z.object({
  /** Also the file's storage key and, for a video, its source video id. */
  id: z.string(),
  kind: zUploadKind,
  /** Relative to the media file store. */
  path: z.string(),
  sizeBytes: z.number(),
  durationMs: z.number().nullable(),
  fileName: z.string().nullable(),
  thumbnailKey: z.string().nullable(),
  createdAt: z.string(),
  status: z.enum(['paused', 'queued', 'processing', 'ready', 'failed', 'cancelled']),
  /** True once the id is registered with the server, after which a clip may name it as its source. */
  isRegistered: z.boolean(),
  allowsCellular: z.boolean(),
  uploadedBytes: z.number(),
  /** An error code of the API, a failure code of the probe, or `local_file_unreadable`. */
  failureCode: z.string().nullable(),
});

export type LocalUpload = z.infer<typeof localUploadSchema>;

export interface Connection {
  isOnline: boolean;
  isCellular: boolean;
}

export type UploadStep = 'register' | 'transfer' | 'awaitProbe' | 'delete';

/** The running step of an upload. It is never persisted. */
export interface UploadActivity {
  step: UploadStep;
  bytesPerSecond?: number;
  /** The code of the error after which the step is being retried. */
  retryCode?: string;
}

export function isInProgress(upload: LocalUpload | undefined): boolean {
  return upload?.status === 'queued' || upload?.status === 'processing';
}

export function isWaitingForWifi(upload: LocalUpload, { isCellular }: Connection): boolean {
  return upload.kind === 'video' && isCellular && !upload.allowsCellular;
}

/**
 * Returns the step that each upload should be running now. Videos transfer one at a time, oldest
 * first. Everything else is small, and runs beside them so that no clip waits for a whole game.
 */
export function planUploadSteps(
  uploads: LocalUpload[],
  connection: Connection,
): Map<string, UploadStep> {
  if (!connection.isOnline) return new Map();
  const [activeVideo] = uploads
    .filter((upload) => upload.kind === 'video' && upload.status === 'queued')
    .filter((video) => !isWaitingForWifi(video, connection))
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt));

  function getStep(upload: LocalUpload): UploadStep | null {
    const { kind, status, isRegistered, thumbnailKey } = upload;
    if (status === 'cancelled') return 'delete';
    if (status === 'processing') return 'awaitProbe';
    if (status === 'ready' || status === 'failed') return null;
    if (kind !== 'video') return status === 'queued' ? 'transfer' : null;
    if (isRegistered) return upload === activeVideo ? 'transfer' : null;
    return isInProgress(uploads.find(({ id }) => id === thumbnailKey)) ? null : 'register';
  }

  const steps = new Map<string, UploadStep>();
  for (const upload of uploads) {
    const step = getStep(upload);
    if (step) steps.set(upload.id, step);
  }
  return steps;
}
