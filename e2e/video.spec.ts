import { unwrap } from '@/services/api/unwrap';

import { uploadFile } from '../dev/api/video';
import { getApiBaseUrl } from './support/addresses';
import { createCoach, expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { createTeamWithStaff } from './support/teams';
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
  const [storedVideo] = (await unwrap(coach.api.GET('/videos'))).data;
  expect(storedVideo).toMatchObject({ status: 'ready', thumbnailKey: expect.any(String) });
  const { url } = await unwrap(
    coach.api.GET('/media/{key}', { params: { path: { key: storedVideo!.storageKey } } }),
  );
  const response = await fetch(getApiBaseUrl() + url);
  expect(Buffer.from(await response.arrayBuffer()).equals(video)).toBe(true);
});

test('a video over 60 minutes is refused', async ({ openApp }) => {
  const page = await openApp(await createCoach(), '/videos');

  await pickVideo(page, 'Tournament.mp4', readServerFixture('61-minutes.mp4'));

  await expect(page.getByText(/over the 60-minute limit.*one period at a time/)).toBeVisible();
});

test('a file that is not a video is refused', async ({ openApp }) => {
  const page = await openApp(await createCoach(), '/videos');

  await pickVideo(page, 'Notes.mp4', Buffer.from('Line-up for Saturday'));

  await expect(page.getByText('This file isn’t a video that Drillside can read.')).toBeVisible();
});

test('a coach shares a video with the staff', async ({ openApp }) => {
  const { owner, staff } = await createTeamWithStaff();
  await uploadFile(owner, 'video', GAME_VIDEO_PATH, { fileName: 'Final.mp4' });
  const page = await openApp(owner, '/videos');

  await page.getByRole('button', { name: 'Options for Final' }).click();
  await page.getByRole('button', { name: 'Share with coaches' }).click();
  await page.getByRole('radio', { name: 'U14 Red coaches' }).click();

  await expect(page.getByText('Shared with U14 Red coaches')).toBeVisible();
  const staffPage = await openApp(staff, '/videos');
  await expect(staffPage.getByText('From Casey Morgan')).toBeVisible();
});

test('a coach deletes a video, for the staff too', async ({ openApp }) => {
  const { owner, staff, team } = await createTeamWithStaff();
  await uploadFile(owner, 'video', GAME_VIDEO_PATH, { fileName: 'Final.mp4', teamId: team.id });
  const page = await openApp(owner, '/videos');

  await page.getByRole('button', { name: 'Options for Final' }).click();
  await page.getByRole('button', { name: 'Delete video' }).click();
  await page
    .getByRole('dialog', { name: 'Delete this video?' })
    .getByRole('button', { name: 'Delete video' })
    .click();

  await expect(page.getByText('Import your first video')).toBeVisible();
  expect((await unwrap(staff.api.GET('/videos'))).data).toEqual([]);
});
