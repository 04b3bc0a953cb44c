import { ApiError } from '@/services/api/api-error';
import { isDrawingOrPlanQuery } from '@/services/library/item-cache';
import { itemKeys } from '@/services/library/item-queries';
import {
  createCachePersistence,
  createQueryClient,
  LONG_LIST_QUERY,
  MAX_PERSISTED_EVICTABLE_COUNT,
  TRANSIENT_QUERY,
} from '@/services/storage/query-cache';

import { createFakeApi } from '../../fakes/fake-api';
import { createTestDevice } from '../../support/test-adapters';

const queryKey = ['teams'];
const TEAMS = [{ name: 'U14 Red' }];
let device;

async function startCache(userId = 'ann') {
  const queryClient = createQueryClient();
  const persistence = createCachePersistence(
    queryClient,
    device.adapters.fileStore,
    isDrawingOrPlanQuery,
  );
  await persistence.startService(userId);
  return { queryClient, persistence };
}

async function readAfterRestart(userId?: string) {
  await jest.runAllTimersAsync();
  return (await startCache(userId)).queryClient.getQueryData(queryKey);
}

function failRefetch(queryClient, status: number) {
  const queryFn = () => Promise.reject(new ApiError(status, 'failure', 'Refetch failed'));
  return queryClient.prefetchQuery({ queryKey, queryFn, retry: false });
}

beforeEach(() => {
  jest.useFakeTimers();
  device = createTestDevice(createFakeApi());
});

afterEach(() => jest.useRealTimers());

test('restores data that is a year old', async () => {
  (await startCache()).queryClient.setQueryData(queryKey, TEAMS);
  await jest.advanceTimersByTimeAsync(365 * 24 * 3_600_000);

  expect(await readAfterRestart()).toEqual(TEAMS);
});

test('keeps data whose refetch failed', async () => {
  const { queryClient } = await startCache();
  queryClient.setQueryData(queryKey, TEAMS);

  await failRefetch(queryClient, 503);

  expect(await readAfterRestart()).toEqual(TEAMS);
});

test.each([403, 404, 410])('evicts data after a %i', async (status) => {
  const { queryClient } = await startCache();
  queryClient.setQueryData(queryKey, TEAMS);

  await failRefetch(queryClient, status);

  expect(await readAfterRestart()).toBeUndefined();
});

test('does not persist a transient query', async () => {
  const { queryClient } = await startCache();

  await queryClient.prefetchQuery({
    ...TRANSIENT_QUERY,
    gcTime: Infinity,
    queryKey,
    queryFn: () => TEAMS,
  });

  expect(await readAfterRestart()).toBeUndefined();
});

test('persists only the first pages of a long list', async () => {
  const { queryClient } = await startCache();

  await queryClient.prefetchInfiniteQuery({
    ...LONG_LIST_QUERY,
    queryKey,
    queryFn: ({ pageParam }) => `page ${pageParam}`,
    initialPageParam: 1,
    getNextPageParam: (_page, pages) => pages.length + 1,
    pages: 6,
  });

  expect(await readAfterRestart()).toEqual({
    pages: ['page 1', 'page 2', 'page 3', 'page 4'],
    pageParams: [1, 2, 3, 4],
  });
});

test('over the limit, drops the oldest drawing and keeps an older playlist', async () => {
  const { queryClient } = await startCache();
  queryClient.setQueryData(itemKeys.detail('playlist'), { itemType: 'playlist' }, { updatedAt: 1 });
  for (let index = 0; index <= MAX_PERSISTED_EVICTABLE_COUNT; index += 1) {
    queryClient.setQueryData(
      itemKeys.detail(`drawing-${index}`),
      { itemType: 'drawing' },
      { updatedAt: index + 2 },
    );
  }
  await jest.runAllTimersAsync();

  const { queryClient: restartedClient } = await startCache();

  const restoredIds = ['playlist', 'drawing-0', 'drawing-1'].filter((id) =>
    restartedClient.getQueryData(itemKeys.detail(id)),
  );
  expect(restoredIds).toEqual(['playlist', 'drawing-1']);
});

test('does not rewrite the file for an invalidation', async () => {
  const { queryClient } = await startCache();
  queryClient.setQueryData(queryKey, TEAMS);
  await jest.runAllTimersAsync();
  const writeText = jest.spyOn(device.adapters.fileStore, 'writeText');

  await queryClient.invalidateQueries();
  await jest.runAllTimersAsync();

  expect(writeText).not.toHaveBeenCalled();
});

test('does not restore the cache of another user', async () => {
  (await startCache('ann')).queryClient.setQueryData(queryKey, TEAMS);

  expect(await readAfterRestart('ben')).toBeUndefined();
});

test('discards a corrupt file', async () => {
  // The library logs the failure in development.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  device.files.set('query-cache.json', '{"clientState":{"quer');

  await startCache();

  expect(device.files.size).toBe(0);
});

test('a throttled write does not recreate the file after sign-out', async () => {
  const { queryClient, persistence } = await startCache();
  queryClient.setQueryData(queryKey, []);
  await jest.advanceTimersByTimeAsync(0);
  queryClient.setQueryData(queryKey, TEAMS);

  persistence.stopService();
  await persistence.deleteUserFiles?.('ann');
  await jest.runAllTimersAsync();

  expect(device.files.size).toBe(0);
});
