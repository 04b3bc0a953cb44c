import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context.js';
import { cachePreparedQuery } from '../../db/prepared-query.js';
import { items } from '../../db/schema/items.js';
import { createThumbnailUrl } from '../media/signed-url.js';
import { ACCESS_LEVEL, hasStaffShare, selectAccessLevel } from './access.js';
import { getChildReferences } from './children.js';
import { clipVideoColumn, commonColumns, framesColumn, selectDisplayName } from './columns.js';
import { requireAccessLevel, throwMissingItem } from './guards.js';
import type { ItemContent, ItemPreview } from './schemas/content.js';
import type { Item, ItemChild } from './schemas/item.js';
import { removeTeamDetails } from './team-details.js';

type Drawing = { itemType: 'drawing' };
type ContentWithoutFrames = Exclude<ItemContent, Drawing> | Extract<ItemPreview, Drawing>;

interface Detail {
  /** A plan or playlist has no children yet. */
  item: Item;
  accessLevel: number;
  isCoachesOnly: boolean;
}

const getDetailsQuery = cachePreparedQuery((executor) =>
  executor
    .select({
      ...commonColumns,
      description: items.description,
      createdAt: items.createdAt,
      // A drawing's preview is its content without the frames, which then need no parsing.
      content: sql<ContentWithoutFrames>`case when ${items.itemType} = 'drawing' then ${items.preview} else ${items.content} end`,
      frames: framesColumn,
      sourceVideoId: items.sourceVideoId,
      videoKey: items.videoKey,
      video: clipVideoColumn,
      hasCredit: items.hasCredit,
      authorName: selectDisplayName(items.creditedUserId),
      accessLevel: selectAccessLevel(sql.placeholder('userId')),
      isCoachesOnly: hasStaffShare,
    })
    .from(items)
    .where(eq(items.id, sql`any(${sql.placeholder('ids')})`))
    .prepare('select_item_details'),
);

async function findDetails(
  context: ServerContext,
  userId: string,
  ids: string[],
): Promise<Detail[]> {
  const rows = await getDetailsQuery(context.database).execute({ userId, ids });
  return rows.map(({ content, accessLevel, isCoachesOnly, hasCredit, authorName, ...row }) => {
    const canEdit = accessLevel >= ACCESS_LEVEL.edit;
    // Holds the fields of every type; the response schema drops those of the other types.
    const fields = {
      canEdit,
      credit: hasCredit ? { authorName } : null,
      sourceVideoId: canEdit ? row.sourceVideoId : null,
      thumbnailUrl: createThumbnailUrl(context.config, row.thumbnailKey),
      drawings: [],
      clips: [],
      children: [],
    };
    const isPublicPlan = content.itemType === 'plan' && accessLevel < ACCESS_LEVEL.member;
    const visibleContent = isPublicPlan ? removeTeamDetails(content) : content;
    return { item: Object.assign(row, fields, visibleContent), accessLevel, isCoachesOnly };
  });
}

function getChildStatus(child: Detail | undefined): ItemChild['status'] {
  if (!child) return 'removed';
  if (child.accessLevel >= ACCESS_LEVEL.read) return 'readable';
  return child.isCoachesOnly ? 'coaches_only' : 'not_shared';
}

/** The item with the children that the user may read. Throws 403, 404 or 410. */
export async function getItem(
  context: ServerContext,
  userId: string,
  itemId: string,
): Promise<Item> {
  const [detail] = await findDetails(context, userId, [itemId]);
  if (!detail) return throwMissingItem(context.database, itemId);
  requireAccessLevel({ id: itemId, accessLevel: detail.accessLevel }, 'read');

  const { item } = detail;
  if (item.itemType === 'drawing' || item.itemType === 'clip') return item;

  const references = getChildReferences(item);
  const candidates = await findDetails(
    context,
    userId,
    references.map(({ childId }) => childId),
  );
  const childDetails = candidates.filter(({ item: { id, itemType } }) =>
    references.some(({ childId, childType }) => childId === id && childType === itemType),
  );
  const detailsById = new Map(childDetails.map((child) => [child.item.id, child]));
  const children = references.map(({ childId }) => ({
    id: childId,
    status: getChildStatus(detailsById.get(childId)),
  }));
  const readableItems = children.flatMap(({ id, status }) =>
    status === 'readable' ? (detailsById.get(id)?.item ?? []) : [],
  );
  const clips = readableItems.filter((child) => child.itemType === 'clip');

  if (item.itemType === 'plan') {
    const drawings = readableItems.filter((child) => child.itemType === 'drawing');
    return { ...item, drawings, clips, children };
  }
  // A plan shows "Drill removed", but a deleted clip simply leaves its playlists.
  return {
    ...item,
    clips,
    clipIds: item.clipIds.filter((clipId) => detailsById.has(clipId)),
    children: children.filter(({ status }) => status !== 'removed'),
  };
}
