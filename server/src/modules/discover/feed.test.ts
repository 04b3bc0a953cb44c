import { beforeAll, describe, expect, test } from 'vitest';
import { createCoach, createPlayer } from '../../../test/builders.js';
import { expectProblem, expectStatus, getJson, listAllIds } from '../../../test/client.js';
import {
  createDrawing,
  createPlan,
  editItem,
  listTitles,
  publishItem,
  saveFromDiscover,
} from '../../../test/item-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
let author, reader;

beforeAll(async () => {
  author = await createCoach(server, 'Avery Author');
  reader = await createCoach(server);
});

/** Each test finds its own items by a tag. */
async function publishDrawings(tag, drawingCount) {
  const drawings = [];
  for (let index = 0; index < drawingCount; index += 1) {
    drawings.push(await createDrawing(author, { tags: [tag] }));
    await publishItem(author, drawings[index]);
  }
  return drawings;
}

const getIds = (items) => items.map((item) => item.id);

describe('filters', () => {
  beforeAll(async () => {
    const tags = ['filters'];
    await createDrawing(author, { title: 'Private', tags });
    await publishItem(author, await createDrawing(author, { title: 'Drill', tags }));
    await publishItem(
      author,
      await createDrawing(author, { title: 'System', kind: 'system', sport: 'hockey', tags }),
    );
    await publishItem(author, await createPlan(author, [], { title: 'Plan', tags }), {
      level: 'college',
    });
  });

  test.each([
    [{}, ['Plan', 'System', 'Drill']],
    [{ itemType: 'plan' }, ['Plan']],
    [{ kind: 'drill' }, ['Drill']],
    [{ sport: 'hockey' }, ['System']],
    [{ level: 'youth' }, ['System', 'Drill']],
    [{ level: 'youth', sport: 'soccer', sort: 'most_saved' }, ['Drill']],
  ])('%j gives %j', async (query, expected) => {
    expect(await listTitles(reader, '/discover', { ...query, tag: 'filters' })).toEqual(expected);
  });
});

describe('paging', () => {
  test.each(['newest', 'most_saved'])(
    'by %s neither repeats nor skips while others publish',
    async (sort) => {
      const drawings = await publishDrawings(sort, 5);

      const ids = await listAllIds(reader, '/discover', { tag: sort, sort, limit: 2 }, async () => {
        await publishDrawings(sort, 1);
      });

      expect(ids).toEqual(getIds(drawings).reverse());
    },
  );

  test('by most_saved keeps its order while others save', async () => {
    const [oldest, popular, third, newest] = await publishDrawings('saving', 4);
    await saveFromDiscover(reader, popular);

    const ids = await listAllIds(
      reader,
      '/discover',
      { tag: 'saving', sort: 'most_saved', limit: 1 },
      async () => {
        const saver = await createCoach(server);
        await saveFromDiscover(saver, oldest);
        await saveFromDiscover(saver, newest);
      },
    );

    expect(ids).toEqual(getIds([popular, newest, third, oldest]));
  });

  test('refuses the cursor of another sort order', async () => {
    await publishDrawings('cursor', 2);
    const { nextCursor } = await getJson(reader, '/discover', { limit: 1 });

    expectStatus(await reader.get(`/discover?sort=most_saved&cursor=${nextCursor}`), 400);
  });
});

test("shows the author, level, save count and the caller's copy", async () => {
  const [drawing] = await publishDrawings('detail', 1);
  const copy = await saveFromDiscover(reader, drawing);

  expect(await getJson(reader, `/discover/${drawing.id}`)).toMatchObject({
    frames: drawing.frames,
    ownerName: 'Avery Author',
    canEdit: false,
    publication: { level: 'youth', saveCount: 1, savedItemId: copy.id, isStarter: false },
  });
});

test('drops an unpublished item', async () => {
  const drawing = await createDrawing(author, { tags: ['unpublished'] });
  const share = await publishItem(author, drawing);

  await author.delete(`/shares/${share.id}`);

  expect(await listTitles(reader, '/discover', { tag: 'unpublished' })).toEqual([]);
  expectStatus(await reader.get(`/discover/${drawing.id}`), 403);
});

test('finds a published item by its edited title and sport', async () => {
  const [drawing] = await publishDrawings('edited', 1);

  await editItem(author, drawing, { title: 'Breakout', sport: 'hockey' });

  expect(await listTitles(reader, '/discover', { search: 'breakout', sport: 'hockey' })).toEqual([
    'Breakout',
  ]);
});

test('keeps the position of an item whose level changes', async () => {
  const [older, newer] = await publishDrawings('level', 2);

  await publishItem(author, older, { level: 'club' });

  expect((await getJson(reader, '/discover', { tag: 'level' })).data).toMatchObject([
    { id: newer.id },
    { id: older.id, publication: { level: 'club' } },
  ]);
});

test('refuses a player account on every route', async () => {
  const [{ id }] = await publishDrawings('player', 1);
  const player = await createPlayer(server);

  for (const response of [
    await player.get('/discover'),
    await player.get(`/discover/${id}`),
    await player.post(`/discover/${id}/save`),
  ]) {
    expectProblem(response, 403, 'coach_account_required');
  }
});
