import type { QueryClient, QueryFunctionContext } from '@tanstack/react-query';

import type { Message, MessagePage, operations } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import {
  appendMessage,
  createThread,
  mergeCatchUpPage,
  prependOlderPage,
  type Thread,
  trimThread,
} from '@/domain/chat/thread';
import type { Api } from '@/services/api/create-api';
import { unwrap } from '@/services/api/unwrap';

/** A catch-up reads these again, because no frame carries a changed author name. */
const RECENT_MESSAGE_COUNT = 50;

type MessageQuery = operations['listMessages']['parameters']['query'];

/** A team's thread in the query cache, and the requests that keep it current. */
export interface ThreadCache {
  queryOptions: {
    queryKey: string[];
    queryFn: (context: Pick<QueryFunctionContext, 'signal'>) => Promise<Thread>;
  };
  get(): Thread | undefined;
  update(change: (thread: Thread) => Thread): void;
  /** Adds the message of a frame, and drops the oldest beyond one page unless history is retained. */
  addMessage(message: Message): void;
  /** Keeps loaded history in memory until the returned function is called. */
  retainHistory(): () => void;
  /** Fetches what was missed. Never rejects: the query holds the error. */
  catchUp(): Promise<void>;
  loadOlderMessages(): Promise<void>;
  markRead(): void;
}

export function getThreadKey(teamId: string): string[] {
  return ['chat', teamId];
}

export function createThreadCache(api: Api, queryClient: QueryClient, teamId: string): ThreadCache {
  const queryKey = getThreadKey(teamId);
  const path = { id: teamId };
  let runningCatchUp: Promise<void> | undefined;
  let isCatchUpRequested = false;
  let isHistoryRetained = false;

  function get(): Thread | undefined {
    return queryClient.getQueryData<Thread>(queryKey);
  }

  function update(change: (thread: Thread) => Thread): void {
    queryClient.setQueryData<Thread>(queryKey, (thread) => thread && change(thread));
  }

  function fetchPage(query: MessageQuery, signal?: AbortSignal): Promise<MessagePage> {
    const params = { path, query: { limit: LIMITS.pageMaxSize, ...query } };
    return unwrap(api.GET('/teams/{id}/messages', { params, signal }));
  }

  function saveReadCursor(sequenceNumber: number): void {
    // If this fails, the next catch-up finds the server's cursor behind and saves it again.
    api
      .PUT('/teams/{id}/read-cursor', { params: { path }, body: { sequenceNumber } })
      .catch(() => undefined);
  }

  async function fetchThread(signal: AbortSignal): Promise<Thread> {
    const cached = get();
    if (!cached) return createThread(await fetchPage({}, signal));

    const after = Math.max(0, cached.sequenceNumber - RECENT_MESSAGE_COUNT);
    const page = await fetchPage({ after, afterDeletion: cached.deletionNumber }, signal);
    // A server that is behind was restored from a backup, which invalidates the cached numbers.
    if (page.latestSequenceNumber < cached.sequenceNumber) {
      return createThread(await fetchPage({}, signal));
    }
    const readSequenceNumber = Math.max(cached.readSequenceNumber, page.readSequenceNumber);
    if (readSequenceNumber > page.readSequenceNumber) saveReadCursor(readSequenceNumber);
    if (page.nextCursor === null) return mergeCatchUpPage(get() ?? cached, after, page);
    // After a long absence, start again from the newest page; scrolling up loads the rest.
    return { ...createThread(await fetchPage({}, signal)), readSequenceNumber };
  }

  const queryOptions: ThreadCache['queryOptions'] = {
    queryKey,
    queryFn: ({ signal }) => fetchThread(signal),
  };

  /** A request that began earlier can have missed the cause, so each call gets a later one. */
  async function runCatchUps(): Promise<void> {
    while (isCatchUpRequested) {
      isCatchUpRequested = false;
      if (queryClient.isFetching({ queryKey }) > 0) await queryClient.prefetchQuery(queryOptions);
      await queryClient.prefetchQuery(queryOptions);
    }
    runningCatchUp = undefined;
  }

  return {
    queryOptions,
    get,
    update,
    addMessage(message) {
      const maxCount = isHistoryRetained ? Infinity : LIMITS.pageMaxSize;
      update((thread) => trimThread(appendMessage(thread, message), maxCount));
    },
    retainHistory() {
      isHistoryRetained = true;
      return () => {
        isHistoryRetained = false;
        update((thread) => {
          const hasUnread = thread.readSequenceNumber < thread.sequenceNumber;
          return trimThread(thread, hasUnread ? LIMITS.pageMaxSize : RECENT_MESSAGE_COUNT);
        });
      };
    },
    catchUp() {
      isCatchUpRequested = true;
      return (runningCatchUp ??= runCatchUps());
    },
    async loadOlderMessages() {
      const before = get()?.messages[0]?.sequenceNumber;
      if (before === undefined) return;
      const page = await fetchPage({ before });
      update((thread) => prependOlderPage(thread, before, page));
    },
    markRead() {
      const { sequenceNumber = 0, readSequenceNumber = 0 } = get() ?? {};
      if (readSequenceNumber >= sequenceNumber) return;
      update((thread) => ({ ...thread, readSequenceNumber: sequenceNumber }));
      saveReadCursor(sequenceNumber);
    },
  };
}
