import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { createCoach, createPlayer, createTeamWithMembers } from '../../../test/builders.js';
import { expectProblem, expectStatus, getSortedStatuses } from '../../../test/client.js';
import {
  createBlock,
  createDrawing,
  createDrawingBody,
  createPlan,
  createPlanBody,
  createPlaylist,
  createShape,
  getItem,
  listTitles,
  putItem,
  shareItem,
} from '../../../test/item-builders.js';
import { createCutClip, uploadVideo } from '../../../test/media-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
let coach;

beforeAll(async () => {
  coach = await createCoach(server);
});

const repeatValue = (repeatCount, value) => Array.from({ length: repeatCount }, () => value);
const createShapeBody = (overrides) =>
  createDrawingBody({ frames: [{ shapes: [createShape(overrides)] }] });
const createBlockBody = (overrides) => createPlanBody([], { blocks: [createBlock(overrides)] });
const createClipBody = (overrides) => ({
  itemType: 'clip',
  title: 'Clip',
  sport: 'soccer',
  startMs: 0,
  endMs: 2000,
  ...overrides,
});

describe('PUT /items/:id', () => {
  test('stores a drawing with every optional field', async () => {
    const shapes = [
      createShape({ type: 'net', style: 'default', rotation: 90 }),
      createShape({
        id: 'arrow-1',
        type: 'arrow',
        style: 'screen',
        points: [{ x: 0, y: 1 }],
        label: '1',
      }),
    ];
    const body = createDrawingBody({
      sport: 'lacrosse',
      fieldVariant: 'womens',
      description: 'Two lines',
      tags: ['Clear'],
      frames: [{ shapes }, { shapes: [] }],
    });

    const drawing = await createDrawing(coach, body);

    expect(await getItem(coach, drawing)).toMatchObject({
      ...body,
      ownerId: coach.id,
      canEdit: true,
      credit: null,
    });
  });

  test('returns frames whose labels contain brackets', async () => {
    const body = createShapeBody({ label: ']}["' });
    expect((await createDrawing(coach, body)).frames).toEqual(body.frames);
  });

  test('stores a plan that runs over its target', async () => {
    const blocks = [createBlock({ minutes: 65, leaderName: 'Sam', playerCount: 12 })];

    expect(await createPlan(coach, [], { blocks, date: '2027-03-02' })).toMatchObject({
      blocks,
      date: '2027-03-02',
      targetMinutes: 60,
    });
  });

  test('trims text and drops what PostgreSQL cannot store', async () => {
    const body = { ...createShapeBody({ label: 'F\u0000\ud800' }), title: '  Rondo\u0000 ' };

    const drawing = await createDrawing(coach, body);

    expect([drawing.title, drawing.frames[0].shapes[0].label]).toEqual(['Rondo', 'F\ufffd']);
  });

  test('keeps the first of the tags that differ only in case or accents', async () => {
    const drawing = await createDrawing(coach, { tags: ['Défense', 'defense', 'Passing'] });

    expect(drawing.tags).toEqual(['Défense', 'Passing']);
  });

  test('resolves a child id written in upper case', async () => {
    const drawing = await createDrawing(coach);

    const plan = await createPlan(coach, [{ ...drawing, id: drawing.id.toUpperCase() }]);

    expect(plan.children).toEqual([{ id: drawing.id, status: 'readable' }]);
  });

  test.each([
    ['title', createDrawingBody({ title: '   ' })],
    ['title', createDrawingBody({ title: 'x'.repeat(121) })],
    ['description', createDrawingBody({ description: 'x'.repeat(4001) })],
    ['tags', createDrawingBody({ tags: repeatValue(21, 'tag') })],
    ['frames', createDrawingBody({ frames: [] })],
    ['frames', createDrawingBody({ frames: repeatValue(31, { shapes: [] }) })],
    [
      'frames.0.shapes',
      createDrawingBody({ frames: [{ shapes: repeatValue(201, createShape()) }] }),
    ],
    ['frames.0.shapes.0.x', createShapeBody({ x: 1.01 })],
    ['frames.0.shapes.0.points', createShapeBody({ points: repeatValue(501, { x: 0, y: 0 }) })],
    ['blocks', createPlanBody([], { blocks: [] })],
    ['blocks', createPlanBody([], { blocks: repeatValue(41, createBlock()) })],
    ['blocks.0.minutes', createBlockBody({ minutes: 0 })],
    ['blocks.0.minutes', createBlockBody({ minutes: 121 })],
    ['date', createPlanBody([], { date: '2027-02-30' })],
    ['endMs', createClipBody({ endMs: 999 })],
    ['endMs', createClipBody({ endMs: 90_001 })],
    [
      'annotations.0.atMs',
      createClipBody({ annotations: [{ atMs: 2001, holdMs: 0, shapes: [] }] }),
    ],
    [
      'voiceoverMs',
      createClipBody({ voiceoverMs: 3001, annotations: [{ atMs: 0, holdMs: 1000, shapes: [] }] }),
    ],
  ])('names %s when it is invalid (case %#)', async (path, body) => {
    const problem = expectProblem(
      await coach.put(`/items/${randomUUID()}`, body),
      400,
      'validation_failed',
    );

    expect(problem.errors.map((error) => error.path)).toEqual([path]);
  });

  test('refuses a player account', async () => {
    const player = await createPlayer(server);

    expectProblem(
      await player.put(`/items/${randomUUID()}`, createDrawingBody()),
      403,
      'coach_account_required',
    );
  });

  test('refuses a change of type', async () => {
    const drawing = await createDrawing(coach);

    expectStatus(await coach.put(`/items/${drawing.id}`, createPlanBody()), 409);
  });

  test('creates one item from concurrent requests', async () => {
    const url = `/items/${randomUUID()}`;

    const responses = await Promise.all(
      repeatValue(3, url).map(() => coach.put(url, createDrawingBody())),
    );

    expect(getSortedStatuses(responses)).toEqual([200, 200, 201]);
  });
});

