import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { PlayButton, RateButton } from '@/components/video/player/transport-buttons';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { clampToClip } from '@/domain/video/clip-editing';
import { formatPreciseTime } from '@/domain/video/clip-time';
import type { TimeRange } from '@/domain/video/played-ranges';
import type { ClipPlayback } from '@/services/video/clip-playback';

/** One frame at 30 frames a second. */
const FRAME_STEP_MS = 34;

function VideoClock({ playback }: { playback: ClipPlayback }): ReactElement {
  const time = useStore(playback.store, (state) => formatPreciseTime(state.videoMs));
  return (
    <AppText variant="bodyStrong" isTabular maxFontSizeMultiplier={1.1}>
      {time}
    </AppText>
  );
}

interface EditorTransportProps {
  playback: ClipPlayback;
  range: TimeRange;
  isCompact: boolean;
}

export function EditorTransport({
  playback,
  range,
  isCompact,
}: EditorTransportProps): ReactElement {
  const stepPlayhead = (offsetMs: number): void =>
    playback.showFrame(clampToClip(range, playback.store.getState().videoMs + offsetMs));
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        <VideoClock playback={playback} />
      </View>
      <IconButton
        icon="caret-back"
        label="Previous frame"
        variant="plain"
        onPress={() => stepPlayhead(-FRAME_STEP_MS)}
      />
      <PlayButton playback={playback} size={isCompact ? MIN_TOUCH_TARGET : undefined} />
      <IconButton
        icon="caret-forward"
        label="Next frame"
        variant="plain"
        onPress={() => stepPlayhead(FRAME_STEP_MS)}
      />
      <View style={[styles.side, styles.end]}>
        <RateButton playback={playback} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  side: { flex: 1 },
  end: { alignItems: 'flex-end' },
});
