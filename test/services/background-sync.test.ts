import { createBackgroundSync } from '@/services/background-sync';

const send = jest.fn();
let sync;

async function listRetryDelays(retryCount) {
  const delays: number[] = [];
  while (delays.length < retryCount) {
    const scheduledAt = jest.now();
    await jest.advanceTimersToNextTimerAsync();
    delays.push(jest.now() - scheduledAt);
  }
  return delays;
}

beforeEach(async () => {
  jest.useFakeTimers();
  send.mockRejectedValue(new Error('HTTP 503'));
  sync = createBackgroundSync(send, { firstDelayMs: 1000, maxDelayMs: 3000 });
  sync.startSync();
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  sync.stopSync();
  jest.useRealTimers();
});

test('doubles the retry delay up to the maximum', async () => {
  expect(await listRetryDelays(4)).toEqual([1000, 2000, 3000, 3000]);
});

test('resets the retry delay after a success', async () => {
  send.mockResolvedValueOnce(undefined);
  await sync.runSync();

  await sync.runSync();

  expect(await listRetryDelays(1)).toEqual([1000]);
});

test('schedules no retry for a run that fails after stop', async () => {
  const run = sync.runSync();
  sync.stopSync();
  await run;

  expect(jest.getTimerCount()).toBe(0);
});
