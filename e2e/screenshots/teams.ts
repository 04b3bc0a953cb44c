import type { Route } from '@playwright/test';

import { createEvent } from '../../dev/api/calendar';
import {
  addPlayer,
  addStaff,
  createTeam,
  removeMember,
  requireApproval,
} from '../../dev/api/teams';
import { createCoach, createPlayer, signInDemoAccount, test } from '../support/fixtures';
import { goOffline } from '../support/network';
import { captureScreen } from '../support/screenshot';

test('a new coach', async ({ openApp }) => {
  const page = await openApp(await createCoach());
  await page.getByRole('button', { name: 'Join with code' }).waitFor();
  await captureScreen(page, 'home-empty');
  await page.getByRole('button', { name: 'Join with code' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill('ZZZZZZ');
  await page.getByRole('button', { name: 'Join team' }).click();
  await page.getByText('Code not found').waitFor();
  await captureScreen(page, 'join');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Create your first team' }).click();
  await page.getByRole('textbox', { name: 'Team name' }).fill('U14 Red');
  await page.getByRole('radio', { name: 'Basketball' }).click();
  await captureScreen(page, 'create');
  await page.getByRole('button', { name: 'Create team' }).click();
  await page.getByText('No upcoming events').waitFor();
  await captureScreen(page, 'hub-empty');
});

test('an owner', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('coach'));
  const teamCard = page.getByRole('button', { name: /^Riverside U14,/ });
  await teamCard.waitFor();
  await captureScreen(page, 'home');
  await teamCard.click();
  await page.getByRole('button', { name: /^Next: / }).waitFor();
  await captureScreen(page, 'hub');
  await page.getByRole('button', { name: 'Copy', exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'hub-end');
  await page.getByRole('button', { name: 'switch team' }).click();
  await captureScreen(page, 'switcher');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Team settings' }).click();
  await captureScreen(page, 'settings');
  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByRole('searchbox').fill('canada');
  await captureScreen(page, 'time-zone');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Transfer ownership' }).click();
  await page.getByRole('radio', { name: /Staff$/ }).click();
  await captureScreen(page, 'transfer');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Delete team' }).click();
  await captureScreen(page, 'delete');
});

test('the roster', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('coach'));
  await page.getByRole('button', { name: /^Riverside U14,/ }).click();
  await page.getByRole('tab', { name: 'Roster' }).click();
  const playerRow = page.getByRole('button', { name: ', Player, #' }).first();
  await playerRow.waitFor();
  await captureScreen(page, 'roster');
  await playerRow.click();
  await captureScreen(page, 'member');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
  await captureScreen(page, 'invite');
  await page.getByRole('radio', { name: 'Staff coach' }).click();
  await captureScreen(page, 'invite-staff');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('searchbox').fill('Xavier');
  await captureScreen(page, 'roster-no-results');
});

test('a player', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('player'));
  await page.getByRole('button', { name: /^Next: / }).waitFor();
  await captureScreen(page, 'player-hub');
  await page.getByRole('button', { name: /^Roster/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'player-hub-end');
  await page.getByRole('button', { name: /^Roster/ }).click();
  await page.getByLabel(/, Player, .*You$/).waitFor();
  await captureScreen(page, 'player-roster');
  await page.getByRole('button', { name: 'Back' }).click();
  await goOffline(page);
  await page.getByRole('button', { name: 'Team settings' }).click();
  await captureScreen(page, 'player-settings-offline');
});

test('long names and a join request', async ({ openApp }) => {
  const owner = await createCoach('Maximiliana Featherstonehaugh-Cholmondel');
  const name = 'Saint Bartholomew’s Under-16 Girls Lacrosse Development Side';
  const team = await createTeam(owner, { name, sport: 'lacrosse' });
  await requireApproval(owner, team);
  await addPlayer(team, await createPlayer('Oluwadamilola Abayomi-Vandenberghe'));
  const page = await openApp(owner, `/teams/${team.id}`);
  await page.getByRole('button', { name: 'Review' }).waitFor();
  await captureScreen(page, 'long-hub');
  await page.getByRole('button', { name: 'Review' }).click();
  await page.getByRole('button', { name: 'Approve' }).waitFor();
  await captureScreen(page, 'long-roster');
});

