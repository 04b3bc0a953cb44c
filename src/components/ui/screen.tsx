import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  use,
  useReducer,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ConnectionNotice } from '@/components/ui/connection-notice';
import { TopBar, type TopBarProps } from '@/components/ui/top-bar';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { FooterPressCountContext, ReportFooterPressContext } from '@/context/footer-press-context';
import { ScrollToFieldContext } from '@/context/scroll-to-field-context';
import { createThemedStyles, useTheme } from '@/context/theme-context';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import { useScrollToField } from '@/hooks/use-scroll-to-field';

export interface ScreenProps extends Partial<TopBarProps> {
  /** Replaces the top bar and extends under the status bar, so it applies the top inset itself. */
  hero?: ReactNode;
  /** Fixed content under the top bar. */
  header?: ReactNode;
  hasOfflineNotice?: boolean;
  /** `scroll` adds the gutter and scrolls; `fixed` is a bare area for a list, canvas or video. */
  layout?: 'scroll' | 'fixed';
  /** Enables pull-to-refresh in the `scroll` layout. */
  onRefresh?: () => Promise<unknown>;
  /** The scroll view of the `scroll` layout. */
  scrollRef?: RefObject<KeyboardAwareScrollViewRef | null>;
  /** Pinned to the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({
  title,
  hero,
  header,
  hasOfflineNotice = true,
  layout = 'scroll',
  onRefresh,
  scrollRef: scrollRefProp,
  footer,
  children,
  ...topBarProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshProps = usePullToRefresh(onRefresh);
  const defaultScrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollRef = scrollRefProp ?? defaultScrollRef;
  const [footerPressCount, reportFooterPress] = useReducer((count) => count + 1, 0);
  const viewportRef = useRef<View>(null);
  const contentRef = useRef<View>(null);
  const scrollToField = useScrollToField({ scrollRef, viewportRef, contentRef });
  // A tab bar already covers the bottom inset.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const isScrolling = layout === 'scroll';
  const hasFooter = Boolean(footer);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isScrolling && hasFooter}
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        { paddingTop: hero ? 0 : insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {title !== undefined && <TopBar title={title} {...topBarProps} />}
      {hero}
      {hasOfflineNotice && <ConnectionNotice />}
      {header}
      {isScrolling ? (
        <View ref={viewportRef} collapsable={false} style={styles.fill}>
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={(hasFooter ? footerHeight : 0) + SPACING.xxl}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && <RefreshControl {...refreshProps} tintColor={colors.textSecondary} />
            }
            contentContainerStyle={styles.scrollContainer}
          >
            <View
              ref={contentRef}
              collapsable={false}
              style={[
                styles.scrollContent,
                {
                  paddingTop: hero ? SPACING.lg : SPACING.sm,
                  paddingBottom: SPACING.xl + (hasFooter ? 0 : bottomInset),
                },
              ]}
            >
              <ScrollToFieldContext value={scrollToField}>
                <FooterPressCountContext value={footerPressCount}>
                  {children}
                </FooterPressCountContext>
              </ScrollToFieldContext>
            </View>
          </KeyboardAwareScrollView>
        </View>
      ) : (
        <View style={[styles.fill, !hasFooter && { paddingBottom: bottomInset }]}>{children}</View>
      )}
      {hasFooter && (
        <KeyboardStickyView
          enabled={isScrolling}
          offset={{ opened: tabBarHeight ?? insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: SPACING.md + bottomInset }]}
        >
          <ReportFooterPressContext value={reportFooterPress}>{footer}</ReportFooterPressContext>
        </KeyboardStickyView>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContainer: { flexGrow: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_GUTTER,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.md,
    backgroundColor: colors.background,
    borderTopColor: colors.border,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
}));
