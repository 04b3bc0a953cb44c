import type { EventType, RsvpStatus } from '@/contracts/api.gen';

export const EVENT_TYPES = ['practice', 'game', 'meeting', 'other'] as const satisfies EventType[];

export const EVENT_TYPE_LABELS: Record<EventType, string> = {
  practice: 'Practice',
  game: 'Game',
  meeting: 'Meeting',
  other: 'Other',
};

export const EVENT_TYPE_ICONS = {
  practice: 'stopwatch-outline',
  game: 'trophy-outline',
  meeting: 'people-outline',
  other: 'flag-outline',
} as const satisfies Record<EventType, string>;

export const RSVP_STATUSES = ['yes', 'maybe', 'no'] as const satisfies RsvpStatus[];

export const ATTENDANCE_STATUSES = [...RSVP_STATUSES, 'unanswered'] as const;

export type AttendanceStatus = (typeof ATTENDANCE_STATUSES)[number];

export const ATTENDANCE_OPTIONS = {
  yes: { label: 'Going', icon: 'checkmark', tone: 'success' },
  maybe: { label: 'Maybe', icon: 'help', tone: 'warning' },
  no: { label: 'Can’t go', icon: 'close', tone: 'error' },
  unanswered: { label: 'No answer', icon: 'ellipsis-horizontal', tone: 'neutral' },
} as const satisfies Record<AttendanceStatus, object>;

/** In ISO order, so a weekday's number is its index plus 1. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;
