import { and, eq, ne, sum } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { getFirstRow } from '../../db/rows.js';
import { mediaFiles } from '../../db/schema/media.js';
import { ApiError } from '../../lib/api-error.js';
import { LIMITS } from '../../limits.js';
import type { CreateUpload, UploadKind } from './schemas.js';

const MAX_BYTES_BY_KIND: Record<UploadKind, number> = {
  video: LIMITS.videoMaxBytes,
  voiceover: LIMITS.voiceoverMaxBytes,
  thumbnail: LIMITS.thumbnailMaxBytes,
};

export function exceedsMaxDuration(durationMs: number): boolean {
  return durationMs > LIMITS.videoMaxDurationMs + LIMITS.videoDurationToleranceMs;
}

export function checkUploadLimits({ kind, sizeBytes, durationMs }: CreateUpload): void {
  const maxBytes = MAX_BYTES_BY_KIND[kind];
  if (sizeBytes > maxBytes) {
    throw new ApiError(
      'upload_too_large',
      `sizeBytes of a ${kind} must not exceed ${maxBytes}, got ${sizeBytes}`,
    );
  }
  if (exceedsMaxDuration(durationMs ?? 0)) {
    throw new ApiError(
      'upload_too_long',
      `durationMs must not exceed ${LIMITS.videoMaxDurationMs}, got ${durationMs}`,
    );
  }
}

/** An unfinished upload counts in full, so parallel uploads cannot pass the quota together. */
export async function getUsedBytes(executor: Executor, userId: string): Promise<number> {
  const rows = await executor
    .select({ usedBytes: sum(mediaFiles.sizeBytes) })
    .from(mediaFiles)
    .where(
      and(
        eq(mediaFiles.ownerId, userId),
        eq(mediaFiles.isDeleted, false),
        ne(mediaFiles.status, 'failed'),
      ),
    );
  return Number(getFirstRow(rows).usedBytes);
}
