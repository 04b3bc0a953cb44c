import { screen, waitFor } from '@testing-library/react-native';

import type { StaffInvite } from '@/contracts/api.gen';

import { createResponse } from '../../fakes/route';
import { addMember } from '../../fakes/routes/teams';
import { pressButton } from '../../support/actions';
import { buildUser } from '../../support/builders';
import { renderHub } from '../../support/teams';

const STAFF_INVITE = { code: 'STAFF2', expiresAt: '2027-01-18T12:00:00Z' };

async function openStaffInvites(invites: StaffInvite[]) {
  const { api } = await renderHub('owner');
  api.overrideRoute('GET /teams/{id}/staff-invites', () =>
    createResponse(200, { data: invites, nextCursor: null }),
  );
  api.overrideRoute('POST /teams/{id}/staff-invites', () => {
    invites = [STAFF_INVITE, ...invites];
    return createResponse(201, STAFF_INVITE);
  });
  api.overrideRoute('DELETE /teams/{id}/staff-invites/{code}', ({ params }) => {
    invites = invites.filter(({ code }) => code !== params.code);
    return createResponse(204);
  });
  await pressButton(/^Roster/);
  await pressButton('Invite');
  await pressButton('Staff coach', 'radio');
}

test('gives the owner a staff code', async () => {
  await openStaffInvites([]);
  await pressButton('Create a staff code');
  expect(await screen.findByText('STAFF2')).toBeOnTheScreen();
});

test('lets the owner revoke an unredeemed staff code', async () => {
  await openStaffInvites([STAFF_INVITE]);
  await pressButton('Revoke STAFF2');
  await waitFor(() => expect(screen.queryByText('STAFF2')).toBeNull());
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
