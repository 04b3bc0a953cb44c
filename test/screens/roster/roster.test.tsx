import { screen } from '@testing-library/react-native';

import { createResponse } from '../../fakes/route';
import { addMember } from '../../fakes/routes/teams';
import { pressButton } from '../../support/actions';
import { buildUser } from '../../support/builders';
import { renderHub } from '../../support/teams';

test('gives the owner a staff code', async () => {
  const { api } = await renderHub('owner');
  api.overrideRoute('POST /teams/{id}/staff-invites', () =>
    createResponse(201, { code: 'STAFF2', expiresAt: '2027-01-18T12:00:00Z' }),
  );
  await pressButton(/^Roster/);
  await pressButton('Invite');
  await pressButton('Staff coach', 'radio');
  await pressButton('Create a staff code');
  expect(await screen.findByText('STAFF2')).toBeOnTheScreen();
});

test.each(['staff', 'player'] as const)('has no editable rows for %s', async (role) => {
  await renderHub(role);
  await pressButton(/^Roster/);
  await screen.findByLabelText(/, You$/);
  expect(screen.queryByRole('button', { name: /, You$/ })).toBeNull();
});

test.each([
  ['staff', 1],
  ['player', 0],
] as const)(
  'with a second member of role %s, shows %i prompts to invite players',
  async (role, expectedCount) => {
    const { api, team } = await renderHub('owner');
    const member = buildUser({ displayName: 'Robin' });
    api.state.users.push(member);
    addMember(api.state, team, member, role);
    await pressButton(/^Roster/);
    await screen.findByText('Robin');
    expect(screen.queryAllByText('No players yet')).toHaveLength(expectedCount);
  },
);
