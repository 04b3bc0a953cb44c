import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { CountBadge, formatBadgeCount } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { SPACING } from '@/constants/theme';
import { summarizeMessage } from '@/domain/chat/message-text';
import type { Thread } from '@/domain/chat/thread';
import { useThreadValue } from '@/hooks/chat/use-thread-value';
import { useUnreadCount } from '@/hooks/chat/use-unread-count';

interface HubChatCardProps {
  teamId: string;
  onPress: () => void;
}

function describeLatestMessage({ messages }: Thread): string {
  const message = messages.filter(({ isDeleted }) => !isDeleted).at(-1);
  if (!message) return 'Say hello to the team.';
  const summary = summarizeMessage(message).replace(/\s+/g, ' ');
  return message.kind === 'notice' ? summary : `${message.authorName}: ${summary}`;
}

export function HubChatCard({ teamId, onPress }: HubChatCardProps): ReactElement {
  const unreadCount = useUnreadCount(teamId);
  const latestMessage = useThreadValue(teamId, describeLatestMessage);
  const unreadLabel = unreadCount > 0 && `${formatBadgeCount(unreadCount)} unread`;
  return (
    <Card
      label={['Team chat', unreadLabel, latestMessage].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile icon="chatbubbles-outline" tone={unreadCount > 0 ? 'info' : 'neutral'} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">Team chat</AppText>
        {latestMessage !== undefined && (
          <AppText variant="small" color="textSecondary" numberOfLines={1}>
            {latestMessage}
          </AppText>
        )}
      </View>
      <CountBadge count={unreadCount} />
      <Icon name="chevron-forward" size={18} color="borderStrong" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
