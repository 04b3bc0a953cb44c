import { and, desc, eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { items } from '../../db/schema/items.js';
import {
  createKeysetCondition,
  createPage,
  type Page,
  type PageQuery,
} from '../../lib/pagination.js';
import { createThumbnailUrl } from '../media/signed-url.js';
import type { SourceClip } from './schemas/lists.js';

/** The user's own clips of one source video, newest first. */
export async function listSourceClips(
  { config, database }: ServerContext,
  userId: string,
  sourceVideoId: string,
  { cursor, limit }: PageQuery,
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
