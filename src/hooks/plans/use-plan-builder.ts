import { useCallback, useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { PlanBody } from '@/contracts/api.gen';
import type { ItemDetailsValues } from '@/domain/library/item-details';
import { findFirstBlockIssue, getTargetError } from '@/domain/plans/plan-validation';
import { type SaveOutcome, useBodyForm } from '@/hooks/library/use-body-form';
import type { ItemEditor } from '@/hooks/library/use-item-editor';
import { createPlanStore, type PlanStore } from '@/services/plans/plan-store';

type PlanIssue = 'target' | 'block';

export interface PlanBuilder {
  store: PlanStore;
  form: UseFormReturn<ItemDetailsValues>;
  hasUnsavedChanges: () => boolean;
  savePlan: () => Promise<SaveOutcome | PlanIssue>;
}

/** Joins the blocks and the details into one body, and reports every change for autosave. */
export function usePlanBuilder(
  initialBody: PlanBody,
  itemEditor: ItemEditor<PlanBody>,
): PlanBuilder {
  const [store] = useState(() => createPlanStore(initialBody));
  const getContent = useCallback((): PlanBody => {
    const { blockingIssue: _issue, ...fields } = store.getState();
    return { ...initialBody, ...fields };
  }, [initialBody, store]);
  const { form, hasUnsavedChanges, reportBody, saveItem } = useBodyForm(
    initialBody,
    itemEditor,
    getContent,
  );

  useEffect(() => store.subscribe(reportBody), [store, reportBody]);

  function validateContent(): PlanIssue | undefined {
    const { targetMinutes, blocks } = store.getState();
    if (getTargetError(targetMinutes)) return 'target';
    const blockingIssue = findFirstBlockIssue(blocks);
    if (!blockingIssue) return undefined;
    store.setState({ blockingIssue });
    return 'block';
  }

  return { store, form, savePlan: () => saveItem({ validateContent }), hasUnsavedChanges };
}
