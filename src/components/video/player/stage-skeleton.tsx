import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { MIN_TOUCH_TARGET, RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';

/** A picture, its timeline and a play button. */
export function StageSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={200} radius={0} />
      <View style={styles.controls}>
        <Skeleton width="100%" height={SPACING.sm} />
        <Skeleton width={MIN_TOUCH_TARGET} height={MIN_TOUCH_TARGET} radius={RADIUS.pill} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: SPACING.lg, paddingHorizontal: SCREEN_GUTTER },
});
