import type { Item } from '@/contracts/api.gen';
import { getEmbeddedChildren } from '@/domain/library/item-body';
import type { Api } from '@/services/api/create-api';
import { unwrap } from '@/services/api/unwrap';

interface SavedParent {
  parent: Item;
  /** The parent before the save, when it was cached. */
  previous: Item | undefined;
  userId: string | null;
}

/**
 * A child inherits access only from a parent with the same owner. So the drills and clips that a
 * coach added to a colleague's item get shares like the parent's. Returns the names of the teams.
 */
export async function shareAddedChildren(
  api: Api,
  { parent, previous, userId }: SavedParent,
): Promise<string[]> {
  const previousIds = new Set(getEmbeddedChildren(previous).map(({ id }) => id));
  const addedIds = getEmbeddedChildren(parent)
    .filter(({ id, ownerId }) => ownerId === userId && !previousIds.has(id))
    .map(({ id }) => id);
  if (parent.ownerId === userId || addedIds.length === 0) return [];

  const { teams } = await unwrap(
    api.GET('/items/{id}/sharing', { params: { path: { id: parent.id } } }),
  );
  const teamNames = new Set<string>();
  for (const { teamId, teamName, share, children } of teams) {
    const audience = share?.audience === 'team' ? 'team' : 'staff';
    for (const { id: itemId, itemType, visibility } of children) {
      if (visibility !== 'needs_own_share' || !addedIds.includes(itemId)) continue;
      await unwrap(api.POST('/shares', { body: { itemType, itemId, teamId, audience } }));
      teamNames.add(teamName);
    }
  }
  return [...teamNames];
}
