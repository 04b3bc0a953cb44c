import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceArt } from '@/components/drawing/surface-art';
import { RADIUS } from '@/constants/theme';
import type { Sport } from '@/contracts/api.gen';

/** An empty surface, for a library that has nothing in it yet. */
export function LibraryIllustration({ sport }: { sport: Sport }): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <SurfaceArt sport={sport} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 200, height: 120, overflow: 'hidden', borderRadius: RADIUS.card },
});
