import { eq } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { createCoach } from '../../../test/builders.js';
import { getJson } from '../../../test/client.js';
import { getItem, listTitles, saveFromDiscover } from '../../../test/item-builders.js';
import { setUpTestServer } from '../../../test/test-server.js';
import { users } from '../../db/schema/accounts.js';
import { itemRevisions, items } from '../../db/schema/items.js';
import { listings } from '../../db/schema/listings.js';
import { shares } from '../../db/schema/shares.js';
import { STARTER_AUTHOR_ID } from '../discover/starter-author.js';
import { reinstateAccount, suspendAccount } from '../moderation/operator/accounts.js';
import { purgeItem, reinstateItem, takeDownItem } from '../moderation/operator/content.js';
import { STARTER_ITEMS } from './catalog.js';
import { BOX_INBOUND } from './content/basketball/systems.js';
import { YOUTH_SKILLS_PRACTICE } from './content/hockey/plans.js';
import { CLAIM_AND_COUNTER } from './content/soccer/defending.js';
import { MID_BLOCK } from './content/soccer/systems.js';
import { getStarterItemId } from './item-body.js';
import { loadStarterLibrary } from './load-starter-library.js';

const server = setUpTestServer();
let coach;
let initialFeed;

beforeAll(async () => {
  coach = await createCoach(server);
  await loadStarterLibrary(server.database);
  initialFeed = (await getJson(coach, '/discover', { limit: 100 })).data;
});

function listFeedTitles() {
  return listTitles(coach, '/discover', { limit: 100 });
}

function readTables() {
  return Promise.all(
    [users, items, itemRevisions, shares, listings].map((table) =>
      server.database
        .select()
        .from(table)
        .orderBy(table.id ?? table.itemId),
    ),
  );
}

test('publishes every item at its level, credited to Drillside', () => {
  expect(Object.fromEntries(initialFeed.map((summary) => [summary.title, summary]))).toMatchObject(
    Object.fromEntries(
      STARTER_ITEMS.map(({ title, level }) => [
        title,
        { ownerName: 'Drillside', publication: { level, isStarter: true } },
      ]),
    ),
  );
});

test('changes no row when it runs again', async () => {
  const expectedRows = await readTables();

  await loadStarterLibrary(server.database);

  expect(await readTables()).toEqual(expectedRows);
});

test('updates an item that an earlier release loaded with other content', async () => {
  const id = getStarterItemId(BOX_INBOUND);
  await server.database.update(items).set({ title: 'Earlier title' }).where(eq(items.id, id));

  await loadStarterLibrary(server.database);

  expect((await getJson(coach, `/discover/${id}`)).title).toBe(BOX_INBOUND.title);
});

test('gives a coach who saves a plan their own copies of its drills', async () => {
  const copy = await saveFromDiscover(coach, { id: getStarterItemId(YOUTH_SKILLS_PRACTICE) });

  const plan = await getItem(coach, copy);
  expect(plan.credit).toEqual({ authorName: 'Drillside' });
  expect(
    plan.blocks.map(({ drawingId }) => plan.drawings.find(({ id }) => id === drawingId)),
  ).toMatchObject(
    YOUTH_SKILLS_PRACTICE.blocks.map(
      ({ drawing }) => drawing && { title: drawing.title, ownerId: coach.id },
    ),
  );
});

test('does not republish a taken-down item until it is reinstated', async () => {
  await takeDownItem(server.database, getStarterItemId(MID_BLOCK));
  await loadStarterLibrary(server.database);
  expect(await listFeedTitles()).not.toContain(MID_BLOCK.title);

  await reinstateItem(server.database, getStarterItemId(MID_BLOCK));
  await loadStarterLibrary(server.database);
  expect(await listFeedTitles()).toContain(MID_BLOCK.title);
});

test('does not recreate a purged item', async () => {
  await purgeItem(server.database, getStarterItemId(CLAIM_AND_COUNTER));

  await loadStarterLibrary(server.database);

  expect(await listFeedTitles()).not.toContain(CLAIM_AND_COUNTER.title);
});

test('publishes nothing until a suspended author is reinstated', async () => {
  await suspendAccount(server.database, STARTER_AUTHOR_ID);
  await loadStarterLibrary(server.database);
  expect(await listFeedTitles()).toEqual([]);

  await reinstateAccount(server.database, STARTER_AUTHOR_ID);
  await loadStarterLibrary(server.database);
  expect(await listFeedTitles()).toContain(BOX_INBOUND.title);
});
