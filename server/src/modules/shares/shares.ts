import { and, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { getFirstRow } from '../../db/rows.js';
import type { UserRow } from '../../db/schema/accounts.js';
import { items, type ItemRow } from '../../db/schema/items.js';
import { shares, type ShareRow } from '../../db/schema/shares.js';
import { ApiError, createValidationError } from '../../lib/api-error.js';
import { publishTeamChange } from '../chat/signals.js';
import { lockItem, requireItemAccess } from '../items/guards.js';
import { enqueuePush } from '../notifications/push-job.js';
import { lockTeam, requireTeamCoach } from '../teams/guards.js';
import { publishItem } from './publish.js';
import type { Share, ShareBody, TeamShareBody } from './schemas.js';

/** The owner may share to a team that they coach; its other coaches may change that share. */
async function shareWithTeam(
  transaction: Transaction,
  userId: string,
  item: ItemRow,
  { teamId, audience }: TeamShareBody,
): Promise<ShareRow> {
  await requireTeamCoach(transaction, teamId, userId);
  const isTeamShare = and(eq(shares.itemId, item.id), eq(shares.teamId, teamId));
  const [previous] = await transaction.select().from(shares).where(isTeamShare);
  const hasNewReaders = !previous || (previous.audience === 'staff' && audience === 'team');
  if (hasNewReaders) {
    await enqueuePush(transaction, { subject: 'item', teamId, actorId: userId, itemId: item.id });
  }
  await publishTeamChange(transaction, teamId);

  if (item.ownerId === userId) {
    const rows = await transaction
      .insert(shares)
      .values({ itemId: item.id, teamId, audience })
      .onConflictDoUpdate({ target: [shares.itemId, shares.teamId], set: { audience } })
      .returning();
    return getFirstRow(rows);
  }

  const [share] = await transaction.update(shares).set({ audience }).where(isTeamShare).returning();
  if (!share) {
    throw new ApiError('forbidden', `Only the owner may share item ${item.id} with team ${teamId}`);
  }
  return share;
}

/** Creates the item's share for a team or the public, or replaces the existing one. */
export function saveShare(database: Database, user: UserRow, body: ShareBody): Promise<Share> {
  return database.transaction(async (transaction) => {
    // The team lock keeps a share from being added while its owner's shares are reassigned.
    if (body.audience !== 'public') await lockTeam(transaction, body.teamId);
    await lockItem(transaction, body.itemId);
    const item = await requireItemAccess(
      transaction,
      user.id,
      body.itemId,
      body.audience === 'public' ? 'own' : 'edit',
    );
    if (item.itemType !== body.itemType) {
      throw createValidationError('itemType', `expected ${item.itemType}, got ${body.itemType}`);
    }
    if (item.takenDownAt) {
      throw new ApiError('item_taken_down', `The operator took item ${item.id} down`);
    }

    const share =
      body.audience === 'public'
        ? await publishItem(transaction, user, item, body)
        : await shareWithTeam(transaction, user.id, item, body);
    return { ...share, itemType: item.itemType };
  });
}

export async function deleteShare(
  database: Database,
  userId: string,
  shareId: string,
): Promise<void> {
  const [share] = await database
    .select({ teamId: shares.teamId, ownerId: items.ownerId })
    .from(shares)
    .innerJoin(items, eq(items.id, shares.itemId))
    .where(eq(shares.id, shareId));
  if (!share) throw new ApiError('not_found', `Share ${shareId} does not exist`);

  if (share.ownerId !== userId) {
    if (share.teamId === null) {
      throw new ApiError('forbidden', `Only the item's owner may delete public share ${shareId}`);
    }
    await requireTeamCoach(database, share.teamId, userId);
  }
  await database.delete(shares).where(eq(shares.id, shareId));
  if (share.teamId !== null) await publishTeamChange(database, share.teamId);
}
