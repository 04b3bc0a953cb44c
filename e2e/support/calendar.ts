import type { Page } from '@playwright/test';

import type { CalendarEvent } from '@/contracts/api.gen';

export function getEventPath({ teamId, id }: CalendarEvent): string {
  return `/teams/${teamId}/events/${id}`;
}

export async function openCalendarTab(
  page: Page,
  view: 'Month' | 'Agenda' = 'Month',
): Promise<void> {
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByRole('radio', { name: view, exact: true }).click();
}

export async function chooseEventOption(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Event options' }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** `label` is that of a date field's button, such as "Starts time". */
export async function pickDate(page: Page, label: string, value: string): Promise<void> {
  const button = page.getByRole('button', { name: `${label}:` });
  await button.click();
  await page.getByLabel(`${label} picker`).fill(value);
  await button.click();
}
