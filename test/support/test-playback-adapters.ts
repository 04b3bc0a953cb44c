import { createStore } from 'zustand/vanilla';

import type { PlaybackAdapters, TrackStatus } from '@/types/playback-adapters';

/** A player whose time follows the clock while it is playing and ready. */
export function createFakeTrack(kind: 'video' | 'audio', uri = '') {
  const status = createStore<TrackStatus>(() => 'ready');
  let baseTimeMs = 0;
  let baseClockMs = performance.now();

  function getTimeMs(): number {
    const rate = status.getState() === 'ready' ? track.rate : 0;
    return baseTimeMs + (performance.now() - baseClockMs) * rate;
  }

  function setTime(timeMs: number) {
    baseTimeMs = timeMs;
    baseClockMs = performance.now();
  }

  function setRate(rate: number) {
    setTime(getTimeMs());
    track.rate = rate;
  }

  const track = {
    kind,
    uri,
    rate: 0,
    volume: 1,
    isReleased: false,
    picture: null,
    getStatus: status.getState,
    subscribe: status.subscribe,
    getTimeMs,
    hasEnded: () => false,
    play: setRate,
    pause: () => setRate(0),
    seek: jest.fn(setTime),
    setVolume: (volume: number): void => void (track.volume = volume),
    release: (): void => void (track.isReleased = true),
    captureFrames: async (timesMs: number[]) =>
      timesMs.map((timeMs) => ({ source: { uri: `${uri}#${timeMs}` }, width: 160, height: 90 })),
    setStatus(value: TrackStatus) {
      setTime(getTimeMs());
      status.setState(value, true);
    },
  };
  return track;
}

/** `tracks` lists every player that the app has opened. `recorder.pause()` acts as a phone call. */
export function createTestPlaybackAdapters(
  createTemporaryFile: (content: Uint8Array<ArrayBuffer>, extension: string) => string,
) {
  const tracks: ReturnType<typeof createFakeTrack>[] = [];
  const recording = createFakeTrack('audio');

  function openTrack(kind: 'video' | 'audio', uri: string) {
    const track = createFakeTrack(kind, uri);
    tracks.push(track);
    return track;
  }

  const recorder = {
    requestPermission: jest.fn(async () => true),
    prepare: jest.fn(async () => recording.seek(0)),
    record: jest.fn(() => recording.play(1)),
    pause: recording.pause,
    getStatus: () => ({
      isRecording: recording.rate > 0,
      durationMs: recording.getTimeMs(),
      levelDb: -20,
    }),
    stop: jest.fn(async (): Promise<string | null> => {
      recording.pause();
      return createTemporaryFile(new Uint8Array(8), 'm4a');
    }),
  };

  const playbackAdapters: PlaybackAdapters = {
    mediaPlayers: {
      openVideo: (uri) => openTrack('video', uri),
      openAudio: (uri) => openTrack('audio', uri),
    },
    useVoiceRecorder: () => recorder,
  };
  return { playbackAdapters, tracks, recorder };
}
