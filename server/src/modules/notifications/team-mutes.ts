import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { teamMutes } from '../../db/schema/notifications.js';

function matchMute(teamId: string, userId: string): SQL | undefined {
  return and(eq(teamMutes.teamId, teamId), eq(teamMutes.userId, userId));
}

export async function isTeamMuted(
  database: Database,
  teamId: string,
  userId: string,
): Promise<boolean> {
  return (await database.$count(teamMutes, matchMute(teamId, userId))) > 0;
}

export async function setTeamMuted(
  database: Database,
  teamId: string,
  userId: string,
  isMuted: boolean,
): Promise<void> {
  if (isMuted) await database.insert(teamMutes).values({ teamId, userId }).onConflictDoNothing();
  else await database.delete(teamMutes).where(matchMute(teamId, userId));
}
