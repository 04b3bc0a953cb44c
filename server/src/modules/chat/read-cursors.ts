import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { readCursors } from '../../db/schema/chat.js';
import { getThreadPosition } from './thread-positions.js';

export async function getReadSequenceNumber(
  executor: Executor,
  teamId: string,
  userId: string,
): Promise<number> {
  const [cursor] = await executor
    .select()
    .from(readCursors)
    .where(and(eq(readCursors.teamId, teamId), eq(readCursors.userId, userId)));
  return cursor?.sequenceNumber ?? 0;
}

/**
 * Marks the thread read up to `sequenceNumber`, or to its end without one. The cursor never moves
 * back, and never past the latest message.
 */
export async function advanceReadCursor(
  executor: Executor,
  teamId: string,
  userId: string,
  sequenceNumber = Infinity,
): Promise<void> {
  const position = await getThreadPosition(executor, teamId);
  const readNumber = Math.min(sequenceNumber, position.sequenceNumber);
  await executor
    .insert(readCursors)
    .values({ teamId, userId, sequenceNumber: readNumber })
    .onConflictDoUpdate({
      target: [readCursors.teamId, readCursors.userId],
      set: { sequenceNumber: sql`greatest(${readCursors.sequenceNumber}, ${readNumber})` },
    });
}
