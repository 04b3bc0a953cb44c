import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { itemRevisions, type ClipMedia, type ItemRow } from '../../db/schema/items.js';
import { mediaFiles } from '../../db/schema/media.js';
import { ApiError, createValidationError } from '../../lib/api-error.js';
import { createCut } from '../media/cuts.js';
import { matchReadableSources } from '../media/source-access.js';
import { attachUpload, findMediaFile } from '../media/uploads.js';
import type { ClipBody } from './schemas/body.js';

type VideoColumns = Pick<ClipMedia, 'sourceVideoId' | 'videoKey' | 'videoUploaderId'>;

function hasSameVideo(body: ClipBody, { content, sourceVideoId }: ItemRow): boolean {
  const hasSameRange =
    content.itemType === 'clip' && content.startMs === body.startMs && content.endMs === body.endMs;
  return hasSameRange && (body.sourceVideoId === null || body.sourceVideoId === sourceVideoId);
}

/** Saving again repeats a cut that failed only for lack of space, if the user can read its source. */
async function isCutRetryable(
  transaction: Transaction,
  userId: string,
  { sourceVideoId, videoKey }: ItemRow,
): Promise<boolean> {
  if (!sourceVideoId || !videoKey) return false;
  if ((await findMediaFile(transaction, videoKey))?.failureCode !== 'quota_reached') return false;
  const isReadableSource = and(eq(mediaFiles.id, sourceVideoId), matchReadableSources(userId));
  return (await transaction.$count(mediaFiles, isReadableSource)) > 0;
}

async function resolveVideo(
  transaction: Transaction,
  userId: string,
  body: ClipBody,
  previous: ItemRow | undefined,
): Promise<VideoColumns> {
  if (
    previous &&
    hasSameVideo(body, previous) &&
    !(await isCutRetryable(transaction, userId, previous))
  ) {
    const { sourceVideoId, videoKey, videoUploaderId } = previous;
    return { sourceVideoId, videoKey, videoUploaderId };
  }
  if (!body.sourceVideoId) {
    throw previous
      ? new ApiError('source_video_forbidden', 'Changing startMs or endMs needs a source video')
      : createValidationError('sourceVideoId', 'is required for a new clip');
  }
  const cut = await createCut(transaction, userId, body.sourceVideoId, body);
  return { sourceVideoId: body.sourceVideoId, videoKey: cut.id, videoUploaderId: cut.ownerId };
}

async function resolveAttachment(
  transaction: Transaction,
  userId: string,
  kind: 'voiceover' | 'thumbnail',
  body: ClipBody,
  previous: ItemRow | undefined,
): Promise<string | null> {
  const field = `${kind}Key` as const;
  const key = body[field];
  if (key === null || key === previous?.[field]) return key;

  // An edit made offline can carry a key that a colleague has replaced since.
  const wasUsedBefore =
    previous &&
    (await transaction.$count(
      itemRevisions,
      and(eq(itemRevisions.itemId, previous.id), eq(itemRevisions[field], key)),
    )) > 0;
  if (!wasUsedBefore) await attachUpload(transaction, userId, kind, key);
  return key;
}

/** The media columns of a clip that `userId` saves over `previous`. A new range starts a cut. */
export async function resolveClipMedia(
  transaction: Transaction,
  userId: string,
  body: ClipBody,
  previous: ItemRow | undefined,
): Promise<ClipMedia> {
  return {
    ...(await resolveVideo(transaction, userId, body, previous)),
    voiceoverKey: await resolveAttachment(transaction, userId, 'voiceover', body, previous),
    thumbnailKey: await resolveAttachment(transaction, userId, 'thumbnail', body, previous),
  };
}
