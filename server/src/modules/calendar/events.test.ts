import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createCoach, createTeam } from '../../../test/builders.js';
import { createEvent, EVENT_BODY, listEvents } from '../../../test/calendar-builders.js';
import { expectProblem, expectStatus, getJson } from '../../../test/client.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
let coach, team;

beforeEach(async () => {
  coach = await createCoach(server);
  team = await createTeam(coach, { timeZone: 'America/Toronto' });
});

const postEvent = (overrides) =>
  coach.post(`/teams/${team.id}/events`, { ...EVENT_BODY, ...overrides });
const listField = async (field, query?) =>
  (await listEvents(coach, team, query)).map((event) => event[field]);

async function editEvent(event, changes, scope = 'this') {
  return expectStatus(
    await coach.put(`/events/${event.id}?scope=${scope}`, { ...event, ...changes }),
    200,
  );
}

describe('a repeated creation', () => {
  const recurrence = { weekdays: [2], until: '2098-03-18' };

  test('adds no events and keeps their ids', async () => {
    const id = randomUUID();
    await createEvent(coach, team, { id, recurrence });
    const expectedIds = await listField('id');
    await createEvent(coach, team, { id, recurrence });
    expect(await listField('id')).toEqual(expectedIds);
  });

  test.each([
    ['2098-03-11', 2],
    ['2098-03-25', 4],
  ])('applies a corrected title and an end on %s', async (until, expectedCount) => {
    const id = randomUUID();
    await createEvent(coach, team, { id, recurrence });
    await createEvent(coach, team, { id, title: 'Skills', recurrence: { ...recurrence, until } });
    expect(await listField('title')).toEqual(Array(expectedCount).fill('Skills'));
  });

  test("refuses the id of another team's event", async () => {
    const { id } = await createEvent(coach, await createTeam(coach));
    expect((await postEvent({ id })).statusCode).toBe(409);
  });
});

describe('a single event', () => {
  test("reads wall-clock times in the team's zone", async () => {
    expect(await createEvent(coach, team, { location: ' Rink 2 ' })).toMatchObject({
      startsAt: '2098-03-04T23:00:00.000Z',
      endsAt: '2098-03-05T00:30:00.000Z',
      timeZone: 'America/Toronto',
      location: 'Rink 2',
      seriesId: null,
      isCancelled: false,
    });
  });

  test('gives the wall-clock times of instants', async () => {
    const event = await createEvent(coach, team, {
      startsAt: '2098-07-01T22:00:00Z',
      endsAt: '2098-07-02T04:30:00Z',
    });
    expect(event).toMatchObject({
      localStartsAt: '2098-07-01T18:00',
      localEndsAt: '2098-07-02T00:30',
    });
  });

  test.each([
    ['endsAt', EVENT_BODY.startsAt],
    ['endsAt', '2098-03-04T17:00'],
    ['startsAt', '2098-02-30T18:00'],
    ['startsAt', '0098-03-04T18:00'],
    ['startsAt', '2098-03-04'],
    ['title', ' '],
  ])('names the invalid field %s (%j)', async (path, value) => {
    const problem = expectProblem(await postEvent({ [path]: value }), 400, 'validation_failed');
    expect(problem.errors).toEqual([{ path, message: expect.any(String) }]);
  });

  test('is replaced by PUT', async () => {
    const event = await createEvent(coach, team, { location: 'Rink 2', notes: 'Bring water' });
    const changes = {
      title: 'Final',
      type: 'game',
      endsAt: '2098-03-05T02:00:00.000Z',
      location: null,
      notes: null,
    };
    await editEvent(event, changes);
    expect(await listEvents(coach, team)).toMatchObject([changes]);
  });

  test('stays listed when cancelled', async () => {
    await editEvent(await createEvent(coach, team), { isCancelled: true });
    expect(await listField('isCancelled')).toEqual([true]);
  });

  test('is deleted alone, also with scope following', async () => {
    const [event, otherEvent] = [await createEvent(coach, team), await createEvent(coach, team)];
    expectStatus(await coach.delete(`/events/${event.id}?scope=following`), 204);
    expect(await listField('id')).toEqual([otherEvent.id]);
  });

  test.each(['GET', 'PUT', 'DELETE'])('gives 404 for %s of an unknown id', async (method) => {
    const body = method === 'PUT' ? EVENT_BODY : undefined;
    expectProblem(await coach.callRoute(method, `/events/${randomUUID()}`, body), 404, 'not_found');
  });
});

describe('GET /teams/:id/events', () => {
  test.each([
    ['from=2098-03-08&to=2098-03-09', 1],
    ['from=2098-03-01&to=2098-03-07', 0],
    ['from=2098-03-10', 0],
    ['from=2098-03-10T03:59:00Z', 1],
  ])('finds a three-day event in %s %i time(s)', async (query, expectedCount) => {
    await createEvent(coach, team, { startsAt: '2098-03-07T00:00', endsAt: '2098-03-10T00:00' });
    expect(await listEvents(coach, team, query)).toHaveLength(expectedCount);
  });

  test('pages through events with the same start', async () => {
    const ids = (await Promise.all([1, 2, 3].map(() => createEvent(coach, team)))).map(
      ({ id }) => id,
    );
    const first = await getJson(coach, `/teams/${team.id}/events?limit=2`);
    const remainingIds = await listField('id', `cursor=${first.nextCursor}`);
    expect([...first.data.map(({ id }) => id), ...remainingIds]).toEqual(ids.sort());
  });

  test.each(['from=soon', 'to=0000-01-01'])('refuses %s', async (query) => {
    expectProblem(await coach.get(`/teams/${team.id}/events?${query}`), 400, 'validation_failed');
  });
});

