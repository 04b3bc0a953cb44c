import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect, useRef } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { ItemBody } from '@/contracts/api.gen';
import { isSameBody } from '@/domain/library/item-body';
import {
  itemDetailsSchema,
  parseDetailsValues,
  toDetailsValues,
  type ItemDetailsValues,
} from '@/domain/library/item-details';
import type { ItemEditor } from '@/hooks/library/use-item-editor';

export interface DetailsForm<Body> {
  form: UseFormReturn<ItemDetailsValues>;
  hasUnsavedChanges: () => boolean;
  /**
   * `createFields` adds what is computed only for a valid save. `invalid` leaves the errors in
   * `form`; `failed` has been reported in a toast.
   */
  save: (createFields?: () => Promise<Partial<Body>>) => Promise<'saved' | 'invalid' | 'failed'>;
}

/** The parts of `save` and of autosave, for an editor that also validates its content. */
interface BodyForm<Body> extends Omit<DetailsForm<Body>, 'save'> {
  reportBody: () => void;
  /** Shows the errors in `form`. Resolves to the invalid part, or to undefined when valid. */
  validateDetails: () => Promise<'title' | 'details' | undefined>;
  saveBody: (fields?: Partial<Body>) => Promise<'saved' | 'failed'>;
}

/** Joins `getContent()` (memoised) and the typed details into one body, and reports it for autosave. */
export function useBodyForm<Body extends ItemBody>(
  initialBody: Body,
  itemEditor: ItemEditor<Body>,
  getContent: () => Body,
): BodyForm<Body> {
  const form = useForm({
    defaultValues: toDetailsValues(initialBody),
    resolver: zodResolver(itemDetailsSchema),
  });
  const savedBody = useRef(initialBody);
  const { update } = itemEditor;
  const { getValues, subscribe } = form;

  const getBody = useCallback(
    (): Body => ({ ...getContent(), ...parseDetailsValues(getValues()) }),
    [getContent, getValues],
  );
  const reportBody = useCallback(() => update(getBody()), [getBody, update]);

  useEffect(() => {
    reportBody();
    return subscribe({ formState: { values: true }, callback: reportBody });
  }, [reportBody, subscribe]);

  return {
    form,
    reportBody,
    hasUnsavedChanges: () => itemEditor.hasDraft || !isSameBody(getBody(), savedBody.current),
    async validateDetails() {
      let invalidPart: 'title' | 'details' | undefined;
      // Unlike trigger(), a submit makes the fields clear their errors as they are corrected.
      await form.handleSubmit(
        () => undefined,
        (errors) => (invalidPart = errors.title ? 'title' : 'details'),
      )();
      return invalidPart;
    },
    async saveBody(fields) {
      const body = getBody();
      if (!(await itemEditor.save({ ...body, ...fields }))) return 'failed';
      savedBody.current = body;
      return 'saved';
    },
  };
}

/** For an editor whose `content` (memoised) is always valid. */
export function useDetailsForm<Body extends ItemBody>(
  initialBody: Body,
  itemEditor: ItemEditor<Body>,
  content: Body,
): DetailsForm<Body> {
  const getContent = useCallback(() => content, [content]);
  const { form, hasUnsavedChanges, validateDetails, saveBody } = useBodyForm(
    initialBody,
    itemEditor,
    getContent,
  );
  return {
    form,
    hasUnsavedChanges,
    save: async (createFields) =>
      (await validateDetails()) ? 'invalid' : saveBody(await createFields?.()),
  };
}
