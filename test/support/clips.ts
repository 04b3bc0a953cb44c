import { randomUUID } from 'node:crypto';

import type { Clip, ClipBody } from '@/contracts/api.gen';
import { createClipBody } from '@/domain/video/clip-editing';

import { createFakeApi } from '../fakes/fake-api';
import { storeItem } from '../fakes/item-store';
import { storeMediaFile } from '../fakes/routes/video';
import { buildUser } from './builders';

/** An in-memory API with a cut clip from 1:00 to 1:05, and the clip's owner. */
export function seedClip(fields: Partial<ClipBody> = {}) {
  const api = createFakeApi();
  const user = buildUser();
  const [sourceId, videoKey] = [randomUUID(), randomUUID()];
  for (const id of [sourceId, videoKey, fields.voiceoverKey]) {
    if (id) storeMediaFile(api.state, user, { id });
  }
  const body = createClipBody(sourceId, 'soccer', { startMs: 60_000, endMs: 65_000 });
  const storedClip = storeItem(api.state, user, { ...body, title: 'Late press', ...fields });
  const clip = Object.assign(storedClip, { videoKey, videoStatus: 'ready' }) as Clip;
  return { api, user, clip };
}
