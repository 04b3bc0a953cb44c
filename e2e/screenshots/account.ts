import { unwrap } from '@/services/api/unwrap';

import { addStaff, createTeam } from '../../dev/api/teams';
import { PASSKEY_FAILURE_STORAGE_KEY } from '../../dev/constants';
import { DEMO_ACCOUNTS } from '../../dev/demo-accounts';
import { openNewDrill, tapDrawing } from '../support/drawing';
import { createCoach, createPlayer, expect, signInDemoAccount, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { captureScreen } from '../support/screenshot';

test('signing up', async ({ openApp }) => {
  const page = await openApp();
  const emailField = page.getByRole('textbox', { name: 'E-mail address' });
  await emailField.waitFor();
  await captureScreen(page, 'sign-in');
  await emailField.fill('pat.rivera@example.com');
  await page.getByRole('button', { name: 'Continue with a passkey' }).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'confirm-address');
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('radio', { name: 'Player' }).click();
  await page.getByRole('button', { name: 'Create my passkey' }).click();
  await captureScreen(page, 'new-profile');
});

test('a player without a team', async ({ openApp }) => {
  const page = await openApp(await createPlayer('Maximiliana Featherstonehaugh-Okonkwo Jr'));
  await page.getByRole('button', { name: 'Join with code' }).waitFor();
  await captureScreen(page, 'player-home');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen(page, 'profile-long-name');
});

test('profile', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('coach'));
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen(page, 'profile');
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-end');
  await page.getByRole('button', { name: 'Edit' }).click();
  await captureScreen(page, 'edit-profile');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Passkeys' }).click();
  await page.getByText('This is your only way in').waitFor();
  await captureScreen(page, 'passkeys');
});

test('two passkeys', async ({ openApp }) => {
  const page = await openApp(await createCoach());
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Passkeys' }).click();
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await page.getByRole('button', { name: 'Remove passkey:' }).first().click();
  await captureScreen(page, 'remove-passkey');
});

test('deleting an account', async ({ openApp }) => {
  const owner = await createCoach();
  await addStaff(owner, await createTeam(owner), await createCoach('Robin Adeyemi'));
  const page = await openApp(owner);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'delete-blocked');
  await page.getByRole('button', { name: 'Transfer ownership' }).click();
  await page.getByRole('radio', { name: 'Robin Adeyemi' }).click();
  await captureScreen(page, 'transfer');
  await page.getByRole('button', { name: 'Make Robin Adeyemi the owner' }).click();
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeVisible();
  await captureScreen(page, 'delete');
});

test('a sign-in that fails', async ({ openApp }) => {
  const coach = await signInDemoAccount('coach');
  await unwrap(coach.api.DELETE('/auth/session'));
  const page = await openApp(coach);
  const emailField = page.getByRole('textbox', { name: 'E-mail address' });
  const continueButton = page.getByRole('button', { name: 'Continue with a passkey' });
  await page.getByText('Your session has ended').waitFor();
  await captureScreen(page, 'session-ended');

  await emailField.fill('casey@example');
  await continueButton.click();
  await captureScreen(page, 'invalid-address');

  await emailField.fill(coach.email);
  await page.route('**/auth/passkey/login', (route) =>
    route.fulfill({ status: 401, json: { code: 'passkey_unknown', detail: 'Unknown credential' } }),
  );
  await continueButton.click();
  await page.getByText('doesn’t belong to this account').waitFor();
  await captureScreen(page, 'passkey-refused');

  await goOffline(page);
  await continueButton.click();
  await page.getByText(/connection/).waitFor();
  await captureScreen(page, 'sign-in-offline');
});

for (const failure of ['cancelled', 'unsupported']) {
  test(`a passkey prompt that ends as ${failure}`, async ({ openApp }) => {
    const page = await openApp();
    await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
      key: PASSKEY_FAILURE_STORAGE_KEY,
      value: failure,
    });
    await page.getByRole('textbox', { name: 'E-mail address' }).fill(DEMO_ACCOUNTS.coach.email);
    await page.getByRole('button', { name: 'Continue with a passkey' }).click();
    await page.getByRole('alert').waitFor();
    await captureScreen(page, `passkey-${failure}`);
  });
}

test('a stalled request', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('coach'));
  await page.route('**/me/passkeys*', () => {});
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.clock.install();
  await page.getByRole('button', { name: 'Passkeys' }).click();
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await page.clock.fastForward('00:15');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'slow-request');
});

test('signing out with a draft', async ({ openApp }) => {
  const coach = await createCoach();
  await createTeam(coach);
  const page = await openApp(coach);
  await page.getByRole('button', { name: /^U14 Red/ }).waitFor();
  await openNewDrill(page);
  await tapDrawing(page, [0.4, 0.5]);
  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'leave-editor');
  await page.getByRole('button', { name: 'Keep as draft' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByText('1 change hasn’t synced').waitFor();
  await captureScreen(page, 'sign-out');
});
