import { saveItem, shareItem } from '../../dev/api/items';
import { markWatched } from '../../dev/api/playlists';
import { addPlayer, createTeam } from '../../dev/api/teams';
import { pressButton } from '../support/actions';
import { createPlayer, expect, signInDemoAccount, test } from '../support/fixtures';
import { getItemCard, openLibraryTab } from '../support/library';
import { goOffline } from '../support/network';
import { createClips, createSharedPlaylist, getClipRow } from '../support/playlists';
import { captureLandscape, captureScreen, waitForStableLayout } from '../support/screenshot';

const TITLE = 'Our winner against Oakfield';

async function findDemoItemId(account, search, itemType) {
  const { data } = await account.api.GET('/items', { params: { query: { search, itemType } } });
  return data.data[0].id;
}

test('a player’s playlist', async ({ openApp }) => {
  const page = await openApp(await signInDemoAccount('player'));
  const hubRow = page.getByRole('button', { name: `${TITLE}, 1 of 4 watched` });
  await hubRow.scrollIntoViewIfNeeded();
  await captureScreen(page, 'hub');
  await hubRow.click();
  await expect(getClipRow(page, 1)).toHaveAccessibleName(/Watched/);
  await captureScreen(page, 'detail-player');

  await page.route('**/media/*/*', () => undefined);
  await pressButton(page, /^Download,/);
  await captureScreen(page, 'downloading');
  await pressButton(page, 'Stop download');
  await page.unroute('**/media/*/*');
  await pressButton(page, /^Download,/);
  await expect(page.getByText(/Plays offline/)).toBeVisible();
  // On a small phone the toast covers the row.
  await expect(page.getByText(`Downloaded “${TITLE}”`)).toBeHidden();
  await captureScreen(page, 'downloaded');
  await pressButton(page, /^Back$/);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, /^Downloads,/);
  await captureScreen(page, 'downloads');
  await pressButton(page, 'Remove all downloads');
  await captureScreen(page, 'downloads-remove');
  await pressButton(page.getByRole('dialog'), 'Remove all');
  await captureScreen(page, 'downloads-empty');
});

test('viewer', async ({ openApp }) => {
  const coach = await signInDemoAccount('coach');
  const page = await openApp(coach, `/items/${await findDemoItemId(coach, TITLE, 'playlist')}`);
  await getClipRow(page, 1).click();
  for (const clipNumber of [1, 2, 3, 4]) {
    await getClipRow(page, clipNumber).click();
    await expect(page.getByRole('img', { name: /^Freeze-frame/ })).toBeVisible({ timeout: 20_000 });
    await pressButton(page, 'Pause');
    await captureScreen(page, `viewer-${clipNumber}`);
  }
  await captureLandscape(page, 'viewer');
  await goOffline(page);
  await getClipRow(page, 1).click();
  await expect(page.getByText(/isn’t on your phone/).first()).toBeVisible();
  await captureScreen(page, 'viewer-offline');
});

test('a coach’s playlist', async ({ openApp }) => {
  const coach = await signInDemoAccount('coach');
  const page = await openApp(coach, `/items/${await findDemoItemId(coach, TITLE, 'playlist')}`);
  const progressRow = page.getByRole('button', { name: /players finished/ });
  await expect(progressRow).toBeVisible();
  await captureScreen(page, 'detail-coach');
  await progressRow.click();
  await captureScreen(page, 'watched-grid');
  await pressButton(page, /^Back$/);

  await pressButton(page, 'Edit');
  await captureScreen(page, 'builder');
  await pressButton(page, 'Add clips');
  await expect(getItemCard(page.getByRole('dialog'), 'The overlap')).toBeVisible();
  await captureScreen(page, 'builder-picker');
  await pressButton(page, 'Done');
  await pressButton(page, 'Remove clip 1');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressButton(page, 'Close');
  await captureScreen(page, 'builder-leave');

  await page.goto(`/items/${await findDemoItemId(coach, 'The overlap', 'clip')}`);
  await pressButton(page, 'Add to playlist');
  // A click while the sheet slides in scrolls the sheet's header out of the viewport.
  await waitForStableLayout(page);
  await getItemCard(page.getByRole('dialog'), TITLE).click();
  await expect(page.getByText('This clip is already in that playlist.')).toBeVisible();
  await captureScreen(page, 'add-to-playlist');
  await page.goto('/videos');
  await pressButton(page, /^Riverside v Oakfield/);
  await expect(page.getByRole('button', { name: 'Make playlist' })).toBeVisible();
  await captureScreen(page, 'make-playlist');
  await page.goto('/');
  await openLibraryTab(page);
  await pressButton(page, /^Create$/);
  await pressButton(page.getByRole('dialog'), /^Playlist/);
  await pressButton(page, 'Save');
  await captureScreen(page, 'builder-empty');
});

test('a long playlist’s grid', async ({ openApp }) => {
  const titles = Array.from({ length: 16 }, (_, index) => `Second-half corner ${index + 1}`);
  const { coach, player, team, clips, playlist } = await createSharedPlaylist(titles);
  await addPlayer(team, await createPlayer('Maximiliana Featherstonehaugh-Cholmondel'));
  await markWatched(player, playlist, clips.slice(0, 6));
  const page = await openApp(coach, `/items/${playlist.id}`);
  await pressButton(page, /players finished/);
  await pressButton(page, 'Later clips');
  await captureScreen(page, 'watched-grid-paged');
  await captureLandscape(page, 'watched-grid');
});

test('a playlist that changes', async ({ openApp }) => {
  const { coach, player, clips, playlist } = await createSharedPlaylist(['Press']);
  const page = await openApp(player, `/items/${playlist.id}`);
  await pressButton(page, /^Download,/);
  await expect(page.getByText(/Plays offline/)).toBeVisible();
  clips.push(...(await createClips(coach, ['Finish'])));
  const body = { itemType: 'playlist', sport: 'soccer', title: playlist.title } as const;
  await saveItem(coach, { ...body, clipIds: clips.map(({ id }) => id) }, playlist.id);
  await page.reload();
  await page.getByText('Update download').scrollIntoViewIfNeeded();
  await captureScreen(page, 'download-outdated');

  await shareItem(coach, playlist, await createTeam(coach, { name: 'U12 Blue' }));
  const coachPage = await openApp(coach, `/items/${playlist.id}`);
  await pressButton(coachPage, /^U12 Blue/);
  await expect(coachPage.getByText('Players appear here')).toBeVisible();
  await captureScreen(coachPage, 'watched-grid-empty');

  for (const { id } of clips) await coach.api.DELETE('/items/{id}', { params: { path: { id } } });
  await page.reload();
  await expect(page.getByText('No clips to watch')).toBeVisible();
  await captureScreen(page, 'detail-empty');
});
