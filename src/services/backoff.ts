export interface Backoff {
  firstDelayMs: number;
  maxDelayMs: number;
}

/** Doubles with each retry, from `retryIndex` 0. */
export function getRetryDelayMs({ firstDelayMs, maxDelayMs }: Backoff, retryIndex: number): number {
  return Math.min(firstDelayMs * 2 ** retryIndex, maxDelayMs);
}
