import { screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../fakes/fake-api';
import { storeItem } from '../../fakes/item-store';
import { pressButton } from '../../support/actions';
import { buildPlanBlock, buildPlanBody, buildUser } from '../../support/builders';
import { renderApp } from '../../support/render-app';
import type { TestAppOptions } from '../../support/test-app';

async function openPlan(adapters?: TestAppOptions['adapters']) {
  const [api, user] = [createFakeApi(), buildUser()];
  const blocks = [buildPlanBlock({ name: 'Warm-up' }), buildPlanBlock({ name: 'Rondos' })];
  storeItem(api.state, user, buildPlanBody({ blocks }));
  const app = await renderApp({ api, user, adapters });
  await pressButton(/^Tuesday practice,/);
  return app;
}

test('the screen stays awake until the practice is ended', async () => {
  const { keepAwake } = (await openPlan()).adapters;
  await pressButton('Start timer');
  expect(keepAwake.activate).toHaveBeenCalledWith('practice-timer');
  expect(keepAwake.deactivate).not.toHaveBeenCalledWith('practice-timer');

  await pressButton('End');
  await pressButton('End practice');

  expect(await screen.findByRole('button', { name: 'Start timer' })).toBeOnTheScreen();
  expect(keepAwake.deactivate).toHaveBeenCalledWith('practice-timer');
});

test('with notifications refused, the timer runs and shows a permission notice', async () => {
  await openPlan({
    localNotifications: {
      requestPermission: async () => false,
      hasPermission: async () => false,
      replaceScheduled: () => Promise.reject(new Error('Notifications are not authorized')),
    },
  });
  await pressButton('Start timer');
  await pressButton('Skip block');

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  expect(screen.getByText('Block 2 of 2')).toBeOnTheScreen();
});

test('where exact alarms need consent, the timer links to their settings', async () => {
  const openExactAlarmSettings = jest.fn();
  await openPlan({
    localNotifications: {
      requestPermission: async () => true,
      hasPermission: async () => true,
      replaceScheduled: async () => undefined,
      openExactAlarmSettings,
    },
  });
  await pressButton('Start timer');

  await pressButton('Check alarm settings');

  expect(openExactAlarmSettings).toHaveBeenCalled();
});

test('the PDF is shared under the title of its plan', async () => {
  const { adapters } = await openPlan();
  await pressButton('Print or share as PDF');
  await waitFor(() =>
    expect(adapters.shareFile).toHaveBeenCalledWith({
      uri: 'file:///cache/print.pdf',
      fileName: 'Tuesday practice.pdf',
      mimeType: 'application/pdf',
    }),
  );
});

test('the PDF is printed from the blocks of its plan', async () => {
  const { adapters } = await openPlan();
  await pressButton('Print or share as PDF');

  await waitFor(() =>
    expect(adapters.printToFile).toHaveBeenCalledWith(expect.stringContaining('Rondos')),
  );
});
