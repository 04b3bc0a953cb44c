import type { Page } from '@playwright/test';

import { createClipBody } from '@/domain/video/clip-editing';
import { unwrap } from '@/services/api/unwrap';
import { deleteSourceVideo, sendChunk } from '@/services/video/upload-requests';

import { saveItem } from '../../dev/api/items';
import { createTeam } from '../../dev/api/teams';
import { saveDemoClip, uploadDemoGame } from '../../dev/demo-data/video';
import {
  denyMicrophone,
  dragAcrossArea,
  getButton,
  selectEdge,
  typeEdgeTime,
} from '../support/clips';
import { createCoach, expect, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { captureLandscape, captureScreen, waitForStableLayout } from '../support/screenshot';
import { getPoint } from '../support/touch';

async function createCoachWithDemoGame() {
  const coach = await createCoach();
  await createTeam(coach, { sport: 'soccer' });
  return { coach, videoId: await uploadDemoGame(coach, { fileName: 'Lakeview away' }) };
}

async function captureBothOrientations(page: Page, name: string) {
  await captureScreen(page, name);
  await captureLandscape(page, name);
}

async function waitForFilmstrip(page: Page) {
  await expect(page.getByTestId('filmstrip').locator('img').first()).toBeVisible();
}

/** Call it while the clip plays. */
async function pauseOnFreezeFrame(page: Page) {
  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(page.getByRole('img', { name: /^Freeze-frame/ })).toBeVisible();
  await getButton(page, 'Pause').click();
}

test('from a game to a narrated clip', async ({ openApp }) => {
  const { coach, videoId } = await createCoachWithDemoGame();
  const page = await openApp(coach, `/videos/${videoId}`);
  await expect(page.getByText('No clips yet')).toBeVisible();
  await captureScreen(page, 'game-empty');
  for (const fraction of [0.3, 0.55, 0.8]) {
    const { x, y } = await getPoint(page.getByRole('slider', { name: 'Position' }), fraction);
    await page.touchscreen.tap(x, y);
    await getButton(page, 'Clip that').click();
  }
  await expect(page.getByText('Draft')).toHaveCount(0);
  await captureBothOrientations(page, 'game');
  await getButton(page, /^Options for At /)
    .first()
    .click();
  await captureScreen(page, 'game-clip-menu');
  await getButton(page, 'Close').click();

  await getButton(page, 'New clip from here').click();
  await typeEdgeTime(page, 'Start', '0:09');
  await typeEdgeTime(page, 'End', '0:17');
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await waitForFilmstrip(page);
  await captureBothOrientations(page, 'trim');

  await page.getByRole('radio', { name: 'Draw' }).click();
  await page.getByTestId('filmstrip').tap();
  await captureScreen(page, 'draw-empty');
  await getButton(page, 'Freeze this frame').click();
  const picture = page.getByRole('img', { name: /^Drawing area/ });
  await dragAcrossArea(page, picture, [0.15, 0.8], [0.5, 0.3]);
  await page.getByRole('radio', { name: 'Spotlight' }).click();
  await dragAcrossArea(page, picture, [0.7, 0.4], [0.8, 0.5]);
  await page.getByRole('radio', { name: 'Text' }).click();
  await picture.tap({ position: { x: 70, y: 50 } });
  await page.getByRole('textbox').fill('Step up');
  await page.getByRole('textbox').press('Enter');
  await expect(picture).toHaveAccessibleName(/Text/);
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await captureBothOrientations(page, 'draw');
  await getButton(page, 'Freeze-frame options').click();
  await getButton(page, 'Share as image').click();
  await expect(getButton(page, 'Share image')).toBeEnabled();
  await captureScreen(page, 'share-image');
  await page
    .getByRole('dialog', { name: 'Share as image' })
    .getByRole('button', { name: 'Close' })
    .click();

  await page.getByRole('radio', { name: 'Voice' }).click();
  await captureScreen(page, 'voice-idle');
  await getButton(page, 'Record voiceover').click();
  await expect(page.getByText('Get ready')).toBeVisible();
  await captureScreen(page, 'voice-countdown');
  await expect(page.getByText(/^0:0[2-9] \//)).toBeVisible();
  await captureBothOrientations(page, 'voice-recording');
  await expect(page.getByText('Review your take')).toBeVisible();
  await captureBothOrientations(page, 'voice-review');
  await getButton(page, 'Keep this take').click();
  await denyMicrophone(page);
  await getButton(page, 'Re-record').click();
  await expect(page.getByText('The microphone is off')).toBeInViewport();
  await captureScreen(page, 'voice-denied');

  await page.getByRole('radio', { name: 'Trim' }).click();
  await selectEdge(page, 'End');
  await getButton(page, 'End 1 second earlier').click();
  await captureScreen(page, 'trim-warning');
  await getButton(page, 'Change anyway').click();
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save clip')).toBeVisible();
  await captureScreen(page, 'details');
});

test('the viewer', async ({ openApp }) => {
  const { coach, videoId } = await createCoachWithDemoGame();
  const clip = await saveDemoClip(coach, videoId, 'press');
  const page = await openApp(coach, `/items/${clip.id}`);
  await getButton(page, 'Play').click();
  await pauseOnFreezeFrame(page);
  await captureScreen(page, 'detail');
  await getButton(page, 'Full screen').click();
  await pauseOnFreezeFrame(page);
  await captureBothOrientations(page, 'viewer');

  await goOffline(page);
  // With the CDP session of the safe area attached, Chromium resets `onLine` at a navigation.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto(`/items/${clip.id}`);
  await expect(page.getByText('This video isn’t on your phone')).toBeVisible();
  await captureScreen(page, 'offline');
});

test('trimming that is refused', async ({ openApp }) => {
  const { coach, videoId } = await createCoachWithDemoGame();
  const clip = await saveDemoClip(coach, videoId, 'press');
  const page = await openApp(coach, `/items/${clip.id}`);
  await getButton(page, 'Edit').click();
  await typeEdgeTime(page, 'Start', '0:03');
  await getButton(page, 'Change anyway').click();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await page.getByText('1 freeze-frame is outside the clip').scrollIntoViewIfNeeded();
  await waitForFilmstrip(page);
  await captureScreen(page, 'trim-excluded');
  await getButton(page, 'Type the start time').click();
  await waitForStableLayout(page);
  await page.getByRole('textbox', { name: 'Time in the video' }).fill('12:00');
  await getButton(page, 'Set start').click();
  await captureScreen(page, 'trim-time-invalid');

  await deleteSourceVideo(coach.api, videoId);
  await page.goto(`/items/${clip.id}`);
  await getButton(page, 'Edit').click();
  await page.getByRole('radio', { name: 'Trim' }).click();
  await expect(getButton(page, 'Undo the trim')).toBeVisible();
  await waitForFilmstrip(page);
  await captureScreen(page, 'trim-unsavable');
  await getButton(page, 'Undo the trim').click();
  await expect(page.getByText('The start and end are fixed')).toBeVisible();
  await waitForFilmstrip(page);
  await captureScreen(page, 'trim-fixed');
});

test('a clip without a video', async ({ openApp }) => {
  const { coach } = await createCoachWithDemoGame();
  const content = new TextEncoder().encode('Not a video');
  const sizeBytes = content.length;
  const { id } = await unwrap(
    coach.api.POST('/uploads', { body: { kind: 'video', sizeBytes, durationMs: 60_000 } }),
  );
  const body = createClipBody(id, 'soccer', { startMs: 0, endMs: 10_000 });
  const clip = await saveItem(coach, { ...body, title: 'Late press' });
  const page = await openApp(coach, `/items/${clip.id}`);
  await expect(page.getByText('Preparing this clip')).toBeVisible();
  await captureScreen(page, 'processing');

  await sendChunk(coach.api, { id, sizeBytes }, 0, content);
  await expect(page.getByText('This clip has no video')).toBeVisible();
  await captureScreen(page, 'failed');

  await page.goto(`/videos/${id}`);
  await expect(page.getByText('Can’t clip this video')).toBeVisible();
  await captureScreen(page, 'game-failed');
});

test('a game without a team', async ({ openApp }) => {
  const coach = await createCoach();
  const videoId = await uploadDemoGame(coach, { fileName: 'Lakeview away' });
  const page = await openApp(coach, `/videos/${videoId}`);
  await expect(page.getByText('Hockey')).toBeVisible();
  await captureScreen(page, 'game-sport');
});
