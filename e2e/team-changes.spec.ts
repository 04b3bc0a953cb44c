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

test('an open app shows a new event, then explains the removal of its player', async ({
  openApp,
}) => {
  const [owner, player] = await Promise.all([createCoach(), createPlayer()]);
  const team = await createTeam(owner);
  await addPlayer(team, player);
  const page = await openApp(player);
  await connectChat(page);
  await page.getByRole('tab', { name: 'Hub' }).click();
  await page.getByText('No upcoming events').waitFor();

  await createEvent(owner, team, { title: 'Tryouts' });
  await expect(page.getByRole('button', { name: /^Next: Tryouts/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Chat' }).click();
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

test('an owner saves each team setting and allows a removed member back', async ({ openApp }) => {
  const [owner, player] = await Promise.all([createCoach(), createPlayer('Pat Rivera')]);
  const team = await createTeam(owner);
  await addPlayer(team, player);
  await removeMember(owner, team, player);
  const page = await openApp(owner, `/teams/${team.id}`);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.getByRole('button', { name: 'Copy', exact: true }).click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(team.inviteCode);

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
  await page.getByRole('button', { name: 'Removed members' }).click();
  await page.getByRole('button', { name: 'Allow Pat Rivera back' }).click();
  await expect(page.getByText('No removed members')).toBeVisible();

  expect((await unwrap(owner.api.GET('/teams'))).data).toMatchObject([
    { name: 'U15 Red', level: 'club', timeZone: 'America/Toronto', requiresApproval: true },
  ]);
  await addPlayer(team, player);
});
