import type { Team } from '@/contracts/api.gen';
import { useTeams } from '@/hooks/teams/use-teams';
import { ApiError } from '@/services/api/api-error';
import type { QueryState } from '@/types/query-state';

/** One of the user's teams, read from their list so that it is available offline. */
export function useTeam(teamId: string): QueryState<Team> {
  const { data: teams, error, fetchStatus, refetch } = useTeams();
  const team = teams?.find(({ id }) => id === teamId);
  const isAbsent = teams !== undefined && !team && !error && fetchStatus === 'idle';
  return {
    data: team,
    error: isAbsent ? new ApiError(404, 'not_found', `Not a member of team ${teamId}`) : error,
    fetchStatus,
    refetch,
  };
}
