import { and, eq, inArray } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { getFirstRow } from '../../db/rows.js';
import { messages } from '../../db/schema/chat.js';
import { reports } from '../../db/schema/moderation.js';
import { ApiError, createValidationError } from '../../lib/api-error.js';
import { requireMessage } from '../chat/guards.js';
import { publishReportChange } from '../chat/signals.js';
import type { CopyIds } from '../items/copy-items.js';
import { requireItemAccess } from '../items/guards.js';
import { enqueuePush } from '../notifications/push-job.js';
import { requireTeamMember } from '../teams/guards.js';
import type { Report, ReportBody } from './schemas.js';

type ReportTarget = Pick<
  typeof reports.$inferInsert,
  'itemId' | 'messageId' | 'authorId' | 'excerpt'
> & {
  /** The team of a message. */
  teamId?: string;
};

async function getItemTarget(
  database: Database,
  userId: string,
  itemId: string,
): Promise<ReportTarget> {
  const { ownerId, title, description } = await requireItemAccess(database, userId, itemId, 'read');
  return { itemId, authorId: ownerId, excerpt: `${title}\n${description}`.trim() };
}

async function getMessageTarget(
  database: Database,
  userId: string,
  messageId: string,
): Promise<ReportTarget> {
  const message = await requireMessage(database, messageId);
  await requireTeamMember(database, message.teamId, userId);
  return { messageId, teamId: message.teamId, authorId: message.authorId, excerpt: message.body };
}

/** A user has one report per target, so a repeated request returns the first. */
export async function createReport(
  database: Database,
  reporterId: string,
  body: ReportBody,
): Promise<Report> {
  const { targetType, targetId, reason, details } = body;
  const targetColumn = targetType === 'item' ? reports.itemId : reports.messageId;
  const isSameReport = and(eq(targetColumn, targetId), eq(reports.reporterId, reporterId));

  // An item that the user has reported is hidden from them, so its access check would now fail.
  if ((await database.$count(reports, isSameReport)) === 0) {
    const getTarget = targetType === 'item' ? getItemTarget : getMessageTarget;
    const { teamId, ...target } = await getTarget(database, reporterId, targetId);
    if (target.authorId === reporterId) {
      throw createValidationError('targetId', `expected another user's ${targetType}`);
    }
    await database.transaction(async (transaction) => {
      const [report] = await transaction
        .insert(reports)
        .values({ ...target, reporterId, reason, details })
        .onConflictDoNothing()
        .returning({ id: reports.id });
      if (!report || !teamId) return;
      await publishReportChange(transaction, teamId);
      await enqueuePush(transaction, { subject: 'report', teamId, reportId: report.id });
    });
  }
  return getFirstRow(await database.select().from(reports).where(isSameReport));
}

/** Undoes a report, which shows the content to the reporter again. */
export async function withdrawReport(
  database: Database,
  reporterId: string,
  reportId: string,
): Promise<void> {
  const [report] = await database
    .delete(reports)
    .where(and(eq(reports.id, reportId), eq(reports.reporterId, reporterId)))
    .returning();
  if (!report) throw new ApiError('not_found', `The caller has no report ${reportId}`);
  if (!report.messageId) return;
  const [message] = await database.select().from(messages).where(eq(messages.id, report.messageId));
  if (message) await publishReportChange(database, message.teamId);
}

/**
 * Repeats each report for the copy that replaces its item in a team's library, so that the copy is
 * hidden from the reporter and reaches the operator too.
 */
export async function copyReports(transaction: Transaction, copyIds: CopyIds): Promise<void> {
  const originals = await transaction
    .select()
    .from(reports)
    .where(inArray(reports.itemId, [...copyIds.keys()]));
  const copies = originals.map((report) => ({
    ...report,
    id: undefined,
    itemId: report.itemId && copyIds.get(report.itemId),
  }));
  if (copies.length > 0) await transaction.insert(reports).values(copies);
}
