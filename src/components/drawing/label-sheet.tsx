import { useRef, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import type { Shape } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import type { ShapeEditor } from '@/hooks/drawing/use-shape-editor';

/** The longest name that fits under a marker. */
const PLAYER_LABEL_MAX_LENGTH = 16;

interface LabelFormProps {
  shape: Shape;
  inputRef: Ref<TextInput>;
  onChange: (label: string) => void;
  onDone: () => void;
}

function LabelForm({ shape, inputRef, onChange, onDone }: LabelFormProps): ReactElement {
  const isPlayer = shape.type === 'player';
  const maxLength = isPlayer ? PLAYER_LABEL_MAX_LENGTH : LIMITS.shapeLabelMaxLength;

  return (
    <>
      <TextField
        label={isPlayer ? 'Number, position or name' : 'Text'}
        hint={`Up to ${maxLength} characters.`}
        defaultValue={shape.label}
        onChangeText={onChange}
        maxLength={maxLength}
        ref={inputRef}
        selectTextOnFocus={isPlayer}
        autoCorrect={!isPlayer}
        returnKeyType="done"
        onSubmitEditing={onDone}
      />
      <Button label="Done" onPress={onDone} />
    </>
  );
}

/** Edits the label of `editor.labelTarget`. Dismissing the sheet keeps what was typed. */
export function LabelSheet({ editor }: { editor: ShapeEditor }): ReactElement {
  const { labelTarget: shape, setLabelTarget, shapes, dispatch } = editor;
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
      title={shape?.type === 'player' ? 'Player label' : 'Note'}
    >
      {shape && (
        <LabelForm
          key={shape.id}
          shape={shape}
          inputRef={inputRef}
          onChange={(label) => (typedLabel.current = label)}
          onDone={applyLabel}
        />
      )}
    </Sheet>
  );
}
