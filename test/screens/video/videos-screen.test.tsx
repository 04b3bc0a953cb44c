import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { UploadNotices } from '@/components/video/upload-notices';
import { VideosScreen } from '@/screens/video/videos-screen';

import { createFakeApi } from '../../fakes/fake-api';
import { storeMediaFile, videoRoutes } from '../../fakes/routes/video';
import { pressButton } from '../../support/actions';
import { buildUser } from '../../support/builders';
import { renderScreen } from '../../support/render-screen';

function renderVideos(options = {}) {
  const navigation = { goBack: jest.fn(), navigate: jest.fn() };
  return renderScreen(
    <>
      <VideosScreen navigation={navigation} route={{}} />
      <UploadNotices />
    </>,
    options,
  );
}

function importFromGallery({ adapters, device }) {
  const uri = device.createTemporaryFile(new Uint8Array(2048));
  jest
    .mocked(adapters.mediaPicker.pickVideo)
    .mockResolvedValueOnce({ uri, fileName: 'Final.mp4', durationMs: 600_000 });
  return pressButton('Import video');
}

/** Never answers a chunk of the video, but accepts its thumbnail. */
function stallChunks({ api }) {
  return api.overrideRoute('PUT /uploads/{id}', (request) =>
    request.body.length === 2048
      ? new Promise(() => {})
      : videoRoutes['PUT /uploads/{id}'](request),
  );
}

test('disables only Record when the camera is refused', async () => {
  const app = await renderVideos();
  jest.mocked(app.adapters.mediaPicker.requestCameraPermission).mockResolvedValue(false);

  await pressButton('Record');

  expect(await screen.findByText('The camera is off')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Import video' })).toBeEnabled());
  expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
  expect(app.adapters.mediaPicker.recordVideo).not.toHaveBeenCalled();
});

test('keeps a recording that is over a limit, and offers to save a copy', async () => {
  const { adapters, api, device } = await renderVideos();
  const content = new Uint8Array(2048);
  const uri = device.createTemporaryFile(content);
  jest
    .mocked(adapters.mediaPicker.recordVideo)
    .mockResolvedValueOnce({ uri, fileName: null, durationMs: 61 * 60_000 });

  await pressButton('Record');
  await pressButton('Save a copy');

  const [[path]] = jest.mocked(adapters.mediaFileStore.exportFile).mock.calls;
  expect(device.mediaFiles.get(await adapters.mediaFileStore.getUri(path))).toBe(content);
  expect(api.listRequests('POST /uploads')).toEqual([]);
});

test('shows "Preparing video" while the picker exports', async () => {
  const { adapters } = await renderVideos();
  jest.mocked(adapters.mediaPicker.pickVideo).mockReturnValueOnce(new Promise(() => {}));

  await pressButton('Import video');

  expect(await screen.findByText('Preparing video')).toBeOnTheScreen();
});

test('asks before it uses mobile data', async () => {
  const app = await renderVideos();
  act(() => app.device.setCellular(true));
  await importFromGallery(app);
  await pressButton('Wait for Wi-Fi');
  expect(await screen.findByText('Waiting for Wi-Fi')).toBeOnTheScreen();

  await pressButton('Use mobile data');

  expect(await screen.findByText('Video uploaded')).toBeOnTheScreen();
});

test('shows a toast when an upload stops because Wi-Fi was lost', async () => {
  const app = await renderVideos();
  stallChunks(app);
  await importFromGallery(app);
  await screen.findByText('Uploading');

  act(() => app.device.setCellular(true));

  expect(await screen.findByText('Your upload is waiting for Wi-Fi')).toBeOnTheScreen();
});

test('pauses and resumes an upload', async () => {
  const app = await renderVideos();
  const release = stallChunks(app);
  await importFromGallery(app);
  await pressButton('Pause upload');
  release();
  expect(screen.getByText('Paused')).toBeOnTheScreen();

  await pressButton('Resume upload');

  expect(await screen.findByText('Video uploaded')).toBeOnTheScreen();
});

test('renames a video', async () => {
  const [api, user] = [createFakeApi(), buildUser()];
  storeMediaFile(api.state, user, { id: randomUUID(), fileName: 'IMG_0412.MOV' });
  await renderVideos({ api, user });
  await pressButton('Options for IMG_0412');
  await pressButton('Rename');

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Cup final');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Options for Cup final' })).toBeOnTheScreen();
});
