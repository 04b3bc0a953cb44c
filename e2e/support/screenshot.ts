import path from 'node:path';

import { type Page, test } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/settings';
import { applySafeAreaInsets } from './safe-area';

/** screenshots/<area>/<name>.<theme>-<width>.<extension>, where the area is the test file's name. */
export function getOutputPath(name: string, extension: string): string {
  const { file, project } = test.info();
  const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', path.parse(file).name);
  return path.join(outputDirectory, `${name}.${project.name}.${extension}`);
}

export async function captureScreen(page: Page, name: string): Promise<void> {
  await waitForStableLayout(page);
  await page.screenshot({ path: getOutputPath(name, 'png'), animations: 'disabled' });
}

export async function rotateScreen(page: Page): Promise<void> {
  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width: height, height: width });
  await applySafeAreaInsets(page);
}

/** Captures `<name>-landscape` and returns to portrait. */
export async function captureLandscape(page: Page, name: string): Promise<void> {
  await rotateScreen(page);
  await captureScreen(page, `${name}-landscape`);
  await rotateScreen(page);
}

/** Waits for fonts, then for 10 frames without a DOM change; at most 120, since spinners never end. */
export async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    for (let frameCount = 0; frameCount < 120 && stableFrameCount < 10; frameCount += 1) {
      stableFrameCount += 1;
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  });
}
