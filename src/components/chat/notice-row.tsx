import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { ChatRow } from '@/domain/chat/chat-rows';
import { formatTimeOfDay } from '@/domain/format-time';

interface NoticeRowProps {
  row: ChatRow;
  onPress: () => void;
}

/** What the server posts when an event of the coming week moves or is cancelled. */
export function NoticeRow({ row, onPress }: NoticeRowProps): ReactElement {
  const styles = useStyles();
  const byline = `${row.authorName} · ${formatTimeOfDay(row.sentAt)}`;
  return (
    <Touchable
      label={`Schedule change: ${row.body} ${byline}`}
      onPress={onPress}
      onLongPress={onPress}
      style={styles.notice}
    >
      <Icon name="calendar" color="warning" />
      <View style={styles.texts}>
        <AppText variant="smallStrong">{row.body}</AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {byline}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    marginTop: SPACING.md,
    padding: SPACING.md,
    backgroundColor: colors.warningTint,
    borderRadius: RADIUS.control,
  },
  texts: { flex: 1, gap: 2 },
}));
