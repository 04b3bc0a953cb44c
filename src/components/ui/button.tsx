import { use, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { ReportFooterPressContext } from '@/context/footer-press-context';
import { createThemedStyles, useTheme } from '@/context/theme-context';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  ghost: 'text',
  destructive: 'onPrimary',
  destructiveGhost: 'error',
} as const satisfies Record<string, ColorName>;

/** A button described as data, for components that lay it out themselves. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'regular' | 'compact';
  /** The accessible name, when `label` alone is ambiguous on the screen. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  accessibilityLabel = label,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const reportFooterPress = use(ReportFooterPressContext);
  const contentColor = CONTENT_COLORS[variant];

  function handlePress(): void {
    reportFooterPress?.();
    onPress();
  }

  return (
    <Touchable
      label={accessibilityLabel}
      onPress={handlePress}
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[contentColor]} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={contentColor} />}
      <AppText variant="bodyStrong" color={contentColor} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  regular: { minHeight: 52, paddingHorizontal: SPACING.xl },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.lg },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.muted,
    borderColor: colors.border,
    borderWidth: StyleSheet.hairlineWidth,
  },
  ghost: {},
  destructive: { backgroundColor: colors.error },
  destructiveGhost: {},
  label: { flexShrink: 1 },
}));
