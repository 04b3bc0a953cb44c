import { and, between, desc, eq, ne, notExists, notInArray, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { users } from '../../db/schema/accounts.js';
import { messages } from '../../db/schema/chat.js';
import { items } from '../../db/schema/items.js';
import { reports, userBlocks } from '../../db/schema/moderation.js';
import { shares } from '../../db/schema/shares.js';
import { memberships } from '../../db/schema/teams.js';
import { isUnreadByMember } from '../chat/unread-counts.js';
import { isCoachMembership } from '../teams/guards.js';
import { listRecipients } from './recipients.js';
import type { PushNotification } from './relay.js';
import type { PushData } from './schemas.js';
import type { PushTrigger, TriggerOf } from './triggers.js';

async function composeForMembers(
  database: Database,
  condition: SQL | undefined,
  message: string,
  data: PushData,
): Promise<PushNotification[]> {
  const recipients = await listRecipients(database, data.teamId, condition);
  return recipients.map(({ device, teamName }) => ({ device, title: teamName, message, data }));
}

/** Each member gets the newest of the messages that they can see and have not read. */
async function composeForMessages(
  database: Database,
  { teamId, firstSequenceNumber, lastSequenceNumber }: TriggerOf<'message'>,
): Promise<PushNotification[]> {
  const unreadRows = await database
    .selectDistinctOn([memberships.userId], {
      userId: memberships.userId,
      authorName: users.displayName,
      body: messages.body,
      itemType: messages.itemType,
    })
    .from(memberships)
    .innerJoin(messages, isUnreadByMember)
    .innerJoin(users, eq(users.id, messages.authorId))
    .where(
      and(
        eq(memberships.teamId, teamId),
        eq(messages.kind, 'text'),
        between(messages.sequenceNumber, firstSequenceNumber, lastSequenceNumber),
      ),
    )
    .orderBy(memberships.userId, desc(messages.sequenceNumber));
  const unreadByUserId = new Map(unreadRows.map((row) => [row.userId, row]));

  return (await listRecipients(database, teamId)).flatMap(({ userId, device, teamName }) => {
    const unreadMessages = unreadByUserId.get(userId);
    if (!unreadMessages) return [];
    // A card grants nothing, so its title stays out of the notification.
    const message = `${unreadMessages.authorName}: ${unreadMessages.body || `Sent a ${unreadMessages.itemType}`}`;
    return { device, title: teamName, message, data: { subject: 'message', teamId } };
  });
}

async function composeForItem(
  database: Database,
  { teamId, actorId, itemId }: TriggerOf<'item'>,
): Promise<PushNotification[]> {
  const [share] = await database
    .select({
      audience: shares.audience,
      title: items.title,
      itemType: items.itemType,
      actorName: users.displayName,
    })
    .from(shares)
    .innerJoin(items, eq(items.id, shares.itemId))
    .innerJoin(users, eq(users.id, actorId))
    .where(and(eq(shares.itemId, itemId), eq(shares.teamId, teamId)));
  if (!share) return [];

  const blocksOfActor = database
    .select()
    .from(userBlocks)
    .where(and(eq(userBlocks.blockerId, memberships.userId), eq(userBlocks.blockedId, actorId)));
  return composeForMembers(
    database,
    and(
      ne(memberships.userId, actorId),
      share.audience === 'team' ? undefined : isCoachMembership,
      notExists(blocksOfActor),
    ),
    `${share.actorName} shared “${share.title}”`,
    { subject: 'item', teamId, itemId, itemType: share.itemType },
  );
}

async function composeForJoin(
  database: Database,
  { subject, teamId, userId }: TriggerOf<'join' | 'join_request'>,
): Promise<PushNotification[]> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  if (!user) return [];
  return composeForMembers(
    database,
    and(isCoachMembership, ne(memberships.userId, userId)),
    `${user.displayName} ${subject === 'join' ? 'joined the team' : 'asked to join the team'}`,
    { subject, teamId },
  );
}

/** Includes no user name, and skips a coach who wrote or reported the message. */
async function composeForReport(
  database: Database,
  { teamId, reportId }: TriggerOf<'report'>,
): Promise<PushNotification[]> {
  const [report] = await database.select().from(reports).where(eq(reports.id, reportId));
  if (!report) return [];
  const involvedIds = [report.reporterId, report.authorId].filter((id) => id !== null);
  return composeForMembers(
    database,
    and(isCoachMembership, notInArray(memberships.userId, involvedIds)),
    'A message in the chat was reported',
    { subject: 'message', teamId },
  );
}

export async function composeNotifications(
  database: Database,
  trigger: PushTrigger,
): Promise<PushNotification[]> {
  switch (trigger.subject) {
    case 'message':
      return composeForMessages(database, trigger);
    case 'event': {
      const { subject, teamId, eventId, actorId, summary } = trigger;
      const isOtherMember = ne(memberships.userId, actorId);
      return composeForMembers(database, isOtherMember, summary, { subject, teamId, eventId });
    }
    case 'item':
      return composeForItem(database, trigger);
    case 'report':
      return composeForReport(database, trigger);
    case 'join':
    case 'join_request':
      return composeForJoin(database, trigger);
  }
}
