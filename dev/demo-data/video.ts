import type { Item } from '@/contracts/api.gen';

import type { Account } from '../api/accounts';
import { publishItem, saveItem, shareItem } from '../api/items';
import { markWatched } from '../api/playlists';
import { uploadFile, waitUntilCut } from '../api/video';
import type { DemoTeams } from './teams';
import {
  CLIP_SCRIPTS,
  getMediaPath,
  getPlayedSeconds,
  type ClipName,
  type ClipScript,
} from './video/clip-scripts';
import { createShapes } from './video/marks';

export type DemoClips = Record<ClipName, Item>;

/** How many of the playlist's clips each player has watched, in the order of the roster. */
const WATCHED_COUNTS = [4, 4, 4, 2, 0, 4, 3, 4, 4, 4, 0, 1, 4];

function convertToMilliseconds(seconds: number): number {
  return Math.round(seconds * 1000);
}

export async function uploadDemoGame(
  coach: Account,
  fields: { fileName: string; teamId?: string },
): Promise<string> {
  const thumbnailKey = await uploadFile(coach, 'thumbnail', getMediaPath('game.jpg'));
  return uploadFile(coach, 'video', getMediaPath('game.mp4'), { ...fields, thumbnailKey });
}

export async function saveDemoClip(
  coach: Account,
  sourceVideoId: string,
  name: ClipName,
): Promise<Item> {
  const script: ClipScript = CLIP_SCRIPTS[name];
  const [voiceoverKey, thumbnailKey] = await Promise.all([
    uploadFile(coach, 'voiceover', getMediaPath(`${name}.m4a`)),
    uploadFile(coach, 'thumbnail', getMediaPath(`${name}.jpg`)),
  ]);
  const clip = await saveItem(coach, {
    itemType: 'clip',
    sport: 'soccer',
    title: script.title,
    description: script.description,
    tags: script.tags,
    sourceVideoId,
    startMs: convertToMilliseconds(script.start),
    endMs: convertToMilliseconds(script.end),
    annotations: script.freezeFrames.map((freezeFrame) => ({
      atMs: convertToMilliseconds(freezeFrame.time - script.start),
      holdMs: convertToMilliseconds(freezeFrame.holdSeconds),
      shapes: createShapes(freezeFrame),
    })),
    voiceoverKey,
    voiceoverMs: convertToMilliseconds(getPlayedSeconds(script)),
    thumbnailKey,
  });
  await waitUntilCut(coach, clip.id);
  return clip;
}

export async function loadVideo(teams: DemoTeams): Promise<DemoClips> {
  const { coach, player, soccerTeam, soccerPlayers } = teams;
  const sourceVideoId = await uploadDemoGame(coach, {
    fileName: 'Riverside v Oakfield, second half.mp4',
    teamId: soccerTeam.id,
  });
  const clips = await Promise.all([
    saveDemoClip(coach, sourceVideoId, 'press'),
    saveDemoClip(coach, sourceVideoId, 'switch'),
    saveDemoClip(coach, sourceVideoId, 'overlap'),
    saveDemoClip(coach, sourceVideoId, 'finish'),
  ]);
  const [press, switchOfPlay, overlap, finish] = clips;

  const publicPlaylist = await saveItem(coach, {
    itemType: 'playlist',
    sport: 'soccer',
    title: 'Attacking down the wing',
    description: 'How an overlap turns into a cut-back.',
    tags: ['crossing'],
    clipIds: [overlap.id, finish.id],
  });
  await publishItem(coach, press);
  await publishItem(coach, publicPlaylist);

  const playlist = await saveItem(coach, {
    itemType: 'playlist',
    sport: 'soccer',
    title: 'Our winner against Oakfield',
    description: 'One goal, from the press to the finish. Watch it before we play Lakeview.',
    tags: ['pressing', 'crossing'],
    clipIds: clips.map(({ id }) => id),
  });
  await shareItem(coach, playlist, soccerTeam);
  await markWatched(player, playlist, [press]);
  await Promise.all(
    soccerPlayers.map((viewer, index) =>
      markWatched(viewer, playlist, clips.slice(0, WATCHED_COUNTS[index])),
    ),
  );
  return { press, switch: switchOfPlay, overlap, finish };
}
