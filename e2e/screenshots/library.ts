import type { Route } from '@playwright/test';

import { unwrap } from '@/services/api/unwrap';

import { saveItem, shareItem } from '../../dev/api/items';
import { addStaff, createTeam } from '../../dev/api/teams';
import { toDrawingBody } from '../../dev/demo-data/drawings/diagram';
import { GIVE_AND_GO } from '../../dev/demo-data/drawings/soccer';
import { buildDrawingBody, buildPlanBody } from '../../test/support/builders';
import { openNewDrill, pickTool, tapDrawing } from '../support/drawing';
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
  await page.getByRole('radio', { name: /^Whole team/ }).waitFor();
  await captureScreen(page, 'share');
  await page.getByRole('button', { name: 'Stop sharing' }).click();
  await captureScreen(page, 'share-stop');
  await page.getByRole('radio', { name: /^Publish to Discover/ }).click();
  await captureScreen(page, 'share-publish');
  await goOffline(page);
  await page.getByText('You’re offline').waitFor();
  await captureScreen(page, 'share-offline');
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

  const item = await saveItem(coach, toDrawingBody(GIVE_AND_GO));
  await saveItem(coach, buildDrawingBody({ title: 'Rondo, four against two' }), item.id);
  await page.goto(`/teams/${team.id}`);
  await openLibraryTab(page);
  await page.getByRole('button', { name: 'Choose what to share' }).waitFor();
  await captureScreen(page, 'team-library-empty');
  await page.getByRole('button', { name: 'Choose what to share' }).click();
  await expect(getItemCard(page, 'Rondo, four against two')).toBeVisible();
  await captureScreen(page, 'picker');
  await getItemCard(page, 'Rondo, four against two').click();
  await page.getByRole('button', { name: 'Share with staff' }).waitFor();
  await captureScreen(page, 'share-first');

  await shareItem(coach, item, team);
  await page.goto(`/items/${item.id}`);
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Version history' }).click();
  await expect(page.getByText('Earlier versions')).toBeVisible();
  await expect(page.getByText('Duplicate')).toHaveCount(0);
  await captureScreen(page, 'history');
  await page.getByRole('button', { name: 'Casey Morgan' }).click();
  await page.getByRole('slider').waitFor();
  await captureScreen(page, 'history-preview');

  await page.goto(`/items/${(await saveItem(coach, buildPlanBody())).id}`);
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Version history' }).click();
  await page.getByText('No earlier versions').waitFor();
  await captureScreen(page, 'history-empty');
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
  await captureScreen(page, 'leave-editor');
  await page.getByRole('button', { name: 'Keep as draft' }).click();

  await getItemCard(page, 'Untitled').click();
  await captureScreen(page, 'detail-draft');
  await page.getByRole('button', { name: 'Back' }).click();

  await getItemCard(page, title).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await goOffline(page);
  await pickTool(page, 'Players');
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

test('two coaches edit one plan', async ({ openApp }) => {
  const [owner, staff] = await Promise.all([createCoach(), createCoach('Sam Okafor')]);
  const team = await createTeam(owner);
  await addStaff(owner, team, staff);
  const plan = await saveItem(owner, buildPlanBody());
  await shareItem(owner, plan, team);
  await saveItem(staff, { ...toDrawingBody(GIVE_AND_GO), title: 'Give and go' });
  const page = await openApp(staff, `/items/${plan.id}`);
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('button', { name: 'Add drill' }).click();
  await getItemCard(page.getByRole('dialog'), 'Give and go').click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Share what you added?').waitFor();
  await captureScreen(page, 'share-added');
  await page.getByRole('button', { name: 'Not now' }).click();
  await captureScreen(page, 'unshared-drill');

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Passing night');
  await saveItem(owner, buildPlanBody({ title: 'Shooting night' }), plan.id);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText(/^Your save replaced/).waitFor();
  await captureScreen(page, 'conflict');

  await unwrap(owner.api.DELETE('/items/{id}', { params: { path: { id: plan.id } } }));
  await page.reload();
  await page.getByText(/no longer available/i).waitFor();
  await captureScreen(page, 'unavailable');
});

test('a library that fails to load', async ({ openApp }) => {
  const coach = await createCoach();
  const team = await createTeam(coach, { sport: 'hockey' });
  const page = await openApp(coach, `/teams/${team.id}`);
  const isTeamLibrary = ({ pathname, search }: URL) =>
    pathname.endsWith(`${team.id}/items`) && search === '';
  const request = new Promise<Route>((resolve) => void page.route(isTeamLibrary, resolve));
  await openLibraryTab(page);
  await captureScreen(page, 'loading');
  await page.route(isTeamLibrary, (route) => route.abort());
  await (await request).abort();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'error');
});
