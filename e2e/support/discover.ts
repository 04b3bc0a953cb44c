import type { Page } from '@playwright/test';

import type { Item } from '@/contracts/api.gen';

import type { Account } from '../../dev/api/accounts';
import { saveItem } from '../../dev/api/items';
import { uploadFile, waitUntilCut } from '../../dev/api/video';
import { buildClipBody } from '../../test/support/builders';
import { GAME_VIDEO_PATH } from './video';

export async function openDiscoverTab(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Discover' }).click();
}

export async function searchDiscover(page: Page, search: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search Discover' }).fill(search);
}

/** Chooses `option` in the menu of the filter chip `label`. */
export async function chooseFilter(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await page.getByRole('radio', { name: option }).click();
}

export async function openPublishForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('radio', { name: /^Publish to Discover/ }).click();
}

export async function createPlayableClip(owner: Account, title: string): Promise<Item> {
  const sourceVideoId = await uploadFile(owner, 'video', GAME_VIDEO_PATH);
  const clip = await saveItem(owner, buildClipBody({ title, sourceVideoId }));
  await waitUntilCut(owner, clip.id);
  return clip;
}
