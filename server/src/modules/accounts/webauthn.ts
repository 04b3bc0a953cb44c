import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import type { Config } from '../../config.js';
import { ApiError } from '../../lib/api-error.js';
import {
  type AuthenticationCredential,
  type CreationOptions,
  creationOptionsSchema,
  type RegistrationCredential,
  type RequestOptions,
  requestOptionsSchema,
} from './webauthn-schemas.js';

const PROMPT_TIMEOUT_MS = 5 * 60_000;

export interface StoredCredential {
  credentialId: string;
  publicKey: string;
  counter: number;
}

/** The library throws for most invalid responses, and reports a wrong signature in `verified`. */
async function requireVerification<Result extends { verified: boolean }>(
  verification: Promise<Result>,
): Promise<Result & { verified: true }> {
  const result = await verification.catch((error: Error) => {
    throw new ApiError('passkey_invalid', `The credential is invalid: ${error.message}`);
  });
  if (!result.verified)
    throw new ApiError('passkey_invalid', "The credential's signature is invalid");
  return { ...result, verified: true };
}

export async function generateCreationOptions(
  config: Config,
  user: { id: string; email: string },
  existingCredentials: { id: string }[],
): Promise<CreationOptions> {
  const options = await generateRegistrationOptions({
    rpName: 'Drillside',
    rpID: config.PASSKEY_RP_ID,
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.email,
    timeout: PROMPT_TIMEOUT_MS,
    excludeCredentials: existingCredentials,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return creationOptionsSchema.parse(options);
}

export async function generateRequestOptions(
  config: Config,
  credentials: { id: string }[],
): Promise<RequestOptions> {
  const options = await generateAuthenticationOptions({
    rpID: config.PASSKEY_RP_ID,
    timeout: PROMPT_TIMEOUT_MS,
    allowCredentials: credentials,
    userVerification: 'required',
  });
  return requestOptionsSchema.parse(options);
}

export async function verifyRegistration(
  config: Config,
  challenge: string,
  credential: RegistrationCredential,
): Promise<StoredCredential> {
  const { registrationInfo } = await requireVerification(
    verifyRegistrationResponse({
      response: { ...credential, clientExtensionResults: {} },
      expectedChallenge: challenge,
      expectedOrigin: config.PASSKEY_ORIGINS,
      expectedRPID: config.PASSKEY_RP_ID,
    }),
  );
  const { id, publicKey, counter } = registrationInfo.credential;
  if (id !== credential.id) {
    throw new ApiError('passkey_invalid', 'credential.id differs from the attested credential id');
  }
  return { credentialId: id, publicKey: Buffer.from(publicKey).toString('base64url'), counter };
}

/** Returns the authenticator's new signature counter. */
export async function verifyAuthentication(
  config: Config,
  challenge: string,
  credential: AuthenticationCredential,
  storedCredential: StoredCredential,
): Promise<number> {
  const { authenticationInfo } = await requireVerification(
    verifyAuthenticationResponse({
      response: { ...credential, clientExtensionResults: {} },
      expectedChallenge: challenge,
      expectedOrigin: config.PASSKEY_ORIGINS,
      expectedRPID: config.PASSKEY_RP_ID,
      credential: {
        id: storedCredential.credentialId,
        publicKey: new Uint8Array(Buffer.from(storedCredential.publicKey, 'base64url')),
        counter: storedCredential.counter,
      },
    }),
  );
  return authenticationInfo.newCounter;
}
