import { renderHook } from '@testing-library/react-native';
import { setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { createVideoPlayer } from 'expo-video';

import { mediaPlayers } from '@/adapters/media-players';
import { useVoiceRecorder } from '@/adapters/use-voice-recorder';

jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn(), VideoView: 'VideoView' }));
jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  setAudioModeAsync: jest.fn(async () => {}),
  useAudioRecorder: jest.fn(),
}));

function openVideo() {
  const listeners = new Map<string, (event?: object) => void>();
  const player = { currentTime: 0, addListener: listeners.set.bind(listeners) };
  jest.mocked(createVideoPlayer).mockReturnValue(player as never);
  return { player, listeners, track: mediaPlayers.openVideo('file:///game.mp4') };
}

function createRecorder(recorder: object) {
  jest.mocked(useAudioRecorder).mockReturnValue(recorder as never);
  return renderHook(useVoiceRecorder).result.current;
}

function listRecordingModes() {
  return jest.mocked(setAudioModeAsync).mock.calls.map(([mode]) => mode.allowsRecording);
}

test('a video track takes milliseconds', () => {
  const { player, track } = openVideo();
  track.seek(61_500);
  expect(player.currentTime).toBe(61.5);
});

test('a video that reports idle at its end can play again after a seek', () => {
  const { listeners, track } = openVideo();
  listeners.get('statusChange')!({ status: 'readyToPlay' });
  listeners.get('playToEnd')!();
  listeners.get('statusChange')!({ status: 'idle' });
  track.seek(0);

  expect([track.getStatus(), track.hasEnded()]).toEqual(['ready', false]);
});

test('the audio session allows recording only during a take', async () => {
  const recorder = createRecorder({ prepareToRecordAsync: jest.fn(), stop: jest.fn() });
  await recorder.prepare();
  await recorder.stop();

  expect(listRecordingModes()).toEqual([true, false]);
});

test('the audio session is reset when the microphone cannot be opened', async () => {
  const recorder = createRecorder({
    prepareToRecordAsync: () => Promise.reject(new Error('Busy')),
  });
  await expect(recorder.prepare()).rejects.toThrow('Busy');

  expect(listRecordingModes()).toEqual([true, false]);
});