describe('creating a series', () => {
  test('keeps 18:00 across a clock change, through the last day', async () => {
    await createEvent(coach, team, { recurrence: { weekdays: [2], until: '2098-03-11' } });
    expect(await listField('startsAt')).toEqual([
      '2098-03-04T23:00:00.000Z',
      '2098-03-11T22:00:00.000Z',
    ]);
  });

  test('starts on the first chosen weekday', async () => {
    const first = await createEvent(coach, team, {
      recurrence: { weekdays: [7, 4], until: '2098-03-12' },
    });
    expect(first.localStartsAt).toBe('2098-03-06T18:00');
    expect(await listField('localEndsAt')).toEqual(['2098-03-06T19:30', '2098-03-09T19:30']);
  });

  test('keeps the duration when a clock change skips the start', async () => {
    await createEvent(coach, team, {
      startsAt: '2098-03-02T02:30',
      endsAt: '2098-03-02T03:00',
      recurrence: { weekdays: [7], until: '2098-03-09' },
    });
    expect((await listEvents(coach, team))[1]).toMatchObject({
      localStartsAt: '2098-03-09T03:30',
      localEndsAt: '2098-03-09T04:00',
    });
  });

  test('accepts 200 events and refuses 201', async () => {
    const weekdays = [1, 2, 3, 4, 5, 6, 7];
    expectStatus(await postEvent({ recurrence: { weekdays, until: '2098-09-19' } }), 201);
    expectProblem(
      await postEvent({ recurrence: { weekdays, until: '2098-09-20' } }),
      400,
      'event_series_too_long',
    );
  });

  test('refuses a range without a chosen weekday', async () => {
    expectProblem(
      await postEvent({ recurrence: { weekdays: [1], until: '2098-03-09' } }),
      400,
      'event_series_empty',
    );
  });
});

describe('editing a series on Tuesdays and Thursdays', () => {
  let series;
  beforeEach(async () => {
    await createEvent(coach, team, { recurrence: { weekdays: [2, 4], until: '2098-03-13' } });
    series = await listEvents(coach, team);
  });

  test('changes one event with scope this', async () => {
    await editEvent(series[1], { title: 'Scrimmage' });
    expect(await listField('title')).toEqual(['Practice', 'Scrimmage', 'Practice', 'Practice']);
  });

  test('gives the following events the new wall-clock time across a clock change', async () => {
    await editEvent(
      series[1],
      { startsAt: '2098-03-06T17:00', endsAt: '2098-03-06T18:00' },
      'following',
    );
    expect(await listField('localStartsAt')).toEqual([
      '2098-03-04T18:00',
      '2098-03-06T17:00',
      '2098-03-11T17:00',
      '2098-03-13T17:00',
    ]);
  });

  test('moves the following Tuesdays to Wednesday and leaves the Thursdays', async () => {
    await editEvent(
      series[0],
      { startsAt: '2098-03-05T18:00', endsAt: '2098-03-05T19:30' },
      'following',
    );
    expect(await listField('localStartsAt')).toEqual([
      '2098-03-05T18:00',
      '2098-03-06T18:00',
      '2098-03-12T18:00',
      '2098-03-13T18:00',
    ]);
  });

  test("keeps a following event's own edits to other fields", async () => {
    const ownEdits = { isCancelled: true, endsAt: '2098-03-14T01:00:00.000Z' };
    await editEvent(series[3], ownEdits);
    await editEvent(series[1], { location: 'Field 3' }, 'following');
    expect((await listEvents(coach, team))[3]).toMatchObject({ ...ownEdits, location: 'Field 3' });
  });

  test('cancels the following events', async () => {
    await editEvent(series[2], { isCancelled: true }, 'following');
    expect(await listField('isCancelled')).toEqual([false, false, true, true]);
  });

  test('deletes one event by default', async () => {
    expectStatus(await coach.delete(`/events/${series[1].id}`), 204);
    expect(await listField('id')).toEqual([series[0].id, series[2].id, series[3].id]);
  });

  test('deletes the following events of this series only', async () => {
    const otherEvent = await createEvent(coach, team, {
      recurrence: { weekdays: [5], until: '2098-03-07' },
    });
    expectStatus(await coach.delete(`/events/${series[1].id}?scope=following`), 204);
    expect(await listField('id')).toEqual([series[0].id, otherEvent.id]);
  });
});

describe('upcoming events', () => {
  test('shows the next three in the hub, without past or cancelled ones', async () => {
    await createEvent(coach, team, { startsAt: '2020-03-03T18:00', endsAt: '2020-03-03T19:00' });
    await editEvent(
      await createEvent(coach, team, { recurrence: { weekdays: [2], until: '2098-04-30' } }),
      { isCancelled: true },
    );
    const { upcomingEvents } = await getJson(coach, `/teams/${team.id}/hub`);
    expect(upcomingEvents.map((event) => event.localStartsAt)).toEqual([
      '2098-03-11T18:00',
      '2098-03-18T18:00',
      '2098-03-25T18:00',
    ]);
  });

  test('gives each team its own next event, counting one that is in progress', async () => {
    const [secondTeam] = [await createTeam(coach), await createTeam(coach)];
    await createEvent(coach, team);
    const inProgress = await createEvent(coach, team, { startsAt: '2020-01-01T00:00' });
    const secondEvent = await createEvent(coach, secondTeam);
    const { data } = await getJson(coach, '/teams');
    expect(data.map(({ nextEvent }) => nextEvent)).toEqual([inProgress, secondEvent, null]);
  });
});
