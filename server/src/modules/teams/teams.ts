import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database, Executor, Transaction } from '../../db/client.js';
import { getFirstRow } from '../../db/rows.js';
import { memberships, teams } from '../../db/schema/teams.js';
import {
  createKeysetCondition,
  createPage,
  type Page,
  type PageQuery,
} from '../../lib/pagination.js';
import { lockSignedInUser, requireCoachAccount } from '../accounts/guards.js';
import { publishTeamChange, revokeSockets } from '../chat/signals.js';
import {
  isCoachRole,
  lockTeam,
  requireTeamCoach,
  requireTeamMember,
  requireTeamOwner,
  type TeamAccess,
} from './guards.js';
import { generateInviteCode } from './invite-codes.js';
import type { CreateTeamBody, Team, UpdateTeamBody } from './schemas.js';

function formatTeam({ team, role }: TeamAccess, memberCount: number): Team {
  return {
    ...team,
    role,
    memberCount,
    inviteCode: isCoachRole(role) ? team.inviteCode : undefined,
  };
}

export async function countMembers(executor: Executor, teamId: string): Promise<number> {
  return executor.$count(memberships, eq(memberships.teamId, teamId));
}

export async function getTeam(executor: Executor, teamId: string, userId: string): Promise<Team> {
  const access = await requireTeamMember(executor, teamId, userId);
  return formatTeam(access, await countMembers(executor, teamId));
}

/** In the order in which the user joined them. */
export async function listTeams(
  database: Database,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Team>> {
  const ownMembership = alias(memberships, 'own_membership');
  const sortColumns = [ownMembership.joinedAt, ownMembership.teamId];
  const rows = await database
    .select({
      team: teams,
      role: ownMembership.role,
      joinedAt: ownMembership.joinedAt,
      memberCount: database.$count(memberships, eq(memberships.teamId, teams.id)),
    })
    .from(ownMembership)
    .innerJoin(teams, eq(teams.id, ownMembership.teamId))
    .where(and(eq(ownMembership.userId, userId), createKeysetCondition(cursor, sortColumns, 'asc')))
    .orderBy(...sortColumns)
    .limit(limit + 1);
  const page = createPage(rows, limit, (row) => [row.joinedAt, row.team.id]);
  return { ...page, data: page.data.map((row) => formatTeam(row, row.memberCount)) };
}

/** Updates the team that an earlier request with `body.id` created, until someone else joins it. */
async function repeatTeamCreation(
  transaction: Transaction,
  teamId: string,
  ownerId: string,
  body: CreateTeamBody,
): Promise<Team> {
  await lockTeam(transaction, teamId);
  await requireTeamOwner(transaction, teamId, ownerId);
  if ((await countMembers(transaction, teamId)) === 1) {
    await transaction.update(teams).set(body).where(eq(teams.id, teamId));
  }
  return getTeam(transaction, teamId, ownerId);
}

export async function createTeam(
  database: Database,
  ownerId: string,
  body: CreateTeamBody,
): Promise<Team> {
  return database.transaction(async (transaction) => {
    requireCoachAccount(await lockSignedInUser(transaction, ownerId));
    if (body.id && (await transaction.$count(teams, eq(teams.id, body.id))) > 0) {
      return repeatTeamCreation(transaction, body.id, ownerId, body);
    }
    const inviteCode = await generateInviteCode(transaction);
    const team = getFirstRow(
      await transaction
        .insert(teams)
        .values({ ...body, ownerId, inviteCode })
        .returning(),
    );
    await transaction
      .insert(memberships)
      .values({ teamId: team.id, userId: ownerId, role: 'owner' });
    return formatTeam({ team, role: 'owner' }, 1);
  });
}

/** Staff may change every setting except `requiresApproval`. */
export async function updateTeam(
  database: Database,
  teamId: string,
  userId: string,
  changes: UpdateTeamBody,
): Promise<Team> {
  return database.transaction(async (transaction) => {
    await lockTeam(transaction, teamId);
    const { team } = await requireTeamCoach(transaction, teamId, userId);
    const { requiresApproval = team.requiresApproval } = changes;
    if (requiresApproval !== team.requiresApproval)
      await requireTeamOwner(transaction, teamId, userId);

    await transaction
      .update(teams)
      .set({ ...changes, requiresApproval })
      .where(eq(teams.id, teamId));
    await publishTeamChange(transaction, teamId);
    return getTeam(transaction, teamId, userId);
  });
}

export async function replaceInviteCode(
  database: Database,
  teamId: string,
  userId: string,
): Promise<Team> {
  return database.transaction(async (transaction) => {
    await lockTeam(transaction, teamId);
    await requireTeamOwner(transaction, teamId, userId);
    const inviteCode = await generateInviteCode(transaction);
    await transaction.update(teams).set({ inviteCode }).where(eq(teams.id, teamId));
    await publishTeamChange(transaction, teamId);
    return getTeam(transaction, teamId, userId);
  });
}

/** Items stay with their owners; foreign keys delete everything that belongs to the team. */
export async function deleteTeam(
  database: Database,
  teamId: string,
  userId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockTeam(transaction, teamId);
    await requireTeamOwner(transaction, teamId, userId);
    await transaction.delete(teams).where(eq(teams.id, teamId));
    await revokeSockets(transaction, { teamId });
  });
}
