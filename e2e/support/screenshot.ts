import path from 'node:path';

import { type Page, test } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/settings';

/** Writes screenshots/<area>/<name>.<theme>-<width>.png, where the area is the calling file's name. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const { file, project } = test.info();
  const outputDirectory = path.join(ROOT_DIRECTORY, 'screenshots', path.parse(file).name);
  await waitForStableLayout(page);
  await page.screenshot({
    path: path.join(outputDirectory, `${name}.${project.name}.png`),
    animations: 'disabled',
  });
}

/** Waits for fonts, then for 10 frames without a DOM change; at most 120, since spinners never end. */
async function waitForStableLayout(page: Page): Promise<void> {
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
