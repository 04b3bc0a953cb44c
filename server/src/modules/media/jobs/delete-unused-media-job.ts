import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, isNull, lt, ne, notExists, or, type SQL } from 'drizzle-orm';
import { alias, type PgColumn } from 'drizzle-orm/pg-core';
import type { ServerContext } from '../../../context.js';
import type { Executor } from '../../../db/client.js';
import { itemRevisions, items } from '../../../db/schema/items.js';
import { mediaFiles } from '../../../db/schema/media.js';
import { enqueueJob, type Job } from '../../../jobs/job.js';
import { FileStore } from '../file-store.js';

const BATCH_SIZE = 100;

const otherFiles = alias(mediaFiles, 'other_files');

function matchAbsentKey(executor: Executor, column: PgColumn, condition?: SQL): SQL {
  return notExists(
    executor
      .select({ key: column })
      .from(column.table)
      .where(and(eq(column, mediaFiles.id), condition)),
  );
}

function matchUnusedSources(executor: Executor): SQL | undefined {
  const isDiscarded = or(eq(mediaFiles.isDeleted, true), isNull(mediaFiles.ownerId));
  const isUnusable = inArray(mediaFiles.status, ['uploading', 'failed']);
  const hasNoPendingCut = matchAbsentKey(
    executor,
    otherFiles.sourceId,
    eq(otherFiles.status, 'processing'),
  );
  return and(
    eq(mediaFiles.kind, 'video'),
    or(
      and(isDiscarded, or(isUnusable, hasNoPendingCut)),
      and(isUnusable, lt(mediaFiles.retainedUntil, new Date())),
    ),
  );
}

function matchUnreferencedFiles(executor: Executor): SQL | undefined {
  const referringColumns = [items, itemRevisions].flatMap((table) => [
    table.videoKey,
    table.voiceoverKey,
    table.thumbnailKey,
  ]);
  return and(
    ne(mediaFiles.kind, 'video'),
    or(
      isNull(mediaFiles.ownerId),
      isNull(mediaFiles.retainedUntil),
      lt(mediaFiles.retainedUntil, new Date()),
    ),
    ...[...referringColumns, otherFiles.thumbnailKey].map((column) =>
      matchAbsentKey(executor, column),
    ),
  );
}

/** Returns the number of deleted files. A crash leaves their rows, so a later run repeats it. */
function deleteBatch(
  { config, database }: ServerContext,
  condition: SQL | undefined,
): Promise<number> {
  return database.transaction(async (transaction) => {
    const rows = await transaction
      .select({ id: mediaFiles.id })
      .from(mediaFiles)
      .where(condition)
      .limit(BATCH_SIZE)
      .for('update');
    const keys = rows.map(({ id }) => id);
    if (keys.length === 0) return 0;

    await transaction
      .update(mediaFiles)
      .set({ status: 'failed', failureCode: 'source_unavailable' })
      .where(and(inArray(mediaFiles.sourceId, keys), eq(mediaFiles.status, 'processing')));
    // Foreign keys fail this statement if a reference appeared meanwhile, before any file is deleted.
    await transaction.delete(mediaFiles).where(inArray(mediaFiles.id, keys));
    const fileStore = new FileStore(config);
    await Promise.all(keys.map((key) => fileStore.deleteFile(key)));
    return keys.length;
  });
}

/** Deletes the files that nothing refers to: those among `keys`, or without `keys` all of them. */
export const deleteUnusedMediaJob: Job<{ keys?: string[] }> = {
  name: 'delete_unused_media',
  schedule: '23 * * * *',
  async runJob(context, { keys }) {
    const scope = keys && inArray(mediaFiles.id, keys);
    // Repeats, because deleting a cut can free its source, and deleting a source its thumbnail.
    let deletedCount: number;
    do {
      deletedCount =
        (await deleteBatch(context, and(scope, matchUnreferencedFiles(context.database)))) +
        (await deleteBatch(context, and(scope, matchUnusedSources(context.database))));
    } while (deletedCount > 0);
    if (!keys) await new FileStore(context.config).deleteTemporaryFiles(subDays(new Date(), 1));
  },
};

/** Call after dropping references to `keys`. Files that something else still uses are kept. */
export async function releaseMediaFiles(
  executor: Executor,
  keys: (string | null)[],
): Promise<void> {
  const presentKeys = keys.filter((key) => key !== null);
  if (presentKeys.length > 0)
    await enqueueJob(executor, deleteUnusedMediaJob, { keys: presentKeys });
}
