import * as SecureStore from 'expo-secure-store';

import { fileStore } from '@/adapters/file-store';
import { tokenStore } from '@/adapters/token-store';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  setItemAsync: jest.fn(),
}));

test('the token is stored for this device only', async () => {
  await tokenStore.writeToken('secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'secret', {
    keychainAccessible: 'this-device-only',
  });
});

test('a file holds the text that was written last', async () => {
  await fileStore.writeText('cache.json', 'a longer first text');
  await fileStore.writeText('cache.json', 'second');

  expect(await fileStore.readText('cache.json')).toBe('second');
});

test('a missing file can be removed and reads as null', async () => {
  await fileStore.removeFile('missing.json');

  expect(await fileStore.readText('missing.json')).toBeNull();
});
