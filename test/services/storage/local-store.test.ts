import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import {
  clearLocalStores,
  openLocalStore,
  StorageWriteError,
} from '@/services/storage/local-store';

const DEFINITION = { name: 'notes', version: 2, schema: z.object({ text: z.string() }) };
const NOTE = { text: 'Bring cones' };

test.each([
  ['truncated JSON', '{"version":2,"val'],
  ['a wrong shape', '{"version":2,"value":{"text":7}}'],
  ['another version', '{"version":1,"value":{"text":"Old"}}'],
])('a record with %s costs only itself', async (_name, storedText) => {
  const store = openLocalStore(DEFINITION, 'ann');
  await store.write('valid', NOTE);
  await AsyncStorage.setItem('user/ann/notes/invalid', storedText);

  expect(await store.readAll()).toEqual([NOTE]);
});

test('clearing one user leaves the records of another', async () => {
  await openLocalStore(DEFINITION, 'ann').write('first', NOTE);
  await openLocalStore(DEFINITION, 'anna').write('second', NOTE);

  await clearLocalStores('ann');

  expect(await openLocalStore(DEFINITION, 'ann').readAll()).toEqual([]);
  expect(await openLocalStore(DEFINITION, 'anna').readAll()).toEqual([NOTE]);
});

test('rejects a refused write with StorageWriteError', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(openLocalStore(DEFINITION, 'ann').write('first', NOTE)).rejects.toThrow(
    StorageWriteError,
  );
});
