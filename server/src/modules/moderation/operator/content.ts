import { arrayContains, eq, inArray, sql } from 'drizzle-orm';
import type { ServerContext } from '../../../context.js';
import type { Database, Executor } from '../../../db/client.js';
import { items, type ItemRow } from '../../../db/schema/items.js';
import { reports } from '../../../db/schema/moderation.js';
import { shares } from '../../../db/schema/shares.js';
import { eraseMessage } from '../../chat/delete-message.js';
import { requireMessage } from '../../chat/guards.js';
import { deleteItems } from '../../items/delete-item.js';
import { lockItem, throwMissingItem } from '../../items/guards.js';
import { pickVersion } from '../../items/versions.js';
import { signMediaUrl } from '../../media/signed-url.js';
import { resolveReports } from './review.js';

async function requireItem(executor: Executor, itemId: string): Promise<ItemRow> {
  const [item] = await executor.select().from(items).where(eq(items.id, itemId));
  return item ?? throwMissingItem(executor, itemId);
}

/** The item's content, with signed URLs of its media files, for review. */
export async function describeItem(
  { database, config }: ServerContext,
  itemId: string,
): Promise<object> {
  const item = await requireItem(database, itemId);
  const mediaUrls = [item.videoKey, item.voiceoverKey, item.thumbnailKey].flatMap((key) =>
    key ? signMediaUrl(config.MEDIA_SIGNING_SECRET, key).url : [],
  );
  return {
    ownerId: item.ownerId,
    takenDownAt: item.takenDownAt,
    copyCount: await database.$count(items, arrayContains(items.ancestorIds, [itemId])),
    mediaUrls,
    ...pickVersion(item),
  };
}

/** Deletes the shares of the item and refuses new ones, so only its owner can read it. */
export async function takeDownItem(database: Database, itemId: string): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockItem(transaction, itemId);
    await requireItem(transaction, itemId);
    await transaction.update(items).set({ takenDownAt: new Date() }).where(eq(items.id, itemId));
    await transaction.delete(shares).where(eq(shares.itemId, itemId));
    await resolveReports(transaction, eq(reports.itemId, itemId));
  });
}

export async function reinstateItem(database: Database, itemId: string): Promise<void> {
  await requireItem(database, itemId);
  await database.update(items).set({ takenDownAt: null }).where(eq(items.id, itemId));
}

/** Deletes the item and every copy of it, also when only copies remain. Returns their count. */
export function purgeItem(database: Database, itemId: string): Promise<number> {
  return database.transaction(async (transaction) => {
    await lockItem(transaction, itemId);
    const isItemOrCopy = sql`(${eq(items.id, itemId)} or ${arrayContains(items.ancestorIds, [itemId])})`;
    const purgedIds = transaction.select({ id: items.id }).from(items).where(isItemOrCopy);
    await resolveReports(
      transaction,
      sql`(${eq(reports.itemId, itemId)} or ${inArray(reports.itemId, purgedIds)})`,
    );
    return deleteItems(transaction, isItemOrCopy);
  });
}

export async function takeDownMessage(database: Database, messageId: string): Promise<void> {
  await database.transaction(async (transaction) => {
    await requireMessage(transaction, messageId);
    await eraseMessage(transaction, messageId);
    await resolveReports(transaction, eq(reports.messageId, messageId));
  });
}
