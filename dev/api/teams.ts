import type { CreateTeamBody, Team } from '@/contracts/api.gen';
import { unwrap } from '@/services/api/unwrap';

import type { Account } from './accounts';

export function createTeam(owner: Account, fields: Partial<CreateTeamBody> = {}): Promise<Team> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return unwrap(
    owner.api.POST('/teams', {
      body: { name: 'U14 Red', sport: 'soccer', level: 'youth', timeZone, ...fields },
    }),
  );
}

/** `team` is the one that `createTeam` returned, because only a coach's copy has the invite code. */
export async function addPlayer(team: Team, player: Account): Promise<void> {
  await unwrap(player.api.POST('/teams/join', { body: { code: String(team.inviteCode) } }));
}

export async function addStaff(owner: Account, team: Team, coach: Account): Promise<void> {
  const { code } = await unwrap(
    owner.api.POST('/teams/{id}/staff-invites', { params: { path: { id: team.id } } }),
  );
  await unwrap(coach.api.POST('/teams/join', { body: { code } }));
}

export async function setJerseyNumber(
  owner: Account,
  team: Team,
  player: Account,
  jerseyNumber: number,
): Promise<void> {
  await unwrap(
    owner.api.PATCH('/teams/{id}/members/{userId}', {
      params: { path: { id: team.id, userId: player.id } },
      body: { jerseyNumber },
    }),
  );
}

export async function removeMember(owner: Account, team: Team, member: Account): Promise<void> {
  const params = { path: { id: team.id, userId: member.id } };
  await unwrap(owner.api.DELETE('/teams/{id}/members/{userId}', { params }));
}

export async function requireApproval(owner: Account, team: Team): Promise<void> {
  const params = { path: { id: team.id } };
  await unwrap(owner.api.PATCH('/teams/{id}', { params, body: { requiresApproval: true } }));
}
