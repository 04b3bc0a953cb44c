import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createSliderProps } from '@/components/ui/slider-props';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import { EDGE_NAMES, moveEdge, type Edge } from '@/domain/video/clip-range';
import { formatPreciseTime } from '@/domain/video/clip-time';
import type { TimeRange } from '@/domain/video/played-ranges';
import type { Trimming } from '@/hooks/video/use-trimming';

export const HANDLE_WIDTH = 16;
/** How far the touch target reaches into the clip. The rest of it lies outside. */
const TARGET_INSET = 10;
const DRAG_STEP_MS = 100;
const ACCESSIBILITY_STEP_MS = 1000;

interface TrimHandleProps {
  edge: Edge;
  /** The edge's position in the parent. */
  x: number;
  pointsPerMs: number;
  trimming: Trimming;
}

export function TrimHandle({ edge, x, pointsPerMs, trimming }: TrimHandleProps): ReactElement {
  const styles = useStyles();
  const { range, sourceMs, selectedEdge, previewRange, commitRange } = trimming;
  const isStart = edge === 'startMs';
  const offsetEdge = (offsetMs: number): TimeRange =>
    moveEdge(range, edge, range[edge] + offsetMs, sourceMs);
  const dragEdge = (distance: number): TimeRange =>
    offsetEdge(Math.round(distance / pointsPerMs / DRAG_STEP_MS) * DRAG_STEP_MS);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate(({ translationX }) => previewRange(dragEdge(translationX), edge))
    .onEnd(({ translationX }) => commitRange(dragEdge(translationX), edge));

  return (
    <GestureDetector gesture={pan}>
      <View
        aria-label={`${EDGE_NAMES[edge]} handle`}
        aria-valuetext={formatPreciseTime(range[edge])}
        {...createSliderProps((direction) =>
          commitRange(offsetEdge(ACCESSIBILITY_STEP_MS * direction), edge),
        )}
        style={[
          styles.target,
          { left: isStart ? x + TARGET_INSET - MIN_TOUCH_TARGET : x - TARGET_INSET },
        ]}
      >
        <View
          style={[
            styles.handle,
            isStart ? styles.start : styles.end,
            edge === selectedEdge && styles.selected,
          ]}
        >
          <View style={styles.grip} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { position: 'absolute', top: 0, bottom: 0, width: MIN_TOUCH_TARGET },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: HANDLE_WIDTH,
    backgroundColor: colors.primary,
  },
  selected: { backgroundColor: colors.info },
  start: {
    right: TARGET_INSET,
    borderTopLeftRadius: RADIUS.small,
    borderBottomLeftRadius: RADIUS.small,
  },
  end: {
    left: TARGET_INSET,
    borderTopRightRadius: RADIUS.small,
    borderBottomRightRadius: RADIUS.small,
  },
  grip: { width: 3, height: 18, backgroundColor: colors.onPrimary, borderRadius: RADIUS.pill },
}));
