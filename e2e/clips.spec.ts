import type { Page } from '@playwright/test';

import type { Clip } from '@/contracts/api.gen';
import { unwrap } from '@/services/api/unwrap';

import type { Account } from '../dev/api/accounts';
import { shareItem } from '../dev/api/items';
import { addPlayer, createTeam } from '../dev/api/teams';
import {
  createCoachWithGame,
  createCutClip,
  denyMicrophone,
  dragAcrossArea,
  getButton,
  typeEdgeTime,
} from './support/clips';
import { createCoach, createPlayer, expect, test } from './support/fixtures';
import { createPaddedVideo, pickVideo, stallUploads } from './support/video';

async function listClips({ api }: Account) {
  const { data } = await unwrap(api.GET('/items', { params: { query: { itemType: 'clip' } } }));
  return Promise.all(
    data.map(
      ({ id }) => unwrap(api.GET('/items/{id}', { params: { path: { id } } })) as Promise<Clip>,
    ),
  );
}

function getVideoSeconds(page: Page) {
  return page
    .locator('video')
    .last()
    .evaluate((video: HTMLVideoElement) => video.currentTime);
}

test('acceptance check 6: a voiceover stops at the 20 s of a clip from 1:00 to 1:20', async ({
  openApp,
}) => {
  const { coach, videoId } = await createCoachWithGame();
  const page = await openApp(coach, `/videos/${videoId}`);
  await getButton(page, 'New clip from here').click();
  await typeEdgeTime(page, 'Start', '1:00');
  await typeEdgeTime(page, 'End', '1:20');

  await page.getByRole('radio', { name: 'Voice' }).click();
  await getButton(page, 'Record voiceover').click();
  await expect(getButton(page, 'Stop recording')).toBeVisible();
  await expect(page.getByText('20 s of 20 s')).toBeVisible({ timeout: 60_000 });
  await getButton(page, 'Keep this take').click();
  await expect(page.getByText('Voiceover saved')).toBeVisible();
  await getButton(page, 'Save').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Late press');
  await getButton(page, 'Save clip').click();

  await expect
    .poll(() => listClips(coach))
    .toMatchObject([
      {
        startMs: 60_000,
        endMs: 80_000,
        voiceoverMs: 20_000,
        voiceoverKey: expect.any(String),
        thumbnailKey: expect.any(String),
        videoStatus: 'ready',
      },
    ]);
});

test('acceptance check 10: a refused microphone prompts for Settings and records nothing', async ({
  openApp,
}) => {
  const { coach, videoId } = await createCoachWithGame();
  const page = await openApp(coach, `/videos/${videoId}`);
  await denyMicrophone(page);
  await getButton(page, 'New clip from here').click();
  await page.getByRole('radio', { name: 'Voice' }).click();
  await getButton(page, 'Record voiceover').click();

  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(getButton(page, 'Record voiceover')).toBeVisible();
  await expect(page.getByText('Get ready')).toBeHidden();
});

test('Clip that works on the local file while it uploads, and the game plays on', async ({
  openApp,
}) => {
  const coach = await createCoach();
  await createTeam(coach);
  const page = await openApp(coach, '/videos');
  await stallUploads(page);
  await pickVideo(page, 'Lakeview away.mp4', createPaddedVideo());
  await page.getByRole('button', { name: /^Lakeview away/ }).click();
  await page.getByRole('slider', { name: 'Position' }).tap();
  await getButton(page, 'Play').click();
  await expect.poll(() => getVideoSeconds(page)).toBeGreaterThan(301);

  await getButton(page, 'Clip that').click();

  await expect.poll(() => listClips(coach)).toMatchObject([{ videoStatus: 'processing' }]);
  const [clip] = await listClips(coach);
  expect(clip!.endMs - clip!.startMs).toBe(10_000);
  await expect.poll(() => getVideoSeconds(page)).toBeGreaterThan(clip!.endMs / 1000 + 0.5);
});

