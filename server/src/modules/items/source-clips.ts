import { and, desc, eq, sql } from 'drizzle-orm';

import { items } from '../../db/schema/items.js';
import { createKeysetCondition, createPage, type Page } from '../../lib/pagination.js';
import { createThumbnailUrl } from './clip-media.js';
import type { ItemContext } from './context.js';
import type { ItemListQuery, SourceClip } from './schemas/lists.js';

/** The user's own clips of one source video, newest first. */
export async function listSourceClips(
  { config, database }: ItemContext,
  userId: string,
  sourceVideoId: string,
  { cursor, limit }: Pick<ItemListQuery, 'cursor' | 'limit'>,
): Promise<Page<SourceClip>> {
  const rows = await database
    .select({
      id: items.id,
      title: items.title,
      startMs: sql<number>`(${items.content} ->> 'startMs')::int`,
      endMs: sql<number>`(${items.content} ->> 'endMs')::int`,
      voiceoverKey: items.voiceoverKey,
      thumbnailKey: items.thumbnailKey,
      createdAt: items.createdAt,
    })
    .from(items)
    .where(
      and(
        eq(items.sourceVideoId, sourceVideoId),
        eq(items.ownerId, userId),
        createKeysetCondition(cursor, [items.createdAt, items.id], 'desc'),
      ),
    )
    .orderBy(desc(items.createdAt), desc(items.id))
    .limit(limit + 1);
  const page = createPage(rows, limit, (row) => [row.createdAt, row.id]);
  const data = page.data.map((row) => ({
    ...row,
    thumbnailUrl: createThumbnailUrl(config, row.thumbnailKey),
  }));
  return { ...page, data };
}
