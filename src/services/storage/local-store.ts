import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

export interface LocalStoreDefinition<Value> {
  name: string;
  /** Increment when `schema` changes incompatibly, and add an entry to `migrations`. */
  version: number;
  schema: z.ZodType<Value>;
  /** The function at key `n` converts a value of version `n` to version `n + 1`. */
  migrations?: Partial<Record<number, (value: unknown) => unknown>>;
}

interface StoreContents<Value> {
  /** In no particular order. */
  records: Value[];
  /** Records that are corrupt or of a version that cannot be migrated. They stay in storage. */
  unreadableCount: number;
}

/** One user's records of one kind, each under a storage key of its own. */
export interface LocalStore<Value> {
  /** Migrates the records of earlier versions. Never rejects for an unreadable record. */
  readRecords(): Promise<StoreContents<Value>>;
  /** Rejects with StorageWriteError. */
  write(id: string, value: Value): Promise<void>;
  remove(id: string): Promise<void>;
}

/** The device refused a write. In practice its storage is full. */
export class StorageWriteError extends Error {
  override readonly name = 'StorageWriteError';
  readonly code = 'storage_full';
}

function getUserPrefix(userId: string): string {
  return `user/${userId}/`;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export function openLocalStore<Value>(
  { name, version, schema, migrations = {} }: LocalStoreDefinition<Value>,
  userId: string,
): LocalStore<Value> {
  const prefix = `${getUserPrefix(userId)}${name}/`;
  // The version is part of the key, so a write never replaces a record that it could not read.
  const getKey = (id: string): string => `${prefix}${version}/${id}`;

  async function write(id: string, value: Value): Promise<void> {
    try {
      await AsyncStorage.setItem(getKey(id), JSON.stringify(value));
    } catch (cause) {
      throw new StorageWriteError(`Writing record ${id} to store ${name} failed`, { cause });
    }
  }

  function migrateValue(value: unknown, valueVersion: number): unknown {
    if (valueVersion === version) return value;
    const migration = migrations[valueVersion];
    if (!migration) throw new Error(`Store ${name} has no migration from version ${valueVersion}`);
    return migrateValue(migration(value), valueVersion + 1);
  }

  async function readRecord(key: string, _index: number, keys: string[]): Promise<Value> {
    const [keyVersion = ''] = key.slice(prefix.length).split('/');
    const id = key.slice(prefix.length + keyVersion.length + 1);
    const storedValue: unknown = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
    const value = schema.parse(migrateValue(storedValue, Number(keyVersion)));
    if (key === getKey(id)) return value;

    if (keys.includes(getKey(id))) throw new Error(`Record ${key} also has version ${version}`);
    await write(id, value);
    await AsyncStorage.removeItem(key);
    return value;
  }

  return {
    async readRecords() {
      const results = await Promise.allSettled((await listKeys(prefix)).map(readRecord));
      const records = results.flatMap((result) =>
        result.status === 'fulfilled' ? [result.value] : [],
      );
      return { records, unreadableCount: results.length - records.length };
    },
    write,
    remove: (id) => AsyncStorage.removeItem(getKey(id)),
  };
}

export async function clearLocalStores(userId: string): Promise<void> {
  await Promise.all(
    (await listKeys(getUserPrefix(userId))).map((key) => AsyncStorage.removeItem(key)),
  );
}
