import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/services-context';
import type { CalendarEvent, Rsvp, RsvpStatus } from '@/contracts/api.gen';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { calendarKeys } from '@/hooks/calendar/calendar-keys';
import { cacheEvent } from '@/hooks/calendar/event-cache';
import { useShowError } from '@/hooks/use-show-error';
import { fetchAllPages } from '@/services/api/fetch-all-pages';
import { unwrap } from '@/services/api/unwrap';

interface RsvpControl {
  /** The answer being sent, or else the stored one. A failure therefore needs no rollback. */
  status: RsvpStatus | null;
  setStatus: (status: RsvpStatus) => void;
}

/** Every member's answer. For coaches only. */
export function useRsvps({ teamId, id }: CalendarEvent): UseQueryResult<Rsvp[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: calendarKeys.rsvps(teamId, id),
    queryFn: ({ signal }) =>
      fetchAllPages((query) =>
        unwrap(api.GET('/events/{id}/rsvps', { params: { path: { id }, query }, signal })),
      ),
  });
}

/** The signed-in user's answer, or that of `player` when a coach answers for them. */
export function useRsvpControl(event: CalendarEvent, player?: Rsvp): RsvpControl {
  const { api, queryClient } = useServices();
  const currentUserId = useCurrentUser().id;
  const userId = player?.userId ?? currentUserId;
  const { mutate, isPending, variables } = useMutation({
    // Quick successive answers reach the server in order.
    scope: { id: `rsvp-${event.id}-${userId}` },
    mutationFn: (status: RsvpStatus) =>
      unwrap(
        api.PUT('/events/{id}/rsvp', {
          params: { path: { id: event.id } },
          body: { status, userId },
        }),
      ),
    onSuccess(_, status) {
      queryClient.setQueryData<Rsvp[]>(calendarKeys.rsvps(event.teamId, event.id), (rsvps) =>
        rsvps?.map((rsvp) => (rsvp.userId === userId ? { ...rsvp, status } : rsvp)),
      );
      cacheEvent(queryClient, player ? event : { ...event, rsvpStatus: status });
    },
    onError: useShowError(),
  });
  const storedStatus = player ? player.status : event.rsvpStatus;
  return { status: isPending ? variables : storedStatus, setStatus: mutate };
}
