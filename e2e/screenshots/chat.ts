import { addHours } from 'date-fns';

import { unwrap } from '@/services/api/unwrap';

import { postMessages } from '../../dev/api/chat';
import { saveItem } from '../../dev/api/items';
import { addPlayer, createTeam } from '../../dev/api/teams';
import { createCoach, createPlayer, expect, signInDemoAccount, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { captureScreen } from '../support/screenshot';

test('conversation', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('coach'));
  await page.getByRole('button', { name: /^Riverside U14/ }).click();
  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByRole('button', { name: /^Amara Nwosu: Coming/ })).toBeVisible();
  await captureScreen(page, 'conversation');

  await page.getByRole('button', { name: /^Amara Nwosu: Coming/ }).click();
  await captureScreen(page, 'menu');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await captureScreen(page, 'delete');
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
  await page.getByRole('tab', { name: 'Chat' }).click();
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureScreen(page, 'empty');
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('tab', { name: 'Hub' }).click();

  const deleted = await postMessages(player, team, ['Wrong chat']);
  await unwrap(player.api.DELETE('/messages/{id}', { params: { path: { id: deleted.id } } }));
  const startsAt = addHours(new Date(), 30).toISOString();
  const body = {
    title: 'Practice',
    type: 'practice',
    startsAt,
    endsAt: addHours(startsAt, 1).toISOString(),
  } as const;
  const event = await unwrap(
    coach.api.POST('/teams/{id}/events', { params: { path: { id: team.id } }, body }),
  );
  await unwrap(coach.api.DELETE('/events/{id}', { params: { path: { id: event.id } } }));
  await postMessages(player, team, [''], privateDrill);
  await postMessages(player, team, [
    'Map: https://maps.example.com/riverside-park/north-field-entrance',
  ]);
  await expect(page.getByRole('tab', { name: 'Chat, 2 unread' })).toBeVisible();
  await captureScreen(page, 'hub');

  await page.getByRole('tab', { name: 'Chat' }).click();
  await page.getByRole('button', { name: 'Attach from the library' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Corner routine/ })
    .click();
  await expect(page.getByRole('button', { name: 'Share with the team' })).toBeVisible();
  await captureScreen(page, 'attachment');
  await page.getByRole('button', { name: 'Remove the attachment' }).click();

  await goOffline(page);
  await page.getByRole('textbox', { name: 'Message' }).fill('See you Saturday instead.');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await captureScreen(page, 'offline');

  await page.getByRole('button', { name: 'Notifications', exact: true }).click();
  await captureScreen(page, 'notifications');
});
