import type { ReactElement } from 'react';

import { ItemPickerSheet } from '@/components/library/item-picker-sheet';

const PLAN_FILTERS = { itemType: 'plan' } as const;

interface PlanPickerSheetProps {
  teamId: string;
  isOpen: boolean;
  onClose: () => void;
  onPick: (planId: string) => void;
}

export function PlanPickerSheet({ onPick, ...sheetProps }: PlanPickerSheetProps): ReactElement {
  return (
    <ItemPickerSheet
      {...sheetProps}
      title="Link a plan"
      filters={PLAN_FILTERS}
      onPick={({ id }) => {
        sheetProps.onClose();
        onPick(id);
      }}
    />
  );
}
