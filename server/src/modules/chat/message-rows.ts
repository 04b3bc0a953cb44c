import { getTableColumns } from 'drizzle-orm';
import { users } from '../../db/schema/accounts.js';
import { messages } from '../../db/schema/chat.js';
import type { Message } from './schemas.js';

/** Select these from `messages` left-joined with its author in `users`. */
export const messageColumns = { ...getTableColumns(messages), authorName: users.displayName };

export type MessageRow = typeof messages.$inferSelect & {
  authorName: string | null;
  isReported?: boolean;
};

/** A new message, with the users whose sockets must not receive it. */
export type DeliveryRow = MessageRow & { blockerIds: string[] };

export function convertToMessage(row: MessageRow): Message {
  const { itemType, itemId } = row;
  return {
    id: row.id,
    teamId: row.teamId,
    clientId: row.clientId,
    sequenceNumber: row.sequenceNumber,
    kind: row.kind,
    authorId: row.authorId,
    authorName: row.authorName ?? 'Deleted user',
    body: row.body,
    itemRef: itemType && itemId ? { itemType, itemId } : null,
    sentAt: row.sentAt.toISOString(),
    isDeleted: row.deletionNumber !== null,
    isReported: row.isReported ?? false,
  };
}
