import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { LIMITS } from '@/contracts/limits.gen';
import type { ShapeEditor } from '@/hooks/drawing/use-shape-editor';

/** The longest name that fits under a marker. */
const PLAYER_LABEL_MAX_LENGTH = 16;

/** Edits the label of `editor.labelTarget`. Dismissing the sheet keeps what was typed. */
export function LabelSheet({ editor }: { editor: ShapeEditor }): ReactElement {
  const { labelTarget: shape, setLabelTarget, shapes, dispatch } = editor;
  const isPlayer = shape?.type === 'player';
  const maxLength = isPlayer ? PLAYER_LABEL_MAX_LENGTH : LIMITS.shapeLabelMaxLength;
  const inputRef = useRef<TextInput>(null);
  // The sheet's content renders later than this component, so a submit could see stale state.
  const typedLabel = useRef<string>(undefined);

  function applyLabel(): void {
    setLabelTarget(null);
    const label = typedLabel.current?.trim();
    typedLabel.current = undefined;
    if (!shape || label === undefined || label === (shape.label ?? '')) return;
    if (!shapes.some(({ id }) => id === shape.id))
      dispatch({ type: 'putShape', shape: { ...shape, label } });
    else if (shape.type === 'text' && label === '') dispatch({ type: 'removeShape', id: shape.id });
    else dispatch({ type: 'changeShape', shape, changes: { label } });
  }

  return (
    <Sheet
      isOpen={shape !== null}
      onClose={applyLabel}
      onOpened={() => inputRef.current?.focus()}
      title={isPlayer ? 'Player label' : 'Note'}
      footer={<Button label="Done" onPress={applyLabel} />}
    >
      <TextField
        key={shape?.id}
        ref={inputRef}
        label={isPlayer ? 'Number, position or name' : 'Text'}
        hint={`Up to ${maxLength} characters.`}
        defaultValue={shape?.label}
        onChangeText={(label) => (typedLabel.current = label)}
        maxLength={maxLength}
        selectTextOnFocus={isPlayer}
        autoCorrect={!isPlayer}
        returnKeyType="done"
        onSubmitEditing={applyLabel}
      />
    </Sheet>
  );
}
