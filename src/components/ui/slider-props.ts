import type { ViewProps } from 'react-native';

/** Lets a screen reader's swipes up and down step a custom slider. */
export function createSliderProps(onStep: (direction: 1 | -1) => void): ViewProps {
  return {
    accessible: true,
    // iOS maps `role="slider"` to no trait, so VoiceOver could not adjust it.
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
