import type { ReactElement } from 'react';

import { FormationPicker } from '@/components/drawing/editor/formation-picker';
import { Field } from '@/components/ui/field';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { isMovingMarker } from '@/domain/drawing/animation/frame-motion';
import type { BoardEdit } from '@/domain/drawing/editing/board';
import { getSurfaceName } from '@/domain/drawing/notation';
import { hasShapesOutsideHalf } from '@/domain/drawing/transforms';
import type { BoardEditor } from '@/hooks/drawing/use-drawing-editor';

const SURFACE_SIZES = ['full', 'half'] as const;
const FIELD_VARIANT_OPTIONS = [
  { value: 'mens', label: 'Men’s and boys’' },
  { value: 'womens', label: 'Women’s and girls’' },
] as const;

interface BoardSheetProps {
  editor: BoardEditor;
  isOpen: boolean;
  onClose: () => void;
  isPreviousFrameVisible: boolean;
  onShowPreviousFrame: (isVisible: boolean) => void;
}

export function BoardSheet({
  editor,
  isOpen,
  onClose,
  isPreviousFrameVisible,
  onShowPreviousFrame,
}: BoardSheetProps): ReactElement {
  const { content: board, shapes, applyEdit } = editor;
  const { sport, fieldVariant = 'mens' } = board;
  const halfWarning =
    isOpen && hasShapesOutsideHalf(board.frames, board)
      ? 'A half keeps the top end. Anything at the other end moves to the centre line; Undo puts it back.'
      : undefined;

  function applyEditAndClose(edit: BoardEdit): void {
    applyEdit(edit);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Board">
      <Field label="Surface" hint={halfWarning}>
        <SegmentedControl
          label="Surface"
          options={SURFACE_SIZES.map((surface) => ({
            value: surface,
            label: getSurfaceName({ sport, surface }),
          }))}
          value={board.surface}
          onChange={(surface) =>
            surface !== board.surface && applyEdit({ type: 'changeSurface', changes: { surface } })
          }
        />
      </Field>
      {sport === 'lacrosse' && (
        <SegmentedControl
          label="Field markings"
          options={FIELD_VARIANT_OPTIONS}
          value={fieldVariant}
          onChange={(variant) =>
            variant !== fieldVariant &&
            applyEdit({ type: 'changeSurface', changes: { fieldVariant: variant } })
          }
        />
      )}
      <FormationPicker
        spec={board}
        hint={shapes.some(isMovingMarker) ? 'Replaces the players in this frame.' : undefined}
        onPick={(formation) => applyEditAndClose({ type: 'applyFormation', formation })}
      />
      <RowGroup>
        <ListRow
          title="Mirror"
          subtitle="Swap sides in every frame"
          icon="swap-horizontal-outline"
          trailing={null}
          onPress={() => applyEditAndClose({ type: 'mirror' })}
        />
        <SwitchRow
          title="Previous frame"
          subtitle="Show it faintly"
          icon="layers-outline"
          value={isPreviousFrameVisible}
          onChange={onShowPreviousFrame}
        />
      </RowGroup>
    </Sheet>
  );
}
