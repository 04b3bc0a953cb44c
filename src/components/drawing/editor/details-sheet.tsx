import type { ReactElement } from 'react';

import { ItemDetailsFields } from '@/components/library/item-details-fields';
import { Button, type ButtonAction } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import type { DrawingEditor } from '@/hooks/drawing/use-drawing-editor';

const KIND_OPTIONS = [
  { value: 'drill', label: 'Drill' },
  { value: 'system', label: 'System' },
] as const;

interface DetailsSheetProps {
  drawingEditor: DrawingEditor;
  isOpen: boolean;
  onClose: () => void;
  action: ButtonAction;
}

export function DetailsSheet({
  drawingEditor: { form, kind, setKind },
  action,
  ...sheetProps
}: DetailsSheetProps): ReactElement {
  function focusEmptyTitle(): void {
    if (!form.getValues('title')) form.setFocus('title');
  }

  return (
    <Sheet
      {...sheetProps}
      title="Details"
      onOpened={focusEmptyTitle}
      footer={<Button {...action} />}
    >
      <SegmentedControl label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      <ItemDetailsFields
        control={form.control}
        titlePlaceholder={kind === 'drill' ? 'e.g. Give and go' : 'e.g. High press'}
        descriptionPlaceholder="Set-up, how it runs, coaching points"
      />
    </Sheet>
  );
}
