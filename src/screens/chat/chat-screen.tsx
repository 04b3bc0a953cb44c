import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';

import { ChatSkeleton } from '@/components/chat/chat-skeleton';
import { MessageComposer } from '@/components/chat/message-composer';
import { MessageList, type MessageListHandle } from '@/components/chat/message-list';
import { MessageMenu } from '@/components/chat/message-menu';
import { NotificationSettingsButton } from '@/components/notifications/notification-settings-button';
import { PushPrompt } from '@/components/notifications/push-prompt';
import { EmptyView } from '@/components/ui/empty-view';
import { QueryView } from '@/components/ui/query-view';
import { useOpenTeam } from '@/context/open-team-context';
import { useChatThread } from '@/hooks/chat/use-chat-thread';
import { TeamTabScreen } from '@/screens/teams/team-tab-screen';
import type { TabScreenProps } from '@/types/routes';

export function ChatScreen({ navigation }: TabScreenProps<'Chat'>): ReactElement {
  const team = useOpenTeam();
  const { query, rows, olderMessages } = useChatThread(team.id, useIsFocused());
  const listRef = useRef<MessageListHandle>(null);
  const [menu, setMenu] = useState({ rowKey: '', isOpen: false });
  const menuRow = rows.find(({ rowKey }) => rowKey === menu.rowKey);

  const openMenu = useCallback((rowKey: string) => setMenu({ rowKey, isOpen: true }), []);
  const openItem = useCallback(
    (itemId: string) => navigation.navigate('ItemDetail', { itemId }),
    [navigation],
  );

  // Queued messages show even when the thread has never loaded.
  const { error, fetchStatus, refetch } = query;
  const data = query.data || rows.length > 0 ? rows : undefined;

  return (
    <TeamTabScreen
      title="Chat"
      layout="fixed"
      action={<NotificationSettingsButton team={team} />}
      header={<PushPrompt />}
      footer={<MessageComposer team={team} onSend={() => listRef.current?.scrollToNewest()} />}
    >
      <QueryView
        query={{ data, error, fetchStatus, refetch }}
        skeleton={<ChatSkeleton />}
        unavailableMessage="You’re no longer a member of this team."
      >
        {() =>
          rows.length === 0 ? (
            <EmptyView
              icon="chatbubbles-outline"
              title="No messages yet"
              message={`Say hello. Everyone in ${team.name} can read this chat.`}
            />
          ) : (
            <MessageList
              ref={listRef}
              rows={rows}
              hasOlderMessages={query.data?.hasOlderMessages ?? false}
              olderMessages={olderMessages}
              onOpenMenu={openMenu}
              onOpenItem={openItem}
            />
          )
        }
      </QueryView>
      {menuRow && (
        <MessageMenu
          team={team}
          row={menuRow}
          isOpen={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
          onOpenCalendar={() => navigation.navigate('Calendar')}
        />
      )}
    </TeamTabScreen>
  );
}
