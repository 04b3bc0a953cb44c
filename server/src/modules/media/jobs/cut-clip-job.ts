import { and, eq, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../../context.js';
import type { Database } from '../../../db/client.js';
import { mediaFiles, type MediaFailureCode } from '../../../db/schema/media.js';
import type { Job } from '../../../jobs/job.js';
import { FileStore } from '../file-store.js';
import { cutClipInWorker } from '../processing/worker-pool.js';
import { getUsedBytes } from '../upload-limits.js';
import { findMediaFile } from '../uploads.js';
import { releaseMediaFiles } from './delete-unused-media-job.js';

interface PendingCut {
  id: string;
  sourceId: string;
  startMs: number;
  endMs: number;
}

function matchPendingCut(id: string): SQL | undefined {
  return and(eq(mediaFiles.id, id), eq(mediaFiles.status, 'processing'));
}

async function failCut(
  database: Database,
  id: string,
  failureCode: MediaFailureCode,
): Promise<void> {
  await database
    .update(mediaFiles)
    .set({ status: 'failed', failureCode })
    .where(matchPendingCut(id));
}

/** A cut's size is unknown beforehand, so the last one may pass the quota. */
async function isOverQuota(
  { config, database }: ServerContext,
  ownerId: string | null,
): Promise<boolean> {
  return ownerId !== null && (await getUsedBytes(database, ownerId)) > config.STORAGE_QUOTA_BYTES;
}

function writeCut(
  { config, database }: ServerContext,
  { id, sourceId, startMs, endMs }: PendingCut,
): Promise<void> {
  const fileStore = new FileStore(config);
  return fileStore.withTemporaryPath(async (outputPath) => {
    const result = await cutClipInWorker({
      sourcePath: fileStore.getPath(sourceId),
      outputPath,
      startMs,
      endMs,
    });
    if ('failureCode' in result) return failCut(database, id, result.failureCode);

    await database.transaction(async (transaction) => {
      const rows = await transaction
        .update(mediaFiles)
        .set({ status: 'ready', ...result.properties })
        .where(matchPendingCut(id))
        .returning({ id: mediaFiles.id });
      // No row means that the clip was deleted or another run of this job finished first.
      if (rows.length > 0) await fileStore.commitTemporaryFile(outputPath, id);
    });
  });
}

/** Does nothing while the source is unfinished: the probe job then enqueues this job again. */
export const cutClipJob: Job<{ id: string }> = {
  name: 'cut_clip',
  async runJob(context, { id }) {
    const { database } = context;
    const cut = await findMediaFile(database, id);
    if (cut?.status !== 'processing' || cut.startMs === null || cut.endMs === null) return;

    const source = cut.sourceId && (await findMediaFile(database, cut.sourceId));
    if (!source || source.status === 'failed') return failCut(database, id, 'source_unavailable');
    if (source.status !== 'ready') return;

    const { startMs, endMs } = cut;
    if (endMs > (source.durationMs ?? 0)) await failCut(database, id, 'range_out_of_bounds');
    else if (await isOverQuota(context, cut.ownerId)) await failCut(database, id, 'quota_reached');
    else await writeCut(context, { id, sourceId: source.id, startMs, endMs });

    // Read again, because the source can be deleted while the cut runs.
    const currentSource = await findMediaFile(database, source.id);
    if (currentSource?.isDeleted || currentSource?.ownerId === null) {
      await releaseMediaFiles(database, [source.id, source.thumbnailKey]);
    }
  },
};
