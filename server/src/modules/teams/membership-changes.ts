import { and, eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.js';
import { joinRequests, memberships, type TeamRole } from '../../db/schema/teams.js';
import { ApiError } from '../../lib/api-error.js';
import { LIMITS } from '../../limits.js';
import { unlinkPlansOfOwner } from '../calendar/linked-plans.js';
import { advanceReadCursor } from '../chat/read-cursors.js';
import { publishTeamChange, revokeSockets } from '../chat/signals.js';
import { enqueuePush } from '../notifications/push-job.js';
import { reassignSharedItems } from '../shares/reassign-items.js';
import { isCoachRole, matchMembership } from './guards.js';
import { countMembers } from './teams.js';

// The steps that joins, approvals, role changes and removals share. The caller holds the team's lock.

export interface Member {
  teamId: string;
  userId: string;
  role: TeamRole;
}

export async function findMember(
  executor: Executor,
  teamId: string,
  userId: string,
): Promise<Member | undefined> {
  const [member] = await executor.select().from(memberships).where(matchMembership(teamId, userId));
  return member;
}

/** Returns whether the request existed. */
export async function deleteJoinRequest(
  executor: Executor,
  teamId: string,
  userId: string,
): Promise<boolean> {
  const { rowCount } = await executor
    .delete(joinRequests)
    .where(and(eq(joinRequests.teamId, teamId), eq(joinRequests.userId, userId)));
  return rowCount === 1;
}

export async function requireTeamCapacity(transaction: Transaction, teamId: string): Promise<void> {
  if ((await countMembers(transaction, teamId)) >= LIMITS.teamMemberMaxCount) {
    throw new ApiError('team_full', `A team has at most ${LIMITS.teamMemberMaxCount} members`);
  }
}

export async function addMember(transaction: Transaction, member: Member): Promise<void> {
  const { teamId, userId } = member;
  await requireTeamCapacity(transaction, teamId);
  await transaction.insert(memberships).values(member);
  await deleteJoinRequest(transaction, teamId, userId);
  // Messages from before the join do not count as unread.
  await advanceReadCursor(transaction, teamId, userId);
  await enqueuePush(transaction, { subject: 'join', teamId, userId });
  await publishTeamChange(transaction, teamId);
}

async function reassignCoachContent(transaction: Transaction, coach: Member): Promise<void> {
  await reassignSharedItems(transaction, coach);
  await unlinkPlansOfOwner(transaction, coach.teamId, coach.userId);
}

export async function setMemberRole(
  transaction: Transaction,
  member: Member,
  role: TeamRole,
): Promise<void> {
  if (isCoachRole(member.role) && !isCoachRole(role)) {
    await reassignCoachContent(transaction, member);
  }
  await transaction
    .update(memberships)
    .set({ role })
    .where(matchMembership(member.teamId, member.userId));
  await publishTeamChange(transaction, member.teamId);
}

export async function deleteMember(transaction: Transaction, member: Member): Promise<void> {
  if (isCoachRole(member.role)) await reassignCoachContent(transaction, member);
  await transaction.delete(memberships).where(matchMembership(member.teamId, member.userId));
  await revokeSockets(transaction, { teamId: member.teamId, userId: member.userId });
  await publishTeamChange(transaction, member.teamId);
}
