import { and, eq, inArray, isNull, not, or } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.js';
import { getFirstRow } from '../../db/rows.js';
import type { UserRow } from '../../db/schema/accounts.js';
import { type ItemRow, items } from '../../db/schema/items.js';
import { listings } from '../../db/schema/listings.js';
import { savedCopies, type ShareRow, shares } from '../../db/schema/shares.js';
import { ApiError } from '../../lib/api-error.js';
import { requireCoachAccount } from '../accounts/guards.js';
import { hasStaffShare, isPublishable, needsVideoConsent } from '../items/access.js';
import { getChildReferences, matchChildren } from '../items/children.js';
import { createVersionValues, pickListingColumns } from '../items/versions.js';
import type { PublicShareBody } from './schemas.js';

/** The clips that publishing `item` would make public, and that have no consent yet. */
export async function findClipIdsWithoutConsent(
  executor: Executor,
  item: ItemRow,
): Promise<string[]> {
  const isInheritingChild = and(
    matchChildren(getChildReferences(item.content)),
    eq(items.ownerId, item.ownerId),
    not(hasStaffShare),
  );
  const clips = await executor
    .select({ id: items.id })
    .from(items)
    .where(and(or(eq(items.id, item.id), isInheritingChild), isPublishable, needsVideoConsent));
  return clips.map((clip) => clip.id);
}

export async function canPublishItem(executor: Executor, itemId: string): Promise<boolean> {
  return (await executor.$count(items, and(eq(items.id, itemId), isPublishable))) > 0;
}

/** Publishing again changes the level and keeps the item's position in the feed. */
export async function publishItem(
  transaction: Transaction,
  owner: UserRow,
  item: ItemRow,
  { level, hasVideoConsent }: Pick<PublicShareBody, 'level' | 'hasVideoConsent'>,
): Promise<ShareRow> {
  requireCoachAccount(owner);
  if (!(await canPublishItem(transaction, item.id))) {
    throw new ApiError(
      'clip_not_publishable',
      `The owner of clip ${item.id} did not upload its video`,
    );
  }

  const clipIds = await findClipIdsWithoutConsent(transaction, item);
  if (clipIds.length > 0) {
    if (!hasVideoConsent) {
      throw new ApiError('video_consent_required', 'hasVideoConsent must be true to publish video');
    }
    await transaction
      .update(items)
      .set({ videoConsentAt: new Date() })
      .where(inArray(items.id, clipIds));
  }

  const rows = await transaction
    .insert(shares)
    .values({ itemId: item.id, audience: 'public', level })
    .onConflictDoUpdate({
      target: shares.itemId,
      targetWhere: isNull(shares.teamId),
      set: { level },
    })
    .returning();
  const share = getFirstRow(rows);
  await transaction
    .insert(listings)
    .values({
      itemId: item.id,
      shareId: share.id,
      level,
      publishedAt: share.createdAt,
      saveCount: transaction.$count(savedCopies, eq(savedCopies.originItemId, item.id)),
      itemType: item.itemType,
      ...pickListingColumns(createVersionValues(item)),
    })
    .onConflictDoUpdate({ target: listings.itemId, set: { level } });
  return share;
}
