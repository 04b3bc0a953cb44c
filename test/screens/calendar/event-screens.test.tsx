import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { CalendarEvent, Team } from '@/contracts/api.gen';

import { createFakeApi } from '../../fakes/fake-api';
import { createResponse, respondWithProblem } from '../../fakes/route';
import { addTeam } from '../../fakes/routes/teams';
import { pressButton, typeText } from '../../support/actions';
import { buildUser } from '../../support/builders';
import { buildEvent } from '../../support/calendar-builders';
import { renderApp } from '../../support/render-app';

/** Opens the event's detail the way a tapped notification does. */
async function openEvent(role: Team['role'], fields: Partial<CalendarEvent> = {}) {
  const api = createFakeApi();
  const user = buildUser({ role: role === 'player' ? 'player' : 'coach' });
  const team = addTeam(api.state, user, { role });
  const event = buildEvent({ teamId: team.id, ...fields });
  api.state.events.push(event);
  const app = await renderApp({ api, user });
  await screen.findByText(team.name);
  const data = { subject: 'event', teamId: team.id, eventId: event.id };
  act(() => app.device.push.fireNotification({ title: '', body: '', data, isTapped: true }));
  await screen.findByRole('heading', { name: event.title });
  return { ...app, event };
}

async function openForm(option: 'Edit event' | 'Duplicate event', fields?: Partial<CalendarEvent>) {
  const app = await openEvent('staff', fields);
  await pressButton('Event options');
  await pressButton(option);
  await screen.findByLabelText('Title');
  return app;
}

describe('the event detail', () => {
  test('renders a web address in the notes as a link', async () => {
    await openEvent('player', { notes: 'Parking: https://example.com/map.' });
    expect(screen.getByRole('link', { name: 'https://example.com/map' })).toBeOnTheScreen();
  });

  test('shows a refused answer and keeps the stored one', async () => {
    const { api } = await openEvent('player', { rsvpStatus: 'yes' });
    api.overrideRoute('PUT /events/{id}/rsvp', () =>
      respondWithProblem(403, 'team_membership_required'),
    );
    fireEvent.press(screen.getByRole('radio', { name: 'Maybe' }));
    expect(await screen.findByText(/wasn’t saved. You’re no longer a member/)).toBeOnTheScreen();
    expect(await screen.findByRole('radio', { name: 'Going', checked: true })).toBeOnTheScreen();
  });

  test('marks an answer given offline, and sends it on reconnecting', async () => {
    const { device, event } = await openEvent('player');
    act(() => device.setOnline(false));
    fireEvent.press(screen.getByRole('radio', { name: 'Maybe' }));
    expect(await screen.findByText('Will be sent when you’re connected')).toBeOnTheScreen();
    act(() => device.setOnline(true));
    await waitFor(() => expect(event.rsvpStatus).toBe('maybe'));
  });

  test('takes no answers once the event has ended', async () => {
    await openEvent('player', {
      localStartsAt: '2020-01-01T18:00',
      localEndsAt: '2020-01-01T19:00',
    });
    expect(screen.queryByText('Are you going?')).toBeNull();
  });

  test('hides from a player that a plan is linked which they cannot read', async () => {
    await openEvent('player', { planId: 'private-plan' });
    expect(screen.queryByText('Plan')).toBeNull();
  });

  test('shows a player the counts, and no control that opens the names', async () => {
    await openEvent('player', { rsvpCounts: { yes: 9, maybe: 0, no: 0, unanswered: 1 } });
    expect(screen.getByLabelText('Going 9')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Going|Attendance/ })).toBeNull();
  });

  test('opens the location in a map', async () => {
    const { adapters } = await openEvent('player', { location: 'Field 2' });
    await pressButton(/^Field 2/);
    expect(adapters.externalApps.openMap).toHaveBeenCalledWith('Field 2');
  });
});

describe('the event form', () => {
  test('keeps the duration when the start moves', async () => {
    const { event } = await openForm('Edit event');
    await pressButton(/^Starts time/);
    fireEvent(screen.getByTestId('date-picker'), 'change', new Date('2099-03-03T23:00'));
    await pressButton('Save changes');
    await screen.findByText('Changes saved');
    expect(event).toMatchObject({
      localStartsAt: '2099-03-03T23:00',
      localEndsAt: '2099-03-04T00:30',
    });
  });

  test('renames a default title with the type', async () => {
    await openForm('Edit event');
    await pressButton('Game', 'radio');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Game');
  });

  test('keeps a typed title when the type changes', async () => {
    await openForm('Edit event');
    await typeText('Title', 'vs Lakeview');
    await pressButton('Game', 'radio');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('vs Lakeview');
  });

  test('keeps the input after a failed save', async () => {
    const { device } = await openForm('Duplicate event');
    await typeText('Notes (optional)', 'Bring both kits');
    act(() => device.setOnline(false));
    await pressButton('Add to calendar');
    expect(await screen.findByText(/^Can’t reach Drillside/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes (optional)')).toHaveDisplayValue('Bring both kits');
  });

  test('repeats the id of a new event when its save is retried', async () => {
    const { api } = await openForm('Duplicate event');
    const route = 'POST /teams/{id}/events';
    api.overrideRoute(route, () => createResponse(504));
    await pressButton('Add to calendar');
    await screen.findByRole('alert');
    await pressButton('Add to calendar');
    await waitFor(() => expect(api.listRequests(route)).toHaveLength(2));
    const [first, second] = api.listRequests(route).map(({ body }) => body);
    expect(first).toHaveProperty('id');
    expect(second).toEqual(first);
  });

  test('keeps a location that another coach changed meanwhile', async () => {
    const { api, event, device } = await openForm('Edit event', { location: 'Field 1' });
    await typeText('Title', 'Shooting');
    event.location = 'Field 2';
    const data = { subject: 'event', teamId: event.teamId };
    act(() =>
      device.push.fireNotification({ title: 'U14', body: 'Moved.', data, isTapped: false }),
    );
    await screen.findByText('Field 2', { includeHiddenElements: true });
    await pressButton('Save changes');
    await screen.findByText('Changes saved');
    expect(api.listRequests('PUT /events/{id}')[0]?.body).toMatchObject({
      title: 'Shooting',
      location: 'Field 2',
    });
  });

  test('asks before discarding a change that was not typed', async () => {
    await openForm('Duplicate event');
    fireEvent(screen.getByRole('switch', { name: 'Repeat weekly' }), 'valueChange', true);
    await screen.findByText('Repeats until');
    await pressButton('Close');
    expect(await screen.findByText('Discard this event?')).toBeOnTheScreen();
  });
});
