import { isDeepStrictEqual } from 'node:util';
import { and, desc, eq, inArray, lt } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { getFirstRow } from '../../db/rows.js';
import { itemRevisions, items, type ItemRow, type ItemVersion } from '../../db/schema/items.js';
import { listings } from '../../db/schema/listings.js';
import { ApiError } from '../../lib/api-error.js';
import { LIMITS } from '../../limits.js';
import { ACCESS_LEVEL, selectAccessLevel } from './access.js';
import { getChildReferences, matchChildren, writeChildLinks } from './children.js';
import type { ItemContent } from './schemas/content.js';
import { createVersionValues, pickListingColumns, pickVersion } from './versions.js';

/** A parent passes access to its owner's children, so adding one must not widen the editor's. */
async function requireEditableNewChildren(
  transaction: Transaction,
  editorId: string,
  parent: ItemRow,
  content: ItemContent,
): Promise<void> {
  if (editorId === parent.ownerId) return;
  const knownReferences = getChildReferences(parent.content);
  const newReferences = getChildReferences(content).filter(
    (reference) =>
      !knownReferences.some((knownReference) => isDeepStrictEqual(knownReference, reference)),
  );
  if (newReferences.length === 0) return;

  const [refusedChild] = await transaction
    .select({ id: items.id })
    .from(items)
    .where(
      and(
        matchChildren(newReferences),
        eq(items.ownerId, parent.ownerId),
        lt(selectAccessLevel(editorId), ACCESS_LEVEL.edit),
      ),
    );
  if (refusedChild) {
    throw new ApiError(
      'child_not_editable',
      `Adding child ${refusedChild.id} requires edit access to it`,
    );
  }
}

async function deleteOldRevisions(transaction: Transaction, itemId: string): Promise<void> {
  const oldRevisionIds = transaction
    .select({ id: itemRevisions.id })
    .from(itemRevisions)
    .where(eq(itemRevisions.itemId, itemId))
    .orderBy(desc(itemRevisions.updatedAt))
    .offset(LIMITS.revisionMaxCount);
  await transaction.delete(itemRevisions).where(inArray(itemRevisions.id, oldRevisionIds));
}

function hasNewFootage(previous: ItemVersion, next: ItemVersion): boolean {
  if (previous.content.itemType !== 'clip' || next.content.itemType !== 'clip') return false;
  return (
    next.sourceVideoId !== previous.sourceVideoId ||
    next.content.startMs < previous.content.startMs ||
    next.content.endMs > previous.content.endMs
  );
}

/**
 * Replaces the version of a locked item and returns the id of the revision that keeps the old one.
 * An unchanged version, as in a retried request, writes nothing.
 */
export async function replaceVersion(
  transaction: Transaction,
  editorId: string,
  item: ItemRow,
  version: ItemVersion,
): Promise<string | undefined> {
  if (isDeepStrictEqual(pickVersion(item), pickVersion(version))) return undefined;
  await requireEditableNewChildren(transaction, editorId, item, version.content);

  // `updatedAt` identifies a version, so it must advance even within one millisecond.
  const updatedAt = new Date(Math.max(Date.now(), item.updatedAt.getTime() + 1));
  const revisions = await transaction
    .insert(itemRevisions)
    .values({
      ...pickVersion(item),
      itemId: item.id,
      updatedById: item.updatedById,
      updatedAt: item.updatedAt,
      overwrittenById: editorId,
      overwrittenAt: updatedAt,
    })
    .returning({ id: itemRevisions.id });
  await deleteOldRevisions(transaction, item.id);

  // New footage may show other people, who have not agreed to its publication.
  const videoConsentAt = hasNewFootage(item, version) ? null : item.videoConsentAt;
  const values = createVersionValues(version);
  await transaction
    .update(items)
    .set({ ...values, videoConsentAt, updatedById: editorId, updatedAt })
    .where(eq(items.id, item.id));
  await transaction
    .update(listings)
    .set(pickListingColumns(values))
    .where(eq(listings.itemId, item.id));
  await writeChildLinks(transaction, item.id, version.content);
  return getFirstRow(revisions).id;
}
