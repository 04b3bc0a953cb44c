import { useMemo, type ReactElement, type ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStore } from 'zustand';

import { CanvasView } from '@/components/drawing/canvas-view';
import { PlaybackFailure } from '@/components/video/player/stage-notice';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/theme-context';
import type { Sport } from '@/contracts/api.gen';
import { createPictureCanvas, type Canvas } from '@/domain/drawing/canvas';
import { fitSize, type Size } from '@/domain/drawing/geometry';
import { summarizeShapes } from '@/domain/drawing/notation';
import { useLayoutSize } from '@/hooks/use-layout-size';
import type { PlaybackSession } from '@/hooks/video/use-clip-playback';

export const DEFAULT_ASPECT_RATIO = 16 / 9;

interface VideoStageProps {
  session: PlaybackSession;
  sport: Sport;
  /** Null until it is known. No shapes show before that, because they could be misplaced. */
  aspectRatio: number | null;
  /** Shown instead of the loading and failure states. */
  notice?: ReactNode;
  /** Replaces the current freeze-frame's shapes, over exactly the picture. */
  renderOverlay?: (canvas: Canvas, size: Size) => ReactNode;
  /** A tap on the stage. By default it plays or pauses; null leaves taps to the overlay. */
  onPress?: (() => void) | null;
  style?: StyleProp<ViewStyle>;
  /** Covers the whole stage, letterbox included. */
  children?: ReactNode;
}

/** The letterboxed picture. Shapes share its box, so they keep their relative position at any size. */
export function VideoStage({
  session,
  sport,
  aspectRatio,
  notice,
  renderOverlay,
  onPress = session.playback.togglePlaying,
  style,
  children,
}: VideoStageProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { store } = session.playback;
  const picture = useStore(store, (state) => state.picture);
  const freezeFrame = useStore(store, (state) => state.video && state.freezeFrame);
  const isLoading = useStore(store, (state) => !state.video || state.isBuffering);
  const [stageSize, handleLayout] = useLayoutSize();
  const ratio = aspectRatio ?? DEFAULT_ASPECT_RATIO;
  const canvas = useMemo(() => createPictureCanvas(sport, ratio), [sport, ratio]);
  const size = useMemo(
    () => stageSize && fitSize({ width: ratio, height: 1 }, stageSize),
    [ratio, stageSize],
  );

  return (
    <View onLayout={handleLayout} style={[styles.stage, style]}>
      <View style={[styles.picture, size]}>
        {picture}
        {aspectRatio && size && renderOverlay?.(canvas, size)}
        {aspectRatio && freezeFrame && !renderOverlay && (
          <View
            accessible
            role="img"
            aria-label={`Freeze-frame: ${summarizeShapes(freezeFrame.shapes, sport)}`}
            style={StyleSheet.absoluteFill}
          >
            <CanvasView canvas={canvas} shapes={freezeFrame.shapes} />
          </View>
        )}
      </View>
      {isLoading && !notice && !session.failure && (
        <View style={styles.spinner}>
          <ActivityIndicator aria-label="Loading video" color={colors.onScrim} />
        </View>
      )}
      {onPress && !notice && !session.failure && (
        <Pressable
          accessible={false}
          focusable={false}
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
      {notice ?? <PlaybackFailure session={session} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: 'black',
  },
  picture: { position: 'absolute' },
  spinner: {
    padding: SPACING.md,
    backgroundColor: colors.scrim,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
}));
