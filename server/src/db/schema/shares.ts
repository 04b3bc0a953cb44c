import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../columns.js';
import { users } from './accounts.js';
import { items } from './items.js';
import { levelEnum, teams } from './teams.js';

export const audienceEnum = pgEnum('audience', ['staff', 'team', 'public']);

export const shares = pgTable(
  'shares',
  {
    id: uuid().primaryKey().defaultRandom(),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    /** Null for the public share. */
    teamId: uuid().references(() => teams.id, { onDelete: 'cascade' }),
    audience: audienceEnum().notNull(),
    level: levelEnum(),
    createdAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('shares_item_team_index').on(table.itemId, table.teamId),
    uniqueIndex('shares_item_public_index')
      .on(table.itemId)
      .where(sql`team_id is null`),
    index('shares_team_library_index')
      .on(table.teamId, table.createdAt, table.itemId)
      .where(sql`team_id is not null`),
    check('shares_team_check', sql`(audience = 'public') = (team_id is null)`),
    check('shares_level_check', sql`(audience = 'public') = (level is not null)`),
  ],
);

export const savedCopies = pgTable(
  'saved_copies',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    originItemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    /** The row outlives the copy, so that saving again does not count twice. */
    copyItemId: uuid().references(() => items.id, { onDelete: 'set null' }),
    savedAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex('saved_copies_origin_user_index').on(table.originItemId, table.userId),
    index('saved_copies_user_index').on(table.userId),
    index('saved_copies_copy_index').on(table.copyItemId),
    index('saved_copies_saved_at_index').on(table.savedAt),
  ],
);

export type ShareRow = typeof shares.$inferSelect;
