import { randomUUID } from 'node:crypto';

import type {
  ClipBody,
  DrawingBody,
  Item,
  ItemBody,
  PlanBlock,
  PlanBody,
  PlaylistBody,
  Team,
  User,
} from '@/contracts/api.gen';

const CREATED_AT = '2026-09-01T09:00:00.000Z';

export function buildUser(overrides: Partial<User> = {}): User {
  const id = randomUUID();
  return {
    id,
    email: `${id}@example.test`,
    displayName: 'Casey Coach',
    role: 'coach',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildTeam(overrides: Partial<Team> = {}): Team {
  return {
    id: randomUUID(),
    name: 'U14 Red',
    sport: 'soccer',
    level: 'youth',
    timeZone: 'UTC',
    requiresApproval: false,
    inviteCode: randomUUID().slice(0, 6).toUpperCase(),
    ownerId: randomUUID(),
    role: 'owner',
    memberCount: 1,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

function buildCommonFields(
  title: string,
): Pick<DrawingBody, 'title' | 'sport' | 'description' | 'tags'> {
  return { title, sport: 'soccer', description: '', tags: [] };
}

export function buildDrawingBody(overrides: Partial<DrawingBody> = {}): DrawingBody {
  return {
    ...buildCommonFields('Rondo'),
    itemType: 'drawing',
    kind: 'drill',
    surface: 'half',
    frames: [{ shapes: [{ id: 'a', type: 'player', style: 'home', x: 0.5, y: 0.5 }] }],
    ...overrides,
  };
}

export function buildPlanBlock(overrides: Partial<PlanBlock> = {}): PlanBlock {
  return { id: randomUUID(), name: 'Warm-up', minutes: 15, notes: '', ...overrides };
}

export function buildPlanBody(overrides: Partial<PlanBody> = {}): PlanBody {
  return {
    ...buildCommonFields('Tuesday practice'),
    itemType: 'plan',
    date: null,
    targetMinutes: 60,
    blocks: [buildPlanBlock()],
    ...overrides,
  };
}

export function buildClipBody(overrides: Partial<ClipBody> = {}): ClipBody {
  return {
    ...buildCommonFields('High press'),
    itemType: 'clip',
    startMs: 60_000,
    endMs: 80_000,
    annotations: [],
    sourceVideoId: randomUUID(),
    voiceoverKey: null,
    voiceoverMs: null,
    thumbnailKey: null,
    ...overrides,
  };
}

export function buildPlaylistBody(overrides: Partial<PlaylistBody> = {}): PlaylistBody {
  return { ...buildCommonFields('Game review'), itemType: 'playlist', clipIds: [], ...overrides };
}

/** A local edit of `storedItem`, or of a new item without it. */
export function buildEdit(body: ItemBody = buildDrawingBody(), storedItem?: Item) {
  return { id: storedItem?.id ?? randomUUID(), body, baseUpdatedAt: storedItem?.updatedAt ?? null };
}
