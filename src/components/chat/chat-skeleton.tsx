import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';

const BUBBLES = [
  { width: '62%', height: 60, alignSelf: 'flex-start' },
  { width: '40%', height: 38, alignSelf: 'flex-start' },
  { width: '56%', height: 38, alignSelf: 'flex-end' },
  { width: '70%', height: 82, alignSelf: 'flex-start' },
  { width: '44%', height: 38, alignSelf: 'flex-end' },
] as const;

export function ChatSkeleton(): ReactElement {
  return (
    <View style={styles.container}>
      {BUBBLES.map(({ width, height, alignSelf }, index) => (
        <Skeleton
          key={index}
          width={width}
          height={height}
          radius={RADIUS.card}
          style={{ alignSelf }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', gap: SPACING.md, padding: SCREEN_GUTTER },
});
