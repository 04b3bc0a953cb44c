import fc from 'fast-check';

import {
  addFreezeFrame,
  createClipBody,
  toStorableClip,
  trimClip,
} from '@/domain/video/clip-editing';
import {
  getFilmstripWindow,
  getRangeBefore,
  moveEdge,
  setEdge,
  type Edge,
} from '@/domain/video/clip-range';
import { formatPreciseTime, parseVideoTime } from '@/domain/video/clip-time';

import { PROPERTY_OPTIONS } from '../../support/shapes';

const HOUR_MS = 3_600_000;
const range = { startMs: 60_000, endMs: 80_000 };
const clip = createClipBody('video', 'soccer', range);

describe('a clip’s range', () => {
  test('stays 1 to 90 s, inside the source and on the filmstrip, after any edits', () => {
    const edits = fc.array(
      fc.tuple(
        fc.constantFrom(moveEdge, setEdge),
        fc.constantFrom<Edge>('startMs', 'endMs'),
        fc.integer({ min: -5000, max: HOUR_MS + 5000 }),
      ),
    );
    fc.assert(
      fc.property(
        fc.integer({ min: 1000, max: HOUR_MS }),
        fc.nat(HOUR_MS),
        edits,
        (sourceMs, tapMs, steps) => {
          const editedRange = steps.reduce(
            (currentRange, [edit, edge, videoMs]) => edit(currentRange, edge, videoMs, sourceMs),
            getRangeBefore(tapMs, sourceMs),
          );
          const window = getFilmstripWindow(editedRange, sourceMs);
          const times = [
            0,
            window.startMs,
            editedRange.startMs,
            editedRange.endMs,
            window.endMs,
            sourceMs,
          ];
          expect(times).toEqual([...times].sort((first, second) => first - second));
          expect(editedRange.endMs - editedRange.startMs).toBeGreaterThanOrEqual(1000);
          expect(editedRange.endMs - editedRange.startMs).toBeLessThanOrEqual(90_000);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps its length when the start jumps past the end', () => {
    expect(setEdge(range, 'startMs', 600_000, HOUR_MS)).toEqual({
      startMs: 600_000,
      endMs: 620_000,
    });
  });

  test('keeps its end when the start moves within its bounds', () => {
    expect(setEdge(range, 'startMs', 50_000, HOUR_MS)).toEqual({ startMs: 50_000, endMs: 80_000 });
  });
});

describe('trimming', () => {
  const annotatedClip = addFreezeFrame(clip, 65_000);

  test('leaves a freeze-frame on its frame', () => {
    expect(trimClip(annotatedClip, { ...range, startMs: 62_000 }).annotations).toMatchObject([
      { atMs: 3000 },
    ]);
  });

  test('stores no freeze-frame outside the clip', () => {
    expect(
      toStorableClip(trimClip(annotatedClip, { ...range, startMs: 70_000 })).annotations,
    ).toEqual([]);
  });

  test('restores a freeze-frame when the trim is reversed', () => {
    expect(trimClip(trimClip(annotatedClip, { ...range, startMs: 70_000 }), range)).toEqual(
      annotatedClip,
    );
  });

  test('shortens the stored voiceover to the played length', () => {
    const trimmedClip = trimClip(
      { ...annotatedClip, voiceoverMs: 23_000 },
      { ...range, endMs: 70_000 },
    );
    expect(toStorableClip(trimmedClip).voiceoverMs).toBe(13_000);
  });
});

describe('adding freeze-frames', () => {
  test('holds a frame only once', () => {
    expect(addFreezeFrame(addFreezeFrame(clip, 65_000), 65_000.2).annotations).toHaveLength(1);
  });

  test('stops at 20', () => {
    const times = Array.from({ length: 21 }, (_, index) => 60_000 + index * 100);
    expect(times.reduce(addFreezeFrame, clip).annotations).toHaveLength(20);
  });
});

describe('a typed time', () => {
  test.each([
    '1:20',
    ' 01:20 ',
    '1 20',
    '1m20s',
    '1 min 20 sec',
    '80',
    '0:01:20',
    '1:20,0',
    '１：２０',
  ])('reads %j as 1:20', (text) => expect(parseVideoTime(text)).toBe(80_000));

  test.each(['', 'soon', '-5', '1:2:3:4', '1..2'])('refuses %j', (text) => {
    expect(parseVideoTime(text)).toBeNull();
  });

  test('reads back what the editor shows', () => {
    expect(parseVideoTime(formatPreciseTime(3_599_900))).toBe(3_599_900);
  });
});
