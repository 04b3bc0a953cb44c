import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { SurfaceArt } from '@/components/drawing/surface-art';
import { EmptyView } from '@/components/ui/empty-view';
import { SPORTS } from '@/constants/teams';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';

type NoTeamViewProps = Omit<ComponentProps<typeof EmptyView>, 'icon' | 'illustration'>;

export function NoTeamView(props: NoTeamViewProps): ReactElement {
  const styles = useStyles();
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

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, width: 232 },
  surface: {
    borderColor: colors.border,
    borderWidth: 1,
    width: 112,
    height: 64,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
  },
}));
