import { z } from 'zod';

import { zItemRef, zMessageErrorFrame } from '@/contracts/zod.gen';

/** A message that the user has sent and that is not in their thread yet. */
export const outgoingMessageSchema = z.object({
  /** The `clientId`, which makes a resend idempotent. */
  id: z.string(),
  teamId: z.string(),
  /** Orders the queue. The phone's clock can move backwards, so `createdAt` cannot. */
  queueIndex: z.int(),
  createdAt: z.string(),
  body: z.string(),
  itemRef: zItemRef.nullable(),
  /** Set by the server's acknowledgement. */
  sequenceNumber: z.int().optional(),
  /** Set by the server's refusal. */
  errorCode: zMessageErrorFrame.shape.code.optional(),
});

export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;
export type MessageContent = Pick<OutgoingMessage, 'body' | 'itemRef'>;
export type DeliveryStatus = 'pending' | 'sent' | 'refused';

export function getDeliveryStatus({ sequenceNumber, errorCode }: OutgoingMessage): DeliveryStatus {
  if (errorCode) return 'refused';
  return sequenceNumber === undefined ? 'pending' : 'sent';
}

/** A team's outgoing messages, in the order they were written. */
export function selectTeamQueue(messages: OutgoingMessage[], teamId: string): OutgoingMessage[] {
  return messages
    .filter((message) => message.teamId === teamId)
    .sort((first, second) => first.queueIndex - second.queueIndex);
}
