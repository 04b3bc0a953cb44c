import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Database, Executor } from '../../db/client.js';
import { itemRevisions, type ItemRow } from '../../db/schema/items.js';
import { ApiError } from '../../lib/api-error.js';
import { selectDisplayName } from './columns.js';
import { lockItem, requireItemAccess } from './guards.js';
import { replaceVersion } from './replace-version.js';
import { type ItemBody, itemBodySchema } from './schemas/body.js';
import type { Revision } from './schemas/item.js';

/** The owner sees every revision; another editor only the versions that they wrote. */
function matchVisibleRevisions(item: ItemRow, userId: string): SQL | undefined {
  return and(
    eq(itemRevisions.itemId, item.id),
    item.ownerId === userId ? undefined : eq(itemRevisions.updatedById, userId),
  );
}

function findRevisions(executor: Executor, condition: SQL | undefined): Promise<Revision[]> {
  return executor
    .select({
      id: itemRevisions.id,
      title: itemRevisions.title,
      editorId: itemRevisions.updatedById,
      editorName: selectDisplayName(itemRevisions.updatedById),
      editedAt: itemRevisions.updatedAt,
      overwrittenById: itemRevisions.overwrittenById,
      overwrittenByName: selectDisplayName(itemRevisions.overwrittenById),
      overwrittenAt: itemRevisions.overwrittenAt,
    })
    .from(itemRevisions)
    .where(condition)
    .orderBy(desc(itemRevisions.updatedAt));
}

export async function findRevision(
  database: Database,
  revisionId: string,
): Promise<Revision | undefined> {
  const [revision] = await findRevisions(database, eq(itemRevisions.id, revisionId));
  return revision;
}

export async function listRevisions(
  database: Database,
  userId: string,
  itemId: string,
): Promise<Revision[]> {
  const item = await requireItemAccess(database, userId, itemId, 'edit');
  return findRevisions(database, matchVisibleRevisions(item, userId));
}

async function requireRevision(
  executor: Executor,
  userId: string,
  item: ItemRow,
  revisionId: string,
): Promise<typeof itemRevisions.$inferSelect> {
  const [revision] = await executor
    .select()
    .from(itemRevisions)
    .where(and(eq(itemRevisions.id, revisionId), matchVisibleRevisions(item, userId)));
  if (!revision) throw new ApiError('not_found', `Item ${item.id} has no revision ${revisionId}`);
  return revision;
}

export async function getRevisionBody(
  database: Database,
  userId: string,
  itemId: string,
  revisionId: string,
): Promise<ItemBody> {
  const item = await requireItemAccess(database, userId, itemId, 'edit');
  const { content, ...columns } = await requireRevision(database, userId, item, revisionId);
  // Parsing drops the columns that are not part of a body.
  return itemBodySchema.parse({ ...columns, ...content });
}

/** Saves the revision as a new version, so the version that it replaces is restorable in turn. */
export async function restoreRevision(
  database: Database,
  userId: string,
  itemId: string,
  revisionId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockItem(transaction, itemId);
    const item = await requireItemAccess(transaction, userId, itemId, 'edit');
    const revision = await requireRevision(transaction, userId, item, revisionId);
    await replaceVersion(transaction, userId, item, revision);
  });
}
