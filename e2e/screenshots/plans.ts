import { readFile } from 'node:fs/promises';

import { addMinutes } from 'date-fns/addMinutes';

import { unwrap } from '@/services/api/unwrap';

import type { Account } from '../../dev/api/accounts';
import { createEvent, getTeamDay, setRsvp } from '../../dev/api/calendar';
import { saveItem, shareItem } from '../../dev/api/items';
import { addPlayer, createTeam } from '../../dev/api/teams';
import { buildPlanBlock, buildPlanBody } from '../../test/support/builders';
import { pressButton } from '../support/actions';
import { createCoach, createPlayer, signInDemoAccount, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { getBlockInput, openNewPlan } from '../support/plans';
import { captureScreen, getOutputPath } from '../support/screenshot';

const PLAYER_COUNT = 9;

/** Resolves to the id of `coach`'s copy of the demo drawing with `title`. */
async function copyDemoDrawing(coach: Account, title: string): Promise<string> {
  const { api } = await signInDemoAccount('coach');
  const query = { itemType: 'drawing', sport: 'soccer' } as const;
  const { data: summaries } = await unwrap(api.GET('/items', { params: { query } }));
  const { id } = summaries.find((summary) => summary.title === title)!;
  const original = await unwrap(api.GET('/items/{id}', { params: { path: { id } } }));
  return (await saveItem(coach, original)).id;
}

async function buildBlocks(coach: Account) {
  return [
    buildPlanBlock({
      name: 'Rondo 5v2',
      minutes: 15,
      notes: 'Two grids. Ten passes in a row wins a point.',
      drawingId: await copyDemoDrawing(coach, 'Rondo 5v2'),
    }),
    buildPlanBlock({
      name: '4-3-3 high press',
      minutes: 20,
      notes: 'Walk through it first, then go live.',
      drawingId: await copyDemoDrawing(coach, '4-3-3 high press'),
      leaderName: 'Sam Okafor',
      playerCount: 11,
    }),
    buildPlanBlock({
      name: 'Overlap and cross',
      minutes: 20,
      notes: 'Time the runs. Switch sides halfway.',
      drawingId: await copyDemoDrawing(coach, 'Overlap and cross'),
    }),
    buildPlanBlock({ name: 'Small-sided game', minutes: 30, notes: 'Two touches at most.' }),
    buildPlanBlock({ name: 'Cool-down', minutes: 5 }),
  ];
}

/** A new coach with a plan for tomorrow's practice, from 6:00 to 7:30 PM. */
async function createPlannedPractice() {
  const coach = await createCoach();
  const team = await createTeam(coach);
  const blocks = await buildBlocks(coach);
  const planFields = { title: 'Press high, attack wide', targetMinutes: 90 };
  const plan = await saveItem(coach, buildPlanBody({ ...planFields, blocks }));
  const event = await createEvent(coach, team, { location: 'Riverside Park', planId: plan.id });
  await Promise.all(
    Array.from({ length: PLAYER_COUNT }, async () => {
      const player = await createPlayer();
      await addPlayer(team, player);
      await setRsvp(player, event, 'yes');
    }),
  );
  return { coach, team, plan, event, blocks };
}

test('a new plan', async ({ openApp }) => {
  const coach = await createCoach();
  await createTeam(coach);
  const page = await openApp(coach);
  await page.getByRole('button', { name: /^U14 Red/ }).waitFor();
  await openNewPlan(page);
  await getBlockInput(page, 1, 'name').waitFor();
  await captureScreen(page, 'builder-new');
  await getBlockInput(page, 1, 'minutes').fill('0');
  await pressButton(page, 'Save');
  await captureScreen(page, 'builder-invalid');
  await pressButton(page, 'Use an outline');
  await page.getByPlaceholder('Name this practice').fill('First practice');
  await captureScreen(page, 'builder-outline');
  await pressButton(page, 'Add date');
  await captureScreen(page, 'builder-details');
});

test('a new plan without a team', async ({ openApp }) => {
  const page = await openApp(await createCoach());
  await openNewPlan(page);
  await page.getByText('Pick a sport').waitFor();
  await captureScreen(page, 'builder-sport');
});

test('a plan over its target, with long texts and a deleted drill', async ({ openApp }) => {
  const coach = await createCoach();
  const [drillBlock, deletedDrillBlock] = await buildBlocks(coach);
  const longBlock = {
    ...drillBlock!,
    name: 'Keeping possession under heavy pressure',
    minutes: 120,
    notes:
      'Open your body before the ball arrives.\nPlay through the two defenders whenever they split, and swap after each mistake.',
  };
  const title = 'Last session before the cup semi-final';
  const blocks = [longBlock, deletedDrillBlock!];
  const plan = await saveItem(coach, buildPlanBody({ title, date: '2027-03-02', blocks }));
  const params = { path: { id: deletedDrillBlock!.drawingId! } };
  await unwrap(coach.api.DELETE('/items/{id}', { params }));
  const page = await openApp(coach, `/items/${plan.id}`);
  await page.getByText(longBlock.name).scrollIntoViewIfNeeded();
  await captureScreen(page, 'viewer-long');
  await page.getByText('Drill removed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'viewer-drill-removed');
  await pressButton(page, 'Edit');
  await getBlockInput(page, 1, 'notes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'builder-long');
  await getBlockInput(page, 1, 'minutes').fill('30');
  await pressButton(page, 'Close');
  await captureScreen(page, 'builder-unsaved');
});

test('a planned practice', async ({ openApp }) => {
  const { coach, plan } = await createPlannedPractice();
  const page = await openApp(coach, `/items/${plan.id}`);
  await page.getByText('Available offline').waitFor();
  await captureScreen(page, 'viewer');
  await page.getByText('Finish', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'viewer-end');
  await pressButton(page, 'Edit');
  await getBlockInput(page, 1, 'name').waitFor();
  await captureScreen(page, 'builder');
  await page.getByRole('button', { name: 'Add drill' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'builder-end');
  await pressButton(page, 'Block 2 options');
  await captureScreen(page, 'block-options');
  await pressButton(page, /^Drill,/);
  await page.getByRole('button', { name: /Selected$/ }).waitFor();
  await captureScreen(page, 'drill-picker');
});

test('a plan that a player reads', async ({ openApp }) => {
  const { coach, team, plan } = await createPlannedPractice();
  const player = await createPlayer();
  await addPlayer(team, player);
  await shareItem(coach, plan, team);
  const page = await openApp(player, `/items/${plan.id}`);
  await page.getByText('Available offline', { exact: true }).waitFor();
  await captureScreen(page, 'viewer-player');
  await goOffline(page);
  await captureScreen(page, 'viewer-offline');
});

test('the timer', async ({ openApp }) => {
  const { coach, plan, event } = await createPlannedPractice();
  const page = await openApp(coach, `/items/${plan.id}`);
  await page.getByText('Available offline').waitFor();
  await page.clock.setFixedTime(addMinutes(event.startsAt, 5));
  await pressButton(page, 'Start timer');
  await page.clock.setFixedTime(addMinutes(event.startsAt, 8.3));
  await page.getByRole('timer').getByText('11:42').waitFor();
  await captureScreen(page, 'timer');
  await page.getByText('Small-sided game').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'timer-coming-up');
  await page.goto('/');
  await page.getByText('Practice running').waitFor();
  await captureScreen(page, 'timer-card');
  await page.getByText('Practice running').click();
  await pressButton(page, 'Pause timer');
  for (let skipCount = 0; skipCount < 3; skipCount += 1) await pressButton(page, 'Skip block');
  await captureScreen(page, 'timer-paused');
  await pressButton(page, 'Skip block');
  await captureScreen(page, 'timer-last-block');
  await pressButton(page, 'End', { exact: true });
  await captureScreen(page, 'timer-end');
  await pressButton(page, 'Keep going');
  await pressButton(page, 'Skip block');
  await captureScreen(page, 'timer-complete');
});

test('the timer without the notification permission', async ({ openApp }) => {
  const coach = await createCoach();
  const plan = await saveItem(coach, buildPlanBody({ blocks: await buildBlocks(coach) }));
  const page = await openApp(coach, `/items/${plan.id}`);
  await page.evaluate(() => localStorage.setItem('dev/push-permission', 'denied'));
  await pressButton(page, 'Start timer');
  await page.getByRole('button', { name: 'Open Settings' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'timer-permission-denied');
});

test('the plan of an event', async ({ openApp }) => {
  const { coach, team, event } = await createPlannedPractice();
  const page = await openApp(coach, `/teams/${team.id}/events/${event.id}`);
  await page.getByText('Available offline').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-plan');

  const day = getTeamDay(team, 3);
  const times = { startsAt: `${day}T18:00`, endsAt: `${day}T19:30` };
  const nextEvent = await createEvent(coach, team, times);
  await page.goto(`/teams/${team.id}/events/${nextEvent.id}`);
  await page.getByText('Start from the last one').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-unplanned');
});

test('the PDF of 15 blocks', async ({ openApp }) => {
  const { coach, plan, blocks } = await createPlannedPractice();
  const repeatedBlocks = [...blocks, ...blocks, ...blocks].map(({ id: _id, ...block }) =>
    buildPlanBlock({ ...block, minutes: 4 }),
  );
  await saveItem(coach, buildPlanBody({ blocks: repeatedBlocks }), plan.id);
  const page = await openApp(coach, `/items/${plan.id}`);
  await page.getByText('Available offline').waitFor();
  const download = page.waitForEvent('download');
  await pressButton(page, 'Print or share as PDF');

  const printPage = await page.context().newPage();
  await printPage.setContent(await readFile(await (await download).path(), 'utf8'));
  await printPage.pdf({ path: getOutputPath('plan', 'pdf'), preferCSSPageSize: true });
});
