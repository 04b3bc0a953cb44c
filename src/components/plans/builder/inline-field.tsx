import { type ReactElement, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/components/ui/app-text';
import { Field } from '@/components/ui/field';
import { MIN_TOUCH_TARGET, RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/theme-context';

const BORDER_WIDTH = 1;

interface InlineFieldProps extends Pick<TextInputProps, 'autoFocus' | 'placeholder' | 'value'> {
  label: string;
  /** `small` is for notes, which may contain line breaks. The others hold one line that wraps. */
  variant: 'heading' | 'bodyStrong' | 'small';
  error: string | undefined;
  onChangeText: (text: string) => void;
  ref?: Ref<TextInput>;
}

/** An input that grows with its text, and has a border only while it is focused or invalid. */
export function InlineField({
  label,
  variant,
  error,
  onChangeText,
  ...inputProps
}: InlineFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const allowsLineBreaks = variant === 'small';

  return (
    <Field label={label} isLabelHidden error={error}>
      <TextInput
        {...inputProps}
        aria-label={label}
        multiline
        scrollEnabled={false}
        submitBehavior={allowsLineBreaks ? 'newline' : 'blurAndSubmit'}
        returnKeyType={allowsLineBreaks ? 'default' : 'done'}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        onChangeText={(text) => onChangeText(allowsLineBreaks ? text : text.replaceAll('\n', ' '))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          TYPOGRAPHY[variant],
          styles[variant],
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      />
    </Field>
  );
}

/** Centres one line of `variant` in a touch target. */
function getLinePadding(variant: InlineFieldProps['variant']): number {
  return (MIN_TOUCH_TARGET - TYPOGRAPHY[variant].lineHeight) / 2 - BORDER_WIDTH;
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.sm - BORDER_WIDTH,
    color: colors.text,
    textAlignVertical: 'top',
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // Only underlined, so that its text aligns with the screen's gutter.
  heading: {
    paddingHorizontal: 0,
    paddingVertical: getLinePadding('heading'),
    borderRadius: 0,
    borderWidth: 0,
    borderBottomWidth: BORDER_WIDTH,
  },
  bodyStrong: { paddingVertical: getLinePadding('bodyStrong') },
  small: { paddingVertical: 2, borderRadius: RADIUS.small },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
