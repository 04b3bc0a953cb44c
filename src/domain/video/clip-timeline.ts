import type { Annotation, ClipBody } from '@/contracts/api.gen';
import { clamp } from '@/domain/math';

/*
 * Two clocks describe a clip. `videoMs` is a time in the source video. `positionMs` is a time in
 * the clip as played, which keeps running while a freeze-frame holds; the voiceover follows it.
 */

export type ClipTiming = Pick<ClipBody, 'startMs' | 'endMs' | 'annotations'>;

export interface Segment {
  positionMs: number;
  durationMs: number;
  videoMs: number;
  /** Null while the video runs. */
  freezeFrame: Annotation | null;
}

export interface ClipTimeline {
  /** Contiguous, in playing order. */
  segments: [Segment, ...Segment[]];
  durationMs: number;
  /** 0 without a voiceover. */
  voiceoverMs: number;
}

/** The freeze-frames that lie within the clip, in playing order. */
export function getFreezeFrames({ startMs, endMs, annotations }: ClipTiming): Annotation[] {
  return annotations
    .filter(({ atMs }) => atMs >= 0 && atMs <= endMs - startMs)
    .sort((first, second) => first.atMs - second.atMs);
}

/** The clip's length as played: its video plus every freeze-frame. */
export function getPlayedMs(clip: ClipTiming): number {
  return getFreezeFrames(clip).reduce((sum, { holdMs }) => sum + holdMs, clip.endMs - clip.startMs);
}

export function createClipTimeline(clip: ClipTiming, voiceoverMs: number | null): ClipTimeline {
  const segments: Segment[] = [];
  let positionMs = 0;
  let videoMs = clip.startMs;

  function appendSegment(durationMs: number, freezeFrame: Annotation | null): void {
    if (durationMs > 0) segments.push({ positionMs, durationMs, videoMs, freezeFrame });
    positionMs += durationMs;
    if (!freezeFrame) videoMs += durationMs;
  }

  for (const freezeFrame of getFreezeFrames(clip)) {
    appendSegment(clip.startMs + freezeFrame.atMs - videoMs, null);
    appendSegment(freezeFrame.holdMs, freezeFrame);
  }
  appendSegment(clip.endMs - videoMs, null);

  const [first = { positionMs, durationMs: 0, videoMs, freezeFrame: null }, ...others] = segments;
  return {
    segments: [first, ...others],
    durationMs: positionMs,
    voiceoverMs: Math.min(voiceoverMs ?? 0, positionMs),
  };
}

/** A boundary belongs to the segment that starts there, and the very end to the last segment. */
export function getSegmentAt({ segments }: ClipTimeline, positionMs: number): Segment {
  return segments.findLast((segment) => segment.positionMs <= positionMs) ?? segments[0];
}

export function getVideoMs(timeline: ClipTimeline, positionMs: number): number {
  const segment = getSegmentAt(timeline, positionMs);
  if (segment.freezeFrame) return segment.videoMs;
  return segment.videoMs + clamp(positionMs - segment.positionMs, 0, segment.durationMs);
}

/** The first position that shows `videoMs`, or the nearer end when the clip does not include it. */
export function getPositionMs({ segments, durationMs }: ClipTimeline, videoMs: number): number {
  const segment = segments.find((candidate) =>
    candidate.freezeFrame
      ? videoMs <= candidate.videoMs
      : videoMs < candidate.videoMs + candidate.durationMs,
  );
  return segment ? segment.positionMs + Math.max(0, videoMs - segment.videoMs) : durationMs;
}
