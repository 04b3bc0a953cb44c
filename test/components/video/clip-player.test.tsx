import { NavigationContainer } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';

import { ClipPlayer } from '@/components/video/player/clip-player';
import type { Clip } from '@/contracts/api.gen';

import { pressButton } from '../../support/actions';
import { seedClip } from '../../support/clips';
import { renderScreen } from '../../support/render-screen';

async function renderPlayer(fields: Partial<Clip> = {}, props = {}) {
  const { clip, ...options } = seedClip();
  const onWatched = jest.fn();
  Object.assign(clip, fields);
  const app = await renderScreen(
    <NavigationContainer>
      <ClipPlayer clip={{ ...clip }} isAutoPlaying onWatched={onWatched} {...props} />
    </NavigationContainer>,
    options,
  );
  const waitForTrack = (index: number) =>
    waitFor(() => expect(app.device.tracks[index]).toBeDefined());
  return { ...app, clip, onWatched, waitForTrack };
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test('reports a clip as watched when 90% has played', async () => {
  const { onWatched, waitForTrack } = await renderPlayer();
  await waitForTrack(0);
  await advanceTime(4000);
  expect(onWatched).not.toHaveBeenCalled();

  await advanceTime(700);
  expect(onWatched).toHaveBeenCalled();
});

test('does not report a replay as watched again', async () => {
  const { onWatched, waitForTrack } = await renderPlayer();
  await waitForTrack(0);
  await advanceTime(6000);
  await pressButton('Replay');
  await advanceTime(6000);
  expect(onWatched).toHaveBeenCalledTimes(1);
});

test('offers Retry when the file also fails on a new URL', async () => {
  const { device, waitForTrack } = await renderPlayer();
  for (const index of [0, 1]) {
    await waitForTrack(index);
    act(() => device.tracks[index]!.setStatus('error'));
  }
  await pressButton('Retry');

  await waitForTrack(2);
  expect(device.tracks.map(({ isReleased }) => isReleased)).toEqual([true, true, false]);
});

test('renews an old URL when the video stalls without an error', async () => {
  const { device, waitForTrack } = await renderPlayer();
  await waitForTrack(0);
  jest.setSystemTime(Date.now() + 20 * 60_000);
  act(() => device.tracks[0]!.setStatus('loading'));
  await advanceTime(5000);

  await waitFor(() => expect(device.tracks).toHaveLength(2));
});

test('plays a clip as soon as it has been cut', async () => {
  const { clip, device } = await renderPlayer({
    videoStatus: 'processing',
    canEdit: false,
    sourceVideoId: null,
  });
  expect(await screen.findByText('Preparing this clip')).toBeOnTheScreen();

  clip.videoStatus = 'ready';
  await advanceTime(2500);

  await waitFor(() => expect(device.tracks[0]?.uri).toContain(clip.videoKey));
});

test('disables Play between the skip buttons when the clip cannot play', async () => {
  await renderPlayer({ videoStatus: 'failed' }, { skip: {} });
  expect(await screen.findByRole('button', { name: 'Play' })).toBeDisabled();
});

test('shows a notice when the cut has failed', async () => {
  await renderPlayer({ videoStatus: 'failed' });
  expect(await screen.findByText('This clip has no video')).toBeOnTheScreen();
});
