import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { type CardBadge, ItemCard } from '@/components/library/item-card';
import {
  CELL_PADDING,
  ItemGridSkeleton,
  useCardColumnCount,
} from '@/components/library/item-card-grid';
import { QueryView } from '@/components/ui/query-view';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import type { ItemSummary } from '@/contracts/api.gen';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';
import type { PagedList } from '@/types/query-state';

/** Keeping the visible position would hide new and edited items, which are inserted first. */
const VISIBLE_POSITION = { disabled: true };

interface ItemCardListProps<Summary> {
  list: PagedList<Summary>;
  onPressItem: (item: Summary) => void;
  emptyView: ReactElement;
  getFootnote?: (item: Summary) => string | undefined;
  getBadge?: (item: Summary) => CardBadge | undefined;
  selectedIds?: readonly string[];
}

/** A virtualised grid of cards with its loading, error and empty states. */
export function ItemCardList<Summary extends ItemSummary>({
  list,
  onPressItem,
  emptyView,
  getFootnote,
  getBadge,
  selectedIds,
}: ItemCardListProps<Summary>): ReactElement {
  const refreshProps = usePullToRefresh(list.refetch);
  const columnCount = useCardColumnCount();
  const skeleton = (
    <View style={styles.skeleton}>
      <ItemGridSkeleton />
    </View>
  );

  function renderItem({ item }: { item: Summary }): ReactElement {
    return (
      <View style={styles.cell}>
        <ItemCard
          item={item}
          onPress={onPressItem}
          footnote={getFootnote?.(item)}
          badge={getBadge?.(item)}
          isSelected={selectedIds?.includes(item.id)}
          hasFixedHeight={columnCount > 1}
        />
      </View>
    );
  }

  return (
    <QueryView query={list} skeleton={skeleton}>
      {(items) =>
        items.length === 0 ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.empty}>
            {emptyView}
          </ScrollView>
        ) : (
          <FlashList
            {...refreshProps}
            data={items}
            numColumns={columnCount}
            renderItem={renderItem}
            keyExtractor={(item) => item.id}
            getItemType={(item) => item.itemType}
            onEndReached={list.loadMore}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={VISIBLE_POSITION}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            ListFooterComponent={
              list.isLoadingMore ? (
                <ActivityIndicator aria-label="Loading more" style={styles.spinner} />
              ) : null
            }
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER - CELL_PADDING, paddingBottom: SPACING.lg },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  skeleton: { paddingHorizontal: SCREEN_GUTTER, paddingTop: CELL_PADDING },
  empty: { flexGrow: 1 },
  spinner: { padding: SPACING.lg },
});
