import { eq, sql, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { itemRevisions, items, itemTombstones } from '../../db/schema/items.js';
import { releaseMediaFiles } from '../media/jobs/delete-unused-media-job.js';
import { lockItem, requireItemAccess } from './guards.js';

/** The storage keys that the matching items or their revisions use. */
async function listMediaKeys(transaction: Transaction, condition: SQL): Promise<(string | null)[]> {
  const { rows } = await transaction.execute<{ key: string | null }>(sql`
    select distinct unnest(array[
      items.video_key, items.voiceover_key, items.thumbnail_key,
      revision.video_key, revision.voiceover_key, revision.thumbnail_key
    ]) as key
    from ${items} left join ${itemRevisions} revision on revision.item_id = items.id
    where items.item_type = 'clip' and items.id in (select id from ${items} where ${condition})
  `);
  return rows.map(({ key }) => key);
}

/** Deletes the items that match `condition`, with their shares and revisions. Returns their count. */
export async function deleteItems(transaction: Transaction, condition: SQL): Promise<number> {
  await releaseMediaFiles(transaction, await listMediaKeys(transaction, condition));
  const { rowCount } = await transaction.execute(sql`
    with deleted as (delete from ${items} where ${condition} returning id)
    insert into ${itemTombstones} (id) select id from deleted
  `);
  return rowCount ?? 0;
}

export async function deleteItem(
  database: Database,
  userId: string,
  itemId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockItem(transaction, itemId);
    await requireItemAccess(transaction, userId, itemId, 'own');
    await deleteItems(transaction, eq(items.id, itemId));
  });
}
