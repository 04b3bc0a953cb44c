import * as Passkeys from 'react-native-passkeys';

import type { PasskeyFailure, PasskeyGateway, PasskeyResult } from '@/types/passkeys';

type CreationOptions = Parameters<typeof Passkeys.create>[0];
type RequestOptions = Parameters<typeof Passkeys.get>[0];

/** iOS names the cause in the error's `code`, Android in its `message`. */
const FAILURE_PATTERNS: [RegExp, PasskeyFailure][] = [
  [/user_?cancelled|NotAllowedError/i, 'cancelled'],
  // The authenticator holds one of `excludeCredentials`. The library drops this cause on iOS.
  [/InvalidStateError/, 'already_registered'],
  [/no_?credentials/i, 'not_found'],
  [/not_?supported/i, 'unsupported'],
];

function classifyFailure(error: unknown): PasskeyFailure {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  const description = `${code} ${String(error)}`;
  return FAILURE_PATTERNS.find(([pattern]) => pattern.test(description))?.[1] ?? 'failed';
}

async function runCeremony(showPrompt: () => Promise<object | null>): Promise<PasskeyResult> {
  if (!Passkeys.isSupported()) return { failure: 'unsupported' };
  try {
    const credential = await showPrompt();
    return credential ? { credential: { ...credential } } : { failure: 'cancelled' };
  } catch (error) {
    return { failure: classifyFailure(error) };
  }
}

// The options are opaque to the app: the server writes them and the platform validates them.
export const passkeys: PasskeyGateway = {
  create: (options: object) => runCeremony(() => Passkeys.create(options as CreationOptions)),
  get: (options: object) => runCeremony(() => Passkeys.get(options as RequestOptions)),
};
