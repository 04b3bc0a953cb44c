import type {
  CalendarEvent,
  CreateEventBodyInput,
  EventBodyInput,
  RsvpStatus,
  Team,
} from '@/contracts/api.gen';
import { toEventBody } from '@/domain/calendar/event-form';
import { getDayInZone, shiftDay } from '@/domain/calendar/wall-clock';
import { fetchAllPages } from '@/services/api/fetch-all-pages';
import { unwrap } from '@/services/api/unwrap';

import type { Account } from './accounts';

// Read once, so that days computed before and after midnight have the same origin.
const NOW = new Date();

/** The day that is `dayOffset` days from today on the team's clock. */
export function getTeamDay(team: Team, dayOffset: number): string {
  return shiftDay(getDayInZone(NOW, team.timeZone), dayOffset);
}

/** By default, a practice tomorrow evening. */
export function createEvent(
  coach: Account,
  team: Team,
  fields: Partial<CreateEventBodyInput> = {},
): Promise<CalendarEvent> {
  const day = getTeamDay(team, 1);
  const times = { startsAt: `${day}T18:00`, endsAt: `${day}T19:30` };
  return unwrap(
    coach.api.POST('/teams/{id}/events', {
      params: { path: { id: team.id } },
      body: { title: 'Practice', type: 'practice', ...times, ...fields },
    }),
  );
}

export function updateEvent(
  coach: Account,
  event: CalendarEvent,
  changes: Partial<EventBodyInput>,
): Promise<CalendarEvent> {
  const body = { ...toEventBody(event), ...changes };
  return unwrap(coach.api.PUT('/events/{id}', { params: { path: { id: event.id } }, body }));
}

export function listEvents(member: Account, team: Team): Promise<CalendarEvent[]> {
  return fetchAllPages((query) =>
    unwrap(member.api.GET('/teams/{id}/events', { params: { path: { id: team.id }, query } })),
  );
}

export async function setRsvp(
  member: Account,
  event: CalendarEvent,
  status: RsvpStatus,
): Promise<void> {
  const params = { path: { id: event.id } };
  await unwrap(member.api.PUT('/events/{id}/rsvp', { params, body: { status } }));
}
