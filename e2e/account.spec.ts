import { saveItem } from '../dev/api/items';
import { addPlayer, createTeam } from '../dev/api/teams';
import { buildDrawingBody } from '../test/support/builders';
import { signUp } from './support/account';
import { createCoach, createPlayer, expect, test } from './support/fixtures';

test('acceptance check 12: after deleting the account, its address starts an empty app', async ({
  openApp,
}) => {
  const coach = await createCoach();
  await addPlayer(await createTeam(coach), await createPlayer());
  await saveItem(coach, buildDrawingBody({ title: 'Rondo' }));
  const page = await openApp(coach);
  await expect(page.getByRole('button', { name: 'Drills: 1' })).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete team' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete team' }).click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await signUp(page, coach.email);

  await expect(page.getByRole('button', { name: 'Create your first team' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Drills: 0' })).toBeVisible();
  await expect(page.getByText('Rondo')).toHaveCount(0);
});

test('a player who switches to a coach account gets the coach’s Home', async ({ openApp }) => {
  const player = await createPlayer();
  await addPlayer(await createTeam(await createCoach()), player);
  const page = await openApp(player);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('radio', { name: 'Coach' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(page.getByRole('button', { name: /^U14 Red, Soccer/ })).toContainText('Player');
});

test('a coach adds a passkey and removes one, but not the last', async ({ openApp }) => {
  const page = await openApp(await createCoach());
  const removeButtons = page.getByRole('button', { name: 'Remove passkey:' });

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Passkeys' }).click();
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await removeButtons.first().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove passkey' }).click();

  await expect(page.getByText('This is your only way in')).toBeVisible();
  await expect(removeButtons).toHaveCount(0);
});
