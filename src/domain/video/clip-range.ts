import { LIMITS } from '@/contracts/limits.gen';
import { clamp } from '@/domain/math';
import type { TimeRange } from '@/domain/video/played-ranges';

export type Edge = keyof TimeRange;

export const EDGES: readonly Edge[] = ['startMs', 'endMs'];
export const EDGE_NAMES: Record<Edge, string> = { startMs: 'Start', endMs: 'End' };

export const QUICK_CLIP_MS = 10_000;

/** The filmstrip's ends are multiples of one of these, so that small trims do not move it. */
const WINDOW_STEP_MS = { short: 5000, long: 15_000 };
const LONG_CLIP_MS = 30_000;

/** The values that `edge` can take while the other edge stays. */
function getEdgeBounds(range: TimeRange, edge: Edge, sourceMs: number): TimeRange {
  const { clipMinDurationMs: minMs, clipMaxDurationMs: maxMs } = LIMITS;
  return edge === 'startMs'
    ? { startMs: Math.max(0, range.endMs - maxMs), endMs: range.endMs - minMs }
    : { startMs: range.startMs + minMs, endMs: Math.min(sourceMs, range.startMs + maxMs) };
}

/** Stops at the limits of a clip's length. */
export function moveEdge(
  range: TimeRange,
  edge: Edge,
  videoMs: number,
  sourceMs: number,
): TimeRange {
  const bounds = getEdgeBounds(range, edge, sourceMs);
  const { startMs, endMs } = range;
  return { startMs, endMs, [edge]: clamp(Math.round(videoMs), bounds.startMs, bounds.endMs) };
}

/** The values that `setEdge` accepts: the start can be anywhere in the source. */
export function getAllowedTimes(range: TimeRange, edge: Edge, sourceMs: number): TimeRange {
  return edge === 'startMs'
    ? { startMs: 0, endMs: sourceMs - LIMITS.clipMinDurationMs }
    : getEdgeBounds(range, edge, sourceMs);
}

/** Like `moveEdge`, except that a start beyond its bounds moves the end too, keeping the length. */
export function setEdge(
  range: TimeRange,
  edge: Edge,
  videoMs: number,
  sourceMs: number,
): TimeRange {
  if (edge === 'endMs') return moveEdge(range, edge, videoMs, sourceMs);
  const startMs = clamp(Math.round(videoMs), 0, getAllowedTimes(range, edge, sourceMs).endMs);
  const trimmedRange = moveEdge(range, 'startMs', startMs, sourceMs);
  if (trimmedRange.startMs === startMs) return trimmedRange;
  return { startMs, endMs: Math.min(sourceMs, startMs + range.endMs - range.startMs) };
}

/** The seconds that led up to `videoMs`. */
export function getRangeBefore(videoMs: number, sourceMs: number): TimeRange {
  const endMs = clamp(Math.round(videoMs), LIMITS.clipMinDurationMs, sourceMs);
  return { startMs: Math.max(0, endMs - QUICK_CLIP_MS), endMs };
}

export function getRangeFrom(videoMs: number, sourceMs: number): TimeRange {
  return getRangeBefore(videoMs + QUICK_CLIP_MS, sourceMs);
}

/** The part of the source that the filmstrip shows: the clip, and a margin to extend it into. */
export function getFilmstripWindow({ startMs, endMs }: TimeRange, sourceMs: number): TimeRange {
  const stepMs = endMs - startMs > LONG_CLIP_MS ? WINDOW_STEP_MS.long : WINDOW_STEP_MS.short;
  return {
    startMs: Math.max(0, Math.floor(startMs / stepMs - 0.5) * stepMs),
    endMs: Math.min(sourceMs, Math.ceil(endMs / stepMs + 0.5) * stepMs),
  };
}
