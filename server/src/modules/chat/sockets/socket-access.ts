import { and, eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../../../db/client.js';
import { sessions } from '../../../db/schema/accounts.js';
import { chatThreads } from '../../../db/schema/chat.js';
import { memberships } from '../../../db/schema/teams.js';
import { getSessionCutoff } from '../../accounts/sessions.js';
import type { ThreadPosition } from '../thread-positions.js';
import type { SocketIdentity } from './connection.js';

interface SocketAccess {
  isAllowed: (identity: SocketIdentity) => boolean;
  positions: ThreadPosition[];
}

/** Reads, in one query, which sockets still have a session and a membership, and their threads. */
export async function getSocketAccess(
  database: Database,
  identities: SocketIdentity[],
): Promise<SocketAccess> {
  const sessionIds = identities.map(({ sessionId }) => sessionId);
  const rows = await database
    .select({ sessionId: sessions.id, teamId: memberships.teamId, position: chatThreads })
    .from(sessions)
    .innerJoin(memberships, eq(memberships.userId, sessions.userId))
    .leftJoin(chatThreads, eq(chatThreads.teamId, memberships.teamId))
    .where(
      and(
        // One array parameter, because a statement takes at most 65,535.
        sql`${sessions.id} = any(${sql.param(sessionIds)})`,
        gt(sessions.lastUsedAt, getSessionCutoff()),
      ),
    );
  const allowedKeys = new Set(rows.map(({ sessionId, teamId }) => `${sessionId}/${teamId}`));
  return {
    isAllowed: ({ sessionId, teamId }) => allowedKeys.has(`${sessionId}/${teamId}`),
    positions: rows.flatMap(({ position }) => position ?? []),
  };
}
