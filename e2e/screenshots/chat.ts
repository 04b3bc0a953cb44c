import type { Route } from '@playwright/test';

import { unwrap } from '@/services/api/unwrap';

import { createEvent } from '../../dev/api/calendar';
import { postMessages } from '../../dev/api/chat';
import { saveItem } from '../../dev/api/items';
import { addPlayer, createTeam } from '../../dev/api/teams';
import { getMessage, openChat, sendMessage } from '../support/chat';
import { createCoach, createPlayer, expect, signInDemoAccount, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { captureScreen } from '../support/screenshot';

test('conversation', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('coach'));
  await page.getByRole('button', { name: /^Riverside U14/ }).click();
  await openChat(page);
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByRole('button', { name: /^Amara Nwosu: Coming/ })).toBeVisible();
  await captureScreen(page, 'conversation');

  await page.getByRole('button', { name: /^Amara Nwosu: Coming/ }).click();
  await captureScreen(page, 'menu');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await captureScreen(page, 'delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await getMessage(page, /^Press high/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'card');
});

test('states', async ({ openApp }) => {
  const coach = await createCoach('Dana Whitfield');
  const player = await createPlayer('Maximiliana Featherstonehaugh-Cholmondel');
  const team = await createTeam(coach);
  await addPlayer(team, player);
  const frames = [{ shapes: [] }];
  const drill = { itemType: 'drawing', kind: 'drill', sport: 'soccer', surface: 'half' } as const;
  await saveItem(coach, { ...drill, title: 'Corner routine', frames });
  const privateDrill = await saveItem(await createCoach('Other'), {
    ...drill,
    title: 'Private',
    frames,
  });

  const page = await openApp(coach, `/teams/${team.id}`);
  await openChat(page);
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'empty');
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('tab', { name: 'Hub' }).click();

  const deletedMessage = await postMessages(player, team, ['Wrong chat']);
  await unwrap(
    player.api.DELETE('/messages/{id}', { params: { path: { id: deletedMessage.id } } }),
  );
  const event = await createEvent(coach, team);
  await unwrap(coach.api.DELETE('/events/{id}', { params: { path: { id: event.id } } }));
  await postMessages(player, team, [''], privateDrill);
  await postMessages(player, team, [
    'Map: https://maps.example.com/riverside-park/north-field-entrance',
  ]);
  await expect(page.getByRole('tab', { name: 'Chat, 2 unread' })).toBeVisible();
  await captureScreen(page, 'hub');

  await openChat(page);
  await page.getByRole('button', { name: 'Attach from the library' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Corner routine/ })
    .click();
  await expect(page.getByRole('button', { name: 'Share with the team' })).toBeVisible();
  await captureScreen(page, 'attachment');
  await page.getByRole('button', { name: 'Remove the attachment' }).click();

  await goOffline(page);
  await sendMessage(page, 'See you Saturday instead.');
  await captureScreen(page, 'offline');

  await page.getByRole('button', { name: 'Notifications', exact: true }).click();
  await captureScreen(page, 'notifications');
});

for (const role of ['staff', 'player'] as const) {
  test(`as ${role}`, async ({ openApp }) => {
    const page = await openApp(await signInDemoAccount(role));
    if (role === 'staff') await page.getByRole('button', { name: /^Riverside U14/ }).click();
    await openChat(page);
    await page.getByLabel('Messages', { exact: true }).waitFor();
    await captureScreen(page, role);
  });
}

test('failures', async ({ openApp }) => {
  const coach = await createCoach();
  const page = await openApp(coach);
  await page.evaluate(() => localStorage.setItem('dev/push-permission', 'denied'));
  await page.routeWebSocket(/\/ws\?/, (socket) =>
    socket.onMessage((frame) => {
      const { clientId } = JSON.parse(String(frame));
      const refusal = { type: 'message:error', clientId, code: 'message_too_long', detail: '' };
      socket.send(JSON.stringify(refusal));
    }),
  );
  const heldRoutes: Route[] = [];
  await page.route('**/messages?*', (route) => void heldRoutes.push(route));
  await page.goto(`/teams/${(await createTeam(coach)).id}`);
  await openChat(page);
  await captureScreen(page, 'loading');

  await page.route('**/messages?*', (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'error');

  await page.unroute('**/messages?*');
  await page.getByRole('button', { name: 'Retry' }).click();
  await sendMessage(page, 'The full season schedule follows.');
  await page.getByText('try again or discard').waitFor();
  await captureScreen(page, 'refused');
  await page.getByRole('button', { name: /^You: The full/ }).click();
  await captureScreen(page, 'refused-menu');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Notifications', exact: true }).click();
  await page.getByRole('button', { name: 'Open Settings' }).waitFor();
  await captureScreen(page, 'permission-denied');
});
