import { randomUUID } from 'node:crypto';

import { NavigationContainer } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { ClipPlayer } from '@/components/video/player/clip-player';
import type { Clip, ClipBody } from '@/contracts/api.gen';
import { createClipBody } from '@/domain/video/clip-editing';
import { ClipEditorScreen } from '@/screens/video/clip-editor-screen';

import { createFakeApi } from '../../fakes/fake-api';
import { storeItem } from '../../fakes/item-store';
import { storeMediaFile } from '../../fakes/routes/video';
import { pressButton } from '../../support/actions';
import { buildUser } from '../../support/builders';
import { renderScreen } from '../../support/render-screen';

/** A cut clip from 1:00 to 1:05. */
function seedClip(fields: Partial<ClipBody> = {}) {
  const api = createFakeApi();
  const user = buildUser();
  const [sourceId, videoKey] = [randomUUID(), randomUUID()];
  for (const id of [sourceId, videoKey, fields.voiceoverKey]) {
    if (id) storeMediaFile(api.state, user, { id });
  }
  const body = createClipBody(sourceId, 'soccer', { startMs: 60_000, endMs: 65_000 });
  const stored = storeItem(api.state, user, { ...body, title: 'Late press', ...fields });
  const clip = Object.assign(stored, { videoKey, videoStatus: 'ready' }) as Clip;
  return { api, user, clip };
}

async function renderEditor(fields?: Partial<ClipBody>, params = {}) {
  const { clip, ...options } = seedClip(fields);
  const props = {
    navigation: { goBack: jest.fn() },
    route: { params: { itemId: clip.id, ...params } },
  };
  const app = await renderScreen(
    <NavigationContainer>
      <ClipEditorScreen {...(props as never as Parameters<typeof ClipEditorScreen>[0])} />
    </NavigationContainer>,
    options,
  );
  await waitFor(() => expect(app.device.tracks.map(({ kind }) => kind)).toContain('video'));
  return { ...app, clip, getStoredClip: () => app.api.state.items.get(clip.id) };
}

async function renderPlayer(fields: Partial<Clip> = {}) {
  const { clip, ...options } = seedClip();
  const onWatched = jest.fn();
  Object.assign(clip, fields);
  const app = await renderScreen(
    <NavigationContainer>
      <ClipPlayer clip={{ ...clip }} isAutoPlaying onWatched={onWatched} />
    </NavigationContainer>,
    options,
  );
  const waitForTrack = (index: number) =>
    waitFor(() => expect(app.device.tracks[index]).toBeDefined());
  return { ...app, clip, onWatched, waitForTrack };
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function startRecording(label = 'Record voiceover') {
  await pressButton('Voice', 'radio');
  await pressButton(label);
  for (let second = 0; second < 3; second += 1) await advanceTime(1000);
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] }));
afterEach(() => {
  jest.useRealTimers();
  act(() => focusManager.setFocused(undefined));
});

