import { screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createFakeApi } from '../../fakes/fake-api';
import { createResponse, respondWithProblem } from '../../fakes/route';
import { addTeam } from '../../fakes/routes/teams';
import { pressButton } from '../../support/actions';
import { buildUser } from '../../support/builders';
import { renderApp } from '../../support/render-app';

const GRID_LABEL = /^[A-Z][a-z]+ \d{4}$/;

async function openCalendar(api = createFakeApi()) {
  const user = buildUser({ role: 'player' });
  addTeam(api.state, user, { role: 'player' });
  const app = await renderApp({ api, user });
  await pressButton(/^Calendar/);
  return app;
}

async function findDayCells() {
  return within(await screen.findByLabelText(GRID_LABEL)).getAllByRole('radio');
}

test('suggests copying the link when no app handles a subscription', async () => {
  const api = createFakeApi();
  api.overrideRoute('POST /teams/{id}/calendar-feed', () =>
    createResponse(200, { url: 'https://feed.test' }),
  );
  const { adapters } = await openCalendar(api);
  jest.mocked(adapters.externalApps.subscribeToCalendar).mockRejectedValue(new Error('No handler'));
  await pressButton('Subscribe');
  await pressButton(/^Subscribe on this phone/);
  expect(await screen.findByText(/Copy it instead/)).toBeOnTheScreen();
});

test('a month that failed to load shows the error and no empty days', async () => {
  const api = createFakeApi();
  api.overrideRoute('GET /teams/{id}/events', () => respondWithProblem(400, 'validation_failed'));
  await openCalendar(api);
  await screen.findByText('Couldn’t load this');
  expect(screen.queryByLabelText(GRID_LABEL)).toBeNull();
});

test('Today returns from another month and selects today', async () => {
  await openCalendar();
  await pressButton('Previous month');
  await pressButton('Today');
  expect(screen.getByRole('radio', { name: /^Today/ })).toBeChecked();
});

describe('on a short phone', () => {
  const defaultWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...defaultWindow, height: 568 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test('the grid starts as one week', async () => {
    await openCalendar();
    expect(await findDayCells()).toHaveLength(7);
  });

  test('the title expands the grid to the month', async () => {
    await openCalendar();
    await pressButton(/show the whole month$/);
    expect((await findDayCells()).length).toBeGreaterThanOrEqual(28);
  });

  test('selecting a day collapses the month to its week', async () => {
    await openCalendar();
    await pressButton(/show the whole month$/);
    await pressButton(/day 15 /, 'radio');
    expect(await findDayCells()).toHaveLength(7);
  });
});
