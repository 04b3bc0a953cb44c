const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];

/** Binary units, as the limits are: 2 GiB reads "2 GB". */
export function formatBytes(byteCount: number): string {
  let value = Math.ceil(byteCount / 1024);
  let unitIndex = 0;
  while (value >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1024;
    unitIndex += 1;
  }
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

export function formatTimeLeft(remainingSeconds: number): string {
  if (remainingSeconds < 60) return 'under 1 min left';
  const minutes = Math.round(remainingSeconds / 60);
  return minutes < 60
    ? `${minutes} min left`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min left`;
}
