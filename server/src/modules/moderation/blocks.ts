import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { users } from '../../db/schema/accounts.js';
import { userBlocks } from '../../db/schema/moderation.js';
import { ApiError, createValidationError } from '../../lib/api-error.js';
import {
  createKeysetCondition,
  createPage,
  type Page,
  type PageQuery,
} from '../../lib/pagination.js';
import type { BlockedUser } from './schemas.js';

export async function listBlockedUsers(
  database: Database,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<BlockedUser>> {
  const rows = await database
    .select({ userId: users.id, displayName: users.displayName, blockedAt: userBlocks.createdAt })
    .from(userBlocks)
    .innerJoin(users, eq(users.id, userBlocks.blockedId))
    .where(
      and(
        eq(userBlocks.blockerId, blockerId),
        createKeysetCondition(cursor, [userBlocks.createdAt, userBlocks.blockedId], 'desc'),
      ),
    )
    .orderBy(desc(userBlocks.createdAt), desc(userBlocks.blockedId))
    .limit(limit + 1);
  return createPage(rows, limit, (row) => [row.blockedAt, row.userId]);
}

export async function blockUser(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockedId === blockerId) throw createValidationError('id', "expected another user's id");
  if ((await database.$count(users, eq(users.id, blockedId))) === 0) {
    throw new ApiError('not_found', `User ${blockedId} does not exist`);
  }
  await database.insert(userBlocks).values({ blockerId, blockedId }).onConflictDoNothing();
}

export async function unblockUser(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database
    .delete(userBlocks)
    .where(and(eq(userBlocks.blockerId, blockerId), eq(userBlocks.blockedId, blockedId)));
}
