import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { getFirstRow } from '../../db/rows.js';
import { events } from '../../db/schema/calendar.js';
import { messages } from '../../db/schema/chat.js';
import { itemChildren, items } from '../../db/schema/items.js';
import { shares } from '../../db/schema/shares.js';
import { teams, type TeamRow } from '../../db/schema/teams.js';
import { hasStaffShare } from '../items/access.js';
import { mapChildIds, writeChildLinks } from '../items/children.js';
import { copyItems, selectCopyId, type ChildAction, type CopyIds } from '../items/copy-items.js';
import { lockItem } from '../items/guards.js';
import { copyReports } from '../moderation/reports.js';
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

/**
 * The links from the team library's plans and playlists to `childIds`. A parent of the team's owner
 * passes its access to a copy, so its link is left out if that would give the child new readers: in
 * Discover or another team.
 */
function findReplaceableLinks(
  transaction: Transaction,
  team: TeamRow,
  childIds: string[],
): Promise<{ parentId: string; childId: string }[]> {
  const hasNoWiderShare = sql`not exists (
    select from shares parent_share
    where parent_share.item_id = ${itemChildren.parentId}
      and parent_share.team_id is distinct from ${team.id}
      and not exists (
        select from shares child_share
        where child_share.item_id = ${itemChildren.childId}
          and child_share.team_id is not distinct from parent_share.team_id
          and child_share.audience in ('team', parent_share.audience)
      )
  )`;
  return transaction
    .select({ parentId: itemChildren.parentId, childId: itemChildren.childId })
    .from(itemChildren)
    .innerJoin(items, eq(items.id, itemChildren.parentId))
    .innerJoin(shares, and(eq(shares.itemId, items.id), eq(shares.teamId, team.id)))
    .where(
      and(
        inArray(itemChildren.childId, childIds),
        or(ne(items.ownerId, team.ownerId), hasNoWiderShare),
      ),
    )
    .orderBy(itemChildren.parentId);
}

/** Makes the plans and playlists of the team library refer to the copies of `sharedIds`. */
async function updateParentReferences(
  transaction: Transaction,
  team: TeamRow,
  sharedIds: string[],
  copyIds: CopyIds,
): Promise<void> {
  for (const { parentId, childId } of await findReplaceableLinks(transaction, team, sharedIds)) {
    await lockItem(transaction, parentId);
    const [parent] = await transaction
      .select({ content: items.content })
      .from(items)
      .where(eq(items.id, parentId));
    if (!parent) continue;
    const content = mapChildIds(parent.content, (id) => (id === childId && copyIds.get(id)) || id);
    await transaction.update(items).set({ content }).where(eq(items.id, parentId));
    await writeChildLinks(transaction, parentId, content);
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
  await copyReports(transaction, copyIds);
  await updateParentReferences(transaction, team, sharedIds, copyIds);
}
