import type { CalendarEvent, EventBody, RsvpStatus } from '@/contracts/api.gen';

import { buildEvent, buildEventTimes } from '../../support/calendar-builders';
import {
  type FakeHandler,
  type FakeRequest,
  type FakeResponse,
  type FakeRoutes,
  createResponse,
  respondWithList,
  respondWithProblem,
} from '../route';
import { createMemberHandler } from './teams';

function createEventHandler<Body>(
  handleRequest: (request: FakeRequest<Body>, event: CalendarEvent) => FakeResponse,
): FakeHandler {
  return (request) => {
    const event = request.state.events.find(({ id }) => id === request.params.id);
    return event
      ? handleRequest(request as FakeRequest<Body>, event)
      : respondWithProblem(404, 'not_found');
  };
}

/** Single events on the device's clock, with one user's answer. */
export const calendarRoutes: FakeRoutes = {
  'GET /teams/{id}/events': createMemberHandler(({ state, query }, team) =>
    respondWithList(
      state.events.filter(
        (event) => event.teamId === team.id && event.localEndsAt > (query.get('from') ?? ''),
      ),
    ),
  ),

  'POST /teams/{id}/events': createMemberHandler<EventBody>(({ state, body }, team) => {
    if (team.role === 'player') return respondWithProblem(403, 'team_coach_required');
    const event = buildEvent({
      ...body,
      ...buildEventTimes(body.startsAt, body.endsAt),
      teamId: team.id,
    });
    state.events.push(event);
    return createResponse(201, event);
  }),

  'GET /events/{id}': createEventHandler((_request, event) => createResponse(200, event)),

  'PUT /events/{id}': createEventHandler<EventBody>(({ body }, event) =>
    createResponse(200, Object.assign(event, body, buildEventTimes(body.startsAt, body.endsAt))),
  ),

  'PUT /events/{id}/rsvp': createEventHandler<{ status: RsvpStatus }>(({ body }, event) => {
    event.rsvpStatus = body.status;
    return createResponse(204);
  }),
};
