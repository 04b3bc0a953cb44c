import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { LIMITS } from '@/contracts/limits.gen';
import * as messageText from '@/domain/chat/message-text';

import { createFakeApi } from '../../fakes/fake-api';
import { addTeam } from '../../fakes/routes/teams';
import { pressButton, typeText } from '../../support/actions';
import { buildUser } from '../../support/builders';
import { renderApp } from '../../support/render-app';
import { createTestDevice } from '../../support/test-adapters';

const teammate = buildUser({ displayName: 'Robin' });

/** Renders the app of a player, whose team has `storedBodies` in its chat. */
async function renderPlayerApp(storedBodies = [], deviceOptions = {}) {
  const api = createFakeApi();
  const user = buildUser({ role: 'player' });
  const team = addTeam(api.state, user, { role: 'player' });
  const server = api.state.chat;
  storedBodies.forEach((body) => server.postMessage(team.id, teammate, body));
  const { adapters, push } = createTestDevice(api);
  Object.assign(push, typeof deviceOptions === 'function' ? deviceOptions(team) : deviceOptions);
  await renderApp({ api, user, adapters: { push: adapters.push } });
  return { api, team, server, push };
}

async function openChat(storedBodies = [], deviceOptions = {}) {
  const app = await renderPlayerApp(storedBodies, deviceOptions);
  await pressButton(/^Chat/);
  await screen.findByText(storedBodies.at(-1) ?? 'No messages yet');
  return app;
}

async function sendMessage(body) {
  await typeText('Message', body);
  await pressButton('Send');
}

test('a thread of 10,000 messages opens on its newest page without loading the rest', async () => {
  const { api } = await openChat(Array.from({ length: 10_000 }, (_, index) => `Line ${index + 1}`));
  const pageRequests = api.listRequests('GET /teams/{id}/messages');
  // One loads the newest page, and the rest refresh it.
  expect(pageRequests.length).toBeLessThanOrEqual(3);
  expect(screen.getAllByText(/^Line /).length).toBeLessThan(30);
});

test('receiving a message renders only its row', async () => {
  const { server, team } = await openChat(['First', 'Second']);
  const renderBubble = jest.spyOn(messageText, 'splitLinks');
  await act(async () => server.postMessage(team.id, teammate, 'Third'));
  await screen.findByText('Third');
  expect(new Set(renderBubble.mock.calls.flat())).toEqual(new Set(['Third']));
  renderBubble.mockRestore();
});

test('with notifications refused, the badge counts a new message until the chat is opened', async () => {
  const { server, team } = await renderPlayerApp([], { permission: 'denied' });
  await screen.findByText('Say hello to the team.');
  await act(async () => server.postMessage(team.id, teammate, 'Hello'));
  await pressButton('Chat, 1 unread');

  expect(await screen.findByText('New messages')).toBeTruthy();
  await waitFor(() => expect([...server.readCursors.values()]).toEqual([1]));
  expect(screen.queryByLabelText('Chat, 1 unread')).toBeNull();
});

test('a refused message shows the reason', async () => {
  const { server } = await openChat();
  server.controls.refusalCode = 'message_too_long';
  await sendMessage('Hello');
  expect(await screen.findByText(/This message is too long/)).toBeTruthy();
});

test('a refused message can be discarded', async () => {
  const { server } = await openChat();
  server.controls.refusalCode = 'message_too_long';
  await sendMessage('Hello');
  await pressButton(/^You: Hello, .*Not sent$/);
  await pressButton('Discard');
  expect(await screen.findByText('No messages yet')).toBeTruthy();
});

test('text over the limit stays in the composer and cannot be sent', async () => {
  await openChat();
  await typeText('Message', 'x'.repeat(LIMITS.messageMaxLength + 2));
  expect(screen.getByText('Too long by 2 characters.')).toBeTruthy();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('a player deletes their own message after confirming', async () => {
  await openChat();
  await sendMessage('Oops');
  await pressButton(/^You: Oops, .*Sent$/);
  await pressButton('Delete');
  await pressButton('Delete message');
  await waitFor(() =>
    expect(screen.queryByText('Oops', { includeHiddenElements: true })).toBeNull(),
  );
});

test("a player is not offered to delete a teammate's message", async () => {
  await openChat(['Hello']);
  await pressButton(/^Robin: Hello/);
  await screen.findByText('Copy text');
  expect(screen.queryByText('Delete')).toBeNull();
});

test('the card of an item that the reader may not open shows as unavailable', async () => {
  const { server, team } = await openChat();
  const itemRef = { itemType: 'plan', itemId: randomUUID() };
  await act(async () => server.postMessage(team.id, teammate, '', { itemRef }));
  expect(await screen.findByText('This plan was removed or isn’t shared with you.')).toBeTruthy();
});

describe('notifications', () => {
  test('accepting the prompt registers the token', async () => {
    const { api } = await openChat();
    await pressButton('Turn on notifications');
    await waitFor(() =>
      expect(api.listRequests('PUT /me/push-token')).toMatchObject([
        { body: { token: 'test-push-token', platform: 'ios' } },
      ]),
    );
  });

  test('a refused permission is explained, with an Open Settings button', async () => {
    await openChat([], { permission: 'denied' });
    await pressButton('Notifications');
    expect(await screen.findByText('Open Settings')).toBeTruthy();
  });

  test('muting the team is saved', async () => {
    const { api } = await openChat();
    await pressButton('Notifications');
    fireEvent(await screen.findByRole('switch'), 'valueChange', true);
    await waitFor(() =>
      expect(api.listRequests('PUT /teams/{id}/notification-settings')).toMatchObject([
        { body: { isMuted: true } },
      ]),
    );
  });

  test('the tap that launched the app opens the chat', async () => {
    await renderPlayerApp(['Hello'], (team) => ({
      launchNotification: { isTapped: true, data: { subject: 'message', teamId: team.id } },
    }));
    expect(await screen.findByPlaceholderText('Message the team')).toBeTruthy();
  });

  test('one that arrives in the foreground becomes a toast', async () => {
    const { team, push } = await openChat();
    const data = { subject: 'event', teamId: team.id };
    act(() => push.fireNotification({ title: 'U14', body: 'Game moved.', data, isTapped: false }));
    expect(await screen.findByText('U14: Game moved.')).toBeTruthy();
  });
});
