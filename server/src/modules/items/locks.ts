import { sql } from 'drizzle-orm';

import type { Transaction } from '../../db/client.js';

/**
 * Serialises the writers of one item id until the transaction ends. It is an advisory lock because
 * the row may not exist yet. Lock a team before any item, to avoid deadlocks.
 */
export async function lockItem(transaction: Transaction, itemId: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${itemId}, 0))`);
}
