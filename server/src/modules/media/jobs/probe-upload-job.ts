import { and, eq } from 'drizzle-orm';
import { type MediaFileRow, mediaFiles } from '../../../db/schema/media.js';
import { enqueueJob, type Job } from '../../../jobs/job.js';
import { LIMITS } from '../../../limits.js';
import { FileStore } from '../file-store.js';
import type { ProcessingResult } from '../processing/types.js';
import { probeFileInWorker } from '../processing/worker-pool.js';
import { exceedsMaxDuration } from '../upload-limits.js';
import { findMediaFile } from '../uploads.js';
import { cutClipJob } from './cut-clip-job.js';

function getProbedColumns(upload: MediaFileRow, result: ProcessingResult): Partial<MediaFileRow> {
  if ('failureCode' in result) return { status: 'failed', failureCode: result.failureCode };
  const { durationMs: measuredMs, ...properties } = result.properties;
  if (measuredMs === undefined) return { status: 'ready', ...properties, durationMs: null };
  if (exceedsMaxDuration(measuredMs)) return { status: 'failed', failureCode: 'too_long' };

  // A phone may measure a few frames more. Its value stays, so a clip that ends there is valid.
  const excessMs = (upload.durationMs ?? 0) - measuredMs;
  const isNegligible = excessMs > 0 && excessMs <= LIMITS.videoDurationToleranceMs;
  return {
    status: 'ready',
    ...properties,
    durationMs: isNegligible ? upload.durationMs : measuredMs,
  };
}

/** Marks a complete upload `ready` or `failed`, then starts the cuts that waited for it. */
export const probeUploadJob: Job<{ id: string }> = {
  name: 'probe_upload',
  async runJob({ config, database }, { id }) {
    const upload = await findMediaFile(database, id);
    if (upload?.status !== 'processing' || upload.kind === 'cut') return;

    const fileStore = new FileStore(config);
    const [result] = await Promise.all([
      probeFileInWorker({ kind: upload.kind, path: fileStore.getPath(id) }),
      fileStore.flushFile(id),
    ]);
    const columns = getProbedColumns(upload, result);

    await database.transaction(async (transaction) => {
      await transaction.update(mediaFiles).set(columns).where(eq(mediaFiles.id, id));
      const pendingCuts = await transaction
        .select({ id: mediaFiles.id })
        .from(mediaFiles)
        .where(and(eq(mediaFiles.sourceId, id), eq(mediaFiles.status, 'processing')));
      for (const cut of pendingCuts) await enqueueJob(transaction, cutClipJob, cut);
    });
    if (columns.status === 'failed') await fileStore.deleteFile(id);
  },
};
