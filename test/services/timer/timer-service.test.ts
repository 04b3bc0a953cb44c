import { notificationAsync } from 'expo-haptics';

import { getPosition } from '@/domain/timer/practice-timer';
import { TIMER_RECORD_ID } from '@/services/timer/timer-service';

import { buildPlanBlock } from '../../support/builders';
import { buildPlan } from '../../support/plan-builders';
import { startTestApp, type TestApp } from '../../support/test-app';

jest.mock('expo-haptics');

const MINUTE_MS = 60_000;
const START_MS = Date.UTC(2027, 0, 12, 18);
const PLAN = buildPlan({
  blocks: [
    buildPlanBlock({ name: 'Warm-up', minutes: 10 }),
    buildPlanBlock({ name: 'Rondos', minutes: 20 }),
  ],
});

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.useRealTimers());

async function startPractice() {
  const app = await startTestApp();
  app.services.timer.startPractice(PLAN, undefined);
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

async function getScheduledNotifications({ adapters }: TestApp) {
  await jest.advanceTimersByTimeAsync(0);
  return jest.mocked(adapters.localNotifications.replaceScheduled).mock.lastCall?.[0];
}

test('a notification is scheduled for the end of each block', async () => {
  expect(await getScheduledNotifications(await startPractice())).toEqual([
    {
      title: 'Time’s up: Warm-up',
      body: 'Next: Rondos · 20 min',
      showAtMs: START_MS + 10 * MINUTE_MS,
    },
    {
      title: 'Time’s up: Rondos',
      body: 'That’s the end of practice.',
      showAtMs: START_MS + 30 * MINUTE_MS,
    },
  ]);
});

test.each([
  ['pausing', ({ services }: TestApp) => services.timer.applyAction('pause')],
  ['ending', ({ services }: TestApp) => services.timer.endPractice()],
  ['signing out', ({ services }: TestApp) => services.session.signOutUser()],
])('%s cancels the notifications', async (_name, runAction) => {
  const app = await startPractice();
  await runAction(app);
  expect(await getScheduledNotifications(app)).toEqual([]);
});

test('a haptic marks the end of each block', async () => {
  await startPractice();
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS - 1);
  expect(notificationAsync).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(20 * MINUTE_MS + 1);
  expect(notificationAsync).toHaveBeenCalledTimes(2);
});

test('the timer’s position includes the time during which the app was closed', async () => {
  const { api, device, stopServices } = await startPractice();
  stopServices();
  jest.setSystemTime(START_MS + 12 * MINUTE_MS);

  const { services } = await startTestApp({ api, device });

  const { timer } = services.timer.records.getState()[TIMER_RECORD_ID]!;
  expect(getPosition(timer, Date.now())).toMatchObject({
    blockIndex: 1,
    blockRemainingMs: 18 * MINUTE_MS,
  });
});
