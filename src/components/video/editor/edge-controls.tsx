import Slider from '@react-native-community/slider';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { EDGE_NAMES, TimeSheet } from '@/components/video/editor/time-sheet';
import { TextButton } from '@/components/video/player/transport-buttons';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/theme-context';
import { formatDuration } from '@/domain/format-time';
import { getAllowedTimes, moveEdge, setEdge, type Edge } from '@/domain/video/clip-range';
import { formatPreciseTime } from '@/domain/video/clip-time';
import type { Trimming } from '@/hooks/video/use-trimming';

const SLIDER_STEP_MS = 100;
const STEPS = [
  { offsetMs: -1000, text: '−1s', description: '1 second earlier' },
  { offsetMs: -100, text: '−0.1', description: '0.1 seconds earlier' },
  { offsetMs: 100, text: '+0.1', description: '0.1 seconds later' },
  { offsetMs: 1000, text: '+1s', description: '1 second later' },
];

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

/** Sets one end of the clip: coarsely on a slider, then in steps, or by typing its time. */
export function EdgeControls({ edge, trimming }: { edge: Edge; trimming: Trimming }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isTyping, setIsTyping] = useState(false);
  const { range, shownRange, sourceMs, preview, commit } = trimming;
  const name = EDGE_NAMES[edge];
  const time = formatPreciseTime(shownRange[edge]);
  const allowedTimes = getAllowedTimes(shownRange, edge, sourceMs);
  const isSliding = useRef(false);

  // A screen reader changes the value without starting or completing a slide.
  function slideTo(videoMs: number): void {
    const apply = isSliding.current ? preview : commit;
    apply(setEdge(range, edge, videoMs, sourceMs), edge);
  }

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          label={`${name} time, ${time}`}
          onPress={() => setIsTyping(true)}
          style={styles.time}
        >
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {name}
          </AppText>
          <AppText variant="bodyStrong" isTabular numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {time}
          </AppText>
        </Touchable>
        {STEPS.map(({ offsetMs, text, description }) => {
          const stepped = moveEdge(range, edge, range[edge] + offsetMs, sourceMs);
          return (
            <TextButton
              key={text}
              text={text}
              label={`${name} ${description}`}
              isDisabled={stepped[edge] === range[edge]}
              onPress={() => commit(stepped, edge)}
            />
          );
        })}
      </View>
      <View style={styles.row}>
        <BoundLabel videoMs={allowedTimes.startMs} />
        <Slider
          accessibilityLabel={`${name} of the clip`}
          minimumValue={allowedTimes.startMs}
          maximumValue={allowedTimes.endMs}
          step={SLIDER_STEP_MS}
          value={shownRange[edge]}
          onSlidingStart={() => (isSliding.current = true)}
          onValueChange={slideTo}
          onSlidingComplete={(videoMs) => {
            isSliding.current = false;
            slideTo(videoMs);
          }}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.borderStrong}
          thumbTintColor={colors.onScrim}
          style={styles.slider}
          disabled={allowedTimes.startMs >= allowedTimes.endMs}
        />
        <BoundLabel videoMs={allowedTimes.endMs} />
      </View>
      <TimeSheet
        edge={edge}
        trimming={trimming}
        isOpen={isTyping}
        onClose={() => setIsTyping(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  time: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    marginRight: SPACING.xs,
    paddingVertical: 2,
    paddingHorizontal: SPACING.md,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  slider: { flex: 1, height: MIN_TOUCH_TARGET },
}));
