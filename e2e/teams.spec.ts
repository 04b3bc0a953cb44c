import type { Page } from '@playwright/test';

import { addPlayer, createTeam, requireApproval } from '../dev/api/teams';
import { signUp } from './support/account';
import { createCoach, createEmail, createPlayer, expect, test } from './support/fixtures';
import { createTeamWithPlayer, createTeamWithStaff, listTeams } from './support/teams';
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
  const { coach, player } = await createTeamWithPlayer();
  const { inviteCode } = await createTeam(coach, { name: 'Wolves', sport: 'hockey' });
  const page = await openApp(player, `/join/${inviteCode}`);

  await page.getByRole('button', { name: 'Join team' }).click();
  await expect(page.getByRole('heading', { name: 'Wolves' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});

test('an owner approves a join request', async ({ openApp }) => {
  const [owner, player] = await Promise.all([createCoach(), createPlayer('Pat Rivera')]);
  const team = await createTeam(owner);
  await requireApproval(owner, team);
  await addPlayer(team, player);
  const page = await openApp(owner, `/teams/${team.id}`);

  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: 'Approve Pat Rivera' }).click();

  await expect(page.getByRole('button', { name: 'Pat Rivera, Player' })).toBeVisible();
});

test('an owner gives a player a jersey number', async ({ openApp }) => {
  const { coach, team } = await createTeamWithPlayer();
  const page = await openApp(coach, `/teams/${team.id}`);

  await page.getByRole('tab', { name: 'Roster' }).click();
  await page.getByRole('button', { name: 'Pat Rivera, Player' }).click();
  await page.getByRole('textbox', { name: 'Jersey number' }).fill('9');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Pat Rivera, Player, #9' })).toBeVisible();
});

test('an owner removes a player', async ({ openApp }) => {
  const { coach, player, team } = await createTeamWithPlayer();
  const page = await openApp(coach, `/teams/${team.id}`);

  await page.getByRole('tab', { name: 'Roster' }).click();
  await page.getByRole('button', { name: 'Pat Rivera, Player' }).click();
  await page.getByRole('button', { name: 'Remove from team' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('No players yet')).toBeVisible();
  expect(await listTeams(player)).toEqual([]);
});

test('an owner can leave the team after transferring it', async ({ openApp }) => {
  const { owner, staff, team } = await createTeamWithStaff();
  const page = await openApp(owner, `/teams/${team.id}`);

  await page.getByRole('button', { name: 'Team settings' }).click();
  await page.getByRole('button', { name: 'Transfer ownership' }).click();
  await page.getByRole('radio', { name: 'Robin Adeyemi' }).click();
  await page.getByRole('button', { name: 'Make Robin Adeyemi the owner' }).click();
  await page.getByRole('button', { name: 'Leave team' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Leave team' }).click();

  await expect(page.getByRole('button', { name: 'Create your first team' })).toBeVisible();
  expect(await listTeams(staff)).toMatchObject([{ role: 'owner' }]);
});

test.describe('the team switcher', () => {
  async function openSwitcher(page: Page) {
    await page.getByRole('button', { name: 'switch team' }).click();
    return getPoint(page.getByRole('heading', { name: 'Your teams' }));
  }

  test('closes on a tap outside it', async ({ openApp }) => {
    const owner = await createCoach();
    const page = await openApp(owner, `/teams/${(await createTeam(owner)).id}`);
    await openSwitcher(page);

    await page.touchscreen.tap(195, 200);

    await expect(page.getByRole('dialog')).toHaveCount(0);
  });

  test('closes on a swipe down', async ({ openApp }) => {
    const owner = await createCoach();
    const page = await openApp(owner, `/teams/${(await createTeam(owner)).id}`);
    const titleCenter = await openSwitcher(page);

    await dragTouch(page, [titleCenter, { x: titleCenter.x, y: 830 }]);

    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});
