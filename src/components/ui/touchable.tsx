import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATION_MS } from '@/constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE_REDUCTION = 0.03;
const PRESSED_OPACITY_REDUCTION = 0.25;
const DISABLED_OPACITY = 0.4;

interface TouchableProps extends Omit<
  PressableProps,
  'aria-label' | 'children' | 'disabled' | 'onPress' | 'onPressIn' | 'onPressOut' | 'style'
> {
  /** The accessible name. It replaces the text of `children` for screen readers. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Touchable({
  label,
  onPress,
  isDisabled = false,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);
  const isDimmed = isDisabled && !pressableProps['aria-busy'];
  const pressStyle = useAnimatedStyle(() => ({
    opacity: isDimmed ? DISABLED_OPACITY : 1 - pressProgress.get() * PRESSED_OPACITY_REDUCTION,
    transform: [{ scale: isMotionReduced ? 1 : 1 - pressProgress.get() * PRESSED_SCALE_REDUCTION }],
  }));

  function handlePress(): void {
    if (!isMotionReduced) void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: DURATION_MS.fast }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: DURATION_MS.fast }))}
      style={[style, pressStyle]}
    />
  );
}
