import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceArt } from '@/components/drawing/surface-art';
import { EmptyView } from '@/components/ui/empty-view';
import { SPORTS } from '@/constants/teams';
import { RADIUS, SPACING } from '@/constants/theme';

type NoTeamViewProps = Omit<ComponentProps<typeof EmptyView>, 'icon' | 'illustration'>;

export function NoTeamView(props: NoTeamViewProps): ReactElement {
  return (
    <EmptyView
      {...props}
      illustration={
        <View aria-hidden style={styles.grid}>
          {SPORTS.map((sport) => (
            <View key={sport} style={styles.surface}>
              <SurfaceArt sport={sport} />
            </View>
          ))}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, width: 232 },
  surface: { width: 112, height: 64, overflow: 'hidden', borderRadius: RADIUS.control },
});
