/** WebAuthn options and credentials in their JSON form, with binary fields in base64url. */
export type WebAuthnJson = Record<string, unknown>;

export type PasskeyFailure =
  'cancelled' | 'unsupported' | 'not_found' | 'already_registered' | 'failed';

export type PasskeyResult = { credential: WebAuthnJson } | { failure: PasskeyFailure };

export interface PasskeyGateway {
  /** Runs the registration ceremony for PublicKeyCredentialCreationOptionsJSON. */
  create(options: WebAuthnJson): Promise<PasskeyResult>;
  /** Runs the authentication ceremony for PublicKeyCredentialRequestOptionsJSON. */
  get(options: WebAuthnJson): Promise<PasskeyResult>;
}
