import type { Page } from '@playwright/test';

import { formatLongDay } from '@/domain/calendar/format-day';
import { getWeekday } from '@/domain/calendar/wall-clock';

import { createEvent, getTeamDay, listEvents, setRsvp, updateEvent } from '../dev/api/calendar';
import { saveItem } from '../dev/api/items';
import { buildPlanBody } from '../test/support/builders';
import { waitUntilCached } from './support/cache';
import { chooseEventOption, getEventPath, openCalendarTab, pickDate } from './support/calendar';
import { connectChat } from './support/chat';
import { expect, test } from './support/fixtures';
import { getItemCard } from './support/library';
import { goOffline } from './support/network';
import { createTeamWithPlayer } from './support/teams';
import { dragTouch, getPoint } from './support/touch';

function createNewYorkTeam() {
  return createTeamWithPlayer({ timeZone: 'America/New_York' });
}

/** Three weekly practices, of which the first is tomorrow. */
async function createSeries() {
  const { coach, team } = await createNewYorkTeam();
  const recurrence = { weekdays: [getWeekday(getTeamDay(team, 1))], until: getTeamDay(team, 15) };
  await createEvent(coach, team, { recurrence });
  return { coach, team };
}

function getPracticeRows(page: Page) {
  return page.getByRole('button', { name: /, 6:00\sPM – 7:30\sPM/ });
}

async function openSecondPractice(page: Page) {
  await openCalendarTab(page, 'Agenda');
  await getPracticeRows(page).nth(1).click();
}

async function openMarch2020(page: Page) {
  await page.clock.setSystemTime('2020-03-15T12:00:00Z');
  await openCalendarTab(page);
}

test.describe('a phone in Tokyo, with a team in New York', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('enters a weekly series that stays at its time across a clock change', async ({
    openApp,
  }) => {
    const { coach, team } = await createNewYorkTeam();
    const page = await openApp(coach, `/teams/${team.id}`);
    await page.getByRole('button', { name: /^No upcoming events/ }).click();
    await expect(page.getByText('Times are in New York time')).toBeVisible();
    await pickDate(page, 'Starts date', '2099-03-03');
    await pickDate(page, 'Starts time', '17:00');
    await page.getByRole('switch', { name: 'Repeat weekly' }).click();
    await page.getByRole('checkbox', { name: 'Thursday' }).click();
    await pickDate(page, 'Repeats until', '2099-03-10');
    await expect(page.getByText('3 events, from Tue 3 Mar to Tue 10 Mar')).toBeVisible();
    await page.getByRole('button', { name: 'Add to calendar' }).click();

    await page.getByRole('radio', { name: 'Tuesday 10 March 2099, Practice' }).click();
    await page.getByRole('button', { name: 'Practice, 5:00 PM – 6:30 PM New York time' }).click();
    await expect(page.getByText('Starts Wed 11 Mar, 6:00 AM where you are')).toBeVisible();
    expect((await listEvents(coach, team)).map(({ startsAt }) => startsAt)).toEqual([
      '2099-03-03T22:00:00.000Z',
      '2099-03-05T22:00:00.000Z',
      '2099-03-10T21:00:00.000Z',
    ]);
  });
});

