import type { CreateTeamBody, Team } from '@/contracts/api.gen';
import { unwrap } from '@/services/api/unwrap';

import type { Account } from '../../dev/api/accounts';
import { addPlayer, addStaff, createTeam } from '../../dev/api/teams';
import { createCoach, createPlayer } from './fixtures';

/** "U14 Red", owned by Casey Morgan, with the player Pat Rivera. */
export async function createTeamWithPlayer(fields?: Partial<CreateTeamBody>) {
  const [coach, player] = await Promise.all([createCoach(), createPlayer()]);
  const team = await createTeam(coach, fields);
  await addPlayer(team, player);
  return { coach, player, team };
}

/** "U14 Red", owned by Casey Morgan, with the staff coach Robin Adeyemi. */
export async function createTeamWithStaff() {
  const [owner, staff] = await Promise.all([createCoach(), createCoach('Robin Adeyemi')]);
  const team = await createTeam(owner);
  await addStaff(owner, team, staff);
  return { owner, staff, team };
}

export async function listTeams({ api }: Account): Promise<Team[]> {
  return (await unwrap(api.GET('/teams'))).data;
}
