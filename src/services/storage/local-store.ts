import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

export interface LocalStoreDefinition<Value> {
  name: string;
  /** Increment when `schema` changes incompatibly. Records of another version are not read. */
  version: number;
  schema: z.ZodType<Value>;
}

/** One user's records of one kind, each under a storage key of its own. */
export interface LocalStore<Value> {
  /** Returns the valid records in no particular order. Never rejects for a corrupt record. */
  readAll(): Promise<Value[]>;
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
  { name, version, schema }: LocalStoreDefinition<Value>,
  userId: string,
): LocalStore<Value> {
  const prefix = `${getUserPrefix(userId)}${name}/`;
  const envelopeSchema = z.object({ version: z.literal(version), value: schema });

  async function readRecord(key: string): Promise<Value> {
    const text = await AsyncStorage.getItem(key);
    return envelopeSchema.parse(JSON.parse(text ?? 'null')).value;
  }

  return {
    async readAll() {
      const results = await Promise.allSettled((await listKeys(prefix)).map(readRecord));
      return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
    },
    async write(id, value) {
      try {
        await AsyncStorage.setItem(prefix + id, JSON.stringify({ version, value }));
      } catch (cause) {
        throw new StorageWriteError(`Writing record ${id} to store ${name} failed`, { cause });
      }
    },
    remove: (id) => AsyncStorage.removeItem(prefix + id),
  };
}

export async function clearLocalStores(userId: string): Promise<void> {
  await Promise.all(
    (await listKeys(getUserPrefix(userId))).map((key) => AsyncStorage.removeItem(key)),
  );
}