test.describe('a phone in the team’s zone', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a coach edits an event of a series and the following ones', async ({ openApp }) => {
    const { coach, team } = await createSeries();
    const page = await openApp(coach, `/teams/${team.id}`);
    await openSecondPractice(page);

    await chooseEventOption(page, 'Edit event');
    await page.getByRole('textbox', { name: 'Title' }).fill('Shooting');
    await page.getByRole('button', { name: 'Save changes' }).click();
    await page.getByRole('radio', { name: 'This and following' }).click();
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await page.getByRole('button', { name: 'Back', exact: true }).click();

    await expect(getPracticeRows(page)).toHaveText([/Practice/, /Shooting/, /Shooting/]);
  });

  test('a coach cancels one event of a series', async ({ openApp }) => {
    const { coach, team } = await createSeries();
    const page = await openApp(coach, `/teams/${team.id}`);
    await openSecondPractice(page);

    await chooseEventOption(page, 'Cancel event');
    await page
      .getByRole('dialog', { name: 'Cancel “Practice”?' })
      .getByRole('button', { name: 'Cancel event' })
      .click();

    await expect(page.getByText('This event is cancelled.')).toBeVisible();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await expect(getPracticeRows(page)).toHaveText([
      /Practice6:00/,
      /PracticeCancelled/,
      /Practice6:00/,
    ]);
  });

  test('a coach restores a cancelled event', async ({ openApp }) => {
    const { coach, team } = await createNewYorkTeam();
    const event = await updateEvent(coach, await createEvent(coach, team), { isCancelled: true });
    const page = await openApp(coach, getEventPath(event));

    await page.getByRole('button', { name: 'Restore event' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Restore event' }).click();

    await expect(page.getByText('Are you going?')).toBeVisible();
  });

  test('a coach deletes an event of a series and the following ones', async ({ openApp }) => {
    const { coach, team } = await createSeries();
    const page = await openApp(coach, `/teams/${team.id}`);
    await openSecondPractice(page);

    await chooseEventOption(page, 'Delete event');
    await page.getByRole('radio', { name: 'This and following' }).click();
    await page.getByRole('button', { name: 'Delete events' }).click();

    await expect(getPracticeRows(page)).toHaveText([/Practice6:00/]);
  });

  test('a coach sees a player’s answer arrive', async ({ openApp }) => {
    const { coach, player, team } = await createNewYorkTeam();
    await createEvent(coach, team);
    const page = await openApp(coach, `/teams/${team.id}`);
    await connectChat(page);
    await page.getByRole('tab', { name: 'Hub' }).click();
    await page.getByRole('button', { name: /^Next:/ }).click();
    await page.getByRole('button', { name: 'No answer, Pat Rivera' }).waitFor();

    const playerPage = await openApp(player);
    await playerPage.getByRole('radio', { name: 'Going' }).click();

    await expect(page.getByRole('button', { name: 'Going, Pat Rivera' })).toBeVisible();
  });

  test('a coach answers for a player', async ({ openApp }) => {
    const { coach, team } = await createNewYorkTeam();
    const page = await openApp(coach, getEventPath(await createEvent(coach, team)));

    await page.getByRole('button', { name: 'No answer 1' }).click();
    await page.getByRole('radio', { name: 'Pat Rivera: Can’t go' }).click();

    await expect(page.getByRole('radio', { name: 'No answer 0' })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await expect(page.getByRole('button', { name: 'Can’t go, Pat Rivera' })).toBeVisible();
  });

  test('a linked plan reaches the Hub of a player once it is shared', async ({ openApp }) => {
    const { coach, player, team } = await createNewYorkTeam();
    const event = await createEvent(coach, team);
    await saveItem(coach, buildPlanBody({ title: 'Pressing' }));
    const page = await openApp(coach, getEventPath(event));
    await page.getByRole('button', { name: 'Link a plan' }).click();
    await getItemCard(page, 'Pressing').click();
    await page.getByRole('button', { name: 'Share with the team' }).click();
    await page
      .getByRole('dialog', { name: 'Share' })
      .getByRole('button', { name: 'Share with the whole team' })
      .click();
    await expect(page.getByText('This isn’t shared with the team yet')).toBeHidden();

    const playerPage = await openApp(player);
    await expect(playerPage.getByRole('button', { name: /^Next:/ })).toBeVisible();
    await expect(getItemCard(playerPage, 'Pressing')).toHaveCount(2);
  });

  test('a player reads a multi-day event after an offline restart', async ({ openApp }) => {
    const { coach, player, team } = await createNewYorkTeam();
    const lastDay = getTeamDay(team, 2);
    const event = await createEvent(coach, team, {
      title: 'Harbor Cup',
      endsAt: `${lastDay}T16:00`,
      notes: 'The bus leaves at seven.',
    });
    await setRsvp(player, event, 'maybe');
    const page = await openApp(player);
    await waitUntilCached(page, '"events","recent"');
    await goOffline(page);
    await page.reload();

    await openCalendarTab(page, 'Agenda');
    await expect(
      page.getByRole('heading', { name: formatLongDay(lastDay, lastDay) }),
    ).toBeVisible();
    await expect(page.getByRole('button', { name: 'Add event' })).toHaveCount(0);
    await page
      .getByRole('button', { name: 'Harbor Cup, Day 2 of 2 · until 4:00 PM, Maybe' })
      .click();
    await expect(page.getByText('The bus leaves at seven.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Event options' })).toHaveCount(0);
  });

  test('a swipe to the right shows the previous month', async ({ openApp }) => {
    const { coach, team } = await createNewYorkTeam();
    const page = await openApp(coach, `/teams/${team.id}`);
    await openMarch2020(page);
    const grid = page.getByRole('radiogroup', { name: 'March 2020' });

    await dragTouch(page, [await getPoint(grid, 0.2, 0.5), await getPoint(grid, 0.8, 0.5)]);

    await expect(page.getByRole('radiogroup', { name: 'February 2020' })).toBeVisible();
  });

  test('the arrows reach a month before the cached ones', async ({ openApp }) => {
    const { coach, team } = await createNewYorkTeam();
    await createEvent(coach, team, {
      title: 'Tryouts',
      startsAt: '2019-10-01T09:00',
      endsAt: '2019-10-01T10:00',
    });
    const page = await openApp(coach, `/teams/${team.id}`);
    await openMarch2020(page);

    for (let tapCount = 0; tapCount < 5; tapCount += 1) {
      await page.getByRole('button', { name: 'Previous month' }).click();
    }

    await expect(page.getByRole('button', { name: /^Tryouts, 9:00/ })).toBeVisible();
  });

  test('the subscription address serves the events', async ({ openApp, request }) => {
    const { coach, player, team } = await createNewYorkTeam();
    await createEvent(coach, team, { title: 'Harbor Cup' });
    const page = await openApp(player);
    await openCalendarTab(page);
    await page.getByRole('button', { name: 'Subscribe' }).click();
    const message = new Promise<string>((resolve) =>
      page.once('dialog', (dialog) => {
        resolve(dialog.message());
        void dialog.dismiss();
      }),
    );
    await page.getByRole('button', { name: 'Subscribe on this phone' }).click();
    const feed = await request.get((await message).replace(/^.*?(?=http)/, ''));
    expect(await feed.text()).toContain('SUMMARY:Harbor Cup');
  });
});
