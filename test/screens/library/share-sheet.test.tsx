import { screen } from '@testing-library/react-native';

import { ShareSheet } from '@/components/library/share-sheet';

import { createFakeApi } from '../../fakes/fake-api';
import { storeItem, storeShare } from '../../fakes/item-store';
import { respondWithProblem } from '../../fakes/route';
import { addTeam } from '../../fakes/routes/teams';
import { pressButton } from '../../support/actions';
import { buildDrawingBody, buildUser } from '../../support/builders';
import { renderScreen } from '../../support/render-screen';

/** Opens the sheet for a drill that is shared with the whole of U14 Red, and not with U12 Blue. */
async function renderShareSheet() {
  const [api, user] = [createFakeApi(), buildUser()];
  const team = addTeam(api.state, user);
  const otherTeam = addTeam(api.state, user, { name: 'U12 Blue' });
  const drill = storeItem(api.state, user, buildDrawingBody());
  storeShare(api.state, drill, team.id, 'team');
  await renderScreen(<ShareSheet itemId={drill.id} teamId={team.id} isOpen onClose={() => {}} />, {
    api,
    user,
  });
  return { api, otherTeam };
}

test('selects the existing audience', async () => {
  await renderShareSheet();

  expect(await screen.findByRole('radio', { name: /^Whole team, Shared/ })).toBeChecked();
});

test('shares with the selected team', async () => {
  const { api, otherTeam } = await renderShareSheet();

  await pressButton('U12 Blue, not shared', 'radio');
  await pressButton('Share with staff');

  await screen.findByText('Shared with U12 Blue coaches');
  expect(api.state.shares.at(-1)).toMatchObject({ teamId: otherTeam.id, audience: 'staff' });
});

test('states the consequence before it removes a share', async () => {
  const { api } = await renderShareSheet();

  await pressButton('Stop sharing');

  expect(screen.getByText('U14 Red will no longer have this in its library.')).toBeOnTheScreen();
  expect(api.state.shares).toHaveLength(1);
});

test('removes the share on confirmation', async () => {
  const { api } = await renderShareSheet();
  await pressButton('Stop sharing');

  await pressButton('Stop sharing');

  await screen.findByText('No longer shared with U14 Red');
  expect(api.state.shares).toEqual([]);
});

test('shows the error of a failed share', async () => {
  const { api } = await renderShareSheet();
  api.overrideRoute('POST /shares', () => respondWithProblem(503, 'service_unavailable'));

  await pressButton(/^Staff only/, 'radio');
  await pressButton('Share with staff');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
});
