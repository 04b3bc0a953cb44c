import type {
  CalendarEvent,
  ErrorCode,
  Item,
  Problem,
  Share,
  SourceVideo,
  Team,
  UploadKind,
  User,
} from '@/contracts/api.gen';

import type { FakeChat } from './fake-socket';

export type FakeMediaFile = SourceVideo & { kind: UploadKind; content: Buffer };

/** The data of the in-memory API. Tests read and write it directly. */
export interface FakeState {
  users: User[];
  userIdsByToken: Map<string, string>;
  /** The e-mail address of each unused challenge. */
  emailsByChallengeId: Map<string, string>;
  teams: Team[];
  memberships: { teamId: string; userId: string; role: Team['role'] }[];
  items: Map<string, Item>;
  lastEditors: Map<string, User>;
  deletedItemIds: Set<string>;
  shares: Share[];
  events: CalendarEvent[];
  chat: FakeChat;
  mediaFiles: Map<string, FakeMediaFile>;
}

export interface FakeRequest<Body> {
  state: FakeState;
  /** The caller. Routes under /auth/passkey have none and must not read it. */
  user: User;
  params: Record<string, string> & { id: string };
  query: URLSearchParams;
  headers: Headers;
  body: Body;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
  headers?: Record<string, string>;
}

// A method signature, so that each handler can declare the body type of its route.
export type FakeHandler = {
  handle(request: FakeRequest<unknown>): FakeResponse | Promise<FakeResponse>;
}['handle'];

/** Handlers by method and OpenAPI path, such as `GET /teams/{id}`. */
export type FakeRoutes = Record<string, FakeHandler>;

export function createResponse<Body>(status: number, body?: Body): FakeResponse {
  return { status, body };
}

export function respondWithList<Row>(data: Row[]): FakeResponse {
  return createResponse(200, { data, nextCursor: null });
}

export function respondWithProblem(status: number, code: ErrorCode): FakeResponse {
  return createResponse<Problem>(status, { status, code, detail: code, requestId: 'fake-request' });
}
