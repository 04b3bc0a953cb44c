import { getBlockError } from '@/domain/plans/plan-validation';

import { buildPlanBlock } from '../../support/builders';

test.each([
  [0, '1–120 minutes'],
  [1, undefined],
  [120, undefined],
  [121, '1–120 minutes'],
])('a block of %d minutes has the error %s', (minutes, expectedError) => {
  expect(getBlockError(buildPlanBlock({ minutes }), 'minutes')).toBe(expectedError);
});

test('a name over the limit is an error', () => {
  const block = buildPlanBlock({ name: 'a'.repeat(121) });
  expect(getBlockError(block, 'name')).toBe('Up to 120 characters');
});