describe('the player', () => {
  test('reports a clip as watched once, when 90% has played', async () => {
    const { onWatched, waitForTrack } = await renderPlayer();
    await waitForTrack(0);
    await advanceTime(4000);
    expect(onWatched).not.toHaveBeenCalled();

    await advanceTime(2000);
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

    await waitForTrack(1);
  });

  test('plays a clip as soon as it has been cut', async () => {
    const { clip, waitForTrack } = await renderPlayer({
      videoStatus: 'processing',
      canEdit: false,
      sourceVideoId: null,
    });
    expect(await screen.findByText('Preparing this clip')).toBeOnTheScreen();

    clip.videoStatus = 'ready';
    await advanceTime(2500);
    await waitForTrack(0);
  });

  test('says so when the cut has failed', async () => {
    await renderPlayer({ videoStatus: 'failed' });
    expect(await screen.findByText('This clip has no video')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  test('saves a freeze-frame with its hold', async () => {
    const { getStoredClip } = await renderEditor();
    await pressButton('Draw', 'radio');
    await pressButton('Next frame');
    await pressButton('Freeze this frame');
    await pressButton('Longer hold');
    await pressButton('Save');

    await waitFor(() =>
      expect(getStoredClip()).toMatchObject({ annotations: [{ atMs: 34, holdMs: 4000 }] }),
    );
  });

  test('gives an edited draft a cover', async () => {
    const { clip, services } = await renderEditor({ thumbnailKey: null });
    await pressButton('End 1 second earlier');
    await advanceTime(2000);
    await advanceTime(10_000);

    expect(services.drafts.drafts.getState()[clip.id]?.body).toMatchObject({
      thumbnailKey: expect.any(String),
    });
  });

  test('makes no draft of a clip that is only viewed', async () => {
    const { services } = await renderEditor({ thumbnailKey: null });
    await advanceTime(2000);
    await advanceTime(10_000);

    expect(services.drafts.drafts.getState()).toEqual({});
  });

  test('plays the cut of a copy, and does not trim it', async () => {
    const { clip, device } = await renderEditor({ sourceVideoId: null });
    await pressButton('Trim', 'radio');

    expect(screen.getByText('The start and end are fixed')).toBeOnTheScreen();
    expect(device.tracks[0]!.uri).toContain(clip.videoKey);
  });

  test('asks once before trimming under a voiceover', async () => {
    await renderEditor({ voiceoverKey: randomUUID(), voiceoverMs: 5000 });
    await pressButton('End 1 second earlier');
    await pressButton('Change anyway');
    await pressButton('End 1 second earlier');

    expect(await screen.findByRole('button', { name: 'End time, 1:03.0' })).toBeOnTheScreen();
  });
});

describe('a voiceover', () => {
  test('is recorded over a silent clip, through its freeze-frames', async () => {
    const { device } = await renderEditor({
      annotations: [{ atMs: 1000, holdMs: 2000, shapes: [] }],
    });
    await startRecording();
    expect(device.tracks[0]!.volume).toBe(0);

    await advanceTime(8000);
    expect(await screen.findByText('7 s of 7 s')).toBeOnTheScreen();
  });

  test('counts down automatically when the editor is opened to narrate', async () => {
    await renderEditor({}, { isNarrating: true });
    expect(await screen.findByText('Get ready')).toBeOnTheScreen();
  });

  test('is not recorded over when the editor is opened to narrate', async () => {
    await renderEditor({ voiceoverKey: randomUUID(), voiceoverMs: 4000 }, { isNarrating: true });
    await advanceTime(1000);
    expect(screen.getByText('Voiceover saved')).toBeOnTheScreen();
  });

  test('leaves out the time that the video buffers', async () => {
    const { device } = await renderEditor();
    await startRecording();
    await advanceTime(2000);
    act(() => device.tracks[0]!.setStatus('loading'));
    await advanceTime(4000);
    await pressButton('Stop recording');

    expect(await screen.findByText('2 s of 5 s')).toBeOnTheScreen();
  });

  test('keeps what was said before a phone call', async () => {
    const { device } = await renderEditor();
    await startRecording();
    await advanceTime(2000);
    device.recorder.pause();
    await advanceTime(200);

    expect(await screen.findByText('2 s of 5 s')).toBeOnTheScreen();
  });

  test('is in the draft as soon as the app goes to the background', async () => {
    const { clip, services } = await renderEditor();
    await startRecording();
    await advanceTime(2000);
    await act(async () => focusManager.setFocused(false));
    await advanceTime(100);

    expect(services.drafts.drafts.getState()[clip.id]?.body).toMatchObject({ voiceoverMs: 2000 });
  });

  test('returns when its replacement is discarded', async () => {
    await renderEditor({ voiceoverKey: randomUUID(), voiceoverMs: 4000 });
    await startRecording('Re-record');
    await advanceTime(1000);
    await pressButton('Stop recording');
    await pressButton('Discard take');

    expect(screen.getByText('4 s of 5 s')).toBeOnTheScreen();
  });

  test('does not start when the countdown is cancelled', async () => {
    const { device } = await renderEditor();
    await pressButton('Voice', 'radio');
    await pressButton('Record voiceover');
    await pressButton('Cancel');
    for (let second = 0; second < 4; second += 1) await advanceTime(1000);

    expect(device.recorder.prepare).not.toHaveBeenCalled();
  });

  test('reports a microphone that cannot be opened', async () => {
    const { device } = await renderEditor();
    device.recorder.prepare.mockRejectedValueOnce(new Error('Audio session is busy'));
    await startRecording();

    expect(await screen.findByText(/^Couldn’t record/)).toBeOnTheScreen();
  });
});
