import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { useFocusedInputScrolling } from '@/hooks/use-focused-input-scrolling';

/** Shrinks the viewport to 300 points around a focused input of 50, and returns the scroll spy. */
function shrinkViewport(inputY: number, coveredHeight = 0) {
  const input = { measureLayout: (_content, report) => report(0, inputY, 200, 50) };
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as never);
  const scrollTo = jest.fn();
  const { scrollRef, contentRef, onLayout } = renderHook(() =>
    useFocusedInputScrolling(coveredHeight),
  ).result.current;
  scrollRef.current = { scrollTo };
  contentRef.current = {} as never;
  onLayout({ nativeEvent: { layout: { height: 300 } } } as never);
  return scrollTo;
}

afterEach(() => jest.restoreAllMocks());

test('scrolls to an input that the keyboard would hide', () => {
  expect(shrinkViewport(400)).toHaveBeenCalledWith({ y: 190, animated: false });
});

test('scrolls to an input that a pinned footer would cover', () => {
  expect(shrinkViewport(200, 80)).toHaveBeenCalledWith({ y: 70, animated: false });
});

test('does not scroll for an input that stays visible', () => {
  expect(shrinkViewport(100)).not.toHaveBeenCalled();
});
