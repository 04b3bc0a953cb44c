import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { FONT_FAMILY, MIN_TOUCH_TARGET, RADIUS, TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/theme-context';

const MAX_STEPPER_FONT_SCALE = 1.3;
const COMPACT_BUTTON_SIZE = 36;

interface StepperProps {
  label: string;
  value: number;
  /** The buttons stay within `min` and `max`. A typed value may not, so the caller validates it. */
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  unit?: string;
  isInvalid?: boolean;
  /** Drawn smaller, to share a row with text. `hitSlop` keeps the touch targets. */
  isCompact?: boolean;
  ref?: Ref<TextInput>;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  unit,
  isInvalid = false,
  isCompact = false,
  ref,
}: StepperProps): ReactElement {
  const { scheme } = useTheme();
  const styles = useStyles();
  const [isCleared, setIsCleared] = useState(false);
  const buttonSize = isCompact ? COMPACT_BUTTON_SIZE : MIN_TOUCH_TARGET;

  function stepToValue(nextValue: number): void {
    onChange(Math.min(max, Math.max(min, nextValue)));
  }

  function handleChangeText(text: string): void {
    const digits = /\d+/.exec(text)?.[0];
    setIsCleared(digits === undefined);
    onChange(Number(digits ?? 0));
  }

  return (
    <View style={[styles.stepper, isInvalid && styles.invalid]}>
      <IconButton
        icon="remove"
        variant="plain"
        size={buttonSize}
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => stepToValue((Math.ceil(value / step) - 1) * step)}
      />
      <TextInput
        ref={ref}
        aria-label={label}
        inputMode="numeric"
        keyboardAppearance={scheme}
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_STEPPER_FONT_SCALE}
        maxLength={String(max).length + 1}
        value={isCleared && value === 0 ? '' : String(value)}
        onChangeText={handleChangeText}
        onBlur={() => setIsCleared(false)}
        hitSlop={(MIN_TOUCH_TARGET - buttonSize) / 2}
        style={[styles.input, isCompact && styles.compactInput]}
      />
      {unit ? (
        <AppText variant="caption" color="textSecondary">
          {unit}
        </AppText>
      ) : null}
      <IconButton
        icon="add"
        variant="plain"
        size={buttonSize}
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => stepToValue((Math.floor(value / step) + 1) * step)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    backgroundColor: colors.muted,
    borderColor: colors.muted,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  invalid: { borderColor: colors.error },
  input: {
    width: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    color: colors.text,
    fontFamily: FONT_FAMILY.semibold,
    fontSize: TYPOGRAPHY.body.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  compactInput: { width: COMPACT_BUTTON_SIZE, minHeight: COMPACT_BUTTON_SIZE },
}));
