import type { CreateTeamBody, Hub, Membership, Team, TeamSummary, User } from '@/contracts/api.gen';

import { buildTeam } from '../../support/builders';
import {
  type FakeHandler,
  type FakeRequest,
  type FakeResponse,
  type FakeRoutes,
  type FakeState,
  createResponse,
  respondWithList,
  respondWithProblem,
} from '../route';

export function findRole(state: FakeState, teamId: string | null, userId: string) {
  return state.memberships.find((member) => member.teamId === teamId && member.userId === userId)
    ?.role;
}

export function addMember(state: FakeState, team: Team, user: User, role: Team['role']) {
  if (!findRole(state, team.id, user.id))
    state.memberships.push({ teamId: team.id, userId: user.id, role });
}

/** Stores a team in which `user` has the role `overrides.role`, by default owner. */
export function addTeam(state: FakeState, user: User, overrides: Partial<Team> = {}) {
  const isOwner = (overrides.role ?? 'owner') === 'owner';
  const team = buildTeam({ ...(isOwner && { ownerId: user.id }), ...overrides });
  state.teams.push(team);
  addMember(state, team, user, team.role);
  return team;
}

function presentTeam(state: FakeState, team: Team, user: User): Team {
  const role = findRole(state, team.id, user.id)!;
  const memberCount = state.memberships.filter(({ teamId }) => teamId === team.id).length;
  return {
    ...team,
    role,
    memberCount,
    inviteCode: role === 'player' ? undefined : team.inviteCode,
  };
}

export function listTeams(state: FakeState, user: User) {
  return state.teams
    .filter(({ id }) => findRole(state, id, user.id))
    .map((team) => presentTeam(state, team, user));
}

/** Wraps the handler of a route under /teams/{id} in the membership check. */
export function createMemberHandler<Body>(
  handleRequest: (request: FakeRequest<Body>, team: Team) => FakeResponse,
): FakeHandler {
  return (request) => {
    const { state, user, params } = request;
    const team = state.teams.find(({ id }) => id === params.id);
    if (!team) return respondWithProblem(404, 'not_found');
    if (!findRole(state, team.id, user.id))
      return respondWithProblem(403, 'team_membership_required');
    return handleRequest(request as FakeRequest<Body>, presentTeam(state, team, user));
  };
}

export const teamRoutes: FakeRoutes = {
  'GET /teams': ({ state, user }) =>
    respondWithList<TeamSummary>(
      listTeams(state, user).map((team) => ({ ...team, nextEvent: null, unreadCount: 0 })),
    ),

  'POST /teams'({ state, user, body }: FakeRequest<CreateTeamBody>) {
    if (!body.name.trim()) return respondWithProblem(400, 'validation_failed');
    if (user.role !== 'coach') return respondWithProblem(403, 'coach_account_required');
    return createResponse(201, addTeam(state, user, body));
  },

  'POST /teams/join'({ state, user, body }: FakeRequest<{ code: string }>) {
    const team = state.teams.find(({ inviteCode }) => inviteCode === body.code.toUpperCase());
    if (!team) return respondWithProblem(404, 'invite_code_not_found');
    addMember(state, team, user, 'player');
    return createResponse(200, presentTeam(state, team, user));
  },

  'GET /teams/{id}': createMemberHandler((_request, team) => createResponse(200, team)),

  'GET /teams/{id}/hub': createMemberHandler((_request, team) =>
    createResponse<Hub>(200, {
      team,
      joinRequestCount: 0,
      unreadCount: 0,
      upcomingEvents: [],
      nextEventPlan: null,
      recentItems: [],
    }),
  ),

  'GET /teams/{id}/members': createMemberHandler(({ state }, team) =>
    respondWithList<Membership>(
      state.memberships
        .filter(({ teamId }) => teamId === team.id)
        .map((member) => {
          const { displayName, role, createdAt } = state.users.find(
            ({ id }) => id === member.userId,
          )!;
          return {
            ...member,
            displayName,
            accountRole: role,
            jerseyNumber: null,
            joinedAt: createdAt,
          };
        }),
    ),
  ),

  'GET /teams/{id}/join-requests': createMemberHandler(() => respondWithList([])),

  'GET /me/join-requests': () => respondWithList([]),
};
