import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PasskeyFailure, PasskeyGateway, PasskeyResult } from '@/types/passkeys';

import { PASSKEY_FAILURE_STORAGE_KEY } from '../constants';
import { softwareAuthenticator } from './software-authenticator';

async function readStoredFailure(): Promise<PasskeyResult | null> {
  const failure = await AsyncStorage.getItem(PASSKEY_FAILURE_STORAGE_KEY);
  return failure ? { failure: failure as PasskeyFailure } : null;
}

export const fakePasskeys: PasskeyGateway = {
  create: async (options) => (await readStoredFailure()) ?? softwareAuthenticator.create(options),
  get: async (options) => (await readStoredFailure()) ?? softwareAuthenticator.get(options),
};
