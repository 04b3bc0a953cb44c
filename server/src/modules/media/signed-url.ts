import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Config } from '../../config.js';
import { LIMITS } from '../../limits.js';

const URL_LIFETIME_SECONDS = LIMITS.mediaUrlLifetimeMinutes * 60;
// Within one interval a key keeps the same URL, so image caches hit when a list is refetched.
const EXPIRY_INTERVAL_SECONDS = 5 * 60;

interface SignedUrl {
  url: string;
  expiresAt: Date;
}

interface UrlSignature {
  expires: number;
  signature: string;
}

/** Returns a URL, relative to the API's address, that is valid for 10 to 15 minutes. */
export function signMediaUrl(secret: string, key: string, now = new Date()): SignedUrl {
  const intervalIndex = Math.floor(now.getTime() / 1000 / EXPIRY_INTERVAL_SECONDS);
  const expires = intervalIndex * EXPIRY_INTERVAL_SECONDS + URL_LIFETIME_SECONDS;
  const signature = computeSignature(secret, key, expires);
  return {
    url: `/media/${key}/content?expires=${expires}&signature=${signature}`,
    expiresAt: new Date(expires * 1000),
  };
}

export function isSignatureValid(
  secret: string,
  key: string,
  { expires, signature }: UrlSignature,
  now = new Date(),
): boolean {
  const expected = Buffer.from(computeSignature(secret, key, expires));
  const actual = Buffer.from(signature);
  const isAuthentic = actual.length === expected.length && timingSafeEqual(actual, expected);
  return isAuthentic && now.getTime() < expires * 1000;
}

function computeSignature(secret: string, key: string, expires: number): string {
  return createHmac('sha256', secret).update(`${key}:${expires}`).digest('base64url');
}

export function createThumbnailUrl(config: Config, thumbnailKey: string | null): string | null {
  return thumbnailKey && signMediaUrl(config.MEDIA_SIGNING_SECRET, thumbnailKey).url;
}
