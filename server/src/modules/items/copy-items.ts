import { randomUUID } from 'node:crypto';
import { getTableColumns, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { items, type ItemRow } from '../../db/schema/items.js';
import { selectCoachAccessLevel, type AccessibleItem } from './access.js';
import { getChildReferences, mapChildIds, matchChildren, writeChildLinks } from './children.js';
import { createVersionValues } from './versions.js';

/** Maps an original's id to its copy's. */
export type CopyIds = Map<string, string>;

/** `reference` keeps the link to the original child; `omit` removes the link. */
export type ChildAction = 'copy' | 'reference' | 'omit';

interface CopyOptions {
  originals: ItemRow[];
  newOwnerId: string;
  /** The user whose access level as a coach `getChildAction` receives. */
  readerId: string;
  getChildAction: (child: AccessibleItem) => ChildAction;
}

/** The id of the copy of the item in `column`, or that item's own id when it has no copy. */
export function selectCopyId(column: AnyColumn, copyIds: CopyIds): SQL<string> {
  const copyIdsJson = JSON.stringify(Object.fromEntries(copyIds));
  return sql`coalesce((${copyIdsJson}::jsonb ->> ${column}::text)::uuid, ${column})`;
}

/** A copy credits the first author, however often it is copied, but never its own owner. */
function getCredit(
  original: ItemRow,
  newOwnerId: string,
): Pick<ItemRow, 'hasCredit' | 'creditedUserId'> {
  const authorId = original.hasCredit ? original.creditedUserId : original.ownerId;
  return authorId === newOwnerId
    ? { hasCredit: false, creditedUserId: null }
    : { hasCredit: true, creditedUserId: authorId };
}

/**
 * Copies items with their children. Media files are immutable, so a clip's copy shares them; it
 * never refers to the source video.
 */
export async function copyItems(
  transaction: Transaction,
  { originals, newOwnerId, readerId, getChildAction }: CopyOptions,
): Promise<CopyIds> {
  const references = originals.flatMap((original) => getChildReferences(original.content));
  // A player could otherwise own any item of their team, by duplicating a plan that refers to it.
  const children = await transaction
    .select({ ...getTableColumns(items), accessLevel: selectCoachAccessLevel(readerId) })
    .from(items)
    .where(matchChildren(references));
  const omittedIds = new Set(
    children.filter((child) => getChildAction(child) === 'omit').map((child) => child.id),
  );
  const copiedChildren = children.filter((child) => getChildAction(child) === 'copy');

  const originalsById = new Map([...copiedChildren, ...originals].map((item) => [item.id, item]));
  const pairs = [...originalsById.values()].map((original) => ({ original, id: randomUUID() }));
  const copyIds: CopyIds = new Map(pairs.map(({ original, id }) => [original.id, id]));

  for (const { original, id } of pairs) {
    const content = mapChildIds(original.content, (childId) =>
      omittedIds.has(childId) ? null : (copyIds.get(childId) ?? childId),
    );
    await transaction.insert(items).values({
      ...createVersionValues({ ...original, content, sourceVideoId: null }),
      ...getCredit(original, newOwnerId),
      id,
      ownerId: newOwnerId,
      itemType: original.itemType,
      updatedById: newOwnerId,
      ancestorIds: [...original.ancestorIds, original.id],
      takenDownAt: original.takenDownAt,
    });
    await writeChildLinks(transaction, id, content);
  }
  return copyIds;
}

/** Copies one item with its children and returns the copy's id. */
export async function copyItem(
  transaction: Transaction,
  original: ItemRow,
  newOwnerId: string,
  getChildAction: CopyOptions['getChildAction'],
): Promise<string> {
  const copyIds = await copyItems(transaction, {
    originals: [original],
    newOwnerId,
    readerId: newOwnerId,
    getChildAction,
  });
  const copyId = copyIds.get(original.id);
  if (copyId === undefined) throw new Error(`Expected a copy of item ${original.id}`);
  return copyId;
}
