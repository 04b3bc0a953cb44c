import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import {
  clearLocalStores,
  openLocalStore,
  StorageWriteError,
} from '@/services/storage/local-store';

const DEFINITION = { name: 'notes', version: 2, schema: z.object({ text: z.string() }) };
const NOTE = { text: 'Bring cones' };

const EARLIER_KEY = 'user/ann/notes/1/first';
const migrations = { 1: (text) => ({ text }) };

test.each([
  ['truncated JSON', 2, '{"text":"Bri'],
  ['a wrong shape', 2, '{"text":7}'],
  ['an earlier version and no migration', 1, '{"text":"Old"}'],
  ['a later version', 3, '{"text":"New"}'],
])('reads the other records beside one with %s', async (_name, version, storedText) => {
  const store = openLocalStore(DEFINITION, 'ann');
  await store.write('valid', NOTE);
  await AsyncStorage.setItem(`user/ann/notes/${version}/invalid`, storedText);

  expect(await store.readRecords()).toEqual({ records: [NOTE], unreadableCount: 1 });
});

test('writing and removing an id leaves its record of another version', async () => {
  const laterStore = openLocalStore({ ...DEFINITION, version: 3 }, 'ann');
  await laterStore.write('first', NOTE);
  const store = openLocalStore(DEFINITION, 'ann');

  await store.readRecords();
  await store.write('first', { text: 'Other' });
  await store.remove('first');

  expect((await laterStore.readRecords()).records).toEqual([NOTE]);
});

test('a record of an earlier version is migrated once', async () => {
  await AsyncStorage.setItem(EARLIER_KEY, '"Bring cones"');

  await openLocalStore({ ...DEFINITION, migrations }, 'ann').readRecords();

  expect(await openLocalStore(DEFINITION, 'ann').readRecords()).toEqual({
    records: [NOTE],
    unreadableCount: 0,
  });
});

test('a migration that cannot be stored keeps the earlier record', async () => {
  await AsyncStorage.setItem(EARLIER_KEY, '"Bring cones"');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await openLocalStore({ ...DEFINITION, migrations }, 'ann').readRecords();

  expect(await AsyncStorage.getItem(EARLIER_KEY)).toBe('"Bring cones"');
});

test('clearing one user leaves the records of another', async () => {
  await openLocalStore(DEFINITION, 'ann').write('first', NOTE);
  await openLocalStore(DEFINITION, 'anna').write('second', NOTE);

  await clearLocalStores('ann');

  expect((await openLocalStore(DEFINITION, 'ann').readRecords()).records).toEqual([]);
  expect((await openLocalStore(DEFINITION, 'anna').readRecords()).records).toEqual([NOTE]);
});

test('rejects a refused write with StorageWriteError', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(openLocalStore(DEFINITION, 'ann').write('first', NOTE)).rejects.toThrow(
    StorageWriteError,
  );
});
