import {
  getDeliveryStatus,
  type MessageContent,
  type OutgoingMessage,
  selectTeamQueue,
} from '@/domain/chat/outgoing-message';
import type { ChatSocket } from '@/services/chat/chat-socket';
import type { RecordStore } from '@/services/storage/record-store';

type ServerResponse = Pick<OutgoingMessage, 'sequenceNumber' | 'errorCode'>;

/** One team's part of the outbox. */
interface TeamOutbox {
  /** Puts the message at the end of the queue, and sends it if the socket is open. */
  enqueueMessage(clientId: string, content: MessageContent): Promise<void>;
  resendPendingMessages(): void;
  recordResponse(clientId: string, response: ServerResponse): void;
  /** An acknowledged message stays queued, and on screen, until the thread reaches its number. */
  removeDeliveredMessages(threadSequenceNumber: number): void;
}

export function createTeamOutbox(
  outbox: RecordStore<OutgoingMessage>,
  teamId: string,
  socket: ChatSocket,
): TeamOutbox {
  function listQueue(): OutgoingMessage[] {
    return selectTeamQueue(outbox.list(), teamId);
  }

  function transmitMessage({ id, body, itemRef }: OutgoingMessage): void {
    socket.sendFrame({ type: 'message:send', clientId: id, body, itemRef });
  }

  return {
    enqueueMessage(id, { body, itemRef }) {
      const queueIndex = (listQueue().at(-1)?.queueIndex ?? 0) + 1;
      const createdAt = new Date().toISOString();
      const message = { id, teamId, queueIndex, createdAt, body, itemRef };
      const write = outbox.put(message);
      transmitMessage(message);
      return write;
    },
    resendPendingMessages() {
      listQueue()
        .filter((message) => getDeliveryStatus(message) === 'pending')
        .forEach(transmitMessage);
    },
    recordResponse(clientId, response) {
      const message = outbox.get(clientId);
      // If this write fails, a restart resends the message and gets the same response.
      if (message) outbox.put({ ...message, ...response }).catch(() => undefined);
    },
    removeDeliveredMessages(threadSequenceNumber) {
      for (const { id, sequenceNumber = Infinity } of listQueue()) {
        if (sequenceNumber <= threadSequenceNumber) void outbox.remove(id);
      }
    },
  };
}
