import { isNotNull, sql } from 'drizzle-orm';
import {
  boolean,
  check,
  customType,
  type ExtraConfigColumn,
  index,
  type IndexBuilder,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import type { ItemContent, ItemPreview } from '../../modules/items/schemas/content.js';
import type { Frame } from '../../modules/items/schemas/shape.js';
import { timestampColumn } from '../columns.js';
import { users } from './accounts.js';
import { mediaFiles } from './media.js';
import { sportEnum } from './teams.js';

export const itemTypeEnum = pgEnum('item_type', ['drawing', 'plan', 'clip', 'playlist']);
export const drawingKindEnum = pgEnum('drawing_kind', ['drill', 'system']);

export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** For a column that is null in most rows. */
function createSparseIndex(name: string, column: ExtraConfigColumn): IndexBuilder {
  return index(name).on(column).where(isNotNull(column));
}

/** What a save replaces and a revision keeps. The media columns are null except for clips. */
const versionColumns = {
  title: text().notNull(),
  sport: sportEnum().notNull(),
  description: text().notNull(),
  tags: text().array().notNull(),
  // Not jsonb: no query filters on it, and converting a drawing back to text is slow.
  content: json().$type<ItemContent>().notNull(),
  sourceVideoId: uuid(),
  videoKey: uuid().references(() => mediaFiles.id),
  voiceoverKey: uuid().references(() => mediaFiles.id),
  thumbnailKey: uuid().references(() => mediaFiles.id),
  videoUploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
  updatedById: uuid().references(() => users.id, { onDelete: 'set null' }),
  updatedAt: timestampColumn().notNull().defaultNow(),
};

export const items = pgTable(
  'items',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    itemType: itemTypeEnum().notNull(),
    ...versionColumns,
    createdAt: timestampColumn().notNull().defaultNow(),

    // Derived from the version on every write, so that lists never read `content`.
    kind: drawingKindEnum(),
    preview: json().$type<ItemPreview>().notNull(),
    firstFrame: json().$type<Frame>(),
    foldedTags: text().array().notNull(),
    /** Not indexed: a search covers one library, which is faster to scan than a global index. */
    searchVector: tsvector().notNull(),

    /** With a null `creditedUserId`, the credit goes to a deleted account. */
    hasCredit: boolean().notNull().default(false),
    creditedUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The chain of items that this one was copied from, so the operator can find every copy. */
    ancestorIds: uuid().array().notNull().default([]),
    /** When the owner confirmed that the people in this clip agreed to its publication. */
    videoConsentAt: timestampColumn(),
    takenDownAt: timestampColumn(),
  },
  (table) => [
    index('items_library_index').on(table.ownerId, table.updatedAt, table.id),
    index('items_library_type_index').on(table.ownerId, table.itemType, table.kind),
    index('items_updated_by_index').on(table.updatedById),
    createSparseIndex('items_credited_user_index', table.creditedUserId),
    createSparseIndex('items_video_uploader_index', table.videoUploaderId),
    createSparseIndex('items_source_video_index', table.sourceVideoId),
    createSparseIndex('items_video_key_index', table.videoKey),
    createSparseIndex('items_voiceover_key_index', table.voiceoverKey),
    createSparseIndex('items_thumbnail_key_index', table.thumbnailKey),
    check('items_kind_check', sql`(item_type = 'drawing') = (kind is not null)`),
  ],
);

/** The ids in a plan's blocks or a playlist. `childId` may name a deleted or unknown item. */
export const itemChildren = pgTable(
  'item_children',
  {
    parentId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    childId: uuid().notNull(),
    /** The type that the parent's field requires. An item of another type is not a child. */
    childType: itemTypeEnum().notNull(),
    position: smallint().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.parentId, table.childType, table.childId] }),
    index('item_children_child_index').on(table.childId),
  ],
);

export const itemRevisions = pgTable(
  'item_revisions',
  {
    id: uuid().primaryKey().defaultRandom(),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    ...versionColumns,
    overwrittenById: uuid().references(() => users.id, { onDelete: 'set null' }),
    overwrittenAt: timestampColumn().notNull(),
  },
  (table) => [
    index('item_revisions_item_index').on(table.itemId, table.updatedAt),
    index('item_revisions_updated_by_index').on(table.updatedById),
    index('item_revisions_overwritten_by_index').on(table.overwrittenById),
    createSparseIndex('item_revisions_video_uploader_index', table.videoUploaderId),
    createSparseIndex('item_revisions_source_video_index', table.sourceVideoId),
    createSparseIndex('item_revisions_video_key_index', table.videoKey),
    createSparseIndex('item_revisions_voiceover_key_index', table.voiceoverKey),
    createSparseIndex('item_revisions_thumbnail_key_index', table.thumbnailKey),
  ],
);

/** Stops an offline phone from recreating an item that was deleted. */
export const itemTombstones = pgTable('item_tombstones', { id: uuid().primaryKey() });

export type ItemRow = typeof items.$inferSelect;
export type ClipMedia = Pick<
  ItemRow,
  'sourceVideoId' | 'videoKey' | 'voiceoverKey' | 'thumbnailKey' | 'videoUploaderId'
>;
export type ItemVersion = ClipMedia &
  Pick<ItemRow, 'title' | 'sport' | 'description' | 'tags' | 'content'>;
