import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LinkedText } from '@/components/chat/linked-text';
import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { ChatRow } from '@/domain/chat/chat-rows';
import { splitLinks, summarizeMessage } from '@/domain/chat/message-text';
import type { DeliveryStatus } from '@/domain/chat/outgoing-message';
import { formatTimeOfDay } from '@/domain/format-time';

const STATUS_MARKS: Record<DeliveryStatus, { label: string; icon: IconName }> = {
  pending: { label: 'Pending', icon: 'time-outline' },
  sent: { label: 'Sent', icon: 'checkmark' },
  refused: { label: 'Not sent', icon: 'alert-circle' },
};

interface TextBubbleProps {
  row: ChatRow;
  onPress: () => void;
}

/** A message's text, time and delivery mark. Under a card without text, only the last two. */
export function TextBubble({ row, onPress }: TextBubbleProps): ReactElement {
  const styles = useStyles();
  const { body, isOwn, status } = row;
  const mark = STATUS_MARKS[status];
  const time = formatTimeOfDay(row.sentAt);
  const isFilled = isOwn && body !== '';
  const metaColor = isFilled ? 'onPrimary' : 'textSecondary';
  const label = `${isOwn ? 'You' : row.authorName}: ${summarizeMessage(row)}, ${time}`;
  const links = splitLinks(body).filter(({ isLink }) => isLink);
  // A screen reader treats the bubble as one element, so it cannot reach the links inside.
  const linkActions = [...new Set(links.map(({ text }) => text))].map((url) => ({
    name: url,
    label: `Open ${url}`,
  }));

  return (
    <Touchable
      label={isOwn ? `${label}, ${mark.label}` : label}
      accessibilityHint="Shows the message’s options"
      accessibilityActions={linkActions}
      onAccessibilityAction={({ nativeEvent }) => void openURL(nativeEvent.actionName)}
      hitSlop={body === '' ? SPACING.md : 2}
      onPress={onPress}
      onLongPress={onPress}
      style={[styles.content, body !== '' && [styles.bubble, isOwn ? styles.own : styles.other]]}
    >
      {body !== '' && (
        <LinkedText color={isOwn ? 'onPrimary' : 'text'} style={styles.body}>
          {body}
        </LinkedText>
      )}
      <View style={[styles.meta, isFilled && styles.filledMeta]}>
        <AppText variant="caption" color={metaColor} isTabular>
          {status === 'sent' ? time : mark.label}
        </AppText>
        {isOwn && <Icon name={mark.icon} size={14} color={metaColor} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The time shares the line of a short message and wraps under a long one.
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
  },
  bubble: { paddingVertical: SPACING.sm, borderRadius: RADIUS.card },
  own: { backgroundColor: colors.primary, borderTopRightRadius: SPACING.xs },
  other: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderTopLeftRadius: SPACING.xs,
    borderWidth: StyleSheet.hairlineWidth,
  },
  body: { flexShrink: 1, maxWidth: '100%' },
  meta: { flexDirection: 'row', alignItems: 'center', gap: 2, marginLeft: 'auto' },
  filledMeta: { opacity: 0.72 },
}));
