import { focusManager, onlineManager } from '@tanstack/react-query';

import { type Backoff, getRetryDelayMs } from '@/services/backoff';

const DEFAULT_BACKOFF: Backoff = { firstDelayMs: 15_000, maxDelayMs: 15_000 };

export interface BackgroundSync {
  /** Runs are serialized, so no request is in flight twice. Never rejects. */
  run(): Promise<void>;
  start(): void;
  stop(): void;
}

/** Calls `send` at the start, on reconnecting, in the foreground, and again after it rejects. */
export function createBackgroundSync(
  send: () => Promise<void>,
  backoff = DEFAULT_BACKOFF,
): BackgroundSync {
  let unsubscribers: (() => void)[] = [];
  let lastRun = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  async function sendOrScheduleRetry(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      await send();
      retryCount = 0;
    } catch {
      const isStopped = unsubscribers.length === 0;
      if (isStopped) return;
      retryTimer = setTimeout(run, getRetryDelayMs(backoff, retryCount));
      retryCount += 1;
    }
  }

  function run(): Promise<void> {
    lastRun = lastRun.then(sendOrScheduleRetry);
    return lastRun;
  }

  return {
    run,
    start() {
      unsubscribers = [onlineManager.subscribe(run), focusManager.subscribe(run)];
      void run();
    },
    stop() {
      unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
      clearTimeout(retryTimer);
    },
  };
}
