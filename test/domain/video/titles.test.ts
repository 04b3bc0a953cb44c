import { LIMITS } from '@/contracts/limits.gen';
import { createClipTitle } from '@/domain/video/clip-title';
import { getVideoTitle } from '@/domain/video/video-entry';

describe('getVideoTitle', () => {
  const createdAt = new Date(2026, 8, 5, 14, 30).toISOString();

  test.each([
    ['Game vs. Lakeview.MOV', 'Game vs. Lakeview'],
    ['2026', '2026'],
  ])('titles the file %j as %j', (fileName, expected) => {
    expect(getVideoTitle({ fileName, createdAt })).toBe(expected);
  });

  test.each(['1000000034.mp4', '3F2504E0-4F89-41D3-9A0C-0305E82C3301.mov', null])(
    'uses the date instead of the file name %j',
    (fileName) => {
      expect(getVideoTitle({ fileName, createdAt })).toMatch(/^Video, 5 Sep, (2|14):30/);
    },
  );
});

describe('createClipTitle', () => {
  test('counts the clips that have been renamed', () => {
    expect(createClipTitle('Final', ['Late press'])).toBe('Clip 2 · Final');
  });

  test('repeats no number after an earlier clip is deleted', () => {
    expect(createClipTitle('Final', ['Clip 2 · Final'])).toBe('Clip 3 · Final');
  });

  test.each(['', 'a'])('truncates between characters after the prefix %j', (prefix) => {
    const title = createClipTitle(prefix + '🏒'.repeat(LIMITS.titleMaxLength), []);

    expect(title.length).toBeLessThanOrEqual(LIMITS.titleMaxLength);
    expect(title).toMatch(/🏒$/u);
  });
});
