import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { RADIUS, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import { usePushPrompt } from '@/hooks/notifications/use-push-prompt';

/** The message shares its row with two buttons. */
const MAX_MESSAGE_FONT_SCALE = 1.4;

export function PushPrompt(): ReactNode {
  const styles = useStyles();
  const { isVisible, acceptPrompt, dismissPrompt } = usePushPrompt();
  if (!isVisible) return null;
  return (
    <View style={styles.prompt}>
      <AppText
        variant="small"
        maxFontSizeMultiplier={MAX_MESSAGE_FONT_SCALE}
        style={styles.message}
      >
        Get chat and calendar alerts.
      </AppText>
      <Button
        label="Turn on"
        accessibilityLabel="Turn on notifications"
        size="compact"
        onPress={acceptPrompt}
      />
      <IconButton icon="close" label="Not now" variant="plain" size={36} onPress={dismissPrompt} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginHorizontal: SCREEN_GUTTER,
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    backgroundColor: colors.infoTint,
    borderRadius: RADIUS.control,
  },
  message: { flex: 1 },
}));
