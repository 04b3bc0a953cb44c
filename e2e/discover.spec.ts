import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { DrawingBody, Level } from '@/contracts/api.gen';
import { unwrap } from '@/services/api/unwrap';

import type { Account } from '../dev/api/accounts';
import { saveCopy } from '../dev/api/discover';
import { publishItem, saveItem } from '../dev/api/items';
import { createTeam } from '../dev/api/teams';
import { buildDrawingBody, buildPlanBody } from '../test/support/builders';
import {
  chooseFilter,
  createPlayableClip,
  openDiscoverTab,
  openPublishForm,
  searchDiscover,
} from './support/discover';
import { createCoach, expect, test } from './support/fixtures';
import { getItemCard, openLibraryTab } from './support/library';

/** All tests share one feed, so each searches for a tag of its own. */
function createTag() {
  return randomUUID().slice(0, 8);
}

async function publishDrill(author: Account, fields: Partial<DrawingBody>, level?: Level) {
  const drill = await saveItem(author, buildDrawingBody(fields));
  await publishItem(author, drill, level);
  return drill;
}

async function listBlocks({ api }: Account) {
  const { data } = await unwrap(api.GET('/items', { params: { query: { itemType: 'plan' } } }));
  if (!data[0]) return [];
  const plan = await unwrap(api.GET('/items/{id}', { params: { path: { id: data[0].id } } }));
  if (plan.itemType !== 'plan') throw new Error(`Expected a plan, got ${plan.itemType}`);
  return plan.blocks.map(({ name, drawingId }) => ({
    name,
    drillOwnerId: plan.drawings.find(({ id }) => id === drawingId)?.ownerId,
  }));
}

test('acceptance check 8: a saved copy is unchanged when its author edits the original', async ({
  openApp,
}) => {
  const [coachA, coachB] = [await createCoach('Coach A'), await createCoach('Coach B')];
  const tag = createTag();
  const body = buildDrawingBody({ title: 'Box passing', description: 'Two touches.', tags: [tag] });
  const original = await saveItem(coachA, body);
  const pageA = await openApp(coachA, `/items/${original.id}`);
  await openPublishForm(pageA);
  await pageA.getByRole('radio', { name: 'Youth' }).click();
  await pageA.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(pageA.getByText('Published to Discover')).toBeVisible();

  const page = await openApp(coachB);
  await openDiscoverTab(page);
  await searchDiscover(page, tag);
  await getItemCard(page, 'Box passing').click();
  await page.getByRole('button', { name: 'Save to My Library' }).click();
  await expect(page.getByText('Youth · 1 save')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await openLibraryTab(page);
  await expect(getItemCard(page, 'Box passing')).toBeVisible();

  await saveItem(coachA, { ...body, title: 'Edited', description: 'One touch.' }, original.id);
  await page.goto(`/discover/${original.id}`);
  await expect(page.getByText('One touch.')).toBeVisible();
  await page.getByRole('button', { name: 'Open in My Library' }).click();
  await expect(page.getByRole('heading', { name: 'Box passing' })).toBeVisible();
  await expect(page.getByText('Two touches.')).toBeVisible();
  await expect(page.getByText(/Original by Coach A/)).toBeVisible();
});

/** A hockey coach, and three published drawings of which only they know the tag. */
async function createFeed() {
  const [author, coach] = await Promise.all([createCoach(), createCoach()]);
  await createTeam(coach, { sport: 'hockey' });
  const tag = createTag();
  const fields = { sport: 'hockey' as const, tags: [tag] };
  await saveCopy(coach, await publishDrill(author, { ...fields, title: 'Popular' }, 'club'));
  await publishDrill(author, { ...fields, title: 'Recent', kind: 'system' });
  await publishDrill(author, { ...fields, title: 'Grass', sport: 'soccer' });
  return { coach, tag };
}

const FILTER_CASES: {
  title: string;
  applyFilter: (page: Page) => Promise<void>;
  expectedTitles: RegExp[];
}[] = [
  {
    title: 'Most saved sorts the feed by saves',
    applyFilter: (page) => chooseFilter(page, 'Sort', 'Most saved'),
    expectedTitles: [/Popular/, /Recent/],
  },
  {
    title: 'All sports adds the sports that the coach has no team in',
    applyFilter: (page) => chooseFilter(page, 'Sport', 'All sports'),
    expectedTitles: [/Grass/, /Recent/, /Popular/],
  },
  {
    title: 'a level narrows the feed',
    applyFilter: (page) => chooseFilter(page, 'Level', 'Club'),
    expectedTitles: [/Popular/],
  },
  {
    title: 'a type narrows the feed',
    applyFilter: (page) => page.getByRole('checkbox', { name: 'Systems' }).click(),
    expectedTitles: [/Recent/],
  },
];

for (const { title, applyFilter, expectedTitles } of FILTER_CASES) {
  test(title, async ({ openApp }) => {
    const { coach, tag } = await createFeed();
    const page = await openApp(coach);
    const cards = page.getByRole('button', { name: / · 1 frame/ });
    await openDiscoverTab(page);
    await searchDiscover(page, tag);
    await expect(cards, 'the team’s sport, newest first').toHaveText([/Recent/, /Popular/]);

    await applyFilter(page);

    await expect(cards).toHaveText(expectedTitles);
  });
}

test('scrolling loads the feed to its end', async ({ openApp }) => {
  const author = await createCoach();
  const tags = [createTag()];
  await publishDrill(author, { title: 'Oldest', tags });
  await Promise.all(
    Array.from({ length: 24 }, () => publishDrill(author, { title: 'Newer', tags })),
  );
  const page = await openApp(await createCoach());
  await openDiscoverTab(page);
  const searchResponse = page.waitForResponse(/\/discover\?.*search=/);
  await searchDiscover(page, tags.join());
  expect((await (await searchResponse).json()).nextCursor).not.toBeNull();
  await getItemCard(page, 'Newer').first().hover();

  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 5000);
      return getItemCard(page, 'Oldest').count();
    })
    .toBe(1);
});

