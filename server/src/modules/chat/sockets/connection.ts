import type { Duplex } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';
import type { WebSocket } from '@fastify/websocket';
import type { MessageSendFrame, ServerFrame } from '../schemas.js';
import { decodeFrame, encodeFrame } from './frames.js';
import type { SendRateLimiter } from './send-rate-limiter.js';

/** A socket with more unsent bytes is terminated. Its client then fetches the rest over HTTP. */
const MAX_BUFFERED_BYTES = 4 * 1024 ** 2;
/** With this many messages unacknowledged, the socket is not read, so TCP slows the sender. */
const MAX_UNACKNOWLEDGED_COUNT = 200;

export const CLOSE_CODE = { tryAgainLater: 1013, accessRevoked: 4403 } as const;

export interface SocketIdentity {
  teamId: string;
  userId: string;
  sessionId: string;
}

interface ConnectionOptions {
  identity: SocketIdentity;
  socket: WebSocket;
  /** The TCP stream under `socket`. */
  stream: Duplex;
  rateLimiter: SendRateLimiter;
  /** Receives the messages in order. Each must get one call of `replyToMessage`. */
  onMessage: (frame: MessageSendFrame) => void;
}

/** One chat socket, with bounded memory in both directions. */
export class ChatConnection {
  readonly identity: SocketIdentity;
  /** Set when the server closes the socket. Its remaining messages must not be stored. */
  isAborted = false;
  private readonly socket: WebSocket;
  private readonly pendingFrames: MessageSendFrame[] = [];
  private unacknowledgedCount = 0;
  private isResponsive = true;

  constructor(private readonly options: ConnectionOptions) {
    this.identity = options.identity;
    this.socket = options.socket;
    this.socket.on('message', (data) => this.receiveFrame(data.toString()));
    this.socket.on('pong', () => (this.isResponsive = true));
    // The automatic pongs fill the send buffer like other frames.
    this.socket.on('ping', () => this.terminateIfBufferFull());
  }

  /** Frames sent in the same tick leave in one system call. */
  sendFrames(frames: Buffer[]): void {
    this.terminateIfBufferFull();
    if (!this.isOpen()) return;
    const { stream } = this.options;
    if (stream.writableCorked === 0) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    for (const frame of frames) this.socket.send(frame, { binary: false });
  }

  replyToMessage(frame: ServerFrame): void {
    this.sendFrames([encodeFrame(frame)]);
    this.unacknowledgedCount -= 1;
    if (this.socket.isPaused && this.unacknowledgedCount < MAX_UNACKNOWLEDGED_COUNT / 2) {
      this.socket.resume();
    }
  }

  /** Terminates the socket if it has not answered the previous heartbeat. */
  sendHeartbeat(frame: Buffer): void {
    if (!this.isResponsive && !this.socket.isPaused) {
      this.socket.terminate();
      return;
    }
    // The pong of a paused socket waits behind its unread messages.
    this.isResponsive = this.socket.isPaused;
    this.sendFrames([frame]);
    this.socket.ping();
  }

  abortConnection(code: (typeof CLOSE_CODE)[keyof typeof CLOSE_CODE]): void {
    this.isAborted = true;
    this.socket.close(code);
  }

  private isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  private terminateIfBufferFull(): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
  }

  private receiveFrame(text: string): void {
    if (!this.isOpen()) return;
    this.isResponsive = true;
    const frame = decodeFrame(text);
    if (frame.type === 'message:error') {
      this.sendFrames([encodeFrame(frame)]);
      return;
    }
    this.unacknowledgedCount += 1;
    if (this.unacknowledgedCount >= MAX_UNACKNOWLEDGED_COUNT) this.socket.pause();
    this.pendingFrames.push(frame);
    if (this.pendingFrames.length === 1) void this.drainPendingFrames();
  }

  private async drainPendingFrames(): Promise<void> {
    const { rateLimiter, onMessage } = this.options;
    for (let frame = this.pendingFrames[0]; frame && this.isOpen(); frame = this.pendingFrames[0]) {
      const delayMs = rateLimiter.reserveDelayMs(this.identity.userId, Date.now());
      if (delayMs > 0) await delay(delayMs, undefined, { ref: false });
      if (this.isOpen()) onMessage(frame);
      this.pendingFrames.shift();
    }
  }
}
