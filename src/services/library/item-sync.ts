import { focusManager, onlineManager } from '@tanstack/react-query';

import type { ItemBody } from '@/contracts/api.gen';
import { getChildIds } from '@/domain/library/item-body';
import type { QueuedWrite } from '@/domain/library/local-edit';
import type { RecordStore } from '@/services/storage/record-store';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Returns false while something that `body` depends on has not reached the server. */
export type SyncGate = (body: ItemBody) => boolean;

export interface ItemSync {
  start(): void;
  stop(): void;
  /** Sends every write that is ready. Resolves when none is left to try; never rejects. */
  run(): Promise<void>;
  addGate(gate: SyncGate): void;
}

/**
 * Decides when each queued write is sent. `send` removes the write or marks it as refused, and
 * rejects when it has to be tried again.
 */
export function createItemSync(
  writes: RecordStore<QueuedWrite>,
  send: (write: QueuedWrite) => Promise<void>,
): ItemSync {
  const gates: SyncGate[] = [];
  let unsubscribers: (() => void)[] = [];
  let lastRun = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function isPending(id: string): boolean {
    const write = writes.get(id);
    return write !== undefined && !write.refusal;
  }

  function isReady({ id, body }: QueuedWrite): boolean {
    return isPending(id) && !getChildIds(body).some(isPending) && gates.every((gate) => gate(body));
  }

  async function sendReadyWrites(): Promise<void> {
    clearTimeout(retryTimer);
    const failedIds = new Set<string>();
    while (onlineManager.isOnline()) {
      const write = writes.list().find((queued) => !failedIds.has(queued.id) && isReady(queued));
      if (!write) break;
      await send(write).catch(() => failedIds.add(write.id));
    }
    if ([...failedIds].some(isPending)) {
      retryTimer = setTimeout(run, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } else {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
  }

  /** Runs are chained, so two versions of one item are never in flight together. */
  function run(): Promise<void> {
    lastRun = lastRun.then(sendReadyWrites);
    return lastRun;
  }

  return {
    run,
    addGate: (gate) => void gates.push(gate),
    start() {
      unsubscribers = [onlineManager.subscribe(run), focusManager.subscribe(run)];
      void run();
    },
    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      clearTimeout(retryTimer);
    },
  };
}
