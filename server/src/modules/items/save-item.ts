import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import type { UserRow } from '../../db/schema/accounts.js';
import { items, type ClipMedia, type ItemRow, type ItemVersion } from '../../db/schema/items.js';
import { ApiError } from '../../lib/api-error.js';
import { requireCoachAccount } from '../accounts/guards.js';
import { findItemsWithAccess } from './access.js';
import { writeChildLinks } from './children.js';
import { resolveClipMedia } from './clip-media.js';
import { lockItem, requireAccessLevel, requireNoTombstone } from './guards.js';
import { replaceVersion } from './replace-version.js';
import type { ItemBody } from './schemas/body.js';
import { itemContentSchema } from './schemas/content.js';
import { foldText } from './search.js';
import { createVersionValues } from './versions.js';

interface SaveResult {
  isCreated: boolean;
  /** The revision that holds a version which the writer had not seen. */
  overwrittenRevisionId?: string;
}

const NO_CLIP_MEDIA: ClipMedia = {
  sourceVideoId: null,
  videoKey: null,
  voiceoverKey: null,
  thumbnailKey: null,
  videoUploaderId: null,
};

function removeDuplicateTags(tags: string[]): string[] {
  const foldedTags = tags.map(foldText);
  return tags.filter((tag, index) => foldedTags.indexOf(foldText(tag)) === index);
}

async function createVersion(
  transaction: Transaction,
  userId: string,
  body: ItemBody,
  previous?: ItemRow,
): Promise<ItemVersion> {
  return {
    title: body.title,
    sport: body.sport,
    description: body.description,
    tags: removeDuplicateTags(body.tags),
    content: itemContentSchema.parse(body),
    ...(body.itemType === 'clip'
      ? await resolveClipMedia(transaction, userId, body, previous)
      : NO_CLIP_MEDIA),
  };
}

async function createItem(
  transaction: Transaction,
  user: UserRow,
  id: string,
  body: ItemBody,
): Promise<void> {
  await requireNoTombstone(transaction, id);
  requireCoachAccount(user);
  const version = await createVersion(transaction, user.id, body);
  await transaction.insert(items).values({
    id,
    ownerId: user.id,
    itemType: body.itemType,
    updatedById: user.id,
    ...createVersionValues(version),
  });
  await writeChildLinks(transaction, id, version.content);
}

/** Creates or replaces the item. The last write wins. */
export function saveItem(
  database: Database,
  user: UserRow,
  itemId: string,
  body: ItemBody,
): Promise<SaveResult> {
  return database.transaction(async (transaction) => {
    await lockItem(transaction, itemId);
    const [item] = await findItemsWithAccess(transaction, user.id, eq(items.id, itemId));
    if (!item) {
      await createItem(transaction, user, itemId, body);
      return { isCreated: true };
    }

    requireAccessLevel(item, 'edit');
    if (item.itemType !== body.itemType) {
      throw new ApiError('conflict', `itemType must stay ${item.itemType}, got ${body.itemType}`);
    }
    const revisionId = await replaceVersion(
      transaction,
      user.id,
      item,
      await createVersion(transaction, user.id, body, item),
    );
    const isStale = body.baseUpdatedAt && body.baseUpdatedAt.getTime() !== item.updatedAt.getTime();
    return { isCreated: false, overwrittenRevisionId: isStale ? revisionId : undefined };
  });
}
