/** The relying party that the development server and the software authenticator agree on. */
export const PASSKEY_RP_ID = 'localhost';
export const PASSKEY_ORIGIN = 'http://localhost';

/** Keys in the browser's localStorage. The end-to-end tests set both before the app loads. */
export const SESSION_TOKEN_STORAGE_KEY = 'drillside-dev/session-token';
export const API_BASE_URL_STORAGE_KEY = 'drillside-dev/api-base-url';

/** While this AsyncStorage key holds a PasskeyFailure, every ceremony ends with it. */
export const PASSKEY_FAILURE_STORAGE_KEY = 'dev/passkey-failure';
