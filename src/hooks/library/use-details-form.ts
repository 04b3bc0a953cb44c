import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect } from 'react';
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
   * `createFields` adds what is worked out only for a valid save. `invalid` leaves the reasons in
   * `form`; `failed` has been reported in a toast.
   */
  save: (createFields?: () => Promise<Partial<Body>>) => Promise<'saved' | 'invalid' | 'failed'>;
}

/** Joins `content` (memoised) and the typed details into one body, and reports it for autosave. */
export function useDetailsForm<Body extends ItemBody>(
  initialBody: Body,
  itemEditor: ItemEditor<Body>,
  content: Body,
): DetailsForm<Body> {
  const form = useForm({
    defaultValues: toDetailsValues(initialBody),
    resolver: zodResolver(itemDetailsSchema),
  });
  const { update } = itemEditor;
  const { getValues, subscribe } = form;

  const getBody = useCallback(
    (): Body => ({ ...content, ...parseDetailsValues(getValues()) }),
    [content, getValues],
  );

  useEffect(() => {
    update(getBody());
    return subscribe({ formState: { values: true }, callback: () => update(getBody()) });
  }, [getBody, subscribe, update]);

  return {
    form,
    hasUnsavedChanges: () => itemEditor.hasDraft || !isSameBody(getBody(), initialBody),
    async save(createFields) {
      // Unlike trigger(), a submit makes the fields clear their errors as they are corrected.
      let isValid = false;
      await form.handleSubmit(() => (isValid = true))();
      if (!isValid) return 'invalid';
      const body = { ...getBody(), ...(await createFields?.()) };
      return (await itemEditor.save(body)) ? 'saved' : 'failed';
    },
  };
}
