import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { messages } from '../../db/schema/chat.js';
import { requireTeamCoach, requireTeamMember } from '../teams/guards.js';
import { requireMessage } from './guards.js';
import { publishSignal } from './signals.js';
import { incrementThreadCounter } from './thread-positions.js';

/** Clears a message's content and keeps its row, so that the sequence has no gap. */
export async function eraseMessage(transaction: Transaction, messageId: string): Promise<void> {
  const [message] = await transaction
    .select()
    .from(messages)
    .where(eq(messages.id, messageId))
    .for('no key update');
  if (!message || message.deletionNumber !== null) return;

  const position = await incrementThreadCounter(transaction, message.teamId, 'deletionNumber');
  await transaction
    .update(messages)
    .set({ body: '', itemType: null, itemId: null, deletionNumber: position.deletionNumber })
    .where(eq(messages.id, messageId));
  await publishSignal(transaction, { type: 'advanced', positions: [position] });
}

export async function deleteMessage(
  database: Database,
  messageId: string,
  userId: string,
): Promise<void> {
  const message = await requireMessage(database, messageId);

  const requireAccess = message.authorId === userId ? requireTeamMember : requireTeamCoach;
  await requireAccess(database, message.teamId, userId);
  await database.transaction((transaction) => eraseMessage(transaction, messageId));
}