test('dragging a handle moves its edge, which is then shown and selected', async ({ openApp }) => {
  const { coach, videoId } = await createCoachWithGame();
  const page = await openApp(coach, `/videos/${videoId}`);
  await getButton(page, 'New clip from here').click();
  const handle = page.getByRole('slider', { name: 'End handle' });
  await handle.hover();

  await dragAcrossArea(page, handle, [0.5, 0.5], [-2, 0.5]);

  await expect(handle).toHaveAttribute('aria-valuetext', /^0:0[45]\.\d$/);
  expect(Math.round(await getVideoSeconds(page))).toBe(5);
  await expect(page.getByRole('radio', { name: /^End, / })).toBeChecked();
});

test('the start slider moves the clip through the whole game', async ({ openApp }) => {
  const { coach, videoId } = await createCoachWithGame();
  const page = await openApp(coach, `/videos/${videoId}`);
  await getButton(page, 'New clip from here').click();
  const slider = page.getByLabel('Start of the clip');
  await slider.hover();

  await dragAcrossArea(page, slider, [0.03, 0.5], [0.75, 0.5]);

  await expect(page.getByText(/^7:\d\d–[78]:\d\d · 10 s$/)).toBeVisible();
});

test('a player sees a drawing at the same position in the picture in either orientation', async ({
  openApp,
}) => {
  const { coach, team, videoId } = await createCoachWithGame();
  const clip = await createCutClip(coach, videoId);
  const editor = await openApp(coach, `/items/${clip.id}`);
  await getButton(editor, 'Edit').click();
  await editor.getByRole('radio', { name: 'Draw' }).click();
  await getButton(editor, 'Freeze this frame').click();
  await editor.getByRole('radio', { name: 'Circle' }).click();
  await dragAcrossArea(
    editor,
    editor.getByRole('img', { name: /^Drawing area/ }),
    [0.25, 0.7],
    [0.35, 0.7],
  );
  await getButton(editor, 'Save').click();
  await expect.poll(async () => (await listClips(coach))[0]?.annotations).toHaveLength(1);

  const player = await createPlayer();
  await addPlayer(team, player);
  await shareItem(coach, clip, team, 'team');
  const page = await openApp(player, `/items/${clip.id}`);

  async function locateCircle() {
    const overlay = page.getByRole('img', { name: /^Freeze-frame/ });
    const circle = (await overlay.locator('path').last().boundingBox())!;
    const video = (await page.locator('video').boundingBox())!;
    return [
      (circle.x + circle.width / 2 - video.x) / video.width,
      (circle.y + circle.height / 2 - video.y) / video.height,
      video.width / video.height,
    ];
  }
  const expected = [0.25, 0.7, 16 / 9].map((value) => expect.closeTo(value, 1.5));
  await expect.poll(locateCircle).toEqual(expected);
  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(locateCircle).toEqual(expected);
});

test('the player renews a refused URL and plays to the end', async ({ openApp }) => {
  const { coach, videoId } = await createCoachWithGame();
  const clip = await createCutClip(coach, videoId, { endMs: 61_000 });
  const page = await openApp(coach);
  let refusalCount = 0;
  await page.route('**/*', async (route) => {
    if (route.request().resourceType() !== 'media' || refusalCount > 0) return route.fallback();
    refusalCount += 1;
    await route.fulfill({ status: 403 });
  });
  await page.goto(`/items/${clip.id}`);
  await getButton(page, 'Play').click();

  await expect(getButton(page, 'Replay')).toBeVisible();
  expect(refusalCount).toBe(1);
});

test('a freeze-frame is shared as an image named after its clip', async ({ openApp }) => {
  const { coach, videoId } = await createCoachWithGame();
  const shapes = [
    { id: 'note', type: 'text', style: 'default', x: 0.3, y: 0.7, label: 'Step up' } as const,
  ];
  const clip = await createCutClip(coach, videoId, {
    annotations: [{ atMs: 2000, holdMs: 3000, shapes }],
  });
  const page = await openApp(coach, `/items/${clip.id}`);
  await getButton(page, 'Edit').click();
  await page.getByRole('radio', { name: 'Draw' }).click();
  await page.getByRole('radio', { name: /^Freeze-frame 1/ }).click();
  await getButton(page, 'Freeze-frame options').click();
  await getButton(page, 'Share as image').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Share image').click();

  expect((await download).suggestedFilename()).toMatch(/^Late.press\.png$/i);
});
