import type { Page } from '@playwright/test';

/** Creates an account through the sign-in screens. */
export async function signUp(
  page: Page,
  email: string,
  role: 'Coach' | 'Player' = 'Coach',
): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Continue with a passkey' }).click();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await page.getByRole('radio', { name: role }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Casey Morgan');
  await page.getByRole('button', { name: 'Create my passkey' }).click();
}
