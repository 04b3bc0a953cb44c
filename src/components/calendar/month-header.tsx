import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_GRID_FONT_SCALE } from '@/components/calendar/day-cell';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { formatMonth, formatShortMonth } from '@/domain/calendar/months';

interface MonthHeaderProps {
  month: string;
  period: 'month' | 'week';
  onTogglePeriod: () => void;
  onShiftPeriod: (periodCount: number) => void;
  /** Undefined while today is in view. */
  onSelectToday: (() => void) | undefined;
}

export function MonthHeader(props: MonthHeaderProps): ReactElement {
  const { month, period, onTogglePeriod, onShiftPeriod, onSelectToday } = props;
  return (
    <View style={styles.header}>
      <Touchable
        label={`${formatMonth(month)}, show ${period === 'week' ? 'the whole month' : 'one week'}`}
        onPress={onTogglePeriod}
        style={[styles.button, styles.title]}
      >
        <AppText
          aria-live="polite"
          variant="heading"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.month}
        >
          {onSelectToday ? formatShortMonth(month) : formatMonth(month)}
        </AppText>
        <Icon
          name={period === 'week' ? 'chevron-down' : 'chevron-up'}
          size={16}
          color="textSecondary"
        />
      </Touchable>
      {onSelectToday && (
        <Touchable label="Today" onPress={onSelectToday} style={styles.button}>
          <AppText variant="smallStrong" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
            Today
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon="chevron-back"
        label={`Previous ${period}`}
        variant="plain"
        onPress={() => onShiftPeriod(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={`Next ${period}`}
        variant="plain"
        onPress={() => onShiftPeriod(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.sm,
  },
  title: { flex: 1 },
  month: { flexShrink: 1 },
});
