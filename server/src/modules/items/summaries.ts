import { and, eq, inArray, lt, or } from 'drizzle-orm';

import { itemChildren, items } from '../../db/schema/items.js';
import { playlistViews } from '../../db/schema/playlists.js';
import type { Page } from '../../lib/pagination.js';
import { ACCESS_LEVEL, selectAccessLevel } from './access.js';
import { createThumbnailUrl } from './clip-media.js';
import { commonColumns } from './columns.js';
import type { ItemContext } from './context.js';
import type { ItemSummary } from './schemas/summary.js';

const PLAN_THUMBNAIL_COUNT = 4;

/** The readable items among `ids`. A plan or playlist has no children yet. */
async function findSummaries(
  context: ItemContext,
  userId: string,
  ids: string[],
): Promise<Map<string, ItemSummary>> {
  const rows = await context.database
    .select({ ...commonColumns, preview: items.preview, accessLevel: selectAccessLevel(userId) })
    .from(items)
    .where(inArray(items.id, ids));

  const summaries = new Map<string, ItemSummary>();
  for (const { preview, accessLevel, voiceoverKey, ...row } of rows) {
    if (accessLevel === ACCESS_LEVEL.none) continue;
    // Holds the fields of every type; the response schema drops those of the other types.
    const fields = {
      ...row,
      canEdit: accessLevel >= ACCESS_LEVEL.edit,
      hasVoiceover: voiceoverKey !== null,
      thumbnailUrl: createThumbnailUrl(context.config, row.thumbnailKey),
      drawings: [],
      clipCount: 0,
      watchedCount: 0,
      durationMs: 0,
    };
    const summary: ItemSummary = { ...fields, ...preview };
    if (summary.itemType === 'plan' && accessLevel < ACCESS_LEVEL.member) summary.date = null;
    summaries.set(row.id, summary);
  }
  return summaries;
}

function addChild(parent: ItemSummary, child: ItemSummary, isWatched: boolean): void {
  if (parent.itemType === 'plan' && child.itemType === 'drawing') parent.drawings.push(child);
  if (parent.itemType === 'playlist' && child.itemType === 'clip') {
    parent.clipCount += 1;
    if (isWatched) parent.watchedCount += 1;
    parent.durationMs += child.durationMs;
    parent.thumbnailKey ??= child.thumbnailKey;
    parent.thumbnailUrl ??= child.thumbnailUrl;
  }
}

/** The summaries of those `ids` that the user may read, in two queries. */
export async function getItemSummaries(
  context: ItemContext,
  userId: string,
  ids: string[],
): Promise<Map<string, ItemSummary>> {
  if (ids.length === 0) return new Map();
  const links = await context.database
    .select({
      parentId: itemChildren.parentId,
      childId: itemChildren.childId,
      watchedAt: playlistViews.watchedAt,
    })
    .from(itemChildren)
    .leftJoin(
      playlistViews,
      and(
        eq(playlistViews.playlistId, itemChildren.parentId),
        eq(playlistViews.userId, userId),
        eq(playlistViews.clipId, itemChildren.childId),
      ),
    )
    .where(
      and(
        inArray(itemChildren.parentId, ids),
        or(eq(itemChildren.childType, 'clip'), lt(itemChildren.position, PLAN_THUMBNAIL_COUNT)),
      ),
    )
    .orderBy(itemChildren.position);
  const summaries = await findSummaries(context, userId, [
    ...new Set([...ids, ...links.map((link) => link.childId)]),
  ]);

  for (const { parentId, childId, watchedAt } of links) {
    const parent = summaries.get(parentId);
    const child = summaries.get(childId);
    if (parent && child) addChild(parent, child, watchedAt !== null);
  }
  const requestedIds = new Set(ids);
  return new Map([...summaries].filter(([id]) => requestedIds.has(id)));
}

/** Replaces a page of ids with their summaries. */
export async function summarizePage(
  context: ItemContext,
  userId: string,
  page: Page<{ id: string }>,
): Promise<Page<ItemSummary>> {
  const summaries = await getItemSummaries(
    context,
    userId,
    page.data.map((row) => row.id),
  );
  return { ...page, data: page.data.flatMap((row) => summaries.get(row.id) ?? []) };
}
