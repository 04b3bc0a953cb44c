import { randomUUID } from 'node:crypto';

import type { Item, ItemBody, User } from '@/contracts/api.gen';
import { getChildIds } from '@/domain/library/item-body';
import { attachChildren, buildLocalItem, groupChildren } from '@/domain/library/local-item';

import type { FakeState } from './route';
import { findRole } from './routes/teams';

/** Creates or replaces an item as `user`, and returns it. */
export function storeItem(state: FakeState, user: User, body: ItemBody, id: string = randomUUID()) {
  const previous = state.items.get(id);
  const updatedAtMs = Math.max(Date.now(), previous ? Date.parse(previous.updatedAt) + 1 : 0);
  const editedAt = new Date(updatedAtMs).toISOString();
  const item = buildLocalItem({ id, body, editedAt, baseUpdatedAt: null }, user, previous);
  // Reinserted, so that the map's order is the order of the last change.
  state.items.delete(id);
  state.items.set(id, item);
  state.lastEditors.set(id, user);
  return item;
}

export function storeShare(
  state: FakeState,
  item: Item,
  teamId: string,
  audience: 'staff' | 'team',
) {
  const { id: itemId, itemType, updatedAt: createdAt } = item;
  const share = { id: randomUUID(), itemId, itemType, teamId, audience, level: null, createdAt };
  const otherShares = state.shares.filter(
    (other) => other.itemId !== itemId || other.teamId !== teamId,
  );
  state.shares = [...otherShares, share];
  return share;
}

export function getAccess(state: FakeState, item: Item, user: User) {
  if (item.ownerId === user.id) return 'edit';
  const grants = state.shares
    .filter(({ itemId }) => itemId === item.id)
    .map(({ teamId, audience }) => ({ audience, role: findRole(state, teamId, user.id) }))
    .filter(({ role }) => role);
  if (grants.some(({ role }) => role !== 'player')) return 'edit';
  return grants.some(({ audience }) => audience === 'team') ? 'read' : 'none';
}

/** Every stored child counts as readable: inherited access is left to the server's tests. */
export function presentItem(state: FakeState, item: Item, user: User): Item {
  const childIds = getChildIds(item);
  const children = groupChildren(
    childIds.flatMap((id) => state.items.get(id) ?? []),
    childIds.filter((id) => !state.items.has(id)).map((id) => ({ id, status: 'removed' })),
  );
  return { ...attachChildren(item, children), canEdit: getAccess(state, item, user) === 'edit' };
}
