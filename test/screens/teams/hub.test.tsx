import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { pressButton } from '../../support/actions';
import { buildUser } from '../../support/builders';
import { buildEvent, buildEventTimes } from '../../support/calendar-builders';
import { renderApp } from '../../support/render-app';
import { renderHub } from '../../support/teams';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

describe('events', () => {
  test('skips an event that ended after the Hub was fetched', async () => {
    await renderHub('player', [
      buildEvent({ title: 'Tryouts', ...buildEventTimes('2020-03-03T18:00', '2020-03-03T19:00') }),
      buildEvent({ title: 'Final' }),
    ]);
    expect(screen.getByRole('button', { name: /^Next: Final/ })).toBeOnTheScreen();
  });

  test('shows a coach the attendance of a later event', async () => {
    const rsvpCounts = { yes: 9, no: 1, maybe: 0, unanswered: 4 };
    await renderHub('staff', [buildEvent(), buildEvent({ title: 'Final', rsvpCounts })]);
    expect(screen.getByRole('button', { name: /^Final, .*9\/14 going$/ })).toBeOnTheScreen();
  });

  test('opens the plan builder for the next practice', async () => {
    await renderHub('staff', [buildEvent({ title: 'Set pieces' })]);
    await pressButton('Plan this practice');
    expect(await screen.findByDisplayValue(/^Set pieces/)).toBeOnTheScreen();
  });

  test.each([
    ['to a player', 'player', {}],
    ['for a game', 'staff', { type: 'game' }],
    ['for a practice that has a plan', 'staff', { planId: 'plan' }],
  ] as const)('does not offer planning %s', async (_name, role, fields) => {
    await renderHub(role, [buildEvent(fields)]);
    expect(screen.queryByText('Plan this practice')).toBeNull();
  });
});

describe('invite code', () => {
  test('is copied to the clipboard', async () => {
    await renderHub('staff');
    await pressButton('Copy');
    expect(setStringAsync).toHaveBeenCalledWith('ABC234');
  });

  test('is not reported as copied when the clipboard refuses it', async () => {
    jest.mocked(setStringAsync).mockResolvedValueOnce(false);
    await renderHub('staff');
    await pressButton('Copy');
    expect(await screen.findByText(/^Couldn’t copy/)).toBeOnTheScreen();
  });

  test('is shared with its link', async () => {
    const { adapters } = await renderHub('staff');
    await pressButton('Share');
    expect(adapters.shareText).toHaveBeenCalledWith(
      'Join U14 Red on Drillside with the code ABC234\ndrillside://join/ABC234',
    );
  });
});

describe('team switcher', () => {
  test('shows the unread count of another team', async () => {
    const { api, otherTeam } = await renderHub('player');
    await pressButton('U14 Red, switch team');
    api.state.chat.postMessage(otherTeam.id, buildUser(), 'Bring skates');
    expect(await screen.findByRole('radio', { name: /^Wolves, .*1 unread$/ })).toBeOnTheScreen();
  });

  test.each(['owner', 'player'] as const)('switches team as %s', async (role) => {
    await renderHub(role);
    await pressButton('U14 Red, switch team');
    await pressButton(/^Wolves/, 'radio');
    expect(await screen.findByRole('button', { name: 'Wolves, switch team' })).toBeOnTheScreen();
  });

  test('reopens in the team that a player chose last', async () => {
    const { api, device } = await renderHub('player');
    await pressButton('U14 Red, switch team');
    await pressButton(/^Wolves/, 'radio');
    await waitFor(() => expect([...device.files.values()].join()).toContain('current-team-id'), {
      timeout: 10_000,
    });
    screen.unmount();
    device.setOnline(false);

    await renderApp({ api, device });
    expect(await screen.findByRole('button', { name: 'Wolves, switch team' })).toBeOnTheScreen();
  });
});

test('moves a removed player to their other team', async () => {
  const { api, team } = await renderHub('player');
  await pressButton(/^Profile/);
  api.state.memberships = api.state.memberships.filter(({ teamId }) => teamId !== team.id);
  await pressButton(/^Hub/);
  expect(await screen.findByRole('button', { name: 'Wolves, switch team' })).toBeOnTheScreen();
});
