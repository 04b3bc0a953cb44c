import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { SelectionActions } from '@/components/drawing/selection-actions';
import { SymbolSample } from '@/components/drawing/symbol-sample';
import { ToolButton } from '@/components/drawing/tool-button';
import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import { isSameSymbol } from '@/domain/drawing/legend';
import { getSymbolName, type ShapeSymbol } from '@/domain/drawing/notation';
import type { BoardEditor } from '@/hooks/drawing/use-drawing-editor';
import type { Tools } from '@/hooks/drawing/use-tools';

const ROW_HEIGHT = 62;
const COLUMN_WIDTH = 72;

interface ContextBarProps {
  editor: BoardEditor;
  tools: Tools;
  isVertical: boolean;
}

/** The selection's actions, or else the symbols of the active tool group. */
export function ContextBar({ editor, tools, isVertical }: ContextBarProps): ReactElement {
  const styles = useStyles();
  const { selectedShape, content, dispatch } = editor;
  const { activeGroup } = tools;

  function renderSymbols(
    symbols: readonly ShapeSymbol[],
    currentSymbol: ShapeSymbol,
    onSelect: (symbol: ShapeSymbol) => void,
  ): ReactNode {
    return symbols.map((symbol) => (
      <ToolButton
        key={symbol.type + symbol.style}
        label={getSymbolName(symbol, content.sport)}
        isSelected={isSameSymbol(symbol, currentSymbol)}
        selectionStyle="outlined"
        onPress={() => onSelect(symbol)}
      >
        <SymbolSample {...symbol} sport={content.sport} hasGround />
      </ToolButton>
    ));
  }

  function renderContent(): ReactNode {
    if (selectedShape) {
      const variants = tools.groups
        .flatMap(({ symbols }) => symbols)
        .filter(({ type }) => type === selectedShape.type);
      return (
        <>
          <SelectionActions editor={editor} shape={selectedShape} />
          {variants.length > 1 && (
            <>
              <View style={isVertical ? styles.rowDivider : styles.columnDivider} />
              {renderSymbols(variants, selectedShape, ({ style }) => {
                if (style !== selectedShape.style)
                  dispatch({ type: 'changeShape', shape: selectedShape, changes: { style } });
              })}
            </>
          )}
        </>
      );
    }
    if (activeGroup) {
      return renderSymbols(activeGroup.symbols, tools.getGroupSymbol(activeGroup), (symbol) =>
        tools.selectSymbol(activeGroup, symbol),
      );
    }
    return (
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.hint}
      >
        Drag anything to move it. Tap it to edit.
      </AppText>
    );
  }

  return (
    <ScrollView
      key={selectedShape?.id ?? activeGroup?.name}
      horizontal={!isVertical}
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      style={isVertical ? styles.column : styles.row}
      contentContainerStyle={[styles.content, !isVertical && styles.rowContent]}
    >
      {renderContent()}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexGrow: 0, height: ROW_HEIGHT, backgroundColor: colors.muted },
  column: { flexGrow: 0, width: COLUMN_WIDTH, backgroundColor: colors.muted },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xs },
  rowContent: { columnGap: 2 },
  columnDivider: {
    width: 1,
    height: SPACING.xxl,
    marginHorizontal: SPACING.xs,
    backgroundColor: colors.borderStrong,
  },
  rowDivider: {
    width: SPACING.xxl,
    height: 1,
    marginVertical: SPACING.xs,
    backgroundColor: colors.borderStrong,
  },
  hint: { flexShrink: 1 },
}));
