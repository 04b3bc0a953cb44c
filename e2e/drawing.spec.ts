import type { Page } from '@playwright/test';

import { saveItem } from '../dev/api/items';
import { createTeam } from '../dev/api/teams';
import { toDrawingBody } from '../dev/demo-data/drawings/diagram';
import { GIVE_AND_GO } from '../dev/demo-data/drawings/soccer';
import { unwrap } from '../src/services/api/unwrap';
import { buildDrawingBody } from '../test/support/builders';
import {
  dragOnDrawing,
  getDrawingArea,
  openNewDrill,
  pickTool,
  tapDrawing,
} from './support/drawing';
import { createCoach, expect, test } from './support/fixtures';
import { getItemCard, openLibraryTab } from './support/library';
import { goOffline } from './support/network';
import { dragSortableItem, getPoint, pinchTouch } from './support/touch';

async function createSoccerCoach() {
  const coach = await createCoach('Dana');
  await createTeam(coach, { sport: 'soccer' });
  return coach;
}

async function openLibraryItem(page: Page, title: string) {
  await openLibraryTab(page);
  await getItemCard(page, title).tap();
}

test('acceptance check 2: a drill with 3 players, a pass and 2 frames survives a restart', async ({
  openApp,
}) => {
  const coach = await createSoccerCoach();
  const page = await openApp(coach);
  await openNewDrill(page);
  await tapDrawing(page, [0.3, 0.6], [0.7, 0.5], [0.4, 0.3]);
  await pickTool(page, 'Arrows', 'Pass');
  await dragOnDrawing(page, [0.3, 0.6], [0.7, 0.5]);
  await page.getByRole('button', { name: 'Next frame' }).tap();
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Triangle passing');
  await page.getByRole('button', { name: 'Save drill' }).tap();
  await expect(page.getByRole('heading', { name: 'My Library' })).toBeVisible();
  await expect
    .poll(async () => (await unwrap(coach.api.GET('/items'))).data)
    .toMatchObject([{ frameCount: 2 }]);

  await page.reload();

  await openLibraryItem(page, 'Triangle passing');
  await expect(page.getByRole('img', { name: 'Frame 1 of 2: Player ×3, Pass ×1' })).toBeVisible();
  await page.getByRole('tab', { name: 'Frame 2' }).tap();
  await expect(page.getByRole('img', { name: 'Frame 2 of 2: Player ×3' })).toBeVisible();
});

test('a drawing closed as a draft reopens after a restart', async ({ openApp }) => {
  const page = await openApp(await createSoccerCoach());
  await openNewDrill(page);
  await tapDrawing(page, [0.5, 0.5]);
  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'Keep as draft' }).tap();
  await expect(page.getByRole('button', { name: 'Untitled' })).toBeVisible();

  await page.reload();

  await openLibraryItem(page, 'Untitled');
  await page.getByRole('button', { name: 'Edit', exact: true }).tap();
  await expect(getDrawingArea(page)).toHaveAccessibleName('Drawing area: Player ×1');
});

test('a pinch zooms in and draws nothing', async ({ openApp }) => {
  const page = await openApp(await createSoccerCoach());
  await openNewDrill(page);
  await pinchTouch(page, await getPoint(getDrawingArea(page)), 3);
  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeVisible();
  await expect(getDrawingArea(page)).toHaveAccessibleName('Drawing area: Empty');
});

test('a frame is reordered by a long press and a drag', async ({ openApp }) => {
  const page = await openApp(await createSoccerCoach());
  await openNewDrill(page);
  await page.getByRole('button', { name: 'Next frame' }).tap();
  await tapDrawing(page, [0.5, 0.5]);
  const [first, second] = [1, 2].map((number) =>
    page.getByRole('tab', { name: `Frame ${number}` }),
  );

  await dragSortableItem(second, await getPoint(first, 0.2));

  await expect(first).toHaveAttribute('aria-selected', 'true');
  await expect(getDrawingArea(page)).toHaveAccessibleName('Drawing area: Player ×1');
});

test('playing a drill moves its markers on to the next frame', async ({ openApp }) => {
  const coach = await createSoccerCoach();
  await saveItem(coach, toDrawingBody(GIVE_AND_GO));
  const page = await openApp(coach);
  await openLibraryItem(page, GIVE_AND_GO.title);
  const dribbler = page.getByTestId('marker-home-10');
  const startBox = await dribbler.boundingBox();

  await page.getByRole('button', { name: 'Play animation' }).tap();

  await page.getByRole('img', { name: /^Frame 2 of 2/ }).waitFor();
  await expect.poll(async () => (await dribbler.boundingBox())!.y).toBeLessThan(startBox!.y - 50);
});

test('a drill is shared as an image with no connection', async ({ openApp }) => {
  const coach = await createSoccerCoach();
  await saveItem(coach, toDrawingBody(GIVE_AND_GO));
  const page = await openApp(coach);
  await openLibraryItem(page, GIVE_AND_GO.title);
  await page.getByRole('button', { name: 'Share as image' }).tap();
  await goOffline(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share image' }).tap();

  expect((await download).suggestedFilename()).toBe('Slalom give and go finish.png');
});

test('the viewer’s Zoom out button reverts a pinch', async ({ openApp }) => {
  const coach = await createCoach();
  const page = await openApp(coach, `/items/${(await saveItem(coach, buildDrawingBody())).id}`);
  const getMarkerWidth = async () => (await page.getByTestId('marker-a').boundingBox())!.width;
  const fittedWidth = await getMarkerWidth();

  await pinchTouch(page, await getPoint(page.getByRole('img', { name: /^Frame 1 of 1/ })), 2.5);
  await expect.poll(getMarkerWidth).toBeGreaterThan(fittedWidth * 1.4);

  await page.getByRole('button', { name: 'Zoom out' }).tap();
  await expect.poll(getMarkerWidth).toBe(fittedWidth);
});
