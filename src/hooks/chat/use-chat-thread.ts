import {
  focusManager,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { startOfToday } from 'date-fns/startOfToday';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/services-context';
import { buildChatRows, type ChatRow } from '@/domain/chat/chat-rows';
import { selectTeamQueue } from '@/domain/chat/outgoing-message';
import { listUnreadMessages, type Thread } from '@/domain/chat/thread';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useTeamChat } from '@/hooks/chat/use-team-chat';
import { listRecords } from '@/services/storage/record-store';

export interface ChatThread {
  query: UseQueryResult<Thread>;
  rows: ChatRow[];
  olderMessages: UseMutationResult<void, Error, void>;
}

/** The rows of a team's chat. While `isScreenFocused` and in the foreground, they count as read. */
export function useChatThread(teamId: string, isScreenFocused: boolean): ChatThread {
  const user = useCurrentUser();
  const teamChat = useTeamChat(teamId);
  const outbox = useStore(useServices().chat.outbox.state);
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  // The screen stays mounted overnight, so the date is read again on each return to the app.
  const todayMs = useSyncExternalStore(focusManager.subscribe, () => startOfToday().getTime());
  const query = useQuery({ ...teamChat.thread.queryOptions, enabled: isScreenFocused });
  const olderMessages = useMutation({ mutationFn: teamChat.thread.loadOlderMessages });
  const thread = query.data;
  const isReading = isScreenFocused && isForeground && thread !== undefined;

  // The "New" line is placed when reading starts, and stays although the messages become read.
  const [readingState, setReadingState] = useState<{ isReading: boolean; firstUnreadId?: string }>({
    isReading: false,
  });
  if (readingState.isReading !== isReading) {
    const firstUnreadId = thread && listUnreadMessages(thread, user.id)[0]?.id;
    setReadingState({
      isReading,
      firstUnreadId: isReading ? firstUnreadId : readingState.firstUnreadId,
    });
  }

  useEffect(() => teamChat.thread.retainHistory(), [teamChat]);

  useEffect(() => {
    if (isReading) teamChat.thread.markThreadRead();
  }, [isReading, teamChat, thread?.sequenceNumber]);

  const messages = thread?.messages;
  const rows = useMemo(() => {
    const queue = selectTeamQueue(listRecords(outbox), teamId);
    return buildChatRows(messages ?? [], queue, {
      user,
      today: new Date(todayMs),
      firstUnreadId: readingState.firstUnreadId,
    });
  }, [messages, outbox, teamId, user, todayMs, readingState.firstUnreadId]);

  return { query, rows, olderMessages };
}
