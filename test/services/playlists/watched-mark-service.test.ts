import { waitFor } from '@testing-library/react-native';

import { createResponse, respondWithProblem } from '../../fakes/route';
import { startTestApp } from '../../support/test-app';

const MARK_ROUTE = 'PUT /playlists/{id}/views/{clipId}';

test('sends a mark that was made offline after a restart', async () => {
  const { api, device, services, stopServices } = await startTestApp();
  api.overrideRoute(MARK_ROUTE, () => createResponse(204));
  device.setOnline(false);
  services.watchedMarks.markWatched('playlist', 'clip');
  stopServices();
  const { services: restartedServices } = await startTestApp({ api, device });
  expect(restartedServices.session.countUnsyncedChanges()).toBe(1);

  device.setOnline(true);

  await waitFor(() => expect(restartedServices.session.countUnsyncedChanges()).toBe(0));
  expect(api.listRequests(MARK_ROUTE)).toMatchObject([{ path: '/playlists/playlist/views/clip' }]);
});

test('drops a mark that the server refuses and sends the next', async () => {
  const { api, services } = await startTestApp();
  api.overrideRoute(MARK_ROUTE, ({ params }) =>
    params.clipId === 'deleted' ? respondWithProblem(404, 'not_found') : createResponse(204),
  );

  services.watchedMarks.markWatched('playlist', 'deleted');
  services.watchedMarks.markWatched('playlist', 'clip');

  await waitFor(() => expect(services.session.countUnsyncedChanges()).toBe(0));
  expect(api.listRequests(MARK_ROUTE)).toHaveLength(2);
});

test('sends a mark again after a server error', async () => {
  const { api, device, services } = await startTestApp();
  api.overrideRoute(MARK_ROUTE, () => createResponse(503));
  services.watchedMarks.markWatched('playlist', 'clip');
  await waitFor(() => expect(api.listRequests(MARK_ROUTE)).toHaveLength(1));
  api.overrideRoute(MARK_ROUTE, () => createResponse(204));

  device.setOnline(false);
  device.setOnline(true);

  await waitFor(() => expect(services.session.countUnsyncedChanges()).toBe(0));
  expect(api.listRequests(MARK_ROUTE)).toHaveLength(2);
});
