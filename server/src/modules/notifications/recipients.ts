import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { sessions } from '../../db/schema/accounts.js';
import { type PushTokenRow, pushTokens, teamMutes } from '../../db/schema/notifications.js';
import { memberships, teams } from '../../db/schema/teams.js';

interface Recipient {
  userId: string;
  device: PushTokenRow;
  teamName: string;
}

/** The phones of the members who match `condition` on `memberships` and have not muted the team. */
export async function listRecipients(
  database: Database,
  teamId: string,
  condition?: SQL,
): Promise<Recipient[]> {
  return database
    .select({ userId: memberships.userId, device: pushTokens, teamName: teams.name })
    .from(memberships)
    .innerJoin(teams, eq(teams.id, memberships.teamId))
    .innerJoin(sessions, eq(sessions.userId, memberships.userId))
    .innerJoin(pushTokens, eq(pushTokens.sessionId, sessions.id))
    .leftJoin(
      teamMutes,
      and(eq(teamMutes.teamId, memberships.teamId), eq(teamMutes.userId, memberships.userId)),
    )
    .where(and(eq(memberships.teamId, teamId), isNull(teamMutes.userId), condition));
}
