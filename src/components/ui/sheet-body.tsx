import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useReducer, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SetSheetFooterContext } from '@/components/ui/sheet-footer';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { FooterPressCountContext, ReportFooterPressContext } from '@/context/footer-press-context';
import { ScrollToFieldContext } from '@/context/scroll-to-field-context';
import { createThemedStyles } from '@/context/theme-context';
import { useFocusedInputScrolling } from '@/hooks/use-focused-input-scrolling';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useScrollToField } from '@/hooks/use-scroll-to-field';

/** With less above it, as in landscape with the keyboard open, the footer scrolls with the content. */
const MIN_HEIGHT_ABOVE_FOOTER = 160;

interface SheetBodyProps {
  isScrolling: boolean;
  /** The height between the top of the window and the keyboard. */
  availableHeight: number;
  footer: ReactNode;
  children: ReactNode;
}

/** Lays out a sheet's content and footer inside the safe area. */
export function SheetBody({
  isScrolling,
  availableHeight,
  footer: footerProp,
  children,
}: SheetBodyProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [contentFooter, setContentFooter] = useState<ReactNode>(null);
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const footer = contentFooter ?? footerProp;
  const footerHeight = footer && footerSize ? footerSize.height : 0;
  const isPinned = availableHeight - insets.top - footerHeight >= MIN_HEIGHT_ABOVE_FOOTER;
  const coveredHeight = isPinned ? footerHeight : 0;
  const [footerPressCount, reportFooterPress] = useReducer((count) => count + 1, 0);
  const viewportRef = useRef<View>(null);
  const { scrollRef, contentRef, onLayout } =
    useFocusedInputScrolling<BottomSheetScrollViewMethods>(coveredHeight);
  const scrollToField = useScrollToField({ scrollRef, viewportRef, contentRef, coveredHeight });

  const gutters = {
    paddingLeft: insets.left + SCREEN_GUTTER,
    paddingRight: insets.right + SCREEN_GUTTER,
  };
  const contentStyle = [
    styles.content,
    gutters,
    // BottomSheet takes its height from the scrolling content, so that includes the pinned footer's.
    { paddingBottom: SPACING.lg + (footer ? coveredHeight : insets.bottom) },
  ];
  const footerView = footer ? (
    <View
      onLayout={handleFooterLayout}
      style={[
        styles.footer,
        gutters,
        isPinned && styles.pinned,
        { paddingBottom: SPACING.md + insets.bottom },
      ]}
    >
      <ReportFooterPressContext value={reportFooterPress}>{footer}</ReportFooterPressContext>
    </View>
  ) : null;

  return (
    <SetSheetFooterContext value={setContentFooter}>
      <View ref={viewportRef} collapsable={false} style={styles.fill}>
        {isScrolling ? (
          <BottomSheetScrollView
            ref={scrollRef}
            onLayout={onLayout}
            keyboardShouldPersistTaps="handled"
          >
            <View ref={contentRef} collapsable={false} style={contentStyle}>
              <ScrollToFieldContext value={scrollToField}>
                <FooterPressCountContext value={footerPressCount}>
                  {children}
                </FooterPressCountContext>
              </ScrollToFieldContext>
            </View>
            {!isPinned && footerView}
          </BottomSheetScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {(isPinned || !isScrolling) && footerView}
      </View>
    </SetSheetFooterContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  content: { gap: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    backgroundColor: colors.background,
    borderTopColor: colors.border,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  pinned: { position: 'absolute', right: 0, bottom: 0, left: 0 },
}));
