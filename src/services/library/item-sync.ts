import { onlineManager } from '@tanstack/react-query';

import type { ItemBody } from '@/contracts/api.gen';
import { getChildIds } from '@/domain/library/item-body';
import type { QueuedWrite } from '@/domain/library/local-edit';
import { type BackgroundSync, createBackgroundSync } from '@/services/background-sync';
import type { RecordStore } from '@/services/storage/record-store';

const BACKOFF = { firstDelayMs: 2_000, maxDelayMs: 60_000 };

/** Returns false while something that `body` depends on has not reached the server. */
export type SyncGate = (body: ItemBody) => boolean;

export interface ItemSync extends BackgroundSync {
  addGate(gate: SyncGate): void;
}

/**
 * Decides when each queued write is sent. `sendWrite` removes the write or marks it as refused, and
 * rejects when it has to be tried again.
 */
export function createItemSync(
  writes: RecordStore<QueuedWrite>,
  sendWrite: (write: QueuedWrite) => Promise<void>,
): ItemSync {
  const gates: SyncGate[] = [];

  function isPending(id: string): boolean {
    const write = writes.get(id);
    return write !== undefined && !write.refusal;
  }

  function isReady({ id, body }: QueuedWrite): boolean {
    return isPending(id) && !getChildIds(body).some(isPending) && gates.every((gate) => gate(body));
  }

  async function sendReadyWrites(): Promise<void> {
    const failedIds = new Set<string>();
    while (onlineManager.isOnline()) {
      const write = writes
        .list()
        .find((queuedWrite) => !failedIds.has(queuedWrite.id) && isReady(queuedWrite));
      if (!write) break;
      await sendWrite(write).catch(() => failedIds.add(write.id));
    }
    const retryIds = [...failedIds].filter(isPending);
    if (retryIds.length > 0) throw new Error(`Sending items ${retryIds.join(', ')} failed`);
  }

  return {
    ...createBackgroundSync(sendReadyWrites, BACKOFF),
    addGate: (gate) => void gates.push(gate),
  };
}
