import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { FormTextField } from '@/components/ui/form-text-field';
import type { ItemDetailsValues } from '@/domain/library/item-details';

interface ItemDetailsFieldsProps {
  control: Control<ItemDetailsValues>;
  /** False when the editor shows the title field elsewhere. */
  hasTitle?: boolean;
  titlePlaceholder?: string;
  descriptionPlaceholder?: string;
}

export function ItemDetailsFields({
  control,
  hasTitle = true,
  titlePlaceholder,
  descriptionPlaceholder,
}: ItemDetailsFieldsProps): ReactElement {
  return (
    <>
      {hasTitle && (
        <FormTextField
          control={control}
          name="title"
          label="Title"
          placeholder={titlePlaceholder}
          returnKeyType="done"
        />
      )}
      <FormTextField
        control={control}
        name="tags"
        label="Tags"
        placeholder="e.g. warm-up, passing"
        hint="Put commas between tags."
        autoCapitalize="none"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder={descriptionPlaceholder}
        multiline
      />
    </>
  );
}
