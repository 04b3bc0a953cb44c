import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, RADIUS, type ColorName } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';

const ICON_COLORS = {
  outlined: 'text',
  plain: 'text',
  primary: 'onPrimary',
  overlay: 'onScrim',
} as const satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `overlay` is for buttons on top of a picture or video. */
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  /** Diameter in points. */
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = 'outlined',
  color = ICON_COLORS[variant],
  size = MIN_TOUCH_TARGET,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      hitSlop={Math.max(0, (MIN_TOUCH_TARGET - size) / 2)}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  outlined: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: StyleSheet.hairlineWidth,
  },
  plain: {},
  primary: { backgroundColor: colors.primary },
  overlay: { backgroundColor: colors.scrim },
}));
