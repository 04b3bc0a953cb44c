import type { FileHandle } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { acquireAdvisoryLock } from '../../db/advisory-lock.js';
import type { Database } from '../../db/client.js';
import { mediaFiles, type MediaFileRow } from '../../db/schema/media.js';
import { enqueueJob } from '../../jobs/job.js';
import { ApiError } from '../../lib/api-error.js';
import { readBlocks, type ChunkRange } from './chunk-body.js';
import { FileStore } from './file-store.js';
import { probeUploadJob } from './jobs/probe-upload-job.js';
import { writeFully } from './write-fully.js';

function createOffsetError(offset: number): ApiError {
  return new ApiError('upload_offset_mismatch', `The chunk must start at offset ${offset}`, {
    headers: { 'upload-offset': offset },
  });
}

async function completeUpload(database: Database, id: string): Promise<void> {
  await database.transaction(async (transaction) => {
    const rows = await transaction
      .update(mediaFiles)
      .set({ status: 'processing' })
      .where(and(eq(mediaFiles.id, id), eq(mediaFiles.status, 'uploading')))
      .returning({ id: mediaFiles.id });
    if (rows.length > 0) await enqueueJob(transaction, probeUploadJob, { id });
  });
}

/**
 * The file's size is the offset, so the two cannot disagree after a crash. Starts processing when
 * the file is complete, which also covers a process that was killed after writing the last byte.
 */
export async function syncUploadOffset(
  { config, database }: ServerContext,
  upload: MediaFileRow,
): Promise<number> {
  if (upload.status !== 'uploading') return upload.sizeBytes;
  const offset = await new FileStore(config).getSize(upload.id);
  if (offset === upload.sizeBytes) await completeUpload(database, upload.id);
  return offset;
}

/**
 * Appends only if the file still ends at `position`, so of two concurrent requests one gets 409.
 * The lock spans processes. It is held for one write, never while waiting for the network.
 */
async function appendBlock(
  database: Database,
  uploadId: string,
  handle: FileHandle,
  block: Buffer,
  position: number,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await acquireAdvisoryLock(transaction, `upload:${uploadId}`);
    const { size } = await handle.stat();
    if (size !== position) throw createOffsetError(size);
    await writeFully(handle, block, position);
  });
}

/** Returns the new offset. Whatever interrupts it, the file remains a prefix of the upload. */
export async function appendChunk(
  context: ServerContext,
  upload: MediaFileRow,
  { start, length }: ChunkRange,
  body: Readable,
): Promise<number> {
  const offset = await syncUploadOffset(context, upload);
  if (start !== offset) throw createOffsetError(offset);

  const handle = await new FileStore(context.config).openForWriting(upload.id);
  let position = start;
  try {
    // Readable.from reads the next block from the network while this one is written.
    for await (const block of Readable.from(readBlocks(body, length))) {
      await appendBlock(context.database, upload.id, handle, block, position);
      position += block.length;
    }
  } finally {
    await handle.close();
  }
  if (position === upload.sizeBytes) await completeUpload(context.database, upload.id);
  return position;
}
