import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { DURATION_MS, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';

const BAR_COUNT = 21;
const MAX_BAR_HEIGHT = 40;
const MIN_BAR_HEIGHT = 4;

/** Each bar's share of the level: a bell, with every other bar lower. */
const BAR_GAINS = Array.from(
  { length: BAR_COUNT },
  (_, index) => Math.sin((Math.PI * (index + 1)) / (BAR_COUNT + 1)) * (index % 2 ? 0.6 : 1),
);

function Bar({ level, gain }: { level: SharedValue<number>; gain: number }): ReactElement {
  const styles = useStyles();
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(Math.max(MIN_BAR_HEIGHT, level.get() * gain * MAX_BAR_HEIGHT), {
      duration: DURATION_MS.fast,
    }),
  }));
  return <Animated.View style={[styles.bar, heightStyle]} />;
}

export function LevelMeter({ level }: { level: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label="Microphone level" style={styles.meter}>
      {BAR_GAINS.map((gain, index) => (
        <Bar key={index} level={level} gain={gain} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    height: MAX_BAR_HEIGHT,
  },
  bar: { width: 4, backgroundColor: colors.error, borderRadius: RADIUS.pill },
}));
