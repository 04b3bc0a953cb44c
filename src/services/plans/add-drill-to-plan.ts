import { LIMITS } from '@/contracts/limits.gen';
import { appendDrill, type DrillReference } from '@/domain/plans/plan-body';
import { type AmendDependencies, amendItem } from '@/services/library/amend-item';

interface DrillAddition {
  planId: string;
  drill: DrillReference;
  blockId: string;
}

/** Appends a block for the drill. */
export function addDrillToPlan(
  dependencies: AmendDependencies,
  { planId, drill, blockId }: DrillAddition,
): Promise<{ isDraft: boolean }> {
  return amendItem(dependencies, planId, (body) => {
    if (body.itemType !== 'plan') {
      throw new Error(`Item ${planId} has type ${body.itemType}, expected plan`);
    }
    const blocks = appendDrill(body.blocks, drill, blockId);
    if (blocks.length > LIMITS.planBlockMaxCount) {
      const message = `Plan ${planId} already has ${LIMITS.planBlockMaxCount} blocks`;
      throw Object.assign(new Error(message), { code: 'plan_full' });
    }
    return { ...body, blocks };
  });
}
