import { sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { items } from '../../db/schema/items.js';
import { RawJson } from '../../lib/raw-json.js';
import type { ClipVideo } from './schemas/item.js';
import type { VideoStatus } from './schemas/summary.js';

/** Null when `userId` is null, as it is after that account's deletion. */
export function selectDisplayName<Name extends string | null = string | null>(
  userId: AnyColumn,
): SQL<Name> {
  // Nested, because Drizzle omits the table name of a column at the top level of a selection.
  const condition = sql`named_user.id = ${userId}`;
  return sql`(select named_user.display_name from users named_user where ${condition})`;
}

export const firstFrameColumn = sql`${items.firstFrame}::text`.mapWith(
  (text: string) => new RawJson(text),
);

/** `frames` is the only array of a drawing's content. `content -> 'frames'` would parse every point. */
function extractFrames(content: string): RawJson {
  return new RawJson(content.slice(content.indexOf('['), content.lastIndexOf(']') + 1));
}

export const framesColumn =
  sql`case when ${items.itemType} = 'drawing' then ${items.content}::text end`.mapWith(
    extractFrames,
  );

const videoStatusColumn = sql<VideoStatus>`(
  select cut.status from media_files cut where cut.id = items.video_key
)`;

export const clipVideoColumn = sql<ClipVideo>`(
  select json_build_object(
    'width', cut.width, 'height', cut.height,
    'sizeBytes', cut.size_bytes, 'failureCode', cut.failure_code
  )
  from media_files cut where cut.id = items.video_key
)`;

/** The columns that summaries and details both read. */
export const commonColumns = {
  id: items.id,
  ownerId: items.ownerId,
  ownerName: selectDisplayName<string>(items.ownerId),
  title: items.title,
  sport: items.sport,
  tags: items.tags,
  updatedAt: items.updatedAt,
  voiceoverKey: items.voiceoverKey,
  thumbnailKey: items.thumbnailKey,
  videoStatus: videoStatusColumn,
};
