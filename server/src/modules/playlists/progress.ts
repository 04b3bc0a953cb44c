import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { users } from '../../db/schema/accounts.js';
import { playlistViews } from '../../db/schema/playlists.js';
import { memberships } from '../../db/schema/teams.js';
import { getItemSharing } from '../shares/sharing.js';
import type { PlaylistProgress } from './schemas.js';
import { requireReadablePlaylist } from './views.js';

/** Watched marks by player, in each team that the user coaches and whose players have the playlist. */
export async function getPlaylistProgress(
  database: Database,
  userId: string,
  playlistId: string,
): Promise<PlaylistProgress> {
  await requireReadablePlaylist(database, userId, playlistId);
  const sharing = await getItemSharing(database, userId, playlistId);
  const teams = sharing.teams.filter(({ share }) => share?.audience === 'team');
  const teamIds = teams.map(({ teamId }) => teamId);

  const players = await database
    .select({
      teamId: memberships.teamId,
      userId: memberships.userId,
      displayName: users.displayName,
      jerseyNumber: memberships.jerseyNumber,
      watchedClipIds: sql<string[]>`array(
        select ${playlistViews.clipId}::text from ${playlistViews}
        where ${and(eq(playlistViews.playlistId, playlistId), eq(playlistViews.userId, users.id))}
      )`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(inArray(memberships.teamId, teamIds), eq(memberships.role, 'player')))
    .orderBy(memberships.jerseyNumber, users.displayName, users.id);

  return {
    teams: teams.map(({ teamId, teamName, children }) => {
      const clipIds = children
        .filter(({ visibility }) => visibility === 'visible')
        .map(({ id }) => id);
      const teamPlayers = players
        .filter((player) => player.teamId === teamId)
        .map(({ watchedClipIds, ...player }) => {
          const watchedIds = new Set(watchedClipIds);
          const watchedIndexes = clipIds.flatMap((id, index) => (watchedIds.has(id) ? index : []));
          return { ...player, watchedIndexes };
        });
      return { teamId, teamName, clipIds, players: teamPlayers };
    }),
  };
}
