import { and, eq, inArray, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../../db/client.js';
import { users } from '../../db/schema/accounts.js';
import { playlistViews } from '../../db/schema/playlists.js';
import { memberships } from '../../db/schema/teams.js';
import { getItemSharing } from '../shares/sharing.js';
import { requireReadablePlaylist } from './views.js';

const playerProgressSchema = z
  .object({
    userId: z.uuid(),
    displayName: z.string(),
    jerseyNumber: z.int().nullable(),
    watchedIndexes: z.array(z.int()).describe("Ascending indexes into the team's clipIds."),
  })
  .meta({ id: 'PlayerProgress' });

const teamProgressSchema = z
  .object({
    teamId: z.uuid(),
    teamName: z.string(),
    clipIds: z.array(z.uuid()).describe("The clips that this team's players can watch, in order."),
    players: z.array(playerProgressSchema).describe('By jersey number, then by name.'),
  })
  .meta({ id: 'TeamProgress' });

export const playlistProgressSchema = z
  .object({ teams: z.array(teamProgressSchema) })
  .meta({ id: 'PlaylistProgress' });

/** Who watched what, in each team that the user coaches and whose players have the playlist. */
export async function getPlaylistProgress(
  database: Database,
  userId: string,
  playlistId: string,
): Promise<z.infer<typeof playlistProgressSchema>> {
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
