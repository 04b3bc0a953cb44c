import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Database, Executor, Transaction } from '../../db/client.js';
import { users } from '../../db/schema/accounts.js';
import { memberships, removedMembers, teams } from '../../db/schema/teams.js';
import { ApiError } from '../../lib/api-error.js';
import {
  createKeysetCondition,
  createPage,
  type Page,
  type PageQuery,
} from '../../lib/pagination.js';
import { lockUser } from '../accounts/guards.js';
import { publishTeamChange } from '../chat/signals.js';
import { lockTeam, matchMembership, requireTeamMember, requireTeamOwner } from './guards.js';
import { deleteMember, setMemberRole } from './membership-changes.js';
import type { MemberAction } from './member-action.js';
import type { Membership, Team, UpdateMemberBody } from './schemas.js';
import { getTeam } from './teams.js';

const membershipColumns = {
  ...getTableColumns(memberships),
  displayName: users.displayName,
  accountRole: users.role,
};

export async function getMembership(
  executor: Executor,
  teamId: string,
  userId: string,
): Promise<Membership> {
  const [member] = await executor
    .select(membershipColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(matchMembership(teamId, userId));
  if (!member) throw new ApiError('not_found', `User ${userId} is not a member of team ${teamId}`);
  return member;
}

export async function listMembers(
  database: Database,
  teamId: string,
  callerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Membership>> {
  await requireTeamMember(database, teamId, callerId);
  const sortColumns = [memberships.joinedAt, memberships.userId];
  const rows = await database
    .select(membershipColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.teamId, teamId), createKeysetCondition(cursor, sortColumns, 'asc')))
    .orderBy(...sortColumns)
    .limit(limit + 1);
  return createPage(rows, limit, (row) => [row.joinedAt, row.userId]);
}

/** Returns the member on whom the caller acts, once `requireAccess` has accepted the caller. */
async function lockMember(
  transaction: Transaction,
  { teamId, userId, callerId }: MemberAction,
  requireAccess: typeof requireTeamMember,
): Promise<Membership> {
  await lockUser(transaction, userId);
  await lockTeam(transaction, teamId);
  await requireAccess(transaction, teamId, callerId);
  return getMembership(transaction, teamId, userId);
}

function requireNotOwner(member: Membership): void {
  if (member.role === 'owner') {
    throw new ApiError(
      'ownership_transfer_required',
      `The owner must transfer team ${member.teamId} first`,
    );
  }
}

function requireCoachEligibility(member: Membership): void {
  if (member.accountRole !== 'coach') {
    throw new ApiError(
      'member_not_coach_account',
      `User ${member.userId} needs a coach account to be owner or staff`,
    );
  }
}

export async function updateMember(
  database: Database,
  action: MemberAction,
  changes: UpdateMemberBody,
): Promise<Membership> {
  return database.transaction(async (transaction) => {
    const member = await lockMember(transaction, action, requireTeamOwner);
    const { role = member.role, jerseyNumber = member.jerseyNumber } = changes;

    if (role !== member.role) {
      requireNotOwner(member);
      if (role === 'staff') requireCoachEligibility(member);
      await setMemberRole(transaction, member, role);
    }
    await transaction
      .update(memberships)
      .set({ jerseyNumber })
      .where(matchMembership(member.teamId, member.userId));
    await publishTeamChange(transaction, member.teamId);
    return { ...member, role, jerseyNumber };
  });
}

/** A member who leaves may rejoin by code; one whom the owner removes may not. */
export async function removeMember(database: Database, action: MemberAction): Promise<void> {
  const { teamId, userId, callerId } = action;
  const isLeaving = userId === callerId;
  await database.transaction(async (transaction) => {
    const member = await lockMember(
      transaction,
      action,
      isLeaving ? requireTeamMember : requireTeamOwner,
    );
    requireNotOwner(member);
    await deleteMember(transaction, member);
    if (!isLeaving) await transaction.insert(removedMembers).values({ teamId, userId });
  });
}

export async function transferTeam(database: Database, action: MemberAction): Promise<Team> {
  const { teamId, userId, callerId } = action;
  return database.transaction(async (transaction) => {
    const member = await lockMember(transaction, action, requireTeamOwner);
    requireCoachEligibility(member);
    await setMemberRole(transaction, { teamId, userId: callerId, role: 'owner' }, 'staff');
    await setMemberRole(transaction, member, 'owner');
    await transaction.update(teams).set({ ownerId: userId }).where(eq(teams.id, teamId));
    return getTeam(transaction, teamId, callerId);
  });
}
