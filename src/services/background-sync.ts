import { focusManager, onlineManager } from '@tanstack/react-query';

import { type Backoff, getRetryDelayMs } from '@/services/backoff';

const DEFAULT_BACKOFF: Backoff = { firstDelayMs: 15_000, maxDelayMs: 15_000 };

export interface BackgroundSync {
  /** Runs are serialized, so no request is in flight twice. Never rejects. */
  runSync(): Promise<void>;
  startSync(): void;
  stopSync(): void;
}

/** Calls `sendQueue` at the start, on reconnecting, in the foreground, and again after it rejects. */
export function createBackgroundSync(
  sendQueue: () => Promise<void>,
  backoff = DEFAULT_BACKOFF,
): BackgroundSync {
  let unsubscribers: (() => void)[] = [];
  let lastRun = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  async function sendOrScheduleRetry(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      await sendQueue();
      retryCount = 0;
    } catch {
      const isStopped = unsubscribers.length === 0;
      if (isStopped) return;
      retryTimer = setTimeout(runSync, getRetryDelayMs(backoff, retryCount));
      retryCount += 1;
    }
  }

  function runSync(): Promise<void> {
    lastRun = lastRun.then(sendOrScheduleRetry);
    return lastRun;
  }

  return {
    runSync,
    startSync() {
      unsubscribers = [onlineManager.subscribe(runSync), focusManager.subscribe(runSync)];
      void runSync();
    },
    stopSync() {
      unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
      clearTimeout(retryTimer);
    },
  };
}
