import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowForText } from '@/hooks/use-is-narrow-for-text';
import { ItemCard } from '@/components/library/item-card';
import { PICTURE_ASPECT_RATIO } from '@/components/library/item-picture';
import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';
import type { ItemSummary } from '@/contracts/api.gen';

/** Half of the gap between two cards. */
export const CELL_PADDING = SPACING.md / 2;

export function useCardColumnCount(): number {
  return useIsNarrowForText() ? 1 : 2;
}

interface ItemCardGridProps {
  items: readonly ItemSummary[];
  onOpenItem: (item: ItemSummary) => void;
}

/** A few cards inside a scrolling screen. A long list belongs in ItemCardList. */
export function ItemCardGrid({ items, onOpenItem }: ItemCardGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {items.map((item) => (
        <GridCell key={item.id}>
          <ItemCard item={item} onPress={onOpenItem} />
        </GridCell>
      ))}
    </View>
  );
}

export function ItemGridSkeleton({ cardCount = 6 }: { cardCount?: number }): ReactElement {
  return (
    <View style={styles.grid}>
      {Array.from({ length: cardCount }, (_, index) => (
        <GridCell key={index}>
          <Card isPadded={false}>
            <View style={styles.skeletonPicture}>
              <Skeleton height="100%" radius={0} />
            </View>
            <View style={styles.skeletonTexts}>
              <Skeleton width="80%" />
              <Skeleton width="50%" height={10} />
            </View>
          </Card>
        </GridCell>
      ))}
    </View>
  );
}

function GridCell({ children }: { children: ReactNode }): ReactElement {
  const columnCount = useCardColumnCount();
  return <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  skeletonPicture: { aspectRatio: PICTURE_ASPECT_RATIO },
  skeletonTexts: { gap: SPACING.sm, padding: SPACING.md },
});
