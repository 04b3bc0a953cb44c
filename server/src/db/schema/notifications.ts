import { pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from './accounts.js';
import { createMembershipForeignKey } from './teams.js';

export const pushPlatformEnum = pgEnum('push_platform', ['ios', 'android']);

/** A token belongs to a session, so whatever ends the session also stops its notifications. */
export const pushTokens = pgTable('push_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  token: text().notNull().unique(),
  platform: pushPlatformEnum().notNull(),
});

export const teamMutes = pgTable(
  'team_mutes',
  { teamId: uuid().notNull(), userId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.teamId, table.userId] }),
    createMembershipForeignKey('team_mutes_membership_fk', table),
  ],
);

export type PushTokenRow = typeof pushTokens.$inferSelect;
