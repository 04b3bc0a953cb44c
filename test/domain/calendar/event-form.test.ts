import {
  createNewEventValues,
  eventFormSchema,
  type EventFormValues,
  listSeriesDays,
  suggestLocations,
  toCreateEventBody,
} from '@/domain/calendar/event-form';

import { buildEvent } from '../../support/calendar-builders';

const TUESDAY = '2027-03-02';
const values = createNewEventValues(TUESDAY);

function listInvalidFields(changes: Partial<EventFormValues>) {
  const { error } = eventFormSchema.safeParse({ ...values, ...changes });
  return error?.issues.map(({ path }) => path.join('.')) ?? [];
}

test.each<[string, Partial<EventFormValues>, string[]]>([
  ['the defaults', {}, []],
  ['a blank title', { title: '  ' }, ['title']],
  ['an end at the start', { endsAt: values.startsAt }, ['endsAt']],
  [
    'a blank title and an early end',
    { title: '', endsAt: `${TUESDAY}T17:00` },
    ['title', 'endsAt'],
  ],
  ['a year that the server refuses', { startsAt: '1999-03-02T18:00' }, ['startsAt']],
  ['a series without weekdays', { isWeekly: true, weekdays: [] }, ['weekdays']],
  ['no weekdays without a series', { weekdays: [] }, []],
  [
    'a series that ends before its weekday',
    { isWeekly: true, weekdays: [5], until: '2027-03-04' },
    ['until'],
  ],
  [
    'a series of 200 events',
    { isWeekly: true, weekdays: [1, 2, 3, 4, 5, 6, 7], until: '2027-09-17' },
    [],
  ],
  [
    'a series of 201 events',
    { isWeekly: true, weekdays: [1, 2, 3, 4, 5, 6, 7], until: '2027-09-18' },
    ['until'],
  ],
])('validates %s', (_name, changes, expectedFields) => {
  expect(listInvalidFields(changes)).toEqual(expectedFields);
});

test('a series includes its last day, and skips a start that is not one of its weekdays', () => {
  expect(listSeriesDays({ ...values, weekdays: [4, 1], until: '2027-03-11' })).toEqual([
    '2027-03-04',
    '2027-03-08',
    '2027-03-11',
  ]);
});

test('only a weekly event sends a recurrence', () => {
  expect(toCreateEventBody(values)).not.toHaveProperty('recurrence');
  expect(toCreateEventBody({ ...values, isWeekly: true }).recurrence).toEqual({
    weekdays: [2],
    until: '2027-05-25',
  });
});

test('location suggestions match without case or accents, most used first', () => {
  const events = ['Aréna Nord', 'Main Arena', 'Main Arena', 'Gym', null].map((location) =>
    buildEvent({ location }),
  );
  expect(suggestLocations(events, ' arena')).toEqual(['Main Arena', 'Aréna Nord']);
});
