import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ConfirmSheet, type ConfirmSheetProps } from '@/components/ui/confirm-sheet';
import { getErrorMessage } from '@/services/api/error-messages';

interface MutationConfirmSheetProps<Variables> extends Omit<
  ConfirmSheetProps,
  'onConfirm' | 'isBusy' | 'error'
> {
  mutation: UseMutationResult<unknown, Error, Variables>;
  variables: Variables;
}

/** Runs `mutation` on confirmation, shows its progress and error, and closes when it succeeds. */
export function MutationConfirmSheet<Variables>({
  mutation,
  variables,
  onClose,
  ...sheetProps
}: MutationConfirmSheetProps<Variables>): ReactElement {
  return (
    <ConfirmSheet
      {...sheetProps}
      isBusy={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      onConfirm={() => mutation.mutate(variables, { onSuccess: onClose })}
      onClose={() => {
        mutation.reset();
        onClose();
      }}
    />
  );
}
