import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { getFirstRow } from '../../db/rows.js';
import { mediaFiles, type MediaFileRow } from '../../db/schema/media.js';
import { enqueueJob } from '../../jobs/job.js';
import { ApiError, createValidationError } from '../../lib/api-error.js';
import { cutClipJob } from './jobs/cut-clip-job.js';
import { createSourceAccessError, matchReadableSources } from './source-access.js';

/** Allocates the file of a clip and enqueues its cut. The source may still be uploading. */
export async function createCut(
  transaction: Transaction,
  userId: string,
  sourceId: string,
  { startMs, endMs }: { startMs: number; endMs: number },
): Promise<MediaFileRow> {
  // The lock makes the source's probe or deletion wait until it can see this cut.
  const [source] = await transaction
    .select()
    .from(mediaFiles)
    .where(and(eq(mediaFiles.id, sourceId), matchReadableSources(userId)))
    .for('share');
  if (!source) throw await createSourceAccessError(transaction, sourceId);
  if (source.status === 'failed') {
    throw new ApiError(
      'source_video_failed',
      `Source video ${sourceId} failed with ${source.failureCode}`,
    );
  }
  if (source.status === 'ready' && endMs > (source.durationMs ?? 0)) {
    throw createValidationError(
      'endMs',
      `must not exceed the source's durationMs ${source.durationMs}`,
    );
  }

  const rows = await transaction
    .insert(mediaFiles)
    .values({
      kind: 'cut',
      status: 'processing',
      sizeBytes: 0,
      ownerId: source.ownerId,
      sourceId,
      startMs,
      endMs,
    })
    .returning();
  const cut = getFirstRow(rows);
  await enqueueJob(transaction, cutClipJob, { id: cut.id });
  return cut;
}
