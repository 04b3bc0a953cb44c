import { randomUUID } from 'node:crypto';

import type { User } from '@/contracts/api.gen';

import { createFakeChat } from './fake-socket';
import {
  type FakeHandler,
  type FakeRequest,
  type FakeResponse,
  type FakeRoutes,
  type FakeState,
  respondWithProblem,
} from './route';
import { accountRoutes } from './routes/account';
import { calendarRoutes } from './routes/calendar';
import { chatRoutes } from './routes/chat';
import { libraryRoutes } from './routes/library';
import { planRoutes } from './routes/plans';
import { teamRoutes } from './routes/teams';
import { videoRoutes } from './routes/video';

export const FAKE_API_URL = 'https://api.drillside.test';

const ROUTES: FakeRoutes = {
  ...accountRoutes,
  ...teamRoutes,
  ...libraryRoutes,
  ...planRoutes,
  ...calendarRoutes,
  ...chatRoutes,
  ...videoRoutes,
};

export type FakeApi = ReturnType<typeof createFakeApi>;

function findRoute(routes: FakeRoutes, requestLine: string) {
  for (const [route, handler] of Object.entries(routes)) {
    const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    const match = pattern.exec(requestLine);
    if (match) return { route, handler, params: match.groups as FakeRequest<unknown>['params'] };
  }
  return undefined;
}

async function readBody(request: Request) {
  if (request.headers.get('Content-Type') === 'application/json') return request.json();
  return request.body ? new Uint8Array(await request.arrayBuffer()) : undefined;
}

/** An in-memory stand-in for the server, reached through its `fetch`. */
export function createFakeApi() {
  const state: FakeState = {
    users: [],
    userIdsByToken: new Map(),
    emailsByChallengeId: new Map(),
    teams: [],
    memberships: [],
    items: new Map(),
    lastEditors: new Map(),
    deletedItemIds: new Set(),
    shares: [],
    events: [],
    chat: createFakeChat(() => state),
    mediaFiles: new Map(),
  };
  const overrides: FakeRoutes = {};
  const requests: { route: string; path: string; body: unknown }[] = [];

  async function handleRequest(request: Request): Promise<FakeResponse> {
    const { pathname, searchParams } = new URL(request.url);
    const requestLine = `${request.method} ${pathname}`;
    const match = findRoute(overrides, requestLine) ?? findRoute(ROUTES, requestLine);
    const body = await readBody(request);
    requests.push({ route: match?.route ?? requestLine, path: pathname, body });
    if (!match) return respondWithProblem(404, 'not_found');

    const token = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
    const user = state.users.find(({ id }) => id === state.userIdsByToken.get(token));
    if (!user && !pathname.startsWith('/auth/passkey/')) {
      return respondWithProblem(401, 'unauthenticated');
    }
    const { handler, params } = match;
    return handler({
      state,
      user: user!,
      params,
      query: searchParams,
      headers: request.headers,
      body,
    });
  }

  return {
    state,
    requests,

    async fetch(request: Request) {
      const { status, body, headers } = await handleRequest(request);
      return new Response(body === undefined ? null : JSON.stringify(body), { status, headers });
    },

    /** Adds `user` if it is new, and returns a session token for it. */
    createToken(user: User) {
      const token = randomUUID();
      if (!state.users.some(({ id }) => id === user.id)) state.users.push(user);
      state.userIdsByToken.set(token, user.id);
      return token;
    },

    /** Replaces or adds one route. Returns the function that undoes it. */
    overrideRoute(route: string, handler: FakeHandler) {
      overrides[route] = handler;
      return () => void delete overrides[route];
    },

    listRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}
