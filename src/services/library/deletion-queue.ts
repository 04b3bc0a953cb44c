import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';

import type { UserScopedService } from '@/services/account/user-scoped-service';
import { isRefusalError } from '@/services/api/api-error';
import type { Api } from '@/services/api/create-api';
import { unwrap } from '@/services/api/unwrap';
import { createBackgroundSync } from '@/services/background-sync';
import type { DraftService } from '@/services/library/draft-service';
import { invalidateItems, removeItemFromLists } from '@/services/library/item-cache';
import { createRecordStore, type RecordsById } from '@/services/storage/record-store';

const deletionSchema = z.object({ id: z.string() });

/** Deletes new items whose first write may be in flight, or stored without a response. */
export interface DeletionQueue extends UserScopedService {
  /** The deletions that the server has not confirmed, by item id. */
  deletions: StoreApi<RecordsById<z.infer<typeof deletionSchema>>>;
  /** Call it after discarding the item's queued write. */
  enqueueDeletion(itemId: string): void;
}

interface DeletionDependencies {
  api: Api;
  queryClient: QueryClient;
  drafts: DraftService;
}

export function createDeletionQueue({
  api,
  queryClient,
  drafts,
}: DeletionDependencies): DeletionQueue {
  const deletions = createRecordStore({
    name: 'item-deletions',
    version: 1,
    schema: deletionSchema,
  });
  const sync = createBackgroundSync(sendQueuedDeletions);

  async function sendDeletion(id: string): Promise<void> {
    // Waits for a write in flight, which would otherwise store the item after its deletion.
    await drafts.syncWrites();
    if (!deletions.get(id) || !onlineManager.isOnline()) return;
    try {
      await unwrap(api.DELETE('/items/{id}', { params: { path: { id } } }));
    } catch (error) {
      // A 404 means that the write never arrived.
      if (!isRefusalError(error)) throw error;
    }
    removeItemFromLists(queryClient, id);
    invalidateItems(queryClient);
    await deletions.remove(id);
  }

  async function sendQueuedDeletions(): Promise<void> {
    for (const { id } of deletions.list()) await sendDeletion(id);
  }

  return {
    deletions: deletions.state,
    enqueueDeletion(id) {
      // A deletion that the phone could not store is still sent from memory.
      deletions.put({ id }).catch(() => undefined);
      void sync.runSync();
    },
    async startService(userId) {
      await deletions.open(userId);
      sync.startSync();
    },
    stopService() {
      sync.stopSync();
      deletions.close();
    },
  };
}
