import type { Clip, TeamProgress } from '@/contracts/api.gen';
import { formatCount } from '@/domain/format-count';
import { formatDuration } from '@/domain/format-time';
import { sumValues } from '@/domain/math';
import { getPlayedMs } from '@/domain/video/clip-timeline';

/** For example "3 clips · 0:52". The length includes freeze-frames. */
export function describeLength(clips: readonly Clip[]): string {
  const totalMs = sumValues(clips.map(getPlayedMs));
  return `${formatCount(clips.length, 'clip')} · ${formatDuration(totalMs)}`;
}

export function describeClip(clip: Clip): string {
  if (clip.videoStatus === 'failed') return 'Video failed';
  const isPreparing = clip.videoStatus === 'processing';
  const note = isPreparing ? 'Preparing' : clip.voiceoverKey && 'Voiceover';
  return [formatDuration(getPlayedMs(clip)), note].filter(Boolean).join(' · ');
}

export function describeWatchedCount(watchedCount: number, clipCount: number): string {
  return `${watchedCount} of ${clipCount} watched`;
}

export function listUnfinishedPlayers({ players, clipIds }: TeamProgress): TeamProgress['players'] {
  return players.filter(({ watchedIndexes }) => watchedIndexes.length < clipIds.length);
}

export function describeTeamProgress(team: TeamProgress): string {
  const playerCount = team.players.length;
  if (playerCount === 0) return 'No players yet';
  if (team.clipIds.length === 0) return 'No clips that players can see';
  const finishedCount = playerCount - listUnfinishedPlayers(team).length;
  return `${finishedCount} of ${formatCount(playerCount, 'player')} finished`;
}
