import type { ReactElement } from 'react';

import { Button, type ButtonAction } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';

interface PasskeyButtonProps extends Pick<ButtonAction, 'label' | 'onPress'> {
  error: Error | null;
  isBusy: boolean;
}

/** Starts a passkey ceremony, under the error of the previous attempt. */
export function PasskeyButton({ error, ...buttonProps }: PasskeyButtonProps): ReactElement {
  return (
    <>
      <ErrorNotice error={error} />
      <Button {...buttonProps} icon="finger-print" />
    </>
  );
}
