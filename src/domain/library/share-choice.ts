import type { PublicSharing, Sport, TeamSharing } from '@/contracts/api.gen';
import { getTeamAudience, type TeamAudience } from '@/domain/library/share-consequences';

export type ShareChoice = TeamAudience | 'public';

/** Prefers a team of `sport`, and among those the current one. */
export function findDefaultTeam(
  teams: TeamSharing[],
  sport: Sport,
  currentTeamId: string | undefined,
): TeamSharing | undefined {
  const teamsOfSport = teams.filter((team) => team.sport === sport);
  const candidates = teamsOfSport.length > 0 ? teamsOfSport : teams;
  return candidates.find(({ teamId }) => teamId === currentTeamId) ?? candidates[0];
}

/** The existing share, or else the smallest audience. */
export function getDefaultChoice(
  team: TeamSharing | undefined,
  discover: PublicSharing | null,
): ShareChoice {
  if (team?.share) return getTeamAudience(team);
  return team && !discover?.share ? 'staff' : 'public';
}
