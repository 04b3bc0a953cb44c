import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { addPlayer, createTeamWithMembers } from '../../../test/builders.js';
import { createEvent } from '../../../test/calendar-builders.js';
import { expectProblem, expectStatus } from '../../../test/client.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
let team, owner, staff, player;

beforeEach(async () => {
  ({ team, owner, staff, player } = await createTeamWithMembers(server, {
    timeZone: 'America/Toronto',
  }));
});

const getEvent = async (user, event) => expectStatus(await user.get(`/events/${event.id}`), 200);

describe('RSVP', () => {
  let event;
  beforeEach(async () => {
    event = await createEvent(owner, team);
  });

  const answer = (user, status, userId?) =>
    user.put(`/events/${event.id}/rsvp`, { status, userId });

  it("keeps a member's latest answer, for that member only", async () => {
    await answer(player, 'yes');
    expectStatus(await answer(player, 'no'), 204);
    expect((await getEvent(player, event)).rsvpStatus).toBe('no');
    expect((await getEvent(owner, event)).rsvpStatus).toBeNull();
  });

  it("counts the players' answers", async () => {
    await addPlayer(server, team);
    await answer(await addPlayer(server, team), 'maybe');
    await answer(player, 'yes');
    await answer(staff, 'no');
    expect((await getEvent(owner, event)).rsvpCounts).toEqual({
      yes: 1,
      no: 0,
      maybe: 1,
      unanswered: 1,
    });
  });

  it('lists who has and has not answered', async () => {
    await answer(player, 'yes');
    expect(expectStatus(await staff.get(`/events/${event.id}/rsvps`), 200).data).toMatchObject([
      { userId: owner.id, status: null },
      { userId: staff.id, status: null },
      { userId: player.id, displayName: player.displayName, role: 'player', status: 'yes' },
    ]);
  });

  it('lets a coach answer for a player', async () => {
    expectStatus(await answer(staff, 'no', player.id), 204);
    expect((await getEvent(player, event)).rsvpStatus).toBe('no');
  });

  it('lets no player answer for another', async () => {
    expectProblem(
      await answer(await addPlayer(server, team), 'no', player.id),
      403,
      'team_coach_required',
    );
  });

  it('lets no coach answer for another coach', async () => {
    expectProblem(await answer(staff, 'no', owner.id), 403, 'forbidden');
  });

  it('gives 404 for a user outside the team', async () => {
    expectProblem(await answer(owner, 'no', randomUUID()), 404, 'not_found');
  });
});
