import { renderHook } from '@testing-library/react-native';
import type { View } from 'react-native';

import { useScrollToField } from '@/hooks/use-scroll-to-field';

function createView(top: number, height: number): View {
  return { measureInWindow: (report) => report(0, top, 320, height) } as View;
}

/** Requests fields of 80 points in a viewport from 100 to 500, scrolled by 300. Returns the spy. */
async function requestFields(fieldTops: number[], coveredHeight = 0) {
  const scrollTo = jest.fn();
  const { result } = renderHook(() =>
    useScrollToField({
      scrollRef: { current: { scrollTo } },
      viewportRef: { current: createView(100, 400) },
      contentRef: { current: createView(-200, 1000) },
      coveredHeight,
    }),
  );
  for (const top of fieldTops) result.current(createView(top, 80));
  await jest.runAllTimersAsync();
  return scrollTo;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('scrolls to a field whose label is above the viewport', async () => {
  expect(await requestFields([80])).toHaveBeenCalledWith({ y: 272, animated: false });
});

test('scrolls to a field whose error is under a pinned footer', async () => {
  expect(await requestFields([400], 60)).toHaveBeenCalledWith({ y: 592, animated: false });
});

test('does not scroll to a visible field', async () => {
  expect(await requestFields([400])).not.toHaveBeenCalled();
});

test('does not scroll away from the topmost invalid field to a lower one', async () => {
  expect(await requestFields([700, 200, 900])).not.toHaveBeenCalled();
});
