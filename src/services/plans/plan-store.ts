import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PlanBlock, PlanBody } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { moveElement } from '@/domain/move-element';
import type { BlockIssue } from '@/domain/plans/plan-validation';

interface PlanState extends Pick<PlanBody, 'sport' | 'date' | 'targetMinutes' | 'blocks'> {
  /** The field that blocked the last save. Each blocked save sets a new object. */
  blockingIssue?: BlockIssue;
}

/** A plan being edited. Components subscribe to parts of it, so an edit renders only its block. */
export interface PlanStore extends StoreApi<PlanState> {
  updateBlock: (blockId: string, changes: Partial<PlanBlock>) => void;
  /** Does nothing when the plan is full. Appends without `index`. */
  insertBlock: (block: PlanBlock, index?: number) => void;
  removeBlock: (blockId: string) => void;
  /** Does nothing when `toIndex` is out of range. */
  moveBlock: (fromIndex: number, toIndex: number) => void;
}

export function createPlanStore({ sport, date, targetMinutes, blocks }: PlanBody): PlanStore {
  const store = createStore<PlanState>(() => ({ sport, date, targetMinutes, blocks }));

  function editBlocks(applyEdit: (current: PlanBlock[]) => PlanBlock[]): void {
    store.setState((state) => ({ blocks: applyEdit(state.blocks) }));
  }

  function insertBlockAt(current: PlanBlock[], block: PlanBlock, index: number): PlanBlock[] {
    return [...current.slice(0, index), block, ...current.slice(index)];
  }

  return {
    ...store,
    updateBlock: (blockId, changes) =>
      editBlocks((current) =>
        current.map((block) => (block.id === blockId ? { ...block, ...changes } : block)),
      ),
    insertBlock: (block, index) =>
      editBlocks((current) =>
        current.length < LIMITS.planBlockMaxCount
          ? insertBlockAt(current, block, index ?? current.length)
          : current,
      ),
    removeBlock: (blockId) => editBlocks((current) => current.filter(({ id }) => id !== blockId)),
    moveBlock: (fromIndex, toIndex) =>
      editBlocks((current) => moveElement(current, fromIndex, toIndex)),
  };
}
