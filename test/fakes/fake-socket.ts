import { randomUUID } from 'node:crypto';

import type {
  Message,
  MessageErrorFrame,
  MessageSendFrame,
  ServerFrame,
  User,
} from '@/contracts/api.gen';
import type { OpenSocket, SocketListener } from '@/types/socket';

import type { FakeState } from './route';
import { findRole } from './routes/teams';

/** The server's side of the chat: its messages, and sockets that replay the protocol's frames. */
export function createFakeChat(getState: () => FakeState) {
  const messages: Message[] = [];
  const deletedIds: string[] = [];
  const sockets = new Map<SocketListener, string>();
  const controls = {
    /** While true, handshakes fail. */
    isUnreachable: false,
    /** While true, the server still works, but its frames never arrive. */
    isDroppingFrames: false,
    refusalCode: undefined as MessageErrorFrame['code'] | undefined,
    handshakeCount: 0,
  };

  const listMessages = (teamId: string) => messages.filter((message) => message.teamId === teamId);
  const listDeletedIds = (teamId: string) =>
    deletedIds.filter((id) => listMessages(teamId).some((message) => message.id === id));

  function sendFrame(listener: SocketListener, frame: ServerFrame) {
    if (controls.isDroppingFrames) return;
    const text = JSON.stringify(frame);
    void Promise.resolve().then(() => sockets.has(listener) && listener.onMessage(text));
  }

  function broadcastFrame(teamId: string, frame: ServerFrame) {
    sockets.forEach(
      (socketTeamId, listener) => socketTeamId === teamId && sendFrame(listener, frame),
    );
  }

  function storeMessage(teamId: string, author: User, fields: Partial<Message>) {
    const message: Message = {
      id: randomUUID(),
      teamId,
      clientId: randomUUID(),
      sequenceNumber: listMessages(teamId).length + 1,
      kind: 'text',
      authorId: author.id,
      authorName: author.displayName,
      body: '',
      itemRef: null,
      sentAt: new Date().toISOString(),
      isDeleted: false,
      isReported: false,
      ...fields,
    };
    messages.push(message);
    return message;
  }

  function receiveFrame(listener: SocketListener, teamId: string, author: User, text: string) {
    const { clientId, body, itemRef = null }: MessageSendFrame = JSON.parse(text);
    const code = controls.refusalCode;
    if (code) return sendFrame(listener, { type: 'message:error', clientId, code, detail: code });

    const duplicate = messages.find((message) => message.clientId === clientId);
    const message = duplicate ?? storeMessage(teamId, author, { clientId, body, itemRef });
    const { id, sequenceNumber, sentAt } = message;
    sendFrame(listener, { type: 'message:ack', clientId, id, sequenceNumber, sentAt });
    if (!duplicate) broadcastFrame(teamId, { type: 'message:new', message });
  }

  function dropSocket(listener: SocketListener) {
    if (sockets.delete(listener)) listener.onClose();
  }

  const openSocket: OpenSocket = (url, [, token = ''], listener) => {
    const state = getState();
    const teamId = new URL(url).searchParams.get('team')!;
    const user = state.users.find(({ id }) => id === state.userIdsByToken.get(token));
    const isAccepted = !controls.isUnreachable && user && findRole(state, teamId, user.id);
    controls.handshakeCount += 1;
    sockets.set(listener, teamId);
    void Promise.resolve().then(() => {
      if (!isAccepted) dropSocket(listener);
      else if (sockets.has(listener)) listener.onOpen();
    });
    return {
      send: (text) => receiveFrame(listener, teamId, user!, text),
      close: () => void sockets.delete(listener),
    };
  };

  return {
    controls,
    /** By `teamId/userId`. */
    readCursors: new Map<string, number>(),
    openSocket,
    listMessages,
    listDeletedIds,
    broadcastFrame,
    countSockets: () => sockets.size,
    dropSockets: () => [...sockets.keys()].forEach(dropSocket),

    postMessage(teamId: string, author: User, body: string, fields: Partial<Message> = {}) {
      const message = storeMessage(teamId, author, { body, ...fields });
      broadcastFrame(teamId, { type: 'message:new', message });
      return message;
    },

    deleteMessage(id: string) {
      const message = messages.find((candidate) => candidate.id === id)!;
      Object.assign(message, { body: '', itemRef: null, isDeleted: true });
      deletedIds.push(id);
      const deletionNumber = listDeletedIds(message.teamId).length;
      broadcastFrame(message.teamId, { type: 'message:deleted', id, deletionNumber });
    },
  };
}

export type FakeChat = ReturnType<typeof createFakeChat>;
