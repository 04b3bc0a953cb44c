import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp, { exact = false } = {}) {
  return page.getByRole('button', { name, exact }).click();
}
