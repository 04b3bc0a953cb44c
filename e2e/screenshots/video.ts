import { readFileSync } from 'node:fs';

import { addStaff, createTeam } from '../../dev/api/teams';
import { uploadDemoGame } from '../../dev/demo-data/video';
import { getMediaPath } from '../../dev/demo-data/video/clip-scripts';
import { getApiBaseUrl } from '../support/addresses';
import { createCoach, expect, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { captureScreen } from '../support/screenshot';
import { createPaddedVideo, pickVideo, readServerFixture, stallUploads } from '../support/video';

const DEMO_GAME_PATH = getMediaPath('game.mp4');

test('video import', async ({ openApp }) => {
  const page = await openApp(await createCoach(), '/videos');
  await expect(page.getByText('Import your first video')).toBeVisible();
  await captureScreen(page, 'videos-empty');

  await pickVideo(page, 'Tournament.mp4', readServerFixture('61-minutes.mp4'));
  await expect(page.getByText('Can’t import this video')).toBeVisible();
  await captureScreen(page, 'import-refused');

  await pickVideo(page, 'Camcorder copy.mp4', readFileSync(DEMO_GAME_PATH).subarray(0, 300_000));
  await expect(page.getByText('Upload failed')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Upload failed')).toBeVisible();
  await captureScreen(page, 'videos-failed');
  await stallUploads(page);
  await pickVideo(page, 'Lakeview away, second half.mp4', createPaddedVideo(DEMO_GAME_PATH));
  await expect(page.getByText(/^2 MB of /)).toBeVisible();
  await captureScreen(page, 'videos-uploading');

  await page.getByRole('button', { name: 'Pause upload' }).click();
  await expect(page.getByText('Paused')).toBeVisible();
  await captureScreen(page, 'videos-paused');

  await page.getByRole('button', { name: 'Cancel upload' }).click();
  await captureScreen(page, 'cancel-upload');
});

test('video list states', async ({ openApp }) => {
  const page = await openApp(await createCoach());
  const isListRequest = (url: URL) => url.origin === getApiBaseUrl() && url.pathname === '/videos';
  await page.route(isListRequest, () => undefined);
  await page.goto('/videos');
  await page.getByRole('button', { name: 'Import video' }).waitFor();
  await captureScreen(page, 'videos-loading');

  await page.route(isListRequest, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await captureScreen(page, 'videos-error');

  await page.unroute(isListRequest);
  await page.getByRole('button', { name: 'Retry' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import video' }).click();
  await expect(page.getByText('Preparing video')).toBeVisible();
  await captureScreen(page, 'videos-preparing');

  await goOffline(page);
  await (await fileChooser).setFiles(DEMO_GAME_PATH);
  await expect(page.getByText('Waiting for a connection')).toBeVisible();
  await captureScreen(page, 'videos-offline');
});

test('video list', async ({ openApp }) => {
  const [coach, staff] = await Promise.all([createCoach(), createCoach('Sam Okafor')]);
  const team = await createTeam(coach, { name: 'Riverside U14' });
  await addStaff(coach, team, staff);
  await uploadDemoGame(staff, { fileName: 'Tuesday practice', teamId: team.id });
  const page = await openApp(coach, '/videos');
  await pickVideo(page, 'Lakeview away, first half.mp4', readFileSync(DEMO_GAME_PATH));
  await expect(page.getByText('Video uploaded')).toBeVisible();
  await page.reload();

  const openMenu = () => page.getByRole('button', { name: /^Options for/ }).click();
  await openMenu();
  await captureScreen(page, 'video-menu');
  await page.getByRole('button', { name: 'Share with coaches' }).click();
  await captureScreen(page, 'video-access');
  await page.getByRole('radio', { name: 'Riverside U14 coaches' }).click();
  await expect(page.getByText('Shared with Riverside U14 coaches')).toBeVisible();
  await captureScreen(page, 'videos');
  await page.reload();
  await openMenu();
  await page.getByRole('button', { name: 'Rename' }).click();
  await captureScreen(page, 'video-rename');
  await page.goto('/');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText(/of 100 GB used/)).toBeVisible();
  await captureScreen(page, 'profile-storage');
});

test('video import without the camera, on mobile data', async ({ openApp }) => {
  const page = await openApp(await createCoach());
  // Granting an empty list denies every other permission.
  await page.context().grantPermissions([]);
  await page.addInitScript(() => {
    const connection = Object.assign(new EventTarget(), { type: 'cellular', effectiveType: '4g' });
    Object.defineProperty(navigator, 'connection', { value: connection });
  });
  await page.goto('/videos');

  await pickVideo(page, 'Lakeview away, first half.mp4', createPaddedVideo(DEMO_GAME_PATH));
  await expect(page.getByText('Upload over mobile data?')).toBeVisible();
  await captureScreen(page, 'mobile-data');
  await page.getByRole('button', { name: 'Wait for Wi-Fi' }).click();
  await expect(page.getByText('The camera is off')).toBeVisible();
  await captureScreen(page, 'videos-waiting');
});
