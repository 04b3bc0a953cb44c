import { focusManager, onlineManager } from '@tanstack/react-query';

const RETRY_DELAY_MS = 15_000;

export interface BackgroundSync {
  /** Runs are chained, so nothing is ever in flight twice. */
  run(): void;
  start(): void;
  stop(): void;
}

/** Calls `send` at the start, on reconnecting, in the foreground, and again after it rejects. */
export function createBackgroundSync(send: () => Promise<void>): BackgroundSync {
  let unsubscribers: (() => void)[] = [];
  let lastRun = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function run(): void {
    lastRun = lastRun
      .then(() => {
        clearTimeout(retryTimer);
        return send();
      })
      .catch(() => {
        if (unsubscribers.length > 0) retryTimer = setTimeout(run, RETRY_DELAY_MS);
      });
  }

  return {
    run,
    start() {
      unsubscribers = [onlineManager.subscribe(run), focusManager.subscribe(run)];
      run();
    },
    stop() {
      unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
      clearTimeout(retryTimer);
    },
  };
}
