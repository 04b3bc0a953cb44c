import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react';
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
import { createThemedStyles, useTheme } from '@/context/theme-context';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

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
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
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
  scrollRef,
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
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={(hasFooter ? footerHeight : 0) + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && <RefreshControl {...refreshProps} tintColor={colors.textSecondary} />
          }
          contentContainerStyle={[
            styles.scrollContent,
            {
              paddingTop: hero ? SPACING.lg : SPACING.sm,
              paddingBottom: SPACING.xl + (hasFooter ? 0 : bottomInset),
            },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fixedContent, !hasFooter && { paddingBottom: bottomInset }]}>
          {children}
        </View>
      )}
      {hasFooter && (
        <KeyboardStickyView
          enabled={isScrolling}
          offset={{ opened: tabBarHeight ?? insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: SPACING.md + bottomInset }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_GUTTER,
  },
  fixedContent: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.md,
    backgroundColor: colors.background,
    borderTopColor: colors.border,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
}));
