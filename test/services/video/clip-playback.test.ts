import { createClipTimeline } from '@/domain/video/clip-timeline';
import { createClipPlayback } from '@/services/video/clip-playback';

import { createFakeTrack } from '../../support/test-playback-adapters';

const freezeFrame = { atMs: 4000, holdMs: 3000, shapes: [] };

/** A cut of 1:00 to 1:10 that holds 1:04 for 3 s, so it plays for 13 s. */
function startPlayback(voiceoverMs = 13_000) {
  const clip = { startMs: 60_000, endMs: 70_000, annotations: [freezeFrame] };
  const playback = createClipPlayback(createClipTimeline(clip, voiceoverMs));
  const video = createFakeTrack('video');
  const voice = createFakeTrack('audio');
  const detachVideo = playback.attachVideo({ track: video, fileStartMs: 60_000 });
  playback.attachVoice({ track: voice, gameVolume: 0.15 });
  playback.play();
  const { getState } = playback.store;
  const getDriftMs = () => Math.abs(voice.getTimeMs() - getState().positionMs);
  return { playback, video, voice, detachVideo, getState, getDriftMs };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('holds the exact frame while the voice continues', () => {
  const { video, voice, getState } = startPlayback();
  jest.advanceTimersByTime(5500);

  expect(getState().freezeFrame).toBe(freezeFrame);
  expect([video.getTimeMs(), video.rate, voice.rate]).toEqual([4000, 0, 1]);
});

test('stops at the end of the clip although the file is longer', () => {
  const { video, getState } = startPlayback();
  jest.advanceTimersByTime(20_000);

  expect(getState()).toMatchObject({ positionMs: 13_000, isPlaying: false, endCount: 1 });
  expect(video.getTimeMs()).toBeLessThan(10_100);
});

test('ends when the file is shorter than the clip', () => {
  const { playback, video, getState } = startPlayback();
  playback.seek(12_000);
  video.hasEnded = () => true;
  jest.advanceTimersByTime(100);

  expect(getState().endCount).toBe(1);
});

test('replays from the start', () => {
  const { playback, video, voice } = startPlayback();
  jest.advanceTimersByTime(20_000);
  playback.play();

  expect([video.getTimeMs(), voice.getTimeMs()]).toEqual([0, 0]);
});

test('moves both tracks on a seek past a hold', () => {
  const { playback, video, voice } = startPlayback();
  playback.seek(9000);

  expect([video.getTimeMs(), voice.getTimeMs()]).toEqual([6000, 9000]);
});

test('ignores a video time from before a seek', () => {
  const { playback, video, getState } = startPlayback();
  jest.advanceTimersByTime(3000);
  video.seek.mockImplementationOnce(() => {});
  playback.seek(0);
  jest.advanceTimersByTime(200);

  expect(getState().positionMs).toBe(0);
});

test.each(['video', 'voice'] as const)('stays in sync while the %s buffers', (name) => {
  const session = startPlayback();
  jest.advanceTimersByTime(1000);
  session[name].setStatus('loading');
  jest.advanceTimersByTime(5000);
  expect(session.getState().isBuffering).toBe(true);

  session[name].setStatus('ready');
  jest.advanceTimersByTime(1000);
  expect(session.getDriftMs()).toBeLessThan(50);
  expect(session.voice.seek).not.toHaveBeenCalled();
});

test('pauses the voice for a video that stalls without reporting it', () => {
  const { video, voice } = startPlayback();
  video.pause();
  jest.advanceTimersByTime(1000);

  expect(voice.rate).toBe(0);
});

test('absorbs a late video in the next hold, without a skip in the voice', () => {
  const { video, voice, getDriftMs } = startPlayback();
  video.pause();
  jest.advanceTimersByTime(200);
  video.play(1);
  jest.advanceTimersByTime(5000);

  expect(getDriftMs()).toBeLessThan(50);
  expect(voice.seek).not.toHaveBeenCalled();
});

test('slows the holds and the voice with the video', () => {
  const { playback, getState, getDriftMs } = startPlayback();
  playback.setRate(0.5);
  jest.advanceTimersByTime(12_000);

  expect(getState().positionMs).toBeCloseTo(6000, -2);
  expect(getDriftMs()).toBeLessThan(50);
});

test('lowers the game’s sound only while the voice lasts', () => {
  const { video } = startPlayback(2000);
  expect(video.volume).toBe(0.15);

  jest.advanceTimersByTime(2500);
  expect(video.volume).toBe(1);
});

test('counts neither skipped nor repeated parts as played', () => {
  const { playback, getState } = startPlayback();
  jest.advanceTimersByTime(1300);
  playback.seek(0);
  jest.advanceTimersByTime(1300);
  playback.seek(11_700);
  jest.advanceTimersByTime(5000);

  expect(getState().playedFraction).toBeCloseTo(0.2, 1);
});

test('continues at the same position in a reopened file', () => {
  const { playback, detachVideo } = startPlayback();
  playback.seek(2000);
  detachVideo();
  jest.advanceTimersByTime(3000);
  const reopenedTrack = createFakeTrack('video');
  playback.attachVideo({ track: reopenedTrack, fileStartMs: 60_000 });

  expect([reopenedTrack.getTimeMs(), reopenedTrack.rate]).toEqual([2000, 1]);
});
