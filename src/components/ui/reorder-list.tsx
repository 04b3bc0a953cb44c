import { createContext, type ReactElement, use } from 'react';
import { type AccessibilityActionEvent, AccessibilityInfo, StyleSheet, View } from 'react-native';
import Sortable, { type SortableGridProps } from 'react-native-sortables';

import { Icon } from '@/components/ui/icon';
import { MIN_TOUCH_TARGET } from '@/constants/theme';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

/** A context, so that a change of the count renders only the handles' icons and not their rows. */
const RowCountContext = createContext(0);

type MoveHandler = (fromIndex: number, toIndex: number) => void;

interface ReorderHandleProps {
  /** What a row is, as in "Reorder block 2". */
  noun: string;
  index: number;
  onMove: MoveHandler;
}

function HandleIcon({ noun, index, onMove }: ReorderHandleProps): ReactElement {
  const rowCount = use(RowCountContext);

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const toIndex = index + (nativeEvent.actionName === 'moveUp' ? -1 : 1);
    if (toIndex < 0 || toIndex >= rowCount) return;
    onMove(index, toIndex);
    AccessibilityInfo.announceForAccessibility(`Now ${noun} ${toIndex + 1} of ${rowCount}`);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Reorder ${noun} ${index + 1}`}
      accessibilityActions={MOVE_ACTIONS}
      onAccessibilityAction={handleAction}
      style={styles.handle}
    >
      <Icon name="reorder-three" size={26} color="textSecondary" />
    </View>
  );
}

/** Starts the drag of a ReorderList row. Screen readers move the row with its actions. */
export function ReorderHandle(props: ReorderHandleProps): ReactElement {
  return (
    <Sortable.Handle>
      <HandleIcon {...props} />
    </Sortable.Handle>
  );
}

export interface ReorderListProps extends Pick<
  SortableGridProps<string>,
  'data' | 'renderItem' | 'rowGap' | 'scrollableRef'
> {
  onMove: MoveHandler;
}

/** Rows by id. All of them stay mounted, because a drag can pass any. */
export function ReorderList({ onMove, ...gridProps }: ReorderListProps): ReactElement {
  return (
    <RowCountContext value={gridProps.data.length}>
      <Sortable.Grid
        {...gridProps}
        columns={1}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.02}
        activeItemShadowOpacity={0}
        enableActiveItemSnap={false}
        overDrag="vertical"
        hapticsEnabled
        onDragEnd={({ fromIndex, toIndex }) => onMove(fromIndex, toIndex)}
      />
    </RowCountContext>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
  },
});
