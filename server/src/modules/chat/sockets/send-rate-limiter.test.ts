import { describe, expect, test } from 'vitest';
import { SendRateLimiter } from './send-rate-limiter.js';

function reserveDelays(
  limiter: SendRateLimiter,
  userId: string,
  messageCount: number,
  now: number,
) {
  return Array.from({ length: messageCount }, () => limiter.reserveDelayMs(userId, now));
}

describe('SendRateLimiter', () => {
  test('passes a full minute of messages at once, then spaces out the rest', () => {
    expect(reserveDelays(new SendRateLimiter(3), 'a', 5, 0)).toEqual([0, 0, 0, 20_000, 40_000]);
  });

  test('counts each account separately', () => {
    const limiter = new SendRateLimiter(3);
    reserveDelays(limiter, 'a', 5, 0);
    expect(limiter.reserveDelayMs('b', 0)).toBe(0);
  });

  test('restores the allowance as time passes', () => {
    const limiter = new SendRateLimiter(3);
    reserveDelays(limiter, 'a', 3, 0);
    expect(reserveDelays(limiter, 'a', 2, 20_000)).toEqual([0, 20_000]);
  });

  test('keeps the delay of an active account when idle accounts are removed', () => {
    const limiter = new SendRateLimiter(3);
    reserveDelays(limiter, 'a', 3, 0);
    limiter.removeIdleAccounts(1);
    expect(limiter.reserveDelayMs('a', 0)).toBe(20_000);
  });
});
