import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigint,
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestampColumn } from '../columns.js';
import { users } from './accounts.js';
import { teams } from './teams.js';

export const mediaKindEnum = pgEnum('media_kind', ['video', 'voiceover', 'thumbnail', 'cut']);
export const mediaStatusEnum = pgEnum('media_status', [
  'uploading',
  'processing',
  'ready',
  'failed',
]);
export const mediaFailureCodeEnum = pgEnum('media_failure_code', [
  'unsupported_format',
  'unsupported_codec',
  'missing_track',
  'damaged_file',
  'too_long',
  'source_unavailable',
  'range_out_of_bounds',
  'quota_reached',
]);

/** One row for each file in the media directory. `id` is both the upload id and the storage key. */
export const mediaFiles = pgTable(
  'media_files',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: mediaKindEnum().notNull(),
    /** The uploader, for a cut the uploader of its source. Null after account deletion. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: mediaStatusEnum().notNull(),
    failureCode: mediaFailureCodeEnum(),
    sizeBytes: bigint({ mode: 'number' }).notNull(),
    contentType: text(),
    durationMs: integer(),
    width: integer(),
    height: integer(),
    createdAt: timestampColumn().notNull().defaultNow(),
    /** Until then an upload is kept although nothing uses it. Null once it has been used. */
    retainedUntil: timestampColumn(),

    // Source videos only.
    fileName: text(),
    teamId: uuid().references(() => teams.id, { onDelete: 'set null' }),
    thumbnailKey: uuid().references((): AnyPgColumn => mediaFiles.id),
    /** The owner deleted the video. Its file stays until the pending cuts have finished. */
    isDeleted: boolean().notNull().default(false),

    // Cuts only.
    sourceId: uuid().references((): AnyPgColumn => mediaFiles.id, { onDelete: 'set null' }),
    startMs: integer(),
    endMs: integer(),
  },
  (table) => [
    index('media_files_owner_index').on(table.ownerId, table.kind, table.createdAt, table.id),
    index('media_files_team_index').on(table.teamId),
    index('media_files_thumbnail_index').on(table.thumbnailKey),
    index('media_files_source_index').on(table.sourceId),
    check('media_files_failure_check', sql`(status = 'failed') = (failure_code is not null)`),
    check('media_files_range_check', sql`kind <> 'cut' or coalesce(start_ms < end_ms, false)`),
  ],
);

export type MediaFileRow = typeof mediaFiles.$inferSelect;
export type MediaFailureCode = (typeof mediaFailureCodeEnum.enumValues)[number];
