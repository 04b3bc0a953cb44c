import { saveItem, shareItem } from '../dev/api/items';
import { addPlayer, createTeam } from '../dev/api/teams';
import { buildDrawingBody, buildPlanBody } from '../test/support/builders';
import { pressButton } from './support/actions';
import { createCoach, createPlayer, expect, test } from './support/fixtures';
import { getItemCard, openLibraryTab } from './support/library';

test('acceptance check 5: a plan shared to staff only is not listed for a player', async ({
  openApp,
}) => {
  const coach = await createCoach();
  const team = await createTeam(coach);
  await shareItem(coach, await saveItem(coach, buildPlanBody({ title: 'Team practice' })), team);
  const staffPlan = await saveItem(coach, buildPlanBody({ title: 'Squad selection' }));

  const coachPage = await openApp(coach, `/items/${staffPlan.id}`);
  await coachPage.getByRole('button', { name: 'Share', exact: true }).click();
  await coachPage.getByRole('radio', { name: /^Staff only/ }).click();
  await coachPage.getByRole('button', { name: 'Share with staff' }).click();
  await expect(coachPage.getByText(`Shared with ${team.name}`)).toBeVisible();

  const page = await openApp(await createPlayer());
  await page.getByRole('button', { name: 'Join with code' }).click();
  await page.getByRole('textbox').fill(team.inviteCode!);
  await page.getByRole('button', { name: 'Join team' }).click();
  await openLibraryTab(page);
  await expect(getItemCard(page, 'Team practice').last()).toBeVisible();
  await expect(getItemCard(page, 'Squad selection')).toHaveCount(0);

  await page.goto(`/items/${staffPlan.id}`);
  await expect(page.getByText('No longer available')).toBeVisible();
});

test('a player reads a shared drill and is offered no way to change it', async ({ openApp }) => {
  const [coach, player] = [await createCoach(), await createPlayer()];
  const team = await createTeam(coach);
  await addPlayer(team, player);
  const drill = await saveItem(coach, buildDrawingBody({ description: 'Two touches at most.' }));
  await shareItem(coach, drill, team);

  const page = await openApp(player, `/items/${drill.id}`);

  await expect(page.getByText('Two touches at most.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Edit|Share|More actions)$/ })).toHaveCount(0);
});

test('a coach restores an earlier version', async ({ openApp }) => {
  const coach = await createCoach();
  const { id } = await saveItem(coach, buildDrawingBody({ title: 'Rondo' }));
  await saveItem(coach, buildDrawingBody({ title: 'Mistake' }), id);
  const page = await openApp(coach, `/items/${id}`);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Version history');
  await pressButton(page, /“Rondo”/);
  await pressButton(page, 'Restore');

  await expect(page.getByRole('heading', { name: 'Rondo' })).toBeVisible();
});
