import { readFile } from 'node:fs/promises';
import { setTimeout as delay } from 'node:timers/promises';

import type { UploadKind } from '@/contracts/api.gen';
import { unwrap } from '@/services/api/unwrap';
import { fetchUpload, sendChunk } from '@/services/video/upload-requests';

import type { Account } from './accounts';

const POLL_INTERVAL_MS = 50;

interface VideoFields {
  fileName?: string;
  teamId?: string;
  thumbnailKey?: string;
}

async function waitUntilReady(id: string, getStatus: () => Promise<string>): Promise<void> {
  let status = await getStatus();
  while (status === 'processing') {
    await delay(POLL_INTERVAL_MS);
    status = await getStatus();
  }
  if (status !== 'ready') throw new Error(`Expected ${id} to become ready, got ${status}`);
}

/** Uploads a file that fits one chunk and waits for its probe. Returns its storage key. */
export async function uploadFile(
  { api }: Account,
  kind: UploadKind,
  path: string,
  fields: VideoFields = {},
): Promise<string> {
  const content = new Uint8Array(await readFile(path));
  const sizeBytes = content.length;
  const { id } = await unwrap(api.POST('/uploads', { body: { kind, sizeBytes, ...fields } }));
  await sendChunk(api, { id, sizeBytes }, 0, content);
  await waitUntilReady(id, async () => (await fetchUpload(api, id)).status);
  return id;
}

export function waitUntilCut({ api }: Account, id: string): Promise<void> {
  return waitUntilReady(id, async () => {
    const item = await unwrap(api.GET('/items/{id}', { params: { path: { id } } }));
    return item.itemType === 'clip' ? item.videoStatus : item.itemType;
  });
}
