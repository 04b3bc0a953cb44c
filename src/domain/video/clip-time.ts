import { formatDuration } from '@/domain/format-time';
import type { TimeRange } from '@/domain/video/played-ranges';

const TIME_PATTERN = /^(?:(?:(\d+):)?(\d+):)?(\d+(?:\.\d*)?|\.\d+)$/;

/** To a tenth of a second, as in "1:20.5". */
export function formatPreciseTime(timeMs: number): string {
  return `${formatDuration(timeMs)}.${Math.floor(timeMs / 100) % 10}`;
}

/** As in "20 s" and "20.5 s". */
export function formatSeconds(durationMs: number): string {
  return `${Math.round(durationMs / 100) / 10} s`;
}

export function formatRange({ startMs, endMs }: TimeRange): string {
  return `${formatDuration(startMs)}–${formatDuration(endMs)}`;
}

/** Reads "1:20", "1:20.5", "1:20,5", "1 20", "1m20s", "80" and "0:01:20". Null for anything else. */
export function parseVideoTime(text: string): number | null {
  const normalizedText = text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replace(',', '.')
    .replace(/\s*s(ec)?$/, '')
    .replace(/\s*m(in)?$/, ':0')
    .replace(/\s*(min|m|:|;)\s*|\s+/g, ':');
  const match = TIME_PATTERN.exec(normalizedText);
  if (!match) return null;
  const [, hours = 0, minutes = 0, seconds] = match;
  return Math.round(((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000);
}
