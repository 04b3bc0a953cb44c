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
  const layoutProps = { isLabelHidden: isVertical, style: styles.button };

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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: SPACING.xs },
  column: { paddingRight: SPACING.xs, paddingBottom: SPACING.xs },
  button: { flex: 1 },
});
