import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type ColorName } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

export const MAX_FONT_SCALE = 2;
/** Like the platforms' own text styles, large type grows less, so that its words still fit a line. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TYPOGRAPHY, number>> = {
  display: 1.4,
  title: 1.6,
  heading: 1.8,
};

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Equal-width digits, for times and counts. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  'aria-live': liveRegion,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      // Unlike View, Text does not translate `aria-live` for Android.
      accessibilityLiveRegion={liveRegion === 'off' ? 'none' : liveRegion}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
