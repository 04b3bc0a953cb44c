import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from '@/adapters/keep-awake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test.each([
  ['activate', activateKeepAwakeAsync],
  ['deactivate', deactivateKeepAwake],
] as const)('%s resolves when the system refuses it', async (method, libraryCall) => {
  jest.mocked(libraryCall).mockRejectedValue(new Error('No current activity'));
  await expect(keepAwake[method]('download')).resolves.toBeUndefined();
});
