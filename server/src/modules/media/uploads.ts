import { addDays } from 'date-fns/addDays';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Executor, Transaction } from '../../db/client.js';
import { getFirstRow } from '../../db/rows.js';
import { mediaFiles, type MediaFileRow } from '../../db/schema/media.js';
import { ApiError, createValidationError } from '../../lib/api-error.js';
import { LIMITS } from '../../limits.js';
import { lockSignedInUser, requireCoachAccount } from '../accounts/guards.js';
import { requireTeamCoach } from '../teams/guards.js';
import { FileStore } from './file-store.js';
import type { CreateUpload } from './schemas.js';
import { checkUploadLimits, getUsedBytes } from './upload-limits.js';

function getRetentionEnd(): Date {
  return addDays(new Date(), LIMITS.unusedUploadRetentionDays);
}

export async function findMediaFile(
  executor: Executor,
  id: string,
): Promise<MediaFileRow | undefined> {
  const [file] = await executor.select().from(mediaFiles).where(eq(mediaFiles.id, id));
  return file;
}

export async function requireOwnUpload(
  executor: Executor,
  id: string,
  userId: string,
): Promise<MediaFileRow> {
  const file = await findMediaFile(executor, id);
  if (!file || file.isDeleted || file.kind === 'cut') {
    throw new ApiError('not_found', `Upload ${id} does not exist`);
  }
  if (file.ownerId !== userId)
    throw new ApiError('forbidden', `Upload ${id} belongs to another user`);
  return file;
}

/** Checks that `key` is the user's own upload. Its file is then kept only while referenced. */
export async function attachUpload(
  transaction: Transaction,
  userId: string,
  kind: 'voiceover' | 'thumbnail',
  key: string,
): Promise<void> {
  const [file] = await transaction
    .update(mediaFiles)
    .set({ retainedUntil: null })
    .where(and(eq(mediaFiles.id, key), eq(mediaFiles.ownerId, userId)))
    .returning();
  if (!file)
    throw new ApiError('upload_not_owned', `${kind}Key ${key} is not an upload of the caller`);
  if (file.kind !== kind || file.status === 'failed' || file.status === 'uploading') {
    throw createValidationError(
      `${kind}Key`,
      `expected a complete ${kind}, got a ${file.kind} with status ${file.status}`,
    );
  }
}

/** A repeated request shows that the client is still uploading, so it extends the retention. */
async function renewUpload(
  transaction: Transaction,
  file: MediaFileRow,
  userId: string,
  input: CreateUpload,
): Promise<void> {
  const isSameUpload =
    file.ownerId === userId && file.kind === input.kind && file.sizeBytes === input.sizeBytes;
  if (!isSameUpload || file.isDeleted) {
    throw new ApiError('conflict', `id ${file.id} belongs to a different upload`);
  }
  if (!file.retainedUntil) return;
  await transaction
    .update(mediaFiles)
    .set({ retainedUntil: getRetentionEnd() })
    .where(eq(mediaFiles.id, file.id));
}

/** Returns the upload's id. */
export function createUpload(
  { config, database }: ServerContext,
  userId: string,
  input: CreateUpload,
): Promise<string> {
  checkUploadLimits(input);
  const { id, kind, sizeBytes, durationMs, fileName, teamId, thumbnailKey } = input;

  return database.transaction(async (transaction) => {
    // The lock also serializes the quota check.
    requireCoachAccount(await lockSignedInUser(transaction, userId));
    const existingFile = id && (await findMediaFile(transaction, id));
    if (existingFile) {
      await renewUpload(transaction, existingFile, userId, input);
      return existingFile.id;
    }

    const usedBytes = await getUsedBytes(transaction, userId);
    if (usedBytes + sizeBytes > config.STORAGE_QUOTA_BYTES) {
      throw new ApiError(
        'storage_quota_exceeded',
        `The account's quota is ${config.STORAGE_QUOTA_BYTES} bytes, of which ${usedBytes} are used`,
      );
    }
    const isVideo = kind === 'video';
    if (isVideo && teamId) await requireTeamCoach(transaction, teamId, userId);
    if (isVideo && thumbnailKey) await attachUpload(transaction, userId, 'thumbnail', thumbnailKey);

    const rows = await transaction
      .insert(mediaFiles)
      .values({
        id,
        kind,
        sizeBytes,
        ownerId: userId,
        status: 'uploading',
        durationMs: durationMs ? Math.round(durationMs) : null,
        retainedUntil: getRetentionEnd(),
        ...(isVideo && { fileName: fileName || null, teamId, thumbnailKey }),
      })
      .returning({ id: mediaFiles.id });
    const uploadId = getFirstRow(rows).id;
    await new FileStore(config).createEmptyFile(uploadId);
    return uploadId;
  });
}
