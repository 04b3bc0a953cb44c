import fc from 'fast-check';

import {
  createClipTimeline,
  getPlayedMs,
  getPositionMs,
  getSegmentAt,
  getVideoMs,
} from '@/domain/video/clip-timeline';
import { addPlayedRange, sumRanges, type TimeRange } from '@/domain/video/played-ranges';

import { PROPERTY_OPTIONS } from '../../support/shapes';

const clips = fc
  .tuple(fc.nat(3_500_000), fc.integer({ min: 1000, max: 90_000 }))
  .chain(([startMs, lengthMs]) =>
    fc
      .array(fc.record({ atMs: fc.nat(lengthMs), holdMs: fc.nat(15_000) }), { maxLength: 20 })
      .map((holds) => ({
        startMs,
        endMs: startMs + lengthMs,
        annotations: holds.map((hold) => ({ ...hold, shapes: [] })),
      })),
  );
const percentages = fc.nat(100);

describe('a clip timeline', () => {
  test('covers the played length without gaps', () => {
    fc.assert(
      fc.property(clips, (clip) => {
        let expectedMs = 0;
        for (const segment of createClipTimeline(clip, null).segments) {
          expect(segment.positionMs).toBe(expectedMs);
          expectedMs += segment.durationMs;
        }
        expect(expectedMs).toBe(getPlayedMs(clip));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('never runs the video backward or faster than the position', () => {
    fc.assert(
      fc.property(clips, percentages, fc.nat(20_000), (clip, percentage, stepMs) => {
        const timeline = createClipTimeline(clip, null);
        const positionMs = Math.round((timeline.durationMs * percentage) / 100);
        const advanceMs =
          getVideoMs(timeline, positionMs + stepMs) - getVideoMs(timeline, positionMs);
        expect(advanceMs).toBeGreaterThanOrEqual(0);
        expect(advanceMs).toBeLessThanOrEqual(stepMs);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('has a position for every frame of the clip', () => {
    fc.assert(
      fc.property(clips, percentages, (clip, percentage) => {
        const timeline = createClipTimeline(clip, null);
        const videoMs = clip.startMs + Math.round(((clip.endMs - clip.startMs) * percentage) / 100);
        expect(getVideoMs(timeline, getPositionMs(timeline, videoMs))).toBe(videoMs);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('holds the frame that each freeze-frame was drawn on', () => {
    fc.assert(
      fc.property(clips, (clip) => {
        const timeline = createClipTimeline(clip, null);
        for (const { atMs } of clip.annotations.filter(({ holdMs }) => holdMs > 0)) {
          const videoMs = clip.startMs + atMs;
          expect(getSegmentAt(timeline, getPositionMs(timeline, videoMs))).toMatchObject({
            videoMs,
            freezeFrame: { atMs },
          });
        }
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('ends a voiceover with the clip', () => {
    const timeline = createClipTimeline({ startMs: 0, endMs: 20_000, annotations: [] }, 25_000);
    expect(timeline.voiceoverMs).toBe(20_000);
  });
});

describe('played ranges', () => {
  test('count each millisecond once', () => {
    fc.assert(
      fc.property(fc.array(fc.tuple(fc.nat(100), fc.nat(20))), (plays) => {
        let ranges: TimeRange[] = [];
        const playedTimes = new Set<number>();
        for (const [startMs, lengthMs] of plays) {
          ranges = addPlayedRange(ranges, { startMs, endMs: startMs + lengthMs });
          for (let offset = 0; offset < lengthMs; offset += 1) playedTimes.add(startMs + offset);
        }
        expect(sumRanges(ranges)).toBe(playedTimes.size);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
