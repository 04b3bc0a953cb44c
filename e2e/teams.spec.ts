import { unwrap } from '@/services/api/unwrap';

import { addPlayer, addStaff, createTeam, requireApproval } from '../dev/api/teams';
import { signUp } from './support/account';
import { createCoach, createEmail, createPlayer, expect, test } from './support/fixtures';
import { dragTouch, getPoint } from './support/touch';

test('acceptance check 1: a new coach creates a team with an empty calendar and a code', async ({
  openApp,
}) => {
  const page = await openApp();
  await signUp(page, createEmail());

  await page.getByRole('button', { name: 'Create your first team' }).click();
  await page.getByRole('textbox', { name: 'Team name' }).fill('U14 Red');
  await page.getByRole('radio', { name: 'Soccer' }).click();
  await page.getByRole('button', { name: 'Create team' }).click();

  await expect(page.getByRole('button', { name: 'U14 Red, switch team' })).toContainText('Soccer');
  await expect(
    page.getByText('No upcoming events', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await expect(page.getByLabel(/^Invite code /)).toHaveText(/^[A-Z0-9]{6}$/);
});

test('acceptance check 11: a wrong invite code shows "Code not found"', async ({ openApp }) => {
  const page = await openApp(await createPlayer());

  await page.getByRole('button', { name: 'Join with code' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill('ZZZZZZ');
  await page.getByRole('button', { name: 'Join team' }).click();

  await expect(page.getByRole('alert')).toHaveText('Code not found');
});

test('a player joins a second team from its link and lands on its Hub', async ({ openApp }) => {
  const [coach, player] = await Promise.all([createCoach(), createPlayer()]);
  await addPlayer(await createTeam(coach), player);
  const { inviteCode } = await createTeam(coach, { name: 'Wolves', sport: 'hockey' });
  const page = await openApp(player, `/join/${inviteCode}`);

  await page.getByRole('button', { name: 'Join team' }).click();
  await expect(page.getByRole('heading', { name: 'Wolves' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('an owner approves a request, numbers the player and removes them', async ({ openApp }) => {
  const [owner, player] = await Promise.all([createCoach(), createPlayer('Pat Rivera')]);
  const team = await createTeam(owner);
  await requireApproval(owner, team);
  await addPlayer(team, player);
  const page = await openApp(owner, `/teams/${team.id}`);

  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: 'Approve Pat Rivera' }).click();
  await page.getByRole('button', { name: 'Pat Rivera, Player' }).click();
  await page.getByRole('textbox', { name: 'Jersey number' }).fill('9');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Pat Rivera, Player, #9' }).click();
  await page.getByRole('button', { name: 'Remove from team' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('No players yet')).toBeVisible();
  expect((await unwrap(player.api.GET('/teams'))).data).toEqual([]);
});

test('an owner transfers the team and then leaves it', async ({ openApp }) => {
  const [owner, staff] = await Promise.all([createCoach(), createCoach('Robin Adeyemi')]);
  const team = await createTeam(owner);
  await addStaff(owner, team, staff);
  const page = await openApp(owner, `/teams/${team.id}`);

  await page.getByRole('button', { name: 'Team settings' }).click();
  await page.getByRole('button', { name: 'Transfer ownership' }).click();
  await page.getByRole('radio', { name: 'Robin Adeyemi' }).click();
  await page.getByRole('button', { name: 'Make Robin Adeyemi the owner' }).click();
  await page.getByRole('button', { name: 'Leave team' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Leave team' }).click();

  await expect(page.getByRole('button', { name: 'Create your first team' })).toBeVisible();
  expect((await unwrap(staff.api.GET('/teams'))).data).toMatchObject([{ role: 'owner' }]);
});

test('the team switcher closes on a tap outside it and on a swipe down', async ({ openApp }) => {
  const owner = await createCoach();
  const page = await openApp(owner, `/teams/${(await createTeam(owner)).id}`);
  const switchButton = page.getByRole('button', { name: 'switch team' });
  const title = page.getByRole('heading', { name: 'Your teams' });

  // Hovering waits until the sheet has stopped moving.
  await switchButton.click();
  await title.hover();
  await page.touchscreen.tap(195, 200);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await switchButton.click();
  await title.hover();
  const start = await getPoint(title);
  await dragTouch(page, [start, { x: start.x, y: 830 }]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
