import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { messages } from '../../db/schema/chat.js';
import { ApiError } from '../../lib/api-error.js';

export async function requireMessage(
  executor: Executor,
  messageId: string,
): Promise<typeof messages.$inferSelect> {
  const [message] = await executor.select().from(messages).where(eq(messages.id, messageId));
  if (!message) throw new ApiError('not_found', `Message ${messageId} does not exist`);
  return message;
}
