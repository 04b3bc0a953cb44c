import createClient, { type Client } from 'openapi-fetch';

import type { paths, Session, User } from '@/contracts/api.gen';
import { zAuthenticationCredential, zRegistrationCredential } from '@/contracts/zod.gen';
import { unwrap } from '@/services/api/unwrap';

import { softwareAuthenticator } from '../stand-ins/software-authenticator';

export type AccountProfile = Pick<User, 'email' | 'displayName' | 'role'>;

/** A signed-in user, with a client that sends their token. */
export interface Account extends User {
  token: string;
  apiBaseUrl: string;
  api: Client<paths>;
}

async function createSession(api: Client<paths>, profile: AccountProfile): Promise<Session> {
  const { email, displayName, role } = profile;
  const { mode, challengeId, options } = await unwrap(
    api.POST('/auth/passkey/options', { body: { email } }),
  );
  const result = await softwareAuthenticator[mode === 'login' ? 'get' : 'create'](options);
  if ('failure' in result) throw new Error(`The ${mode} ceremony failed: ${result.failure}`);

  if (mode === 'login') {
    const credential = zAuthenticationCredential.parse(result.credential);
    return unwrap(api.POST('/auth/passkey/login', { body: { challengeId, credential } }));
  }
  const credential = zRegistrationCredential.parse(result.credential);
  return unwrap(
    api.POST('/auth/passkey/register', { body: { challengeId, credential, displayName, role } }),
  );
}

/** Signs in through the real passkey routes, and registers `profile` when its address is new. */
export async function signInAccount(baseUrl: string, profile: AccountProfile): Promise<Account> {
  const { token, user } = await createSession(createClient<paths>({ baseUrl }), profile);
  const api = createClient<paths>({ baseUrl, headers: { authorization: `Bearer ${token}` } });
  return { ...user, token, apiBaseUrl: baseUrl, api };
}
