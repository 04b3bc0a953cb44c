import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_GRID_FONT_SCALE } from '@/components/calendar/day-cell';
import { AppText } from '@/components/ui/app-text';
import { Field } from '@/components/ui/field';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import { listWeekdays } from '@/domain/calendar/months';
import { useFirstWeekday } from '@/hooks/calendar/use-first-weekday';

interface WeekdaySelectProps {
  /** ISO weekdays. */
  value: number[];
  error: string | undefined;
  onChange: (weekdays: number[]) => void;
}

export function WeekdaySelect({ value, error, onChange }: WeekdaySelectProps): ReactElement {
  const styles = useStyles();
  const firstWeekday = useFirstWeekday();
  return (
    <View style={styles.row}>
      <Field label="Repeats on" isLabelHidden error={error}>
        <View style={styles.weekdays}>
          {listWeekdays(firstWeekday).map(({ weekday, name }) => {
            const isSelected = value.includes(weekday);
            const otherWeekdays = value.filter((selectedWeekday) => selectedWeekday !== weekday);
            return (
              <Touchable
                key={weekday}
                role="checkbox"
                aria-checked={isSelected}
                label={name}
                onPress={() => onChange(isSelected ? otherWeekdays : [...value, weekday])}
                style={[styles.weekday, isSelected && styles.selected]}
              >
                <AppText
                  variant="smallStrong"
                  color={isSelected ? 'onPrimary' : 'text'}
                  maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                >
                  {name.slice(0, 2)}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </Field>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { padding: SPACING.sm },
  weekdays: { flexDirection: 'row', gap: 2 },
  weekday: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    backgroundColor: colors.muted,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.primary },
}));
