import type { Page } from '@playwright/test';

import { unwrap } from '@/services/api/unwrap';

import { createEvent, setRsvp } from '../dev/api/calendar';
import { saveItem } from '../dev/api/items';
import { addPlayer, createTeam } from '../dev/api/teams';
import { uploadFile, waitUntilCut } from '../dev/api/video';
import { buildClipBody, buildDrawingBody, buildPlanBody } from '../test/support/builders';
import { buildArrow, buildPlayer } from '../test/support/shapes';
import { pressButton } from './support/actions';
import { waitUntilCached } from './support/cache';
import { createCoach, createPlayer, expect, test } from './support/fixtures';
import { getItemCard } from './support/library';
import { goOffline, goOnline } from './support/network';
import { buildPracticeBody, getBlockInput } from './support/plans';
import { GAME_VIDEO_PATH } from './support/video';

const MINUTE_MS = 60_000;

function pressExactButton(page: Page, name: string | RegExp) {
  return pressButton(page, name, { exact: true });
}

test('one week: from a clip to a plan, its RSVPs and the timer with no signal', async ({
  openApp,
}) => {
  const [coach, ...players] = await Promise.all([createCoach(), createPlayer(), createPlayer()]);
  const team = await createTeam(coach);
  for (const player of players) await addPlayer(team, player);
  const sourceVideoId = await uploadFile(coach, 'video', GAME_VIDEO_PATH);
  const clip = await saveItem(coach, buildClipBody({ title: 'Late press', sourceVideoId }));
  const shapes = [buildPlayer('runner', 0.2, 0.5), buildArrow('run', [0.2, 0.5], [0.8, 0.5])];
  await saveItem(coach, buildDrawingBody({ title: 'Pressing triggers', frames: [{ shapes }] }));
  const event = await createEvent(coach, team, buildPracticeBody(-10));
  await waitUntilCut(coach, clip.id);
  const page = await openApp(coach, `/teams/${team.id}/events/${event.id}`);

  await test.step('the coach plans the practice, with the clip attached to a block', async () => {
    await pressExactButton(page, /^Plan this practice/);
    await getBlockInput(page, 1, 'name').fill('Warm-up');
    await pressExactButton(page, 'Add drill');
    await getItemCard(page.getByRole('dialog'), 'Pressing triggers').click();
    await getBlockInput(page, 2, 'minutes').fill('50');
    await getBlockInput(page, 2, 'notes').fill('Go on the back pass.');
    await pressExactButton(page, 'Block 2 options');
    await page.getByRole('textbox', { name: 'Players needed' }).fill('2');
    await pressExactButton(page, 'Clip, None');
    await getItemCard(page.getByRole('dialog'), 'Late press').click();
    await pressExactButton(page, 'Save');
    await expect(page.getByRole('button', { name: /^Team practice, Plan/ })).toBeVisible();
  });

  await test.step('one yes leaves the block a player short', async () => {
    await setRsvp(players[0]!, event, 'yes');
    await setRsvp(players[1]!, event, 'no');
    await page.goto('/');
    await waitUntilCached(page, '"yes":1,"no":1');
    await waitUntilCached(page, 'Go on the back pass.');
    await waitUntilCached(page, 'nextEventPlan');
  });

  await test.step('after an offline restart, the plan shows the clip and the flag', async () => {
    await goOffline(page);
    await page.reload();
    await pressExactButton(page, /^U14 Red/);
    await pressExactButton(page, /^Team practice, Plan .* Available offline/);
    await expect(page.getByText('1 going', { exact: true })).toBeVisible();
    await expect(page.getByText('Needs 2 players, 1 going')).toBeVisible();
    await expect(page.getByRole('button', { name: /^Late press, Clip/ }).last()).toBeVisible();
  });

  await test.step('the timer runs the plan, also across a restart', async () => {
    const startMs = Date.parse(event.startsAt) + 10 * MINUTE_MS;
    await page.clock.setFixedTime(startMs);
    await pressExactButton(page, 'Start timer');
    await expect(page.getByRole('timer')).toHaveText('10:00');

    await page.clock.setFixedTime(startMs + 12 * MINUTE_MS);
    await page.reload();
    await pressExactButton(page, 'Practice running, Pressing triggers, 48:00');
    await expect(page.getByText('Go on the back pass.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Pause animation' })).toBeVisible();
    await expect(page.getByText('10 min late')).toBeVisible();

    await pressExactButton(page, 'Finish on time');
    await expect(page.getByRole('timer')).toHaveText('38:00');
    await page.clock.setFixedTime(Date.parse(event.endsAt));
    await expect(page.getByText('Practice complete')).toBeVisible();
  });
});

test('a plan started offline from the last one is linked when the signal returns', async ({
  openApp,
}) => {
  const coach = await createCoach();
  const team = await createTeam(coach);
  const lastPlan = await saveItem(coach, buildPlanBody());
  await createEvent(coach, team, { ...buildPracticeBody(-24 * 60), planId: lastPlan.id });
  const event = await createEvent(coach, team);
  const page = await openApp(coach, `/teams/${team.id}/events/${event.id}`);
  await waitUntilCached(page, 'Warm-up');
  await goOffline(page);

  await pressExactButton(page, /^Start from the last one/);
  await expect(getBlockInput(page, 1, 'name')).toHaveValue('Warm-up');
  await pressExactButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Practice, Waiting to sync' })).toBeVisible();
  await goOnline(page);

  await expect(page.getByRole('button', { name: /^Practice, Plan .* offline/ })).toBeVisible();
  const linkedEvent = await unwrap(
    coach.api.GET('/events/{id}', { params: { path: { id: event.id } } }),
  );
  expect(linkedEvent.planTitle).toBe('Practice');
});
