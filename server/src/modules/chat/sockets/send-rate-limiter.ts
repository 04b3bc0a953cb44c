const WINDOW_MS = 60_000;

/**
 * Spaces out each account's messages with the generic cell rate algorithm. It returns a delay
 * instead of refusing, because refusing one message of a queue would reorder the rest.
 */
export class SendRateLimiter {
  /** Per account, the time at which its full allowance is available again. */
  private readonly resetTimes = new Map<string, number>();
  private readonly intervalMs: number;

  constructor(messagesPerMinute: number) {
    this.intervalMs = WINDOW_MS / messagesPerMinute;
  }

  /** Reserves one message for `userId` and returns how long it must wait, in milliseconds. */
  reserveDelayMs(userId: string, now: number): number {
    const resetTime = Math.max(this.resetTimes.get(userId) ?? now, now) + this.intervalMs;
    this.resetTimes.set(userId, resetTime);
    return Math.max(0, Math.round(resetTime - WINDOW_MS - now));
  }

  removeIdleAccounts(now: number): void {
    for (const [userId, resetTime] of this.resetTimes) {
      if (resetTime <= now) this.resetTimes.delete(userId);
    }
  }
}
