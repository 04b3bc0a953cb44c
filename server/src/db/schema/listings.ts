import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../columns.js';
import { drawingKindEnum, itemTypeEnum, tsvector } from './items.js';
import { shares } from './shares.js';
import { levelEnum, sportEnum } from './teams.js';

/**
 * One narrow row per public share, with copies of the columns that Discover filters and sorts by.
 * A filtered feed skips many rows, and looking each one up in `items` would take most of its time.
 */
export const listings = pgTable(
  'listings',
  {
    itemId: uuid().primaryKey(),
    shareId: uuid()
      .notNull()
      .unique('listings_share_id_unique')
      .references(() => shares.id, { onDelete: 'cascade' }),
    level: levelEnum().notNull(),
    publishedAt: timestampColumn().notNull(),
    /** The number of coaches who have saved the item. */
    saveCount: integer().notNull(),
    itemType: itemTypeEnum().notNull(),
    kind: drawingKindEnum(),
    sport: sportEnum().notNull(),
    foldedTags: text().array().notNull(),
    searchVector: tsvector().notNull(),
  },
  (table) => [
    index('listings_newest_index').on(table.publishedAt, table.itemId),
    index('listings_most_saved_index').on(table.saveCount, table.publishedAt, table.itemId),
    index('listings_type_index').on(table.itemType, table.sport, table.publishedAt, table.itemId),
    index('listings_kind_index').on(table.kind, table.sport, table.publishedAt, table.itemId),
    index('listings_level_index').on(table.level, table.publishedAt, table.itemId),
    index('listings_tags_index').using('gin', table.foldedTags),
    index('listings_search_index').using('gin', table.searchVector),
  ],
);
