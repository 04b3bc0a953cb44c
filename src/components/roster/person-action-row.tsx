import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { SPACING } from '@/constants/theme';

/** Multiplied by the font scale. With less room than this, the buttons wrap under the name. */
const MIN_PERSON_WIDTH = 150;
/** Multiplied by the font scale. In a narrower window, the name needs the avatar's width. */
const MIN_WINDOW_WIDTH_FOR_AVATAR = 360;

interface PersonActionRowProps {
  name: string;
  subtitle?: string;
  /** The buttons. */
  children: ReactNode;
}

export function PersonActionRow({ name, subtitle, children }: PersonActionRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasAvatar = width >= MIN_WINDOW_WIDTH_FOR_AVATAR * fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.person, { flexBasis: MIN_PERSON_WIDTH * fontScale }]}>
        {hasAvatar && <Avatar name={name} />}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{name}</AppText>
          {subtitle ? (
            <AppText variant="small" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  person: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
