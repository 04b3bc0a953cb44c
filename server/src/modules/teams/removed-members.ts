import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { users } from '../../db/schema/accounts.js';
import { removedMembers } from '../../db/schema/teams.js';
import { ApiError } from '../../lib/api-error.js';
import {
  createKeysetCondition,
  createPage,
  type Page,
  type PageQuery,
} from '../../lib/pagination.js';
import { requireTeamOwner } from './guards.js';
import type { MemberAction } from './member-action.js';
import type { RemovedMember } from './schemas.js';

function matchRemovedMember(teamId: string, userId: string): SQL | undefined {
  return and(eq(removedMembers.teamId, teamId), eq(removedMembers.userId, userId));
}

export async function requireNotRemoved(
  transaction: Transaction,
  teamId: string,
  userId: string,
): Promise<void> {
  if ((await transaction.$count(removedMembers, matchRemovedMember(teamId, userId))) > 0) {
    throw new ApiError('removed_from_team', `The caller was removed from team ${teamId}`);
  }
}

export async function listRemovedMembers(
  database: Database,
  teamId: string,
  callerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<RemovedMember>> {
  await requireTeamOwner(database, teamId, callerId);
  const { userId, removedAt } = removedMembers;
  const rows = await database
    .select({ userId, removedAt, displayName: users.displayName })
    .from(removedMembers)
    .innerJoin(users, eq(users.id, userId))
    .where(
      and(
        eq(removedMembers.teamId, teamId),
        createKeysetCondition(cursor, [removedAt, userId], 'desc'),
      ),
    )
    .orderBy(desc(removedAt), desc(userId))
    .limit(limit + 1);
  return createPage(rows, limit, (row) => [row.removedAt, row.userId]);
}

/** Makes the team's codes work for the user again; it does not restore the membership. */
export async function allowRemovedMember(
  database: Database,
  { teamId, userId, callerId }: MemberAction,
): Promise<void> {
  await requireTeamOwner(database, teamId, callerId);
  const { rowCount } = await database
    .delete(removedMembers)
    .where(matchRemovedMember(teamId, userId));
  if (!rowCount)
    throw new ApiError('not_found', `User ${userId} was not removed from team ${teamId}`);
}
