import type { ReactElement } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { RowGroup } from '@/components/ui/row-group';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width,
  height = 14,
  radius = RADIUS.small,
  style,
}: SkeletonProps): ReactElement {
  return <View style={[useStyles().block, { width, height, borderRadius: radius }, style]} />;
}

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} radius={RADIUS.pill} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '60%' : '45%'} />
            <Skeleton width="30%" height={10} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { backgroundColor: colors.muted },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1, gap: SPACING.sm },
}));
