import { randomUUID } from 'node:crypto';

import { NavigationContainer } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';

import { VideoReviewScreen } from '@/screens/video/video-review-screen';

import { storeMediaFile } from '../../fakes/routes/video';
import { pressButton } from '../../support/actions';
import { renderScreen } from '../../support/render-screen';
import { createFakeApi } from '../../fakes/fake-api';
import { addTeam } from '../../fakes/routes/teams';
import { buildUser } from '../../support/builders';

function createScreen(videoId: string) {
  const navigation = { goBack: jest.fn(), navigate: jest.fn() };
  return (
    <NavigationContainer>
      <VideoReviewScreen navigation={navigation} route={{ params: { videoId, startMs: 60_000 } }} />
    </NavigationContainer>
  );
}

/** Opens the video "Final" at 1:00. */
async function renderGame() {
  const [api, user] = [createFakeApi(), buildUser()];
  addTeam(api.state, user);
  const { id } = storeMediaFile(api.state, user, { id: randomUUID(), fileName: 'Final.mp4' });
  await renderScreen(createScreen(id), { api, user });
  await waitFor(() => expect(screen.getByRole('button', { name: 'Clip that' })).toBeEnabled());
}

test('titles a clip of the last 10 seconds with its start time', async () => {
  await renderGame();
  await pressButton('Clip that');
  await pressButton('Forward 10 seconds');
  await pressButton('Clip that');

  expect(
    await screen.findByRole('button', { name: /^At 1:00 · Final, 1:00–1:10/ }),
  ).toBeOnTheScreen();
});

test('makes one clip from a double tap', async () => {
  await renderGame();
  await pressButton('Clip that');
  await pressButton('Clip that');

  expect(screen.getByText('Your clips · 1')).toBeOnTheScreen();
});

test('clips a moment again after its clip is deleted', async () => {
  await renderGame();
  await pressButton('Clip that');
  await pressButton(/^Options for At /);
  await pressButton('Delete');
  await pressButton('Delete clip');
  await screen.findByText('No clips yet');

  await pressButton('Clip that');

  expect(screen.getByText('Your clips · 1')).toBeOnTheScreen();
});

test('shows the new name of a video that was renamed after its import', async () => {
  const { api, device, services } = await renderScreen(<></>);
  const uri = device.createTemporaryFile(new Uint8Array(8));
  const id = await act(() => services.uploads.addFile('video', uri, { fileName: 'IMG_0412.MOV' }));
  await waitFor(() => expect(services.uploads.records.getState()[id]?.status).toBe('ready'));
  api.state.mediaFiles.get(id).fileName = 'Cup final';

  screen.rerender(createScreen(id));

  expect(await screen.findByText('Cup final')).toBeOnTheScreen();
});
