import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { PlanBody } from '@/contracts/api.gen';
import { isSameBody } from '@/domain/library/item-body';
import {
  itemDetailsSchema,
  type ItemDetailsValues,
  parseDetailsValues,
  toDetailsValues,
} from '@/domain/library/item-details';
import { findFirstBlockIssue, getTargetError } from '@/domain/plans/plan-validation';
import type { ItemEditor } from '@/hooks/library/use-item-editor';
import { createPlanStore, type PlanStore } from '@/services/plans/plan-store';

/** `failed` has been reported in a toast. The others name the invalid part of the plan. */
type SaveOutcome = 'saved' | 'failed' | 'title' | 'details' | 'target' | 'block';

export interface PlanBuilder {
  store: PlanStore;
  form: UseFormReturn<ItemDetailsValues>;
  hasUnsavedChanges: () => boolean;
  save: () => Promise<SaveOutcome>;
}

/** Joins the blocks and the details into one body, and reports every change for autosave. */
export function usePlanBuilder(
  initialBody: PlanBody,
  itemEditor: ItemEditor<PlanBody>,
): PlanBuilder {
  const [store] = useState(() => createPlanStore(initialBody));
  const form = useForm({
    defaultValues: toDetailsValues(initialBody),
    resolver: zodResolver(itemDetailsSchema),
  });
  const savedBody = useRef(initialBody);
  const { update } = itemEditor;
  const { getValues, subscribe } = form;

  const getBody = useCallback((): PlanBody => {
    const { blockingIssue: _issue, ...fields } = store.getState();
    return { itemType: 'plan', ...fields, ...parseDetailsValues(getValues()) };
  }, [store, getValues]);

  useEffect(() => {
    const reportBody = (): void => update(getBody());
    const unsubscribers = [
      store.subscribe(reportBody),
      subscribe({ formState: { values: true }, callback: reportBody }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [store, subscribe, getBody, update]);

  async function save(): Promise<SaveOutcome> {
    let invalidPart: SaveOutcome | undefined;
    await form.handleSubmit(
      () => undefined,
      (errors) => (invalidPart = errors.title ? 'title' : 'details'),
    )();
    if (invalidPart) return invalidPart;

    const body = getBody();
    if (getTargetError(body.targetMinutes)) return 'target';
    const blockingIssue = findFirstBlockIssue(body.blocks);
    if (blockingIssue) {
      store.setState({ blockingIssue });
      return 'block';
    }
    if (!(await itemEditor.save(body))) return 'failed';
    savedBody.current = body;
    return 'saved';
  }

  return {
    store,
    form,
    save,
    hasUnsavedChanges: () => itemEditor.hasDraft || !isSameBody(getBody(), savedBody.current),
  };
}
