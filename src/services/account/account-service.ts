import type { paths, User } from '@/contracts/api.gen';
import type { Session } from '@/services/account/session';
import type { Api } from '@/services/api/create-api';
import { unwrap } from '@/services/api/unwrap';
import type { PasskeyFailure, PasskeyGateway, PasskeyResult } from '@/types/passkeys';

type LoginBody = paths['/auth/passkey/login']['post']['requestBody']['content']['application/json'];
type RegisterBody =
  paths['/auth/passkey/register']['post']['requestBody']['content']['application/json'];

export type NewProfile = Pick<User, 'displayName' | 'role'>;

export interface AccountService {
  /**
   * Signs in with the passkey of `email`. An address without an account is registered only when
   * `profile` is given; otherwise the result is `unknownEmail` and no prompt appears.
   */
  signIn(email: string, profile?: NewProfile): Promise<'signedIn' | 'unknownEmail'>;
  signOut(): Promise<void>;
  /** Creates another passkey for the signed-in user. */
  addPasskey(): Promise<void>;
  refreshUser(): Promise<void>;
}

class PasskeyError extends Error {
  override readonly name = 'PasskeyError';
  readonly code: `passkey_${PasskeyFailure}`;

  constructor(failure: PasskeyFailure) {
    super(`Passkey ceremony ended with failure "${failure}"`);
    this.code = `passkey_${failure}`;
  }
}

/** The credential is opaque to the app, so it takes the type of the request field it goes into. */
function requireCredential<Credential>(result: PasskeyResult): Credential {
  if ('failure' in result) throw new PasskeyError(result.failure);
  return result.credential as Credential;
}

interface AccountDependencies {
  api: Api;
  session: Session;
  passkeys: PasskeyGateway;
}

export function createAccountService({
  api,
  session,
  passkeys,
}: AccountDependencies): AccountService {
  return {
    async signIn(email, profile) {
      const { mode, challengeId, options } = await unwrap(
        api.POST('/auth/passkey/options', { body: { email } }),
      );
      if (mode === 'login') {
        const body: LoginBody = {
          challengeId,
          credential: requireCredential(await passkeys.get(options)),
        };
        await session.signInUser(await unwrap(api.POST('/auth/passkey/login', { body })));
        return 'signedIn';
      }
      if (!profile) return 'unknownEmail';

      const body: RegisterBody = {
        ...profile,
        challengeId,
        credential: requireCredential(await passkeys.create(options)),
      };
      await session.signInUser(await unwrap(api.POST('/auth/passkey/register', { body })));
      return 'signedIn';
    },

    async signOut() {
      // Not awaited: signing out works offline, where the unused token expires on the server.
      const headers = { Authorization: `Bearer ${session.getToken()}` };
      api.DELETE('/auth/session', { headers }).catch(() => undefined);
      await session.signOutUser();
    },

    async addPasskey() {
      const { challengeId, options } = await unwrap(api.POST('/me/passkeys/options'));
      const credential = requireCredential<RegisterBody['credential']>(
        await passkeys.create(options),
      );
      await unwrap(api.POST('/me/passkeys', { body: { challengeId, credential } }));
    },

    async refreshUser() {
      await session.updateUser(await unwrap(api.GET('/me')));
    },
  };
}