test('a staff coach', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('staff'));
  await page.getByRole('button', { name: /^Riverside U14,/ }).click();
  await page.getByRole('button', { name: 'Team settings' }).click();
  await captureScreen(page, 'staff-settings');
  await page.getByRole('button', { name: 'Name and level' }).click();
  await captureScreen(page, 'staff-edit-team');
  await page.getByRole('textbox', { name: 'Team name' }).fill('Riverside U15');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).waitFor();
  await captureScreen(page, 'discard');
});

test('waiting for approval', async ({ openApp }) => {
  const owner = await createCoach();
  const team = await createTeam(owner);
  await requireApproval(owner, team);
  const page = await openApp(await createPlayer(), `/join/${team.inviteCode}`);
  await page.getByRole('button', { name: 'Join team' }).click();
  await page.getByText('Request sent').waitFor();
  await captureScreen(page, 'request-sent');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByText('Waiting for a coach').waitFor();
  await captureScreen(page, 'request-pending');
});

test('a roster that fails to load', async ({ openApp }) => {
  const owner = await createCoach();
  const page = await openApp(owner, `/teams/${(await createTeam(owner)).id}`);
  const request = new Promise<Route>((resolve) => void page.route('**/members?*', resolve));
  await page.getByRole('tab', { name: 'Roster' }).click();
  await captureScreen(page, 'roster-loading');
  await page.route('**/members?*', (route) => route.abort());
  await (await request).abort();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'roster-error');
});

test('removed members', async ({ openApp }) => {
  const [owner, staff] = await Promise.all([createCoach(), createCoach('Robin Adeyemi')]);
  const team = await createTeam(owner);
  await addStaff(owner, team, staff);
  await removeMember(owner, team, staff);
  const page = await openApp(owner, `/teams/${team.id}`);
  await page.getByRole('tab', { name: 'Roster' }).click();
  await page.getByText('No players yet').waitFor();
  await captureScreen(page, 'roster-empty');
  await page.getByRole('button', { name: 'Invite players' }).click();
  await page.getByRole('radio', { name: 'Staff coach' }).click();
  await page.getByRole('button', { name: 'Create a staff code' }).click();
  await page.getByRole('button', { name: 'Create another code' }).waitFor();
  await captureScreen(page, 'staff-code');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('tab', { name: 'Hub' }).click();
  await page.getByRole('button', { name: 'Team settings' }).click();
  await page.getByRole('button', { name: 'Removed members' }).click();
  await page.getByText('Robin Adeyemi').waitFor();
  await captureScreen(page, 'removed-members');

  const staffPage = await openApp(staff, `/teams/${team.id}`);
  await staffPage.getByText('no longer a member').waitFor();
  await captureScreen(staffPage, 'unavailable');
});

test('a new player', async ({ openApp }) => {
  const team = await createTeam(await createCoach(), { sport: 'hockey' });
  const page = await openApp(await createPlayer());
  await page.getByText('Find your team').waitFor();
  await captureScreen(page, 'player-home');
  await page.getByRole('button', { name: 'Join with code' }).click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill(team.inviteCode ?? '');
  await page.getByRole('button', { name: 'Join team' }).click();
  await page.getByText('Nothing shared yet').waitFor();
  await captureScreen(page, 'player-hub-empty');
});

test('the states of the Hub', async ({ openApp }) => {
  const owner = await createCoach();
  const team = await createTeam(owner, { sport: 'hockey' });
  await addPlayer(team, await createPlayer());
  const page = await openApp(owner);
  await page.getByText('Nothing scheduled').waitFor();
  await captureScreen(page, 'home-new-team');
  await createEvent(owner, team, { title: 'Ice time', type: 'practice' });

  const request = new Promise<Route>((resolve) => void page.route('**/hub', resolve));
  await page.getByRole('button', { name: /^U14 Red,/ }).click();
  await captureScreen(page, 'hub-loading');
  await page.route('**/hub', (route) => route.abort());
  await (await request).abort();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'hub-error');

  await page.unroute('**/hub');
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByRole('button', { name: 'Plan this practice' }).waitFor();
  await goOffline(page);
  await captureScreen(page, 'hub-unplanned-offline');
});
