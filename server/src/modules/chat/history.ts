import { and, asc, desc, eq, gt, isNull, lt, lte, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/client.js';
import { users } from '../../db/schema/accounts.js';
import { messages } from '../../db/schema/chat.js';
import { reports } from '../../db/schema/moderation.js';
import { createKeysetCondition, createPage } from '../../lib/pagination.js';
import { isCoachRole, requireTeamMember } from '../teams/guards.js';
import { listDeletions } from './deliveries.js';
import { convertToMessage, messageColumns } from './message-rows.js';
import { getReadSequenceNumber } from './read-cursors.js';
import type { MessagePage, MessageQuery } from './schemas.js';
import { getThreadPosition } from './thread-positions.js';
import { isReported, isVisibleTo } from './visibility.js';

const sortKeySchema = z.tuple([z.int32()]);

/** The subquery makes PostgreSQL start from the few open reports, and not from a long thread. */
async function listReportedIds(database: Database, teamId: string): Promise<string[]> {
  const messageTeamId = database
    .select({ teamId: messages.teamId })
    .from(messages)
    .where(and(eq(messages.id, reports.messageId), isNull(messages.deletionNumber)));
  const rows = await database
    .selectDistinct({ messageId: reports.messageId })
    .from(reports)
    .where(and(isNull(reports.resolvedAt), eq(sql`${messageTeamId}`, teamId)));
  return rows.flatMap(({ messageId }) => messageId ?? []);
}

/** Without `after` or `before`, returns the newest page. */
export async function listMessages(
  database: Database,
  teamId: string,
  userId: string,
  { after, before, afterDeletion, cursor, limit }: MessageQuery,
): Promise<MessagePage> {
  const { role } = await requireTeamMember(database, teamId, userId);
  const isCoach = isCoachRole(role);
  // Read before the rows, so that the page reflects everything up to the numbers it reports.
  const position = await getThreadPosition(database, teamId);
  const direction = after === undefined ? 'desc' : 'asc';

  const rows = await database
    .select({ ...messageColumns, isReported: isCoach ? isReported : sql<boolean>`false` })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.authorId))
    .where(
      and(
        eq(messages.teamId, teamId),
        lte(messages.sequenceNumber, position.sequenceNumber),
        after === undefined ? undefined : gt(messages.sequenceNumber, after),
        before === undefined ? undefined : lt(messages.sequenceNumber, before),
        createKeysetCondition(cursor, [messages.sequenceNumber], direction, sortKeySchema),
        // A coach must be able to act on a report, whoever they have blocked.
        isVisibleTo(userId, isCoach ? isReported : undefined),
      ),
    )
    .orderBy({ asc, desc }[direction](messages.sequenceNumber))
    .limit(limit + 1);
  const { data, nextCursor } = createPage(rows, limit, (row) => [row.sequenceNumber]);
  const deletions = after ? await listDeletions(database, teamId, afterDeletion) : [];

  return {
    data: (direction === 'asc' ? data : data.toReversed()).map(convertToMessage),
    nextCursor,
    deletedIds: deletions.filter((row) => row.sequenceNumber <= (after ?? 0)).map((row) => row.id),
    reportedIds: after && isCoach ? await listReportedIds(database, teamId) : [],
    latestSequenceNumber: position.sequenceNumber,
    latestDeletionNumber: position.deletionNumber,
    readSequenceNumber: await getReadSequenceNumber(database, teamId, userId),
  };
}
