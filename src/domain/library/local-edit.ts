import { z } from 'zod';

import type { ItemBody } from '@/contracts/api.gen';
import { zClipBody, zDrawingBody, zPlanBody, zPlaylistBody } from '@/contracts/zod.gen';

const BODY_SCHEMAS = [zDrawingBody, zPlanBody, zClipBody, zPlaylistBody];

/** Work in progress may break a limit, such as an empty title, but never the structure. */
function hasBodyStructure(value: unknown): boolean {
  return BODY_SCHEMAS.some((schema) =>
    (schema.safeParse(value).error?.issues ?? []).every(
      ({ code }) => code === 'too_small' || code === 'too_big',
    ),
  );
}

export const localEditSchema = z.object({
  id: z.string(),
  body: z.custom<ItemBody>(hasBodyStructure),
  /** The `updatedAt` that the edit started from. Null while the server has never stored the item. */
  baseUpdatedAt: z.string().nullable(),
  editedAt: z.iso.datetime(),
});

export const queuedWriteSchema = localEditSchema.extend({
  /** Set when the server refused the write. It is not sent again until the next save. */
  refusal: z.object({ status: z.number(), code: z.string() }).optional(),
});

export type LocalEdit = z.infer<typeof localEditSchema>;
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

export type SyncStatus = 'draft' | 'queued' | 'refused';

/** What the phone holds of one item that the server does not. */
export interface LocalState {
  /** The newest local version: the draft when there is one, otherwise the queued write. */
  edit: LocalEdit;
  status: SyncStatus;
  draft: LocalEdit | undefined;
  write: QueuedWrite | undefined;
}

export function getLocalState(
  draft: LocalEdit | undefined,
  write: QueuedWrite | undefined,
): LocalState | undefined {
  const edit = draft ?? write;
  if (!edit) return undefined;
  if (write?.refusal) return { edit, draft, write, status: 'refused' };
  return { edit, draft, write, status: draft ? 'draft' : 'queued' };
}

/** False for a new item until its first write is stored. */
export function isOnServer(localState: LocalState | undefined): boolean {
  return localState?.edit.baseUpdatedAt !== null;
}

/** True when the local edits replace an earlier save, to which discarding them returns. */
export function canDiscardEdits(localState: LocalState | undefined): boolean {
  if (!localState) return false;
  return (
    isOnServer(localState) || (localState.status === 'draft' && localState.write !== undefined)
  );
}

/** True for a draft of a new item that was never saved, so nothing may refer to it yet. */
export function isUnsavedNewItem(localState: LocalState | undefined): boolean {
  return !isOnServer(localState) && !localState?.write;
}

/** True when the item was deleted or may no longer be edited, so only a copy can keep the edit. */
export function needsNewItem({ refusal }: QueuedWrite): boolean {
  return refusal?.status === 403 || refusal?.status === 410;
}
