import type { Locator, Page } from '@playwright/test';

export function getItemCard(page: Page | Locator, title: string): Locator {
  return page.getByRole('button', { name: `${title}, ` });
}

export async function openLibraryTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Library' }).click();
}
