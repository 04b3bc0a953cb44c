import { unwrap } from '@/services/api/unwrap';

import { saveItem, shareItem } from '../dev/api/items';
import { addPlayer, createTeam } from '../dev/api/teams';
import { buildDrawingBody, buildPlanBlock, buildPlanBody } from '../test/support/builders';
import { createCoach, createPlayer, expect, test } from './support/fixtures';
import { getBlockInput, openNewPlan } from './support/plans';
import { dragSortableItem, getPoint } from './support/touch';

const ERROR_COLOR = 'rgb(192, 62, 71)';

async function createCoachWithTeam() {
  const coach = await createCoach();
  return { coach, team: await createTeam(coach) };
}

test('acceptance check 3: blocks of 20, 25 and 20 minutes read 65 in red, and save', async ({
  openApp,
}) => {
  const { coach } = await createCoachWithTeam();
  const page = await openApp(coach);
  await page.getByRole('button', { name: /^U14 Red/ }).waitFor();
  await openNewPlan(page);
  await page.getByRole('textbox', { name: 'Title' }).fill('Tuesday practice');
  await page.getByRole('textbox', { name: 'Target length' }).fill('60');
  await getBlockInput(page, 1, 'minutes').fill('20');
  await page.getByRole('button', { name: 'Add block' }).click();
  await getBlockInput(page, 2, 'minutes').fill('25');
  await page.getByRole('button', { name: 'Add block' }).click();
  await getBlockInput(page, 3, 'minutes').fill('20');

  await expect(page.getByText('65', { exact: true })).toHaveCSS('color', ERROR_COLOR);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Plan saved')).toBeVisible();
  await expect
    .poll(async () => (await unwrap(coach.api.GET('/items'))).data)
    .toMatchObject([{ title: 'Tuesday practice', targetMinutes: 60, blockMinutes: [20, 25, 20] }]);
});

test('acceptance check 4: a block of 0 minutes blocks Save', async ({ openApp }) => {
  const { coach } = await createCoachWithTeam();
  const page = await openApp(coach);
  await page.getByRole('button', { name: /^U14 Red/ }).waitFor();
  await openNewPlan(page);
  await page.getByRole('textbox', { name: 'Title' }).fill('Tuesday practice');
  await getBlockInput(page, 1, 'minutes').fill('0');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('1–120 minutes')).toBeVisible();
  await expect(getBlockInput(page, 1, 'minutes')).toBeFocused();
  expect((await unwrap(coach.api.GET('/items'))).data).toEqual([]);
});

test('sharing from the builder first saves a block that was dragged', async ({ openApp }) => {
  const { coach, team } = await createCoachWithTeam();
  const blocks = ['Warm-up', 'Rondos'].map((name) => buildPlanBlock({ name }));
  const plan = await saveItem(coach, buildPlanBody({ blocks }));
  const page = await openApp(coach, `/items/${plan.id}`);
  await page.getByRole('button', { name: 'Edit' }).click();

  const end = await getPoint(page.getByLabel('Reorder block 2'));
  await dragSortableItem(page.getByLabel('Reorder block 1'), end);
  await expect(getBlockInput(page, 1, 'name')).toHaveValue('Rondos');
  await page.getByRole('button', { name: 'Share' }).click();
  await page.getByRole('radio', { name: /^Whole team/ }).click();
  await page.getByRole('button', { name: /^Share with/ }).click();

  await expect(page.getByText(`Shared with ${team.name}`)).toBeVisible();
  expect(
    await unwrap(coach.api.GET('/items/{id}', { params: { path: { id: plan.id } } })),
  ).toMatchObject({ blocks: [{ name: 'Rondos' }, { name: 'Warm-up' }] });
});

test('a player sees which drills of a plan are removed or for coaches only', async ({
  openApp,
}) => {
  const { coach, team } = await createCoachWithTeam();
  const player = await createPlayer();
  await addPlayer(team, player);
  const staffDrill = await saveItem(coach, buildDrawingBody({ title: 'Secret corner' }));
  const deletedDrill = await saveItem(coach, buildDrawingBody());
  const blocks = [staffDrill, deletedDrill].map(({ id }) => buildPlanBlock({ drawingId: id }));
  const plan = await saveItem(coach, buildPlanBody({ blocks }));
  await shareItem(coach, plan, team);
  await shareItem(coach, staffDrill, team, 'staff');
  await unwrap(coach.api.DELETE('/items/{id}', { params: { path: { id: deletedDrill.id } } }));

  const page = await openApp(player, `/items/${plan.id}`);

  await expect(page.getByText('Coaches only')).toBeVisible();
  await expect(page.getByText('Drill removed')).toBeVisible();
  await expect(page.getByText('Secret corner')).toHaveCount(0);
});
