import { waitFor } from '@testing-library/react-native';

import { respond, respondWithProblem } from '../../fakes/route';
import { startTestApp } from '../../support/test-app';

const MARK_ROUTE = 'PUT /playlists/{id}/views/{clipId}';

test('sends a mark that was made offline after a restart', async () => {
  const { api, device, services, stop } = await startTestApp();
  api.override(MARK_ROUTE, () => respond(204));
  device.setOnline(false);
  services.watchedMarks.markWatched('playlist', 'clip');
  stop();
  const { services: restarted } = await startTestApp({ api, device });
  expect(restarted.session.countUnsynced()).toBe(1);

  device.setOnline(true);

  await waitFor(() => expect(restarted.session.countUnsynced()).toBe(0));
  expect(api.listRequests(MARK_ROUTE)).toMatchObject([{ path: '/playlists/playlist/views/clip' }]);
});

test('drops a mark that the server refuses and sends the next', async () => {
  const { api, services } = await startTestApp();
  api.override(MARK_ROUTE, ({ params }) =>
    params.clipId === 'deleted' ? respondWithProblem(404, 'not_found') : respond(204),
  );

  services.watchedMarks.markWatched('playlist', 'deleted');
  services.watchedMarks.markWatched('playlist', 'clip');

  await waitFor(() => expect(services.session.countUnsynced()).toBe(0));
  expect(api.listRequests(MARK_ROUTE)).toHaveLength(2);
});

test('sends a mark again after a server error', async () => {
  const { api, device, services } = await startTestApp();
  api.override(MARK_ROUTE, () => respond(503));
  services.watchedMarks.markWatched('playlist', 'clip');
  await waitFor(() => expect(api.listRequests(MARK_ROUTE)).toHaveLength(1));
  api.override(MARK_ROUTE, () => respond(204));

  device.setOnline(false);
  device.setOnline(true);

  await waitFor(() => expect(services.session.countUnsynced()).toBe(0));
  expect(api.listRequests(MARK_ROUTE)).toHaveLength(2);
});
