import type { Duplex } from 'node:stream';
import type { WebSocket } from '@fastify/websocket';
import type { BackgroundContext } from '../../../context.js';
import { getFirstRow } from '../../../db/rows.js';
import { LIMITS } from '../../../limits.js';
import type { DeliveryRow } from '../message-rows.js';
import type { ChatSignal, SocketFilter } from '../signals.js';
import type { ThreadAdvance, ThreadPosition } from '../thread-positions.js';
import { CommitPublisher } from './commit-publisher.js';
import { ChatConnection, CLOSE_CODE, type SocketIdentity } from './connection.js';
import { MessageWriter } from './message-writer.js';
import { ChatRoom } from './room.js';
import { SendRateLimiter } from './send-rate-limiter.js';
import { SignalListener } from './signal-listener.js';
import { getSocketAccess } from './socket-access.js';

function matchesFilter(identity: SocketIdentity, filter: SocketFilter): boolean {
  return Object.entries(filter).every(
    ([key, value]) => identity[key as keyof SocketIdentity] === value,
  );
}

/** This process's chat sockets, synchronized with the database and the other processes. */
export class ChatGateway {
  private readonly rooms = new Map<string, ChatRoom>();
  private readonly rateLimiter: SendRateLimiter;
  private readonly writer: MessageWriter;
  private readonly publisher: CommitPublisher;
  private readonly listener: SignalListener;
  private heartbeatTimer: NodeJS.Timeout | undefined;

  constructor(private readonly context: BackgroundContext) {
    const { config, database, log } = context;
    this.rateLimiter = new SendRateLimiter(config.CHAT_MESSAGES_PER_MINUTE);
    this.publisher = new CommitPublisher(context);
    this.writer = new MessageWriter(database, log, (teamId, rows) =>
      this.handleCommit(teamId, rows),
    );
    this.listener = new SignalListener({
      databaseUrl: config.DATABASE_URL,
      log,
      onSignal: (signal) => this.handleSignal(signal),
      onListening: () => void this.reconcileConnections(this.listConnections()),
    });
  }

  async startGateway(): Promise<void> {
    this.heartbeatTimer = setInterval(() => this.runHeartbeat(), LIMITS.chatHeartbeatIntervalMs);
    await this.listener.startListening();
  }

  async stopGateway(): Promise<void> {
    clearInterval(this.heartbeatTimer);
    await this.writer.waitUntilIdle();
    await Promise.all([this.publisher.flushCommits(), this.listener.stopListening()]);
  }

  /** `position` is the thread as the handshake read it. */
  addSocket(
    identity: SocketIdentity,
    position: ThreadPosition,
    socket: WebSocket,
    stream: Duplex,
  ): void {
    const { database, log } = this.context;
    const connection: ChatConnection = new ChatConnection({
      identity,
      socket,
      stream,
      rateLimiter: this.rateLimiter,
      onMessage: (frame) => this.writer.enqueueMessage(connection, frame),
    });
    const room = this.rooms.get(identity.teamId) ?? new ChatRoom(database, log, position);
    this.rooms.set(identity.teamId, room);
    room.connections.add(connection);
    socket.on('close', () => {
      room.connections.delete(connection);
      if (room.connections.size === 0) this.rooms.delete(identity.teamId);
    });
    // A signal that arrived during the handshake did not find this socket.
    void this.reconcileConnections([connection]);
  }

  private listConnections(): ChatConnection[] {
    return [...this.rooms.values()].flatMap((room) => [...room.connections]);
  }

  private handleCommit(teamId: string, rows: DeliveryRow[]): void {
    this.rooms.get(teamId)?.deliverBatch(rows);
    const firstSequenceNumber = getFirstRow(rows).sequenceNumber;
    const lastSequenceNumber = firstSequenceNumber + rows.length - 1;
    this.publisher.publishCommit({ teamId, firstSequenceNumber, lastSequenceNumber });
  }

  /** Ignores an unknown type, which a newer process can send during an update. */
  private handleSignal(signal: ChatSignal): void {
    switch (signal.type) {
      case 'advanced':
        return this.advanceRooms(signal.positions);
      case 'revoked':
        return this.revokeConnections(signal.filter);
      case 'team_changed':
        return this.rooms
          .get(signal.teamId)
          ?.broadcastFrame(signal.frame ?? { type: 'team:changed' }, signal.userId);
      case 'reports_changed':
        return this.rooms
          .get(signal.teamId)
          ?.broadcastFrame({ type: 'reports:changed' }, signal.coachId);
    }
  }

  private revokeConnections(filter: SocketFilter): void {
    for (const connection of this.listConnections()) {
      if (matchesFilter(connection.identity, filter))
        connection.abortConnection(CLOSE_CODE.accessRevoked);
    }
  }

  private advanceRooms(positions: ThreadAdvance[]): void {
    for (const position of positions) this.rooms.get(position.teamId)?.advanceCounters(position);
  }

  private runHeartbeat(): void {
    for (const room of this.rooms.values()) room.sendHeartbeat();
    this.rateLimiter.removeIdleAccounts(Date.now());
    void this.listener.probeConnection();
    void this.reconcileConnections(this.listConnections());
  }

  /** Repairs the effect of any missed signal: closes revoked sockets, then delivers the rest. */
  private async reconcileConnections(connections: ChatConnection[]): Promise<void> {
    if (connections.length === 0) return;
    const { database, log } = this.context;
    try {
      const identities = connections.map(({ identity }) => identity);
      const { isAllowed, positions } = await getSocketAccess(database, identities);
      for (const connection of connections) {
        if (!isAllowed(connection.identity)) connection.abortConnection(CLOSE_CODE.accessRevoked);
      }
      this.advanceRooms(positions);
    } catch (error) {
      log.warn({ err: error }, 'Checking chat sockets failed; the next heartbeat retries');
    }
  }
}
