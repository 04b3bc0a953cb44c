import type { ItemSummary } from '@/contracts/api.gen';
import { formatEventStart, listPlanChoices } from '@/domain/discover/plan-choices';

import { buildEvent } from '../../support/calendar-builders';

const NOW_MS = Date.parse('2027-03-10T12:00:00Z');

function buildPlanSummary(id: string, canEdit = true) {
  return { id, canEdit } as ItemSummary;
}

function buildPlannedEvent(planId: string, day: string) {
  return buildEvent({ planId, startsAt: `${day}T18:00:00Z`, endsAt: `${day}T19:00:00Z` });
}

function listIds(plans, events) {
  return listPlanChoices(plans, events, NOW_MS).map(({ id }) => id);
}

test('the plans of upcoming events come first, the soonest at the top', () => {
  const plans = ['unlinked', 'past', 'later', 'tonight'].map((id) => buildPlanSummary(id));
  const events = [
    buildPlannedEvent('past', '2027-03-08'),
    buildPlannedEvent('tonight', '2027-03-10'),
    buildPlannedEvent('later', '2027-03-12'),
  ];

  expect(listIds(plans, events)).toEqual(['tonight', 'later', 'unlinked', 'past']);
});

test('a plan in both libraries is listed once', () => {
  expect(listIds([buildPlanSummary('shared'), buildPlanSummary('shared')], [])).toEqual(['shared']);
});

test('a read-only plan is left out', () => {
  expect(listIds([buildPlanSummary('read-only', false)], [])).toEqual([]);
});

test.each([
  ['2027-03-10', /^Today, (6|18):00/],
  ['2027-03-16', /^Tue, (6|18):00/],
  ['2027-03-17', /^Wed 17 Mar$/],
])('an event on %s is labelled %s', (day, expected) => {
  const event = buildEvent({ localStartsAt: `${day}T18:00`, timeZone: 'UTC' });
  expect(formatEventStart(event, new Date(NOW_MS))).toMatch(expected);
});
