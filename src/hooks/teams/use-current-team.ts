import type { Team } from '@/contracts/api.gen';
import { useTeams } from '@/hooks/teams/use-teams';
import { usePreference, useSetPreference } from '@/hooks/use-preference';
import { teamKeys } from '@/services/teams/team-keys';

/** The team that the user opened last, or else their first. */
export function useCurrentTeam(): Team | undefined {
  const { data: teams } = useTeams();
  const teamId = usePreference<string>(teamKeys.currentId);
  return teams?.find(({ id }) => id === teamId) ?? teams?.[0];
}

export function useSetCurrentTeam(): (teamId: string) => void {
  return useSetPreference(teamKeys.currentId);
}
