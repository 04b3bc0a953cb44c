import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import type { Database, Executor } from '../../db/client.js';
import { users } from '../../db/schema/accounts.js';
import { mediaFiles, type MediaFileRow } from '../../db/schema/media.js';
import {
  createKeysetCondition,
  createPage,
  type Page,
  type PageQuery,
} from '../../lib/pagination.js';
import { requireTeamCoach } from '../teams/guards.js';
import { releaseMediaFiles } from './jobs/delete-unused-media-job.js';
import type { SourceVideo, UpdateSourceVideo } from './schemas.js';
import { createThumbnailUrl } from './signed-url.js';
import { createSourceAccessError, matchReadableSources } from './source-access.js';
import { requireOwnUpload } from './uploads.js';

async function selectSourceVideos(
  { config, database }: ServerContext,
  condition: SQL | undefined,
  limit: number,
): Promise<SourceVideo[]> {
  const rows = await database
    .select({ file: mediaFiles, ownerId: users.id, ownerName: users.displayName })
    .from(mediaFiles)
    .innerJoin(users, eq(users.id, mediaFiles.ownerId))
    .where(condition)
    .orderBy(desc(mediaFiles.createdAt), desc(mediaFiles.id))
    .limit(limit);
  return rows.map(({ file, ...owner }) => ({
    ...file,
    ...owner,
    storageKey: file.id,
    thumbnailUrl: createThumbnailUrl(config, file.thumbnailKey),
  }));
}

export async function listSourceVideos(
  context: ServerContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<SourceVideo>> {
  const afterCursor = createKeysetCondition(cursor, [mediaFiles.createdAt, mediaFiles.id], 'desc');
  const videos = await selectSourceVideos(
    context,
    and(matchReadableSources(userId), afterCursor),
    limit + 1,
  );
  return createPage(videos, limit, ({ createdAt, id }) => [createdAt, id]);
}

export async function getSourceVideo(
  context: ServerContext,
  userId: string,
  id: string,
): Promise<SourceVideo> {
  const [video] = await selectSourceVideos(
    context,
    and(eq(mediaFiles.id, id), matchReadableSources(userId)),
    1,
  );
  if (!video) throw await createSourceAccessError(context.database, id);
  return video;
}

async function requireOwnSource(
  executor: Executor,
  userId: string,
  id: string,
): Promise<MediaFileRow> {
  const file = await requireOwnUpload(executor, id, userId);
  if (file.kind !== 'video') throw await createSourceAccessError(executor, id);
  return file;
}

export async function updateSourceVideo(
  database: Database,
  userId: string,
  id: string,
  changes: UpdateSourceVideo,
): Promise<void> {
  await requireOwnSource(database, userId, id);
  if (changes.teamId) await requireTeamCoach(database, changes.teamId, userId);
  if (Object.keys(changes).length > 0)
    await database.update(mediaFiles).set(changes).where(eq(mediaFiles.id, id));
}

/** Cancels the upload if it is unfinished. Clips keep their own files. */
export function deleteSourceVideo(database: Database, userId: string, id: string): Promise<void> {
  return database.transaction(async (transaction) => {
    const { thumbnailKey } = await requireOwnSource(transaction, userId, id);
    await transaction.update(mediaFiles).set({ isDeleted: true }).where(eq(mediaFiles.id, id));
    await releaseMediaFiles(transaction, [id, thumbnailKey]);
  });
}
