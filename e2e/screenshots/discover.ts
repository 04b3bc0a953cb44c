import type { Page } from '@playwright/test';

import { unwrap } from '@/services/api/unwrap';

import { createEvent } from '../../dev/api/calendar';
import { publishItem, saveItem } from '../../dev/api/items';
import { createTeam } from '../../dev/api/teams';
import { buildDrawingBody } from '../../test/support/builders';
import {
  chooseFilter,
  createPlayableClip,
  openDiscoverTab,
  openPublishForm,
  searchDiscover,
} from '../support/discover';
import { createCoach, expect, signInDemoAccount, test } from '../support/fixtures';
import { getItemCard } from '../support/library';
import { goOffline } from '../support/network';
import { captureScreen, waitForStableLayout } from '../support/screenshot';

async function openPublishedItem(page: Page, title: string) {
  await searchDiscover(page, title);
  await getItemCard(page, title).first().click();
  await expect(page.getByRole('button', { name: 'Report or block' })).toBeVisible();
}

test('feed', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('coach'));
  await openDiscoverTab(page);
  await expect(page.getByRole('button', { name: / saves?$/ }).first()).toBeVisible();
  await captureScreen(page, 'feed');

  await chooseFilter(page, 'Sport', 'All sports');
  await chooseFilter(page, 'Sort', 'Most saved');
  await expect(getItemCard(page, 'Passing diamond')).toBeVisible();
  await captureScreen(page, 'most-saved');

  await openPublishedItem(page, 'Your first practice');
  await captureScreen(page, 'plan');
  await page.getByRole('button', { name: 'Back' }).click();
  await openPublishedItem(page, '2v1 to goal');
  await captureScreen(page, 'drill');
  await page.getByRole('button', { name: 'Add to plan' }).click();
  await expect(getItemCard(page, 'Press high, attack wide').last()).toBeVisible();
  await captureScreen(page, 'add-to-plan');
});

test('playlist', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('staff'));
  await openDiscoverTab(page);
  await openPublishedItem(page, 'Attacking down the wing');
  await captureScreen(page, 'playlist');

  await page.getByRole('button', { name: /^Play/ }).first().click();
  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuetext',
    /^0:0[1-9]/,
  );
  await captureScreen(page, 'playlist-playing');
});

test('first plan', async ({ openApp }) => {
  const coach = await createCoach();
  await createEvent(coach, await createTeam(coach));
  const page = await openApp(coach);
  await openDiscoverTab(page);
  await openPublishedItem(page, 'Passing diamond');
  await page.getByRole('button', { name: 'Save to My Library' }).click();
  await expect(page.getByText('Saved to My Library')).toBeVisible();
  await captureScreen(page, 'saved');

  await page.getByRole('button', { name: 'Add to plan' }).click();
  await expect(page.getByText('No soccer plans yet')).toBeVisible();
  await captureScreen(page, 'no-plans');
  await page.getByRole('button', { name: 'New plan for the next practice' }).click();
  await page.getByRole('button', { name: 'Add drill' }).click();
  // A click while the sheet slides in scrolls the sheet's header out of the viewport.
  await waitForStableLayout(page);
  await page.getByRole('radio', { name: 'Discover' }).click();
  await expect(page.getByRole('button', { name: /Saved · / })).toBeVisible();
  await captureScreen(page, 'picker');
});

test('feed states', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('coach'));
  await page.route('**/discover?*', () => undefined);
  await openDiscoverTab(page);
  await captureScreen(page, 'loading');

  await page.route('**/discover?*', (route) => route.abort());
  await searchDiscover(page, 'press');
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await captureScreen(page, 'error');

  await page.unroute('**/discover?*');
  await searchDiscover(page, 'zamboni');
  await expect(page.getByText('No results')).toBeVisible();
  await captureScreen(page, 'no-results');

  await goOffline(page);
  await searchDiscover(page, 'rondo');
  await expect(page.getByText('This isn’t saved on your phone yet')).toBeVisible();
  await captureScreen(page, 'offline');
});

test('empty feed', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('coach'));
  await page.route('**/discover?*', async (route) =>
    route.fulfill({ response: await route.fetch(), json: { data: [], nextCursor: null } }),
  );
  await openDiscoverTab(page);
  await expect(page.getByText('Show all sports')).toBeVisible();
  await captureScreen(page, 'empty');
});

test('publishing', async ({ openApp }) => {
  const author = await createCoach('Maximiliana Featherstonehaugh-Cholmondel');
  const drill = await saveItem(author, buildDrawingBody({ sport: 'lacrosse' }));
  await publishItem(author, drill);
  const page = await openApp(author, `/items/${drill.id}`);
  await openPublishForm(page);
  await captureScreen(page, 'published-without-team');

  await createTeam(author);
  const clip = await createPlayableClip(author, 'Winning it back within five seconds');
  await page.goto(`/items/${clip.id}`);
  await openPublishForm(page);
  await captureScreen(page, 'publish');
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await captureScreen(page, 'consent');
  await page.getByRole('switch').click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(page.getByText('Published to Discover')).toBeVisible();

  const readerPage = await openApp(await createCoach(), `/discover/${clip.id}`);
  await readerPage.getByRole('button', { name: 'Play', exact: true }).waitFor();
  await captureScreen(readerPage, 'clip');
  await unwrap(author.api.DELETE('/me'));
  await readerPage.reload();
  await expect(readerPage.getByText('No longer available')).toBeVisible();
  await captureScreen(readerPage, 'unavailable');
});

test('an item that cannot be published', async ({ openApp }) => {
  const author = await createCoach();
  const drill = await saveItem(author, buildDrawingBody());
  await publishItem(author, drill);
  const page = await openApp(author);
  await page.route('**/sharing', async (route) => {
    const response = await route.fetch();
    const sharing = await response.json();
    sharing.discover.refusal = 'item_taken_down';
    await route.fulfill({ response, json: sharing });
  });
  await page.goto(`/items/${drill.id}`);
  await openPublishForm(page);
  await page.getByText('This can’t be published').waitFor();
  await captureScreen(page, 'publish-refused');
});
