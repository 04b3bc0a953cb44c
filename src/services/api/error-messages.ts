import { ApiError } from '@/services/api/api-error';

const FALLBACK_MESSAGE = 'Something went wrong. Try again.';
const UNAVAILABLE_MESSAGE = 'This is no longer available.';

/** Keyed by the `code` of the server's problem documents and of the app's own errors. */
const MESSAGES_BY_CODE: Record<string, string> = {
  network_error: 'Can’t reach Drillside. Check your connection and try again.',
  timeout: 'This is taking too long. Check your connection and try again.',
  storage_full:
    'Your phone’s storage is full, so this couldn’t be saved. Free up space and try again.',

  passkey_cancelled:
    'The passkey prompt was closed. Try again, or choose the device that holds your passkey.',
  passkey_unsupported:
    'This phone can’t use passkeys yet. Set up a screen lock and update the system, then try again.',
  passkey_not_found:
    'This phone has no passkey for that address. Check the address, or use the device you signed up on.',
  passkey_failed: 'The passkey didn’t work. Try again.',
};

/** Used for a code that has no message of its own. */
const MESSAGES_BY_STATUS: Record<number, string> = {
  400: 'Something you entered isn’t valid. Check it and try again.',
  401: 'Your session has ended. Sign in again.',
  403: 'You don’t have access to this.',
  404: UNAVAILABLE_MESSAGE,
  409: 'This changed in the meantime. Refresh and try again.',
  410: UNAVAILABLE_MESSAGE,
  413: 'This is too large to save.',
  429: 'Too many attempts. Wait a few minutes and try again.',
  503: 'Drillside is unavailable right now. Try again in a moment.',
};

/** Words for a failure that was stored as its code, with its HTTP status when it had one. */
export function getCodeMessage(code: string, status = 0): string {
  return MESSAGES_BY_CODE[code] ?? MESSAGES_BY_STATUS[status] ?? FALLBACK_MESSAGE;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return getCodeMessage(error.code, error.status);
  return error instanceof Error && 'code' in error
    ? getCodeMessage(String(error.code))
    : FALLBACK_MESSAGE;
}
