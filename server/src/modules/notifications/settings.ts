import { and, eq, or, type SQL } from 'drizzle-orm';

import type { Database } from '../../db/client.js';
import { type PushTokenRow, pushTokens, teamMutes } from '../../db/schema/notifications.js';

function matchMute(teamId: string, userId: string): SQL | undefined {
  return and(eq(teamMutes.teamId, teamId), eq(teamMutes.userId, userId));
}

/** A token identifies a phone, so it moves away from whoever was signed in there before. */
export async function savePushToken(database: Database, row: PushTokenRow): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction
      .delete(pushTokens)
      .where(or(eq(pushTokens.token, row.token), eq(pushTokens.sessionId, row.sessionId)));
    await transaction.insert(pushTokens).values(row).onConflictDoNothing();
  });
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
