import { sql } from 'drizzle-orm';
import {
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestampColumn } from '../columns.js';
import { users } from './accounts.js';

export const reportReasonEnum = pgEnum('report_reason', [
  'child_safety',
  'harassment',
  'inappropriate',
  'privacy',
  'copyright',
  'spam',
  'other',
]);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the reporter's account is deleted; the operator still has to handle the report. */
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    // The author and text are recorded, and the target is no foreign key, so that deleting the
    // content does not void the report.
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    excerpt: text().notNull(),
    itemId: uuid(),
    messageId: uuid(),
    reason: reportReasonEnum().notNull(),
    details: text().notNull(),
    createdAt: timestampColumn().notNull().defaultNow(),
    resolvedAt: timestampColumn(),
  },
  (table) => [
    uniqueIndex('reports_item_index').on(table.itemId, table.reporterId),
    uniqueIndex('reports_message_index').on(table.messageId, table.reporterId),
    index('reports_reporter_index').on(table.reporterId),
    index('reports_author_index').on(table.authorId),
    check('reports_target_check', sql`num_nonnulls(item_id, message_id) = 1`),
  ],
);

export const userBlocks = pgTable(
  'user_blocks',
  {
    blockerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    blockedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('user_blocks_blocked_index').on(table.blockedId),
    check('user_blocks_self_check', sql`blocker_id <> blocked_id`),
  ],
);
