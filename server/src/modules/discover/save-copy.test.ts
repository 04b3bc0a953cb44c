import { describe, expect, test } from 'vitest';
import { createCoach, createTeam, createTeamWithMembers } from '../../../test/builders.js';
import { expectStatus, getJson, getSortedStatuses } from '../../../test/client.js';
import {
  createDrawing,
  createPlan,
  createPlaylist,
  createPublishedDrawing,
  getItem,
  listTitles,
  publishItem,
  putItem,
  saveFromDiscover,
  shareItem,
} from '../../../test/item-builders.js';
import {
  createCutClip,
  downloadMedia,
  readFixture,
  uploadVideo,
  uploadVoiceover,
} from '../../../test/media-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();

async function getSaveCount(user, { id }) {
  return (await getJson(user, `/discover/${id}`)).publication.saveCount;
}

const AUTHOR_ACTIONS = [
  [
    'edits them',
    (author, child) =>
      putItem(author, child, { title: 'Edited', voiceoverKey: null, voiceoverMs: null }),
  ],
  ['deletes them', (author, child) => author.delete(`/items/${child.id}`)],
  ['deletes the account', (author) => author.delete('/me')],
];

describe.each(AUTHOR_ACTIONS)('after the author %s', (_name, runAction) => {
  test('a saved plan keeps its drills', async () => {
    const { author, reader, drawing } = await createPublishedDrawing(server);
    const plan = await createPlan(author, [drawing, drawing]);
    await publishItem(author, plan);
    const copy = await saveFromDiscover(reader, plan);

    expect((await runAction(author, drawing)).statusCode).toBeLessThan(300);

    const { blocks, drawings } = await getItem(reader, copy);
    expect(drawings).toMatchObject([
      { title: 'Rondo', frames: drawing.frames, ownerId: reader.id },
    ]);
    expect(blocks.map((block) => block.drawingId)).toEqual([drawings[0].id, drawings[0].id]);
  });

  test('a saved playlist still plays with its voiceovers', async () => {
    const [author, reader] = [await createCoach(server), await createCoach(server)];
    const voiceoverKey = await uploadVoiceover(server, author);
    const clip = await createCutClip(server, author, await uploadVideo(server, author), {
      voiceoverKey,
      voiceoverMs: 1000,
    });
    const playlist = await createPlaylist(author, [clip]);
    await publishItem(author, playlist);
    const copy = await saveFromDiscover(reader, playlist);

    expect((await runAction(author, clip)).statusCode).toBeLessThan(300);
    await server.runJobs();

    const [savedClip] = (await getItem(reader, copy)).clips;
    expect((await downloadMedia(server, reader, savedClip.videoKey)).statusCode).toBe(200);
    expect((await downloadMedia(server, reader, savedClip.voiceoverKey)).rawPayload).toEqual(
      readFixture('voiceover.m4a'),
    );
  });
});

describe('saving again', () => {
  test('makes one copy from concurrent requests', async () => {
    const { reader, drawing } = await createPublishedDrawing(server);

    const responses = await Promise.all(
      [1, 2, 3].map(() => reader.post(`/discover/${drawing.id}/save`)),
    );

    expect(getSortedStatuses(responses)).toEqual([200, 200, 201]);
    expect(new Set(responses.map((response) => response.json().id)).size).toBe(1);
    expect(await listTitles(reader, '/items')).toEqual(['Rondo']);
  });

  test('makes a new copy once the first is deleted, and counts the coach once', async () => {
    const { reader, drawing } = await createPublishedDrawing(server);
    await reader.delete(`/items/${(await saveFromDiscover(reader, drawing)).id}`);

    await saveFromDiscover(reader, drawing);

    expect(await getSaveCount(reader, drawing)).toBe(1);
  });
});

describe('credit', () => {
  test("names the first author, also on a copy's copy", async () => {
    const { reader, drawing } = await createPublishedDrawing(server);
    const copy = await saveFromDiscover(reader, drawing);
    await publishItem(reader, copy);

    expect((await saveFromDiscover(await createCoach(server), copy)).credit).toEqual({
      authorName: 'Avery Author',
    });
  });

  test("loses the name with the author's account", async () => {
    const { author, reader, drawing } = await createPublishedDrawing(server);
    const copy = await saveFromDiscover(reader, drawing);

    await author.delete('/me');

    expect((await getItem(reader, copy)).credit).toEqual({ authorName: null });
  });
});

test('leaves out a child that the caller may not read', async () => {
  const [author, reader] = [await createCoach(server), await createCoach(server)];
  const drawing = await createDrawing(author);
  await shareItem(author, drawing, await createTeam(author), 'staff');
  const plan = await createPlan(author, [drawing]);
  await publishItem(author, plan);

  expect(await saveFromDiscover(reader, plan)).toMatchObject({
    blocks: [{ drawingId: null }],
    drawings: [],
  });
});

test("copies only the public children for a coach who plays in the author's team", async () => {
  const { team, owner, staff, player } = await createTeamWithMembers(server);
  const teamDrawing = await createDrawing(staff, { title: 'For the team' });
  const plan = await createPlan(owner, [
    await createDrawing(owner, { title: 'Public' }),
    teamDrawing,
  ]);
  await shareItem(staff, teamDrawing, team);
  await shareItem(owner, plan, team);
  await publishItem(owner, plan);
  await player.patch('/me', { role: 'coach' });

  expect((await saveFromDiscover(player, plan)).drawings).toMatchObject([{ title: 'Public' }]);
});

test('gives no access to the source video, through the clip or its copy', async () => {
  const [author, reader] = [await createCoach(server), await createCoach(server)];
  const sourceVideoId = await uploadVideo(server, author);
  const clip = await createCutClip(server, author, sourceVideoId);
  await publishItem(author, clip);

  const copy = await saveFromDiscover(reader, clip);

  expect([(await getItem(reader, clip)).sourceVideoId, copy.sourceVideoId]).toEqual([null, null]);
  expectStatus(await reader.get(`/media/${sourceVideoId}`), 403);
  expectStatus(await putItem(reader, copy, { sourceVideoId, startMs: 0 }), 403);
});

test('refuses an item that is readable through a team but not published', async () => {
  const { team, owner, staff } = await createTeamWithMembers(server);
  const drawing = await createDrawing(owner);
  await shareItem(owner, drawing, team);

  expectStatus(await staff.post(`/discover/${drawing.id}/save`), 403);
});

test('answers its owner with the item itself, uncounted', async () => {
  const { author, drawing } = await createPublishedDrawing(server);

  expect(expectStatus(await author.post(`/discover/${drawing.id}/save`), 200).id).toBe(drawing.id);
  expect(await getSaveCount(author, drawing)).toBe(0);
});

test('keeps the save count when the item is published again', async () => {
  const { author, reader, drawing, share } = await createPublishedDrawing(server);
  await saveFromDiscover(reader, drawing);
  await author.delete(`/shares/${share.id}`);

  await publishItem(author, drawing);

  expect(await getSaveCount(reader, drawing)).toBe(1);
});
