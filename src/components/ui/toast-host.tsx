import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { TONE_ICONS } from '@/components/ui/tone';
import { Touchable } from '@/components/ui/touchable';
import { DURATION_MS, MIN_TOUCH_TARGET, RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import {
  DismissToastContext,
  ToastContext,
  type ShowToast,
  type ToastOptions,
} from '@/context/toast-context';

const SHORT_TIMEOUT_MS = 3000;
const LONG_TIMEOUT_MS = 6000;
const READING_MS_PER_CHARACTER = 70;
/** Clears a tab bar or a pinned footer. */
const BOTTOM_OFFSET = 88;

type ToastContent = ToastOptions & { message: string };

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [toast, setToast] = useState<ToastContent | null>(null);
  const showToast = useCallback<ShowToast>((message, options) => {
    setToast({ message, ...options });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);
  const dismissToast = useCallback(() => setToast(null), []);

  /** A plain confirmation has been seen once the user moves on, and would cover the next screen. */
  function dismissConfirmation(): void {
    if (toast && !toast.action && (toast.tone ?? 'success') === 'success') dismissToast();
  }

  useEffect(() => {
    if (!toast) return;
    const needsAttention = toast.action !== undefined || toast.tone === 'error';
    const timeoutMs = Math.max(
      needsAttention ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS,
      toast.message.length * READING_MS_PER_CHARACTER,
    );
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <DismissToastContext value={dismissToast}>
        <View style={styles.app} onTouchStart={dismissConfirmation}>
          {children}
        </View>
      </DismissToastContext>
      {toast && <Toast key={toast.message} {...toast} onDismiss={dismissToast} />}
    </ToastContext>
  );
}

function Toast({
  message,
  tone = 'success',
  action,
  onDismiss,
}: ToastContent & { onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offsets = {
    right: insets.right + SCREEN_GUTTER,
    bottom: insets.bottom + BOTTOM_OFFSET,
    left: insets.left + SCREEN_GUTTER,
  };
  return (
    <KeyboardStickyView style={[styles.position, offsets]}>
      <Animated.View entering={FadeInDown.duration(DURATION_MS.normal)} style={styles.animation}>
        <View role="status" style={[styles.toast, !action && styles.passive]}>
          <Icon name={TONE_ICONS[tone]} color="onPrimary" />
          <AppText variant="smallStrong" color="onPrimary" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Touchable
              label={action.label}
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
              style={styles.action}
            >
              <AppText variant="bodyStrong" color="onPrimary" style={styles.actionLabel}>
                {action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  app: { flex: 1 },
  position: { position: 'absolute', pointerEvents: 'box-none' },
  animation: { alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.primary,
    borderRadius: RADIUS.card,
    boxShadow: '0 6px 20px rgba(2, 6, 23, 0.25)',
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  action: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET, paddingLeft: SPACING.sm },
  actionLabel: { textDecorationLine: 'underline' },
}));
