import type { Page } from '@playwright/test';

import { unwrap } from '@/services/api/unwrap';

import type { Account } from '../dev/api/accounts';
import { createEvent } from '../dev/api/calendar';
import { saveItem, shareItem } from '../dev/api/items';
import { addPlayer, addStaff, createTeam, removeMember, requireApproval } from '../dev/api/teams';
import { buildDrawingBody } from '../test/support/builders';
import { openChat, sendMessage } from './support/chat';
import { createCoach, createPlayer, expect, test } from './support/fixtures';
import { getItemCard } from './support/library';

/** An acknowledged message shows that the socket is open. */
async function connectChat(page: Page) {
  await openChat(page);
  await sendMessage(page, 'Hello');
  await page.getByRole('button', { name: /^You: Hello, .*Sent$/ }).waitFor();
}

async function listTeamNames(account: Account) {
  return (await unwrap(account.api.GET('/teams'))).data.map(({ name }) => name);
}

async function openPlayerChat(openApp: (account: Account) => Promise<Page>) {
  const [owner, player] = await Promise.all([createCoach(), createPlayer()]);
  const team = await createTeam(owner);
  await addPlayer(team, player);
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

test('a demoted coach loses staff-only items at once, and the team keeps their drill', async ({
  openApp,
}) => {
  const [owner, staff] = await Promise.all([createCoach(), createCoach('Robin Adeyemi')]);
  const team = await createTeam(owner);
  await addStaff(owner, team, staff);
  await shareItem(
    owner,
    await saveItem(owner, buildDrawingBody({ title: 'Lineup' })),
    team,
    'staff',
  );
  await shareItem(staff, await saveItem(staff, buildDrawingBody({ title: 'Rondo' })), team, 'team');
  const staffPage = await openApp(staff, `/teams/${team.id}`);
  await connectChat(staffPage);
  await staffPage.getByRole('tab', { name: 'Library' }).click();
  await expect(getItemCard(staffPage, 'Lineup')).toBeVisible();

  const ownerPage = await openApp(owner, `/teams/${team.id}`);
  await ownerPage.getByRole('tab', { name: 'Roster' }).click();
  await ownerPage.getByRole('button', { name: 'Robin Adeyemi, Staff' }).click();
  await ownerPage.getByRole('radio', { name: 'Player' }).click();
  await ownerPage.getByRole('button', { name: 'Save' }).click();
  await expect(getItemCard(staffPage, 'Lineup')).toHaveCount(0);

  await ownerPage.getByRole('tab', { name: 'Chat' }).click();
  await ownerPage.getByRole('button', { name: /^Robin Adeyemi: Hello/ }).waitFor();
  await unwrap(staff.api.DELETE('/me'));
  await expect(ownerPage.getByRole('button', { name: /^Deleted user: Hello/ })).toBeVisible();
  await ownerPage.getByRole('tab', { name: 'Library' }).click();
  await expect(getItemCard(ownerPage, 'Rondo')).toBeVisible();
});

test('a coach sees a join request arrive and be withdrawn, and declines another', async ({
  openApp,
}) => {
  const [owner, player] = await Promise.all([createCoach(), createPlayer('Pat Rivera')]);
  const team = await createTeam(owner);
  await requireApproval(owner, team);
  const ownerPage = await openApp(owner, `/teams/${team.id}`);
  await connectChat(ownerPage);
  await ownerPage.getByRole('tab', { name: 'Roster' }).click();
  await ownerPage.getByText('No players yet').waitFor();
  const declineButton = ownerPage.getByRole('button', { name: 'Decline Pat Rivera' });

  await addPlayer(team, player);
  await expect(declineButton).toBeVisible();
  const playerPage = await openApp(player);
  await playerPage.getByRole('button', { name: 'Withdraw request' }).click();
  await expect(declineButton).toHaveCount(0);

  await addPlayer(team, player);
  await declineButton.click();
  await expect(declineButton).toHaveCount(0);
  expect(await listTeamNames(player)).toEqual([]);
});

test('an owner saves each team setting', async ({ openApp }) => {
  const owner = await createCoach();
  const page = await openApp(owner, `/teams/${(await createTeam(owner)).id}`);

  await page.getByRole('button', { name: 'Team settings' }).click();
  await page.getByRole('button', { name: 'Name and level' }).click();
  await page.getByRole('textbox', { name: 'Team name' }).fill('U15 Red');
  await page.getByRole('radio', { name: 'Club' }).click();
  await page.touchscreen.tap(195, 100);
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByRole('searchbox').fill('toronto');
  await page.getByRole('radio', { name: /^Toronto/ }).click();
  await page.getByRole('switch', { name: 'Approve new members' }).click();

  await expect
    .poll(async () => (await unwrap(owner.api.GET('/teams'))).data)
    .toMatchObject([
      { name: 'U15 Red', level: 'club', timeZone: 'America/Toronto', requiresApproval: true },
    ]);
});

test('a removed member can join again once the owner allows it', async ({ openApp }) => {
  const [owner, player] = await Promise.all([createCoach(), createPlayer('Pat Rivera')]);
  const team = await createTeam(owner);
  await addPlayer(team, player);
  await removeMember(owner, team, player);
  const page = await openApp(owner, `/teams/${team.id}`);

  await page.getByRole('button', { name: 'Team settings' }).click();
  await page.getByRole('button', { name: 'Removed members' }).click();
  await page.getByRole('button', { name: 'Allow Pat Rivera back' }).click();
  await page.getByText('No removed members').waitFor();
  await addPlayer(team, player);

  expect(await listTeamNames(player)).toEqual([team.name]);
});
