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
  getThread(): Thread | undefined;
  updateThread(changeThread: (thread: Thread) => Thread): void;
  /** Adds the message of a frame, and drops the oldest beyond one page unless history is retained. */
  addMessage(message: Message): void;
  /** Keeps loaded history in memory until the returned function is called. */
  retainHistory(): () => void;
  /** Fetches what was missed. Never rejects: the query holds the error. */
  fetchMissedMessages(): Promise<void>;
  loadOlderMessages(): Promise<void>;
  markThreadRead(): void;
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

  function getThread(): Thread | undefined {
    return queryClient.getQueryData<Thread>(queryKey);
  }

  function updateThread(changeThread: (thread: Thread) => Thread): void {
    queryClient.setQueryData<Thread>(queryKey, (thread) => thread && changeThread(thread));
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
    const cachedThread = getThread();
    if (!cachedThread) return createThread(await fetchPage({}, signal));

    const afterNumber = Math.max(0, cachedThread.sequenceNumber - RECENT_MESSAGE_COUNT);
    const page = await fetchPage(
      { after: afterNumber, afterDeletion: cachedThread.deletionNumber },
      signal,
    );
    // A server that is behind was restored from a backup, which invalidates the cached numbers.
    if (page.latestSequenceNumber < cachedThread.sequenceNumber) {
      return createThread(await fetchPage({}, signal));
    }
    const readSequenceNumber = Math.max(cachedThread.readSequenceNumber, page.readSequenceNumber);
    if (readSequenceNumber > page.readSequenceNumber) saveReadCursor(readSequenceNumber);
    if (page.nextCursor === null)
      return mergeCatchUpPage(getThread() ?? cachedThread, afterNumber, page);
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
    getThread,
    updateThread,
    addMessage(message) {
      const maxCount = isHistoryRetained ? Infinity : LIMITS.pageMaxSize;
      updateThread((thread) => trimThread(appendMessage(thread, message), maxCount));
    },
    retainHistory() {
      isHistoryRetained = true;
      return () => {
        isHistoryRetained = false;
        updateThread((thread) => {
          const hasUnread = thread.readSequenceNumber < thread.sequenceNumber;
          return trimThread(thread, hasUnread ? LIMITS.pageMaxSize : RECENT_MESSAGE_COUNT);
        });
      };
    },
    fetchMissedMessages() {
      isCatchUpRequested = true;
      return (runningCatchUp ??= runCatchUps());
    },
    async loadOlderMessages() {
      const beforeNumber = getThread()?.messages[0]?.sequenceNumber;
      if (beforeNumber === undefined) return;
      const page = await fetchPage({ before: beforeNumber });
      updateThread((thread) => prependOlderPage(thread, beforeNumber, page));
    },
    markThreadRead() {
      const { sequenceNumber = 0, readSequenceNumber = 0 } = getThread() ?? {};
      if (readSequenceNumber >= sequenceNumber) return;
      updateThread((thread) => ({ ...thread, readSequenceNumber: sequenceNumber }));
      saveReadCursor(sequenceNumber);
    },
  };
}
