import { unwrap } from '@/services/api/unwrap';

import { addStaff, createTeam } from '../dev/api/teams';
import { uploadFile } from '../dev/api/video';
import { getApiBaseUrl } from './support/addresses';
import { createCoach, expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import {
  createPaddedVideo,
  GAME_VIDEO_PATH,
  pickVideo,
  readServerFixture,
  stallUploads,
} from './support/video';

test('an import resumes after a restart and a lost connection, and arrives intact', async ({
  openApp,
}) => {
  const coach = await createCoach();
  const video = createPaddedVideo();
  const page = await openApp(coach);
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByRole('button', { name: /^Video clip/ }).click();
  const releaseUploads = await stallUploads(page);

  await pickVideo(page, 'Lakeview, first half.mp4', video);
  await expect(page.getByText('2 MB of 5.5 MB')).toBeVisible();
  await page.reload();
  await expect(page.getByText('2 MB of 5.5 MB')).toBeVisible();
  await goOffline(page);
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await releaseUploads();
  const resumedChunk = page.waitForRequest((request) => request.method() === 'PUT');
  await goOnline(page);

  expect((await resumedChunk).headers()['content-range']).toMatch(/^bytes 2097152-/);
  await expect(page.getByText('Video uploaded')).toBeVisible();
  await expect(page.getByText('10:00')).toBeVisible();
  const [stored] = (await unwrap(coach.api.GET('/videos'))).data;
  expect(stored).toMatchObject({ status: 'ready', thumbnailKey: expect.any(String) });
  const { url } = await unwrap(
    coach.api.GET('/media/{key}', { params: { path: { key: stored!.storageKey } } }),
  );
  const response = await fetch(getApiBaseUrl() + url);
  expect(Buffer.from(await response.arrayBuffer()).equals(video)).toBe(true);
});

test('a video that cannot be used is refused with its reason', async ({ openApp }) => {
  const page = await openApp(await createCoach(), '/videos');

  await pickVideo(page, 'Tournament.mp4', readServerFixture('61-minutes.mp4'));
  await expect(page.getByText(/over the 60-minute limit.*one period at a time/)).toBeVisible();

  await pickVideo(page, 'Notes.mp4', Buffer.from('Line-up for Saturday'));
  await expect(page.getByText('This file isn’t a video that Drillside can read.')).toBeVisible();
});

test('a coach opens a video to the staff, and then deletes it', async ({ openApp }) => {
  const [owner, staff] = await Promise.all([createCoach('Casey Morgan'), createCoach('Sam Lee')]);
  await addStaff(owner, await createTeam(owner, { name: 'U14 Red' }), staff);
  await uploadFile(owner, 'video', GAME_VIDEO_PATH, { fileName: 'Final.mp4' });
  const page = await openApp(owner, '/videos');

  await page.getByRole('button', { name: 'Options for Final' }).click();
  await page.getByRole('button', { name: 'Share with coaches' }).click();
  await page.getByRole('radio', { name: 'U14 Red coaches' }).click();
  await expect(page.getByText('Shared with U14 Red coaches')).toBeVisible();
  const staffPage = await openApp(staff, '/videos');
  await expect(staffPage.getByText('From Casey Morgan')).toBeVisible();

  await page.getByRole('button', { name: 'Options for Final' }).click();
  await page.getByRole('button', { name: 'Delete video' }).click();
  await page
    .getByRole('dialog', { name: 'Delete this video?' })
    .getByRole('button', { name: 'Delete video' })
    .click();

  await expect(page.getByText('Import your first video')).toBeVisible();
  expect((await unwrap(staff.api.GET('/videos'))).data).toEqual([]);
});
