import { THEMES } from '@/constants/theme';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(first: string, second: string) {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

test.each(Object.values(THEMES))(
  '$scheme text is readable on its fills',
  ({ colors, sportAccents, eventAccents }) => {
    const accents = [
      { color: colors.text, tint: colors.muted },
      { color: colors.textSecondary, tint: colors.muted },
      ...(['success', 'warning', 'error', 'info'] as const).map((tone) => ({
        color: colors[tone],
        tint: colors[`${tone}Tint`],
      })),
      ...Object.values(sportAccents),
      ...Object.values(eventAccents),
    ];
    const unreadablePairs = accents.flatMap(({ color, tint }) =>
      [tint, colors.card, colors.background, colors.onPrimary]
        .filter((other) => getContrast(color, other) < MIN_TEXT_CONTRAST)
        .map((other) => [color, other]),
    );
    expect(unreadablePairs).toEqual([]);
  },
);
