import { and, eq, lt, or, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { cachePreparedQuery } from '../../db/prepared-query.js';
import { itemChildren, items } from '../../db/schema/items.js';
import { playlistViews } from '../../db/schema/playlists.js';
import type { Page } from '../../lib/pagination.js';
import { createThumbnailUrl } from '../media/signed-url.js';
import { ACCESS_LEVEL, selectAccessLevel } from './access.js';
import { commonColumns, firstFrameColumn } from './columns.js';
import type { ItemSummary } from './schemas/summary.js';

const PLAN_THUMBNAIL_COUNT = 3;

const userIdPlaceholder = sql.placeholder('userId');
const anyOfIds = sql`any(${sql.placeholder('ids')})`;

const getLinksQuery = cachePreparedQuery((executor) =>
  executor
    .select({
      parentId: itemChildren.parentId,
      childId: itemChildren.childId,
      isWatched: sql<boolean>`${playlistViews.clipId} is not null`,
    })
    .from(itemChildren)
    .leftJoin(
      playlistViews,
      and(
        eq(playlistViews.playlistId, itemChildren.parentId),
        eq(playlistViews.userId, userIdPlaceholder),
        eq(playlistViews.clipId, itemChildren.childId),
      ),
    )
    .where(
      and(
        eq(itemChildren.parentId, anyOfIds),
        or(eq(itemChildren.childType, 'clip'), lt(itemChildren.position, PLAN_THUMBNAIL_COUNT)),
      ),
    )
    .orderBy(itemChildren.position)
    .prepare('select_summary_links'),
);

const getRowsQuery = cachePreparedQuery((executor) =>
  executor
    .select({
      ...commonColumns,
      preview: items.preview,
      firstFrame: firstFrameColumn,
      accessLevel: selectAccessLevel(userIdPlaceholder),
    })
    .from(items)
    .where(eq(items.id, anyOfIds))
    .prepare('select_summary_rows'),
);

type SummaryRow = Awaited<ReturnType<ReturnType<typeof getRowsQuery>['execute']>>[number];

/** Has no children and no thumbnail URL yet. */
function createSummary(row: SummaryRow): ItemSummary {
  // Holds the fields of every type; the response schema drops those of the other types. With
  // hundreds of rows a request, Object.assign is several times faster here than spreading.
  const fields = {
    canEdit: row.accessLevel >= ACCESS_LEVEL.edit,
    hasVoiceover: row.voiceoverKey !== null,
    thumbnailUrl: null,
    drawings: [],
    clipCount: 0,
    watchedCount: 0,
    durationMs: 0,
  };
  const summary: ItemSummary = Object.assign(fields, row, row.preview);
  if (summary.itemType === 'plan' && row.accessLevel < ACCESS_LEVEL.member) summary.date = null;
  return summary;
}

function addChild(parent: ItemSummary, child: ItemSummary, isWatched: boolean): void {
  if (parent.itemType === 'plan' && child.itemType === 'drawing') parent.drawings.push(child);
  if (parent.itemType === 'playlist' && child.itemType === 'clip') {
    parent.clipCount += 1;
    if (isWatched) parent.watchedCount += 1;
    parent.durationMs += child.durationMs;
    parent.thumbnailKey ??= child.thumbnailKey;
  }
}

/** The summaries of those `ids` that the user may read, in two queries. */
export async function getItemSummaries(
  { config, database }: ServerContext,
  userId: string,
  ids: string[],
): Promise<Map<string, ItemSummary>> {
  if (ids.length === 0) return new Map();
  const links = await getLinksQuery(database).execute({ userId, ids });
  const rows = await getRowsQuery(database).execute({
    userId,
    ids: [...new Set([...ids, ...links.map((link) => link.childId)])],
  });
  const readableRows = rows.filter((row) => row.accessLevel > ACCESS_LEVEL.none);
  const summaries = new Map(readableRows.map((row) => [row.id, createSummary(row)]));

  for (const { parentId, childId, isWatched } of links) {
    const parent = summaries.get(parentId);
    const child = summaries.get(childId);
    if (parent && child) addChild(parent, child, isWatched);
  }
  const requestedSummaries = ids.flatMap((id) => summaries.get(id) ?? []);
  for (const summary of requestedSummaries) {
    if (summary.itemType === 'clip' || summary.itemType === 'playlist') {
      summary.thumbnailUrl = createThumbnailUrl(config, summary.thumbnailKey);
    }
  }
  return new Map(requestedSummaries.map((summary) => [summary.id, summary]));
}

/** Replaces a page of ids with their summaries. */
export async function summarizePage(
  context: ServerContext,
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
