import type { Page } from '@playwright/test';

/** The cache is written after a throttle delay; see dev/stand-ins/browser-file-store.ts. */
export function waitUntilCached(page: Page, text: string) {
  return page.waitForFunction(
    (expected) => localStorage.getItem('drillside-dev/files/query-cache.json')?.includes(expected),
    text,
  );
}
