import { LIMITS } from '@/contracts/limits.gen';

const NUMBERED_TITLE_PATTERN = /^Clip (\d+) · /;

/** As in "Clip 3 · Lakeview away", numbered after the video's other clips. */
export function createClipTitle(videoTitle: string, otherTitles: readonly string[]): string {
  const usedNumbers = otherTitles.map((title) =>
    Number(NUMBERED_TITLE_PATTERN.exec(title)?.[1] ?? 0),
  );
  const clipNumber = Math.max(otherTitles.length, ...usedNumbers) + 1;
  // The limit must not split a character that takes two code units.
  return `Clip ${clipNumber} · ${videoTitle}`
    .slice(0, LIMITS.titleMaxLength)
    .replace(/[\ud800-\udbff]$/, '');
}
