import type { Page } from '@playwright/test';

import type { Account } from '../../dev/api/accounts';
import { saveItem, shareItem } from '../../dev/api/items';
import { addPlayer, createTeam } from '../../dev/api/teams';
import { uploadFile, waitUntilCut } from '../../dev/api/video';
import { getMediaPath } from '../../dev/demo-data/video/clip-scripts';
import { createCoach, createPlayer } from './fixtures';
import { GAME_VIDEO_PATH } from './video';

/** Narrated clips of the 10-minute video, a minute apart. */
export async function createClips(coach: Account, titles: string[], lengthMs = 1500) {
  const [sourceVideoId, voiceoverKey] = await Promise.all([
    uploadFile(coach, 'video', GAME_VIDEO_PATH),
    uploadFile(coach, 'voiceover', getMediaPath('press.m4a')),
  ]);
  const clips = await Promise.all(
    titles.map((title, index) => {
      const startMs = ((index % 9) + 1) * 60_000;
      return saveItem(coach, {
        itemType: 'clip',
        sport: 'soccer',
        title,
        sourceVideoId,
        startMs,
        endMs: startMs + lengthMs,
        voiceoverKey,
        voiceoverMs: lengthMs,
      });
    }),
  );
  // One at a time: polling many clips together would reach the rate limit.
  for (const { id } of clips) await waitUntilCut(coach, id);
  return clips;
}

export async function createFilmTeam() {
  const [coach, player] = await Promise.all([createCoach(), createPlayer('Jo Rivera')]);
  const team = await createTeam(coach, { name: 'U14 Red', sport: 'soccer' });
  await addPlayer(team, player);
  return { coach, player, team };
}

export async function createSharedPlaylist(clipTitles: string[], clipLengthMs?: number) {
  const { coach, player, team } = await createFilmTeam();
  const clips = await createClips(coach, clipTitles, clipLengthMs);
  const playlist = await saveItem(coach, {
    itemType: 'playlist',
    sport: 'soccer',
    title: 'Film session',
    clipIds: clips.map(({ id }) => id),
  });
  await shareItem(coach, playlist, team);
  return { coach, player, team, clips, playlist };
}

/** A clip's row in the playlist's details or in the viewer. `clipNumber` starts at 1. */
export function getClipRow(page: Page, clipNumber: number) {
  return page.getByRole('button', { name: `Clip ${clipNumber}: ` });
}
