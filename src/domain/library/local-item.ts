import type { Item, Plan, User } from '@/contracts/api.gen';
import type { LocalEdit } from '@/domain/library/local-edit';

/** A child that has not loaded yet has no entry in `children`. */
export type ItemChildren = Pick<Plan, 'drawings' | 'clips' | 'children'>;

export const UNCUT_VIDEO = { width: null, height: null, sizeBytes: 0, failureCode: null };
const NO_CHILDREN: ItemChildren = { drawings: [], clips: [], children: [] };

/** The item as the server would return it after storing `edit`, without its children. */
export function buildLocalItem(edit: LocalEdit, user: User, storedItem: Item | undefined): Item {
  const { baseUpdatedAt: _base, ...body } = edit.body;
  const fields = {
    id: edit.id,
    ownerId: storedItem?.ownerId ?? user.id,
    ownerName: storedItem?.ownerName ?? user.displayName,
    createdAt: storedItem?.createdAt ?? edit.editedAt,
    credit: storedItem?.credit ?? null,
    updatedAt: edit.editedAt,
    canEdit: true,
    title: body.title.trim() || 'Untitled',
  };

  if (body.itemType === 'drawing') return { ...body, ...fields };
  if (body.itemType === 'plan') return { ...body, ...fields, ...NO_CHILDREN };
  if (body.itemType === 'playlist') return { ...body, ...fields, clips: [], children: [] };

  const storedClip = storedItem?.itemType === 'clip' ? storedItem : undefined;
  const hasSameCut = storedClip?.startMs === body.startMs && storedClip.endMs === body.endMs;
  return {
    ...body,
    ...fields,
    videoKey: hasSameCut ? storedClip.videoKey : null,
    videoStatus: hasSameCut ? storedClip.videoStatus : 'processing',
    video: hasSameCut ? storedClip.video : UNCUT_VIDEO,
    thumbnailUrl: storedClip?.thumbnailKey === body.thumbnailKey ? storedClip.thumbnailUrl : null,
  };
}

export function attachChildren(item: Item, { drawings, clips, children }: ItemChildren): Item {
  if (item.itemType === 'plan') return { ...item, drawings, clips, children };
  return item.itemType === 'playlist' ? { ...item, clips, children } : item;
}

export function groupChildren(
  readableChildren: Item[],
  unreadableChildren: Plan['children'] = [],
): ItemChildren {
  return {
    drawings: readableChildren.filter((child) => child.itemType === 'drawing'),
    clips: readableChildren.filter((child) => child.itemType === 'clip'),
    children: [
      ...readableChildren.map(({ id }) => ({ id, status: 'readable' as const })),
      ...unreadableChildren,
    ],
  };
}
