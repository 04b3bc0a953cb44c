import { createHash, randomBytes } from 'node:crypto';

/** 256 random bits, safe in a URL and in a WebSocket subprotocol. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function computeSha256(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
