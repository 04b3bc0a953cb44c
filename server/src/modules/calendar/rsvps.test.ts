import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { addPlayer, createTeamWithMembers } from '../../../test/builders.js';
import { createEvent, getEvent } from '../../../test/calendar-builders.js';
import { openChat } from '../../../test/chat-socket.js';
import { expectProblem, expectStatus, getJson } from '../../../test/client.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
let team, owner, staff, player;

beforeEach(async () => {
  ({ team, owner, staff, player } = await createTeamWithMembers(server, {
    timeZone: 'America/Toronto',
  }));
});

describe('RSVP', () => {
  let event;
  beforeEach(async () => {
    event = await createEvent(owner, team);
  });

  const putRsvp = (user, status, userId?) =>
    user.put(`/events/${event.id}/rsvp`, { status, userId });

  test("keeps a member's latest answer, for that member only", async () => {
    await putRsvp(player, 'yes');
    expectStatus(await putRsvp(player, 'no'), 204);
    expect((await getEvent(player, event)).rsvpStatus).toBe('no');
    expect((await getEvent(owner, event)).rsvpStatus).toBeNull();
  });

  test("counts the players' answers", async () => {
    await addPlayer(server, team);
    await putRsvp(await addPlayer(server, team), 'maybe');
    await putRsvp(player, 'yes');
    await putRsvp(staff, 'no');
    expect((await getEvent(owner, event)).rsvpCounts).toEqual({
      yes: 1,
      no: 0,
      maybe: 1,
      unanswered: 1,
    });
  });

  test("sends the new counts, without names, to the team's sockets", async () => {
    const chat = await openChat(server, await addPlayer(server, team), team);
    await putRsvp(player, 'yes');
    expect(await chat.waitForFrames('rsvps:changed')).toEqual([
      {
        type: 'rsvps:changed',
        eventId: event.id,
        rsvpCounts: { yes: 1, no: 0, maybe: 0, unanswered: 1 },
      },
    ]);
  });

  test('lists who has and has not answered', async () => {
    await putRsvp(player, 'yes');
    expect((await getJson(staff, `/events/${event.id}/rsvps`)).data).toMatchObject([
      { userId: owner.id, status: null },
      { userId: staff.id, status: null },
      { userId: player.id, displayName: player.displayName, role: 'player', status: 'yes' },
    ]);
  });

  test("signals team:changed to a player's app when a coach answers for them", async () => {
    const chat = await openChat(server, player, team);
    await putRsvp(staff, 'no', player.id);
    expect(await chat.waitForFrames('team:changed')).toHaveLength(1);
  });

  test("does not signal a teammate's app when a coach answers for a player", async () => {
    const chat = await openChat(server, await addPlayer(server, team), team);
    await putRsvp(staff, 'no', player.id);
    await chat.waitForFrames('rsvps:changed');
    expect(chat.listFrames('team:changed')).toEqual([]);
  });

  test('lets a coach answer for a player', async () => {
    expectStatus(await putRsvp(staff, 'no', player.id), 204);
    expect((await getEvent(player, event)).rsvpStatus).toBe('no');
  });

  test('lets no player answer for another', async () => {
    expectProblem(
      await putRsvp(await addPlayer(server, team), 'no', player.id),
      403,
      'team_coach_required',
    );
  });

  test('lets no coach answer for another coach', async () => {
    expectProblem(await putRsvp(staff, 'no', owner.id), 403, 'forbidden');
  });

  test('gives 404 for a user outside the team', async () => {
    expectProblem(await putRsvp(owner, 'no', randomUUID()), 404, 'not_found');
  });
});
