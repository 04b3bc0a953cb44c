import type { CalendarEvent, Team } from '@/contracts/api.gen';
import { useEvent } from '@/hooks/calendar/use-event';
import { useTeam } from '@/hooks/teams/use-team';
import type { QueryState } from '@/types/query-state';

export interface TeamEvent {
  team: Team;
  event: CalendarEvent;
}

/** An event with its team, for screens outside the team's tabs. */
export function useTeamEvent(teamId: string, eventId: string): QueryState<TeamEvent> {
  const teamQuery = useTeam(teamId);
  const { data: event, error, fetchStatus, refetch } = useEvent(teamId, eventId);
  const team = teamQuery.data;
  if (!team) return { ...teamQuery, data: undefined };
  return { data: event && { team, event }, error, fetchStatus, refetch };
}
