import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../db/client.js';
import { messages } from '../../db/schema/chat.js';
import { publishSignal } from './signals.js';
import { incrementThreadCounter } from './thread-positions.js';

/** Posts `body` in the team's chat when the caller's transaction commits. */
export async function postNotice(
  transaction: Transaction,
  notice: { teamId: string; authorId: string; body: string },
): Promise<void> {
  const position = await incrementThreadCounter(transaction, notice.teamId, 'sequenceNumber');
  await transaction.insert(messages).values({
    ...notice,
    kind: 'notice',
    clientId: randomUUID(),
    sequenceNumber: position.sequenceNumber,
  });
  await publishSignal(transaction, { type: 'advanced', positions: [position] });
}
