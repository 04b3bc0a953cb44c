import { readFile } from 'node:fs/promises';

import { unwrap } from '@/services/api/unwrap';

import { createEvent, setRsvp } from '../../dev/api/calendar';
import { saveItem } from '../../dev/api/items';
import { addPlayer, createTeam } from '../../dev/api/teams';
import { buildPlanBlock, buildPlanBody } from '../../test/support/builders';
import { createCoach, createPlayer, signInDemoAccount, test } from '../support/fixtures';
import { buildPracticeBody, getBlockInput, openNewPlan } from '../support/plans';
import { captureScreen, getOutputPath } from '../support/screenshot';

/** A new coach with copies of the demo drills, and a plan whose practice began 5 minutes ago. */
async function createPlannedPractice() {
  const [demoCoach, coach, player] = await Promise.all([
    signInDemoAccount('coach'),
    createCoach(),
    createPlayer(),
  ]);
  const team = await createTeam(coach);
  await addPlayer(team, player);
  const query = { itemType: 'drawing', sport: 'soccer', limit: 3 } as const;
  const { data: summaries } = await unwrap(demoCoach.api.GET('/items', { params: { query } }));
  const drillBlocks = await Promise.all(
    summaries.map(async ({ id, title }) => {
      const original = await unwrap(demoCoach.api.GET('/items/{id}', { params: { path: { id } } }));
      const { id: drawingId } = await saveItem(coach, original);
      const notes = 'Walk through it first, then go live. Switch sides halfway.';
      return buildPlanBlock({ name: title, drawingId, notes });
    }),
  );
  const blocks = [
    ...drillBlocks.map((block, index) =>
      index === 0 ? { ...block, leaderName: 'Casey Morgan', playerCount: 6 } : block,
    ),
    buildPlanBlock({ name: 'Small-sided game', minutes: 20, notes: 'Two touches at most.' }),
  ];
  const plan = await saveItem(coach, buildPlanBody({ blocks }));
  const event = await createEvent(coach, team, { ...buildPracticeBody(-5), planId: plan.id });
  await setRsvp(player, event, 'yes');
  return { coach, plan, event, blocks };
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
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'builder-invalid');
  await page.getByRole('button', { name: /^Details/ }).click();
  await captureScreen(page, 'builder-details');
});

test('a planned practice', async ({ openApp }) => {
  const { coach, plan } = await createPlannedPractice();
  const page = await openApp(coach, `/items/${plan.id}`);
  await page.getByText('Available offline').waitFor();
  await captureScreen(page, 'viewer');
  await page.getByText('Finish', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'viewer-end');
  await page.getByRole('button', { name: 'Edit' }).click();
  await getBlockInput(page, 1, 'name').waitFor();
  await captureScreen(page, 'builder');
  await page.getByRole('button', { name: 'Block 2 options' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'builder-blocks');
  await page.getByRole('button', { name: 'Block 1 options' }).click();
  await captureScreen(page, 'block-options');
  await page.getByRole('button', { name: /^Drill,/ }).click();
  await page.getByRole('button', { name: /Selected$/ }).waitFor();
  await captureScreen(page, 'drill-picker');
});

test('the timer', async ({ openApp }) => {
  const { coach, plan } = await createPlannedPractice();
  const page = await openApp(coach, `/items/${plan.id}`);
  await page.getByText('Available offline').waitFor();
  await page.getByRole('button', { name: 'Start timer' }).click();
  await page.getByRole('timer').waitFor();
  await captureScreen(page, 'timer');
  await page.getByText('Small-sided game').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'timer-coming-up');
  await page.goto('/');
  await page.getByText('Practice running').waitFor();
  await captureScreen(page, 'timer-card');
  await page.getByText('Practice running').click();
  await page.getByRole('button', { name: 'Pause timer' }).click();
  for (const blockNumber of [2, 3, 4]) {
    await test.step(`Skip to block ${blockNumber}`, () =>
      page.getByRole('button', { name: 'Skip block' }).click());
  }
  await captureScreen(page, 'timer-paused');
  await page.getByRole('button', { name: 'Skip block' }).click();
  await captureScreen(page, 'timer-complete');
});

test('the plan of an event', async ({ openApp }) => {
  const { coach, event } = await createPlannedPractice();
  const page = await openApp(coach, `/teams/${event.teamId}/events/${event.id}`);
  await page.getByText('Available offline').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-plan');

  const body = buildPracticeBody(24 * 60);
  const params = { path: { id: event.teamId } };
  const next = await unwrap(coach.api.POST('/teams/{id}/events', { params, body }));
  await page.goto(`/teams/${event.teamId}/events/${next.id}`);
  await page.getByText('Start from the last one').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-unplanned');
});

test('the PDF of 12 blocks', async ({ openApp }) => {
  const { coach, plan, blocks } = await createPlannedPractice();
  const twelveBlocks = [1, 2, 3].flatMap(() =>
    blocks.map(({ id: _id, ...block }) => buildPlanBlock({ ...block, minutes: 5 })),
  );
  await saveItem(coach, buildPlanBody({ blocks: twelveBlocks }), plan.id);
  const page = await openApp(coach, `/items/${plan.id}`);
  await page.getByText('Available offline').waitFor();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Print or share as PDF' }).click();

  const printPage = await page.context().newPage();
  await printPage.setContent(await readFile(await (await download).path(), 'utf8'));
  await printPage.pdf({ path: getOutputPath('plan', 'pdf'), preferCSSPageSize: true });
});