describe('DELETE /items/:id', () => {
  test('answers 410 to every later read, write and deletion', async () => {
    const drawing = await createDrawing(coach);

    expectStatus(await coach.delete(`/items/${drawing.id}`), 204);

    expectProblem(await coach.get(`/items/${drawing.id}`), 410, 'item_deleted');
    expectProblem(await putItem(coach, drawing), 410, 'item_deleted');
    expectProblem(await coach.delete(`/items/${drawing.id}`), 410, 'item_deleted');
  });

  test('answers 404 for an id that never existed', async () => {
    expectStatus(await coach.delete(`/items/${randomUUID()}`), 404);
  });

  test('drops a clip from its playlists', async () => {
    const videoId = await uploadVideo(server, coach);
    const [first, second] = [
      await createCutClip(server, coach, videoId),
      await createCutClip(server, coach, videoId),
    ];
    const playlist = await createPlaylist(coach, [first, second]);

    await coach.delete(`/items/${first.id}`);

    expect(await getItem(coach, playlist)).toMatchObject({
      clipIds: [second.id],
      clips: [{ id: second.id }],
    });
  });

  test("applies to all of a deleted account's items, without copies for the team", async () => {
    const { team, owner, staff } = await createTeamWithMembers(server);
    const drawing = await createDrawing(staff);
    await shareItem(staff, drawing, team);

    expectStatus(await staff.delete('/me'), 204);

    expectStatus(await putItem(owner, drawing), 410);
    expect(await listTitles(owner, `/teams/${team.id}/items`)).toEqual([]);
  });
});

describe('POST /items/:id/duplicate', () => {
  test('marks the title as a copy', async () => {
    const drawing = await createDrawing(coach);

    const copy = expectStatus(await coach.post(`/items/${drawing.id}/duplicate`), 201);

    expect(copy).toMatchObject({ title: 'Rondo (copy)', frames: drawing.frames, credit: null });
  });

  test('keeps a title that the suffix would make too long', async () => {
    const { id, title } = await createDrawing(coach, { title: 'x'.repeat(120) });

    expect(expectStatus(await coach.post(`/items/${id}/duplicate`), 201).title).toBe(title);
  });

  test('makes no copy of a child that the caller reads only as a player', async () => {
    const { team, owner, player } = await createTeamWithMembers(server);
    const drawing = await createDrawing(owner);
    await shareItem(owner, drawing, team);
    await player.patch('/me', { role: 'coach' });
    const plan = await createPlan(player, [drawing]);

    const copy = expectStatus(await player.post(`/items/${plan.id}/duplicate`), 201);

    expect(copy.drawings).toEqual([]);
  });

  test("refers to the caller's children, copies the readable ones and drops the rest", async () => {
    const { team, owner, staff } = await createTeamWithMembers(server);
    const [ownChild, readableChild, unreadableChild] = await Promise.all(
      [staff, owner, coach].map((user) => createDrawing(user)),
    );
    const plan = await createPlan(owner, [ownChild, readableChild, unreadableChild]);
    await shareItem(owner, plan, team, 'staff');

    const copy = expectStatus(await staff.post(`/items/${plan.id}/duplicate`), 201);

    expect(copy.blocks.map((block) => block.drawingId)).toEqual([
      ownChild.id,
      copy.drawings[1].id,
      null,
    ]);
    expect(copy.drawings[1]).toMatchObject({
      ownerId: staff.id,
      credit: { authorName: owner.displayName },
    });
  });
});
