import { randomUUID } from 'node:crypto';

import { LIMITS } from '@/contracts/limits.gen';
import { createItemQuery } from '@/services/library/item-queries';
import { addDrillToPlan } from '@/services/plans/add-drill-to-plan';

import { storeItem } from '../../fakes/item-store';
import { buildPlanBlock, buildPlanBody } from '../../support/builders';
import { startTestApp } from '../../support/test-app';

function buildPlanWithBlocks(...names: string[]) {
  return buildPlanBody({ blocks: names.map((name) => buildPlanBlock({ name })) });
}

function listBlockNames(plan) {
  return plan.blocks.map(({ name }) => name);
}

async function startWithPlan(body = buildPlanWithBlocks('Warm-up')) {
  const app = await startTestApp();
  const { id: planId, updatedAt } = storeItem(app.api.state, app.user, body);
  async function addDrill() {
    const drill = { id: randomUUID(), title: 'Gates' };
    const result = await addDrillToPlan(app.services, { planId, drill, blockId: randomUUID() });
    await app.services.drafts.syncWrites();
    return result;
  }
  const listStoredNames = () => listBlockNames(app.api.state.items.get(planId));
  return { ...app, planId, updatedAt, addDrill, listStoredNames };
}

test('keeps an edit that is newer than the cached plan', async () => {
  const { api, user, services, planId, addDrill, listStoredNames } = await startWithPlan();
  await services.queryClient.fetchQuery(createItemQuery(services.api, planId));
  storeItem(api.state, user, buildPlanWithBlocks('Warm-up', 'Scrimmage'), planId);

  await addDrill();

  expect(listStoredNames()).toEqual(['Warm-up', 'Scrimmage', 'Gates']);
});

test('fills a blank last block', async () => {
  const { addDrill, listStoredNames } = await startWithPlan(buildPlanWithBlocks('Warm-up', ''));

  await addDrill();

  expect(listStoredNames()).toEqual(['Warm-up', 'Gates']);
});

test('adds to a draft without sending it', async () => {
  const { services, planId, updatedAt, addDrill, listStoredNames } = await startWithPlan();
  await services.drafts.saveDraft({
    id: planId,
    body: buildPlanWithBlocks('Idea'),
    baseUpdatedAt: updatedAt,
  });

  expect(await addDrill()).toEqual({ isDraft: true });

  expect(listBlockNames(services.drafts.drafts.getState()[planId]?.body)).toEqual([
    'Idea',
    'Gates',
  ]);
  expect(listStoredNames()).toEqual(['Warm-up']);
});

test('keeps a save that has not synced yet', async () => {
  const { services, planId, updatedAt, addDrill } = await startWithPlan();
  services.drafts.addSyncGate(() => false);
  await services.drafts.queueWrite({
    id: planId,
    body: buildPlanWithBlocks('Queued'),
    baseUpdatedAt: updatedAt,
  });

  await addDrill();

  expect(listBlockNames(services.drafts.writes.getState()[planId]?.body)).toEqual([
    'Queued',
    'Gates',
  ]);
});

test('refuses a full plan', async () => {
  const { addDrill } = await startWithPlan(
    buildPlanWithBlocks(...Array(LIMITS.planBlockMaxCount).fill('Laps')),
  );

  await expect(addDrill()).rejects.toMatchObject({ code: 'plan_full' });
});
