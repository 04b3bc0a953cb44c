import type { Locator, Route } from '@playwright/test';

import { unwrap } from '@/services/api/unwrap';

import { postMessages } from '../dev/api/chat';
import { saveItem } from '../dev/api/items';
import { buildDrawingBody } from '../test/support/builders';
import { getMessage, openChat, sendMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { createTeamWithPlayer } from './support/teams';

/** A team whose chat has the messages "Line 1" to "Line `messageCount`". */
async function createThread(messageCount: number) {
  const { coach, player, team } = await createTeamWithPlayer();
  const bodies = Array.from({ length: messageCount }, (_, index) => `Line ${index + 1}`);
  await postMessages(coach, team, bodies);
  return { coach, player, team };
}

async function scrollUpUntilVisible(target: Locator) {
  await expect(async () => {
    await target.page().mouse.wheel(0, -3000);
    await expect(target).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0] });
}

test('acceptance check 9: a message written offline is pending, then sent on reconnecting', async ({
  openApp,
}) => {
  const { coach, player, team } = await createTeamWithPlayer();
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
  const { coach, player, team } = await createTeamWithPlayer();
  await saveItem(coach, buildDrawingBody({ title: 'Rondo' }));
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

test('a long thread opens at its end and stays there when a message arrives', async ({
  openApp,
}) => {
  const { coach, player, team } = await createThread(60);
  const page = await openApp(player);
  await openChat(page);
  await expect(getMessage(page, /Line 60,/)).toBeInViewport();

  await postMessages(coach, team, ['Newest']);

  await expect(getMessage(page, /Newest/)).toBeInViewport();
});

test('a thread keeps its position when an earlier page arrives', async ({ openApp }) => {
  const page = await openApp((await createThread(250)).player);
  await openChat(page);
  // The earlier page is held back, to compare the list before and after it arrives.
  const earlierPage = new Promise<Route>((resolve) => void page.route(/before=/, resolve));
  await getMessage(page, /Line 250,/).hover();
  await scrollUpUntilVisible(page.getByLabel('Loading earlier messages'));

  await (await earlierPage).continue();

  await expect(getMessage(page, /Line 150,/)).toBeAttached();
  await expect(getMessage(page, /Line 152,/)).toBeInViewport();
});

test('a button returns from earlier messages to the newest one', async ({ openApp }) => {
  const page = await openApp((await createThread(60)).player);
  await openChat(page);
  await getMessage(page, /Line 60,/).hover();
  await scrollUpUntilVisible(getMessage(page, /Line 1,/));

  await page.getByRole('button', { name: 'Go to the newest message' }).click();

  await expect(getMessage(page, /Line 60,/)).toBeInViewport();
});

test('tapping a notification opens the chat of its team', async ({ openApp }) => {
  const { coach, player, team } = await createTeamWithPlayer();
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
