import { randomUUID } from 'node:crypto';
import { createCoach } from './builders.js';
import { expectStatus, getJson } from './client.js';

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

async function createItem(user, body) {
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
  return getJson(user, `/items/${id}`);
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

export async function listTitles(user, path, query = {}) {
  return (await getJson(user, path, query)).data.map((summary) => summary.title);
}

/** A new author's published drawing, and another coach who can find it in Discover. */
export async function createPublishedDrawing(server) {
  const [author, reader] = [await createCoach(server, 'Avery Author'), await createCoach(server)];
  const drawing = await createDrawing(author);
  return { author, reader, drawing, share: await publishItem(author, drawing) };
}
