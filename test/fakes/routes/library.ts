import { randomUUID } from 'node:crypto';

import type { Item, ItemBody, ItemSharing, Revision, User } from '@/contracts/api.gen';
import { zItemBody } from '@/contracts/zod.gen';
import { toItemBody } from '@/domain/library/item-body';
import { matchesFilters } from '@/domain/library/item-filters';
import { getCategory } from '@/domain/library/item-labels';
import { summarizeItem } from '@/domain/library/item-summary';

import { getAccess, presentItem, storeItem, storeShare } from '../item-store';
import {
  type FakeRequest,
  type FakeResponse,
  type FakeRoutes,
  createResponse,
  respondWithList,
  respondWithProblem,
} from '../route';
import { findRole, createMemberHandler, listTeams } from './teams';

type AnyRequest = FakeRequest<unknown>;

function handleItemRequest(
  { state, user, params }: AnyRequest,
  level: 'read' | 'edit' | 'own',
  handleRequest: (item: Item) => FakeResponse,
  itemId = params.id,
) {
  if (state.deletedItemIds.has(itemId)) return respondWithProblem(410, 'item_deleted');
  const item = state.items.get(itemId);
  if (!item) return respondWithProblem(404, 'not_found');
  const access = getAccess(state, item, user);
  const isAllowed = {
    read: access !== 'none',
    edit: access === 'edit',
    own: item.ownerId === user.id,
  };
  return isAllowed[level]
    ? handleRequest(presentItem(state, item, user))
    : respondWithProblem(403, 'forbidden');
}

function listItems({ state, user, query }: AnyRequest, isListed: (item: Item) => boolean) {
  const summaries = [...state.items.values()]
    .reverse()
    .filter(isListed)
    .map((item) => summarizeItem(presentItem(state, item, user)));
  return respondWithList(
    summaries.filter((item) => matchesFilters(item, Object.fromEntries(query))),
  );
}

function buildRevision(item: Item, editor: User, overwriter: User): Revision {
  return {
    id: randomUUID(),
    title: item.title,
    editorId: editor.id,
    editorName: editor.displayName,
    editedAt: item.updatedAt,
    overwrittenById: overwriter.id,
    overwrittenByName: overwriter.displayName,
    overwrittenAt: new Date().toISOString(),
  };
}

function saveItem(request: FakeRequest<ItemBody>) {
  const { state, user, params, body } = request;
  if (!zItemBody.safeParse(body).success) return respondWithProblem(400, 'validation_failed');
  const storeBody = () => presentItem(state, storeItem(state, user, body, params.id), user);
  if (!state.items.has(params.id) && !state.deletedItemIds.has(params.id)) {
    return user.role === 'coach'
      ? createResponse(201, storeBody())
      : respondWithProblem(403, 'coach_account_required');
  }
  return handleItemRequest(request, 'edit', (previous) => {
    const revision = buildRevision(previous, state.lastEditors.get(previous.id)!, user);
    const isStale = body.baseUpdatedAt && body.baseUpdatedAt !== previous.updatedAt;
    return createResponse(200, { ...storeBody(), overwrittenEdit: isStale ? revision : undefined });
  });
}

function describeSharing({ state, user }: AnyRequest, item: Item): ItemSharing {
  const coachedTeams = listTeams(state, user).filter(({ role }) => role !== 'player');
  const teams = coachedTeams.map(({ id: teamId, name: teamName, sport, level, memberCount }) => {
    const playerCount = state.memberships.filter(
      (member) => member.teamId === teamId && member.role === 'player',
    ).length;
    const share =
      state.shares.find(
        (candidate) => candidate.teamId === teamId && candidate.itemId === item.id,
      ) ?? null;
    const coachCount = memberCount - playerCount;
    return {
      teamId,
      teamName,
      sport,
      level,
      coachCount,
      playerCount,
      share,
      children: [],
      parents: [],
    };
  });
  return { teams, discover: null };
}

export const libraryRoutes: FakeRoutes = {
  'GET /items': (request) => listItems(request, ({ ownerId }) => ownerId === request.user.id),

  'GET /items/counts'({ state, user }) {
    const counts = { drills: 0, systems: 0, plans: 0, clips: 0, playlists: 0 };
    for (const item of state.items.values()) {
      if (item.ownerId === user.id) counts[`${getCategory(item)}s`] += 1;
    }
    return createResponse(200, counts);
  },

  'GET /items/tags'({ state, user }) {
    const tags = [...state.items.values()].flatMap((item) =>
      item.ownerId === user.id ? item.tags : [],
    );
    return respondWithList(
      [...new Set(tags)].map((tag) => ({
        tag,
        itemCount: tags.filter((other) => other === tag).length,
      })),
    );
  },

  'GET /teams/{id}/items': createMemberHandler((request, team) =>
    listItems(request, (item) =>
      request.state.shares.some(
        ({ itemId, teamId, audience }) =>
          itemId === item.id &&
          teamId === team.id &&
          (audience === 'team' || team.role !== 'player'),
      ),
    ),
  ),

  'GET /items/{id}': (request) =>
    handleItemRequest(request, 'read', (item) => createResponse(200, item)),

  'PUT /items/{id}': saveItem,

  'DELETE /items/{id}': (request) =>
    handleItemRequest(request, 'own', ({ id }) => {
      request.state.items.delete(id);
      request.state.deletedItemIds.add(id);
      return createResponse(204);
    }),

  'POST /items/{id}/duplicate': (request) =>
    handleItemRequest(request, 'edit', (item) => {
      const { state, user } = request;
      return createResponse(
        201,
        presentItem(state, storeItem(state, user, toItemBody(item)), user),
      );
    }),

  'GET /items/{id}/sharing': (request) =>
    handleItemRequest(request, 'edit', (item) =>
      createResponse(200, describeSharing(request, item)),
    ),

  'POST /shares'(
    request: FakeRequest<{ itemId: string; teamId: string; audience: 'staff' | 'team' }>,
  ) {
    const { state, user, body } = request;
    const shareItem = (item: Item) =>
      ['owner', 'staff'].includes(findRole(state, body.teamId, user.id) ?? '')
        ? createResponse(201, storeShare(state, item, body.teamId, body.audience))
        : respondWithProblem(403, 'team_coach_required');
    return handleItemRequest(request, 'edit', shareItem, body.itemId);
  },

  'DELETE /shares/{id}'({ state, params }) {
    if (!state.shares.some(({ id }) => id === params.id))
      return respondWithProblem(404, 'not_found');
    state.shares = state.shares.filter(({ id }) => id !== params.id);
    return createResponse(204);
  },
};
