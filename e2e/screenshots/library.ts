import { unwrap } from '@/services/api/unwrap';

import { saveItem, shareItem } from '../../dev/api/items';
import { createTeam } from '../../dev/api/teams';
import { buildDrawingBody } from '../../test/support/builders';
import { openNewDrill, tapDrawing } from '../support/drawing';
import { createCoach, expect, signInDemoAccount, test } from '../support/fixtures';
import { getItemCard, openLibraryTab } from '../support/library';
import { goOffline, goOnline } from '../support/network';
import { captureScreen } from '../support/screenshot';

test('my library', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('coach'));
  await openLibraryTab(page);
  await expect(page.getByRole('button', { name: /Plan · / }).first()).toBeVisible();
  await captureScreen(page, 'my-library');

  await page.getByRole('checkbox', { name: 'Drills' }).click();
  await captureScreen(page, 'filtered');

  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await captureScreen(page, 'create-menu');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('searchbox').fill('zamboni');
  await expect(page.getByText('No results')).toBeVisible();
  await captureScreen(page, 'no-results');
});

test('item detail', async ({ openApp }) => {
  const coach = await signInDemoAccount('coach');
  const { data: items } = await unwrap(coach.api.GET('/items'));
  const findId = (itemType: string) => items.find((item) => item.itemType === itemType)?.id;

  const page = await openApp(coach, `/items/${findId('drawing')}`);
  await page.getByText(/^Updated/).waitFor();
  await captureScreen(page, 'detail');
  await page.getByRole('button', { name: 'More actions' }).click();
  await captureScreen(page, 'detail-menu');
  await page.getByRole('button', { name: 'Delete' }).click();
  await captureScreen(page, 'delete');

  await page.goto(`/items/${findId('plan')}`);
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('radio', { name: /^Whole team/ }).click();
  await captureScreen(page, 'share');
});

test('team library', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('player'));
  await openLibraryTab(page);
  await expect(page.getByRole('button', { name: /Plan · / }).first()).toBeVisible();
  await captureScreen(page, 'team-library');
});

test('new coach', async ({ openApp }) => {
  const coach = await createCoach();
  const team = await createTeam(coach);
  const page = await openApp(coach);
  await openLibraryTab(page);
  await expect(page.getByText('Your library is empty')).toBeVisible();
  await captureScreen(page, 'empty');

  const item = await saveItem(coach, buildDrawingBody({ title: 'Rondo' }));
  await saveItem(coach, buildDrawingBody({ title: 'Rondo, four against two' }), item.id);
  await page.goto(`/teams/${team.id}`);
  await openLibraryTab(page);
  await page.getByRole('button', { name: 'Choose what to share' }).click();
  await expect(getItemCard(page, 'Rondo, four against two')).toBeVisible();
  await captureScreen(page, 'picker');

  await shareItem(coach, item, team);
  await page.goto(`/items/${item.id}`);
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Version history' }).click();
  await expect(page.getByText('Earlier versions')).toBeVisible();
  await expect(page.getByText('Duplicate')).toHaveCount(0);
  await captureScreen(page, 'history');
});

test('unsynced work', async ({ openApp }) => {
  const coach = await createCoach();
  await createTeam(coach);
  const title = 'Pressing triggers against a back three, with recovery runs';
  const { id } = await saveItem(coach, buildDrawingBody({ title }));
  const page = await openApp(coach);
  await openNewDrill(page);
  await tapDrawing(page, [0.4, 0.5], [0.6, 0.4]);
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep as draft' }).click();

  await getItemCard(page, title).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await goOffline(page);
  await tapDrawing(page, [0.3, 0.3]);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('button', { name: /Waiting to sync$/ })).toBeVisible();
  await captureScreen(page, 'offline');

  await unwrap(coach.api.DELETE('/items/{id}', { params: { path: { id } } }));
  await goOnline(page);
  await expect(page.getByText('Keep your changes?')).toBeVisible();
  await captureScreen(page, 'refused');
  await page.getByRole('button', { name: 'Decide later' }).click();
  await getItemCard(page, title).click();
  await captureScreen(page, 'detail-refused');
});
