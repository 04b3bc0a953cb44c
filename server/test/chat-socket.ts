import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';
import { appendMessages } from '../src/modules/chat/append-messages.js';
import { getJson } from './client.js';

export const ACCESS_REVOKED_CLOSE_CODE = 4403;

export function createSocket(origin, teamId, token?, options = {}) {
  const url = `${origin.replace('http', 'ws')}/ws?team=${teamId}`;
  const socket = new WebSocket(url, token ? ['bearer', token] : [], options);
  onTestFinished(() => socket.terminate());
  return socket;
}

/** A real chat socket that records its frames. It is closed when the test ends. */
export async function openChat(server, user, team, options = {}) {
  const socket = createSocket(await server.listen(), team.id, user.token, options);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data.toString())));
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.on('error', () => undefined);

  const listFrames = (type) => frames.filter((frame) => frame.type === type);

  async function waitForFrames(type, expectedCount = 1) {
    while (listFrames(type).length < expectedCount) await once(socket, 'message');
    return listFrames(type);
  }

  function queueMessage(body, fields = {}) {
    const frame = { type: 'message:send', clientId: randomUUID(), body, ...fields };
    socket.send(JSON.stringify(frame));
    return frame.clientId;
  }

  return {
    socket,
    closeCode,
    listFrames,
    waitForFrames,
    queueMessage,
    /** Resolves to the next acknowledgement. */
    async sendMessage(body, fields = {}) {
      const ackCount = listFrames('message:ack').length;
      queueMessage(body, fields);
      return (await waitForFrames('message:ack', ackCount + 1)).at(-1);
    },
    async waitForMessages(expectedCount = 1) {
      return (await waitForFrames('message:new', expectedCount)).map(({ message }) => message);
    },
  };
}

/** Sends each body through a socket of its own user. Resolves to the acknowledgements. */
export async function postMessages(server, user, team, bodies) {
  const chat = await openChat(server, user, team);
  for (const body of bodies) chat.queueMessage(body);
  return chat.waitForFrames('message:ack', bodies.length);
}

export async function getMessagePage(user, team, query = '') {
  return getJson(user, `/teams/${team.id}/messages?${query}`);
}

export function createBodies(expectedCount, prefix = 'Message') {
  return Array.from({ length: expectedCount }, (_, index) => `${prefix} ${index + 1}`);
}

export function getBodies(messages) {
  return messages.map(({ body }) => body);
}

/** Stores a message without a socket, so no process is signalled. */
export function storeMessage(server, author, team, body) {
  const draft = { type: 'message:send', clientId: randomUUID(), authorId: author.id, body };
  return appendMessages(server.database, team.id, [draft]);
}
