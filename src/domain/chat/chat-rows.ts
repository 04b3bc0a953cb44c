import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { Message, User } from '@/contracts/api.gen';
import { formatDayLabel } from '@/domain/chat/message-text';
import {
  type DeliveryStatus,
  getDeliveryStatus,
  type OutgoingMessage,
} from '@/domain/chat/outgoing-message';

const GROUP_GAP_MINUTES = 5;

type ChatEntry = Omit<Message, 'teamId' | 'sequenceNumber'> & {
  /** False for an outgoing message, whose `id` is then its `clientId`. */
  isStored: boolean;
  status: DeliveryStatus;
  errorCode?: OutgoingMessage['errorCode'];
};

/** The flags depend only on earlier messages, so a new message changes no other row. */
export type ChatRow = ChatEntry & {
  /** Stays the same when an outgoing message is stored. */
  rowKey: string;
  isOwn: boolean;
  /** Set on the first row of a day. */
  dayLabel: string | undefined;
  startsGroup: boolean;
  startsUnread: boolean;
};

function getRowKey({ authorId, clientId }: Pick<Message, 'authorId' | 'clientId'>): string {
  return `${authorId}/${clientId}`;
}

function convertOutgoingMessage(message: OutgoingMessage, user: User): ChatEntry {
  return {
    id: message.id,
    clientId: message.id,
    kind: 'text',
    authorId: user.id,
    authorName: user.displayName,
    body: message.body,
    itemRef: message.itemRef,
    sentAt: message.createdAt,
    isDeleted: false,
    isReported: false,
    isStored: false,
    status: getDeliveryStatus(message),
    errorCode: message.errorCode,
  };
}

function continuesGroup(previous: ChatEntry, entry: ChatEntry): boolean {
  return (
    previous.kind === entry.kind &&
    previous.authorId === entry.authorId &&
    differenceInMinutes(entry.sentAt, previous.sentAt) < GROUP_GAP_MINUTES
  );
}

export function buildChatRows(
  messages: Message[],
  queue: OutgoingMessage[],
  { user, today, firstUnreadId }: { user: User; today: Date; firstUnreadId?: string },
): ChatRow[] {
  const storedKeys = new Set(messages.map(getRowKey));
  const entries: ChatEntry[] = [
    ...messages.map((message) => ({ ...message, isStored: true, status: 'sent' as const })),
    ...queue
      .map((message) => convertOutgoingMessage(message, user))
      .filter((entry) => !storedKeys.has(getRowKey(entry))),
  ];
  return entries.map((entry, index) => {
    const previous = entries[index - 1];
    const startsDay = !previous || !isSameDay(previous.sentAt, entry.sentAt);
    const startsUnread = entry.id === firstUnreadId;
    return {
      ...entry,
      rowKey: getRowKey(entry),
      isOwn: entry.authorId === user.id,
      dayLabel: startsDay ? formatDayLabel(entry.sentAt, today) : undefined,
      startsUnread,
      startsGroup: !previous || startsDay || startsUnread || !continuesGroup(previous, entry),
    };
  });
}
