import { useEffect, useState } from 'react';

/** Short enough that a countdown's seconds look evenly spaced. */
const TICK_INTERVAL_MS = 250;

/** The current time in milliseconds, refreshed while `isTicking`. */
export function useNow(isTicking: boolean): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    if (!isTicking) return undefined;
    const interval = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isTicking]);
  return nowMs;
}
