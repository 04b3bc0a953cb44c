import { unwrap } from '@/services/api/unwrap';

import { postMessages } from '../../dev/api/chat';
import { addPlayer, createTeam } from '../../dev/api/teams';
import { createCoach, createPlayer, expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshot';

test('report and block', async ({ openApp }) => {
  const coach = await createCoach();
  const [author, reporter] = [await createPlayer('Robin Ashby'), await createPlayer()];
  const team = await createTeam(coach);
  await addPlayer(team, author);
  await addPlayer(team, reporter);
  const { id: targetId } = await postMessages(author, team, ['We only lost because of you']);
  await unwrap(
    reporter.api.POST('/reports', {
      body: { targetType: 'message', targetId, reason: 'harassment' },
    }),
  );
  const page = await openApp(coach, `/teams/${team.id}`);
  const message = page
    .getByLabel('Messages', { exact: true })
    .getByRole('button', { name: 'We only lost' });
  await page.getByRole('tab', { name: 'Chat' }).click();
  await message.waitFor();
  await captureScreen(page, 'flagged');

  await message.click();
  await captureScreen(page, 'message-menu');
  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await captureScreen(page, 'reasons');
  await page.getByRole('button', { name: 'A child may be at risk' }).click();
  await captureScreen(page, 'details');
  await page.getByRole('dialog', { name: 'Report' }).getByRole('button', { name: 'Close' }).click();

  await message.click();
  await page.getByRole('button', { name: 'Block Robin Ashby' }).click();
  await captureScreen(page, 'block');
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('Blocked Robin Ashby')).toBeVisible();

  await page.goto('/');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen(page, 'profile');
  await page.getByRole('button', { name: 'Blocked people' }).click();
  await page.getByText(/^Since/).waitFor();
  await captureScreen(page, 'blocked-people');
  await page.getByRole('button', { name: /^Unblock/ }).click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await captureScreen(page, 'no-blocked-users');
});

test('policies', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('link', { name: 'Community rules' }).waitFor();
  await captureScreen(page, 'sign-in');
  await page.getByRole('link', { name: 'Community rules' }).click();
  await page.getByText('Keep children safe').waitFor();
  await captureScreen(page, 'rules');
  await page.getByRole('button', { name: 'Support' }).click();
  await page.getByText('support@example.com').waitFor();
  await captureScreen(page, 'support');
});
