import { and, eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { getFirstRow } from '../../db/rows.js';
import { type UserRow, users } from '../../db/schema/accounts.js';
import { items, itemTombstones } from '../../db/schema/items.js';
import { STARTER_AUTHOR_ID } from '../discover/starter-author.js';
import { saveItem } from '../items/save-item.js';
import { saveShare } from '../shares/shares.js';
import { STARTER_ITEMS } from './catalog.js';
import { createItemBody, getStarterItemId } from './item-body.js';

interface LoadResult {
  createdCount: number;
  existingCount: number;
  /** Items that the operator took down or purged, or all of them while the author is suspended. */
  skippedCount: number;
}

/** Not a valid e-mail address, so no user can register it or sign in with it. */
const AUTHOR_EMAIL = 'starter-library';

async function ensureAuthor(database: Database): Promise<UserRow> {
  await database
    .insert(users)
    .values({ id: STARTER_AUTHOR_ID, email: AUTHOR_EMAIL, displayName: 'Drillside', role: 'coach' })
    .onConflictDoNothing();
  return getFirstRow(await database.select().from(users).where(eq(users.id, STARTER_AUTHOR_ID)));
}

async function isRemovedByOperator(database: Database, itemId: string): Promise<boolean> {
  const isTakenDown = and(eq(items.id, itemId), isNotNull(items.takenDownAt));
  return (
    (await database.$count(items, isTakenDown)) > 0 ||
    (await database.$count(itemTombstones, eq(itemTombstones.id, itemId))) > 0
  );
}

/** Publishes the starter items, and updates those whose content differs. Idempotent. */
export async function loadStarterLibrary(database: Database): Promise<LoadResult> {
  const author = await ensureAuthor(database);
  const result: LoadResult = { createdCount: 0, existingCount: 0, skippedCount: 0 };

  // Discover lists the newest first.
  for (const item of STARTER_ITEMS.toReversed()) {
    const itemId = getStarterItemId(item);
    if (author.suspendedAt || (await isRemovedByOperator(database, itemId))) {
      result.skippedCount += 1;
      continue;
    }
    const body = createItemBody(item);
    const { isCreated } = await saveItem(database, author, itemId, body);
    await saveShare(database, author, {
      itemId,
      itemType: body.itemType,
      audience: 'public',
      level: item.level,
      hasVideoConsent: false,
    });
    result[isCreated ? 'createdCount' : 'existingCount'] += 1;
  }
  return result;
}
