import { eq, type SQL, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../../db/client.js';
import { items, itemTombstones } from '../../db/schema/items.js';
import { requireItemAccess } from './access.js';
import { lockItem } from './locks.js';

/** Deletes the items that match `condition`, with their shares and revisions. Returns their count. */
export async function deleteItems(transaction: Transaction, condition: SQL): Promise<number> {
  const { rowCount } = await transaction.execute(sql`
    with deleted as (delete from ${items} where ${condition} returning id)
    insert into ${itemTombstones} (id) select id from deleted
  `);
  return rowCount ?? 0;
}

export async function deleteItem(
  database: Database,
  userId: string,
  itemId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockItem(transaction, itemId);
    await requireItemAccess(transaction, userId, itemId, 'own');
    await deleteItems(transaction, eq(items.id, itemId));
  });
}

/** For account deletion. Copies that others hold are separate items, and stay. */
export async function deleteItemsOfOwner(transaction: Transaction, ownerId: string): Promise<void> {
  await deleteItems(transaction, eq(items.ownerId, ownerId));
}
