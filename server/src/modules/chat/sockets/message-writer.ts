import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../../../db/client.js';
import { appendMessages } from '../append-messages.js';
import type { DeliveryRow } from '../message-rows.js';
import type { MessageSendFrame } from '../schemas.js';
import { type ChatConnection, CLOSE_CODE } from './connection.js';

const MAX_BATCH_SIZE = 100;

interface QueuedMessage {
  connection: ChatConnection;
  frame: MessageSendFrame;
}

/**
 * Runs one insert at a time per team. Messages that arrive meanwhile form the next batch, so a
 * single message is not delayed, and under load one commit stores many.
 */
export class MessageWriter {
  private readonly queues = new Map<string, QueuedMessage[]>();
  private readonly runningDrains = new Set<Promise<void>>();

  constructor(
    private readonly database: Database,
    private readonly log: FastifyBaseLogger,
    private readonly onCommit: (teamId: string, rows: DeliveryRow[]) => void,
  ) {}

  enqueueMessage(connection: ChatConnection, frame: MessageSendFrame): void {
    const { teamId } = connection.identity;
    const queue = this.queues.get(teamId);
    if (queue) {
      queue.push({ connection, frame });
      return;
    }
    const drain = this.drainQueue(teamId, [{ connection, frame }]);
    this.runningDrains.add(drain);
    void drain.then(() => this.runningDrains.delete(drain));
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.runningDrains);
  }

  private async drainQueue(teamId: string, queue: QueuedMessage[]): Promise<void> {
    this.queues.set(teamId, queue);
    while (queue.length > 0) {
      const batch = queue
        .splice(0, MAX_BATCH_SIZE)
        .filter(({ connection }) => !connection.isAborted);
      try {
        await this.writeBatch(teamId, batch);
      } catch (error) {
        // Storing a sender's later messages would reorder them. The app resends after reconnecting.
        this.log.error({ err: error, teamId }, 'Storing chat messages failed');
        for (const { connection } of batch) connection.abortConnection(CLOSE_CODE.tryAgainLater);
      }
    }
    this.queues.delete(teamId);
  }

  private async writeBatch(teamId: string, batch: QueuedMessage[]): Promise<void> {
    const { inserted, stored } = await appendMessages(
      this.database,
      teamId,
      batch.map(({ connection, frame }) => ({ ...frame, authorId: connection.identity.userId })),
    );
    batch.forEach(({ connection, frame: { clientId } }, index) => {
      const row = stored[index];
      if (row) {
        const { id, sequenceNumber } = row;
        const sentAt = row.sentAt.toISOString();
        connection.replyToMessage({ type: 'message:ack', clientId, id, sequenceNumber, sentAt });
      } else {
        connection.replyToMessage({
          type: 'message:error',
          clientId,
          code: 'team_membership_required',
          detail: `The sender is not a member of team ${teamId}`,
        });
      }
    });
    if (inserted.length > 0) this.onCommit(teamId, inserted);
  }
}
