import { z } from 'zod';

import { EVENT_TYPE_LABELS, EVENT_TYPES } from '@/constants/calendar';
import type { CalendarEvent, CreateEventBodyInput, EventBodyInput } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { getDay, getWeekday, shiftDay, shiftLocalTime } from '@/domain/calendar/wall-clock';
import { foldText } from '@/domain/fold-text';
import { createTextSchema } from '@/domain/text-schema';

const DEFAULT_START_TIME = '18:00';
const DEFAULT_DURATION_MINUTES = 90;
const DEFAULT_SERIES_DAYS = 12 * 7;
const MAX_LOCATION_SUGGESTION_COUNT = 5;
const DETAIL_KEYS = ['title', 'type', 'location', 'notes', 'planId'] as const;

interface SeriesValues {
  startsAt: string;
  weekdays: number[];
  until: string;
}

const localTimeSchema = z.string().regex(/^2[01]\d\d-/, 'Choose a year from 2000 to 2199');

/** The days on which a series has an event. Stops at one more than a series may have. */
export function listSeriesDays({ startsAt, weekdays, until }: SeriesValues): string[] {
  const days: string[] = [];
  if (weekdays.length === 0) return days;
  for (let day = getDay(startsAt); day <= until; day = shiftDay(day, 1)) {
    if (weekdays.includes(getWeekday(day))) days.push(day);
    if (days.length > LIMITS.eventSeriesMaxCount) break;
  }
  return days;
}

function findSeriesIssue(values: SeriesValues): { path: string[]; message: string } | undefined {
  if (values.weekdays.length === 0)
    return { path: ['weekdays'], message: 'Choose at least one day' };
  const eventCount = listSeriesDays(values).length;
  if (eventCount === 0) {
    return { path: ['until'], message: 'None of those days falls between the start and this date' };
  }
  if (eventCount > LIMITS.eventSeriesMaxCount) {
    const message = `A series holds up to ${LIMITS.eventSeriesMaxCount} events. Choose an earlier date`;
    return { path: ['until'], message };
  }
  return undefined;
}

export const eventFormSchema = z
  .object({
    title: createTextSchema(LIMITS.titleMaxLength).min(1, 'Enter a title'),
    type: z.enum(EVENT_TYPES),
    startsAt: localTimeSchema,
    endsAt: localTimeSchema,
    location: createTextSchema(LIMITS.eventLocationMaxLength),
    notes: createTextSchema(LIMITS.notesMaxLength),
    planId: z.string().nullable(),
    isWeekly: z.boolean(),
    weekdays: z.array(z.number()),
    until: z.string(),
  })
  .superRefine((values, context) => {
    if (values.endsAt <= values.startsAt) {
      const message = 'The end must be after the start';
      context.addIssue({ code: 'custom', path: ['endsAt'], message });
    }
    const seriesIssue = values.isWeekly && findSeriesIssue(values);
    if (seriesIssue) context.addIssue({ code: 'custom', ...seriesIssue });
  });

export type EventFormValues = z.infer<typeof eventFormSchema>;

/** The series that a form offers for an event on `day`, until the user changes it. */
export function getSeriesDefaults(day: string): Omit<SeriesValues, 'startsAt'> {
  return { weekdays: [getWeekday(day)], until: shiftDay(day, DEFAULT_SERIES_DAYS) };
}

export function createNewEventValues(day: string): EventFormValues {
  const startsAt = `${day}T${DEFAULT_START_TIME}`;
  return {
    title: EVENT_TYPE_LABELS.practice,
    type: 'practice',
    startsAt,
    endsAt: shiftLocalTime(startsAt, DEFAULT_DURATION_MINUTES),
    location: '',
    notes: '',
    planId: null,
    isWeekly: false,
    ...getSeriesDefaults(day),
  };
}

export function toEventValues(event: CalendarEvent): EventFormValues {
  return {
    ...createNewEventValues(getDay(event.localStartsAt)),
    title: event.title,
    type: event.type,
    startsAt: event.localStartsAt,
    endsAt: event.localEndsAt,
    location: event.location ?? '',
    notes: event.notes ?? '',
    planId: event.planId,
  };
}

export function toCreateEventBody(values: EventFormValues): CreateEventBodyInput {
  const { isWeekly, weekdays, until, ...fields } = values;
  return isWeekly ? { ...fields, recurrence: { weekdays, until } } : fields;
}

/** Only what the user changed, so that saving keeps what another coach changed meanwhile. */
export function getEventChanges(
  values: EventFormValues,
  initialValues: EventFormValues,
): Partial<EventBodyInput> {
  const { startsAt, endsAt } = values;
  const hasMoved = startsAt !== initialValues.startsAt || endsAt !== initialValues.endsAt;
  const changedKeys = DETAIL_KEYS.filter((key) => values[key] !== initialValues[key]);
  return {
    ...Object.fromEntries(changedKeys.map((key) => [key, values[key]])),
    ...(hasMoved && { startsAt, endsAt }),
  };
}

/** An update replaces the whole event, so a change of one field starts from this body. */
export function toEventBody(event: CalendarEvent): EventBodyInput {
  const { title, type, startsAt, endsAt, location, notes, planId, isCancelled } = event;
  return { title, type, startsAt, endsAt, location, notes, planId, isCancelled };
}

/** The team's most used locations that contain `text`, other than `text` itself. */
export function suggestLocations(events: readonly CalendarEvent[], text: string): string[] {
  const useCounts = new Map<string, number>();
  for (const { location } of events) {
    if (location) useCounts.set(location, (useCounts.get(location) ?? 0) + 1);
  }
  const search = foldText(text.trim());
  return [...useCounts]
    .filter(([location]) => location !== text && foldText(location).includes(search))
    .sort(([, countA], [, countB]) => countB - countA)
    .slice(0, MAX_LOCATION_SUGGESTION_COUNT)
    .map(([location]) => location);
}
