import { screen } from '@testing-library/react-native';

import { createResponse } from '../../fakes/route';
import { pressButton, typeText } from '../../support/actions';
import { buildUser } from '../../support/builders';
import { renderApp } from '../../support/render-app';

describe('Create Team', () => {
  test('names each missing field', async () => {
    await renderApp();
    await pressButton('Create your first team');
    await pressButton('Create team');
    expect(await screen.findByText('Enter the team’s name')).toBeOnTheScreen();
    expect(screen.getByText('Choose a sport')).toBeOnTheScreen();
  });

  test('asks before discarding a typed name', async () => {
    await renderApp();
    await pressButton('Create your first team');
    await typeText('Team name', 'U14 Red');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(await screen.findByLabelText('Team name')).toHaveDisplayValue('U14 Red');
  });
});

test('Join Team shows that a request awaits approval', async () => {
  const { api } = await renderApp({ user: buildUser({ role: 'player' }) });
  api.overrideRoute('POST /teams/join', () =>
    createResponse(202, { teamId: 'id', teamName: 'Wolves' }),
  );
  await pressButton('Join with code');
  await typeText('Invite code', 'ABC234');
  await pressButton('Join team');
  expect(await screen.findByText(/^Wolves will appear among your teams/)).toBeOnTheScreen();
});
