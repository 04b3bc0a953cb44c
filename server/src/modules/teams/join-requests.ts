import { and, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { getFirstRow } from '../../db/rows.js';
import { users } from '../../db/schema/accounts.js';
import { joinRequests, type TeamRow, teams } from '../../db/schema/teams.js';
import { ApiError } from '../../lib/api-error.js';
import {
  createKeysetCondition,
  createPage,
  type Page,
  type PageQuery,
} from '../../lib/pagination.js';
import { lockUser } from '../accounts/guards.js';
import { publishTeamChange } from '../chat/signals.js';
import { enqueuePush } from '../notifications/push-job.js';
import { lockTeam, requireTeamCoach } from './guards.js';
import { getMembership } from './members.js';
import { addMember, deleteJoinRequest, requireTeamCapacity } from './membership-changes.js';
import type { MemberAction } from './member-action.js';
import type { JoinRequest, Membership, PendingJoin } from './schemas.js';

/** Idempotent. The caller holds the team's lock. */
export async function createJoinRequest(
  transaction: Transaction,
  team: TeamRow,
  userId: string,
): Promise<PendingJoin> {
  const [existingRequest] = await transaction
    .select()
    .from(joinRequests)
    .where(and(eq(joinRequests.teamId, team.id), eq(joinRequests.userId, userId)));
  if (existingRequest) return { ...existingRequest, teamName: team.name };

  await requireTeamCapacity(transaction, team.id);
  const rows = await transaction
    .insert(joinRequests)
    .values({ teamId: team.id, userId })
    .returning();
  await enqueuePush(transaction, { subject: 'join_request', teamId: team.id, userId });
  await publishTeamChange(transaction, team.id);
  return { ...getFirstRow(rows), teamName: team.name };
}

export async function listJoinRequests(
  database: Database,
  teamId: string,
  callerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<JoinRequest>> {
  await requireTeamCoach(database, teamId, callerId);
  const { userId, requestedAt } = joinRequests;
  const rows = await database
    .select({ userId, requestedAt, displayName: users.displayName })
    .from(joinRequests)
    .innerJoin(users, eq(users.id, userId))
    .where(
      and(
        eq(joinRequests.teamId, teamId),
        createKeysetCondition(cursor, [requestedAt, userId], 'asc'),
      ),
    )
    .orderBy(requestedAt, userId)
    .limit(limit + 1);
  return createPage(rows, limit, (row) => [row.requestedAt, row.userId]);
}

export async function listPendingJoins(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PendingJoin>> {
  const { teamId, requestedAt } = joinRequests;
  const rows = await database
    .select({ teamId, requestedAt, teamName: teams.name })
    .from(joinRequests)
    .innerJoin(teams, eq(teams.id, teamId))
    .where(
      and(
        eq(joinRequests.userId, userId),
        createKeysetCondition(cursor, [requestedAt, teamId], 'asc'),
      ),
    )
    .orderBy(requestedAt, teamId)
    .limit(limit + 1);
  return createPage(rows, limit, (row) => [row.requestedAt, row.teamId]);
}

/** A coach declines a request, or its author withdraws it. */
export async function closeJoinRequest(
  transaction: Transaction,
  { teamId, userId, callerId }: MemberAction,
): Promise<void> {
  await lockTeam(transaction, teamId);
  if (userId !== callerId) await requireTeamCoach(transaction, teamId, callerId);
  if (!(await deleteJoinRequest(transaction, teamId, userId))) {
    throw new ApiError('not_found', `User ${userId} has no request to join team ${teamId}`);
  }
  await publishTeamChange(transaction, teamId);
}

export async function approveJoinRequest(
  database: Database,
  action: MemberAction,
): Promise<Membership> {
  const { teamId, userId, callerId } = action;
  return database.transaction(async (transaction) => {
    await requireTeamCoach(transaction, teamId, callerId);
    await lockUser(transaction, userId);
    await closeJoinRequest(transaction, action);
    await addMember(transaction, { teamId, userId, role: 'player' });
    return getMembership(transaction, teamId, userId);
  });
}
