import type { Page } from '@playwright/test';

import { unwrap } from '@/services/api/unwrap';

import type { Account } from '../dev/api/accounts';
import { createEvent } from '../dev/api/calendar';
import { postMessages } from '../dev/api/chat';
import { saveItem, shareItem } from '../dev/api/items';
import { addPlayer, createTeam, removeMember, requireApproval } from '../dev/api/teams';
import { buildDrawingBody } from '../test/support/builders';
import { connectChat, getMessage } from './support/chat';
import { createCoach, createPlayer, expect, test } from './support/fixtures';
import { getItemCard, openLibraryTab } from './support/library';
import { createTeamWithPlayer, createTeamWithStaff, listTeams } from './support/teams';

async function createTeamRequiringApproval() {
  const [owner, player] = await Promise.all([createCoach(), createPlayer('Pat Rivera')]);
  const team = await createTeam(owner);
  await requireApproval(owner, team);
  return { owner, player, team };
}

function getDeclineButton(page: Page) {
  return page.getByRole('button', { name: 'Decline Pat Rivera' });
}

async function openPlayerChat(openApp: (account: Account) => Promise<Page>) {
  const { coach: owner, player, team } = await createTeamWithPlayer();
  const page = await openApp(player);
  await connectChat(page);
  return { owner, player, team, page };
}

test('an open Hub shows a new event', async ({ openApp }) => {
  const { owner, team, page } = await openPlayerChat(openApp);
  await page.getByRole('tab', { name: 'Hub' }).click();
  await page.getByText('No upcoming events').waitFor();

  await createEvent(owner, team, { title: 'Tryouts' });

  await expect(page.getByRole('button', { name: /^Next: Tryouts/ })).toBeVisible();
});

