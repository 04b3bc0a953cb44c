import { type AnyColumn, or, type SQL, sql } from 'drizzle-orm';
import { messages } from '../../db/schema/chat.js';
import { reports, userBlocks } from '../../db/schema/moderation.js';

// A notice is the team's schedule, so blocking the coach who caused it does not hide it.
const isAuthorBlocked = sql`${userBlocks.blockedId} = ${messages.authorId} and ${messages.kind} = 'text'`;

/**
 * A condition on `messages`: the reader has neither blocked the author nor reported the message.
 * A message that matches `isExemptFromBlocks` is visible although its author is blocked.
 */
export function isVisibleTo(readerId: string | AnyColumn, isExemptFromBlocks?: SQL): SQL {
  const isNotBlocked = sql`not exists (
    select from ${userBlocks} where ${userBlocks.blockerId} = ${readerId} and ${isAuthorBlocked}
  )`;
  return sql`
    ${or(isNotBlocked, isExemptFromBlocks)}
    and not exists (
      select from ${reports}
      where ${reports.reporterId} = ${readerId} and ${reports.messageId} = ${messages.id}
    )`;
}

export const blockerIds = sql<string[]>`
  array(select ${userBlocks.blockerId} from ${userBlocks} where ${isAuthorBlocked})`;

export const isReported = sql<boolean>`
  ${messages.deletionNumber} is null
  and exists (
    select from ${reports}
    where ${reports.messageId} = ${messages.id} and ${reports.resolvedAt} is null
  )`;
