import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Item, Revision } from '@/contracts/api.gen';
import { listOwnChildIds } from '@/domain/library/child-shares';
import {
  type LocalEdit,
  localEditSchema,
  type QueuedWrite,
  queuedWriteSchema,
} from '@/domain/library/local-edit';
import type { UserScopedService } from '@/services/account/user-scoped-service';
import { isRefusalError } from '@/services/api/api-error';
import type { Api } from '@/services/api/create-api';
import { unwrap } from '@/services/api/unwrap';
import { cacheItem, getCachedItem } from '@/services/library/item-cache';
import { createItemSync, type SyncGate } from '@/services/library/item-sync';
import { createRecordStore, type RecordsById } from '@/services/storage/record-store';

type EditInput = Omit<LocalEdit, 'editedAt'>;

export type SyncNotice =
  | { type: 'overwrote'; item: Item; edit: Revision }
  /** The user added drills or clips of their own to a colleague's item, which does not share them. */
  | { type: 'addedOwnChildren'; item: Item }
  | { type: 'refused'; write: Required<QueuedWrite> };

/**
 * A draft is autosaved work that only this phone shows. Saving turns it into a queued write, which
 * is retained until the server has stored it. One item can have both, when it is edited again offline.
 */
export interface DraftService extends UserScopedService {
  drafts: StoreApi<RecordsById<LocalEdit>>;
  writes: StoreApi<RecordsById<QueuedWrite>>;
  /** The latest outcome to report to the user. */
  notice: StoreApi<SyncNotice | null>;
  /** Rejects with StorageWriteError. */
  saveDraft(edit: EditInput): Promise<void>;
  /** Rejects with StorageWriteError when neither the phone nor the server could store the edit. */
  queueWrite(edit: EditInput): Promise<void>;
  discardDraft(itemId: string): Promise<void>;
  /** Discards the draft and the queued write. */
  discardLocalEdits(itemId: string): Promise<void>;
  /** Moves the local edits of an item to a new id, which it returns. */
  moveToNewItem(itemId: string): Promise<string>;
  /** Holds writes back. The gate's owner calls `syncWrites` when its answer may have changed. */
  addSyncGate(gate: SyncGate): void;
  syncWrites(): Promise<void>;
}

interface DraftDependencies {
  api: Api;
  queryClient: QueryClient;
  createUuid: () => string;
}

export function createDraftService({
  api,
  queryClient,
  createUuid,
}: DraftDependencies): DraftService {
  const drafts = createRecordStore({ name: 'drafts', version: 1, schema: localEditSchema });
  const writes = createRecordStore({ name: 'item-writes', version: 1, schema: queuedWriteSchema });
  const notice = createStore<SyncNotice | null>(() => null);
  const syncWrites = createItemSync(writes, sendWrite);
  let userId: string | null = null;

  function createLocalEdit({ id, body, baseUpdatedAt }: EditInput): LocalEdit {
    // An item that was new when its editor opened may have reached the server since.
    const baseTimestamp = baseUpdatedAt ?? getCachedItem(queryClient, id)?.updatedAt ?? null;
    return { id, body, baseUpdatedAt: baseTimestamp, editedAt: new Date().toISOString() };
  }

  async function sendWrite(write: QueuedWrite): Promise<void> {
    const { id, body, baseUpdatedAt } = write;
    try {
      const storedItem = await unwrap(
        api.PUT('/items/{id}', { params: { path: { id } }, body: { ...body, baseUpdatedAt } }),
      );
      await acceptWrite(write, storedItem);
    } catch (error) {
      if (!isRefusalError(error)) throw error;
      // Another save, or the end of the session, may have replaced the write meanwhile.
      if (writes.get(id) !== write) return;
      const refusedWrite = { ...write, refusal: { status: error.status, code: error.code } };
      notice.setState({ type: 'refused', write: refusedWrite }, true);
      await writes.put(refusedWrite);
    }
  }

  /** Runs before `item` is cached, since it compares with the cached version. */
  function publishNotices(item: Item, overwrittenEdit: Revision | undefined): void {
    const previousChildIds = listOwnChildIds(getCachedItem(queryClient, item.id), userId);
    if (listOwnChildIds(item, userId).some((id) => !previousChildIds.includes(id))) {
      notice.setState({ type: 'addedOwnChildren', item }, true);
    }
    // A resend after a lost response overwrites the user's own edit, which is no conflict.
    if (overwrittenEdit && overwrittenEdit.editorId !== userId) {
      notice.setState({ type: 'overwrote', item, edit: overwrittenEdit }, true);
    }
  }

  async function acceptWrite(
    write: QueuedWrite,
    { overwrittenEdit, ...item }: Item,
  ): Promise<void> {
    publishNotices(item, overwrittenEdit);
    cacheItem(queryClient, item, item.ownerId === userId);
    if (writes.get(item.id) === write) await writes.remove(item.id);
    for (const store of [writes, drafts]) {
      const laterEdit = store.get(item.id);
      if (laterEdit) await store.put({ ...laterEdit, baseUpdatedAt: item.updatedAt });
    }
  }

  async function queueWrite(edit: EditInput): Promise<void> {
    const replacedDraft = drafts.get(edit.id);
    try {
      await writes.put(createLocalEdit(edit));
    } catch (storageError) {
      // The write is still queued in memory, so the server can store what the phone cannot.
      await syncWrites.runSync();
      if (writes.get(edit.id)) throw storageError;
    }
    if (replacedDraft) await drafts.remove(edit.id);
    void syncWrites.runSync();
  }

  async function discardLocalEdits(itemId: string): Promise<void> {
    await Promise.all([drafts.remove(itemId), writes.remove(itemId)]);
    void syncWrites.runSync();
  }

  return {
    drafts: drafts.state,
    writes: writes.state,
    notice,
    queueWrite,
    discardLocalEdits,
    saveDraft: (edit) => drafts.put(createLocalEdit(edit)),
    discardDraft: drafts.remove,
    addSyncGate: syncWrites.addGate,
    syncWrites: syncWrites.runSync,
    countUnsyncedChanges: () =>
      new Set([...drafts.list(), ...writes.list()].map(({ id }) => id)).size +
      drafts.countUnreadableRecords() +
      writes.countUnreadableRecords(),

    async moveToNewItem(itemId) {
      const newItem = { id: createUuid(), baseUpdatedAt: null };
      const [write, draft] = [writes.get(itemId), drafts.get(itemId)];
      if (write) await writes.put({ ...write, ...newItem, refusal: undefined });
      if (draft) await drafts.put({ ...draft, ...newItem });
      await discardLocalEdits(itemId);
      return newItem.id;
    },

    async startService(startedUserId) {
      userId = startedUserId;
      await Promise.all([drafts.open(userId), writes.open(userId)]);
      // The app can be killed after a save queued its write and before it removed the draft.
      for (const { id, editedAt } of drafts.list()) {
        if (editedAt < (writes.get(id)?.editedAt ?? editedAt)) await drafts.remove(id);
      }
      syncWrites.startSync();
    },

    stopService() {
      userId = null;
      syncWrites.stopSync();
      drafts.close();
      writes.close();
      notice.setState(null, true);
    },
  };
}
