import { and, desc, eq, exists, ne, or, type SQL, sql } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import type { Database, Executor } from '../../db/client.js';
import { users } from '../../db/schema/accounts.js';
import { type MediaFileRow, mediaFiles } from '../../db/schema/media.js';
import { memberships } from '../../db/schema/teams.js';
import { ApiError } from '../../lib/api-error.js';
import {
  createKeysetCondition,
  createPage,
  type Page,
  type PageQuery,
} from '../../lib/pagination.js';
import { requireTeamCoach } from '../teams/guards.js';
import type { MediaContext } from './context.js';
import { releaseMediaFiles } from './jobs/delete-unused-media-job.js';
import type { SourceVideo, UpdateSourceVideo } from './schemas.js';
import { signMediaUrl } from './signed-url.js';
import { findMediaFile, requireOwnUpload } from './uploads.js';

/** A condition on `mediaFiles`. A video is open to a team only while its owner coaches that team. */
export function matchReadableSources(userId: string): SQL | undefined {
  const builder = new QueryBuilder({ casing: 'snake_case' });
  const isCoach = ne(memberships.role, 'player');
  const coachedTeamIds = builder
    .select({ teamId: memberships.teamId })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), isCoach));
  const ownerMembership = builder
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.teamId, mediaFiles.teamId),
        eq(memberships.userId, mediaFiles.ownerId),
        isCoach,
      ),
    );
  return and(
    eq(mediaFiles.kind, 'video'),
    eq(mediaFiles.isDeleted, false),
    or(
      eq(mediaFiles.ownerId, userId),
      // An array, unlike IN with a subquery, lets PostgreSQL combine the owner and team indexes.
      and(sql`${mediaFiles.teamId} = any(array(${coachedTeamIds}))`, exists(ownerMembership)),
    ),
  );
}

async function selectSourceVideos(
  { config, database }: MediaContext,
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
    thumbnailUrl:
      file.thumbnailKey && signMediaUrl(config.MEDIA_SIGNING_SECRET, file.thumbnailKey).url,
  }));
}

/** The error for a source video that `matchReadableSources` did not match. */
export async function createSourceAccessError(executor: Executor, id: string): Promise<ApiError> {
  const file = await findMediaFile(executor, id);
  return file?.kind === 'video' && !file.isDeleted && file.ownerId
    ? new ApiError('source_video_forbidden', `The caller may not read source video ${id}`)
    : new ApiError('source_video_not_found', `Source video ${id} does not exist`);
}

export async function listSourceVideos(
  context: MediaContext,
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
  context: MediaContext,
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
