import { unwrap } from '@/services/api/unwrap';

import { createTeam } from '../dev/api/teams';
import { openNewDrill, tapDrawing } from './support/drawing';
import { createCoach, expect, test } from './support/fixtures';
import { getItemCard, openLibraryTab } from './support/library';
import { goOffline, goOnline } from './support/network';

test('a drill and a plan that uses it, both created offline, sync after a restart', async ({
  openApp,
}) => {
  const coach = await createCoach();
  const team = await createTeam(coach);
  const page = await openApp(coach);
  await expect(page.getByText(team.name)).toBeVisible();
  await goOffline(page);

  await openNewDrill(page);
  await tapDrawing(page, [0.5, 0.5]);
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Rondo');
  await page.getByRole('button', { name: 'Save drill' }).tap();

  await page.getByRole('button', { name: 'Create', exact: true }).tap();
  await page.getByRole('button', { name: /^Practice plan, / }).tap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Tuesday');
  await page.getByRole('button', { name: /^Block 1 drill/ }).tap();
  await getItemCard(page.getByRole('dialog'), 'Rondo').tap();
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page.getByText(/^Saved on this phone/).first()).toBeVisible();
  await expect(getItemCard(page, 'Rondo')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  const waitingCards = page.getByRole('button', { name: /Waiting to sync$/ });
  await expect(waitingCards).toHaveCount(2);

  await page.reload();
  await openLibraryTab(page);
  await expect(waitingCards).toHaveCount(2);
  await goOnline(page);

  await expect(waitingCards).toHaveCount(0);
  await expect(getItemCard(page, 'Tuesday')).toBeVisible();
  expect((await unwrap(coach.api.GET('/items'))).data).toMatchObject([
    { title: 'Tuesday', drawings: [{ title: 'Rondo' }] },
    { title: 'Rondo' },
  ]);
});
