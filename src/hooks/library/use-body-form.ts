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

/** `failed` has been reported in a toast. `title` and `details` leave their errors in the form. */
export type SaveOutcome = 'saved' | 'failed' | 'title' | 'details';

interface SaveOptions<Body, Issue> {
  /** Names the invalid part of the content, if any. Called once the details are valid. */
  validateContent?: () => Issue | undefined;
  /** Adds the fields that are computed only for a valid body. */
  createFields?: () => Promise<Partial<Body>>;
}

export interface BodyForm<Body> {
  form: UseFormReturn<ItemDetailsValues>;
  /** Reports a change of content that did not change the identity of `getContent`. */
  reportBody: () => void;
  hasUnsavedChanges: () => boolean;
  saveItem: <Issue extends string = never>(
    options?: SaveOptions<Body, Issue>,
  ) => Promise<SaveOutcome | Issue>;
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
  const { updateBody } = itemEditor;
  const { getValues, subscribe } = form;

  const getBody = useCallback(
    (): Body => ({ ...getContent(), ...parseDetailsValues(getValues()) }),
    [getContent, getValues],
  );
  const reportBody = useCallback(() => updateBody(getBody()), [getBody, updateBody]);

  useEffect(() => {
    reportBody();
    return subscribe({ formState: { values: true }, callback: reportBody });
  }, [reportBody, subscribe]);

  async function validateDetails(): Promise<'title' | 'details' | undefined> {
    let invalidPart: 'title' | 'details' | undefined;
    // Unlike trigger(), a submit makes the fields clear their errors as they are corrected.
    await form.handleSubmit(
      () => undefined,
      (errors) => (invalidPart = errors.title ? 'title' : 'details'),
    )();
    return invalidPart;
  }

  return {
    form,
    reportBody,
    hasUnsavedChanges: () => itemEditor.hasDraft || !isSameBody(getBody(), savedBody.current),
    async saveItem({ validateContent, createFields } = {}) {
      const invalidPart = (await validateDetails()) ?? validateContent?.();
      if (invalidPart) return invalidPart;
      const fields = await createFields?.();
      const body = getBody();
      if (!(await itemEditor.saveBody({ ...body, ...fields }))) return 'failed';
      savedBody.current = body;
      return 'saved';
    },
  };
}
