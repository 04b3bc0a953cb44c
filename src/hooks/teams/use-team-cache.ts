import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Team, TeamSummary } from '@/contracts/api.gen';
import { teamKeys } from '@/services/teams/team-keys';

/** What the list shows for a team that was just created or joined, until it is refetched. */
const EMPTY_ACTIVITY: Omit<TeamSummary, keyof Team> = { nextEvent: null, unreadCount: 0 };

interface TeamCache {
  /** Replaces the entry of `team` in the cached list, if it has one. */
  updateListedTeam: (team: Team) => void;
  /** Shows `team` at once, then refetches everything that may have changed with it. */
  storeTeam: (team: Team) => void;
  /** Evicts a team that the user can no longer open. */
  removeTeam: (teamId: string) => void;
  refreshTeams: () => Promise<void>;
}

export function useTeamCache(): TeamCache {
  const queryClient = useQueryClient();

  const refreshTeams = useCallback(
    () => queryClient.invalidateQueries({ queryKey: teamKeys.all }),
    [queryClient],
  );

  function updateListedTeam(team: Team): void {
    queryClient.setQueryData<TeamSummary[]>(teamKeys.list, (teams) =>
      teams?.map((listedTeam) =>
        // A response omits `inviteCode` once the user is no longer a coach.
        listedTeam.id === team.id ? { ...listedTeam, inviteCode: undefined, ...team } : listedTeam,
      ),
    );
  }

  return {
    refreshTeams,
    updateListedTeam,
    storeTeam(team) {
      queryClient.setQueryData<TeamSummary[]>(teamKeys.list, (teams = []) =>
        teams.some(({ id }) => id === team.id) ? teams : [...teams, { ...EMPTY_ACTIVITY, ...team }],
      );
      updateListedTeam(team);
      void refreshTeams();
    },
    removeTeam(teamId) {
      queryClient.setQueryData<TeamSummary[]>(teamKeys.list, (teams) =>
        teams?.filter(({ id }) => id !== teamId),
      );
      queryClient.removeQueries({ queryKey: [...teamKeys.all, teamId] });
      // Any other cached list may hold items that only this team gave access to.
      void queryClient.invalidateQueries();
    },
  };
}
