import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button, type ButtonAction } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { SPACING } from '@/constants/theme';

interface EmptyViewProps {
  icon?: IconName;
  /** A small drawing, shown instead of an icon. */
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyView({
  icon,
  illustration,
  title,
  message,
  action,
  secondaryAction,
}: EmptyViewProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration ?? (icon && <IconTile icon={icon} size={64} />)}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="ghost" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  texts: { gap: SPACING.xs, maxWidth: 320, width: '100%' },
  actions: { gap: SPACING.xs, maxWidth: '100%', marginTop: SPACING.xs },
});
