import { useCallback, useEffect, useState, type ReactElement } from 'react';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { FrameMenu } from '@/components/drawing/editor/frame-menu';
import { FRAME_BUTTON_SIZE, FrameButton } from '@/components/drawing/frame-button';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import type { BoardFrame } from '@/domain/drawing/editing/board';
import type { BoardEditor } from '@/hooks/drawing/use-drawing-editor';

const REORDER_DELAY_MS = 300;

interface FrameStripProps {
  editor: BoardEditor;
  isVertical: boolean;
}

/** The frames, to pick or to reorder by a long press, and the button that adds the next one. */
export function FrameStrip({ editor, isVertical }: FrameStripProps): ReactElement {
  const styles = useStyles();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { content: board, frameIndex, dispatch, applyEdit } = editor;

  const scrollToCurrentFrame = useCallback(() => {
    const leadingFrameCount = Math.max(0, frameIndex - 1);
    scrollRef.current?.scrollTo(
      isVertical
        ? { y: leadingFrameCount * FRAME_BUTTON_SIZE.height }
        : { x: leadingFrameCount * FRAME_BUTTON_SIZE.width },
    );
  }, [frameIndex, isVertical, scrollRef]);
  useEffect(scrollToCurrentFrame, [scrollToCurrentFrame]);

  function renderFrame({ item, index }: { item: BoardFrame; index: number }): ReactElement {
    const isCurrent = index === frameIndex;
    return (
      <FrameButton
        drawing={board}
        shapes={item.shapes}
        frameIndex={index}
        isCurrent={isCurrent}
        hasMenu={isCurrent}
        accessibilityHint={
          isCurrent ? 'Opens the options to duplicate, move or delete it' : undefined
        }
        onPress={() =>
          isCurrent ? setIsMenuOpen(true) : dispatch({ type: 'selectFrame', frameIndex: index })
        }
      />
    );
  }

  return (
    <>
      <Animated.ScrollView
        key={String(isVertical)}
        ref={scrollRef}
        role="tablist"
        // The grid grows only after it has measured a new frame.
        onContentSizeChange={scrollToCurrentFrame}
        horizontal={!isVertical}
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        style={[styles.frames, isVertical && { width: FRAME_BUTTON_SIZE.width }]}
      >
        <Sortable.Grid
          {...(isVertical
            ? { columns: 1 }
            : { rows: 1, rowHeight: FRAME_BUTTON_SIZE.height, autoScrollDirection: 'horizontal' })}
          data={[...board.frames]}
          keyExtractor={({ key }) => `frame-${key}`}
          renderItem={renderFrame}
          scrollableRef={scrollRef}
          dragActivationDelay={REORDER_DELAY_MS}
          hapticsEnabled
          onDragEnd={({ fromIndex, toIndex }) => {
            if (fromIndex !== toIndex) applyEdit({ type: 'moveFrame', fromIndex, toIndex });
          }}
        />
      </Animated.ScrollView>
      <Touchable
        label="Next frame"
        accessibilityHint="Adds a frame with every marker at the end of its arrow"
        onPress={() => applyEdit({ type: 'addNextFrame' })}
        style={styles.addButton}
      >
        <Icon name="add" size={18} />
        <AppText variant="caption" allowFontScaling={false} style={styles.addLabel}>
          Frame
        </AppText>
      </Touchable>
      <FrameMenu editor={editor} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frames: { flexGrow: 0, flexShrink: 1 },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    backgroundColor: colors.muted,
    borderRadius: RADIUS.control - 2,
  },
  addLabel: { fontSize: 11, lineHeight: 14 },
}));
