import type { ChildStatus, Clip, Drawing, PlanBlock } from '@/contracts/api.gen';
import type { ItemChildren } from '@/domain/library/local-item';

export type MissingReason = Exclude<ChildStatus, 'readable'> | 'not_loaded';

/** The attached item, the reason why it cannot be shown, or undefined when none is attached. */
export type BlockChild<Child> = Child | MissingReason | undefined;

export interface BlockChildren {
  drawing: BlockChild<Drawing>;
  clip: BlockChild<Clip>;
}

export function findChild<Child extends Drawing | Clip>(
  childId: string | null | undefined,
  readableChildren: Child[],
  statuses: ItemChildren['children'],
): BlockChild<Child> {
  if (!childId) return undefined;
  const status = statuses.find(({ id }) => id === childId)?.status;
  if (status && status !== 'readable') return status;
  return readableChildren.find(({ id }) => id === childId) ?? 'not_loaded';
}

export function getBlockChildren(
  { drawingId, clipId }: PlanBlock,
  { drawings, clips, children }: ItemChildren,
): BlockChildren {
  return {
    drawing: findChild(drawingId, drawings, children),
    clip: findChild(clipId, clips, children),
  };
}

export function getReadableChild<Child extends object>(
  child: BlockChild<Child>,
): Child | undefined {
  return typeof child === 'object' ? child : undefined;
}

/** The child's title, or the user-facing reason why it is missing. */
export function describeChild(
  child: Drawing | Clip | MissingReason,
  noun: 'Drill' | 'Clip',
): string {
  if (typeof child === 'object') return child.title;
  const descriptions = {
    removed: `${noun} removed`,
    coaches_only: 'Coaches only',
    not_shared: `${noun} not shared`,
    not_loaded: `${noun} not loaded yet`,
  };
  return descriptions[child];
}

/** A block's name is optional: it falls back to its drill's title and then to its number. */
export function getBlockTitle(
  block: PlanBlock,
  index: number,
  drawing: BlockChild<Drawing>,
): string {
  return block.name.trim() || (getReadableChild(drawing)?.title ?? `Block ${index + 1}`);
}

/** For where the drill cannot be opened: a block without notes shows its drill's description. */
export function getBlockNotes(block: PlanBlock, drawing: BlockChild<Drawing>): string {
  return block.notes.trim() || (getReadableChild(drawing)?.description.trim() ?? '');
}
