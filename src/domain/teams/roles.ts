import type { Team } from '@/contracts/api.gen';

/** Takes a team, for the caller's role in it, or a membership. */
export function isTeamCoach({ role }: Pick<Team, 'role'>): boolean {
  return role !== 'player';
}
