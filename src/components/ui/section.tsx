import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';

interface SectionProps {
  title: string;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** Titles content, such as cards, pictures or text. A group of settings or people is a RowGroup. */
export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {action && (
          <Touchable
            label={`${action.label}: ${title}`}
            onPress={action.onPress}
            style={styles.action}
          >
            <AppText variant="smallStrong" color="textSecondary">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.sm },
  title: { flex: 1 },
  // The negative margin keeps the touch target from making the header taller than its title.
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -SPACING.md,
  },
});
