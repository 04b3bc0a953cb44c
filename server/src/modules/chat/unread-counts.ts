import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { chatThreads, messages, readCursors } from '../../db/schema/chat.js';
import { memberships } from '../../db/schema/teams.js';
import { LIMITS } from '../../limits.js';
import { isVisibleTo } from './visibility.js';

/** A condition on `messages`, for a query that also has the reader's row of `memberships`. */
export const isUnreadByMember: SQL = sql`
  ${messages.teamId} = ${memberships.teamId}
  and ${messages.sequenceNumber} > coalesce((
    select ${readCursors.sequenceNumber} from ${readCursors}
    where ${readCursors.teamId} = ${memberships.teamId}
      and ${readCursors.userId} = ${memberships.userId}
  ), 0)
  and ${messages.authorId} is distinct from ${memberships.userId}
  and ${messages.deletionNumber} is null
  and ${isVisibleTo(memberships.userId)}`;

/**
 * Unread messages are counted among this many of the latest. LIMIT alone does not bound the cost:
 * the planner assumes a thread of average length, and may read all of a long one before sorting.
 */
const UNREAD_WINDOW_SIZE = 2 * LIMITS.unreadCountMax;

const isInUnreadWindow = sql`${messages.sequenceNumber} > (
  select ${chatThreads.sequenceNumber} - ${UNREAD_WINDOW_SIZE} from ${chatThreads}
  where ${chatThreads.teamId} = ${memberships.teamId}
)`;

/** A column for a query on `memberships`. */
const unreadCount = sql<number>`(
  select count(*)::int from (
    select from ${messages} where ${isUnreadByMember} and ${isInUnreadWindow}
    order by ${messages.sequenceNumber} limit ${LIMITS.unreadCountMax}
  ) as unread
)`;

/** By team id, for the user's teams among `teamIds`. */
export async function getUnreadCounts(
  executor: Executor,
  userId: string,
  teamIds: string[],
): Promise<Map<string, number>> {
  const rows = await executor
    .select({ teamId: memberships.teamId, unreadCount })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), inArray(memberships.teamId, teamIds)));
  return new Map(rows.map((row) => [row.teamId, row.unreadCount]));
}
