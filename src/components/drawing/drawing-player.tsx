import { useMemo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { FrameButton } from '@/components/drawing/frame-button';
import { AnimationStage } from '@/components/drawing/playback/animation-stage';
import { PlaybackControls } from '@/components/drawing/playback/playback-controls';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { Frame } from '@/contracts/api.gen';
import { createTimeline } from '@/domain/drawing/animation/timeline';
import { selectOrientation, type Orientation } from '@/domain/drawing/canvas';
import { summarizeShapes } from '@/domain/drawing/notation';
import type { SurfaceSpec } from '@/domain/drawing/surface';
import { usePlayback } from '@/hooks/drawing/use-playback';
import { useSurfaceCanvas } from '@/hooks/drawing/use-surface-canvas';
import { useLayoutSize } from '@/hooks/use-layout-size';

interface DrawingPlayerProps {
  drawing: SurfaceSpec & { frames: readonly Frame[] };
  /** Starts at once, unless Reduce Motion is on. */
  isAutoPlaying?: boolean;
  /** By default the surface is upright in a tall space and sideways in a wide one. */
  orientation?: Orientation;
  /** Without it, the player fills a parent of fixed height. */
  stageHeight?: number;
  hasFrameStrip?: boolean;
  /** Shown after the controls, given the index of the current frame. A still drawing has no controls. */
  renderAccessory?: (frameIndex: number, isStatic: boolean) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A drawing's animation, with play, scrub and speed controls when anything in it moves. */
export function DrawingPlayer({
  drawing,
  isAutoPlaying = false,
  orientation,
  stageHeight,
  hasFrameStrip = false,
  renderAccessory,
  style,
}: DrawingPlayerProps): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const { frames, sport } = drawing;
  const canvas = useSurfaceCanvas(
    drawing,
    orientation ?? selectOrientation(drawing, size !== null && size.width > size.height),
  );
  const timeline = useMemo(() => createTimeline(frames, canvas), [frames, canvas]);
  const playback = usePlayback(timeline, isAutoPlaying);
  const { time, stepIndex } = playback;
  const isAnimated = timeline.duration > 0;
  const summary = summarizeShapes(frames[stepIndex]?.shapes ?? [], sport);
  const description = `Frame ${stepIndex + 1} of ${frames.length}: ${summary}`;

  return (
    <View style={[styles.player, stageHeight === undefined && styles.fill, style]}>
      <View
        testID="stage-area"
        onLayout={handleLayout}
        style={stageHeight === undefined ? styles.fill : { height: stageHeight }}
      >
        {size && <AnimationStage {...{ canvas, timeline, size, time, stepIndex, description }} />}
      </View>
      {(isAnimated || renderAccessory) && (
        <View style={styles.controlRow}>
          {isAnimated && <PlaybackControls timeline={timeline} playback={playback} />}
          {renderAccessory?.(stepIndex, !isAnimated)}
        </View>
      )}
      {hasFrameStrip && frames.length > 1 && (
        <ScrollView
          horizontal
          role="tablist"
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.frames}
        >
          {frames.map(({ shapes }, index) => (
            <FrameButton
              key={index}
              drawing={drawing}
              shapes={shapes}
              frameIndex={index}
              isCurrent={index === stepIndex}
              onPress={() => playback.showStep(index)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  player: { overflow: 'hidden', backgroundColor: colors.card },
  fill: { flex: 1 },
  controlRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  strip: { flexGrow: 0 },
  frames: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
}));
