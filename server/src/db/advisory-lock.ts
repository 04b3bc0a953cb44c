import { sql } from 'drizzle-orm';
import type { Transaction } from './client.js';

/** Blocks other transactions that lock the same `key`, in any process, until this one ends. */
export async function acquireAdvisoryLock(transaction: Transaction, key: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}
