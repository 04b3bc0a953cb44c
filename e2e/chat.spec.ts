import type { Route } from '@playwright/test';

import { unwrap } from '@/services/api/unwrap';

import { postMessages } from '../dev/api/chat';
import { saveItem } from '../dev/api/items';
import { addPlayer, createTeam } from '../dev/api/teams';
import { getMessage, openChat, sendMessage } from './support/chat';
import { createCoach, createPlayer, expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';

async function createMembers() {
  const coach = await createCoach('Casey Coach');
  const player = await createPlayer('Pat Player');
  const team = await createTeam(coach);
  await addPlayer(team, player);
  return { coach, player, team };
}

test('acceptance check 9: a message written offline is pending, then sent on reconnecting', async ({
  openApp,
}) => {
  const { coach, player, team } = await createMembers();
  const page = await openApp(player);
  await openChat(page);
  await expect(page.getByText('No messages yet')).toBeVisible();

  await goOffline(page);
  await sendMessage(page, 'Running late');
  await expect(getMessage(page, /^You: Running late, .*Pending$/)).toBeVisible();

  await goOnline(page);
  await expect(getMessage(page, /^You: Running late, .*Sent$/)).toBeVisible({ timeout: 10_000 });
  const params = { path: { id: team.id } };
  const { data } = await unwrap(coach.api.GET('/teams/{id}/messages', { params }));
  expect(data.map(({ body }) => body)).toEqual(['Running late']);
});

test('a coach attaches and shares a drill, and the player sees a badge and the card', async ({
  openApp,
}) => {
  const { coach, player, team } = await createMembers();
  const frames = [{ shapes: [] }];
  await saveItem(coach, {
    itemType: 'drawing',
    kind: 'drill',
    sport: 'soccer',
    surface: 'half',
    title: 'Rondo',
    frames,
  });
  const playerPage = await openApp(player);
  const coachPage = await openApp(coach, `/teams/${team.id}`);

  await openChat(coachPage);
  await coachPage.getByRole('button', { name: 'Attach from the library' }).click();
  await coachPage
    .getByRole('dialog')
    .getByRole('button', { name: /^Rondo/ })
    .click();
  await coachPage.getByRole('button', { name: 'Share with the team' }).click();
  const shareSheet = coachPage.getByRole('dialog', { name: 'Share' });
  await shareSheet.getByRole('radio', { name: /^Whole team/ }).click();
  await shareSheet.getByRole('button', { name: /^Share/ }).click();
  await expect(shareSheet).toBeHidden();
  await sendMessage(coachPage, 'Learn this one');

  await playerPage.getByRole('tab', { name: 'Chat, 1 unread' }).click();
  await getMessage(playerPage, /^Rondo/).click();
  await expect(playerPage.getByRole('heading', { name: 'Rondo' })).toBeVisible();
});

test('a long thread opens at its end, follows new messages and keeps its position when paging back', async ({
  openApp,
}) => {
  const { coach, player, team } = await createMembers();
  await postMessages(
    coach,
    team,
    Array.from({ length: 250 }, (_, index) => `Line ${index + 1}`),
  );
  const page = await openApp(player);
  await openChat(page);
  await expect(getMessage(page, /Line 250,/)).toBeInViewport();

  await postMessages(coach, team, ['Newest']);
  await expect(getMessage(page, /Newest/)).toBeInViewport();

  // The earlier page is held back, to compare the list before and after it arrives.
  const earlierPage = new Promise<Route>((resolve) => void page.route(/before=/, resolve));
  await getMessage(page, /Newest/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(page.getByLabel('Loading earlier messages')).toBeInViewport({ timeout: 250 });
  }).toPass();
  await (await earlierPage).continue();
  await expect(getMessage(page, /Line 150,/)).toBeAttached();
  await expect(getMessage(page, /Line 153,/)).toBeInViewport();

  await page.getByRole('button', { name: 'Go to the newest message' }).click();
  await expect(getMessage(page, /Newest/)).toBeInViewport();
});

test('tapping a notification opens the chat of its team', async ({ openApp }) => {
  const { coach, player, team } = await createMembers();
  await postMessages(player, team, ['Is practice on?']);
  const page = await openApp(coach);
  await expect(page.getByRole('button', { name: /1 unread$/ })).toBeVisible();

  const notification = { isTapped: true, data: { subject: 'message', teamId: team.id } };
  await page.evaluate(
    (tappedNotification) => fireTestNotification(tappedNotification),
    notification,
  );
  await expect(getMessage(page, /Is practice on\?/)).toBeVisible();
});
