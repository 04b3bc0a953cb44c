import type { QueryClient } from '@tanstack/react-query';

import type { ServerFrame } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import {
  getDeliveryStatus,
  type MessageContent,
  type OutgoingMessage,
  selectTeamQueue,
} from '@/domain/chat/outgoing-message';
import {
  appendMessage,
  applyDeletion,
  markMessagesDeleted,
  trimThread,
} from '@/domain/chat/thread';
import { isUnavailableError } from '@/services/api/api-error';
import type { Api } from '@/services/api/create-api';
import { unwrap } from '@/services/api/unwrap';
import { createChatSocket } from '@/services/chat/chat-socket';
import {
  createThreadCache,
  RECENT_MESSAGE_COUNT,
  type ThreadCache,
} from '@/services/chat/thread-cache';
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
  /** The team changed, a notice arrived, or the server no longer lets the user read the chat. */
  onTeamChange: () => void;
}

export interface TeamChat {
  thread: ThreadCache;
  connect(): void;
  disconnect(): void;
  /** Keeps loaded history in memory until the returned function is called. */
  retainHistory(): () => void;
  /** Rejects with StorageWriteError when the message is queued in memory only. */
  sendMessage(content: MessageContent): Promise<void>;
  /** Moves a refused message to the end of the queue. */
  retryMessage(clientId: string): Promise<void>;
  deleteMessage(messageId: string): Promise<void>;
}

/** Connects one team's socket to its thread and its part of the outbox. */
export function createTeamChat(options: TeamChatOptions): TeamChat {
  const { teamId, api, queryClient, adapters, outbox, onTeamChange } = options;
  const thread = createThreadCache(api, queryClient, teamId);
  let isHistoryRetained = false;

  const socket = createChatSocket({
    url: options.socketUrl,
    getToken: options.getToken,
    openSocket: adapters.openSocket,
    onOpen() {
      listQueue()
        .filter((message) => getDeliveryStatus(message) === 'pending')
        .forEach(transmitMessage);
      void catchUp();
    },
    onFrame(frame) {
      handleFrame(frame);
      removeDeliveredMessages();
    },
    // A WebSocket hides the status of a refused handshake; an HTTP request reveals it.
    onDrop: () => void catchUp(),
  });

  function listQueue(): OutgoingMessage[] {
    return selectTeamQueue(outbox.list(), teamId);
  }

  function transmitMessage({ id, body, itemRef }: OutgoingMessage): void {
    socket.sendFrame({ type: 'message:send', clientId: id, body, itemRef });
  }

  function enqueueMessage(id: string, { body, itemRef }: MessageContent): Promise<void> {
    const queueIndex = (listQueue().at(-1)?.queueIndex ?? 0) + 1;
    const message = { id, teamId, queueIndex, createdAt: new Date().toISOString(), body, itemRef };
    const write = outbox.put(message);
    transmitMessage(message);
    return write;
  }

  function recordResponse(clientId: string, response: Partial<OutgoingMessage>): void {
    const message = outbox.get(clientId);
    // Without this record, a restart resends the message and gets the same response.
    if (message) outbox.put({ ...message, ...response }).catch(() => undefined);
  }

  /** An acknowledged message stays in the outbox, and on screen, until the thread has it. */
  function removeDeliveredMessages(): void {
    const latestNumber = thread.get()?.sequenceNumber ?? 0;
    for (const { id, sequenceNumber = Infinity } of listQueue()) {
      if (sequenceNumber <= latestNumber) void outbox.remove(id);
    }
  }

  async function catchUp(): Promise<void> {
    const previousNumber = thread.get()?.sequenceNumber ?? Infinity;
    await thread.catchUp();
    removeDeliveredMessages();
    const hasNewNotice = thread
      .get()
      ?.messages.some(
        ({ kind, sequenceNumber }) => kind === 'notice' && sequenceNumber > previousNumber,
      );
    const error = queryClient.getQueryState(thread.queryOptions.queryKey)?.error;
    if (hasNewNotice || isUnavailableError(error)) onTeamChange();
  }

  function catchUpIfBehind({ sequenceNumber = 0, deletionNumber = 0 }): void {
    const cached = thread.get();
    if (
      !cached ||
      cached.sequenceNumber < sequenceNumber ||
      cached.deletionNumber < deletionNumber
    ) {
      void catchUp();
    }
  }

  function handleFrame(frame: ServerFrame): void {
    switch (frame.type) {
      case 'message:ack':
        return recordResponse(frame.clientId, { sequenceNumber: frame.sequenceNumber });
      case 'message:error':
        return recordResponse(frame.clientId ?? '', { errorCode: frame.code });
      case 'message:new':
        thread.update((cached) =>
          trimThread(
            appendMessage(cached, frame.message),
            isHistoryRetained ? Infinity : LIMITS.pageMaxSize,
          ),
        );
        if (frame.message.kind === 'notice') onTeamChange();
        return catchUpIfBehind(frame.message);
      case 'message:deleted':
        thread.update((cached) => applyDeletion(cached, frame.id, frame.deletionNumber));
        return catchUpIfBehind(frame);
      case 'team:changed':
        // An author may have changed their name or deleted their account.
        void catchUp();
        return onTeamChange();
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
    retainHistory() {
      isHistoryRetained = true;
      return () => {
        isHistoryRetained = false;
        thread.update((cached) =>
          cached.readSequenceNumber < cached.sequenceNumber
            ? trimThread(cached, LIMITS.pageMaxSize)
            : trimThread(cached, RECENT_MESSAGE_COUNT),
        );
      };
    },
    sendMessage: (content) => enqueueMessage(adapters.createUuid(), content),
    async retryMessage(clientId) {
      const message = outbox.get(clientId);
      if (message) await enqueueMessage(clientId, message);
    },
    async deleteMessage(id) {
      await unwrap(api.DELETE('/messages/{id}', { params: { path: { id } } }));
      thread.update((cached) => markMessagesDeleted(cached, [id]));
    },
  };
}
