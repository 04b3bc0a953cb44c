import { type Page, test } from '@playwright/test';

/** Those of a 390-point iPhone. */
const PORTRAIT_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const LANDSCAPE_INSETS = { top: 0, right: 47, bottom: 21, left: 47 };

/** Emulates the notch and the home indicator, in a project whose metadata sets `hasNotch`. */
export async function applySafeAreaInsets(page: Page): Promise<void> {
  if (!test.info().project.metadata.hasNotch) return;
  const { width, height } = page.viewportSize()!;
  const session = await page.context().newCDPSession(page);
  const insets = width > height ? LANDSCAPE_INSETS : PORTRAIT_INSETS;
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
