import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { getToneAccent, type Tone } from '@/components/ui/tone';
import { RADIUS, SPACING, type Accent } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

export interface BadgeProps {
  label: string;
  icon?: IconName;
  /** `overlay` is for a badge on top of a picture or video. */
  tone?: Tone | 'overlay';
  /** Overrides `tone`. */
  accent?: Accent;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, icon, tone = 'neutral', accent, style }: BadgeProps): ReactElement {
  const theme = useTheme();
  const toneAccent =
    tone === 'overlay'
      ? { color: theme.colors.onScrim, tint: theme.colors.scrim }
      : getToneAccent(theme, tone);
  const { color, tint } = accent ?? toneAccent;
  return (
    <View style={[styles.badge, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} size={12} tintColor={color} />}
      <AppText variant="caption" isTabular numberOfLines={1} style={[styles.label, { color }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
