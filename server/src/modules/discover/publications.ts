import { and, desc, eq, not, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { items } from '../../db/schema/items.js';
import { listings } from '../../db/schema/listings.js';
import { ApiError } from '../../lib/api-error.js';
import { isOpenToPublic, isReportedBy } from '../items/access.js';
import type { Publication } from './schemas.js';
import { STARTER_AUTHOR_ID } from './starter-author.js';

export type PublicationRow = Publication & { id: string; rank: number };

interface PublicationQuery {
  condition: SQL | undefined;
  limit: number;
  /** Orders the rows, highest first, before the time of publication does. */
  rank?: SQL<number>;
}

/** The published items that Discover shows this user, newest first. */
export function findPublications(
  executor: Executor,
  userId: string,
  { condition, limit, rank }: PublicationQuery,
): Promise<PublicationRow[]> {
  return executor
    .select({
      id: listings.itemId,
      level: listings.level,
      saveCount: listings.saveCount,
      publishedAt: listings.publishedAt,
      isStarter: sql<boolean>`${items.ownerId} = ${STARTER_AUTHOR_ID}`,
      savedItemId: sql<string | null>`case when items.owner_id = ${userId} then items.id else (
        select copy_item_id from saved_copies where origin_item_id = items.id and user_id = ${userId}
      ) end`,
      rank: rank ?? sql<number>`0`,
    })
    .from(listings)
    .innerJoin(items, eq(items.id, listings.itemId))
    .where(and(isOpenToPublic(userId), not(isReportedBy(userId)), condition))
    .orderBy(...(rank ? [desc(rank)] : []), desc(listings.publishedAt), desc(listings.itemId))
    .limit(limit);
}

export async function requirePublication(
  executor: Executor,
  userId: string,
  itemId: string,
): Promise<Publication> {
  const [publication] = await findPublications(executor, userId, {
    condition: eq(listings.itemId, itemId),
    limit: 1,
  });
  if (!publication)
    throw new ApiError('forbidden', `Item ${itemId} is not published to the caller`);
  return publication;
}
