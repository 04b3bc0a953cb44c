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

/** The value of a ScrollToFieldContext. Scrolls to the topmost field requested in a frame. */
export function useScrollToField({
  scrollRef,
  viewportRef,
  contentRef,
  coveredHeight = 0,
}: ScrollToFieldOptions): ScrollToField {
  const requestedViews = useRef<View[]>([]);

  async function scrollToHiddenField(fieldViews: View[]): Promise<void> {
    const [viewport, content, ...fields] = await Promise.all([
      measureVerticalBounds(viewportRef.current),
      measureVerticalBounds(contentRef.current),
      ...fieldViews.map(measureVerticalBounds),
    ]);
    const field = fields.reduce((topmost, other) => (other.top < topmost.top ? other : topmost));
    if (field.top >= viewport.top && field.bottom <= viewport.bottom - coveredHeight) return;
    const offset = Math.max(0, field.top - content.top - SPACING.sm);
    scrollRef.current?.scrollTo({ y: offset, animated: false });
  }

  return (fieldView) => {
    const views = requestedViews.current;
    if (views.length === 0) requestAnimationFrame(() => void scrollToHiddenField(views.splice(0)));
    views.push(fieldView);
  };
}
