import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters, useServices } from '@/context/services-context';
import type { CalendarEvent, CreateEventBodyInput, EventBodyInput } from '@/contracts/api.gen';
import { toEventBody } from '@/domain/calendar/event-form';
import { cacheEvent, removeCachedEvent } from '@/services/calendar/event-cache';
import { unwrap } from '@/services/api/unwrap';

/** Whether a change to an event of a series also applies to the later ones. */
export type EventScope = 'this' | 'following';

interface EventTarget {
  event: CalendarEvent;
  scope: EventScope;
}

interface EventUpdate extends EventTarget {
  changes: Partial<EventBodyInput>;
}

export function useCreateEvent(
  teamId: string,
): UseMutationResult<CalendarEvent, Error, CreateEventBodyInput> {
  const { api, queryClient } = useServices();
  // One id for the life of the form, so that a retry after a timeout creates no duplicate.
  const [id] = useState(useAdapters().createUuid);
  return useMutation({
    mutationFn: (body: CreateEventBodyInput) =>
      unwrap(
        api.POST('/teams/{id}/events', { params: { path: { id: teamId } }, body: { ...body, id } }),
      ),
    onSuccess: (event) => cacheEvent(queryClient, event),
  });
}

export function useUpdateEvent(): UseMutationResult<CalendarEvent, Error, EventUpdate> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: ({ event, scope, changes }: EventUpdate) =>
      unwrap(
        api.PUT('/events/{id}', {
          params: { path: { id: event.id }, query: { scope } },
          body: { ...toEventBody(event), ...changes },
        }),
      ),
    onSuccess: (event) => cacheEvent(queryClient, event),
  });
}

export function useDeleteEvent(): UseMutationResult<unknown, Error, EventTarget> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: ({ event, scope }: EventTarget) =>
      unwrap(api.DELETE('/events/{id}', { params: { path: { id: event.id }, query: { scope } } })),
    onSuccess: (_, { event }) => removeCachedEvent(queryClient, event),
  });
}
