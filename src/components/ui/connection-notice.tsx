import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsOnline } from '@/hooks/use-is-online';

const OFFLINE_MESSAGE = 'Offline. Showing what’s saved on this phone.';

/** Mounted once at the root, because every screen of the stack has its own `ConnectionNotice`. */
export function ConnectionAnnouncer(): null {
  useAnnouncement(useIsOnline() ? undefined : OFFLINE_MESSAGE);
  return null;
}

export function ConnectionNotice(): ReactNode {
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <View style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.message}>
        {OFFLINE_MESSAGE}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: 6,
    backgroundColor: colors.muted,
  },
  message: { flexShrink: 1 },
}));
