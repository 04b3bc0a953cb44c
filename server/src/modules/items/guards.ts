import { eq } from 'drizzle-orm';
import { acquireAdvisoryLock } from '../../db/advisory-lock.js';
import type { Executor, Transaction } from '../../db/client.js';
import { items, itemTombstones } from '../../db/schema/items.js';
import { ApiError } from '../../lib/api-error.js';
import { ACCESS_LEVEL, findItemsWithAccess, type AccessibleItem } from './access.js';

type AccessName = Exclude<keyof typeof ACCESS_LEVEL, 'none'>;

export function requireAccessLevel(
  item: { id: string; accessLevel: number },
  requiredAccess: AccessName,
): void {
  if (item.accessLevel < ACCESS_LEVEL[requiredAccess]) {
    throw new ApiError('forbidden', `The caller lacks ${requiredAccess} access to item ${item.id}`);
  }
}

export async function requireNoTombstone(executor: Executor, itemId: string): Promise<void> {
  if (await executor.$count(itemTombstones, eq(itemTombstones.id, itemId))) {
    throw new ApiError('item_deleted', `Item ${itemId} was deleted`);
  }
}

/** Throws 410 for a deleted item and 404 for an id that never existed. */
export async function throwMissingItem(executor: Executor, itemId: string): Promise<never> {
  await requireNoTombstone(executor, itemId);
  throw new ApiError('not_found', `Item ${itemId} does not exist`);
}

/** Throws 403, 404 or 410 unless the item exists and the user has `requiredAccess`. */
export async function requireItemAccess(
  executor: Executor,
  userId: string,
  itemId: string,
  requiredAccess: AccessName,
): Promise<AccessibleItem> {
  const [item] = await findItemsWithAccess(executor, userId, eq(items.id, itemId));
  if (!item) return throwMissingItem(executor, itemId);
  requireAccessLevel(item, requiredAccess);
  return item;
}

/**
 * Serialises the writers of one item id until the transaction ends. It is an advisory lock because
 * the row may not exist yet. Lock a team before any item, to avoid deadlocks.
 */
export async function lockItem(transaction: Transaction, itemId: string): Promise<void> {
  await acquireAdvisoryLock(transaction, `item:${itemId}`);
}
