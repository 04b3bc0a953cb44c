import { DEMO_ACCOUNTS } from '../dev/demo-accounts';
import { expect, test } from './support/fixtures';

for (const [name, { email }] of Object.entries(DEMO_ACCOUNTS)) {
  test(`one tap signs in the demo ${name}`, async ({ openApp }) => {
    const page = await openApp();
    const loginResponse = page.waitForResponse('**/auth/passkey/login');

    await page.getByRole('button', { name: `Demo ${name}` }).tap();

    expect(await (await loginResponse).json()).toMatchObject({ user: { email } });
    await expect(page.getByRole('button', { name: `Demo ${name}` })).toBeHidden();
  });
}
