import { isEqual } from 'date-fns/isEqual';
import type { EventRow } from '../../db/schema/calendar.js';
import { createValidationError } from '../../lib/api-error.js';
import type { EventBody } from './schemas.js';
import { type EventTimes, rescheduleOccurrence } from './series.js';
import { parseDateTime } from './wall-clock.js';

const DETAIL_KEYS = ['title', 'type', 'location', 'notes', 'planId', 'isCancelled'] as const;

type EventFields = EventTimes & Pick<EventRow, (typeof DETAIL_KEYS)[number]>;

export function parseEventFields(body: EventBody, timeZone: string): EventFields {
  const startsAt = parseDateTime(body.startsAt, timeZone);
  const endsAt = parseDateTime(body.endsAt, timeZone);
  if (endsAt <= startsAt) throw createValidationError('endsAt', 'must be after startsAt');

  return {
    title: body.title,
    type: body.type,
    startsAt,
    endsAt,
    location: body.location || null,
    notes: body.notes || null,
    planId: body.planId ?? null,
    isCancelled: body.isCancelled ?? false,
  };
}

function hasTimeChanged(previous: EventTimes, current: EventTimes): boolean {
  return !isEqual(previous.startsAt, current.startsAt) || !isEqual(previous.endsAt, current.endsAt);
}

/**
 * Applies to a later occurrence only what the edit from `previous` to `current` changed, so that
 * the occurrence keeps its own plan, location or cancellation.
 */
export function applySeriesEdit(
  occurrence: EventRow,
  previous: EventFields,
  current: EventFields,
  timeZone: string,
): EventRow {
  const changedKeys = DETAIL_KEYS.filter((key) => previous[key] !== current[key]);
  return {
    ...occurrence,
    ...Object.fromEntries(changedKeys.map((key) => [key, current[key]])),
    ...(hasTimeChanged(previous, current) &&
      rescheduleOccurrence(occurrence, previous, current, timeZone)),
  };
}
