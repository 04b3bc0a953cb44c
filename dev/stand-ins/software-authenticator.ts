import { p256 } from '@noble/curves/nist.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { PasskeyGateway, PasskeyResult, WebAuthnJson } from '@/types/passkeys';

import { PASSKEY_ORIGIN, PASSKEY_RP_ID } from '../constants';
import { decodeBase64Url, encodeBase64Url } from './base64url';

const USER_PRESENT_AND_VERIFIED = 0x05;
const HAS_ATTESTED_CREDENTIAL = 0x40;
const SIGNATURE_COUNTER = new Uint8Array(4);
const AAGUID = new Uint8Array(16);

const descriptorsSchema = z.array(z.object({ id: z.string() })).default([]);
const creationOptionsSchema = z.object({
  challenge: z.string(),
  user: z.object({ name: z.string() }),
  excludeCredentials: descriptorsSchema,
});
const requestOptionsSchema = z.object({
  challenge: z.string(),
  allowCredentials: descriptorsSchema,
});

/** The first id for `email` that the account does not hold yet. */
function deriveCredentialId(email: string, excludedIds: string[]): Uint8Array {
  for (let index = 0; ; index += 1) {
    const credentialId = sha256(utf8ToBytes(`${index}:${email}`));
    if (!excludedIds.includes(encodeBase64Url(credentialId))) return credentialId;
  }
}

function deriveSecretKey(credentialId: Uint8Array): Uint8Array {
  return sha256(credentialId);
}

/** The CBOR map {kty: EC2, alg: ES256, crv: P-256, x, y}. */
function encodeCosePublicKey(secretKey: Uint8Array): Uint8Array {
  const uncompressedPoint = p256.getPublicKey(secretKey, false);
  return concatBytes(
    hexToBytes('a5010203262001215820'),
    uncompressedPoint.slice(1, 33),
    hexToBytes('225820'),
    uncompressedPoint.slice(33),
  );
}

/** The CBOR map {fmt: 'none', attStmt: {}, authData}, for authData of 24 to 255 bytes. */
function encodeAttestationObject(authenticatorData: Uint8Array): Uint8Array {
  return concatBytes(
    hexToBytes('a363666d74646e6f6e656761747453746d74a068617574684461746158'),
    Uint8Array.of(authenticatorData.length),
    authenticatorData,
  );
}

function encodeAuthenticatorData(flags: number): Uint8Array {
  return concatBytes(sha256(utf8ToBytes(PASSKEY_RP_ID)), Uint8Array.of(flags), SIGNATURE_COUNTER);
}

function encodeClientData(type: 'webauthn.create' | 'webauthn.get', challenge: string): Uint8Array {
  return utf8ToBytes(JSON.stringify({ type, challenge, origin: PASSKEY_ORIGIN }));
}

function createPasskeyResult(credentialId: Uint8Array, response: WebAuthnJson): PasskeyResult {
  const id = encodeBase64Url(credentialId);
  return {
    credential: { id, rawId: id, type: 'public-key', clientExtensionResults: {}, response },
  };
}

/**
 * Performs real WebAuthn ceremonies without a prompt. Its keys derive from the e-mail address, so
 * scripts, phones and browsers share the demo passkeys, and so can anyone else: they are not secret.
 */
export const softwareAuthenticator: PasskeyGateway = {
  async create(options) {
    const { challenge, user, excludeCredentials } = creationOptionsSchema.parse(options);
    const excludedIds = excludeCredentials.map(({ id }) => id);
    const credentialId = deriveCredentialId(user.name, excludedIds);
    const authenticatorData = concatBytes(
      encodeAuthenticatorData(USER_PRESENT_AND_VERIFIED | HAS_ATTESTED_CREDENTIAL),
      AAGUID,
      Uint8Array.of(0, credentialId.length),
      credentialId,
      encodeCosePublicKey(deriveSecretKey(credentialId)),
    );
    return createPasskeyResult(credentialId, {
      clientDataJSON: encodeBase64Url(encodeClientData('webauthn.create', challenge)),
      attestationObject: encodeBase64Url(encodeAttestationObject(authenticatorData)),
      transports: ['internal'],
    });
  },

  async get(options) {
    const { challenge, allowCredentials } = requestOptionsSchema.parse(options);
    const [descriptor] = allowCredentials;
    if (!descriptor) return { failure: 'not_found' };

    const credentialId = decodeBase64Url(descriptor.id);
    const clientData = encodeClientData('webauthn.get', challenge);
    const authenticatorData = encodeAuthenticatorData(USER_PRESENT_AND_VERIFIED);
    const signature = p256.sign(
      concatBytes(authenticatorData, sha256(clientData)),
      deriveSecretKey(credentialId),
      { format: 'der' },
    );
    return createPasskeyResult(credentialId, {
      clientDataJSON: encodeBase64Url(clientData),
      authenticatorData: encodeBase64Url(authenticatorData),
      signature: encodeBase64Url(signature),
    });
  },
};
