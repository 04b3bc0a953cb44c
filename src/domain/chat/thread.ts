import type { Message, MessagePage } from '@/contracts/api.gen';

/** The newest messages of a team's chat, as far back as they have been loaded. */
export interface Thread {
  /** Oldest first. Numbers can be missing: the server leaves out what this reader has hidden. */
  messages: Message[];
  /** Every message up to this number has been received. */
  sequenceNumber: number;
  /** Every deletion up to this number has been applied. */
  deletionNumber: number;
  readSequenceNumber: number;
  hasOlderMessages: boolean;
}

export function createThread(newestPage: MessagePage): Thread {
  return {
    messages: newestPage.data,
    sequenceNumber: newestPage.latestSequenceNumber,
    deletionNumber: newestPage.latestDeletionNumber,
    readSequenceNumber: newestPage.readSequenceNumber,
    hasOlderMessages: newestPage.nextCursor !== null,
  };
}

/** Appends the next message. Any other is left out: it is a duplicate, or it follows a gap. */
export function appendMessage(thread: Thread, message: Message): Thread {
  if (message.sequenceNumber !== thread.sequenceNumber + 1) return thread;
  return {
    ...thread,
    messages: [...thread.messages, message],
    sequenceNumber: message.sequenceNumber,
  };
}

export function markMessagesDeleted(thread: Thread, messageIds: readonly string[]): Thread {
  const deletedIds = new Set(messageIds);
  const messages = thread.messages.map((message) =>
    deletedIds.has(message.id) && !message.isDeleted
      ? { ...message, body: '', itemRef: null, isDeleted: true, isReported: false }
      : message,
  );
  return { ...thread, messages };
}

export function applyDeletion(thread: Thread, messageId: string, deletionNumber: number): Thread {
  const isNextDeletion = deletionNumber === thread.deletionNumber + 1;
  return {
    ...markMessagesDeleted(thread, [messageId]),
    deletionNumber: isNextDeletion ? deletionNumber : thread.deletionNumber,
  };
}

/**
 * Replaces the messages after `afterNumber` with the last page of the server's history, and keeps what
 * the socket delivered while that page was in transit. Earlier messages get current report flags.
 */
export function mergeCatchUpPage(thread: Thread, afterNumber: number, page: MessagePage): Thread {
  const reportedIds = new Set(page.reportedIds);
  const messages = [
    ...thread.messages
      .filter((message) => message.sequenceNumber <= afterNumber)
      .map((message) => ({ ...message, isReported: reportedIds.has(message.id) })),
    ...page.data,
    ...thread.messages.filter((message) => message.sequenceNumber > page.latestSequenceNumber),
  ];
  const cachedDeletedIds = thread.messages.filter(({ isDeleted }) => isDeleted).map(({ id }) => id);
  return markMessagesDeleted(
    {
      messages,
      sequenceNumber: Math.max(thread.sequenceNumber, page.latestSequenceNumber),
      deletionNumber: Math.max(thread.deletionNumber, page.latestDeletionNumber),
      readSequenceNumber: Math.max(thread.readSequenceNumber, page.readSequenceNumber),
      hasOlderMessages: thread.hasOlderMessages,
    },
    [...cachedDeletedIds, ...page.deletedIds],
  );
}

/** Prepends the page that was requested with `beforeNumber`, unless the thread has changed its start. */
export function prependOlderPage(thread: Thread, beforeNumber: number, page: MessagePage): Thread {
  if (thread.messages[0]?.sequenceNumber !== beforeNumber) return thread;
  return {
    ...thread,
    messages: [...page.data, ...thread.messages],
    hasOlderMessages: page.nextCursor !== null,
  };
}

export function trimThread(thread: Thread, messageCount: number): Thread {
  if (thread.messages.length <= messageCount) return thread;
  return { ...thread, messages: thread.messages.slice(-messageCount), hasOlderMessages: true };
}

export function listUnreadMessages(thread: Thread, userId: string): Message[] {
  return thread.messages.filter(
    ({ sequenceNumber, authorId, isDeleted }) =>
      sequenceNumber > thread.readSequenceNumber && authorId !== userId && !isDeleted,
  );
}
