import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SurfaceArt } from '@/components/drawing/surface-art';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import type { Shape } from '@/contracts/api.gen';
import { useCurrentTeam } from '@/hooks/teams/use-current-team';

const FREEZE_FRAME_SHAPES: Shape[] = [
  {
    id: 'light',
    type: 'spotlight',
    style: 'default',
    x: 0.4,
    y: 0.55,
    points: [{ x: 0.52, y: 0.55 }],
  },
  { id: 'attacker', type: 'player', style: 'home', x: 0.4, y: 0.55, label: '9' },
  { id: 'defender', type: 'player', style: 'away', x: 0.6, y: 0.62, label: 'X' },
  {
    id: 'run',
    type: 'arrow',
    style: 'run',
    x: 0.4,
    y: 0.55,
    points: [
      { x: 0.4, y: 0.55 },
      { x: 0.56, y: 0.36 },
      { x: 0.78, y: 0.4 },
    ],
  },
];

/** The Videos screen before the first import. */
export function VideoIntroduction(): ReactElement {
  const sport = useCurrentTeam()?.sport ?? 'soccer';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.picture}>
        <SurfaceArt sport={sport} shapes={FREEZE_FRAME_SHAPES} />
      </View>
      <View>
        <AppText role="heading" variant="heading">
          Import your first video
        </AppText>
        <AppText color="textSecondary">A game or practice, up to 60 minutes and 2 GB.</AppText>
      </View>
      <RowGroup>
        <ListRow
          icon="cut-outline"
          title="Clip as you watch"
          subtitle="One tap keeps what just happened."
        />
        <ListRow
          icon="mic-outline"
          title="Draw and narrate"
          subtitle="Freeze a frame and talk it through."
        />
        <ListRow
          icon="eye-outline"
          title="Share a playlist"
          subtitle="See which players have watched it."
        />
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  picture: { aspectRatio: 2, overflow: 'hidden', borderRadius: RADIUS.card },
});
