import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.js';
import { memberships, teams, type TeamRole, type TeamRow } from '../../db/schema/teams.js';
import { ApiError } from '../../lib/api-error.js';

export interface TeamAccess {
  team: TeamRow;
  role: TeamRole;
}

export function isCoachRole(role: TeamRole): boolean {
  return role !== 'player';
}

/** `isCoachRole` as a condition on `memberships`. */
export const isCoachMembership = ne(memberships.role, 'player');

export function matchMembership(teamId: string, userId: string): SQL | undefined {
  return and(eq(memberships.teamId, teamId), eq(memberships.userId, userId));
}

/** Throws 404 for an unknown team and 403 for a user who is not a member. */
export async function requireTeamMember(
  executor: Executor,
  teamId: string,
  userId: string,
): Promise<TeamAccess> {
  const [row] = await executor
    .select({ team: teams, role: memberships.role })
    .from(teams)
    .leftJoin(memberships, matchMembership(teamId, userId))
    .where(eq(teams.id, teamId));
  if (!row) throw new ApiError('not_found', `Team ${teamId} does not exist`);
  if (!row.role) {
    throw new ApiError('team_membership_required', `The caller is not a member of team ${teamId}`);
  }
  return { team: row.team, role: row.role };
}

export async function requireTeamCoach(
  executor: Executor,
  teamId: string,
  userId: string,
): Promise<TeamAccess> {
  const access = await requireTeamMember(executor, teamId, userId);
  if (!isCoachRole(access.role)) {
    throw new ApiError(
      'team_coach_required',
      `The team role must be owner or staff, got ${access.role}`,
    );
  }
  return access;
}

export async function requireTeamOwner(
  executor: Executor,
  teamId: string,
  userId: string,
): Promise<TeamAccess> {
  const access = await requireTeamMember(executor, teamId, userId);
  if (access.role !== 'owner') {
    throw new ApiError('team_owner_required', `The team role must be owner, got ${access.role}`);
  }
  return access;
}

/**
 * Every change of a team's memberships takes this lock. Take it before a guard, and the guard's
 * result holds until the transaction ends.
 */
export async function lockTeam(transaction: Transaction, teamId: string): Promise<void> {
  await transaction
    .select({ id: teams.id })
    .from(teams)
    .where(eq(teams.id, teamId))
    .for('no key update');
}
