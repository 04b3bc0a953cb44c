import type { Locator, Page } from '@playwright/test';

import type { ClipBody } from '@/contracts/api.gen';
import { createClipBody } from '@/domain/video/clip-editing';

import type { Account } from '../../dev/api/accounts';
import { saveItem } from '../../dev/api/items';
import { createTeam } from '../../dev/api/teams';
import { uploadFile, waitUntilCut } from '../../dev/api/video';
import { createCoach, expect } from './fixtures';
import { dragTouch, getPoint } from './touch';
import { GAME_VIDEO_PATH } from './video';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function createCoachWithGame() {
  const coach = await createCoach();
  const team = await createTeam(coach, { sport: 'soccer' });
  const videoId = await uploadFile(coach, 'video', GAME_VIDEO_PATH, { fileName: 'Lakeview away' });
  return { coach, team, videoId };
}

export async function createCutClip(coach: Account, videoId: string, fields?: Partial<ClipBody>) {
  const body = createClipBody(videoId, 'soccer', { startMs: 60_000, endMs: 63_000 });
  const clip = await saveItem(coach, { ...body, title: 'Late press', ...fields });
  await waitUntilCut(coach, clip.id);
  return clip;
}

export function selectEdge(page: Page, edge: 'Start' | 'End') {
  return page.getByRole('radio', { name: `${edge}, ` }).check();
}

export async function typeEdgeTime(page: Page, edge: 'Start' | 'End', time: string) {
  await selectEdge(page, edge);
  await getButton(page, `Type the ${edge.toLowerCase()} time`).click();
  await page.getByRole('textbox', { name: 'Time in the video' }).fill(time);
  await getButton(page, `Set ${edge.toLowerCase()}`).click();
  await expect(page.getByRole('dialog', { name: `${edge} time` })).toBeHidden();
}

type Fractions = [x: number, y: number];

export async function dragAcrossArea(page: Page, area: Locator, from: Fractions, to: Fractions) {
  await dragTouch(page, [await getPoint(area, ...from), await getPoint(area, ...to)]);
}

/** Chromium's flag for the synthetic microphone grants it regardless of the context's permissions. */
export async function denyMicrophone(page: Page) {
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
}
