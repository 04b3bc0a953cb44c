import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';

/** Leaves room for the hint or error under a field. */
const BOTTOM_MARGIN = 40;

type Scrollable = Pick<ScrollView, 'scrollTo'>;

interface FocusedInputScrolling<ScrollableView> {
  scrollRef: RefObject<ScrollableView | null>;
  /** For the scroll view's only child, which needs `collapsable={false}`. */
  contentRef: RefObject<View | null>;
  /** For the scroll view. */
  onLayout: (event: LayoutChangeEvent) => void;
}

/**
 * Keeps the focused input visible in a scroll view that shrinks for the keyboard, which iOS does not.
 * `coveredHeight` is the height of a footer over the bottom of the scroll view.
 */
export function useFocusedInputScrolling<ScrollableView extends Scrollable>(
  coveredHeight: number,
): FocusedInputScrolling<ScrollableView> {
  const scrollRef = useRef<ScrollableView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  function scrollToFocusedInput(): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, y, _width, height) => {
        const visibleHeight = viewportHeight.current - coveredHeight;
        const offset = Math.min(y, y + height + BOTTOM_MARGIN - visibleHeight);
        if (offset > 0) scrollRef.current?.scrollTo({ y: offset, animated: false });
      },
    );
  }

  const handleKeyboardShown = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  return {
    scrollRef,
    contentRef,
    onLayout({ nativeEvent }) {
      viewportHeight.current = nativeEvent.layout.height;
      scrollToFocusedInput();
    },
  };
}
