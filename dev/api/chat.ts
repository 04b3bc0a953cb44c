import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';

import WebSocket from 'ws';

import type { Item, MessageAckFrame, Team } from '@/contracts/api.gen';
import { zServerFrame } from '@/contracts/zod.gen';

import type { Account } from './accounts';

/** Sends `bodies` in order, each with a card of `item`, and resolves to the last acknowledgement. */
export async function postMessages(
  author: Account,
  team: Team,
  bodies: string[],
  item?: Item,
): Promise<MessageAckFrame> {
  const url = `${author.apiBaseUrl.replace('http', 'ws')}/ws?team=${team.id}`;
  const socket = new WebSocket(url, ['bearer', author.token]);
  await once(socket, 'open');

  const itemRef = item && { itemType: item.itemType, itemId: item.id };
  const frames = bodies.map((body) => ({
    type: 'message:send',
    clientId: randomUUID(),
    body,
    itemRef,
  }));
  frames.forEach((frame) => socket.send(JSON.stringify(frame)));
  try {
    for await (const [data] of on(socket, 'message', { close: ['close'] })) {
      const frame = zServerFrame.parse(JSON.parse(String(data)));
      if (frame.type === 'message:error') throw new Error(`Message refused: ${frame.detail}`);
      if (frame.type === 'message:ack' && frame.clientId === frames.at(-1)?.clientId) return frame;
    }
    throw new Error('The chat socket closed before the last acknowledgement');
  } finally {
    socket.close();
  }
}
