import { and, eq, or } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { items } from '../../db/schema/items.js';
import { mediaFiles, type MediaFileRow } from '../../db/schema/media.js';
import { ApiError } from '../../lib/api-error.js';
import { canReadItem } from '../items/access.js';
import type { MediaUrl } from './schemas.js';
import { signMediaUrl } from './signed-url.js';
import { matchReadableSources } from './source-access.js';
import { findMediaFile } from './uploads.js';

async function canReadFile(
  database: Database,
  userId: string,
  { id, kind, ownerId }: MediaFileRow,
): Promise<boolean> {
  // A cut belongs to a clip, which may be another coach's even though the footage is the user's.
  if (kind !== 'cut' && ownerId === userId) return true;

  const readableSources = database
    .select({ id: mediaFiles.id })
    .from(mediaFiles)
    .where(
      and(or(eq(mediaFiles.id, id), eq(mediaFiles.thumbnailKey, id)), matchReadableSources(userId)),
    );
  const readableItems = database
    .select({ id: items.id })
    .from(items)
    .where(
      and(
        or(eq(items.videoKey, id), eq(items.voiceoverKey, id), eq(items.thumbnailKey, id)),
        canReadItem(userId),
      ),
    );
  const rows = await readableSources.unionAll(readableItems).limit(1);
  return rows.length > 0;
}

export async function requireMediaFile(database: Database, key: string): Promise<MediaFileRow> {
  const file = await findMediaFile(database, key);
  if (!file || file.isDeleted) throw new ApiError('not_found', `Media file ${key} does not exist`);
  return file;
}

/** Only a file that passed the probe has a content type, and only such a file is served. */
export function requireContentType({ id, status, contentType }: MediaFileRow): string {
  if (contentType) return contentType;
  throw new ApiError('media_not_ready', `Media file ${id} must have status ready, got ${status}`);
}

export async function getMediaUrl(
  { config, database }: ServerContext,
  userId: string,
  key: string,
): Promise<MediaUrl> {
  const file = await requireMediaFile(database, key);
  if (!(await canReadFile(database, userId, file))) {
    throw new ApiError('forbidden', `The caller may not read media file ${key}`);
  }
  return {
    ...signMediaUrl(config.MEDIA_SIGNING_SECRET, key),
    contentType: requireContentType(file),
    sizeBytes: file.sizeBytes,
  };
}
