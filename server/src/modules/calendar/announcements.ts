import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import type { Transaction } from '../../db/client.js';
import type { EventRow } from '../../db/schema/calendar.js';
import type { TeamRow } from '../../db/schema/teams.js';
import { postNotice } from '../chat/notices.js';
import { enqueuePush } from '../notifications/push-job.js';

const NOTICE_WINDOW_DAYS = 7;

interface AnnouncedChange {
  previous: EventRow;
  /** Undefined when the event was deleted. */
  current?: EventRow;
}

function formatTime(time: Date, timeZone: string, reference?: Date): string {
  const options = { in: tz(timeZone) };
  const hasReferenceDay = reference !== undefined && isSameDay(time, reference, options);
  return format(time, hasReferenceDay ? 'p' : "EEE d MMM 'at' p", options);
}

/** Returns undefined for a change that does not affect where people have to be, or when. */
function describeChange(
  { previous, current }: AnnouncedChange,
  timeZone: string,
): string | undefined {
  const subject = `${previous.title} on ${formatTime(previous.startsAt, timeZone)}`;
  if (!current || current.isCancelled) {
    return previous.isCancelled ? undefined : `${subject} is cancelled.`;
  }

  const { startsAt, endsAt, location } = current;
  const hasMoved = startsAt.getTime() !== previous.startsAt.getTime();
  const phrases = [
    previous.isCancelled && 'is back on',
    hasMoved && `has moved to ${formatTime(startsAt, timeZone, previous.startsAt)}`,
    !hasMoved &&
      endsAt.getTime() !== previous.endsAt.getTime() &&
      `now runs until ${formatTime(endsAt, timeZone, startsAt)}`,
    location !== previous.location && location && `is now at ${location}`,
  ].filter(Boolean);
  return phrases.length > 0 ? `${subject} ${phrases.join(' and ')}.` : undefined;
}

function hasStartBefore({ previous, current }: AnnouncedChange, limit: Date, now: Date): boolean {
  return [previous, current].some((event) => event && event.endsAt > now && event.startsAt < limit);
}

/**
 * Notifies the team of one edit, however many events of a series it touched: by push, and in the
 * chat when the event is near, which also reaches people who get no push.
 */
export async function announceEventChanges(
  transaction: Transaction,
  team: TeamRow,
  actorId: string,
  changes: AnnouncedChange[],
): Promise<void> {
  const now = new Date();
  const [firstChange, ...laterChanges] = changes
    .filter(({ previous, current = previous }) => previous.endsAt > now || current.endsAt > now)
    .map((change) => ({ ...change, description: describeChange(change, team.timeZone) }))
    .filter(({ description }) => description !== undefined)
    .sort(
      (first, second) => first.previous.startsAt.getTime() - second.previous.startsAt.getTime(),
    );
  if (!firstChange) return;

  const laterEvents =
    laterChanges.length === 1 ? 'the next one' : `the ${laterChanges.length} after it`;
  const summary = `${firstChange.description}${laterChanges.length > 0 ? ` The same goes for ${laterEvents}.` : ''}`;
  const teamId = team.id;
  const eventId = firstChange.current?.id;
  await enqueuePush(transaction, { subject: 'event', teamId, actorId, eventId, summary });
  if (hasStartBefore(firstChange, addDays(now, NOTICE_WINDOW_DAYS), now)) {
    await postNotice(transaction, { teamId, authorId: actorId, body: summary });
  }
}
