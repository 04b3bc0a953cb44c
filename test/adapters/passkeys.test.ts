import * as Passkeys from 'react-native-passkeys';

import { passkeys } from '@/adapters/passkeys';

jest.mock('react-native-passkeys', () => ({
  isSupported: jest.fn(() => true),
  create: jest.fn(),
  get: jest.fn(),
}));

const library = jest.mocked(Passkeys);

test('passes the options through and returns the credential', async () => {
  library.create.mockResolvedValueOnce({ id: 'credential-id' } as never);

  const result = await passkeys.create({ challenge: 'abc' });

  expect(library.create).toHaveBeenCalledWith({ challenge: 'abc' });
  expect(result).toEqual({ credential: { id: 'credential-id' } });
});

test('treats a null credential as a cancelled prompt', async () => {
  library.get.mockResolvedValueOnce(null);

  expect(await passkeys.get({})).toEqual({ failure: 'cancelled' });
});

test('does not prompt on a device without passkeys', async () => {
  library.isSupported.mockReturnValueOnce(false);

  expect(await passkeys.get({})).toEqual({ failure: 'unsupported' });
  expect(library.get).not.toHaveBeenCalled();
});

test.each([
  ['ERR_USER_CANCELLED', 'The operation could not be completed', 'cancelled'],
  ['Passkey Get', 'UserCancelled', 'cancelled'],
  ['Passkey Get', 'NoCredentials', 'not_found'],
  ['Passkey Get', 'DomError: NotAllowedError - Cancelled by user', 'cancelled'],
  ['Passkey Create', 'DomError: InvalidStateError - Excluded credential', 'already_registered'],
  ['Passkey Get', 'Interrupted', 'failed'],
])('maps code %s with message %s to %s', async (code, message, failure) => {
  library.get.mockRejectedValueOnce(Object.assign(new Error(message), { code }));

  expect(await passkeys.get({})).toEqual({ failure });
});
