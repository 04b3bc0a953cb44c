import { addDays } from 'date-fns/addDays';

import { ATTENDANCE_STATUSES, type AttendanceStatus } from '@/constants/calendar';
import type { CalendarEvent, Rsvp } from '@/contracts/api.gen';
import { hasEnded } from '@/domain/calendar/event-days';
import { NO_BREAK_SPACE } from '@/domain/calendar/wall-clock';
import { isTeamCoach } from '@/domain/teams/roles';

type RsvpCounts = CalendarEvent['rsvpCounts'];

const ANSWER_PROMPT_DAYS = 7;
const MAX_LISTED_NAME_COUNT = 5;

const COUNT_SUFFIXES: Record<AttendanceStatus, string> = {
  yes: 'going',
  maybe: 'maybe',
  no: 'can’t go',
  unanswered: 'no answer',
};

export function acceptsAnswers(event: CalendarEvent, now: Date): boolean {
  return !event.isCancelled && !hasEnded(event, now);
}

/** True for a near event that the user has not answered. */
export function isAnswerDue(event: CalendarEvent, now: Date): boolean {
  const isNear = new Date(event.startsAt) < addDays(now, ANSWER_PROMPT_DAYS);
  return isNear && event.rsvpStatus === null && acceptsAnswers(event, now);
}

export function countPlayers(counts: RsvpCounts): number {
  return ATTENDANCE_STATUSES.reduce((total, status) => total + counts[status], 0);
}

/** For example "9 going · 1 maybe · 4 no answer", which wraps only between the counts. */
export function describeAttendance(counts: RsvpCounts): string {
  return ATTENDANCE_STATUSES.filter((status) => counts[status] > 0)
    .map((status) => `${counts[status]} ${COUNT_SUFFIXES[status]}`.replaceAll(' ', NO_BREAK_SPACE))
    .join(' · ');
}

export function getAttendanceStatus({ status }: Rsvp): AttendanceStatus {
  return status ?? 'unanswered';
}

/** The players, by name; only those with `status` when it is given. */
export function listPlayerRsvps(rsvps: readonly Rsvp[], status?: AttendanceStatus): Rsvp[] {
  return rsvps
    .filter((rsvp) => !isTeamCoach(rsvp) && (!status || getAttendanceStatus(rsvp) === status))
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
}

export function describeNames(rsvps: readonly Rsvp[]): string {
  const names = rsvps.slice(0, MAX_LISTED_NAME_COUNT).map(({ displayName }) => displayName);
  const omittedCount = rsvps.length - names.length;
  return `${names.join(', ')}${omittedCount > 0 ? ` and ${omittedCount} more` : ''}`;
}
