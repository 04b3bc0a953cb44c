import { createOutline, createPlanBody } from '@/domain/plans/plan-body';

import { buildEvent } from '../../support/calendar-builders';

test('a plan for an event takes its title, day and length', () => {
  expect(createPlanBody({ sport: 'soccer', firstBlockId: 'a', event: buildEvent() })).toMatchObject(
    {
      title: 'Practice',
      date: '2099-03-03',
      targetMinutes: 90,
    },
  );
});

test.each([
  [60, [10, 15, 15, 15, 5]],
  [92, [15, 25, 20, 25, 7]],
  [3, [3]],
  [2400, [120, 120, 120, 120, 120]],
])('an outline of %d minutes has blocks of %j', (targetMinutes, expectedMinutes) => {
  const blocks = createOutline(targetMinutes, () => 'block');
  expect(blocks.map(({ minutes }) => minutes)).toEqual(expectedMinutes);
});
