import { LIMITS } from '@/contracts/limits.gen';
import { formatDuration } from '@/domain/format-time';

/** As in "At 12:40 · Lakeview away". A sequence number would conflict with a playlist's own. */
export function createClipTitle(videoTitle: string, startMs: number): string {
  // The limit must not split a character that takes two code units.
  return `At ${formatDuration(startMs)} · ${videoTitle}`
    .slice(0, LIMITS.titleMaxLength)
    .replace(/[\ud800-\udbff]$/, '');
}
