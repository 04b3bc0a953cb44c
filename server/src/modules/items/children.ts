import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { itemChildren, items } from '../../db/schema/items.js';
import type { ItemContent } from './schemas/content.js';

interface ChildReference {
  childId: string;
  childType: 'drawing' | 'clip';
}

/** Joins `itemChildren` to the child's row of `items`. */
export const childJoinCondition = and(
  eq(items.id, itemChildren.childId),
  eq(items.itemType, itemChildren.childType),
);

function createReferences(
  childType: ChildReference['childType'],
  ids: (string | null | undefined)[],
): ChildReference[] {
  return [...new Set(ids)].flatMap((childId) => (childId ? [{ childId, childType }] : []));
}

/** Each child once, in the parent's order, with a plan's drawings before its clips. */
export function getChildReferences(content: ItemContent): ChildReference[] {
  if (content.itemType === 'playlist') return createReferences('clip', content.clipIds);
  if (content.itemType !== 'plan') return [];
  return [
    ...createReferences(
      'drawing',
      content.blocks.map((block) => block.drawingId),
    ),
    ...createReferences(
      'clip',
      content.blocks.map((block) => block.clipId),
    ),
  ];
}

/** A condition on `items` for the referenced items that have the expected type. */
export function matchChildren(references: ChildReference[]): SQL | undefined {
  const matchType = (type: ChildReference['childType']): SQL | undefined => {
    const ids = references
      .filter(({ childType }) => childType === type)
      .map(({ childId }) => childId);
    return and(eq(items.itemType, type), inArray(items.id, ids));
  };
  return or(matchType('drawing'), matchType('clip'));
}

/** Replaces every child id. Where `mapId` gives null, a block loses its link and a playlist the clip. */
export function mapChildIds<Content extends ItemContent>(
  content: Content,
  mapId: (childId: string) => string | null,
): Content {
  if (content.itemType === 'playlist') {
    return { ...content, clipIds: content.clipIds.flatMap((clipId) => mapId(clipId) ?? []) };
  }
  if (content.itemType !== 'plan') return content;
  const blocks = content.blocks.map((block) => ({
    ...block,
    drawingId: block.drawingId && mapId(block.drawingId),
    clipId: block.clipId && mapId(block.clipId),
  }));
  return { ...content, blocks };
}

/** Replaces the rows of `parentId` in `itemChildren` with the references in `content`. */
export async function writeChildLinks(
  transaction: Transaction,
  parentId: string,
  content: ItemContent,
): Promise<void> {
  if (content.itemType !== 'plan' && content.itemType !== 'playlist') return;
  await transaction.delete(itemChildren).where(eq(itemChildren.parentId, parentId));
  const links = getChildReferences(content).map((child, position) => ({ ...child, position }));
  // One parameter, because building a statement with four for every child is slower than running it.
  await transaction.execute(sql`
    insert into item_children (parent_id, child_id, child_type, position)
    select ${parentId}::uuid, link.* from json_to_recordset(${JSON.stringify(links)})
      as link("childId" uuid, "childType" item_type, position smallint)
  `);
}
