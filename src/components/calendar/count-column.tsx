import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { getToneAccent, type Tone } from '@/components/ui/tone';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/theme-context';

/** The columns share one row. */
const MAX_COUNT_FONT_SCALE = 1.3;

interface CountColumnProps {
  label: string;
  tone: Tone;
  count: number;
  /** When defined, the column is a radio button. */
  isSelected?: boolean;
  onPress?: () => void;
}

/** A number above its label, in a row of attendance counts. */
export function CountColumn(props: CountColumnProps): ReactElement {
  const { label, tone, count, isSelected, onPress } = props;
  const styles = useStyles();
  const { color } = getToneAccent(useTheme(), count > 0 ? tone : 'neutral');
  const content = (
    <>
      <AppText
        variant="title"
        color="onPrimary"
        isTabular
        maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}
        style={!isSelected && { color }}
      >
        {count}
      </AppText>
      <AppText
        variant="caption"
        color={isSelected ? 'onPrimary' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={MAX_COUNT_FONT_SCALE}
      >
        {label}
      </AppText>
    </>
  );
  if (!onPress) {
    return (
      <View accessible aria-label={`${label} ${count}`} style={styles.column}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={`${label} ${count}`}
      onPress={onPress}
      style={[styles.column, isSelected && styles.selected]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: MIN_TOUCH_TARGET,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.primary },
}));
