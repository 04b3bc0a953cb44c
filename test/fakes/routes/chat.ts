import type { MessagePage, NotificationSettings } from '@/contracts/api.gen';

import { type FakeRequest, type FakeRoutes, createResponse } from '../route';
import { createMemberHandler } from './teams';

export const chatRoutes: FakeRoutes = {
  'GET /teams/{id}/messages': createMemberHandler(({ state: { chat }, user, query }, team) => {
    const messages = chat.listMessages(team.id);
    const deletedIds = chat.listDeletedIds(team.id);
    const limit = Number(query.get('limit'));
    // Sequence numbers are gapless, so they double as indexes.
    const matches = query.has('after')
      ? messages.slice(Number(query.get('after')))
      : messages.slice(0, Number(query.get('before') ?? Infinity) - 1);
    return createResponse<MessagePage>(200, {
      data: query.has('after') ? matches.slice(0, limit) : matches.slice(-limit),
      nextCursor: matches.length > limit ? 'next-page' : null,
      deletedIds: query.has('after') ? deletedIds.slice(Number(query.get('afterDeletion'))) : [],
      reportedIds: messages.filter(({ isReported }) => isReported).map(({ id }) => id),
      latestSequenceNumber: messages.length,
      latestDeletionNumber: deletedIds.length,
      readSequenceNumber: chat.readCursors.get(`${team.id}/${user.id}`) ?? 0,
    });
  }),

  'PUT /teams/{id}/read-cursor': createMemberHandler<{ sequenceNumber: number }>(
    ({ state, user, body }, team) => {
      state.chat.readCursors.set(`${team.id}/${user.id}`, body.sequenceNumber);
      return createResponse(204);
    },
  ),

  'DELETE /messages/{id}'({ state, params }: FakeRequest<unknown>) {
    state.chat.deleteMessage(params.id);
    return createResponse(204);
  },

  'PUT /me/push-token': () => createResponse(204),

  'GET /teams/{id}/notification-settings': createMemberHandler(() =>
    createResponse<NotificationSettings>(200, { isMuted: false }),
  ),

  'PUT /teams/{id}/notification-settings': createMemberHandler<NotificationSettings>(({ body }) =>
    createResponse(200, body),
  ),
};
