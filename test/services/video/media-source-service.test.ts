import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { FAKE_API_URL } from '../../fakes/fake-api';
import { respondWithProblem } from '../../fakes/route';
import { storeMediaFile } from '../../fakes/routes/video';
import { startTestApp } from '../../support/test-app';

const URL_ROUTE = 'GET /media/{id}';

async function startWithFiles(...sizes) {
  const app = await startTestApp();
  const keys = sizes.map(
    (sizeBytes) => storeMediaFile(app.api.state, app.user, { id: randomUUID(), sizeBytes }).id,
  );
  return { ...app, keys, mediaSources: app.services.mediaSources };
}

afterEach(() => jest.restoreAllMocks());

test('returns an absolute signed URL', async () => {
  const { keys, mediaSources } = await startWithFiles(100);
  expect(await mediaSources.getUri(keys[0])).toBe(`${FAKE_API_URL}/media/${keys[0]}/content`);
});

test('reuses a signed URL for five minutes', async () => {
  const { api, keys, mediaSources } = await startWithFiles(100);
  await mediaSources.getUri(keys[0]);
  await mediaSources.getUri(keys[0]);
  expect(api.listRequests(URL_ROUTE)).toHaveLength(1);

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5 * 60_000);
  await mediaSources.getUri(keys[0]);

  expect(api.listRequests(URL_ROUTE)).toHaveLength(2);
});

test('requests a new URL after the old one is invalidated', async () => {
  const { api, keys, mediaSources } = await startWithFiles(100);
  await mediaSources.getUri(keys[0]);

  mediaSources.invalidateUrl(keys[0]);
  await mediaSources.getUri(keys[0]);

  expect(api.listRequests(URL_ROUTE)).toHaveLength(2);
});

test('plays the local file of a video that has not been uploaded', async () => {
  const { device, services, mediaSources } = await startWithFiles();
  device.setOnline(false);
  const id = await services.uploads.addFile(
    'video',
    device.createTemporaryFile(new Uint8Array(1), 'mov'),
  );

  expect(await mediaSources.getUri(id)).toMatch(/^file:.*\.mov$/);
});

test('plays a download offline after a restart', async () => {
  const { api, device, keys, mediaSources, stopServices } = await startWithFiles(100);
  await mediaSources.downloadFiles(keys);
  stopServices();
  device.setOnline(false);

  const { services } = await startTestApp({ api, device });

  expect(await services.mediaSources.getUri(keys[0])).toMatch(/^file:.*\.mp4$/);
});

test('reports progress over all files', async () => {
  const { keys, mediaSources } = await startWithFiles(100, 300);
  await mediaSources.downloadFiles([keys[0]]);
  const onProgress = jest.fn();

  await mediaSources.downloadFiles(keys, { onProgress });

  expect(onProgress.mock.calls).toEqual([
    [100, 400],
    [400, 400],
  ]);
});

test('downloads only the missing files', async () => {
  const { adapters, keys, mediaSources } = await startWithFiles(100, 300);
  await mediaSources.downloadFiles([keys[0]]);

  await mediaSources.downloadFiles(keys);

  expect(adapters.mediaFileStore.downloadFile).toHaveBeenCalledTimes(2);
});

test('does not list a download that failed', async () => {
  const { adapters, keys, mediaSources } = await startWithFiles(100);
  jest
    .mocked(adapters.mediaFileStore.downloadFile)
    .mockRejectedValueOnce(new Error('Connection reset'));

  await expect(mediaSources.downloadFiles(keys)).rejects.toMatchObject({ code: 'download_failed' });

  expect(mediaSources.downloads.getState()).toEqual({});
});

test('evicts a download that the server refuses', async () => {
  const { api, device, keys, mediaSources, stopServices } = await startWithFiles(100);
  await mediaSources.downloadFiles(keys);
  stopServices();
  api.overrideRoute(URL_ROUTE, () => respondWithProblem(403, 'forbidden'));

  const { services } = await startTestApp({ api, device });

  await waitFor(() => expect(device.mediaFiles.size).toBe(0));
  expect(services.mediaSources.downloads.getState()).toEqual({});
});

test('evicts a refused download on reconnecting, without a restart', async () => {
  const { api, device, keys, mediaSources, stopServices } = await startWithFiles(100);
  await mediaSources.downloadFiles(keys);
  stopServices();
  device.setOnline(false);
  await startTestApp({ api, device });
  api.overrideRoute(URL_ROUTE, () => respondWithProblem(403, 'forbidden'));

  device.setOnline(true);

  await waitFor(() => expect(device.mediaFiles.size).toBe(0));
});

test('deletes the cached thumbnails at sign-out', async () => {
  const { adapters, services } = await startWithFiles();
  await services.session.signOutUser();
  expect(adapters.videoThumbnails.clearCache).toHaveBeenCalled();
});

test('deletes the temporary files at sign-out', async () => {
  const { adapters, services } = await startWithFiles();
  await services.session.signOutUser();
  expect(adapters.mediaFileStore.deleteTemporaryFiles).toHaveBeenCalled();
});

test('deletes the downloads at sign-out', async () => {
  const { device, keys, mediaSources, services } = await startWithFiles(100);
  await mediaSources.downloadFiles(keys);
  await services.session.signOutUser();
  expect(device.mediaFiles.size).toBe(0);
});
