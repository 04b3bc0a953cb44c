import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/scripts/settings';

/** Ten minutes of H.264 whose picture shows its own time. */
export const GAME_VIDEO_PATH = path.join(ROOT_DIRECTORY, 'e2e/fixtures/game-10-minutes.mp4');

const PADDING_BYTES = 5 * 1024 ** 2;

export function readServerFixture(name: string) {
  return readFileSync(path.join(ROOT_DIRECTORY, 'server/test/fixtures', name));
}

/** The video at `videoPath` with an MP4 `free` box appended, so that its upload takes several chunks. */
export function createPaddedVideo(videoPath = GAME_VIDEO_PATH) {
  const box = randomBytes(PADDING_BYTES);
  box.writeUInt32BE(PADDING_BYTES);
  box.write('free', 4);
  return Buffer.concat([readFileSync(videoPath), box]);
}

/** Imports `buffer` from the gallery, on the Videos screen. */
export async function pickVideo(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import video' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'video/mp4', buffer });
}

/** Leaves every chunk after a file's first unanswered, until the returned function is called. */
export async function stallUploads(page: Page) {
  const pattern = '**/uploads/*';
  await page.route(pattern, async (route) => {
    const contentRange = route.request().headers()['content-range'];
    if (!contentRange || contentRange.startsWith('bytes 0-')) await route.fallback();
  });
  return () => page.unroute(pattern);
}
