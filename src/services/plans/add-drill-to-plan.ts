import type { QueryClient } from '@tanstack/react-query';

import { LIMITS } from '@/contracts/limits.gen';
import { toItemBody } from '@/domain/library/item-body';
import type { LocalEdit } from '@/domain/library/local-edit';
import { appendDrill, type DrillReference } from '@/domain/plans/plan-body';
import type { Api } from '@/services/api/create-api';
import type { DraftService } from '@/services/library/draft-service';
import { createItemQuery } from '@/services/library/item-queries';

interface Dependencies {
  api: Api;
  queryClient: QueryClient;
  drafts: DraftService;
}

interface DrillAddition {
  planId: string;
  drill: DrillReference;
  blockId: string;
}

async function fetchStoredPlan(
  { api, queryClient }: Dependencies,
  planId: string,
): Promise<Pick<LocalEdit, 'body' | 'baseUpdatedAt'>> {
  // Not the cached version, which would overwrite a colleague's latest edit.
  const plan = await queryClient.fetchQuery({
    ...createItemQuery(api, planId),
    networkMode: 'always',
  });
  return { body: toItemBody(plan), baseUpdatedAt: plan.updatedAt };
}

/** Appends a block for the drill. A plan with a draft gets it in the draft, which stays unsaved. */
export async function addDrillToPlan(
  dependencies: Dependencies,
  { planId, drill, blockId }: DrillAddition,
): Promise<{ isDraft: boolean }> {
  const { drafts } = dependencies;
  const draft = drafts.drafts.getState()[planId];
  const { body, baseUpdatedAt } =
    draft ?? drafts.writes.getState()[planId] ?? (await fetchStoredPlan(dependencies, planId));
  if (body.itemType !== 'plan') {
    throw new Error(`Item ${planId} has type ${body.itemType}, expected plan`);
  }

  const blocks = appendDrill(body.blocks, drill, blockId);
  if (blocks.length > LIMITS.planBlockMaxCount) {
    const message = `Plan ${planId} already has ${LIMITS.planBlockMaxCount} blocks`;
    throw Object.assign(new Error(message), { code: 'plan_full' });
  }
  const edit = { id: planId, body: { ...body, blocks }, baseUpdatedAt };
  await (draft ? drafts.saveDraft(edit) : drafts.queueWrite(edit));
  return { isDraft: draft !== undefined };
}
