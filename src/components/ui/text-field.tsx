import type { ReactElement } from 'react';

import { Field, type FieldProps } from '@/components/ui/field';
import { TextBox, type TextBoxProps } from '@/components/ui/text-box';

export type TextFieldProps = FieldProps & Omit<TextBoxProps, 'isInvalid'>;

export function TextField({
  isLabelHidden,
  hint,
  error,
  ...boxProps
}: TextFieldProps): ReactElement {
  return (
    <Field label={boxProps.label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <TextBox {...boxProps} isInvalid={Boolean(error)} />
    </Field>
  );
}
