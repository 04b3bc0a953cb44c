import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import type { ShapeEditor } from '@/hooks/drawing/use-shape-editor';

interface HistoryButtonsProps {
  editor: ShapeEditor;
  isVertical?: boolean;
}

export function HistoryButtons({
  editor: { canUndo, canRedo, dispatch },
  isVertical = false,
}: HistoryButtonsProps): ReactElement {
  return (
    <View style={!isVertical && styles.row}>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        variant="plain"
        isDisabled={!canUndo}
        onPress={() => dispatch({ type: 'undo' })}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo"
        variant="plain"
        isDisabled={!canRedo}
        onPress={() => dispatch({ type: 'redo' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
