import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SeekBar } from '@/components/video/player/seek-bar';
import { JumpButton, PlayButton, RateButton } from '@/components/video/player/transport-buttons';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import type { ClipPlayback } from '@/services/video/clip-playback';

const JUMP_SECONDS = 3;

export interface PlayerActions {
  /** Shows previous and next buttons. One without a handler is disabled. */
  skip?: { onPrevious?: () => void; onNext?: () => void };
  onFullScreen?: () => void;
}

interface PlayerControlsProps extends PlayerActions {
  playback: ClipPlayback;
  canPlay: boolean;
  isSingleRow: boolean;
}

export function PlayerControls({
  playback,
  canPlay,
  isSingleRow,
  skip,
  onFullScreen,
}: PlayerControlsProps): ReactElement {
  return (
    <View style={[styles.controls, isSingleRow && styles.singleRow]}>
      <View style={isSingleRow && styles.seekBar}>
        <SeekBar playback={playback} />
      </View>
      <View style={styles.buttons}>
        <RateButton playback={playback} />
        <View style={styles.transport}>
          {skip ? (
            <IconButton
              icon="play-skip-back"
              label="Previous clip"
              variant="plain"
              isDisabled={!skip.onPrevious}
              onPress={() => skip.onPrevious?.()}
            />
          ) : (
            <JumpButton playback={playback} seconds={-JUMP_SECONDS} />
          )}
          <PlayButton
            playback={playback}
            size={isSingleRow ? MIN_TOUCH_TARGET : undefined}
            isDisabled={!canPlay}
          />
          {skip ? (
            <IconButton
              icon="play-skip-forward"
              label="Next clip"
              variant="plain"
              isDisabled={!skip.onNext}
              onPress={() => skip.onNext?.()}
            />
          ) : (
            <JumpButton playback={playback} seconds={JUMP_SECONDS} />
          )}
        </View>
        {onFullScreen ? (
          <IconButton icon="expand" label="Full screen" variant="plain" onPress={onFullScreen} />
        ) : (
          <IconButton
            icon="reload"
            label="Play from the start"
            variant="plain"
            onPress={() => {
              playback.seek(0);
              playback.play();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  singleRow: {
    flexDirection: 'row-reverse',
    gap: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  seekBar: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  transport: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
