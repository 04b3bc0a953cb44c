import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import type { SheetProps } from '@/components/ui/sheet-panel';

export interface ConfirmSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'subtitle'
> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open, so that it can show `isBusy` and `error`; the caller closes it. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isBusy?: boolean;
  error?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive = true,
  isBusy,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          {error ? <Notice tone="error" message={error} /> : null}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={sheetProps.onClose} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Sheet>
  );
}
