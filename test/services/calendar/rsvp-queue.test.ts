import { waitFor } from '@testing-library/react-native';

import { respondWithProblem } from '../../fakes/route';
import { buildEvent } from '../../support/calendar-builders';
import { startTestApp } from '../../support/test-app';

const RSVP_ROUTE = 'PUT /events/{id}/rsvp';

async function startWithEvent() {
  const app = await startTestApp();
  const event = buildEvent();
  app.api.state.events.push(event);
  const rsvp = {
    teamId: event.teamId,
    eventId: event.id,
    eventTitle: event.title,
    userId: app.user.id,
    isOwn: true,
  };
  return { ...app, event, rsvp };
}

test('only the last offline answer is sent, after a restart and a reconnect', async () => {
  const { api, device, services, stopServices, event, rsvp } = await startWithEvent();
  device.setOnline(false);
  services.rsvpQueue.enqueueRsvp({ ...rsvp, status: 'yes' });
  services.rsvpQueue.enqueueRsvp({ ...rsvp, status: 'no' });
  stopServices();

  const { rsvpQueue } = (await startTestApp({ api, device })).services;
  device.setOnline(true);

  await waitFor(() => expect(rsvpQueue.rsvps.getState()).toEqual({}));
  expect(event.rsvpStatus).toBe('no');
  expect(api.listRequests(RSVP_ROUTE)).toHaveLength(1);
});

test('an answer stays queued, as unsynced work, while the server fails', async () => {
  const { api, services, rsvp } = await startWithEvent();
  api.overrideRoute(RSVP_ROUTE, () => respondWithProblem(503, 'service_unavailable'));
  services.rsvpQueue.enqueueRsvp({ ...rsvp, status: 'yes' });

  await waitFor(() => expect(services.rsvpQueue.isRetrying.getState()).toBe(true));
  expect(services.rsvpQueue.countUnsyncedChanges?.()).toBe(1);
});
