export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** A clip counts as watched when this share of it has played. */
export const WATCHED_FRACTION = 0.9;

/** Returns disjoint ranges, so that a part that plays twice counts once. */
export function addPlayedRange(ranges: readonly TimeRange[], added: TimeRange): TimeRange[] {
  const isOverlapping = ({ startMs, endMs }: TimeRange): boolean =>
    startMs <= added.endMs && endMs >= added.startMs;
  const merged = [added, ...ranges.filter(isOverlapping)];
  return [
    ...ranges.filter((range) => !isOverlapping(range)),
    {
      startMs: Math.min(...merged.map(({ startMs }) => startMs)),
      endMs: Math.max(...merged.map(({ endMs }) => endMs)),
    },
  ];
}

export function sumRanges(ranges: readonly TimeRange[]): number {
  return ranges.reduce((sum, { startMs, endMs }) => sum + endMs - startMs, 0);
}
