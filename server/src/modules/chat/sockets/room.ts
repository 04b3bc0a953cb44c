import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../../../db/client.js';
import { listDeletions, listDeliveries, type Deletion } from '../deliveries.js';
import { convertToMessage, type DeliveryRow } from '../message-rows.js';
import type { ServerFrame } from '../schemas.js';
import type { ThreadPosition } from '../thread-positions.js';
import type { ChatConnection } from './connection.js';
import { encodeFrame } from './frames.js';

type Counters = Omit<ThreadPosition, 'teamId'>;

/**
 * A team's sockets in this process. It delivers every message and deletion once and in order,
 * and reads from the database whatever another process committed.
 */
export class ChatRoom {
  readonly connections = new Set<ChatConnection>();
  private readonly teamId: string;
  private readonly delivered: Counters;
  private readonly committed: Counters;
  private isDelivering = false;

  constructor(
    private readonly database: Database,
    private readonly log: FastifyBaseLogger,
    { teamId, ...counters }: ThreadPosition,
  ) {
    this.teamId = teamId;
    this.delivered = { ...counters };
    this.committed = { ...counters };
  }

  /** Takes a batch that this process committed, which saves reading it back. */
  deliverBatch(rows: DeliveryRow[]): void {
    this.broadcastMessages(rows);
    this.advanceCounters({ sequenceNumber: rows.at(-1)?.sequenceNumber });
  }

  advanceCounters({ sequenceNumber = 0, deletionNumber = 0 }: Partial<Counters>): void {
    this.committed.sequenceNumber = Math.max(this.committed.sequenceNumber, sequenceNumber);
    this.committed.deletionNumber = Math.max(this.committed.deletionNumber, deletionNumber);
    if (!this.isDelivering) void this.deliverCommittedChanges();
  }

  sendHeartbeat(): void {
    const frame = encodeFrame({ type: 'heartbeat', ...this.delivered });
    for (const connection of this.connections) connection.sendHeartbeat(frame);
  }

  /** With `userId`, sends `frame` only to that user's sockets. */
  broadcastFrame(frame: ServerFrame, userId?: string): void {
    const encodedFrame = encodeFrame(frame);
    for (const connection of this.connections) {
      if (userId === undefined || connection.identity.userId === userId) {
        connection.sendFrames([encodedFrame]);
      }
    }
  }

  private async deliverCommittedChanges(): Promise<void> {
    const { database, teamId, delivered, committed } = this;
    this.isDelivering = true;
    try {
      while (this.connections.size > 0) {
        if (delivered.sequenceNumber < committed.sequenceNumber) {
          const afterNumber = delivered.sequenceNumber;
          const rows = await listDeliveries(database, teamId, afterNumber);
          // The next message is missing only when the team has been deleted.
          if (rows[0]?.sequenceNumber !== afterNumber + 1) return;
          this.broadcastMessages(rows);
        } else if (delivered.deletionNumber < committed.deletionNumber) {
          const deletions = await listDeletions(database, teamId, delivered.deletionNumber);
          if (deletions.length === 0) return;
          this.broadcastDeletions(deletions);
        } else {
          return;
        }
      }
    } catch (error) {
      this.log.warn({ err: error, teamId }, 'Chat delivery failed; the next heartbeat retries');
    } finally {
      this.isDelivering = false;
    }
  }

  private broadcastMessages(rows: DeliveryRow[]): void {
    const deliveries: { frame: Buffer; blockerIds: string[] }[] = [];
    for (const row of rows) {
      if (row.sequenceNumber !== this.delivered.sequenceNumber + 1) continue;
      this.delivered.sequenceNumber = row.sequenceNumber;
      const frame = encodeFrame({ type: 'message:new', message: convertToMessage(row) });
      deliveries.push({ frame, blockerIds: row.blockerIds });
    }
    for (const connection of this.connections) {
      const { userId } = connection.identity;
      const visibleDeliveries = deliveries.filter(({ blockerIds }) => !blockerIds.includes(userId));
      connection.sendFrames(visibleDeliveries.map(({ frame }) => frame));
    }
  }

  private broadcastDeletions(deletions: Deletion[]): void {
    for (const { id, deletionNumber } of deletions) {
      this.delivered.deletionNumber = deletionNumber;
      this.broadcastFrame({ type: 'message:deleted', id, deletionNumber });
    }
  }
}
