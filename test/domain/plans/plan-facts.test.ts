import { listAttendanceFacts, listStaffingFacts } from '@/domain/plans/plan-facts';

import { buildPlanBlock } from '../../support/builders';
import { buildEvent } from '../../support/calendar-builders';

const EVENT = buildEvent({ rsvpCounts: { yes: 9, maybe: 2, no: 1, unanswered: 0 } });

test.each([
  [9, { type: 'players', text: '9 players' }],
  [10, { type: 'warning', text: 'Needs 10 players, 9 going' }],
])('with 9 going, a block for %d players has the fact %o', (playerCount, expectedFact) => {
  expect(listStaffingFacts(buildPlanBlock({ playerCount }), EVENT)).toEqual([expectedFact]);
});

test('without an event, a player count is not a warning', () => {
  expect(listStaffingFacts(buildPlanBlock({ playerCount: 10 }), undefined)).toEqual([
    { type: 'players', text: '10 players' },
  ]);
});

test('the attendance counts the blocks that are short of players', () => {
  const blocks = [null, 9, 10, 12].map((playerCount) => buildPlanBlock({ playerCount }));
  expect(listAttendanceFacts(blocks, EVENT)).toEqual([
    { type: 'players', text: '9 going · 2 maybe' },
    { type: 'warning', text: 'Too few players for 2 blocks' },
  ]);
});
