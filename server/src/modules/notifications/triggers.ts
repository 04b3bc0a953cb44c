/**
 * The cause of a notification. A job composes it later, so recipients and content follow the
 * access rules at the time of sending.
 */
export type PushTrigger = { teamId: string } & (
  | { subject: 'message'; firstSequenceNumber: number; lastSequenceNumber: number }
  | { subject: 'event'; actorId: string; eventId?: string; summary: string }
  | { subject: 'item'; actorId: string; itemId: string }
  | { subject: 'report'; reportId: string }
  | { subject: 'join' | 'join_request'; userId: string }
);

export type TriggerOf<Subject> = PushTrigger & { subject: Subject };
