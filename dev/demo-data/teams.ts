import type { Team } from '@/contracts/api.gen';

import { type Account, signInAccount } from '../api/accounts';
import { addPlayer, addStaff, createTeam, setJerseyNumber } from '../api/teams';
import { DEMO_ACCOUNTS } from '../demo-accounts';

export interface DemoTeams {
  coach: Account;
  staff: Account;
  player: Account;
  soccerTeam: Team;
  hockeyTeam: Team;
  /** The soccer team's players other than `player`. */
  soccerPlayers: Account[];
  hockeyPlayers: Account[];
}

/** Display names by jersey number. */
type Roster = Record<number, string>;

const DEMO_PLAYER_JERSEY_NUMBER = 10;

const SOCCER_ROSTER: Roster = {
  1: 'Imogen Park',
  2: 'Zoë Lindqvist',
  3: 'Amara Nwosu',
  4: 'Harper Quinn',
  5: 'Leila Haddad',
  6: 'Sofía Marín',
  7: 'Priya Raman',
  8: 'Tess Gallagher',
  9: 'Naomi Brooks',
  11: 'Chloé Tremblay',
  14: 'Ava Kowalczyk',
  17: 'Mei Tanaka',
  21: 'Ruby Fitzgerald',
};

const HOCKEY_ROSTER: Roster = {
  4: 'Owen Bergstrom',
  7: 'Mateo Silva',
  12: 'Felix Gagnon',
  16: 'Jonah Redcloud',
  19: 'Eli Novak',
  22: 'Arjun Gill',
  27: 'Callum Reid',
  31: 'Theo Virtanen',
  44: 'Isaiah Coleman',
};

async function addRoster(
  apiBaseUrl: string,
  owner: Account,
  team: Team,
  roster: Roster,
): Promise<Account[]> {
  const players: Account[] = [];
  for (const [jerseyNumber, displayName] of Object.entries(roster)) {
    const email = `${team.sport}-${jerseyNumber}@example.com`;
    const player = await signInAccount(apiBaseUrl, { email, displayName, role: 'player' });
    await addPlayer(team, player);
    await setJerseyNumber(owner, team, player, Number(jerseyNumber));
    players.push(player);
  }
  return players;
}

export async function loadTeams(apiBaseUrl: string): Promise<DemoTeams> {
  const coach = await signInAccount(apiBaseUrl, DEMO_ACCOUNTS.coach);
  const staff = await signInAccount(apiBaseUrl, DEMO_ACCOUNTS.staff);
  const player = await signInAccount(apiBaseUrl, DEMO_ACCOUNTS.player);

  const soccerTeam = await createTeam(coach, {
    name: 'Riverside U14',
    sport: 'soccer',
    level: 'youth',
  });
  await addStaff(coach, soccerTeam, staff);
  await addPlayer(soccerTeam, player);
  await setJerseyNumber(coach, soccerTeam, player, DEMO_PLAYER_JERSEY_NUMBER);
  const soccerPlayers = await addRoster(apiBaseUrl, coach, soccerTeam, SOCCER_ROSTER);

  const hockeyTeam = await createTeam(coach, {
    name: 'Northgate Wolves',
    sport: 'hockey',
    level: 'high_school',
  });
  const hockeyPlayers = await addRoster(apiBaseUrl, coach, hockeyTeam, HOCKEY_ROSTER);

  return { coach, staff, player, soccerTeam, hockeyTeam, soccerPlayers, hockeyPlayers };
}
