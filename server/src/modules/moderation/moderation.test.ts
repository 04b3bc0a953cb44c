import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createCoach, createTeamWithMembers } from '../../../test/builders.js';
import { expectStatus, getJson, listAllIds } from '../../../test/client.js';
import {
  createDrawing,
  createPlan,
  createPublishedDrawing,
  listTitles,
  shareItem,
} from '../../../test/item-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();

function reportItem(user, item) {
  return user.post('/reports', { targetType: 'item', targetId: item.id, reason: 'spam' });
}

function listFeedIds(user) {
  return listAllIds(user, '/discover');
}

describe('reporting an item', () => {
  test('hides it from the reporter only', async () => {
    const { reader, drawing } = await createPublishedDrawing(server);

    expectStatus(await reportItem(reader, drawing), 201);

    expect(await listFeedIds(reader)).not.toContain(drawing.id);
    expectStatus(await reader.get(`/items/${drawing.id}`), 403);
    expect(await listFeedIds(await createCoach(server))).toContain(drawing.id);
  });

  test("hides it from a player's team library", async () => {
    const { team, owner, player } = await createTeamWithMembers(server);
    const drawing = await createDrawing(owner);
    await shareItem(owner, drawing, team);

    await reportItem(player, drawing);

    expect(await listTitles(player, `/teams/${team.id}/items`)).toEqual([]);
  });

  test('twice gives the same report', async () => {
    const { reader, drawing } = await createPublishedDrawing(server);
    const report = expectStatus(await reportItem(reader, drawing), 201);

    expect(expectStatus(await reportItem(reader, drawing), 201)).toEqual(report);
  });

  test('needs read access', async () => {
    const { author, reader } = await createPublishedDrawing(server);

    expectStatus(await reportItem(reader, await createDrawing(author)), 403);
  });

  test('is refused for its owner', async () => {
    const { author, drawing } = await createPublishedDrawing(server);

    expectStatus(await reportItem(author, drawing), 400);
  });

  test('cannot be withdrawn by another user', async () => {
    const { author, reader, drawing } = await createPublishedDrawing(server);
    const { id } = expectStatus(await reportItem(reader, drawing), 201);

    expectStatus(await author.delete(`/reports/${id}`), 404);
  });

  test('shows the item again once withdrawn', async () => {
    const { reader, drawing } = await createPublishedDrawing(server);
    const { id } = expectStatus(await reportItem(reader, drawing), 201);

    expectStatus(await reader.delete(`/reports/${id}`), 204);

    expect(await listFeedIds(reader)).toContain(drawing.id);
  });
});

describe('blocking a user', () => {
  test('hides their published items', async () => {
    const { author, reader, drawing } = await createPublishedDrawing(server);

    expectStatus(await reader.put(`/me/blocks/${author.id}`), 204);
    expect(await listFeedIds(reader)).not.toContain(drawing.id);
    expectStatus(await reader.post(`/discover/${drawing.id}/save`), 403);
  });

  test('ends when they are unblocked', async () => {
    const { author, reader, drawing } = await createPublishedDrawing(server);
    await reader.put(`/me/blocks/${author.id}`);

    expectStatus(await reader.delete(`/me/blocks/${author.id}`), 204);
    expect(await listFeedIds(reader)).toContain(drawing.id);
  });

  test('leaves the team library readable', async () => {
    const { team, owner, player } = await createTeamWithMembers(server);
    await shareItem(owner, await createPlan(owner), team);

    await player.put(`/me/blocks/${owner.id}`);

    expect(await listTitles(player, `/teams/${team.id}/items`)).toEqual(['Tuesday']);
  });

  test('lists them once, by name', async () => {
    const { author, reader } = await createPublishedDrawing(server);

    await reader.put(`/me/blocks/${author.id}`);
    await reader.put(`/me/blocks/${author.id}`);

    expect((await getJson(reader, '/me/blocks')).data).toEqual([
      { userId: author.id, displayName: 'Avery Author', blockedAt: expect.any(String) },
    ]);
  });

  test("refuses the caller's own id", async () => {
    const coach = await createCoach(server);

    expectStatus(await coach.put(`/me/blocks/${coach.id}`), 400);
  });

  test('gives 404 for an unknown user', async () => {
    expectStatus(await (await createCoach(server)).put(`/me/blocks/${randomUUID()}`), 404);
  });
});
