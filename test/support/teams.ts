import { screen } from '@testing-library/react-native';

import type { CalendarEvent, Hub, Team } from '@/contracts/api.gen';

import { createFakeApi, type FakeApi } from '../fakes/fake-api';
import { createResponse } from '../fakes/route';
import { addTeam } from '../fakes/routes/teams';
import { pressButton } from './actions';
import { buildUser } from './builders';
import { renderApp } from './render-app';

/** Makes the Hub of `team` list `upcomingEvents`, also those that have ended. */
export function setHubEvents(api: FakeApi, team: Team, upcomingEvents: CalendarEvent[]) {
  api.overrideRoute('GET /teams/{id}/hub', () =>
    createResponse<Hub>(200, {
      team,
      joinRequestCount: 0,
      unreadCount: 0,
      upcomingEvents: upcomingEvents.map((event) => ({ ...event, teamId: team.id })),
      nextEventPlan: null,
      recentItems: [],
    }),
  );
}

/** Opens the Hub of U14 Red for a user who has `role` there and in a second team, Wolves. */
export async function renderHub(role: Team['role'], upcomingEvents?: CalendarEvent[]) {
  const api = createFakeApi();
  const user = buildUser({ role: role === 'player' ? 'player' : 'coach' });
  const team = addTeam(api.state, user, { role, inviteCode: 'ABC234' });
  const otherTeam = addTeam(api.state, user, { role, name: 'Wolves', sport: 'hockey' });
  if (upcomingEvents) setHubEvents(api, team, upcomingEvents);
  const app = await renderApp({ api, user });
  if (role !== 'player') await pressButton(/^U14 Red/);
  await screen.findByRole('button', { name: /^(Next: |No upcoming events)/ });
  return { ...app, team, otherTeam };
}
