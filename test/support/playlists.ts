import { randomUUID } from 'node:crypto';

import type { Clip, Playlist, User } from '@/contracts/api.gen';

import type { FakeApi } from '../fakes/fake-api';
import { presentItem, storeItem } from '../fakes/item-store';
import { storeMediaFile } from '../fakes/routes/video';
import { buildClipBody, buildPlaylistBody } from './builders';

/** A 20-second clip whose cut has 1 KB. */
export function storeCutClip({ state }: FakeApi, owner: User, title = 'High press'): Clip {
  const { id: videoKey, sizeBytes } = storeMediaFile(state, owner, { id: randomUUID() });
  return Object.assign(storeItem(state, owner, buildClipBody({ title })) as Clip, {
    videoKey,
    videoStatus: 'ready',
    video: { width: 1280, height: 720, sizeBytes, failureCode: null },
  });
}

export function storePlaylist({ state }: FakeApi, owner: User, clips: Clip[], id?: string) {
  const body = buildPlaylistBody({ clipIds: clips.map((clip) => clip.id) });
  return presentItem(state, storeItem(state, owner, body, id), owner) as Playlist;
}
