import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, RADIUS, SPACING, type Accent } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/theme-context';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` for one of a set, `checkbox` for a toggle, `button` for a chip that opens or removes. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Fills the selected chip instead of the primary colour. */
  accent?: Accent;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  trailingIcon,
  accent,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const contentColor = isSelected ? 'onPrimary' : 'text';
  const fillColor = accent?.color ?? colors.primary;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[styles.chip, isSelected && { backgroundColor: fillColor, borderColor: fillColor }]}
      >
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <AppText variant="smallStrong" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={contentColor} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET, maxWidth: 280 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
}));
