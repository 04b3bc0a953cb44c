import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceArt } from '@/components/drawing/surface-art';
import { RADIUS } from '@/constants/theme';
import type { Sport } from '@/contracts/api.gen';

/** A small picture of a sport's surface, used where a team needs a badge. */
export function SportTile({ sport }: { sport: Sport }): ReactElement {
  return (
    <View aria-hidden style={styles.tile}>
      <SurfaceArt sport={sport} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 60, height: 40, overflow: 'hidden', borderRadius: RADIUS.small },
});
