export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** A clip counts as watched when this share of it has played. */
export const WATCHED_FRACTION = 0.9;

/** Returns disjoint ranges, so that a part that plays twice counts once. */
export function addPlayedRange(ranges: readonly TimeRange[], addedRange: TimeRange): TimeRange[] {
  const isOverlapping = ({ startMs, endMs }: TimeRange): boolean =>
    startMs <= addedRange.endMs && endMs >= addedRange.startMs;
  const mergedRanges = [addedRange, ...ranges.filter(isOverlapping)];
  return [
    ...ranges.filter((range) => !isOverlapping(range)),
    {
      startMs: Math.min(...mergedRanges.map(({ startMs }) => startMs)),
      endMs: Math.max(...mergedRanges.map(({ endMs }) => endMs)),
    },
  ];
}

export function sumRanges(ranges: readonly TimeRange[]): number {
  return ranges.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);
}
