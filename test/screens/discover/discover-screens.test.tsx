import { fireEvent, screen } from '@testing-library/react-native';

import type { Item } from '@/contracts/api.gen';
import { summarizeItem } from '@/domain/library/item-summary';

import { createFakeApi } from '../../fakes/fake-api';
import { storeItem } from '../../fakes/item-store';
import { createResponse, respondWithList, respondWithProblem } from '../../fakes/route';
import { addTeam } from '../../fakes/routes/teams';
import { pressButton, typeText } from '../../support/actions';
import { buildDrawingBody, buildUser } from '../../support/builders';
import { buildEvent, buildEventTimes } from '../../support/calendar-builders';
import { renderApp } from '../../support/render-app';
import { setHubEvents } from '../../support/teams';

function addPublication<Fields>(item: Fields & Pick<Item, 'updatedAt'>) {
  const publication = {
    level: 'youth',
    saveCount: 0,
    publishedAt: item.updatedAt,
    isStarter: false,
    savedItemId: null,
  };
  return { ...item, canEdit: false, publication };
}

/** Opens the feed of two authors' drills. Any later request for the feed gets no response. */
async function renderFeed({ api = createFakeApi(), user = buildUser() } = {}) {
  const [gates, rondo] = [
    ['Gates', 'Ines'],
    ['Rondo', 'Kwame'],
  ].map(([title, displayName]) =>
    storeItem(api.state, buildUser({ displayName }), buildDrawingBody({ title })),
  ) as [Item, Item];
  api.overrideRoute('GET /discover', () =>
    respondWithList([gates, rondo].map(summarizeItem).map(addPublication)),
  );
  api.overrideRoute('GET /discover/{id}', () => createResponse(200, addPublication(gates)));
  await renderApp({ api, user });
  fireEvent.press(await screen.findByLabelText(/^Discover/));
  await screen.findByLabelText(/^Gates, /);
  api.overrideRoute('GET /discover', () => new Promise(() => undefined));
  return api;
}

async function openReportForm() {
  await pressButton(/^Gates, /);
  await pressButton('Report or block');
  await pressButton('Report');
  await pressButton('Spam or advertising');
}

async function expectOnlyRondoInFeed() {
  await screen.findByLabelText(/^Rondo, /);
  expect(screen.queryByLabelText(/^Gates, /)).toBeNull();
}

test('a reported item leaves the feed before the feed reloads', async () => {
  const api = await renderFeed();
  api.overrideRoute('POST /reports', () => createResponse(201, { id: 'report' }));
  await openReportForm();

  await pressButton('Send report');

  await expectOnlyRondoInFeed();
});

test('a report that fails keeps its details', async () => {
  const api = await renderFeed();
  api.overrideRoute('POST /reports', () => respondWithProblem(429, 'rate_limited'));
  await openReportForm();
  await typeText('Details (optional)', 'It sells boots');

  await pressButton('Send report');

  expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('It sells boots')).toBeOnTheScreen();
});

test("a blocked author's items leave the feed before the feed reloads", async () => {
  const api = await renderFeed();
  api.overrideRoute('PUT /me/blocks/{id}', () => createResponse(204));
  await pressButton(/^Gates, /);
  await pressButton('Report or block');
  await pressButton('Block Ines');

  await pressButton('Block');

  await expectOnlyRondoInFeed();
});

test('an item that was unpublished after the feed loaded leaves the feed', async () => {
  const api = await renderFeed();
  api.overrideRoute('GET /discover/{id}', () => respondWithProblem(403, 'forbidden'));
  await pressButton(/^Gates, /);
  await screen.findByText('No longer available');

  await pressButton('Back');

  await expectOnlyRondoInFeed();
});

test('Add to plan skips a practice that ended after the Hub was fetched', async () => {
  const [api, user] = [createFakeApi(), buildUser()];
  setHubEvents(api, addTeam(api.state, user), [
    buildEvent(buildEventTimes('2020-03-02T18:00', '2020-03-02T19:00')),
    buildEvent(buildEventTimes('2099-03-03T18:00', '2099-03-03T19:00')),
  ]);
  await renderFeed({ api, user });
  await pressButton(/^Gates, /);

  await pressButton('Add to plan');

  expect(
    await screen.findByRole('button', { name: 'New plan for the next practice, Tue 3 Mar' }),
  ).toBeOnTheScreen();
});
