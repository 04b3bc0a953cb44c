import type { Locator, Page } from '@playwright/test';
import { addMinutes } from 'date-fns/addMinutes';

import type { CreateEventBody } from '@/contracts/api.gen';

export function getBlockInput(
  page: Page,
  blockNumber: number,
  field: 'name' | 'notes' | 'minutes',
): Locator {
  return page.getByRole('textbox', { name: `Block ${blockNumber} ${field}` });
}

export async function openNewPlan(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Plan a practice/ }).click();
}

/** A practice that starts `startOffsetMinutes` from now. */
export function buildPracticeBody(
  startOffsetMinutes: number,
  durationMinutes = 60,
): CreateEventBody {
  const startsAt = addMinutes(new Date(), startOffsetMinutes);
  return {
    title: 'Team practice',
    type: 'practice',
    location: 'Riverside Park',
    startsAt: startsAt.toISOString(),
    endsAt: addMinutes(startsAt, durationMinutes).toISOString(),
  };
}
