import { sql } from 'drizzle-orm';
import { integer, pgEnum, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../columns.js';
import { users } from './accounts.js';
import { itemTypeEnum } from './items.js';
import { createMembershipForeignKey, teams } from './teams.js';

export const messageKindEnum = pgEnum('message_kind', ['text', 'notice']);

/**
 * A team's counters, created with its first message. A writer holds this row's lock until it
 * commits, which makes the numbers gapless and puts them in commit order.
 */
export const chatThreads = pgTable('chat_threads', {
  teamId: uuid()
    .primaryKey()
    .references(() => teams.id, { onDelete: 'cascade' }),
  sequenceNumber: integer().notNull().default(0),
  deletionNumber: integer().notNull().default(0),
});

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    teamId: uuid()
      .notNull()
      .references(() => teams.id, { onDelete: 'cascade' }),
    sequenceNumber: integer().notNull(),
    clientId: uuid().notNull(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    kind: messageKindEnum().notNull().default('text'),
    body: text().notNull(),
    itemType: itemTypeEnum(),
    /** Not a foreign key: the card of a deleted item stays in the thread, as unavailable. */
    itemId: uuid(),
    sentAt: timestampColumn()
      .notNull()
      .default(sql`clock_timestamp()`),
    /** Set when the message is deleted. */
    deletionNumber: integer(),
  },
  (table) => [
    uniqueIndex('messages_sequence_index').on(table.teamId, table.sequenceNumber),
    uniqueIndex('messages_client_index').on(table.authorId, table.clientId, table.teamId),
    uniqueIndex('messages_deletion_index')
      .on(table.teamId, table.deletionNumber)
      .where(sql`deletion_number is not null`),
  ],
);

export const readCursors = pgTable(
  'read_cursors',
  {
    teamId: uuid().notNull(),
    userId: uuid().notNull(),
    sequenceNumber: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.teamId, table.userId] }),
    createMembershipForeignKey('read_cursors_membership_fk', table),
  ],
);
