import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import type { CalendarEvent, Rsvp, RsvpStatus } from '@/contracts/api.gen';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useIsOnline } from '@/hooks/use-is-online';
import { fetchAllPages } from '@/services/api/fetch-all-pages';
import { unwrap } from '@/services/api/unwrap';
import { calendarKeys } from '@/services/calendar/calendar-keys';
import { getRsvpId } from '@/services/calendar/rsvp-queue';

interface RsvpControl {
  /** The queued answer, or else the stored one. A refusal therefore needs no rollback. */
  status: RsvpStatus | null;
  /** True while the answer is queued and the server is unreachable. */
  isDelayed: boolean;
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
  const { rsvpQueue } = useServices();
  const currentUserId = useCurrentUser().id;
  const userId = player?.userId ?? currentUserId;
  const queuedRsvp = useStore(rsvpQueue.rsvps, (rsvps) => rsvps[getRsvpId(event.id, userId)]);
  const isRetrying = useStore(rsvpQueue.isRetrying);
  const isOnline = useIsOnline();
  return {
    status: queuedRsvp?.status ?? (player ? player.status : event.rsvpStatus),
    isDelayed: queuedRsvp !== undefined && (!isOnline || isRetrying),
    setStatus: (status) =>
      rsvpQueue.enqueueRsvp({
        teamId: event.teamId,
        eventId: event.id,
        eventTitle: event.title,
        userId,
        isOwn: !player,
        status,
      }),
  };
}
