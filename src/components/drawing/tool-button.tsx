import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import { SAMPLE_SIZE } from '@/domain/drawing/samples';

interface ToolButtonProps {
  label: string;
  onPress: () => void;
  /** Shown when there are no `children`. */
  icon?: IconName;
  /** Makes the button one of a set of choices. */
  isSelected?: boolean;
  /** `outlined` marks the choice more strongly, for the row that holds the active tool. */
  selectionStyle?: 'filled' | 'outlined';
  isDestructive?: boolean;
  isLabelHidden?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function ToolButton({
  label,
  onPress,
  icon,
  isSelected,
  selectionStyle = 'filled',
  isDestructive = false,
  isLabelHidden = false,
  style,
  children,
}: ToolButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected === false ? 'textSecondary' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      style={[styles.button, isSelected && styles[selectionStyle], style]}
    >
      <View style={styles.symbol}>
        {children ??
          (icon && <Icon name={icon} size={22} color={isDestructive ? 'error' : color} />)}
      </View>
      {!isLabelHidden && (
        <AppText
          variant="caption"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.15}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 52,
    paddingTop: 2,
    paddingHorizontal: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
  filled: { backgroundColor: colors.muted },
  outlined: { borderColor: colors.primary },
  symbol: { alignItems: 'center', justifyContent: 'center', height: SAMPLE_SIZE.height },
  label: { fontSize: 11, lineHeight: 16 },
}));
