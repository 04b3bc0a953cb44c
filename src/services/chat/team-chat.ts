import type { QueryClient } from '@tanstack/react-query';

import type { ServerFrame } from '@/contracts/api.gen';
import type { MessageContent, OutgoingMessage } from '@/domain/chat/outgoing-message';
import { applyDeletion, markMessagesDeleted } from '@/domain/chat/thread';
import { isUnavailableError } from '@/services/api/api-error';
import type { Api } from '@/services/api/create-api';
import { unwrap } from '@/services/api/unwrap';
import { cacheRsvpCounts } from '@/services/calendar/event-cache';
import { createChatSocket } from '@/services/chat/chat-socket';
import { createTeamOutbox } from '@/services/chat/team-outbox';
import { createThreadCache, type ThreadCache } from '@/services/chat/thread-cache';
import { invalidateItems } from '@/services/library/item-cache';
import type { RecordStore } from '@/services/storage/record-store';
import type { Adapters } from '@/types/adapters';

export interface TeamChatOptions {
  teamId: string;
  socketUrl: string;
  getToken: () => string | null;
  api: Api;
  queryClient: QueryClient;
  adapters: Pick<Adapters, 'openSocket' | 'createUuid'>;
  outbox: RecordStore<OutgoingMessage>;
}

export interface TeamChat {
  thread: ThreadCache;
  connectSocket(): void;
  disconnectSocket(): void;
  /** Rejects with StorageWriteError when the message is queued in memory only. */
  sendMessage(content: MessageContent): Promise<void>;
  /** Moves a refused message to the end of the queue. */
  retryMessage(clientId: string): Promise<void>;
  deleteMessage(messageId: string): Promise<void>;
}

/** Connects one team's socket to its thread and its part of the outbox. */
export function createTeamChat(options: TeamChatOptions): TeamChat {
  const { teamId, api, queryClient, adapters, outbox } = options;
  const thread = createThreadCache(api, queryClient, teamId);
  const socket = createChatSocket({
    url: options.socketUrl,
    getToken: options.getToken,
    openSocket: adapters.openSocket,
    onOpen() {
      teamOutbox.resendPendingMessages();
      void syncThread();
    },
    onFrame(frame) {
      handleFrame(frame);
      teamOutbox.removeDeliveredMessages(thread.getThread()?.sequenceNumber ?? 0);
    },
    // A WebSocket hides the status of a refused handshake; an HTTP request reveals it.
    onDrop: () => void syncThread(),
  });
  const teamOutbox = createTeamOutbox(outbox, teamId, socket);

  async function syncThread(): Promise<void> {
    const previousNumber = thread.getThread()?.sequenceNumber ?? Infinity;
    await thread.fetchMissedMessages();
    const { messages = [], sequenceNumber = 0 } = thread.getThread() ?? {};
    teamOutbox.removeDeliveredMessages(sequenceNumber);

    // A missed notice implies a missed `team:changed`, which the server does not replay.
    const hasMissedNotice = messages.some(
      (message) => message.kind === 'notice' && message.sequenceNumber > previousNumber,
    );
    const error = queryClient.getQueryState(thread.queryOptions.queryKey)?.error;
    if (hasMissedNotice || isUnavailableError(error)) invalidateItems(queryClient);
  }

  function syncThreadIfBehind({ sequenceNumber = 0, deletionNumber = 0 }): void {
    const cachedThread = thread.getThread();
    const isCurrent =
      cachedThread &&
      cachedThread.sequenceNumber >= sequenceNumber &&
      cachedThread.deletionNumber >= deletionNumber;
    if (!isCurrent) void syncThread();
  }

  function handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case 'message:ack':
        return teamOutbox.recordResponse(frame.clientId, { sequenceNumber: frame.sequenceNumber });
      case 'message:error':
        return teamOutbox.recordResponse(frame.clientId ?? '', { errorCode: frame.code });
      case 'message:new':
        thread.addMessage(frame.message);
        return syncThreadIfBehind(frame.message);
      case 'message:deleted':
        thread.updateThread((cachedThread) =>
          applyDeletion(cachedThread, frame.id, frame.deletionNumber),
        );
        return syncThreadIfBehind(frame);
      case 'team:changed':
        // An author's name may have changed, and a new role changes which items the user may read.
        void syncThread();
        return invalidateItems(queryClient);
      case 'rsvps:changed':
        return cacheRsvpCounts(queryClient, teamId, frame);
      case 'reports:changed':
        return void syncThread();
      case 'heartbeat':
        return syncThreadIfBehind(frame);
    }
  }

  return {
    thread,
    connectSocket: socket.connectSocket,
    disconnectSocket: socket.disconnectSocket,
    sendMessage: (content) => teamOutbox.enqueueMessage(adapters.createUuid(), content),
    async retryMessage(clientId) {
      const message = outbox.get(clientId);
      if (message) await teamOutbox.enqueueMessage(clientId, message);
    },
    async deleteMessage(id) {
      await unwrap(api.DELETE('/messages/{id}', { params: { path: { id } } }));
      thread.updateThread((cachedThread) => markMessagesDeleted(cachedThread, [id]));
    },
  };
}
