import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ItemPickerSheet } from '@/components/library/item-picker-sheet';
import { Button } from '@/components/ui/button';
import { SPORT_LABELS } from '@/constants/teams';
import type { ItemSummary } from '@/contracts/api.gen';
import type { PlanStore } from '@/services/plans/plan-store';

interface ChildPickerProps {
  store: PlanStore;
  itemType: 'drawing' | 'clip';
  teamId: string | undefined;
  /** The item that the block has now. */
  selectedId?: string | null;
  isOpen: boolean;
  onClose: () => void;
  onPick: (item: ItemSummary) => void;
  onRemove?: () => void;
}

/** Picks one drill or clip of the plan's sport, and closes. */
export function ChildPicker({
  store,
  itemType,
  selectedId,
  onPick,
  onRemove,
  ...sheetProps
}: ChildPickerProps): ReactElement {
  const sport = useStore(store, (state) => state.sport);
  const noun = itemType === 'drawing' ? 'drill' : 'clip';
  return (
    <ItemPickerSheet
      {...sheetProps}
      title={`Choose a ${noun}`}
      subtitle={SPORT_LABELS[sport]}
      hasDiscover
      filters={{ itemType, sport }}
      selectedIds={selectedId ? [selectedId] : undefined}
      onPick={(item) => {
        sheetProps.onClose();
        onPick(item);
      }}
      footer={
        selectedId ? (
          <Button
            label={`Remove ${noun} from block`}
            variant="secondary"
            onPress={() => {
              sheetProps.onClose();
              onRemove?.();
            }}
          />
        ) : undefined
      }
    />
  );
}
