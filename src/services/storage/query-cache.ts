import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  type InfiniteData,
  QueryCache,
  type QueryCacheNotifyEvent,
  QueryClient,
} from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import type { UserScopedService } from '@/services/account/user-scoped-service';
import { isTransientError, isUnavailableError } from '@/services/api/api-error';
import type { FileStore } from '@/types/adapters';

const CACHE_FILE_NAME = 'query-cache.json';
/** Increment when a response changes in a way that older cached data would break a screen. */
const CACHE_FORMAT_VERSION = 1;
export const PERSISTED_PAGE_COUNT = 4;
export const MAX_PERSISTED_EVICTABLE_COUNT = 200;
const MAX_RETRY_COUNT = 1;

/** Query options for results that are not persisted, such as those of a search. */
export const TRANSIENT_QUERY = { gcTime: 60_000, meta: { isTransient: true } } as const;

/** Options for an infinite query of which only the first pages are persisted. */
export const LONG_LIST_QUERY = { meta: { isLongList: true } } as const;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (isUnavailableError(error)) query.setState({ data: undefined, dataUpdatedAt: 0 });
      },
    }),
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // Offline, a mutation fails at once with a message instead of pausing behind a spinner.
      mutations: { networkMode: 'always', gcTime: 0 },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
}

function truncatePages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return {
    pages: pages.slice(0, PERSISTED_PAGE_COUNT),
    pageParams: pageParams.slice(0, PERSISTED_PAGE_COUNT),
  };
}

type PersistedQuery = PersistedClient['clientState']['queries'][number];
/** Selects the results of which only the most recently fetched are persisted. */
type IsEvictable = (query: PersistedQuery) => boolean;

/** The file is parsed at launch and rewritten on the JS thread, so it must not grow with use. */
function dropOldestQueries(queries: PersistedQuery[], isEvictable: IsEvictable): PersistedQuery[] {
  const evictedQueries = new Set(
    queries
      .filter(isEvictable)
      .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
      .slice(MAX_PERSISTED_EVICTABLE_COUNT),
  );
  return queries.filter((query) => !evictedQueries.has(query));
}

/** Saving walks the whole cache, and one invalidation emits an event for each query in it. */
function changesPersistedData(event: QueryCacheNotifyEvent): boolean {
  if (event.query.meta?.isTransient) return false;
  if (event.type === 'updated') return ['success', 'setState'].includes(event.action.type);
  return event.type === 'removed';
}

/** An Error does not survive JSON, so data whose last refetch failed is stored as a success. */
function serializeCache(cache: PersistedClient, isEvictable: IsEvictable): string {
  const queries = dropOldestQueries(cache.clientState.queries, isEvictable).map((query) => ({
    ...query,
    state: {
      ...query.state,
      data: query.meta?.isLongList
        ? truncatePages(query.state.data as InfiniteData<unknown>)
        : query.state.data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  }));
  return JSON.stringify({ ...cache, clientState: { mutations: [], queries } });
}

/** Keeps the signed-in user's query results in a file. */
export function createCachePersistence(
  queryClient: QueryClient,
  fileStore: FileStore,
  isEvictable: IsEvictable,
): UserScopedService {
  let stopPersisting: (() => void) | undefined;

  return {
    async startService(userId) {
      let isStopped = false;
      const persister = createAsyncStoragePersister({
        key: CACHE_FILE_NAME,
        serialize: (cache) => serializeCache(cache, isEvictable),
        storage: {
          getItem: fileStore.readText,
          removeItem: fileStore.removeFile,
          // Writes are throttled, so one can run after sign-out deleted the file.
          setItem: async (key, text) => (isStopped ? undefined : fileStore.writeText(key, text)),
        },
      });
      const options = { queryClient, persister, buster: `${CACHE_FORMAT_VERSION}:${userId}` };

      // The library deletes a corrupt file and rethrows. The app then starts with an empty cache.
      await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() =>
        queryClient.clear(),
      );
      const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
        if (!changesPersistedData(event)) return;
        void persistQueryClientSave({
          ...options,
          dehydrateOptions: {
            shouldDehydrateQuery: ({ state, meta }) =>
              state.data !== undefined && !meta?.isTransient,
          },
        });
      });
      stopPersisting = () => {
        isStopped = true;
        unsubscribe();
      };
    },
    stopService() {
      stopPersisting?.();
      queryClient.clear();
    },
    deleteUserFiles: () => fileStore.removeFile(CACHE_FILE_NAME),
  };
}
