import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

export interface FieldProps {
  label: string;
  /** The control still uses `label` as its accessible name. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a form control, and the hint or error under it. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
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
