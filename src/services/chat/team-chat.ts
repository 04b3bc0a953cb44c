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
  connect(): void;
  disconnect(): void;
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
      void catchUp();
    },
    onFrame(frame) {
      handleFrame(frame);
      teamOutbox.removeDeliveredMessages(thread.get()?.sequenceNumber ?? 0);
    },
    // A WebSocket hides the status of a refused handshake; an HTTP request reveals it.
    onDrop: () => void catchUp(),
  });
  const teamOutbox = createTeamOutbox(outbox, teamId, socket);

  async function catchUp(): Promise<void> {
    const previousNumber = thread.get()?.sequenceNumber ?? Infinity;
    await thread.catchUp();
    const { messages = [], sequenceNumber = 0 } = thread.get() ?? {};
    teamOutbox.removeDeliveredMessages(sequenceNumber);

    // A missed notice implies a missed `team:changed`, which the server does not replay.
    const hasMissedNotice = messages.some(
      (message) => message.kind === 'notice' && message.sequenceNumber > previousNumber,
    );
    const error = queryClient.getQueryState(thread.queryOptions.queryKey)?.error;
    if (hasMissedNotice || isUnavailableError(error)) invalidateItems(queryClient);
  }

  function catchUpIfBehind({ sequenceNumber = 0, deletionNumber = 0 }): void {
    const cached = thread.get();
    const isCurrent =
      cached && cached.sequenceNumber >= sequenceNumber && cached.deletionNumber >= deletionNumber;
    if (!isCurrent) void catchUp();
  }

  function handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case 'message:ack':
        return teamOutbox.recordResponse(frame.clientId, { sequenceNumber: frame.sequenceNumber });
      case 'message:error':
        return teamOutbox.recordResponse(frame.clientId ?? '', { errorCode: frame.code });
      case 'message:new':
        thread.addMessage(frame.message);
        return catchUpIfBehind(frame.message);
      case 'message:deleted':
        thread.update((cached) => applyDeletion(cached, frame.id, frame.deletionNumber));
        return catchUpIfBehind(frame);
      case 'team:changed':
        // An author's name may have changed, and a new role changes which items the user may read.
        void catchUp();
        return invalidateItems(queryClient);
      case 'rsvps:changed':
        return cacheRsvpCounts(queryClient, teamId, frame);
      case 'reports:changed':
        return void catchUp();
      case 'heartbeat':
        return catchUpIfBehind(frame);
    }
  }

  return {
    thread,
    connect: socket.connect,
    disconnect: socket.disconnect,
    sendMessage: (content) => teamOutbox.enqueueMessage(adapters.createUuid(), content),
    async retryMessage(clientId) {
      const message = outbox.get(clientId);
      if (message) await teamOutbox.enqueueMessage(clientId, message);
    },
    async deleteMessage(id) {
      await unwrap(api.DELETE('/messages/{id}', { params: { path: { id } } }));
      thread.update((cached) => markMessagesDeleted(cached, [id]));
    },
  };
}
