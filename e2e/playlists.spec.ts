import { publishItem } from '../dev/api/items';
import { createTeam } from '../dev/api/teams';
import { pressButton } from './support/actions';
import { waitUntilCached } from './support/cache';
import { createCoach, expect, test } from './support/fixtures';
import { getItemCard, openLibraryTab } from './support/library';
import { goOffline, goOnline } from './support/network';
import { createClips, createFilmTeam, createSharedPlaylist, getClipRow } from './support/playlists';
import { dragSortableItem, dragTouch, getPoint } from './support/touch';

test('acceptance check 7: the coach sees three marks for a player who watched all three clips', async ({
  openApp,
}) => {
  const { coach, player, playlist } = await createSharedPlaylist(['Press', 'Switch', 'Finish']);
  const playerPage = await openApp(player);

  await pressButton(playerPage, 'Film session, 0 of 3 watched');
  await pressButton(playerPage, 'Play all');
  await expect(getClipRow(playerPage, 3)).toHaveAccessibleName(/Watched$/, { timeout: 30_000 });
  await pressButton(playerPage, 'Close');
  await expect(playerPage.getByText('Your coaches can see which clips')).toBeVisible();
  await pressButton(playerPage, 'Back');
  await expect(playerPage.getByRole('heading', { name: 'To watch' })).toBeHidden();

  const coachPage = await openApp(coach, `/items/${playlist.id}`);
  await pressButton(coachPage, 'U14 Red, 1 of 1 player finished');
  await expect(coachPage.getByRole('img', { name: /^Jo Rivera, clip \d: Watched$/ })).toHaveCount(
    3,
  );
});

test('skipping to the end of a clip does not count as watching it', async ({ openApp }) => {
  const { player, playlist } = await createSharedPlaylist(['Press', 'Switch'], 60_000);
  const page = await openApp(player, `/items/${playlist.id}`);
  await pressButton(page, 'Play all');
  const slider = page.getByRole('slider', { name: 'Position' });
  await expect(slider).not.toHaveAttribute('aria-valuetext', /^0:00/);

  await dragTouch(page, [await getPoint(slider, 0.1), await getPoint(slider, 0.97)]);

  await expect(page.getByRole('heading', { name: 'Clip 2 of 2' })).toBeVisible();
  await expect(getClipRow(page, 1)).not.toHaveAccessibleName(/Watched/);
});

test('a downloaded playlist plays offline, and its marks sync later', async ({ openApp }) => {
  const { coach, player, playlist } = await createSharedPlaylist(['Press', 'Switch']);
  const page = await openApp(player, `/items/${playlist.id}`);
  await pressButton(page, /^Download, About \d+ KB/);
  await expect(page.getByText(/KB · Plays offline/)).toBeVisible();
  await waitUntilCached(page, `"watched","${playlist.id}"`);

  await goOffline(page);
  await page.reload();
  await pressButton(page, 'Play all');
  await expect(getClipRow(page, 2)).toHaveAccessibleName(/Watched$/, { timeout: 30_000 });
  await pressButton(page, 'Close');
  await expect(page.getByText(/^Waiting to sync/)).toBeVisible();
  await goOnline(page);

  await expect(page.getByText(/^Waiting to sync/)).toBeHidden();
  const { data } = await coach.api.GET('/playlists/{id}/progress', {
    params: { path: { id: playlist.id } },
  });
  expect(data.teams[0].players[0].watchedIndexes).toEqual([0, 1]);
});

test('Profile lists a download and frees its space', async ({ openApp }) => {
  const { player } = await createSharedPlaylist(['Press']);
  const page = await openApp(player);
  await pressButton(page, 'Film session, 0 of 1 watched');
  await pressButton(page, /^Download, About/);
  await expect(page.getByText(/Plays offline/)).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();

  await pressButton(page, /^Downloads, \d+ KB on this phone/);
  await pressButton(page, 'Remove download of Film session');
  await pressButton(page, 'Remove', { exact: true });

  await expect(page.getByText('No downloads')).toBeVisible();
  await expect(page.getByText(/on this phone/)).toHaveCount(0);
});

test('a coach builds a playlist and shares it from the builder', async ({ openApp }) => {
  const { coach, player, team } = await createFilmTeam();
  const [press, finish] = await createClips(coach, ['Press', 'Finish'], 20_000);
  const page = await openApp(coach);
  await openLibraryTab(page);
  await pressButton(page, 'Create', { exact: true });
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Playlist/ })
    .click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Film session');
  await pressButton(page, 'Add clips');
  const picker = page.getByRole('dialog', { name: 'Add clips' });
  await getItemCard(picker, 'Finish').click();
  await getItemCard(picker, 'Press').click();
  await pressButton(picker, 'Done');
  // The picker shows the total too, until it has closed.
  await expect(page.getByText('2 clips · 0:40')).toHaveCount(1);
  await pressButton(page, 'Share');
  await pressButton(page, 'Share with the whole team');

  await expect(page.getByText('Shared with U14 Red')).toBeVisible();
  await expect(page.getByText('Play all')).toBeVisible();
  const { data: list } = await player.api.GET('/teams/{id}/items', {
    params: { path: { id: team.id } },
  });
  const { data: shared } = await player.api.GET('/items/{id}', {
    params: { path: { id: list.data[0].id } },
  });
  expect(shared).toMatchObject({ title: 'Film session', clipIds: [finish.id, press.id] });
});

test('a coach reorders a playlist by dragging', async ({ openApp }) => {
  const { coach, playlist } = await createSharedPlaylist(['Finish', 'Press']);
  const page = await openApp(coach, `/items/${playlist.id}`);
  await pressButton(page, 'Edit');

  const end = await getPoint(page.getByLabel('Reorder clip 2'));
  await dragSortableItem(page.getByLabel('Reorder clip 1'), end);
  await expect(page.getByText('1. Press')).toBeVisible();
  await pressButton(page, 'Save', { exact: true });

  await expect(getClipRow(page, 1)).toHaveAccessibleName(/Press/);
});

test('a video’s clips become a playlist in the order of the game', async ({ openApp }) => {
  const coach = await createCoach();
  await createTeam(coach);
  const [clip] = await createClips(coach, ['Press', 'Finish']);
  const page = await openApp(coach, `/videos/${clip.sourceVideoId}`);

  await pressButton(page, 'Make playlist');
  await pressButton(page, 'Save', { exact: true });

  await expect(getClipRow(page, 1)).toHaveAccessibleName(/Press/);
  await expect(getClipRow(page, 2)).toHaveAccessibleName(/Finish/);
});

test('a clip is added to a playlist from its own screen', async ({ openApp }) => {
  const { coach } = await createSharedPlaylist(['Press']);
  const [clip] = await createClips(coach, ['Finish']);
  const page = await openApp(coach, `/items/${clip.id}`);

  await pressButton(page, 'Add to playlist');
  await getItemCard(page.getByRole('dialog'), 'Film session').click();
  await pressButton(page, 'Open', { exact: true });

  await expect(getClipRow(page, 2)).toHaveAccessibleName(/Finish/);
});

test('a published playlist plays from Discover', async ({ openApp }) => {
  const { coach, playlist } = await createSharedPlaylist(['Press', 'Switch']);
  await publishItem(coach, playlist);
  const page = await openApp(await createCoach(), `/discover/${playlist.id}`);

  await getClipRow(page, 2).click();

  await expect(page.getByRole('button', { name: 'Replay' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Clip 2 of 2' })).toBeVisible();
});
