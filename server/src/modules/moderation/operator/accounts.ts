import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { Database } from '../../../db/client.js';
import { sessions, users } from '../../../db/schema/accounts.js';
import { calendarFeeds } from '../../../db/schema/calendar.js';
import { items } from '../../../db/schema/items.js';
import { shares } from '../../../db/schema/shares.js';
import { idSchema } from '../../../lib/schemas.js';
import { revokeSockets } from '../../chat/signals.js';

/** `account` is a user id, as in a report, or an e-mail address, as in a support request. */
export async function getUserId(database: Database, account: string): Promise<string> {
  const isId = idSchema.safeParse(account).success;
  const [user] = await database
    .select({ id: users.id })
    .from(users)
    .where(eq(isId ? users.id : users.email, account.trim().toLowerCase()));
  if (!user) throw new Error(`No account has the id or e-mail address ${account}`);
  return user.id;
}

/** Ends the user's sessions and calendar feeds, refuses their sign-ins, and unpublishes their items. */
export async function suspendAccount(database: Database, userId: string): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction.update(users).set({ suspendedAt: new Date() }).where(eq(users.id, userId));
    await transaction.delete(sessions).where(eq(sessions.userId, userId));
    await transaction.delete(calendarFeeds).where(eq(calendarFeeds.userId, userId));
    await revokeSockets(transaction, { userId });
    const ownItemIds = transaction
      .select({ id: items.id })
      .from(items)
      .where(eq(items.ownerId, userId));
    await transaction
      .delete(shares)
      .where(and(isNull(shares.teamId), inArray(shares.itemId, ownItemIds)));
  });
}

export async function reinstateAccount(database: Database, userId: string): Promise<void> {
  await database.update(users).set({ suspendedAt: null }).where(eq(users.id, userId));
}
