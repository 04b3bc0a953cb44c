import type { Item } from '@/contracts/api.gen';
import { unwrap } from '@/services/api/unwrap';

import type { Account } from './accounts';

export async function markWatched({ api }: Account, { id }: Item, clips: Item[]): Promise<void> {
  for (const { id: clipId } of clips) {
    await unwrap(api.PUT('/playlists/{id}/views/{clipId}', { params: { path: { id, clipId } } }));
  }
}
