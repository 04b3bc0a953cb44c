import { eq, or } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { pushTokens, type PushTokenRow } from '../../db/schema/notifications.js';

/** A token identifies a phone, so it moves away from whoever was signed in there before. */
export async function savePushToken(database: Database, row: PushTokenRow): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction
      .delete(pushTokens)
      .where(or(eq(pushTokens.token, row.token), eq(pushTokens.sessionId, row.sessionId)));
    await transaction.insert(pushTokens).values(row).onConflictDoNothing();
  });
}
