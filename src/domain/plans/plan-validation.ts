import { z } from 'zod';

import type { PlanBlock } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { createTextSchema } from '@/domain/text-schema';

function createRangeSchema(min: number, max: number, unit: string): z.ZodNumber {
  const message = `${min}–${max.toLocaleString('en')} ${unit}`;
  return z.number().min(min, message).max(max, message);
}

const targetSchema = createRangeSchema(1, LIMITS.planTargetMaxMinutes, 'minutes');

const blockSchema = z.object({
  name: createTextSchema(LIMITS.titleMaxLength),
  notes: createTextSchema(LIMITS.notesMaxLength),
  minutes: createRangeSchema(LIMITS.blockMinMinutes, LIMITS.blockMaxMinutes, 'minutes'),
  leaderName: createTextSchema(LIMITS.displayNameMaxLength).nullish(),
  playerCount: createRangeSchema(1, LIMITS.teamMemberMaxCount, 'players').nullish(),
});

export type BlockField = keyof typeof blockSchema.shape;

export interface BlockIssue {
  blockId: string;
  field: BlockField;
}

export function getTargetError(targetMinutes: number): string | undefined {
  return targetSchema.safeParse(targetMinutes).error?.issues[0]?.message;
}

export function getBlockError(block: PlanBlock, field: BlockField): string | undefined {
  return blockSchema.shape[field].safeParse(block[field]).error?.issues[0]?.message;
}

export function findFirstBlockIssue(blocks: readonly PlanBlock[]): BlockIssue | undefined {
  for (const block of blocks) {
    const field = blockSchema.keyof().options.find((name) => getBlockError(block, name));
    if (field) return { blockId: block.id, field };
  }
  return undefined;
}
