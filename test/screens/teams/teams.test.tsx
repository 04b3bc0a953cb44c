import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Team } from '@/contracts/api.gen';

import { createFakeApi } from '../../fakes/fake-api';
import { respond, respondWithProblem } from '../../fakes/route';
import { addTeam } from '../../fakes/routes/teams';
import { pressButton, typeText } from '../../support/actions';
import { buildUser } from '../../support/builders';
import { renderApp } from '../../support/render-app';

async function renderHub(role: Team['role']) {
  const api = createFakeApi();
  const user = buildUser({ role: role === 'player' ? 'player' : 'coach' });
  const team = addTeam(api.state, user, { role, inviteCode: 'ABC234' });
  addTeam(api.state, user, { role, name: 'Wolves', sport: 'hockey' });
  const app = await renderApp({ api, user });
  if (role !== 'player') await pressButton(/^U14 Red/);
  await screen.findByText('No upcoming events');
  return { ...app, team };
}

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

test('Join Team says that a request awaits approval', async () => {
  const { api } = await renderApp({ user: buildUser({ role: 'player' }) });
  api.override('POST /teams/join', () => respond(202, { teamId: 'id', teamName: 'Wolves' }));
  await pressButton('Join with code');
  await typeText('Invite code', 'ABC234');
  await pressButton('Join team');
  expect(await screen.findByText(/^Wolves approves new members/)).toBeOnTheScreen();
});

describe('Hub', () => {
  test('shares the invite code with its link', async () => {
    const { adapters } = await renderHub('staff');
    await pressButton('Share');
    expect(adapters.shareText).toHaveBeenCalledWith(
      'Join U14 Red on Drillside with the code ABC234\ndrillside://join/ABC234',
    );
  });

  test.each(['owner', 'player'] as const)('switches team as %s', async (role) => {
    await renderHub(role);
    await pressButton('U14 Red, switch team');
    fireEvent.press(await screen.findByRole('radio', { name: /^Wolves/ }));
    expect(await screen.findByRole('button', { name: 'Wolves, switch team' })).toBeOnTheScreen();
  });

  test('reopens in the team that a player chose last', async () => {
    const { api, device } = await renderHub('player');
    await pressButton('U14 Red, switch team');
    fireEvent.press(await screen.findByRole('radio', { name: /^Wolves/ }));
    await waitFor(() => expect([...device.files.values()].join()).toContain('current-team-id'), {
      timeout: 10_000,
    });
    screen.unmount();
    device.setOnline(false);

    await renderApp({ api, device });
    expect(await screen.findByRole('button', { name: 'Wolves, switch team' })).toBeOnTheScreen();
  });

  test('moves a removed player to their other team', async () => {
    const { api, team } = await renderHub('player');
    await pressButton(/^Profile/);
    api.state.memberships = api.state.memberships.filter(({ teamId }) => teamId !== team.id);
    await pressButton(/^Hub/);
    expect(await screen.findByRole('button', { name: 'Wolves, switch team' })).toBeOnTheScreen();
  });
});

describe('Team Settings', () => {
  const ACTIONS = [
    'Time zone',
    'New invite code',
    'Transfer ownership',
    'Delete team',
    'Leave team',
  ];

  test.each([
    ['owner', ['Time zone', 'New invite code', 'Transfer ownership', 'Delete team']],
    ['staff', ['Time zone', 'Leave team']],
    ['player', ['Leave team']],
  ] as const)('offers the actions of role %s', async (role, expectedActions) => {
    await renderHub(role);
    await pressButton('Team settings');
    await screen.findByText('Time zone');
    expect(ACTIONS.filter((name) => screen.queryByRole('button', { name }))).toEqual(
      expectedActions,
    );
  });

  test('shows a failed action in its confirmation sheet', async () => {
    const { api } = await renderHub('owner');
    api.override('POST /teams/{id}/invite-code', () =>
      respondWithProblem(503, 'service_unavailable'),
    );
    await pressButton('Team settings');
    await pressButton(/^New invite code/);
    await pressButton('Replace code');
    expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
  });
});

describe('Roster', () => {
  test('gives the owner a staff code', async () => {
    const { api } = await renderHub('owner');
    api.override('POST /teams/{id}/staff-invites', () =>
      respond(201, { code: 'STAFF2', expiresAt: '2027-01-18T12:00:00Z' }),
    );
    await pressButton(/^Roster/);
    await pressButton('Invite');
    fireEvent.press(await screen.findByRole('radio', { name: 'Staff coach' }));
    await pressButton('Create a staff code');
    expect(await screen.findByText('STAFF2')).toBeOnTheScreen();
  });

  test.each(['staff', 'player'] as const)('has no editable rows for %s', async (role) => {
    await renderHub(role);
    await pressButton(/^Roster/);
    await screen.findByLabelText(/, You$/);
    expect(screen.queryByRole('button', { name: /, You$/ })).toBeNull();
  });
});
