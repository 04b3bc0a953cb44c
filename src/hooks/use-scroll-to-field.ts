import { useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { ScrollToField } from '@/context/scroll-to-field-context';

interface ScrollToFieldOptions {
  scrollRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  /** A view with the scroll view's bounds. */
  viewportRef: RefObject<View | null>;
  /** The scroll view's only child. */
  contentRef: RefObject<View | null>;
  /** The height of a footer that covers the bottom of the viewport. */
  coveredHeight?: number;
}

function measureVerticalBounds(view: View | null): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    view?.measureInWindow((_x, y, _width, height) => resolve({ top: y, bottom: y + height })),
  );
}

/** The value of a ScrollToFieldContext. Of the fields requested within one frame, the first wins. */
export function useScrollToField({
  scrollRef,
  viewportRef,
  contentRef,
  coveredHeight = 0,
}: ScrollToFieldOptions): ScrollToField {
  const isScheduled = useRef(false);

  async function scrollIfHidden(fieldView: View): Promise<void> {
    const [field, viewport, content] = await Promise.all([
      measureVerticalBounds(fieldView),
      measureVerticalBounds(viewportRef.current),
      measureVerticalBounds(contentRef.current),
    ]);
    if (field.top >= viewport.top && field.bottom <= viewport.bottom - coveredHeight) return;
    const offset = Math.max(0, field.top - content.top - SPACING.sm);
    scrollRef.current?.scrollTo({ y: offset, animated: false });
  }

  return (fieldView) => {
    if (isScheduled.current) return;
    isScheduled.current = true;
    requestAnimationFrame(() => {
      isScheduled.current = false;
      void scrollIfHidden(fieldView);
    });
  };
}
