import type { Page } from '@playwright/test';

import { getAppUrl } from './addresses';

/**
 * Disconnects `page`. The app's own files are still served, as they are on a phone, so
 * `page.reload()` restarts the app without a connection.
 */
export async function goOffline(page: Page): Promise<void> {
  // Chromium treats a page that a route served as public, so it may not call the test server.
  await page.context().grantPermissions(['local-network-access'], { origin: getAppUrl() });
  await page.context().route(`${getAppUrl()}/**`, async (route) => {
    await route.fulfill({ response: await route.fetch() });
  });
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await page.context().unroute(`${getAppUrl()}/**`);
}
