import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SymbolSample } from '@/components/drawing/symbol-sample';
import { ToolButton } from '@/components/drawing/tool-button';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import type { Sport } from '@/contracts/api.gen';
import type { Tool } from '@/domain/drawing/editing/tools';
import { getSymbolName, type ShapeSymbol } from '@/domain/drawing/notation';
import { useIsShortWindow } from '@/hooks/video/use-is-short-window';

const SYMBOLS: ShapeSymbol[] = [
  { type: 'arrow', style: 'run' },
  { type: 'arrow', style: 'pass' },
  { type: 'arrow', style: 'shot' },
  { type: 'pen', style: 'default' },
  { type: 'circle', style: 'default' },
  { type: 'spotlight', style: 'default' },
  { type: 'text', style: 'default' },
];

interface ShapeToolPickerProps {
  tool: Tool;
  onChange: (tool: Tool) => void;
  sport: Sport;
}

/** Two rows of tools, or one scrolling row in a short window. */
export function ShapeToolPicker({ tool, onChange, sport }: ShapeToolPickerProps): ReactElement {
  const isSingleRow = useIsShortWindow();
  const buttonProps = {
    selectionStyle: 'outlined',
    style: [styles.tool, !isSingleRow && styles.gridTool],
  } satisfies Partial<ComponentProps<typeof ToolButton>>;
  const buttons = (
    <View
      role="radiogroup"
      aria-label="Drawing tools"
      style={[styles.row, !isSingleRow && styles.grid]}
    >
      <ToolButton
        {...buttonProps}
        label="Select"
        icon="move-outline"
        isSelected={tool === 'select'}
        onPress={() => onChange('select')}
      />
      {SYMBOLS.map((symbol) => (
        <ToolButton
          key={symbol.type + symbol.style}
          {...buttonProps}
          label={getSymbolName(symbol, sport)}
          isSelected={tool !== 'select' && tool.type === symbol.type && tool.style === symbol.style}
          onPress={() => onChange(symbol)}
        >
          <SymbolSample {...symbol} sport={sport} />
        </ToolButton>
      ))}
    </View>
  );
  if (!isSingleRow) return buttons;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      {buttons}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  row: { flexDirection: 'row' },
  grid: { flexWrap: 'wrap' },
  tool: { minHeight: MIN_TOUCH_TARGET },
  gridTool: { width: '25%' },
});
