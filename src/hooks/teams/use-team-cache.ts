import { useQueryClient } from '@tanstack/react-query';

import type { Team } from '@/contracts/api.gen';
import { teamKeys } from '@/hooks/teams/team-keys';

interface TeamCache {
  /** Shows `team` at once, then refetches everything that may have changed with it. */
  storeTeam: (team: Team) => void;
  /** Forgets a team that the user left or deleted. */
  removeTeam: (teamId: string) => void;
  refreshTeams: () => Promise<void>;
}

export function useTeamCache(): TeamCache {
  const queryClient = useQueryClient();
  const refreshTeams = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: teamKeys.all });
  return {
    refreshTeams,
    storeTeam(team) {
      queryClient.setQueryData<Team[]>(teamKeys.list, (teams = []) =>
        teams.some(({ id }) => id === team.id)
          ? teams.map((other) => (other.id === team.id ? { ...other, ...team } : other))
          : [...teams, team],
      );
      void refreshTeams();
    },
    removeTeam(teamId) {
      queryClient.setQueryData<Team[]>(teamKeys.list, (teams) =>
        teams?.filter(({ id }) => id !== teamId),
      );
      // Any cached list may hold items that only this team gave access to.
      void queryClient.invalidateQueries();
    },
  };
}
