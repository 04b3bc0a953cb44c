import { createPlanBody } from '@/domain/plans/plan-body';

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
