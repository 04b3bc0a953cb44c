import ICAL from 'ical.js';
import { beforeEach, describe, expect, test } from 'vitest';
import { createTeam, createTeamWithMembers } from '../../../test/builders.js';
import { createEvent, EVENT_BODY } from '../../../test/calendar-builders.js';
import { createClient, expectProblem, expectStatus } from '../../../test/client.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
let team, owner, staff, player;

beforeEach(async () => {
  ({ team, owner, staff, player } = await createTeamWithMembers(server, {
    timeZone: 'America/Toronto',
  }));
});

describe('the iCalendar feed', () => {
  const getFeedUrl = async (user) =>
    expectStatus(await user.post(`/teams/${team.id}/calendar-feed`), 200).url;
  const requestFeed = (url) => createClient(server).get(new URL(url).pathname);

  async function parseFeed() {
    const response = await requestFeed(await getFeedUrl(player));
    expect(response.headers['content-type']).toBe('text/calendar; charset=utf-8');
    return ICAL.Component.fromString(response.body)
      .getAllSubcomponents('vevent')
      .map((component) => new ICAL.Event(component));
  }

  test('has the right instants on both sides of a clock change', async () => {
    await createEvent(owner, team, { recurrence: { weekdays: [2], until: '2098-03-11' } });
    const times = (await parseFeed()).map((event) => [
      event.startDate.toString(),
      event.endDate.toString(),
    ]);
    expect(times).toEqual([
      ['2098-03-04T23:00:00Z', '2098-03-05T00:30:00Z'],
      ['2098-03-11T22:00:00Z', '2098-03-11T23:30:00Z'],
    ]);
  });

  test("keeps users' text as text", async () => {
    const text = `Bring; cones, 🏒 \\ ${'é'.repeat(50)}\nEND:VEVENT`;
    await owner.patch(`/teams/${team.id}`, { name: 'Red\r\nBEGIN:VEVENT' });
    await createEvent(owner, team, { title: text, location: text, notes: text });
    expect(
      (await parseFeed()).map((event) => [event.summary, event.location, event.description]),
    ).toEqual([[text, text, text]]);
  });

  test('marks a cancellation as a new revision of the same event', async () => {
    const { id } = await createEvent(owner, team);
    await owner.put(`/events/${id}`, { ...EVENT_BODY, isCancelled: true });
    const [event] = await parseFeed();
    expect([event.uid, event.sequence, event.component.getFirstPropertyValue('status')]).toEqual([
      id,
      1,
      'CANCELLED',
    ]);
  });

  test("has none of another team's events", async () => {
    await createEvent(owner, await createTeam(owner));
    expect(await parseFeed()).toEqual([]);
  });

  test('has one stable address per member', async () => {
    const url = await getFeedUrl(player);
    expect(await getFeedUrl(player)).toBe(url);
    expect(await getFeedUrl(staff)).not.toBe(url);
  });

  test('stops when its member is removed', async () => {
    const url = await getFeedUrl(player);
    await owner.delete(`/teams/${team.id}/members/${player.id}`);
    expectProblem(await requestFeed(url), 404, 'not_found');
  });
});
