import { randomUUID } from 'node:crypto';

import { NavigationContext } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { ClipBody } from '@/contracts/api.gen';
import { ClipEditorScreen } from '@/screens/video/clip-editor-screen';
import { invalidateVideos } from '@/services/video/video-cache';

import { pressButton, typeText } from '../../support/actions';
import { seedClip } from '../../support/clips';
import { renderScreen } from '../../support/render-screen';

async function renderEditor(fields?: Partial<ClipBody>, params = {}) {
  const { clip, ...options } = seedClip(fields);
  const navigation = {
    goBack: jest.fn(),
    isFocused: jest.fn(() => true),
    addListener: () => jest.fn(),
  };
  const props = { navigation, route: { params: { itemId: clip.id, ...params } } };
  const app = await renderScreen(
    <NavigationContext value={navigation as never}>
      <ClipEditorScreen {...(props as never as Parameters<typeof ClipEditorScreen>[0])} />
    </NavigationContext>,
    options,
  );
  await waitFor(() => expect(app.device.tracks.map(({ kind }) => kind)).toContain('video'));
  return {
    ...app,
    clip,
    navigation,
    getStoredClip: () => app.api.state.items.get(clip.id),
  };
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
    await pressButton('Start 1 second later');
    await advanceTime(2000);
    await advanceTime(10_000);

    expect(services.drafts.drafts.getState()[clip.id]?.body).toMatchObject({
      thumbnailKey: expect.any(String),
    });
  });

  test('saves the frame that was chosen as the cover', async () => {
    const { adapters, getStoredClip } = await renderEditor();
    await pressButton('Next frame');
    await pressButton(/Edit details/);
    await pressButton('Use this frame as cover');
    await pressButton('Done');
    await pressButton('Save');

    await waitFor(() =>
      expect(getStoredClip()).toMatchObject({ thumbnailKey: expect.any(String) }),
    );
    expect(jest.mocked(adapters.videoThumbnails.createThumbnail).mock.calls).toEqual([
      [expect.any(String), 60_034],
    ]);
  });

  test('makes no draft of a clip that is only viewed', async () => {
    const { services } = await renderEditor({ thumbnailKey: null });
    await advanceTime(2000);
    await advanceTime(10_000);

    expect(services.drafts.drafts.getState()).toEqual({});
  });

  test('plays the cut of a copy', async () => {
    const { clip, device } = await renderEditor({ sourceVideoId: null });
    expect(device.tracks[0]!.uri).toContain(clip.videoKey);
  });
});

describe('trimming', () => {
  const getEdge = (name: string) => screen.getByRole('radio', { name });

  test('steps the selected edge', async () => {
    await renderEditor();
    await pressButton(/^End, /, 'radio');
    await pressButton('End 0.1 seconds later');

    expect(getEdge('End, 1:05.1')).toBeOnTheScreen();
  });

  test('moves an edge to where the playhead was before the edge was selected', async () => {
    await renderEditor();
    await pressButton('Play');
    await advanceTime(2050);
    await pressButton('Pause');
    await pressButton(/^End, /, 'radio');
    await pressButton('End here');

    expect(getEdge('End, 1:02.0')).toBeOnTheScreen();
  });

  test('refuses a typed end that makes the clip longer than 90 s', async () => {
    await renderEditor();
    await pressButton(/^End, /, 'radio');
    await pressButton('Type the end time');
    await typeText('Time in the video', '2:31');
    await pressButton('Set end');

    expect(screen.getByText(/Type a time from 1:01.0 to 2:30.0/)).toBeOnTheScreen();
  });

  test('is not offered for a copy', async () => {
    await renderEditor({ sourceVideoId: null });
    await pressButton('Trim', 'radio');

    expect(screen.getByText('The start and end are fixed')).toBeOnTheScreen();
  });

  test('can be undone after the source video is deleted', async () => {
    const { api, clip, services } = await renderEditor();
    await pressButton('Start 1 second later');
    api.state.mediaFiles.delete(clip.sourceVideoId!);
    act(() => invalidateVideos(services.queryClient));

    await pressButton('Undo the trim');

    expect(screen.getByText('1:00–1:05 · 5 s')).toBeOnTheScreen();
  });

  test('asks only once under a voiceover', async () => {
    await renderEditor({ voiceoverKey: randomUUID(), voiceoverMs: 5000 });
    await pressButton('Start 1 second later');
    await pressButton('Change anyway');
    await pressButton('Start 1 second later');

    expect(getEdge('Start, 1:02.0')).toBeOnTheScreen();
  });
});

describe('a voiceover', () => {
  test('is recorded with the game’s sound off', async () => {
    const { device } = await renderEditor();
    await startRecording();

    expect(device.tracks[0]!.volume).toBe(0);
  });

  test('is recorded through the freeze-frames', async () => {
    await renderEditor({ annotations: [{ atMs: 1000, holdMs: 2000, shapes: [] }] });
    await startRecording();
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

  test('keeps the audio recorded before a phone call', async () => {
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

  test('does not start when another screen opens during the countdown', async () => {
    const { device, navigation } = await renderEditor();
    await pressButton('Voice', 'radio');
    await pressButton('Record voiceover');
    navigation.isFocused.mockReturnValue(false);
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
