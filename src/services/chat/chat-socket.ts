import type { MessageSendFrameInput, ServerFrame } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { zServerFrame } from '@/contracts/zod.gen';
import { getRetryDelayMs } from '@/services/backoff';
import type { OpenSocket, Socket } from '@/types/socket';

/** For the handshake, and for the first frame after a send. */
const RESPONSE_TIMEOUT_MS = 8000;
const HEARTBEAT_TIMEOUT_MS = 2.5 * LIMITS.chatHeartbeatIntervalMs;
const BACKOFF = { firstDelayMs: 500, maxDelayMs: 8000 };

interface ChatSocketOptions {
  url: string;
  getToken: () => string | null;
  openSocket: OpenSocket;
  onOpen: () => void;
  onFrame: (frame: ServerFrame) => void;
  /** The server closed or refused the socket, or it timed out. A retry is scheduled. */
  onDrop: () => void;
}

export interface ChatSocket {
  /** Connects at once, unless the socket is open or opening. */
  connectSocket(): void;
  disconnectSocket(): void;
  /** Does nothing unless the socket is open; resend from `onOpen`. */
  sendFrame(frame: MessageSendFrameInput): void;
}

/** Returns undefined for a frame whose type this version of the app does not support. */
function parseFrame(text: string): ServerFrame | undefined {
  try {
    return zServerFrame.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** The jitter keeps all phones from reconnecting together after a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  return getRetryDelayMs(BACKOFF, failureCount) * (0.5 + Math.random() / 2);
}

/** One team's socket, which reconnects after a close or a timeout. */
export function createChatSocket(options: ChatSocketOptions): ChatSocket {
  let socket: Socket | undefined;
  let isOpen = false;
  let isAwaitingResponse = false;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnectSocket(): void {
    clearTimeout(timer);
    socket?.close();
    socket = undefined;
    isOpen = false;
  }

  function handleDrop(): void {
    disconnectSocket();
    restartTimer(connectSocket, getReconnectDelayMs(failureCount));
    failureCount += 1;
    options.onDrop();
  }

  function startHeartbeatTimeout(): void {
    isAwaitingResponse = false;
    restartTimer(handleDrop, HEARTBEAT_TIMEOUT_MS);
  }

  function connectSocket(): void {
    const token = options.getToken();
    if (socket || !token) return;
    restartTimer(handleDrop, RESPONSE_TIMEOUT_MS);
    socket = options.openSocket(options.url, ['bearer', token], {
      onOpen() {
        isOpen = true;
        startHeartbeatTimeout();
        options.onOpen();
      },
      onMessage(text) {
        failureCount = 0;
        startHeartbeatTimeout();
        const frame = parseFrame(text);
        if (frame) options.onFrame(frame);
      },
      onClose: handleDrop,
    });
  }

  function sendFrame(frame: MessageSendFrameInput): void {
    if (!isOpen) return;
    if (!isAwaitingResponse) restartTimer(handleDrop, RESPONSE_TIMEOUT_MS);
    isAwaitingResponse = true;
    socket?.send(JSON.stringify(frame));
  }

  return { connectSocket, disconnectSocket, sendFrame };
}
