import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DrawingPlayer } from '@/components/drawing/drawing-player';
import { BoardCanvas } from '@/components/drawing/editor/board-canvas';
import { BoardSheet } from '@/components/drawing/editor/board-sheet';
import { ContextBar } from '@/components/drawing/editor/context-bar';
import { FrameStrip } from '@/components/drawing/editor/frame-strip';
import { Toolbar } from '@/components/drawing/editor/toolbar';
import { HistoryButtons } from '@/components/drawing/history-buttons';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import { selectOrientation } from '@/domain/drawing/canvas';
import type { BoardEditor } from '@/hooks/drawing/use-drawing-editor';
import { useTools } from '@/hooks/drawing/use-tools';

interface EditorWorkspaceProps {
  editor: BoardEditor;
  isLandscape: boolean;
}

/** The canvas with its bars: below it in portrait, on either side of it in landscape. */
export function EditorWorkspace({ editor, isLandscape }: EditorWorkspaceProps): ReactElement {
  const styles = useStyles();
  const { content: board, shapes, dispatch } = editor;
  const tools = useTools(board.sport, shapes.length === 0 ? 'players' : null);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [isBoardSheetOpen, setIsBoardSheetOpen] = useState(false);
  const [isPreviousFrameShown, setIsPreviousFrameShown] = useState(true);
  const orientation = selectOrientation(board, isLandscape);

  function endPreview(frameIndex: number): void {
    dispatch({ type: 'selectFrame', frameIndex });
    setIsPreviewing(false);
  }

  if (isPreviewing) {
    return (
      <DrawingPlayer
        drawing={board}
        orientation={orientation}
        isAutoPlaying
        style={styles.preview}
        renderAccessory={(frameIndex) => (
          <Button
            label="Edit"
            variant="secondary"
            size="compact"
            onPress={() => endPreview(frameIndex)}
          />
        )}
      />
    );
  }

  const canAnimate = board.frames.length > 1 || shapes.some(({ type }) => type === 'arrow');
  const frameBar = (
    <View style={[styles.frameBar, isLandscape ? styles.frameColumn : styles.frameRow]}>
      <IconButton
        icon="play"
        label="Play animation"
        variant="primary"
        isDisabled={!canAnimate}
        onPress={() => setIsPreviewing(true)}
      />
      <FrameStrip editor={editor} isVertical={isLandscape} />
      {!isLandscape && (
        <View style={styles.history}>
          <HistoryButtons editor={editor} />
        </View>
      )}
    </View>
  );

  return (
    <View style={[styles.workspace, isLandscape && styles.landscape]}>
      {isLandscape && frameBar}
      <BoardCanvas
        editor={editor}
        tool={tools.tool}
        orientation={orientation}
        isPreviousFrameShown={isPreviousFrameShown}
      />
      {!isLandscape && frameBar}
      <ContextBar editor={editor} tools={tools} isVertical={isLandscape} />
      <Toolbar
        editor={editor}
        tools={tools}
        isVertical={isLandscape}
        onOpenBoard={() => setIsBoardSheetOpen(true)}
      />
      <BoardSheet
        editor={editor}
        isOpen={isBoardSheetOpen}
        onClose={() => setIsBoardSheetOpen(false)}
        isPreviousFrameShown={isPreviousFrameShown}
        onShowPreviousFrame={setIsPreviousFrameShown}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  workspace: { flex: 1 },
  landscape: { flexDirection: 'row' },
  preview: { backgroundColor: colors.background },
  frameBar: { alignItems: 'center', gap: SPACING.xs },
  frameRow: {
    flexDirection: 'row',
    // Any more horizontal padding clips the second frame button at a width of 320 pt.
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderBottomColor: colors.border,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  frameColumn: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
  history: { marginLeft: 'auto' },
}));
