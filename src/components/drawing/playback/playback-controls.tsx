import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Scrubber } from '@/components/drawing/playback/scrubber';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { Timeline } from '@/domain/drawing/animation/timeline';
import type { Playback } from '@/hooks/drawing/use-playback';

interface PlaybackControlsProps {
  timeline: Timeline;
  playback: Playback;
}

export function PlaybackControls({ timeline, playback }: PlaybackControlsProps): ReactElement {
  const styles = useStyles();
  const { isPlaying, setIsPlaying, speed, cycleSpeed } = playback;
  return (
    <View style={styles.controls}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause animation' : 'Play animation'}
        variant="primary"
        onPress={() => setIsPlaying(!isPlaying)}
      />
      <Scrubber timeline={timeline} playback={playback} />
      <Touchable label={`Speed ${speed}×`} onPress={cycleSpeed} style={styles.speed}>
        <AppText variant="smallStrong" isTabular maxFontSizeMultiplier={1.3}>
          {speed}×
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  speed: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET + SPACING.xs,
    height: MIN_TOUCH_TARGET,
    backgroundColor: colors.muted,
    borderRadius: RADIUS.pill,
  },
}));
