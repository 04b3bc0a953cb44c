import { describe, expect, it } from 'vitest';

import { createCoach, createTeam, createTeamWithMembers } from '../../../test/builders.js';
import { expectStatus } from '../../../test/client.js';
import {
  createDrawing,
  createPlan,
  createPlaylist,
  getItem,
  getPage,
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
} from '../../../test/media.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();

async function publishDrawing() {
  const [author, saver] = [await createCoach(server, 'Avery Author'), await createCoach(server)];
  const drawing = await createDrawing(author);
  return { author, saver, drawing, share: await publishItem(author, drawing) };
}

async function getSaveCount(user, { id }) {
  return (await getPage(user, `/discover/${id}`)).publication.saveCount;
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

describe.each(AUTHOR_ACTIONS)('after the author %s', (_name, act) => {
  it('a saved plan keeps its drills', async () => {
    const { author, saver, drawing } = await publishDrawing();
    const plan = await createPlan(author, [drawing, drawing]);
    await publishItem(author, plan);
    const copy = await saveFromDiscover(saver, plan);

    expect((await act(author, drawing)).statusCode).toBeLessThan(300);

    const { blocks, drawings } = await getItem(saver, copy);
    expect(drawings).toMatchObject([{ title: 'Rondo', frames: drawing.frames, ownerId: saver.id }]);
    expect(blocks.map((block) => block.drawingId)).toEqual([drawings[0].id, drawings[0].id]);
  });

  it('a saved playlist still plays with its voiceovers', async () => {
    const [author, saver] = [await createCoach(server), await createCoach(server)];
    const voiceoverKey = await uploadVoiceover(server, author);
    const clip = await createCutClip(server, author, await uploadVideo(server, author), {
      voiceoverKey,
      voiceoverMs: 1000,
    });
    const playlist = await createPlaylist(author, [clip]);
    await publishItem(author, playlist);
    const copy = await saveFromDiscover(saver, playlist);

    expect((await act(author, clip)).statusCode).toBeLessThan(300);
    await server.runJobs();

    const [savedClip] = (await getItem(saver, copy)).clips;
    expect((await downloadMedia(server, saver, savedClip.videoKey)).statusCode).toBe(200);
    expect((await downloadMedia(server, saver, savedClip.voiceoverKey)).rawPayload).toEqual(
      readFixture('voiceover.m4a'),
    );
  });
});

describe('saving again', () => {
  it('makes one copy on a double tap', async () => {
    const { saver, drawing } = await publishDrawing();

    const responses = await Promise.all(
      [1, 2, 3].map(() => saver.post(`/discover/${drawing.id}/save`)),
    );

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 200, 201]);
    expect(new Set(responses.map((response) => response.json().id)).size).toBe(1);
    expect(await listTitles(saver, '/items')).toEqual(['Rondo']);
  });

  it('makes a new copy once the first is deleted, and counts the coach once', async () => {
    const { saver, drawing } = await publishDrawing();
    await saver.delete(`/items/${(await saveFromDiscover(saver, drawing)).id}`);

    await saveFromDiscover(saver, drawing);

    expect(await getSaveCount(saver, drawing)).toBe(1);
  });
});

describe('credit', () => {
  it("names the first author, also on a copy's copy", async () => {
    const { saver, drawing } = await publishDrawing();
    const copy = await saveFromDiscover(saver, drawing);
    await publishItem(saver, copy);

    expect((await saveFromDiscover(await createCoach(server), copy)).credit).toEqual({
      authorName: 'Avery Author',
    });
  });

  it("loses the name with the author's account", async () => {
    const { author, saver, drawing } = await publishDrawing();
    const copy = await saveFromDiscover(saver, drawing);

    await author.delete('/me');

    expect((await getItem(saver, copy)).credit).toEqual({ authorName: null });
  });
});

it('leaves out a child that the saver may not read', async () => {
  const [author, saver] = [await createCoach(server), await createCoach(server)];
  const drawing = await createDrawing(author);
  await shareItem(author, drawing, await createTeam(author), 'staff');
  const plan = await createPlan(author, [drawing]);
  await publishItem(author, plan);

  expect(await saveFromDiscover(saver, plan)).toMatchObject({
    blocks: [{ drawingId: null }],
    drawings: [],
  });
});

it('gives no access to the source video, through the clip or its copy', async () => {
  const [author, saver] = [await createCoach(server), await createCoach(server)];
  const sourceVideoId = await uploadVideo(server, author);
  const clip = await createCutClip(server, author, sourceVideoId);
  await publishItem(author, clip);

  const copy = await saveFromDiscover(saver, clip);

  expect([(await getItem(saver, clip)).sourceVideoId, copy.sourceVideoId]).toEqual([null, null]);
  expectStatus(await saver.get(`/media/${sourceVideoId}`), 403);
  expectStatus(await putItem(saver, copy, { sourceVideoId, startMs: 0 }), 403);
});

it('refuses an item that is readable through a team but not published', async () => {
  const { team, owner, staff } = await createTeamWithMembers(server);
  const drawing = await createDrawing(owner);
  await shareItem(owner, drawing, team);

  expectStatus(await staff.post(`/discover/${drawing.id}/save`), 403);
});

it('answers its owner with the item itself, uncounted', async () => {
  const { author, drawing } = await publishDrawing();

  expect(expectStatus(await author.post(`/discover/${drawing.id}/save`), 200).id).toBe(drawing.id);
  expect(await getSaveCount(author, drawing)).toBe(0);
});

it('keeps the save count when the item is published again', async () => {
  const { author, saver, drawing, share } = await publishDrawing();
  await saveFromDiscover(saver, drawing);
  await author.delete(`/shares/${share.id}`);

  await publishItem(author, drawing);

  expect(await getSaveCount(saver, drawing)).toBe(1);
});
