import type { ReactElement } from 'react';

import { CountBadge, describeUnreadCount } from '@/components/ui/count-badge';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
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
  const unreadLabel = describeUnreadCount(unreadCount);
  return (
    <RowGroup>
      <ListRow
        leading={
          <IconTile icon="chatbubbles-outline" tone={unreadCount > 0 ? 'info' : 'neutral'} />
        }
        title="Team chat"
        subtitle={latestMessage}
        maxLineCount={1}
        accessibilityLabel={['Team chat', unreadLabel, latestMessage].filter(Boolean).join(', ')}
        trailing={unreadCount > 0 ? <CountBadge count={unreadCount} /> : undefined}
        onPress={onPress}
      />
    </RowGroup>
  );
}
