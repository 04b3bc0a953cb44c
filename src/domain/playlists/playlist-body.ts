import type { ItemBody, PlaylistBody } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';

export type NewPlaylist = Pick<PlaylistBody, 'sport'> &
  Partial<Pick<PlaylistBody, 'title' | 'clipIds'>>;

export function createPlaylistBody({ sport, title = '', clipIds = [] }: NewPlaylist): PlaylistBody {
  return {
    itemType: 'playlist',
    sport,
    title: title.slice(0, LIMITS.titleMaxLength),
    description: '',
    tags: [],
    clipIds: clipIds.slice(0, LIMITS.playlistClipMaxCount),
  };
}

/** Throws an error with the `code` `clip_in_playlist` or `playlist_full`. */
export function appendClip(body: ItemBody, clipId: string): PlaylistBody {
  if (body.itemType !== 'playlist') throw new Error(`Expected a playlist, got a ${body.itemType}`);
  if (body.clipIds.includes(clipId)) {
    throw Object.assign(new Error(`clipIds already has ${clipId}`), { code: 'clip_in_playlist' });
  }
  if (body.clipIds.length >= LIMITS.playlistClipMaxCount) {
    const message = `clipIds already has ${LIMITS.playlistClipMaxCount} entries`;
    throw Object.assign(new Error(message), { code: 'playlist_full' });
  }
  return { ...body, clipIds: [...body.clipIds, clipId] };
}
