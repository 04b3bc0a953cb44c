import { eq, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.js';
import { getFirstRow } from '../../db/rows.js';
import { chatThreads } from '../../db/schema/chat.js';

/** The numbers of a team's latest message and latest deletion. */
export type ThreadPosition = typeof chatThreads.$inferSelect;

/** A team's counters that have grown. An omitted counter has not changed. */
export type ThreadAdvance = Pick<ThreadPosition, 'teamId'> & Partial<ThreadPosition>;

export async function getThreadPosition(
  executor: Executor,
  teamId: string,
): Promise<ThreadPosition> {
  const [position] = await executor
    .select()
    .from(chatThreads)
    .where(eq(chatThreads.teamId, teamId));
  return position ?? { teamId, sequenceNumber: 0, deletionNumber: 0 };
}

/** Takes the next number and locks the thread until the transaction ends. */
export async function incrementThreadCounter(
  transaction: Transaction,
  teamId: string,
  counter: 'sequenceNumber' | 'deletionNumber',
): Promise<ThreadPosition> {
  return getFirstRow(
    await transaction
      .insert(chatThreads)
      .values({ teamId, [counter]: 1 })
      .onConflictDoUpdate({
        target: chatThreads.teamId,
        set: { [counter]: sql`${chatThreads[counter]} + 1` },
      })
      .returning(),
  );
}
