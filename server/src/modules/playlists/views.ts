import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database, Transaction } from '../../db/client.js';
import { playlistViews, type PlaylistViewRow } from '../../db/schema/playlists.js';
import { memberships } from '../../db/schema/teams.js';
import { ApiError } from '../../lib/api-error.js';
import {
  createKeysetCondition,
  createPage,
  type Page,
  type PageQuery,
} from '../../lib/pagination.js';
import { idSchema } from '../../lib/schemas.js';
import { selectCopyId, type CopyIds } from '../items/copy-items.js';
import { requireItemAccess } from '../items/guards.js';
import { isCoachRole, requireTeamMember } from '../teams/guards.js';

/** Returns the playlist's clip ids. */
export async function requireReadablePlaylist(
  database: Database,
  userId: string,
  playlistId: string,
): Promise<string[]> {
  const { content } = await requireItemAccess(database, userId, playlistId, 'read');
  if (content.itemType !== 'playlist') {
    throw new ApiError('not_found', `Item ${playlistId} is a ${content.itemType}, not a playlist`);
  }
  return content.clipIds;
}

function matchTeamViewers(teamId: string): SQL {
  return sql`${playlistViews.userId} in (select ${memberships.userId} from ${memberships} where ${eq(memberships.teamId, teamId)})`;
}

/** A repeated mark keeps the time of the first. */
export async function markClipWatched(
  database: Database,
  userId: string,
  playlistId: string,
  clipId: string,
): Promise<void> {
  const clipIds = await requireReadablePlaylist(database, userId, playlistId);
  if (!clipIds.includes(clipId)) {
    throw new ApiError('not_found', `Clip ${clipId} is not in playlist ${playlistId}`);
  }
  await requireItemAccess(database, userId, clipId, 'read');
  await database.insert(playlistViews).values({ playlistId, userId, clipId }).onConflictDoNothing();
}

/** A coach of `teamId` gets the marks of that team's members; everyone else only their own. */
export async function listPlaylistViews(
  database: Database,
  userId: string,
  playlistId: string,
  { teamId, cursor, limit }: PageQuery & { teamId?: string },
): Promise<Page<PlaylistViewRow>> {
  const clipIds = await requireReadablePlaylist(database, userId, playlistId);
  const isTeamCoach =
    teamId && isCoachRole((await requireTeamMember(database, teamId, userId)).role);
  const sortColumns = [playlistViews.userId, playlistViews.clipId];

  const rows = await database
    .select()
    .from(playlistViews)
    .where(
      and(
        eq(playlistViews.playlistId, playlistId),
        inArray(playlistViews.clipId, clipIds),
        isTeamCoach ? matchTeamViewers(teamId) : eq(playlistViews.userId, userId),
        createKeysetCondition(cursor, sortColumns, 'asc', z.tuple([idSchema, idSchema])),
      ),
    )
    .orderBy(...sortColumns)
    .limit(limit + 1);
  return createPage(rows, limit, (view) => [view.userId, view.clipId]);
}

/**
 * Gives the team's members the same marks on the copies that replace a departing coach's items.
 * The old marks stay, because a member may still see the original through another team.
 */
export async function copyPlaylistViews(
  transaction: Transaction,
  teamId: string,
  copyIds: CopyIds,
): Promise<void> {
  const originalIds = [...copyIds.keys()];
  await transaction.execute(sql`
    insert into ${playlistViews} (playlist_id, user_id, clip_id, watched_at)
    select
      ${selectCopyId(playlistViews.playlistId, copyIds)},
      user_id,
      ${selectCopyId(playlistViews.clipId, copyIds)},
      watched_at
    from ${playlistViews}
    where (playlist_id in ${originalIds} or clip_id in ${originalIds}) and ${matchTeamViewers(teamId)}
    on conflict do nothing
  `);
}
