import { buildChatRows } from '@/domain/chat/chat-rows';
import { splitLinks } from '@/domain/chat/message-text';
import { mergeCatchUpPage, prependOlderPage } from '@/domain/chat/thread';

import { buildUser } from '../../support/builders';

const user = buildUser();
const today = new Date(2024, 2, 5, 12);

function buildMessage(sequenceNumber, fields = {}) {
  const id = `message-${sequenceNumber}`;
  const sentAt = today.toISOString();
  return {
    id,
    clientId: id,
    sequenceNumber,
    kind: 'text',
    authorId: 'robin',
    body: id,
    sentAt,
    isDeleted: false,
    ...fields,
  };
}

function buildThread(messages) {
  const { sequenceNumber } = messages.at(-1);
  return {
    messages,
    sequenceNumber,
    deletionNumber: 0,
    readSequenceNumber: 0,
    hasOlderMessages: true,
  };
}

function buildPage(data, latestSequenceNumber) {
  return {
    data,
    nextCursor: null,
    deletedIds: [],
    reportedIds: [],
    latestSequenceNumber,
    latestDeletionNumber: 0,
    readSequenceNumber: 0,
  };
}

const listSequenceNumbers = ({ messages }) => messages.map(({ sequenceNumber }) => sequenceNumber);

describe('merging a page', () => {
  test('keeps a message that arrived while the page was in transit', () => {
    const thread = buildThread([1, 2].map((number) => buildMessage(number)));
    const mergedThread = mergeCatchUpPage(thread, 0, buildPage([buildMessage(1)], 1));
    expect([listSequenceNumbers(mergedThread), mergedThread.sequenceNumber]).toEqual([[1, 2], 2]);
  });

  test('does not restore a message that was deleted while the page was in transit', () => {
    const thread = buildThread([buildMessage(1, { isDeleted: true, body: '' })]);
    const { messages } = mergeCatchUpPage(thread, 0, buildPage([buildMessage(1)], 1));
    expect(messages).toMatchObject([{ isDeleted: true, body: '' }]);
  });

  test('drops hidden messages and moves past their numbers', () => {
    const thread = buildThread([1, 2].map((number) => buildMessage(number)));
    const mergedThread = mergeCatchUpPage(thread, 0, buildPage([buildMessage(1)], 3));
    expect([listSequenceNumbers(mergedThread), mergedThread.sequenceNumber]).toEqual([[1], 3]);
  });

  test('ignores an older page that no longer joins the thread', () => {
    const thread = buildThread([buildMessage(9)]);
    expect(prependOlderPage(thread, 5, buildPage([buildMessage(4)], 9))).toBe(thread);
  });
});

describe('rows', () => {
  const buildSentAt = (day, minute = 0) => ({
    sentAt: new Date(2024, 2, day, 9, minute).toISOString(),
  });

  test('label the first message of each day', () => {
    const messages = [1, 4, 5, 5].map((day, index) => buildMessage(index, buildSentAt(day)));
    const labels = buildChatRows(messages, [], { user, today }).map(({ dayLabel }) => dayLabel);
    expect(labels).toEqual(['Friday 1 March', 'Yesterday', 'Today', undefined]);
  });

  test('start a group with another author or after five minutes', () => {
    const messages = [
      buildMessage(1, buildSentAt(5, 0)),
      buildMessage(2, buildSentAt(5, 4)),
      buildMessage(3, buildSentAt(5, 9)),
      buildMessage(4, { ...buildSentAt(5, 9), authorId: 'sam' }),
    ];
    const flags = buildChatRows(messages, [], { user, today }).map((row) => row.startsGroup);
    expect(flags).toEqual([true, false, true, true]);
  });

  test('show a message once when it is both stored and still queued', () => {
    const storedMessage = buildMessage(1, { authorId: user.id });
    const queuedMessage = {
      id: storedMessage.clientId,
      body: storedMessage.body,
      createdAt: storedMessage.sentAt,
    };
    expect(buildChatRows([storedMessage], [queuedMessage], { user, today })).toMatchObject([
      { status: 'sent' },
    ]);
  });
});

test.each([
  ['See https://example.com/map?field=2.', ['https://example.com/map?field=2']],
  [
    '(http://example.com/a) and HTTPS://example.com/b!',
    ['http://example.com/a', 'HTTPS://example.com/b'],
  ],
  ['tel:123 and drillside://join/ABC', []],
])('finds the web links in %s', (body, expectedLinks) => {
  const parts = splitLinks(body);
  expect(parts.filter(({ isLink }) => isLink).map(({ text }) => text)).toEqual(expectedLinks);
  expect(parts.map(({ text }) => text).join('')).toBe(body);
});
