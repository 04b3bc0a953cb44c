import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceArt } from '@/components/drawing/surface-art';
import type { Sport } from '@/contracts/api.gen';

/** A sport's surface, dimmed so that its markings do not compete with white text on top. */
export function SurfaceBackdrop({ sport }: { sport: Sport }): ReactElement {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <SurfaceArt sport={sport} scheme="dark" />
      <View style={[StyleSheet.absoluteFill, styles.shade]} />
    </View>
  );
}

const styles = StyleSheet.create({ shade: { backgroundColor: 'rgba(15, 23, 42, 0.35)' } });
