import Slider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { formatDuration } from '@/domain/format-time';
import { EDGE_NAMES, getAllowedTimes, setEdge, type Edge } from '@/domain/video/clip-range';
import { formatPreciseTime } from '@/domain/video/clip-time';
import type { Trimming } from '@/hooks/video/use-trimming';

/** The start spans up to an hour, and Slider builds an array of all its steps on every render. */
const STEP_MS: Record<Edge, number> = { startMs: 1000, endMs: 100 };

function BoundLabel({ videoMs }: { videoMs: number }): ReactElement {
  return (
    <AppText
      aria-hidden
      variant="caption"
      color="textSecondary"
      isTabular
      maxFontSizeMultiplier={1.2}
    >
      {formatDuration(videoMs)}
    </AppText>
  );
}

/** Moves the selected edge through all the times that it can take. */
export function EdgeSlider({ trimming }: { trimming: Trimming }): ReactElement {
  const { colors } = useTheme();
  const {
    selectedEdge: edge,
    range,
    displayedRange,
    sourceMs,
    previewRange,
    commitRange,
  } = trimming;
  const allowedTimes = getAllowedTimes(displayedRange, edge, sourceMs);
  const isSliding = useRef(false);

  // A screen reader changes the value without starting or completing a slide.
  function slideEdge(videoMs: number): void {
    const applyRange = isSliding.current ? previewRange : commitRange;
    applyRange(setEdge(range, edge, videoMs, sourceMs), edge);
  }

  return (
    <View style={styles.row}>
      <BoundLabel videoMs={allowedTimes.startMs} />
      <Slider
        // A native slider clamps its value to its old bounds while new ones are applied one by one.
        key={edge}
        accessibilityLabel={`${EDGE_NAMES[edge]} of the clip`}
        accessibilityValue={{ text: formatPreciseTime(displayedRange[edge]) }}
        minimumValue={allowedTimes.startMs}
        maximumValue={allowedTimes.endMs}
        step={STEP_MS[edge]}
        value={displayedRange[edge]}
        onSlidingStart={() => (isSliding.current = true)}
        onValueChange={slideEdge}
        onSlidingComplete={(videoMs) => {
          isSliding.current = false;
          slideEdge(videoMs);
        }}
        minimumTrackTintColor={colors.info}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.onScrim}
        style={styles.slider}
        disabled={allowedTimes.startMs >= allowedTimes.endMs}
      />
      <BoundLabel videoMs={allowedTimes.endMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  slider: { flex: 1, height: MIN_TOUCH_TARGET },
});
