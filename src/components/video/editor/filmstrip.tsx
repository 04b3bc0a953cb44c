import { Image } from 'expo-image';
import { useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { HANDLE_WIDTH, TrimHandle } from '@/components/video/editor/trim-handle';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { ClipBody } from '@/contracts/api.gen';
import { clamp } from '@/domain/math';
import { EDGES, getFilmstripWindow } from '@/domain/video/clip-range';
import { getFreezeFrames } from '@/domain/video/clip-timeline';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { usePlayheadStyle } from '@/hooks/video/use-playhead-style';
import { useScrubGesture } from '@/hooks/video/use-scrub-gesture';
import type { Trimming } from '@/hooks/video/use-trimming';
import { useVideoFrames } from '@/hooks/video/use-video-frames';
import type { ClipPlayback, PlaybackState } from '@/services/video/clip-playback';

const FRAME_COUNT = 7;
const FRAME_PIXEL_WIDTH = 240;
const STRIP_HEIGHT = { compact: 48, regular: 68 };
const MARK_SIZE = 10;
/** A touch this near a freeze-frame snaps to it. */
const SNAP_DISTANCE = 8;

interface FilmstripProps {
  clip: ClipBody;
  playback: ClipPlayback;
  /** Adds handles, and shows the video around the clip. */
  trimming: Trimming | null;
  isCompact: boolean;
}

export function Filmstrip({ clip, playback, trimming, isCompact }: FilmstripProps): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  const { startMs, endMs } = trimming ? getFilmstripWindow(clip, trimming.sourceMs) : clip;
  const width = size?.width ?? 0;
  const pointsPerMs = width / (endMs - startMs);
  const convertTimeToX = useCallback(
    (videoMs: number) => clamp((videoMs - startMs) * pointsPerMs, 0, width),
    [startMs, pointsPerMs, width],
  );
  const frameTimesMs = useMemo(
    () =>
      Array.from(
        { length: FRAME_COUNT },
        (_, index) => startMs + ((endMs - startMs) * (index + 0.5)) / FRAME_COUNT,
      ),
    [startMs, endMs],
  );
  const { frames } = useVideoFrames(playback, frameTimesMs, FRAME_PIXEL_WIDTH);
  const playheadStyle = usePlayheadStyle(
    playback,
    useCallback((state: PlaybackState) => convertTimeToX(state.videoMs), [convertTimeToX]),
  );
  const freezeTimesMs = getFreezeFrames(clip).map(({ atMs }) => clip.startMs + atMs);
  const gesture = useScrubGesture(playback, (x) =>
    playback.showFrame(
      freezeTimesMs.find((videoMs) => Math.abs(convertTimeToX(videoMs) - x) <= SNAP_DISTANCE) ??
        clamp(startMs + x / pointsPerMs, clip.startMs, clip.endMs),
    ),
  );
  const range = trimming?.displayedRange ?? clip;
  const [startX, endX] = [convertTimeToX(range.startMs), convertTimeToX(range.endMs)];

  return (
    <View style={[styles.track, trimming && styles.trackWithHandles]}>
      <View>
        <GestureDetector gesture={gesture}>
          <View
            aria-hidden
            testID="filmstrip"
            onLayout={handleLayout}
            style={[
              styles.strip,
              !trimming && styles.rounded,
              { height: STRIP_HEIGHT[isCompact ? 'compact' : 'regular'] },
            ]}
          >
            {frames.map(({ source }, index) => (
              <Image key={index} source={source} style={styles.frame} />
            ))}
            <View style={[styles.excluded, { left: 0, width: startX }]} />
            <View style={[styles.excluded, { left: endX, right: 0 }]} />
            {trimming && (
              <View style={[styles.selection, { left: startX, width: endX - startX }]} />
            )}
          </View>
        </GestureDetector>
        <Animated.View style={[styles.playhead, playheadStyle]} />
        {freezeTimesMs.map((videoMs) => (
          <View
            key={videoMs}
            style={[styles.mark, { left: convertTimeToX(videoMs) - MARK_SIZE / 2 }]}
          />
        ))}
      </View>
      {trimming &&
        size &&
        EDGES.map((edge) => (
          <TrimHandle
            key={edge}
            edge={edge}
            x={HANDLE_WIDTH + convertTimeToX(range[edge])}
            pointsPerMs={pointsPerMs}
            trimming={trimming}
          />
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { marginTop: SPACING.md, backgroundColor: colors.card, borderRadius: RADIUS.small },
  trackWithHandles: { paddingHorizontal: HANDLE_WIDTH },
  strip: { flexDirection: 'row', overflow: 'hidden' },
  rounded: { borderRadius: RADIUS.small },
  frame: { flex: 1, pointerEvents: 'none' },
  excluded: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.scrim },
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderColor: colors.primary,
    borderTopWidth: 3,
    borderBottomWidth: 3,
  },
  playhead: {
    position: 'absolute',
    top: -SPACING.xs,
    bottom: -SPACING.xs,
    left: -2,
    width: 4,
    backgroundColor: colors.onScrim,
    borderColor: colors.background,
    borderRadius: RADIUS.pill,
    borderWidth: 0.5,
    pointerEvents: 'none',
  },
  mark: {
    position: 'absolute',
    top: -MARK_SIZE / 2 - 1,
    width: MARK_SIZE,
    height: MARK_SIZE,
    backgroundColor: colors.warning,
    borderRadius: 2,
    transform: [{ rotate: '45deg' }],
    pointerEvents: 'none',
  },
}));
