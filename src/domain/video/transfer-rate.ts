/** The weight of the newest chunk. A low value keeps the time left from jumping. */
const SMOOTHING_FACTOR = 0.2;

/** Returns an exponential moving average in bytes per second. */
export function updateTransferRate(
  previousRate: number | undefined,
  chunkBytes: number,
  elapsedMs: number,
): number {
  const chunkRate = (chunkBytes * 1000) / Math.max(elapsedMs, 1);
  return previousRate === undefined
    ? chunkRate
    : previousRate + SMOOTHING_FACTOR * (chunkRate - previousRate);
}
