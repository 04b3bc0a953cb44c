import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';

import { buildPlanBody } from '../../support/builders';
import { buildEvent } from '../../support/calendar-builders';
import { startTestApp } from '../../support/test-app';

async function requestLinkOffline() {
  const app = await startTestApp();
  const event = buildEvent();
  const edit = { id: randomUUID(), body: buildPlanBody(), baseUpdatedAt: null };
  app.api.state.events.push(event);
  app.device.setOnline(false);
  await app.services.planLinks.requestLink(edit.id, event);
  return { ...app, event, edit };
}

test('a plan that was saved offline is linked after a restart and a reconnect', async () => {
  const { api, device, services, stopServices, event, edit } = await requestLinkOffline();
  await services.drafts.queueWrite(edit);
  stopServices();

  const { planLinks } = (await startTestApp({ api, device })).services;
  device.setOnline(true);

  await waitFor(() => expect(planLinks.links.getState()).toEqual({}));
  expect(event.planId).toBe(edit.id);
});

test('a draft is linked only once it is saved', async () => {
  const { api, device, services, event, edit } = await requestLinkOffline();
  await services.drafts.saveDraft(edit);
  device.setOnline(true);
  await services.drafts.syncWrites();

  await services.drafts.queueWrite(edit);

  await waitFor(() => expect(event.planId).toBe(edit.id));
  expect(api.listRequests('PUT /events/{id}/plan')).toHaveLength(1);
});

test('the link of a plan that was never saved is dropped at the next start', async () => {
  const { api, device, stopServices } = await requestLinkOffline();
  stopServices();
  const { services } = await startTestApp({ api, device });
  expect(services.planLinks.links.getState()).toEqual({});
});

test('a link to a deleted event is reported and the plan stays stored', async () => {
  const { api, device, services, edit } = await requestLinkOffline();
  await services.drafts.queueWrite(edit);
  api.state.events.length = 0;

  device.setOnline(true);

  await waitFor(() => expect(services.planLinks.refusal.getState()?.error.status).toBe(404));
  expect(api.state.items.has(edit.id)).toBe(true);
});
