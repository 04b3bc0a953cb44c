import { and, eq, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { listings } from '../../db/schema/listings.js';
import { savedCopies } from '../../db/schema/shares.js';
import { ACCESS_LEVEL } from '../items/access.js';
import { copyItem } from '../items/copy-items.js';
import { lockItem, requireItemAccess } from '../items/guards.js';
import { removeTeamDetails } from '../items/team-details.js';
import { requirePublication } from './publications.js';

interface SaveCopyResult {
  itemId: string;
  isCreated: boolean;
}

async function recordFirstSave(
  transaction: Transaction,
  values: typeof savedCopies.$inferInsert,
): Promise<void> {
  await transaction.insert(savedCopies).values({ ...values, savedAt: new Date() });
  await transaction
    .update(listings)
    .set({ saveCount: sql`${listings.saveCount} + 1` })
    .where(eq(listings.itemId, values.originItemId));
}

/** Gives the user a deep copy of a published item, unless their library already holds it. */
export function saveCopy(
  database: Database,
  userId: string,
  originItemId: string,
): Promise<SaveCopyResult> {
  return database.transaction(async (transaction) => {
    // A concurrent request for the same item waits here, then finds the first one's copy.
    await lockItem(transaction, originItemId);
    const [earlierSave] = await transaction
      .select()
      .from(savedCopies)
      .where(and(eq(savedCopies.originItemId, originItemId), eq(savedCopies.userId, userId)));
    if (earlierSave?.copyItemId) return { itemId: earlierSave.copyItemId, isCreated: false };

    const origin = await requireItemAccess(transaction, userId, originItemId, 'read');
    await requirePublication(transaction, userId, originItemId);
    if (origin.ownerId === userId) return { itemId: originItemId, isCreated: false };

    const copyItemId = await copyItem(
      transaction,
      { ...origin, content: removeTeamDetails(origin.content) },
      userId,
      (child) => (child.accessLevel >= ACCESS_LEVEL.read ? 'copy' : 'omit'),
    );
    if (earlierSave) {
      await transaction
        .update(savedCopies)
        .set({ copyItemId })
        .where(eq(savedCopies.id, earlierSave.id));
    } else {
      await recordFirstSave(transaction, { userId, originItemId, copyItemId });
    }
    return { itemId: copyItemId, isCreated: true };
  });
}
