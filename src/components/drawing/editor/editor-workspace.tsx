import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DrawingPlayer } from '@/components/drawing/drawing-player';
import { BoardCanvas } from '@/components/drawing/editor/board-canvas';
import { BoardSheet } from '@/components/drawing/editor/board-sheet';
import { ContextBar } from '@/components/drawing/editor/context-bar';
import { FrameBar, isCanvasLargerBesideBar } from '@/components/drawing/editor/frame-bar';
import { Toolbar } from '@/components/drawing/editor/toolbar';
import { Button } from '@/components/ui/button';
import { createThemedStyles } from '@/context/theme-context';
import { getSurfaceCanvasSize, selectOrientation } from '@/domain/drawing/canvas';
import type { BoardEditor } from '@/hooks/drawing/use-drawing-editor';
import { useTools } from '@/hooks/drawing/use-tools';
import { useLayoutSize } from '@/hooks/use-layout-size';

interface EditorWorkspaceProps {
  editor: BoardEditor;
  isLandscape: boolean;
}

/** The canvas and its bars. The tools are below it in portrait and to its right in landscape. */
export function EditorWorkspace({ editor, isLandscape }: EditorWorkspaceProps): ReactElement {
  const styles = useStyles();
  const { content: board, shapes, dispatch } = editor;
  const tools = useTools(board.sport, shapes.length === 0 ? 'players' : null);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const [isBoardSheetOpen, setIsBoardSheetOpen] = useState(false);
  const [isPreviousFrameVisible, setIsPreviousFrameVisible] = useState(true);
  const [stageSize, handleStageLayout] = useLayoutSize();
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

  const isFrameBarVertical =
    isLandscape ||
    (stageSize !== null &&
      isCanvasLargerBesideBar(getSurfaceCanvasSize(board, orientation), stageSize));

  return (
    <View style={[styles.fill, isLandscape && styles.row]}>
      <View
        testID="board-stage"
        onLayout={handleStageLayout}
        style={[styles.fill, isFrameBarVertical && styles.reversedRow]}
      >
        {stageSize && (
          <>
            <BoardCanvas
              editor={editor}
              tool={tools.tool}
              orientation={orientation}
              isPreviousFrameVisible={isPreviousFrameVisible}
            />
            <FrameBar
              editor={editor}
              isVertical={isFrameBarVertical}
              hasHistoryButtons={!isLandscape}
              onPlay={() => setIsPreviewing(true)}
            />
          </>
        )}
      </View>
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
        isPreviousFrameVisible={isPreviousFrameVisible}
        onShowPreviousFrame={setIsPreviousFrameVisible}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  preview: { backgroundColor: colors.background },
}));