test('an open app explains the removal of its player', async ({ openApp }) => {
  const { owner, player, team, page } = await openPlayerChat(openApp);

  await removeMember(owner, team, player);

  await expect(page.getByText('You’re no longer in U14 Red')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join with code' })).toBeVisible();
});

test('a demoted coach loses staff-only items at once', async ({ openApp }) => {
  const { owner, staff, team } = await createTeamWithStaff();
  const lineup = await saveItem(owner, buildDrawingBody({ title: 'Lineup' }));
  await shareItem(owner, lineup, team, 'staff');
  const staffPage = await openApp(staff, `/teams/${team.id}`);
  await connectChat(staffPage);
  await openLibraryTab(staffPage);
  await expect(getItemCard(staffPage, 'Lineup')).toBeVisible();

  const ownerPage = await openApp(owner, `/teams/${team.id}`);
  await ownerPage.getByRole('tab', { name: 'Roster' }).click();
  await ownerPage.getByRole('button', { name: 'Robin Adeyemi, Staff' }).click();
  await ownerPage.getByRole('radio', { name: 'Player' }).click();
  await ownerPage.getByRole('button', { name: 'Save' }).click();

  await expect(getItemCard(staffPage, 'Lineup')).toHaveCount(0);
});

test('an open chat stops naming a coach who deletes their account', async ({ openApp }) => {
  const { owner, staff, team } = await createTeamWithStaff();
  await postMessages(staff, team, ['Practice at six']);
  const page = await openApp(owner, `/teams/${team.id}`);
  await connectChat(page);
  await getMessage(page, /^Robin Adeyemi: Practice at six/).waitFor();

  await unwrap(staff.api.DELETE('/me'));

  await expect(getMessage(page, /^Deleted user: Practice at six/)).toBeVisible();
});

test('a team keeps the drill of a demoted coach who deletes their account', async ({ openApp }) => {
  const { owner, staff, team } = await createTeamWithStaff();
  await shareItem(staff, await saveItem(staff, buildDrawingBody({ title: 'Rondo' })), team);
  const params = { path: { id: team.id, userId: staff.id } };
  await unwrap(
    owner.api.PATCH('/teams/{id}/members/{userId}', { params, body: { role: 'player' } }),
  );

  await unwrap(staff.api.DELETE('/me'));

  const page = await openApp(owner, `/teams/${team.id}`);
  await openLibraryTab(page);
  await expect(getItemCard(page, 'Rondo').last()).toBeVisible();
});

test('an open roster shows a new join request', async ({ openApp }) => {
  const { owner, player, team } = await createTeamRequiringApproval();
  const page = await openApp(owner, `/teams/${team.id}`);
  await connectChat(page);
  await page.getByRole('tab', { name: 'Roster' }).click();
  await page.getByText('No players yet').waitFor();

  await addPlayer(team, player);

  await expect(getDeclineButton(page)).toBeVisible();
});

test('an open roster drops a join request that its player withdraws', async ({ openApp }) => {
  const { owner, player, team } = await createTeamRequiringApproval();
  await addPlayer(team, player);
  const ownerPage = await openApp(owner, `/teams/${team.id}`);
  await connectChat(ownerPage);
  await ownerPage.getByRole('tab', { name: 'Roster' }).click();
  await getDeclineButton(ownerPage).waitFor();

  const playerPage = await openApp(player);
  await playerPage.getByRole('button', { name: 'Withdraw request' }).click();

  await expect(getDeclineButton(ownerPage)).toHaveCount(0);
});

test('an owner declines a join request', async ({ openApp }) => {
  const { owner, player, team } = await createTeamRequiringApproval();
  await addPlayer(team, player);
  const page = await openApp(owner, `/teams/${team.id}`);

  await page.getByRole('button', { name: 'Review' }).click();
  await getDeclineButton(page).click();

  await expect(getDeclineButton(page)).toHaveCount(0);
  expect(await listTeams(player)).toEqual([]);
});

test('a tap outside an edited sheet asks first, and Keep editing keeps the input', async ({
  openApp,
}) => {
  const owner = await createCoach();
  const page = await openApp(owner, `/teams/${(await createTeam(owner)).id}`);
  const nameInput = page.getByRole('textbox', { name: 'Team name' });
  await page.getByRole('button', { name: 'Team settings' }).click();
  await page.getByRole('button', { name: 'Name and level' }).click();
  await nameInput.click();
  await nameInput.fill('U15 Red');

  await page.touchscreen.tap(195, 100);
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeHidden();
  await expect(nameInput).toHaveValue('U15 Red');
});

test('an owner saves each team setting', async ({ openApp }) => {
  const owner = await createCoach();
  const page = await openApp(owner, `/teams/${(await createTeam(owner)).id}`);

  await page.getByRole('button', { name: 'Team settings' }).click();
  await page.getByRole('button', { name: 'Name and level' }).click();
  await page.getByRole('textbox', { name: 'Team name' }).fill('U15 Red');
  await page.getByRole('radio', { name: 'Club' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByRole('searchbox').fill('toronto');
  await page.getByRole('radio', { name: /^Toronto/ }).click();
  await page.getByRole('switch', { name: 'Approve new members' }).click();

  await expect
    .poll(() => listTeams(owner))
    .toMatchObject([
      { name: 'U15 Red', level: 'club', timeZone: 'America/Toronto', requiresApproval: true },
    ]);
});

test('a removed member can join again once the owner allows it', async ({ openApp }) => {
  const { coach: owner, player, team } = await createTeamWithPlayer();
  await removeMember(owner, team, player);
  const page = await openApp(owner, `/teams/${team.id}`);

  await page.getByRole('button', { name: 'Team settings' }).click();
  await page.getByRole('button', { name: 'Removed members' }).click();
  await page.getByRole('button', { name: 'Allow Pat Rivera back' }).click();
  await page.getByText('No removed members').waitFor();
  await addPlayer(team, player);

  expect(await listTeams(player)).toMatchObject([{ id: team.id }]);
});
