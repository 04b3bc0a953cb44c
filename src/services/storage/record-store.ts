import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type LocalStore,
  type LocalStoreDefinition,
  openLocalStore,
} from '@/services/storage/local-store';

export type RecordsById<Value> = Readonly<Partial<Record<string, Value>>>;

/** An observable view of a local store. A change shows in `state` at once and is then persisted. */
export interface RecordStore<Value> {
  state: StoreApi<RecordsById<Value>>;
  open(userId: string): Promise<void>;
  close(): void;
  get(id: string): Value | undefined;
  list(): Value[];
  /** The stored records that this release could not read, which only signing out deletes. */
  countUnreadableRecords(): number;
  /** Does nothing while closed. When it rejects with StorageWriteError, `state` keeps `record`. */
  put(record: Value): Promise<void>;
  remove(id: string): Promise<void>;
}

export function listRecords<Value>(records: RecordsById<Value>): Value[] {
  return Object.values(records).filter((record) => record !== undefined);
}

export function createRecordStore<Value extends { id: string }>(
  definition: LocalStoreDefinition<Value>,
): RecordStore<Value> {
  const state = createStore<RecordsById<Value>>(() => ({}));
  let localStore: LocalStore<Value> | null = null;
  let unreadableCount = 0;

  return {
    state,
    get: (id) => state.getState()[id],
    list: () => listRecords(state.getState()),
    countUnreadableRecords: () => unreadableCount,
    async open(userId) {
      localStore = openLocalStore(definition, userId);
      const contents = await localStore.readRecords();
      unreadableCount = contents.unreadableCount;
      state.setState(
        Object.fromEntries(contents.records.map((record) => [record.id, record])),
        true,
      );
    },
    close() {
      localStore = null;
      unreadableCount = 0;
      state.setState({}, true);
    },
    async put(record) {
      if (!localStore) return;
      state.setState({ [record.id]: record });
      await localStore.write(record.id, record);
    },
    async remove(id) {
      state.setState(({ [id]: _removed, ...remaining }) => remaining, true);
      await localStore?.remove(id);
    },
  };
}
