import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { timestampColumn } from '../columns.js';
import { users } from './accounts.js';
import { items } from './items.js';

/** A watched mark: the user has watched the clip as part of the playlist. */
export const playlistViews = pgTable(
  'playlist_views',
  {
    playlistId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    clipId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    watchedAt: timestampColumn().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.playlistId, table.userId, table.clipId] }),
    index('playlist_views_user_index').on(table.userId),
    index('playlist_views_clip_index').on(table.clipId),
  ],
);

export type PlaylistViewRow = typeof playlistViews.$inferSelect;
