import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

export const PASSKEY_RP_ID = 'drillside.test';
export const PASSKEY_ORIGIN = `https://${PASSKEY_RP_ID}`;

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL_DATA = 0x40;

const computeHash = (data) => createHash('sha256').update(data).digest();
const encodeBase64Url = (bytes) => Buffer.from(bytes).toString('base64url');

function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  // Key type EC2, algorithm ES256, curve P-256, then the coordinates.
  const entries: [number, number | Buffer][] = [
    [1, 2],
    [3, -7],
    [-1, 1],
    [-2, Buffer.from(x, 'base64url')],
    [-3, Buffer.from(y, 'base64url')],
  ];
  return isoCBOR.encode(new Map(entries));
}

/** A software passkey that performs the real WebAuthn ceremonies. */
export function createAuthenticator({
  origin = PASSKEY_ORIGIN,
  verifiesUser = true,
  credentialId = randomBytes(16),
} = {}) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const flags = USER_PRESENT | (verifiesUser ? USER_VERIFIED : 0);
  const credential = {
    id: encodeBase64Url(credentialId),
    rawId: encodeBase64Url(credentialId),
    type: 'public-key',
  };

  const createClientData = (type, challenge) =>
    Buffer.from(JSON.stringify({ type, challenge, origin }));
  // The signature counter stays 0, as on synced passkeys.
  const createHeader = (rpId, headerFlags) =>
    Buffer.concat([computeHash(rpId), Buffer.of(headerFlags), Buffer.alloc(4)]);

  return {
    credentialId,

    createCredential(options) {
      const authData = Buffer.concat([
        createHeader(options.rp.id, flags | HAS_CREDENTIAL_DATA),
        Buffer.alloc(16), // AAGUID
        Buffer.of(0, credentialId.length),
        credentialId,
        encodeCoseKey(publicKey),
      ]);
      const attestation = new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }));
      const response = {
        clientDataJSON: encodeBase64Url(createClientData('webauthn.create', options.challenge)),
        attestationObject: encodeBase64Url(isoCBOR.encode(attestation)),
      };
      return { ...credential, response };
    },

    createAssertion(options) {
      const authData = createHeader(options.rpId, flags);
      const clientData = createClientData('webauthn.get', options.challenge);
      const response = {
        clientDataJSON: encodeBase64Url(clientData),
        authenticatorData: encodeBase64Url(authData),
        signature: encodeBase64Url(
          sign('sha256', Buffer.concat([authData, computeHash(clientData)]), privateKey),
        ),
      };
      return { ...credential, response };
    },
  };
}
