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
  test('names the start time and the video', () => {
    expect(createClipTitle('Final', 760_400)).toBe('At 12:40 · Final');
  });

  test.each(['', 'a'])('truncates between characters after the prefix %j', (prefix) => {
    const title = createClipTitle(prefix + '🏒'.repeat(LIMITS.titleMaxLength), 0);

    expect(title.length).toBeLessThanOrEqual(LIMITS.titleMaxLength);
    expect(title).toMatch(/🏒$/u);
  });
});
