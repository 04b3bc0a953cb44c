import { screen } from '@testing-library/react-native';

import { respondWithProblem } from '../../fakes/route';
import { pressButton } from '../../support/actions';
import { renderHub } from '../../support/teams';

const ACTIONS = ['Time zone', 'New invite code', 'Transfer ownership', 'Delete team', 'Leave team'];

test.each([
  ['owner', ['Time zone', 'New invite code', 'Transfer ownership', 'Delete team']],
  ['staff', ['Time zone', 'Leave team']],
  ['player', ['Leave team']],
] as const)('offers the actions of role %s', async (role, expectedActions) => {
  await renderHub(role);
  await pressButton('Team settings');
  await screen.findByText('Time zone');
  expect(ACTIONS.filter((name) => screen.queryByRole('button', { name }))).toEqual(expectedActions);
});

test('shows a failed action in its confirmation sheet', async () => {
  const { api } = await renderHub('owner');
  api.overrideRoute('POST /teams/{id}/invite-code', () =>
    respondWithProblem(503, 'service_unavailable'),
  );
  await pressButton('Team settings');
  await pressButton(/^New invite code/);
  await pressButton('Replace code');
  expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
});
