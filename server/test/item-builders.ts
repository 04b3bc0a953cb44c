import { randomUUID } from 'node:crypto';

import { expectStatus } from './client.js';

export function createShape(overrides = {}) {
  return { id: 'player-1', type: 'player', x: 0.25, y: 0.5, style: 'home', ...overrides };
}

export function createDrawingBody(overrides = {}) {
  const frames = [{ shapes: [createShape()] }];
  return {
    itemType: 'drawing',
    title: 'Rondo',
    sport: 'soccer',
    kind: 'drill',
    surface: 'half',
    frames,
    ...overrides,
  };
}

export function createBlock(overrides = {}) {
  return { id: randomUUID(), name: 'Warm-up', minutes: 10, notes: '', ...overrides };
}

/** One block for each drawing or clip in `children`, or a single empty block. */
export function createPlanBody(children = [], overrides = {}) {
  const childBlocks = children.map(({ id, itemType }) => createBlock({ [`${itemType}Id`]: id }));
  const blocks = childBlocks.length > 0 ? childBlocks : [createBlock()];
  return {
    itemType: 'plan',
    title: 'Tuesday',
    sport: 'soccer',
    targetMinutes: 60,
    blocks,
    ...overrides,
  };
}

export async function createItem(user, body) {
  return expectStatus(await user.put(`/items/${randomUUID()}`, body), 201);
}

export function createDrawing(user, overrides = {}) {
  return createItem(user, createDrawingBody(overrides));
}

export function createPlan(user, children = [], overrides = {}) {
  return createItem(user, createPlanBody(children, overrides));
}

export function createPlaylist(user, clips = [], overrides = {}) {
  const clipIds = clips.map((clip) => clip.id);
  return createItem(user, {
    itemType: 'playlist',
    title: 'Film',
    sport: 'soccer',
    clipIds,
    ...overrides,
  });
}

export async function getItem(user, { id }) {
  return expectStatus(await user.get(`/items/${id}`), 200);
}

/** Saves the item as it was read, with `changes`. Returns the response. */
export function putItem(user, item, changes = {}) {
  return user.put(`/items/${item.id}`, { ...item, ...changes });
}

export async function editItem(user, item, changes) {
  return expectStatus(await putItem(user, item, changes), 200);
}

export function postShare(user, { id, itemType }, fields) {
  return user.post('/shares', { itemId: id, itemType, ...fields });
}

export async function shareItem(user, item, team, audience = 'team') {
  return expectStatus(await postShare(user, item, { teamId: team.id, audience }), 201);
}

export async function publishItem(user, item, overrides = {}) {
  const fields = { audience: 'public', level: 'youth', hasVideoConsent: true, ...overrides };
  return expectStatus(await postShare(user, item, fields), 201);
}

export async function saveFromDiscover(user, { id }) {
  return expectStatus(await user.post(`/discover/${id}/save`), 201);
}

export async function getPage(user, path, query = {}) {
  return expectStatus(await user.get(`${path}?${new URLSearchParams(query).toString()}`), 200);
}

export async function listTitles(user, path, query = {}) {
  return (await getPage(user, path, query)).data.map((summary) => summary.title);
}

/** Follows `nextCursor` to the end, awaiting `betweenPages` before each further page. */
export async function listAllIds(user, path, query, betweenPages = async () => {}) {
  let page = await getPage(user, path, query);
  const summaries = [...page.data];
  while (page.nextCursor) {
    await betweenPages();
    page = await getPage(user, path, { ...query, cursor: page.nextCursor });
    summaries.push(...page.data);
  }
  return summaries.map((summary) => summary.id);
}
