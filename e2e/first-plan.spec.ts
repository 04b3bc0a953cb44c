import { unwrap } from '@/services/api/unwrap';

import { saveItem, shareItem } from '../dev/api/items';
import { addPlayer, addStaff, createTeam } from '../dev/api/teams';
import { buildDrawingBody, buildPlanBody } from '../test/support/builders';
import { signUp } from './support/account';
import { waitUntilCached } from './support/cache';
import { tapDrawing } from './support/drawing';
import { createCoach, createEmail, createPlayer, expect, test } from './support/fixtures';
import { getItemCard } from './support/library';
import { goOffline } from './support/network';
import { openNewPlan } from './support/plans';

test('a new coach shares a plan with a new drill, and a new player reads it from the join link', async ({
  openApp,
}) => {
  const page = await openApp();
  const tapButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).tap();
  await signUp(page, createEmail());
  await tapButton('Create your first team');
  await page.getByRole('textbox', { name: 'Team name' }).fill('U14 Red');
  await page.getByRole('radio', { name: 'Soccer' }).tap();
  const teamResponse = page.waitForResponse(
    (response) => response.status() === 201 && response.url().endsWith('/teams'),
  );
  await tapButton('Create team');
  const { inviteCode } = await (await teamResponse).json();
  await page.getByText('Nothing shared yet').waitFor();

  await tapButton(/^Draw a drill, /);
  await tapDrawing(page, [0.4, 0.5]);
  await tapButton('Save');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeFocused();
  await page.keyboard.type('Rondo');
  await tapButton('Save drill');
  await openNewPlan(page);
  await expect(page.getByPlaceholder('Name this practice')).toBeFocused();
  await page.keyboard.type('First practice');
  await tapButton('Add drill');
  await getItemCard(page, 'Rondo').tap();
  await tapButton('Share');
  await page.getByRole('radio', { name: /^Whole team/ }).tap();
  await tapButton('Share with the whole team');
  await expect(page.getByRole('button', { name: 'Start timer' })).toBeVisible();

  const playerPage = await openApp(undefined, `/join/${inviteCode}`);
  await signUp(playerPage, createEmail(), 'Player');
  await expect(playerPage.getByRole('textbox', { name: 'Invite code' })).toHaveValue(inviteCode);
  await playerPage.getByRole('button', { name: 'Join team' }).tap();
  await getItemCard(playerPage, 'First practice').tap();
  await expect(playerPage.getByRole('button', { name: 'Rondo, 10 min' })).toBeVisible();
});

async function createStaffedTeam() {
  const [owner, staff, player] = await Promise.all([
    createCoach(),
    createCoach('Sam Staff'),
    createPlayer(),
  ]);
  const team = await createTeam(owner);
  await Promise.all([addStaff(owner, team, staff), addPlayer(team, player)]);
  return { owner, staff, player, team };
}

test('a drill added to a colleague’s plan is shared only after its owner agrees', async ({
  openApp,
}) => {
  const { owner, staff, player, team } = await createStaffedTeam();
  const plan = await saveItem(owner, buildPlanBody());
  await shareItem(owner, plan, team);
  const drill = await saveItem(staff, buildDrawingBody({ title: 'Rondo' }));
  const readAsPlayer = () =>
    unwrap(player.api.GET('/items/{id}', { params: { path: { id: plan.id } } }));
  const page = await openApp(staff, `/items/${plan.id}`);

  await page.getByRole('button', { name: 'Edit' }).tap();
  await page.getByRole('button', { name: 'Add drill' }).tap();
  await getItemCard(page.getByRole('dialog'), 'Rondo').tap();
  await page.getByRole('button', { name: 'Save' }).tap();
  await expect(page.getByText('Everyone on U14 Red will see “Rondo”')).toBeVisible();
  await page.getByRole('button', { name: 'Not now' }).tap();
  expect(await readAsPlayer()).toMatchObject({ drawings: [] });

  await page.getByRole('button', { name: 'Share what you added' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Share' }).tap();
  await expect(page.getByText('Shared with U14 Red')).toBeVisible();
  expect(await readAsPlayer()).toMatchObject({ drawings: [{ id: drill.id }] });
});

test('offline, the drill picker offers a team library that was never opened', async ({
  openApp,
}) => {
  const { owner, staff, team } = await createStaffedTeam();
  const drill = await saveItem(owner, buildDrawingBody({ title: 'Rondo' }));
  await shareItem(owner, drill, team);
  const page = await openApp(staff);
  await waitUntilCached(page, drill.id);
  await goOffline(page);

  await openNewPlan(page);
  await page.getByRole('button', { name: 'Add drill' }).tap();
  await page.getByRole('radio', { name: 'Team' }).tap();

  await expect(getItemCard(page, 'Rondo')).toBeVisible();
});
