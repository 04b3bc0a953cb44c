import type { Page } from '@playwright/test';

import { unwrap } from '@/services/api/unwrap';

import { postMessages } from '../dev/api/chat';
import { publishItem, saveItem } from '../dev/api/items';
import { addPlayer, createTeam } from '../dev/api/teams';
import { buildDrawingBody } from '../test/support/builders';
import { getMessage } from './support/chat';
import { openDiscoverTab, searchDiscover } from './support/discover';
import { createCoach, createPlayer, expect, test } from './support/fixtures';
import { getItemCard } from './support/library';

async function sendReport(page: Page) {
  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await page.getByRole('button', { name: 'Bullying or hate' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
}

async function createChat() {
  const coach = await createCoach();
  const [author, reader] = [await createPlayer('Robin Rude'), await createPlayer()];
  const team = await createTeam(coach);
  await addPlayer(team, author);
  await addPlayer(team, reader);
  await postMessages(coach, team, ['Practice at six']);
  const { id: rudeMessageId } = await postMessages(author, team, ['You are useless']);
  return { coach, reader, team, rudeMessageId };
}

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

test('a reported item leaves the feed, and Undo restores it', async ({ openApp }) => {
  const author = await createCoach();
  const title = `Drill ${author.id.slice(0, 8)}`;
  await publishItem(author, await saveItem(author, buildDrawingBody({ title })));
  const page = await openApp(await createCoach());
  await openDiscoverTab(page);
  await searchDiscover(page, title);
  await getItemCard(page, title).click();

  await page.getByRole('button', { name: 'Report or block' }).click();
  await sendReport(page);
  await expect(page.getByText('No results')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(getItemCard(page, title)).toBeVisible();
});

test('a reported message disappears for the reporter', async ({ openApp }) => {
  const page = await openApp((await createChat()).reader);
  await openTab(page, 'Chat');

  await getMessage(page, 'You are useless').click();
  await sendReport(page);

  await expect(page.getByText('Reported, and hidden from you')).toBeVisible();
  await expect(getMessage(page, 'Practice at six')).toBeVisible();
  await expect(getMessage(page, 'You are useless')).toHaveCount(0);
});

test('a reported message is flagged in the coach’s open chat', async ({ openApp }) => {
  const { coach, reader, team, rudeMessageId } = await createChat();
  const page = await openApp(coach, `/teams/${team.id}`);
  await openTab(page, 'Chat');
  await getMessage(page, 'You are useless').waitFor();

  await unwrap(
    reader.api.POST('/reports', {
      body: { targetType: 'message', targetId: rudeMessageId, reason: 'harassment', details: '' },
    }),
  );

  await expect(page.getByText('Reported', { exact: true })).toBeVisible();
});

test("a blocked teammate's messages are hidden until they are unblocked in Profile", async ({
  openApp,
}) => {
  const page = await openApp((await createChat()).reader);
  await openTab(page, 'Chat');

  await getMessage(page, 'You are useless').click();
  await page.getByRole('button', { name: 'Block Robin Rude' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('Blocked Robin Rude')).toBeVisible();
  await expect(getMessage(page, 'Practice at six')).toBeVisible();
  await expect(getMessage(page, 'You are useless')).toHaveCount(0);

  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Blocked people' }).click();
  await page.getByRole('button', { name: 'Unblock Robin Rude' }).click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Chat');
  await expect(getMessage(page, 'You are useless')).toBeVisible();
});

test('the rules, the stored data and the support address open without signing in', async ({
  openApp,
}) => {
  const page = await openApp();

  for (const [name, text] of [
    ['Community rules', 'Keep children safe'],
    ['Your data', 'What we store'],
    ['Support', 'support@example.com'],
  ] as const) {
    await page.getByRole('link', { name }).click();
    await expect(page.getByText(text)).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  }
});
