import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';

type CardProps = {
  /** False for content that reaches the card's edges, such as a picture or rows. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
} & ({ onPress: () => void; label: string } | { onPress?: undefined; label?: undefined });

export function Card({
  isPadded = true,
  style,
  children,
  onPress,
  label,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  padded: { gap: SPACING.md, padding: SPACING.lg },
}));
