import type { BadgeProps } from '@/components/ui/badge';
import { ATTENDANCE_OPTIONS } from '@/constants/calendar';
import type { CalendarEvent, Team } from '@/contracts/api.gen';
import { countPlayers } from '@/domain/calendar/attendance';
import { isTeamCoach } from '@/domain/teams/roles';
import { useRsvpControl } from '@/hooks/calendar/use-rsvps';

/** A coach sees how many players are coming, and a player their own answer. */
export function useStatusBadge(event: CalendarEvent, team: Team): BadgeProps | undefined {
  const { status } = useRsvpControl(event);
  if (event.isCancelled) return { label: 'Cancelled', tone: 'error' };
  if (!isTeamCoach(team)) return status ? ATTENDANCE_OPTIONS[status] : undefined;
  const { yes, unanswered } = event.rsvpCounts;
  const playerCount = countPlayers(event.rsvpCounts);
  return unanswered < playerCount ? { label: `${yes}/${playerCount} going` } : undefined;
}
