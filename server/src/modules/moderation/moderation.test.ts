import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createCoach, createTeamWithMembers } from '../../../test/builders.js';
import { expectStatus } from '../../../test/client.js';
import {
  createDrawing,
  createPlan,
  getPage,
  listAllIds,
  listTitles,
  publishItem,
  shareItem,
} from '../../../test/item-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();

async function publishDrawing() {
  const [author, reader] = [await createCoach(server, 'Avery Author'), await createCoach(server)];
  const drawing = await createDrawing(author);
  await publishItem(author, drawing);
  return { author, reader, drawing };
}

function reportItem(user, item) {
  return user.post('/reports', { targetType: 'item', targetId: item.id, reason: 'spam' });
}

function listFeedIds(user) {
  return listAllIds(user, '/discover', {});
}

describe('reporting an item', () => {
  it('hides it from the reporter only', async () => {
    const { reader, drawing } = await publishDrawing();

    expectStatus(await reportItem(reader, drawing), 201);

    expect(await listFeedIds(reader)).not.toContain(drawing.id);
    expectStatus(await reader.get(`/items/${drawing.id}`), 403);
    expect(await listFeedIds(await createCoach(server))).toContain(drawing.id);
  });

  it("hides it from a player's team library", async () => {
    const { team, owner, player } = await createTeamWithMembers(server);
    const drawing = await createDrawing(owner);
    await shareItem(owner, drawing, team);

    await reportItem(player, drawing);

    expect(await listTitles(player, `/teams/${team.id}/items`)).toEqual([]);
  });

  it('twice gives the same report', async () => {
    const { reader, drawing } = await publishDrawing();
    const report = expectStatus(await reportItem(reader, drawing), 201);

    expect(expectStatus(await reportItem(reader, drawing), 201)).toEqual(report);
  });

  it('needs read access', async () => {
    const { author, reader } = await publishDrawing();

    expectStatus(await reportItem(reader, await createDrawing(author)), 403);
  });

  it('is refused for its owner', async () => {
    const { author, drawing } = await publishDrawing();

    expectStatus(await reportItem(author, drawing), 400);
  });

  it('can be withdrawn, by the reporter only', async () => {
    const { author, reader, drawing } = await publishDrawing();
    const { id } = expectStatus(await reportItem(reader, drawing), 201);

    expectStatus(await author.delete(`/reports/${id}`), 404);
    expectStatus(await reader.delete(`/reports/${id}`), 204);

    expect(await listFeedIds(reader)).toContain(drawing.id);
  });
});

describe('blocking a user', () => {
  it('hides their published items until they are unblocked', async () => {
    const { author, reader, drawing } = await publishDrawing();

    expectStatus(await reader.put(`/me/blocks/${author.id}`), 204);
    expect(await listFeedIds(reader)).not.toContain(drawing.id);
    expectStatus(await reader.post(`/discover/${drawing.id}/save`), 403);

    expectStatus(await reader.delete(`/me/blocks/${author.id}`), 204);
    expect(await listFeedIds(reader)).toContain(drawing.id);
  });

  it('leaves the team library readable', async () => {
    const { team, owner, player } = await createTeamWithMembers(server);
    await shareItem(owner, await createPlan(owner), team);

    await player.put(`/me/blocks/${owner.id}`);

    expect(await listTitles(player, `/teams/${team.id}/items`)).toEqual(['Tuesday']);
  });

  it('lists them once, by name', async () => {
    const { author, reader } = await publishDrawing();

    await reader.put(`/me/blocks/${author.id}`);
    await reader.put(`/me/blocks/${author.id}`);

    expect((await getPage(reader, '/me/blocks')).data).toEqual([
      { userId: author.id, displayName: 'Avery Author', blockedAt: expect.any(String) },
    ]);
  });

  it('refuses oneself and an unknown user', async () => {
    const coach = await createCoach(server);

    expectStatus(await coach.put(`/me/blocks/${coach.id}`), 400);
    expectStatus(await coach.put(`/me/blocks/${randomUUID()}`), 404);
  });
});
