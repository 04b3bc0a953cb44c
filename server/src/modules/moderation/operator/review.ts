import { and, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { Database, Executor } from '../../../db/client.js';
import { users } from '../../../db/schema/accounts.js';
import { reports } from '../../../db/schema/moderation.js';

type OpenReport = typeof reports.$inferSelect & { authorName: string | null };

/** Child safety reports first, then the oldest. */
export async function listOpenReports(database: Database): Promise<OpenReport[]> {
  const rows = await database
    .select({ report: reports, authorName: users.displayName })
    .from(reports)
    .leftJoin(users, eq(users.id, reports.authorId))
    .where(isNull(reports.resolvedAt))
    .orderBy(desc(sql`${reports.reason} = 'child_safety'`), reports.createdAt);
  return rows.map(({ report, authorName }) => ({ ...report, authorName }));
}

/** Returns the number of open reports that matched `condition`. */
export async function resolveReports(executor: Executor, condition: SQL): Promise<number> {
  const { rowCount } = await executor
    .update(reports)
    .set({ resolvedAt: new Date() })
    .where(and(condition, isNull(reports.resolvedAt)));
  return rowCount ?? 0;
}

export async function dismissReport(database: Database, reportId: string): Promise<void> {
  if ((await resolveReports(database, eq(reports.id, reportId))) === 0) {
    throw new Error(`No open report has the id ${reportId}`);
  }
}
