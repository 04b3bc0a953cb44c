import { randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import type { CalendarEvent, Drawing, DrawingBody, ItemBody, Plan } from '@/contracts/api.gen';
import { buildLocalItem } from '@/domain/library/local-item';

import { buildDrawingBody, buildPlanBody, buildUser } from './builders';
import { buildEvent, buildEventTimes } from './calendar-builders';

function buildItem(body: ItemBody) {
  const edit = { id: randomUUID(), body, baseUpdatedAt: null, editedAt: new Date().toISOString() };
  return buildLocalItem(edit, buildUser(), undefined);
}

export function buildPlan(overrides: Partial<Plan> = {}) {
  return { ...buildItem(buildPlanBody()), ...overrides } as Plan;
}

export function buildDrawing(overrides: Partial<DrawingBody> = {}) {
  return buildItem(buildDrawingBody(overrides)) as Drawing;
}

/** A 60-minute practice that starts `startOffsetMinutes` from now. */
export function buildPractice(startOffsetMinutes: number, overrides: Partial<CalendarEvent> = {}) {
  const startsAt = addMinutes(new Date(), startOffsetMinutes);
  const times = buildEventTimes(startsAt.toISOString(), addMinutes(startsAt, 60).toISOString());
  return buildEvent({ ...times, ...overrides });
}
