import { randomUUID } from 'node:crypto';

import type { Page, Route } from '@playwright/test';

import { createEvent, getTeamDay, updateEvent } from '../../dev/api/calendar';
import { addPlayer, createTeam } from '../../dev/api/teams';
import { getApiBaseUrl } from '../support/addresses';
import { chooseEventOption, getEventPath, openCalendarTab, pickDate } from '../support/calendar';
import { createCoach, createPlayer, signInDemoAccount, test } from '../support/fixtures';
import { getItemCard } from '../support/library';
import { goOffline } from '../support/network';
import { captureScreen } from '../support/screenshot';

async function openDemoTeam(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Riverside U14,/ }).click();
}

/** Captures `name`-loading while requests to `urlPattern` are pending, then `name`-error. */
async function captureLoadingAndError(
  page: Page,
  name: string,
  urlPattern: string,
  openScreen: () => Promise<unknown>,
): Promise<void> {
  const request = new Promise<Route>((resolve) => void page.route(urlPattern, resolve));
  await openScreen();
  const pendingRoute = await request;
  await captureScreen(page, `${name}-loading`);
  await page.route(urlPattern, (route) => route.abort());
  await pendingRoute.abort();
  await page.getByRole('button', { name: 'Retry' }).last().waitFor();
  await captureScreen(page, `${name}-error`);
  await page.unroute(urlPattern);
}

test('an owner', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('coach'));
  await page.getByText('Ice time').waitFor();
  await captureScreen(page, 'home');
  await openDemoTeam(page);
  await page.getByRole('button', { name: /^Next:/ }).waitFor();
  await captureScreen(page, 'hub');
  await openCalendarTab(page);
  await captureScreen(page, 'month');
  await page.getByRole('button', { name: /, show (one week|the whole month)$/ }).click();
  await page.getByRole('button', { name: /^Next (week|month)$/ }).click();
  await captureScreen(page, 'month-toggled');
  await openCalendarTab(page, 'Agenda');
  await captureScreen(page, 'agenda');
  await page
    .getByRole('button', { name: /^Practice,/ })
    .first()
    .click();
  await page.getByRole('button', { name: /^Going, Amara/ }).waitFor();
  await captureScreen(page, 'event');
  await chooseEventOption(page, 'Cancel event');
  await captureScreen(page, 'cancel');
  await page.getByRole('button', { name: 'Go back' }).click();
  await page.getByRole('button', { name: /^No answer,/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-attendance');
  await page.getByRole('button', { name: 'See all: Attendance' }).click();
  await captureScreen(page, 'attendance');
  await page.getByRole('button', { name: 'Back' }).click();
  await chooseEventOption(page, 'Edit event');
  await page.getByRole('textbox', { name: 'Title' }).fill('Shooting');
  await captureScreen(page, 'form-edit');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await captureScreen(page, 'form-scope');
});

test('a staff coach', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('staff'));
  await openDemoTeam(page);
  await openCalendarTab(page);
  await page.getByRole('button', { name: 'Add event' }).click();
  await captureScreen(page, 'form');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await page.getByRole('checkbox', { name: /day$/, checked: false }).nth(2).click();
  await page.getByText(/^\d+ events, from/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-series');
  await page.getByRole('button', { name: 'Link a plan' }).click();
  await page.getByRole('radio', { name: 'Team library' }).click();
  await getItemCard(page, 'Cup squad assessment').click();
  await page.getByText('Every event in the series').scrollIntoViewIfNeeded();
  await captureScreen(page, 'form-plan');
  await page.getByRole('textbox', { name: 'Title' }).fill('');
  await pickDate(page, 'Ends time', '17:00');
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  await captureScreen(page, 'form-invalid');
});

test('a player', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('player'));
  await page.getByRole('button', { name: /^Next:/ }).waitFor();
  await captureScreen(page, 'player-hub');
  await openCalendarTab(page);
  await page.getByRole('button', { name: 'Subscribe' }).click();
  await page.getByText('Copy the link').waitFor();
  await captureScreen(page, 'subscribe');
  await page.getByRole('button', { name: 'Close' }).click();
  await page
    .getByRole('radio', { name: /, Game$/ })
    .last()
    .click();
  await captureScreen(page, 'player-month');
  await goOffline(page);
  await openCalendarTab(page, 'Agenda');
  await captureScreen(page, 'player-agenda-offline');
  await page
    .getByRole('button', { name: /^vs Lakeview/ })
    .first()
    .click();
  await page.getByRole('radio', { name: 'Maybe' }).last().click();
  await captureScreen(page, 'player-event-offline');
});

test('an empty calendar', async ({ openApp }) => {
  const coach = await createCoach();
  const team = await createTeam(coach);
  const page = await openApp(coach);
  await captureLoadingAndError(page, 'month', '**/events?*', async () => {
    await page.getByRole('button', { name: new RegExp(`^${team.name},`) }).click();
    await openCalendarTab(page);
  });
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('button', { name: /^Nothing scheduled/ }).waitFor();
  await openCalendarTab(page, 'Agenda');
  await captureScreen(page, 'agenda-empty');
});

test('a long event in another time zone', async ({ openApp }) => {
  const coach = await createCoach();
  const team = await createTeam(coach, { sport: 'hockey', timeZone: 'Pacific/Port_Moresby' });
  await addPlayer(team, await createPlayer('Oluwadamilola Abayomi-Vandenberghe'));
  const event = await createEvent(coach, team, {
    title: 'International Invitational Winter Classic Tournament',
    type: 'game',
    endsAt: `${getTeamDay(team, 3)}T12:00`,
    location: 'Saint Bartholomew’s Community Ice Centre, 1200 Northumberland Avenue',
  });
  const page = await openApp(coach, `/teams/${team.id}`);
  await page.getByRole('button', { name: /^Next:/ }).waitFor();
  await captureScreen(page, 'long-hub');
  await openCalendarTab(page, 'Agenda');
  await captureScreen(page, 'long-agenda');
  await updateEvent(coach, event, { isCancelled: true });
  await page.goto(getEventPath(event));
  await page.getByText('This event is cancelled.').waitFor();
  await captureScreen(page, 'long-cancelled');
  await page.goto(getEventPath({ ...event, id: randomUUID() }));
  await page.getByText('This event was deleted').waitFor();
  await captureScreen(page, 'event-unavailable');
});

test('an event that fails to load', async ({ openApp }) => {
  const coach = await createCoach();
  const event = await createEvent(coach, await createTeam(coach));
  const page = await openApp(coach);
  // The event's screen would otherwise start from the calendar's list.
  await page.route('**/events?*', (route) => route.abort());
  await captureLoadingAndError(page, 'event', `${getApiBaseUrl()}/events/${event.id}`, () =>
    page.goto(getEventPath(event)),
  );
});

test('attendance that fails to load', async ({ openApp }) => {
  const coach = await createCoach();
  const team = await createTeam(coach);
  await addPlayer(team, await createPlayer());
  const event = await createEvent(coach, team);
  const page = await openApp(coach);
  await captureLoadingAndError(page, 'attendance', '**/rsvps*', async () => {
    await page.goto(getEventPath(event));
    await page.getByRole('button', { name: 'See all: Attendance' }).click();
  });
});
