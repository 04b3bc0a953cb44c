import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SymbolSample } from '@/components/drawing/symbol-sample';
import { ToolButton } from '@/components/drawing/tool-button';
import { SPACING } from '@/constants/theme';
import type { ToolGroupName } from '@/domain/drawing/editing/tools';
import type { BoardEditor } from '@/hooks/drawing/use-drawing-editor';
import type { Tools } from '@/hooks/drawing/use-tools';

const GROUP_LABELS: Record<ToolGroupName, string> = {
  players: 'Players',
  arrows: 'Arrows',
  gear: 'Gear',
  notes: 'Notes',
};

interface ToolbarProps {
  editor: BoardEditor;
  tools: Tools;
  isVertical: boolean;
  onOpenBoard: () => void;
}

export function Toolbar({ editor, tools, isVertical, onOpenBoard }: ToolbarProps): ReactElement {
  function selectGroup(name: ToolGroupName | null): void {
    editor.dispatch({ type: 'selectShape', id: null });
    tools.selectGroup(name);
  }

  // Six labelled buttons do not fit the height of a phone in landscape.
  const layoutProps = {
    isLabelHidden: isVertical,
    style: isVertical ? styles.columnButton : styles.rowButton,
  };

  return (
    <View role="toolbar" aria-label="Tools" style={isVertical ? styles.column : styles.row}>
      <ToolButton
        label="Select"
        icon={tools.activeGroup ? 'hand-left-outline' : 'hand-left'}
        isSelected={!tools.activeGroup}
        onPress={() => selectGroup(null)}
        {...layoutProps}
      />
      {tools.groups.map((group) => (
        <ToolButton
          key={group.name}
          label={GROUP_LABELS[group.name]}
          isSelected={group === tools.activeGroup}
          onPress={() => selectGroup(group.name)}
          {...layoutProps}
        >
          <SymbolSample {...tools.getGroupSymbol(group)} sport={editor.content.sport} />
        </ToolButton>
      ))}
      <ToolButton label="Board" icon="options-outline" onPress={onOpenBoard} {...layoutProps} />
    </View>
  );
}

// The selected button has the context bar's colour and joins it with square corners, like a tab.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  rowButton: { flex: 1, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  column: { paddingRight: SPACING.xs, paddingBottom: SPACING.xs },
  columnButton: { flex: 1, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
});
