import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FrameStrip } from '@/components/drawing/editor/frame-strip';
import { FRAME_BUTTON_SIZE } from '@/components/drawing/frame-button';
import { HistoryButtons } from '@/components/drawing/history-buttons';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import { fitSize, type Size } from '@/domain/drawing/geometry';
import type { BoardEditor } from '@/hooks/drawing/use-drawing-editor';

const COLUMN_WIDTH = FRAME_BUTTON_SIZE.width + SPACING.xs;
const ROW_HEIGHT = FRAME_BUTTON_SIZE.height + SPACING.sm;

interface FrameBarProps {
  editor: BoardEditor;
  isVertical: boolean;
  hasHistoryButtons: boolean;
  onPlay: () => void;
}

/** True when `canvas` is larger inside the container with the bar beside it than with the bar below it. */
export function isCanvasLargerBesideBar(canvas: Size, { width, height }: Size): boolean {
  const sizeBesideBar = fitSize(canvas, { width: width - COLUMN_WIDTH, height });
  const sizeAboveBar = fitSize(canvas, { width, height: height - ROW_HEIGHT });
  return sizeBesideBar.width > sizeAboveBar.width;
}

export function FrameBar({
  editor,
  isVertical,
  hasHistoryButtons,
  onPlay,
}: FrameBarProps): ReactElement {
  const canAnimate =
    editor.content.frames.length > 1 || editor.shapes.some(({ type }) => type === 'arrow');
  return (
    <View style={[styles.bar, isVertical ? styles.column : styles.row]}>
      <IconButton
        icon="play"
        label="Play animation"
        variant="primary"
        isDisabled={!canAnimate}
        onPress={onPlay}
      />
      <FrameStrip editor={editor} isVertical={isVertical} />
      {hasHistoryButtons && (
        <View style={isVertical ? styles.columnEnd : styles.rowEnd}>
          <HistoryButtons editor={editor} isVertical={isVertical} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', gap: SPACING.xs },
  column: { width: COLUMN_WIDTH, paddingVertical: SPACING.xs },
  // More horizontal padding clips the second frame button at a width of 320 pt.
  row: { flexDirection: 'row', height: ROW_HEIGHT, paddingLeft: SPACING.sm },
  columnEnd: { marginTop: 'auto' },
  rowEnd: { marginLeft: 'auto' },
});
