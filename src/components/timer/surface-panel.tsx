import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceBackdrop } from '@/components/teams/surface-backdrop';
import { RADIUS, SPACING } from '@/constants/theme';
import type { Sport } from '@/contracts/api.gen';

/** Centres light text on a sport's surface. */
export function SurfacePanel({
  sport,
  children,
}: {
  sport: Sport;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.panel}>
      <SurfaceBackdrop sport={sport} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 160,
    padding: SPACING.xl,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
});
