import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { getFirstRow } from '../../db/rows.js';
import { events } from '../../db/schema/calendar.js';
import { messages } from '../../db/schema/chat.js';
import { itemChildren, items } from '../../db/schema/items.js';
import { shares } from '../../db/schema/shares.js';
import { teams } from '../../db/schema/teams.js';
import { hasStaffShare } from '../items/access.js';
import { mapChildIds, writeChildLinks } from '../items/children.js';
import { copyItems, selectCopyId, type ChildAction, type CopyIds } from '../items/copy-items.js';
import { lockItem } from '../items/guards.js';
import { copyPlaylistViews } from '../playlists/views.js';

/** Makes the team's shares, events and chat cards refer to the copies. */
async function updateTeamReferences(
  transaction: Transaction,
  teamId: string,
  copyIds: CopyIds,
): Promise<void> {
  const originalIds = [...copyIds.keys()];
  await transaction
    .update(shares)
    .set({ itemId: selectCopyId(shares.itemId, copyIds) })
    .where(and(eq(shares.teamId, teamId), inArray(shares.itemId, originalIds)));
  await transaction
    .update(events)
    .set({ planId: selectCopyId(events.planId, copyIds) })
    .where(and(eq(events.teamId, teamId), inArray(events.planId, originalIds)));
  await transaction
    .update(messages)
    .set({ itemId: selectCopyId(messages.itemId, copyIds) })
    .where(and(eq(messages.teamId, teamId), inArray(messages.itemId, originalIds)));
}

/** Makes the plans and playlists of the team library refer to the copies. */
async function updateParentReferences(
  transaction: Transaction,
  teamId: string,
  copyIds: CopyIds,
): Promise<void> {
  const parents = await transaction
    .selectDistinct({ id: itemChildren.parentId })
    .from(itemChildren)
    .innerJoin(shares, and(eq(shares.itemId, itemChildren.parentId), eq(shares.teamId, teamId)))
    .where(inArray(itemChildren.childId, [...copyIds.keys()]))
    .orderBy(itemChildren.parentId);

  for (const { id } of parents) {
    await lockItem(transaction, id);
    const [parent] = await transaction
      .select({ content: items.content })
      .from(items)
      .where(eq(items.id, id));
    if (!parent) continue;
    const content = mapChildIds(parent.content, (childId) => copyIds.get(childId) ?? childId);
    await transaction.update(items).set({ content }).where(eq(items.id, id));
    await writeChildLinks(transaction, id, content);
  }
}

/** A child that was for coaches only, through another team's share, must not reach the players. */
async function addStaffShares(
  transaction: Transaction,
  teamId: string,
  copyIds: CopyIds,
): Promise<void> {
  const originals = await transaction
    .select({ id: items.id })
    .from(items)
    .where(and(inArray(items.id, [...copyIds.keys()]), hasStaffShare));
  const staffShares = originals.flatMap(({ id }) => {
    const itemId = copyIds.get(id);
    return itemId ? [{ itemId, teamId, audience: 'staff' as const }] : [];
  });
  if (staffShares.length > 0)
    await transaction.insert(shares).values(staffShares).onConflictDoNothing();
}

/**
 * Replaces what a departing coach shared to the team with copies that the team's owner owns.
 * The caller holds the team's lock.
 */
export async function reassignSharedItems(
  transaction: Transaction,
  { teamId, userId }: { teamId: string; userId: string },
): Promise<void> {
  const library = await transaction
    .select({ id: items.id, ownerId: items.ownerId })
    .from(shares)
    .innerJoin(items, eq(items.id, shares.itemId))
    .where(eq(shares.teamId, teamId));
  const libraryIds = new Set(library.map(({ id }) => id));
  const sharedIds = library.filter(({ ownerId }) => ownerId === userId).map(({ id }) => id);
  if (sharedIds.length === 0) return;

  const team = getFirstRow(await transaction.select().from(teams).where(eq(teams.id, teamId)));
  const copyIds = await copyItems(transaction, {
    originals: await transaction.select().from(items).where(inArray(items.id, sharedIds)),
    newOwnerId: team.ownerId,
    readerId: userId,
    getChildAction: (child): ChildAction => {
      if (child.ownerId === userId) return 'copy';
      // The copy would pass its access to a private child of its new owner.
      return child.ownerId === team.ownerId && !libraryIds.has(child.id) ? 'omit' : 'reference';
    },
  });

  await updateTeamReferences(transaction, teamId, copyIds);
  await addStaffShares(transaction, teamId, copyIds);
  await copyPlaylistViews(transaction, teamId, copyIds);
  await updateParentReferences(
    transaction,
    teamId,
    new Map([...copyIds].filter(([id]) => libraryIds.has(id))),
  );
}
