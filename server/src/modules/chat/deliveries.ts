import { and, eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { users } from '../../db/schema/accounts.js';
import { messages } from '../../db/schema/chat.js';
import { messageColumns, type DeliveryRow } from './message-rows.js';
import { blockerIds } from './visibility.js';

const DELIVERY_BATCH_SIZE = 100;

export interface Deletion {
  id: string;
  sequenceNumber: number;
  deletionNumber: number;
}

export async function listDeletions(
  database: Database,
  teamId: string,
  afterDeletion: number,
): Promise<Deletion[]> {
  return database
    .select({
      id: messages.id,
      sequenceNumber: messages.sequenceNumber,
      deletionNumber: sql<number>`${messages.deletionNumber}`,
    })
    .from(messages)
    .where(and(eq(messages.teamId, teamId), gt(messages.deletionNumber, afterDeletion)))
    .orderBy(messages.deletionNumber);
}

/** The next batch of messages that this process has not yet delivered to its sockets. */
export async function listDeliveries(
  database: Database,
  teamId: string,
  afterNumber: number,
): Promise<DeliveryRow[]> {
  return database
    .select({ ...messageColumns, blockerIds })
    .from(messages)
    .leftJoin(users, eq(users.id, messages.authorId))
    .where(and(eq(messages.teamId, teamId), gt(messages.sequenceNumber, afterNumber)))
    .orderBy(messages.sequenceNumber)
    .limit(DELIVERY_BATCH_SIZE);
}
