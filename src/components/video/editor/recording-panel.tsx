import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, MAX_FONT_SCALE } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { LevelMeter } from '@/components/video/editor/level-meter';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import { formatDuration } from '@/domain/format-time';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { ClipEditor } from '@/hooks/video/use-clip-editor';
import { useIsShortWindow } from '@/hooks/video/use-is-short-window';
import type { RecordingPhase } from '@/hooks/video/use-voiceover-recording';

/** Keeps the Stop button in view in a short window. */
const MAX_COMPACT_HINT_FONT_SCALE = 1.3;

/** Shows over the picture, where the coach is looking. */
export function RecordingOverlay({ phase }: { phase: RecordingPhase }): ReactNode {
  const styles = useStyles();
  useAnnouncement(phase.name === 'countdown' ? String(phase.secondsLeft) : undefined);
  if (phase.name === 'recording') {
    return <Badge label="Recording" icon="radio-button-on" tone="error" style={styles.badge} />;
  }
  return (
    phase.name === 'countdown' && (
      <View style={styles.countdown}>
        <AppText variant="display" color="onScrim" isTabular>
          {phase.secondsLeft}
        </AppText>
      </View>
    )
  );
}

export function RecordingPanel({ editor }: { editor: ClipEditor }): ReactElement {
  const { phase, level, stopTake } = editor.voiceover;
  const { store } = editor.session.playback;
  const position = useStore(store, (state) => formatDuration(state.positionMs));
  const duration = useStore(store, (state) => formatDuration(state.timeline.durationMs));
  const isBuffering = useStore(store, (state) => state.isBuffering);
  const isCompact = useIsShortWindow();
  const isRecording = phase.name === 'recording';
  const recordingHint = isBuffering
    ? 'Waiting for the video. Recording is paused.'
    : 'Recording stops at the end of the clip.';

  return (
    <View style={{ gap: isCompact ? SPACING.sm : SPACING.xl }}>
      <View>
        <AppText variant="display" align="center" isTabular>
          {isRecording ? `${position} / ${duration}` : 'Get ready'}
        </AppText>
        <AppText
          variant="small"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={isCompact ? MAX_COMPACT_HINT_FONT_SCALE : MAX_FONT_SCALE}
        >
          {isRecording ? recordingHint : 'Start speaking when the clip starts.'}
        </AppText>
      </View>
      <LevelMeter level={level} />
      {isRecording ? (
        <Button
          label={isCompact ? 'Stop' : 'Stop recording'}
          accessibilityLabel="Stop recording"
          icon="stop"
          variant="destructive"
          onPress={stopTake}
        />
      ) : (
        <Button
          label="Cancel"
          variant="secondary"
          isBusy={phase.name === 'starting'}
          onPress={stopTake}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  countdown: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    height: 88,
    backgroundColor: colors.scrim,
    borderColor: colors.error,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
  },
}));
