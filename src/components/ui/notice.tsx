import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { ButtonAction } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { getToneAccent, TONE_ICONS, type Tone } from '@/components/ui/tone';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import { useAnnouncement } from '@/hooks/use-announcement';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: ButtonAction;
}

export function Notice({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const { color, tint } = getToneAccent(useTheme(), tone);
  useAnnouncement(tone === 'error' ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <Icon name={icon} tintColor={color} />
      <View style={styles.content}>
        {title ? <AppText variant="smallStrong">{title}</AppText> : null}
        <AppText role={tone === 'error' ? 'alert' : undefined} variant="small">
          {message}
        </AppText>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" style={{ color }}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  content: { flex: 1 },
  action: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET, marginBottom: -SPACING.sm },
});