test('Add to plan appends a copy of the drill to an existing plan', async ({ openApp }) => {
  const drill = await publishDrill(await createCoach(), { title: 'Gates' });
  const coach = await createCoach();
  await saveItem(coach, buildPlanBody({ title: 'Tonight' }));
  const page = await openApp(coach, `/discover/${drill.id}`);

  await page.getByRole('button', { name: 'Add to plan' }).click();
  await getItemCard(page, 'Tonight').click();

  await expect(page.getByText('Added to “Tonight”')).toBeVisible();
  await expect
    .poll(() => listBlocks(coach))
    .toEqual([{ name: 'Warm-up' }, { name: 'Gates', drillOwnerId: coach.id }]);
});

test('a new plan starts with the drill, and its picker finds another in Discover', async ({
  openApp,
}) => {
  const [author, coach] = [await createCoach(), await createCoach()];
  const tag = createTag();
  await publishDrill(author, { title: 'Finishing', tags: [tag] });
  const drill = await publishDrill(author, { title: 'Gates' });
  const page = await openApp(coach, `/discover/${drill.id}`);

  await page.getByRole('button', { name: 'Add to plan' }).click();
  await page.getByRole('button', { name: 'New plan' }).click();
  await page.getByRole('button', { name: 'Add drill' }).click();
  await page.getByRole('radio', { name: 'Discover' }).click();
  await searchDiscover(page, tag);
  await getItemCard(page, 'Finishing').click();
  await expect(page.getByRole('textbox', { name: 'Block 2 name' })).toHaveValue('Finishing');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(() => listBlocks(coach))
    .toEqual([
      { name: 'Gates', drillOwnerId: coach.id },
      { name: 'Finishing', drillOwnerId: coach.id },
    ]);
});

test('a clip is published only with consent', async ({ openApp }) => {
  const author = await createCoach();
  await createTeam(author);
  const clip = await createPlayableClip(author, 'Counter');
  const page = await openApp(author, `/items/${clip.id}`);
  await openPublishForm(page);

  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect(page.getByText(/^Confirm that everyone in the video agreed/)).toBeVisible();
  await page.getByRole('switch', { name: 'Everyone in the video agreed' }).click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();

  await expect(page.getByText('Published to Discover')).toBeVisible();
});

test('a published clip plays for another coach', async ({ openApp }) => {
  const author = await createCoach();
  const clip = await createPlayableClip(author, 'Counter');
  await publishItem(author, clip);
  const page = await openApp(await createCoach(), `/discover/${clip.id}`);

  await page.getByRole('button', { name: 'Play', exact: true }).click();

  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuetext',
    /^0:0[1-9]/,
  );
});

test('an unpublished item is no longer available to another coach', async ({ openApp }) => {
  const author = await createCoach();
  const drill = await publishDrill(author, { title: 'Gates' });
  const authorPage = await openApp(author, `/items/${drill.id}`);

  await openPublishForm(authorPage);
  await authorPage.getByRole('button', { name: 'Unpublish' }).click();
  await expect(authorPage.getByText('Removed from Discover')).toBeVisible();

  const page = await openApp(await createCoach(), `/discover/${drill.id}`);
  await expect(page.getByText('No longer available')).toBeVisible();
});
