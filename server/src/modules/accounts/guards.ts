import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { type UserRow, users } from '../../db/schema/accounts.js';
import { ApiError } from '../../lib/api-error.js';

export function requireCoachAccount(user: Pick<UserRow, 'role'>): void {
  if (user.role !== 'coach') {
    throw new ApiError(
      'coach_account_required',
      `The account's role must be coach, got ${user.role}`,
    );
  }
}

/**
 * Returns the current row and blocks a role change or deletion of the account until the
 * transaction ends. Lock a user before any team, to avoid deadlocks.
 */
export async function lockUser(
  transaction: Transaction,
  userId: string,
): Promise<UserRow | undefined> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return user;
}

export async function lockSignedInUser(transaction: Transaction, userId: string): Promise<UserRow> {
  const user = await lockUser(transaction, userId);
  if (!user) throw new ApiError('unauthenticated', `User ${userId} has been deleted`);
  return user;
}
