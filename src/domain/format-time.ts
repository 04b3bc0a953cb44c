import { format } from 'date-fns/format';

import { formatClockTime, toLocalTime } from '@/domain/calendar/wall-clock';

/** The day of an ISO `instant` in the device's time zone, as in "2 Mar 2027". */
export function formatDate(instant: string): string {
  return format(instant, 'd MMM yyyy');
}

/** The time of `instant` (ISO text or epoch milliseconds) in the device's time zone and locale. */
export function formatTimeOfDay(instant: string | number): string {
  return formatClockTime(toLocalTime(new Date(instant)));
}

export function formatDateTime(instant: string): string {
  return `${formatDate(instant)}, ${formatTimeOfDay(instant)}`;
}

/** Minutes and seconds, as in "0:20" and "60:00". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
