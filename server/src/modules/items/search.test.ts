import { beforeAll, describe, expect, test } from 'vitest';
import { createCoach } from '../../../test/builders.js';
import { createDrawing, editItem, listTitles, publishItem } from '../../../test/item-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';

const server = setUpTestServer();
let coach;

const TITLES = [
  'Déjà vu',
  '2-on-1 rush',
  '2v1 to goal',
  'Continuous 2 vs. 1',
  '1-on-2 escape',
  '100% effort',
  '"Chaos" game',
  'Coach’s choice',
  'Shooting 🏒🔥',
  'Warm-up laps',
  'Warmup passes',
  'Überzahl Straße',
  '二对一训练',
];
const TWO_ON_ONE = ['2-on-1 rush', '2v1 to goal', 'Continuous 2 vs. 1'];

beforeAll(async () => {
  coach = await createCoach(server);
  const drawings = [
    ...TITLES.map((title) => ({ title })),
    { title: 'Plain', tags: ['Forecheck'], description: 'Keep the stick low' },
  ];
  for (const overrides of drawings) await publishItem(coach, await createDrawing(coach, overrides));
});

describe.each(['/items', '/discover'])('search in %s', (path) => {
  test.each([
    ['deja', ['Déjà vu']],
    ['DÉJ', ['Déjà vu']],
    ['De\u0301ja\u0300', ['Déjà vu']],
    ['uberzahl strasse', ['Überzahl Straße']],
    ['2-on-1', TWO_ON_ONE],
    ['2 on 1', TWO_ON_ONE],
    ['2v1', TWO_ON_ONE],
    ['2 VS 1', TWO_ON_ONE],
    ['2v', TWO_ON_ONE],
    ['rush 2–on–1', ['2-on-1 rush']],
    ['1v2', ['1-on-2 escape']],
    ['%', ['100% effort']],
    ['100%', ['100% effort']],
    ['"chaos"', ['"Chaos" game']],
    ['“chaos', ['"Chaos" game']],
    ["coach's", ['Coach’s choice']],
    ['coachs', ['Coach’s choice']],
    ['🔥', ['Shooting 🏒🔥']],
    ['warm-up', ['Warm-up laps', 'Warmup passes']],
    ['warmup', ['Warm-up laps', 'Warmup passes']],
    ['warm up', ['Warm-up laps', 'Warmup passes']],
    ['训练', ['二对一训练']],
    ['forech', ['Plain']],
    ['  low   stick ', ['Plain']],
    ['hooting', []],
    ['rush goal', []],
    ["'", []],
    ['_', []],
    ['\\ & | ! ( :* <->', []],
  ])('%j finds %j', async (search, expected) => {
    expect((await listTitles(coach, path, { search })).sort()).toEqual(expected);
  });

  test('ignores a blank search', async () => {
    expect(await listTitles(coach, path, { search: ' \u0000' })).toHaveLength(TITLES.length + 1);
  });
});

test('finds an item by its new title only, after a rename', async () => {
  const author = await createCoach(server);
  await editItem(author, await createDrawing(author, { title: 'Before' }), { title: 'After' });

  expect(await listTitles(author, '/items', { search: 'after' })).toEqual(['After']);
  expect(await listTitles(author, '/items', { search: 'before' })).toEqual([]);
});

test('stores and finds a word that is longer than an index entry may be', async () => {
  const author = await createCoach(server);
  await createDrawing(author, { description: 'я'.repeat(4000) });

  expect(await listTitles(author, '/items', { search: 'я'.repeat(200) })).toEqual(['Rondo']);
});
