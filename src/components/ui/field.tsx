import { use, useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import { FooterPressCountContext } from '@/context/footer-press-context';
import { ScrollToFieldContext } from '@/context/scroll-to-field-context';
import { useAnnouncement } from '@/hooks/use-announcement';

export interface FieldProps {
  label: string;
  /** The control still uses `label` as its accessible name. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/**
 * The label above a form control, and the hint or error under it. It scrolls into view when it
 * becomes invalid, and again on focus and on each press of a footer button.
 */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const scrollToField = use(ScrollToFieldContext);
  const footerPressCount = use(FooterPressCountContext);
  const fieldRef = useRef<View>(null);

  function scrollToInvalidField(): void {
    if (error && fieldRef.current) scrollToField?.(fieldRef.current);
  }

  const hasError = Boolean(error);
  const revealError = useEffectEvent(scrollToInvalidField);
  useEffect(() => revealError(), [hasError, footerPressCount]);

  return (
    <View ref={fieldRef} collapsable={false} onFocus={scrollToInvalidField} style={styles.field}>
      {!isLabelHidden && <AppText variant="smallStrong">{label}</AppText>}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="small" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <Icon name="alert-circle" size={18} color="error" />
      <AppText role="alert" variant="small" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: SPACING.xs },
  message: { flexShrink: 1 },
});
